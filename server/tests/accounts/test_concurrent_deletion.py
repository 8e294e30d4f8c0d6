"""Account deletions, concurrent with the same users' writes in every package."""

import asyncio
import random
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from tests.support.database import sum_ledger
from tests.support.dilemmas import build_dilemma_body, create_dilemma, request_vote
from tests.support.social import follow_user, like_comment, post_comment, request_comment
from tossup.accounts.deletion import SECOND_ERASURE_DELAY
from tossup.models.comments import Comment, CommentLike, CommentState
from tossup.models.dilemmas import Dilemma
from tossup.models.relationships import Follow
from tossup.models.users import User

USER_COUNT = 4


def build_requests(user, other, dilemma, comment):
    """Return the writes of `user` on `other`, their dilemma and their comment."""
    report = {"targetKind": "comment", "targetId": comment["id"], "reason": "spam"}
    return [
        request_vote(user, dilemma),
        request_comment(user, dilemma, f"@{other.handle} hello"),
        user.put(f"/dilemmas/{dilemma['id']}/save"),
        user.delete(f"/comments/{comment['id']}/like"),
        user.put(f"/comments/{comment['id']}/like"),
        user.delete(f"/users/{other.handle}/follow"),
        user.put(f"/users/{other.handle}/follow"),
        user.post("/conversations", json={"memberIds": [other.id]}),
        user.post("/reports", json=report),
        user.patch("/account", json={"bio": str(uuid4())}),
        user.post("/dilemmas", json=build_dilemma_body()),
        user.get("/ladder"),
    ]


async def count_rows_where(context, *conditions):
    return (await context.execute(select(func.count()).where(*conditions))).scalar_one()


@pytest.mark.parametrize("seed", range(2))
async def test_no_request_fails_and_counters_stay_exact(
    create_user, context, clock, run_minute_jobs, caplog, seed
):
    users = [await create_user() for _ in range(USER_COUNT)]
    requests = [user.delete("/account") for user in users[:2]]
    for other in users:
        dilemma = await create_dilemma(other)
        comment = await post_comment(other, dilemma)
        for user in (user for user in users if user is not other):
            await follow_user(user, other)
            await like_comment(user, comment)
            requests += build_requests(user, other, dilemma, comment)
    random.Random(seed).shuffle(requests)

    responses = await asyncio.gather(*requests, return_exceptions=True)
    clock.advance(SECOND_ERASURE_DELAY)
    await run_minute_jobs()

    assert [error for error in responses if isinstance(error, Exception)] == []
    assert [response.request.url for response in responses if response.is_server_error] == []
    assert [record.message for record in caplog.records if record.name.startswith("tossup")] == []
    for user in users:
        row = (await context.execute(select(User).filter_by(id=user.uuid))).one()
        assert row.aura == await sum_ledger(context, user)
        assert row.follower_count == await count_rows_where(context, Follow.followee_id == row.id)
    for row in await context.execute(select(Comment)):
        assert row.like_count == await count_rows_where(context, CommentLike.comment_id == row.id)
    for row in await context.execute(select(Dilemma)):
        assert row.comment_count == await count_rows_where(
            context, Comment.dilemma_id == row.id, Comment.state == CommentState.VISIBLE
        )
