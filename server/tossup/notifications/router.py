from fastapi import APIRouter

from tossup.auth.dependencies import ViewerDep
from tossup.core.context import ContextDep
from tossup.core.pagination import CursorQuery, Page
from tossup.notifications import push_tokens, queries, service
from tossup.notifications.schemas import (
    NotificationPublic,
    NotificationReadRequest,
    PushTokenRegistration,
    UnreadNotificationCount,
)

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("", operation_id="listNotifications")
async def list_notifications(
    viewer: ViewerDep, context: ContextDep, cursor: CursorQuery = None
) -> Page[NotificationPublic]:
    return await queries.list_notifications(context, viewer_id=viewer.id, cursor=cursor)


@router.get("/unread-count", operation_id="countUnreadNotifications")
async def count_unread_notifications(
    viewer: ViewerDep, context: ContextDep
) -> UnreadNotificationCount:
    count = await queries.count_unread_notifications(context, viewer_id=viewer.id)
    return UnreadNotificationCount(count=count)


@router.post("/read", operation_id="markNotificationsRead", status_code=204)
async def mark_notifications_read(
    body: NotificationReadRequest, viewer: ViewerDep, context: ContextDep
) -> None:
    await service.mark_notifications_read(context, user_id=viewer.id, until=body.until)


@router.put("/push-token", operation_id="registerPushToken", status_code=204)
async def register_push_token(
    body: PushTokenRegistration, viewer: ViewerDep, context: ContextDep
) -> None:
    """Sign-out, or any other revocation of the session, drops the token."""
    async with context.begin() as transaction:
        await push_tokens.register_push_token(transaction, viewer, body)
