"""Notifications and push tokens through the API."""


async def list_notifications(user, kind):
    return [item for item in await user.list_items("/notifications") if item["kind"] == kind]


async def list_notification_kinds(user):
    return [item["kind"] for item in await user.list_items("/notifications")]


async def register_push_token(user, token="abc"):
    await user.call("PUT", "/notifications/push-token", json={"token": token, "platform": "ios"})
