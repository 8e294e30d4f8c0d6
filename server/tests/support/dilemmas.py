"""Requests that tests make about dilemmas. A dilemma is its response body."""

from urllib.parse import parse_qsl
from uuid import uuid4


def build_dilemma_body(options=("Tea", "Coffee"), **fields):
    """`options` holds labels or option objects. Keyword arguments set fields of the body."""
    return {
        "text": "What should I drink?",
        "options": [{"label": option} if isinstance(option, str) else option for option in options],
        "durationHours": 24,
        "idempotencyKey": str(uuid4()),
        **fields,
    }


async def create_dilemma(user, **fields):
    return await user.call("POST", "/dilemmas", json=build_dilemma_body(**fields))


async def get_dilemma(user, dilemma):
    return await user.call("GET", f"/dilemmas/{dilemma['id']}")


async def request_vote(user, dilemma, option_index=0, share_id=None):
    body = {"optionId": dilemma["options"][option_index]["id"], "shareId": share_id}
    return await user.post(f"/dilemmas/{dilemma['id']}/vote", json=body)


async def cast_vote(user, dilemma, option_index=0, share_id=None):
    response = await request_vote(user, dilemma, option_index, share_id)
    assert response.status_code == 200, response.text
    return response.json()


async def save_dilemma(user, dilemma):
    await user.call("PUT", f"/dilemmas/{dilemma['id']}/save")


async def create_share_link(user, dilemma):
    return await user.call("POST", f"/dilemmas/{dilemma['id']}/share-links")


async def close_dilemma(user, dilemma):
    return await user.call("POST", f"/dilemmas/{dilemma['id']}/close")


async def set_outcome(user, dilemma, option_index=0, note=None):
    body = {"optionId": dilemma["options"][option_index]["id"], "note": note}
    return await user.call("PUT", f"/dilemmas/{dilemma['id']}/outcome", json=body)


def get_vote_counts(dilemma):
    return [option["voteCount"] for option in dilemma["results"]["options"]]


async def list_ids(user, url):
    """Return the ids on every page of `url`, which may have a query string."""
    path, _, query = url.partition("?")
    return [item["id"] for item in await user.list_items(path, **dict(parse_qsl(query)))]
