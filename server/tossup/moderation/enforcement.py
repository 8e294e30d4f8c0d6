"""Applies the audit log to content and accounts.

A target is hidden, or a user suspended, while at least one such action has not been undone.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlmodel import col

from tossup.auth.sessions import disconnect_user_sockets
from tossup.chat.message_changes import set_message_hidden
from tossup.comments.removal import hide_comment, restore_comment
from tossup.core.context import Transaction
from tossup.core.sql import AnySelect
from tossup.dilemmas.removal import hide_dilemma, restore_dilemma
from tossup.models.moderation import ActionKind, ModerationAction, ModerationCase, TargetKind
from tossup.models.users import User, UserStatus
from tossup.users.locks import lock_users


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
    is_hidden = result.first() is not None
    if case.target_kind is TargetKind.MESSAGE:
        await set_message_hidden(transaction, case.target_id, is_hidden=is_hidden)
    elif case.target_kind is TargetKind.COMMENT:
        await (hide_comment if is_hidden else restore_comment)(transaction, case.target_id)
    else:
        await (hide_dilemma if is_hidden else restore_dilemma)(transaction, case.target_id)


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
