"""Moderators' actions, and their reversal."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlmodel import col

from tossup.core.context import Transaction
from tossup.core.errors import ForbiddenError, create_field_error
from tossup.core.sql import inline_integer
from tossup.models.moderation import (
    ActionKind,
    ModerationAction,
    ModerationCase,
    Report,
    ReportState,
    TargetKind,
)
from tossup.moderation.cases import IS_REPORT_OPEN, lock_case, match_target, update_case_summary
from tossup.moderation.enforcement import enforce_actions, select_standing_actions
from tossup.moderation.errors import AlreadyResolvedError
from tossup.moderation.schemas import ActionRequest


async def apply_action(
    transaction: Transaction, *, moderator_id: UUID, body: ActionRequest
) -> UUID:
    """Resolve the target's open reports, and return the id of the log entry.

    With no open report, a repeat of the latest action returns that action's entry.
    """
    _validate_action(body)
    case = await _lock_case_for_moderator(transaction, match_target(body), moderator_id)
    if case.reporter_count == 0:
        return await _get_repeated_action_id(transaction, case.id, body.action)

    action = ModerationAction(
        case_id=case.id,
        moderator_id=moderator_id,
        kind=body.action,
        reason=body.reason or None,
        created_at=transaction.now,
    )
    await transaction.add(action)
    state = ReportState.DISMISSED if body.action is ActionKind.DISMISS else ReportState.ACTIONED
    await transaction.execute(
        update(Report)
        .where(col(Report.case_id) == case.id, IS_REPORT_OPEN)
        .values(state=state, action_id=action.id, resolved_at=transaction.now)
    )
    await update_case_summary(transaction, case.id)
    await enforce_actions(transaction, case, body.action)
    return action.id


async def undo_action(transaction: Transaction, *, moderator_id: UUID, action_id: UUID) -> None:
    """Reverse the action's effect and return its reports to the queue. A repeat does nothing."""
    is_action = col(ModerationAction.id) == action_id
    case_id = select(col(ModerationAction.case_id)).where(is_action).scalar_subquery()
    case = await _lock_case_for_moderator(
        transaction, col(ModerationCase.id) == case_id, moderator_id
    )
    result = await transaction.execute(
        update(ModerationAction)
        .where(is_action, col(ModerationAction.undone_at).is_(None))
        .values(undone_at=transaction.now, undone_by_id=moderator_id)
        .returning(col(ModerationAction.kind))
    )
    action_kind = result.scalar()
    if action_kind is None:
        return

    await transaction.execute(
        update(Report)
        .where(col(Report.action_id) == action_id)
        .values(state=ReportState.OPEN, action_id=None, resolved_at=None)
    )
    await update_case_summary(transaction, case.id)
    await enforce_actions(transaction, case, action_kind)


def _validate_action(body: ActionRequest) -> None:
    if body.action is ActionKind.HIDE and body.target_kind is TargetKind.USER:
        raise create_field_error("action", "invalid", "hide does not apply to a user")
    if body.action is ActionKind.SUSPEND and not body.reason:
        raise create_field_error("reason", "missing", "is required when action is suspend")


async def _lock_case_for_moderator(
    transaction: Transaction, condition: ColumnElement[bool], moderator_id: UUID
) -> ModerationCase:
    case = await lock_case(transaction, condition)
    if case.author_id == moderator_id:
        raise ForbiddenError("A moderator may not decide reports about themselves")
    return case


async def _get_repeated_action_id(
    transaction: Transaction, case_id: UUID, action_kind: ActionKind
) -> UUID:
    result = await transaction.execute(
        select_standing_actions(col(ModerationCase.id) == case_id).limit(inline_integer(1))
    )
    latest_action = result.first()
    if latest_action is None or latest_action.kind is not action_kind:
        raise AlreadyResolvedError
    action_id: UUID = latest_action.id
    return action_id
