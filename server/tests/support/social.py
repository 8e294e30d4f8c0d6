"""Follows, blocks and comments through the API."""

from uuid import uuid4


async def follow_user(user, other):
    return await user.call("PUT", f"/users/{other.handle}/follow")


async def unfollow_user(user, other):
    return await user.call("DELETE", f"/users/{other.handle}/follow")


async def block_user(user, other):
    return await user.call("PUT", f"/users/{other.handle}/block")


async def unblock_user(user, other):
    return await user.call("DELETE", f"/users/{other.handle}/block")


async def get_profile(user):
    return await user.call("GET", f"/users/{user.handle}")


def get_handles(users):
    return [user["handle"] for user in users]


def build_comment_body(text="The second one", *, parent=None):
    return {"text": text, "parentId": parent and parent["id"], "idempotencyKey": str(uuid4())}


async def post_comment(user, dilemma, text="The second one", *, parent=None):
    body = build_comment_body(text, parent=parent)
    return await user.call("POST", f"/dilemmas/{dilemma['id']}/comments", json=body)


async def list_comments(user, dilemma):
    return await user.list_items(f"/dilemmas/{dilemma['id']}/comments")


async def delete_comment(user, comment):
    await user.call("DELETE", f"/comments/{comment['id']}")


async def like_comment(user, comment):
    return await user.call("PUT", f"/comments/{comment['id']}/like")


async def unlike_comment(user, comment):
    return await user.call("DELETE", f"/comments/{comment['id']}/like")


async def request_comment(user, dilemma, text="The second one", *, parent=None):
    body = build_comment_body(text, parent=parent)
    return await user.post(f"/dilemmas/{dilemma['id']}/comments", json=body)


async def list_comment_texts(user, dilemma):
    return [comment["text"] for comment in await list_comments(user, dilemma)]
