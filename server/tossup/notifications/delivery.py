"""Delivery of stored notifications to open sockets and to the push gateway."""

from functools import partial
from typing import Any
from uuid import UUID

from tossup.core.context import Context
from tossup.core.push import PushPayload, PushToken
from tossup.core.runtime import Runtime
from tossup.notifications.push_texts import format_push_body, format_push_title
from tossup.notifications.queries import build_notification, load_deliveries
from tossup.notifications.schemas import NOTIFICATION_NEW, NotificationPublic


async def deliver_notifications(runtime: Runtime, notification_ids: list[UUID]) -> None:
    push_gateway = runtime.services.push_gateway
    for row in await load_deliveries(Context(runtime), notification_ids):
        notification = build_notification(row)
        if push_gateway:
            payload = _build_push_payload(notification, row)
            runtime.run_in_background(partial(push_gateway.send, row.user_id, payload))
        await runtime.sockets.emit_to_users(NOTIFICATION_NEW, notification, [row.user_id])


def _build_push_payload(notification: NotificationPublic, row: Any) -> PushPayload:
    return PushPayload(
        title=format_push_title(notification, row.locale),
        body=format_push_body(notification),
        data=notification.model_dump(
            mode="json",
            include={
                "id": True,
                "kind": True,
                "ref_id": True,
                "dilemma_id": True,
                "comment_id": True,
                "count": True,
                "actor": {"handle"},
            },
        ),
        tokens=[PushToken(user_id=row.user_id, **token) for token in row.push_tokens or []],
    )
