"""Applies the audit log to content and accounts.

A target is hidden, or a user suspended, while at least one such action has not been undone.
"""

from collections.abc import Awaitable, Callable
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlmodel import col

from tossup.auth.sessions import disconnect_user_sockets
from tossup.chat.message_changes import set_message_hidden
from tossup.comments.removal import set_comment_hidden
from tossup.core.context import Transaction
from tossup.core.sql import AnySelect
from tossup.dilemmas.removal import set_dilemma_hidden
from tossup.models.moderation import ActionKind, ModerationAction, ModerationCase, TargetKind
from tossup.models.users import User, UserStatus
from tossup.users.locks import lock_users

_SET_HIDDEN_BY_KIND: dict[TargetKind, Callable[..., Awaitable[None]]] = {
    TargetKind.DILEMMA: set_dilemma_hidden,
    TargetKind.COMMENT: set_comment_hidden,
    TargetKind.MESSAGE: set_message_hidden,
}


def select_standing_actions(*conditions: ColumnElement[bool]) -> AnySelect:
    """Select the actions that have not been undone, latest first."""
    return (
        select(ModerationAction)
        .join(ModerationCase)
        .where(col(ModerationAction.undone_at).is_(None), *conditions)
        .order_by(col(ModerationAction.created_at).desc())
    )


async def enforce_actions(
    transaction: Transaction, case: ModerationCase, action_kind: ActionKind
) -> None:
    """Call after an action of `action_kind` on `case` has been added or undone."""
    if action_kind is ActionKind.HIDE:
        await _enforce_hiding(transaction, case)
    elif action_kind is ActionKind.SUSPEND:
        await _enforce_suspension(transaction, case.author_id)


async def _enforce_hiding(transaction: Transaction, case: ModerationCase) -> None:
    result = await transaction.execute(
        select_standing_actions(
            col(ModerationCase.id) == case.id, col(ModerationAction.kind) == ActionKind.HIDE
        )
    )
    set_hidden = _SET_HIDDEN_BY_KIND[case.target_kind]
    await set_hidden(transaction, case.target_id, is_hidden=result.first() is not None)


async def _enforce_suspension(transaction: Transaction, user_id: UUID) -> None:
    # Actions on different cases of one author hold different case locks.
    await lock_users(transaction, user_id)
    result = await transaction.execute(
        select_standing_actions(
            col(ModerationCase.author_id) == user_id,
            col(ModerationAction.kind) == ActionKind.SUSPEND,
        )
    )
    suspension = result.first()
    await transaction.execute(
        update(User)
        .where(col(User.id) == user_id, col(User.status) != UserStatus.DELETED)
        .values(
            status=UserStatus.SUSPENDED if suspension else UserStatus.ACTIVE,
            suspension_reason=suspension.reason if suspension else None,
        )
    )
    if suspension:
        await disconnect_user_sockets(transaction, user_id)
