"""A push token belongs to one session, and ends with it."""

from functools import partial

from sqlalchemy import func, select, update
from sqlmodel import col

from tossup.auth.sessions import Viewer
from tossup.core.context import Transaction
from tossup.core.push import PushToken
from tossup.models.sessions import AuthSession
from tossup.notifications.schemas import PushTokenRegistration


async def register_push_token(
    transaction: Transaction, viewer: Viewer, registration: PushTokenRegistration
) -> None:
    """Move the token to the viewer's session, from any earlier session on the same device."""
    await transaction.execute(select(func.pg_advisory_xact_lock(func.hashtext(registration.token))))
    await transaction.execute(
        update(AuthSession)
        .where(col(AuthSession.push_token) == registration.token)
        .values(push_token=None, push_platform=None)
    )
    await transaction.execute(
        update(AuthSession)
        .where(col(AuthSession.id) == viewer.session_id)
        .values(push_token=registration.token, push_platform=registration.platform)
    )
    if push_gateway := transaction.runtime.services.push_gateway:
        token = PushToken(viewer.id, registration.token, registration.platform)
        transaction.after_commit(partial(push_gateway.register, token))
