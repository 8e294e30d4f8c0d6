import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from fastapi.responses import FileResponse

from tossup.auth.dependencies import ModeratorDep, ViewerDep
from tossup.core.context import ContextDep
from tossup.core.errors import NotFoundError
from tossup.core.pagination import CursorQuery, Page
from tossup.core.schemas import PathId
from tossup.media.storage import FileName
from tossup.moderation import actions, log, queue, reports
from tossup.moderation.evidence import get_evidence_path
from tossup.moderation.schemas import (
    ActionRequest,
    LogEntry,
    QueueCount,
    QueueItem,
    ReportReceipt,
    ReportRequest,
)

_EVIDENCE_HEADERS = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}

router = APIRouter(tags=["moderation"])


@router.post("/reports", operation_id="createReport", status_code=201)
async def create_report(
    body: ReportRequest, viewer: ViewerDep, context: ContextDep
) -> ReportReceipt:
    async with context.begin() as transaction:
        report_id = await reports.create_report(transaction, reporter_id=viewer.id, body=body)
    return ReportReceipt(id=report_id)


@router.get("/moderation/queue", operation_id="listModerationQueue")
async def list_queue(
    moderator: ModeratorDep, context: ContextDep, cursor: CursorQuery = None
) -> Page[QueueItem]:
    """Underage reports come first, then the targets with the most reporters, then the oldest."""
    return await queue.list_queue(context, moderator_id=moderator.id, cursor=cursor)


@router.get("/moderation/queue/count", operation_id="countModerationQueue")
async def count_queue_items(moderator: ModeratorDep, context: ContextDep) -> QueueCount:
    return QueueCount(count=await queue.count_queue_items(context, moderator_id=moderator.id))


@router.post("/moderation/actions", operation_id="applyModerationAction", status_code=201)
async def apply_action(
    body: ActionRequest, moderator: ModeratorDep, context: ContextDep
) -> LogEntry:
    """Resolve every open report on the target.

    If they are already resolved, the same action returns the existing entry, and a different
    action returns 409 `already_resolved`.
    """
    async with context.begin() as transaction:
        action_id = await actions.apply_action(transaction, moderator_id=moderator.id, body=body)
    return await log.get_log_entry(context, action_id)


@router.get("/moderation/actions", operation_id="listModerationActions")
async def list_actions(
    moderator: ModeratorDep, context: ContextDep, cursor: CursorQuery = None
) -> Page[LogEntry]:
    return await log.list_log(context, moderator_id=moderator.id, cursor=cursor)


@router.post("/moderation/actions/{id}/undo", operation_id="undoModerationAction")
async def undo_action(action_id: PathId, moderator: ModeratorDep, context: ContextDep) -> LogEntry:
    """Reverse the action, and return its reports to the queue."""
    async with context.begin() as transaction:
        await actions.undo_action(transaction, moderator_id=moderator.id, action_id=action_id)
    return await log.get_log_entry(context, action_id)


@router.get(
    "/moderation/cases/{id}/media/{mediaId}/{fileName}",
    operation_id="getEvidenceFile",
    response_class=FileResponse,
    responses={200: {"description": "The copy of a reported file", "content": {"*/*": {}}}},
)
async def get_evidence_file(
    case_id: PathId,
    media_id: Annotated[UUID, Path(alias="mediaId")],
    file_name: Annotated[FileName, Path(alias="fileName")],
    _moderator: ModeratorDep,
    context: ContextDep,
) -> FileResponse:
    path = get_evidence_path(context.runtime.settings, case_id, media_id, file_name)
    if not await asyncio.to_thread(path.is_file):
        raise NotFoundError
    return FileResponse(path, headers=_EVIDENCE_HEADERS)
