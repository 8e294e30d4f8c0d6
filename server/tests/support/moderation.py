from tossup.models.users import Role


async def create_moderator(create_user, handle=None):
    return await create_user(handle, role=Role.MODERATOR)


async def request_report(user, target_kind, target_id, reason="spam", **fields):
    body = {"targetKind": target_kind, "targetId": target_id, "reason": reason, **fields}
    return await user.post("/reports", json=body)


async def report_target(user, target_kind, target_id, reason="spam", **fields):
    response = await request_report(user, target_kind, target_id, reason, **fields)
    assert response.status_code == 201, response.text
    return response.json()


async def request_action(moderator, target_kind, target_id, action, reason="Breaks the guidelines"):
    body = {"targetKind": target_kind, "targetId": target_id, "action": action, "reason": reason}
    return await moderator.post("/moderation/actions", json=body)


async def moderate_target(moderator, target_kind, target_id, action, **fields):
    """Act on a reported target, and return the log entry."""
    response = await request_action(moderator, target_kind, target_id, action, **fields)
    assert response.status_code == 201, response.text
    return response.json()


async def undo_action(moderator, entry):
    return await moderator.call("POST", f"/moderation/actions/{entry['id']}/undo")


async def list_queue(moderator):
    return await moderator.list_items("/moderation/queue")


async def list_log(moderator):
    return await moderator.list_items("/moderation/actions")
