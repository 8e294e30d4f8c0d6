"""Account deletion.

The first transaction erases the identity and revokes the sessions, which makes all of the user's
content invisible. Each area then erases its content in a transaction of its own, so that no
transaction holds the locks of two areas. The minute job repeats that erasure once, which
completes an interrupted one and catches a write that was in flight during the first.
"""

from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from tossup.auth.deletion_lock import lock_for_deletion
from tossup.auth.sessions import revoke_user_sessions
from tossup.chat.erasure import erase_user_from_chats
from tossup.comments.erasure import erase_social_activity
from tossup.core.context import Context, Transaction
from tossup.core.runtime import run_side_effect
from tossup.dilemmas.removal import erase_user_dilemmas
from tossup.media.lifecycle import delete_media, match_uploader
from tossup.models.accounts import PasswordReset, PendingErasure
from tossup.models.notifications import Notification
from tossup.models.users import Gender, Locale, Role, User, UserStatus
from tossup.moderation.erasure import erase_user_from_moderation

SECOND_ERASURE_DELAY = timedelta(minutes=5)


async def delete_account(context: Context, user_id: UUID) -> None:
    async with context.begin() as transaction:
        await lock_for_deletion(transaction, user_id)
        await _erase_identity(transaction, user_id)
        await transaction.execute(
            insert(PendingErasure)
            .values(user_id=user_id, due_at=context.now + SECOND_ERASURE_DELAY)
            .on_conflict_do_nothing()
        )
        transaction.after_commit(partial(_erase_all_areas, context, user_id))


async def complete_pending_erasures(context: Context) -> None:
    result = await context.execute(
        select(col(PendingErasure.user_id)).where(col(PendingErasure.due_at) <= context.now)
    )
    for user_id in result.scalars():
        await run_side_effect(partial(_complete_erasure, context, user_id))


async def _complete_erasure(context: Context, user_id: UUID) -> None:
    await _erase_all_areas(context, user_id)
    await context.execute(delete(PendingErasure).where(col(PendingErasure.user_id) == user_id))


async def _erase_all_areas(context: Context, user_id: UUID) -> None:
    for erase_area in (
        erase_user_from_chats,
        erase_user_dilemmas,
        erase_social_activity,
        erase_user_from_moderation,
        _erase_uploads,
        _erase_notifications,
        _erase_identity,
    ):
        async with context.begin() as transaction:
            await erase_area(transaction, user_id)


async def _erase_identity(transaction: Transaction, user_id: UUID) -> None:
    await transaction.execute(
        update(User)
        .where(col(User.id) == user_id)
        .values(
            status=UserStatus.DELETED,
            email=None,
            password_hash=None,
            handle=None,
            display_name="",
            bio="",
            avatar_url=None,
            birth_date=None,
            gender=Gender.UNDISCLOSED,
            locale=Locale.EN,
            role=Role.USER,
            show_online=False,
            muted_notification_kinds=[],
            suspension_reason=None,
        )
    )
    await transaction.execute(delete(PasswordReset).where(col(PasswordReset.user_id) == user_id))
    await revoke_user_sessions(transaction, user_id)


async def _erase_uploads(transaction: Transaction, user_id: UUID) -> None:
    await delete_media(transaction, match_uploader(user_id))


async def _erase_notifications(transaction: Transaction, user_id: UUID) -> None:
    await transaction.execute(delete(Notification).where(col(Notification.user_id) == user_id))
