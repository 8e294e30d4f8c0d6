"""The row that groups the reports on one target."""

from uuid import UUID

from sqlalchemy import ColumnElement, distinct, false, func, select, update
from sqlmodel import col

from tossup.core.context import Transaction
from tossup.core.errors import NotFoundError
from tossup.core.sql import inline_constant
from tossup.models.moderation import ModerationCase, Report, ReportReason, ReportState
from tossup.moderation.schemas import Target

IS_REPORT_OPEN = col(Report.state) == inline_constant(ReportState.OPEN)
IS_UNDERAGE_REPORT = col(Report.reason) == inline_constant(ReportReason.UNDERAGE)


def match_target(target: Target) -> ColumnElement[bool]:
    return (col(ModerationCase.target_id) == target.target_id) & (
        col(ModerationCase.target_kind) == target.target_kind
    )


async def lock_case(transaction: Transaction, condition: ColumnElement[bool]) -> ModerationCase:
    result = await transaction.execute(
        select(ModerationCase).where(condition).with_for_update(key_share=True)
    )
    row = result.mappings().first()
    if row is None:
        raise NotFoundError("No reported target matches the request")
    return ModerationCase(**row)


async def update_case_summary(transaction: Transaction, case_id: UUID) -> None:
    """Recalculate the case's position in the queue from its open reports."""
    summary = select(
        func.coalesce(func.bool_or(IS_UNDERAGE_REPORT), false()).label("is_underage"),
        func.count(distinct(col(Report.reporter_id))).label("reporter_count"),
        func.min(Report.created_at).label("opened_at"),
    ).where(col(Report.case_id) == case_id, IS_REPORT_OPEN)
    values = (await transaction.execute(summary)).mappings().one()
    await transaction.execute(
        update(ModerationCase).where(col(ModerationCase.id) == case_id).values(dict(values))
    )
