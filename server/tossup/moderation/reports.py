"""Creation of reports, and their purge after resolution."""

import asyncio
from datetime import timedelta
from uuid import UUID

import limits
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from tossup.core.context import Context, Transaction
from tossup.core.errors import ForbiddenError, NotFoundError
from tossup.core.rate_limits import RateLimit
from tossup.core.sql import inline_integer
from tossup.models.moderation import ModerationCase, Report
from tossup.moderation.cases import IS_REPORT_OPEN, lock_case, match_target, update_case_summary
from tossup.moderation.evidence import copy_evidence, remove_evidence
from tossup.moderation.schemas import ReportRequest, Target, TargetSnapshot
from tossup.moderation.snapshots import LiveTarget, load_live_target

REPORT_LIMIT = RateLimit("reports", limits.parse("100/day"))
RETENTION_PERIOD = timedelta(days=90)
PURGE_BATCH_SIZE = 500


async def create_report(
    transaction: Transaction, *, reporter_id: UUID, body: ReportRequest
) -> UUID:
    """Return the report's id. A repeat of an open report returns that one and uses no quota."""
    live_target = await load_live_target(transaction, body, viewer_id=reporter_id)
    if live_target.author_id == reporter_id:
        raise ForbiddenError("targetId must not be the reporter or the reporter's own content")
    case = await _create_and_lock_case(transaction, body, author_id=live_target.author_id)

    note = body.note or None
    result = await transaction.execute(
        select(col(Report.id)).where(
            col(Report.case_id) == case.id,
            IS_REPORT_OPEN,
            col(Report.reporter_id) == reporter_id,
            col(Report.reason) == body.reason,
            col(Report.note) == note,
        )
    )
    existing_id: UUID | None = result.scalar()
    if existing_id:
        return existing_id

    await transaction.runtime.rate_limiter.consume(REPORT_LIMIT, reporter_id)
    snapshot = await _take_snapshot(transaction, case.id, live_target)
    report = Report(
        case_id=case.id,
        reporter_id=reporter_id,
        reason=body.reason,
        note=note,
        snapshot=snapshot.model_dump(mode="json", by_alias=False),
        created_at=transaction.now,
    )
    await transaction.add(report)
    await update_case_summary(transaction, case.id)
    return report.id


async def purge_expired_reports(context: Context) -> None:
    """Delete reports, with their snapshots and files, once the retention period has passed."""
    is_expired = col(Report.resolved_at) <= context.now - RETENTION_PERIOD
    result = await context.execute(
        select(col(Report.case_id))
        .where(is_expired)
        .distinct()
        .limit(inline_integer(PURGE_BATCH_SIZE))
    )
    for case_id in result.scalars():
        async with context.begin() as transaction:
            await lock_case(transaction, col(ModerationCase.id) == case_id)
            await transaction.execute(
                delete(Report).where(col(Report.case_id) == case_id, is_expired)
            )
            await _remove_unreferenced_evidence(transaction, case_id)


async def _create_and_lock_case(
    transaction: Transaction, target: Target, *, author_id: UUID
) -> ModerationCase:
    case = ModerationCase(
        target_kind=target.target_kind, target_id=target.target_id, author_id=author_id
    )
    await transaction.execute(
        insert(ModerationCase).values(case.model_dump()).on_conflict_do_nothing()
    )
    return await lock_case(transaction, match_target(target))


async def _take_snapshot(
    context: Context, case_id: UUID, live_target: LiveTarget
) -> TargetSnapshot:
    try:
        media = await asyncio.to_thread(
            copy_evidence, context.runtime.settings, case_id, live_target.stored_media
        )
    except FileNotFoundError:
        raise NotFoundError("The target was deleted while it was being reported") from None
    return live_target.snapshot.model_copy(update={"media": media})


async def _remove_unreferenced_evidence(transaction: Transaction, case_id: UUID) -> None:
    """Runs under the case's lock, so that a new report cannot rely on a file being removed."""
    result = await transaction.execute(
        select(col(Report.snapshot)).where(col(Report.case_id) == case_id).distinct()
    )
    media_ids = {item["id"] for snapshot in result.scalars() for item in snapshot["media"]}
    await asyncio.to_thread(
        remove_evidence, transaction.runtime.settings, case_id, except_media_ids=media_ids
    )
