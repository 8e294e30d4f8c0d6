"""Creation, lookup and revocation of stored sessions."""

from dataclasses import dataclass
from datetime import date
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, func, select
from sqlmodel import col

from tossup.access.predicates import NOW
from tossup.auth.errors import AccountSuspendedError
from tossup.auth.schemas import SessionToken
from tossup.auth.tokens import SESSION_LIFETIME, encode_token
from tossup.core.context import Context, Transaction
from tossup.core.errors import UnauthenticatedError
from tossup.models.sessions import AuthSession
from tossup.models.users import Gender, Role, User, UserStatus


@dataclass(frozen=True)
class Viewer:
    """The signed-in user of a request."""

    id: UUID
    session_id: UUID
    role: Role
    status: UserStatus
    birth_date: date
    gender: Gender


_SELECT_VIEWER = (
    select(
        col(User.id),
        col(AuthSession.id),
        col(User.role),
        col(User.status),
        col(User.birth_date),
        col(User.gender),
    )
    .join_from(AuthSession, User)
    .where(col(AuthSession.id) == bindparam("session_id"), col(AuthSession.expires_at) > NOW)
)


async def create_session(transaction: Transaction, user_id: UUID) -> SessionToken:
    session = AuthSession(
        user_id=user_id, created_at=transaction.now, expires_at=transaction.now + SESSION_LIFETIME
    )
    await transaction.add(session)
    token = encode_token(transaction.runtime.settings, session.id)
    return SessionToken(token=token, account_id=user_id)


async def load_viewer(
    context: Context, session_id: UUID, *, allow_suspended: bool = False
) -> Viewer:
    result = await context.execute(_SELECT_VIEWER, {"session_id": session_id, "now": context.now})
    row = result.first()
    if row is None or row.status is UserStatus.DELETED:
        raise UnauthenticatedError
    if row.status is UserStatus.SUSPENDED and not allow_suspended:
        raise AccountSuspendedError
    return Viewer(*row)


async def count_other_sessions(context: Context, viewer: Viewer) -> int:
    result = await context.execute(
        select(func.count()).where(
            col(AuthSession.user_id) == viewer.id,
            col(AuthSession.id) != viewer.session_id,
            col(AuthSession.expires_at) > context.now,
        )
    )
    return int(result.scalar_one())


async def revoke_session(transaction: Transaction, session_id: UUID) -> None:
    await _delete_sessions(transaction, col(AuthSession.id) == session_id)


async def revoke_user_sessions(
    transaction: Transaction, user_id: UUID, *, except_session_id: UUID | None = None
) -> None:
    await _delete_sessions(
        transaction,
        (col(AuthSession.user_id) == user_id) & (col(AuthSession.id) != except_session_id),
    )


async def purge_expired_sessions(context: Context) -> None:
    async with context.begin() as transaction:
        await _delete_sessions(transaction, col(AuthSession.expires_at) <= context.now)


async def disconnect_user_sockets(transaction: Transaction, user_id: UUID) -> None:
    """Close the sockets of `user_id` after the commit, and keep the sessions."""
    # The row locks make a concurrent handshake either appear here or see this commit.
    result = await transaction.execute(
        select(col(AuthSession.socket_ids))
        .where(col(AuthSession.user_id) == user_id)
        .with_for_update()
    )
    _disconnect_after_commit(transaction, list(result.scalars()))


async def _delete_sessions(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    result = await transaction.execute(
        delete(AuthSession).where(condition).returning(col(AuthSession.socket_ids))
    )
    _disconnect_after_commit(transaction, list(result.scalars()))


def _disconnect_after_commit(transaction: Transaction, socket_id_lists: list[list[str]]) -> None:
    socket_ids = [socket_id for socket_ids in socket_id_lists for socket_id in socket_ids]
    transaction.after_commit(partial(transaction.runtime.sockets.disconnect, socket_ids))
