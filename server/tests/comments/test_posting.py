import asyncio

import pytest

from tests.support.accounts import get_aura
from tests.support.api_user import assert_error
from tests.support.dilemmas import close_dilemma, create_dilemma, get_dilemma
from tests.support.notifications import list_notification_kinds
from tests.support.social import (
    block_user,
    build_comment_body,
    list_comment_texts,
    post_comment,
    request_comment,
)
from tossup.comments.posting import COMMENT_LIMIT


async def test_comment_is_listed_counted_and_announced(author, ana, dilemma):
    comment = await post_comment(ana, dilemma, "  <script>Tea</script> ")

    assert comment["author"]["handle"] == "ana"
    assert await list_comment_texts(author, dilemma) == ["<script>Tea</script>"]
    assert (await get_dilemma(author, dilemma))["commentCount"] == 1
    assert await list_notification_kinds(author) == ["comment"]


async def test_only_the_first_of_concurrent_comments_earns_aura(author, ana, dilemma):
    await asyncio.gather(*(post_comment(ana, dilemma) for _ in range(5)))

    assert await get_aura(author) == 2
    assert (await get_dilemma(author, dilemma))["commentCount"] == 5


async def test_own_comment_earns_nothing_and_notifies_nobody(author, dilemma):
    await post_comment(author, dilemma, "Note to @author")

    assert await get_aura(author) == 0
    assert await list_notification_kinds(author) == []


async def test_concurrent_retries_store_one_comment(author, ana, dilemma):
    path, body = f"/dilemmas/{dilemma['id']}/comments", build_comment_body("Tea")

    comments = await asyncio.gather(*(ana.call("POST", path, json=body) for _ in range(4)))

    assert len({comment["id"] for comment in comments}) == 1
    assert await list_comment_texts(ana, dilemma) == ["Tea"]
    assert await list_notification_kinds(author) == ["comment"]


async def test_idempotency_key_is_unique_per_user(ana, ben, dilemma):
    path, body = f"/dilemmas/{dilemma['id']}/comments", build_comment_body("Tea")

    await ana.call("POST", path, json=body)
    await ben.call("POST", path, json=body)

    assert await list_comment_texts(ana, dilemma) == ["Tea", "Tea"]


async def test_daily_limit_spans_dilemmas_and_spares_retries(author, ana, dilemma, runtime):
    for _ in range(199):
        await runtime.rate_limiter.consume(COMMENT_LIMIT, ana.uuid)
    path, body = f"/dilemmas/{dilemma['id']}/comments", build_comment_body()
    comment = await ana.call("POST", path, json=body)
    other_dilemma = await create_dilemma(author)

    response = await request_comment(ana, other_dilemma)

    assert_error(response, 429, "rate_limited")
    assert response.json()["limit"] == "comments"
    assert await list_comment_texts(ana, other_dilemma) == []
    assert await ana.call("POST", path, json=body) == comment


async def test_500_emoji_are_accepted(ana, dilemma):
    assert (await post_comment(ana, dilemma, "🙂" * 500))["text"] == "🙂" * 500


@pytest.mark.parametrize("text", ["", " \n\t", "a\0b", "x" * 501], ids=len)
async def test_invalid_text_returns_422_that_names_the_field(ana, dilemma, text):
    response = await request_comment(ana, dilemma, text)

    assert_error(response, 422, "validation_failed")
    assert list(response.json()["fields"]) == ["text"]


async def test_comments_stay_open_after_closing(author, ana, dilemma):
    await close_dilemma(author, dilemma)

    assert (await post_comment(ana, dilemma))["state"] == "visible"


async def test_comment_across_a_block_returns_404(author, ana, dilemma):
    await block_user(author, ana)

    assert_error(await request_comment(ana, dilemma), 404, "not_found")


async def test_comments_of_a_deleted_dilemma_return_404(author, ana, dilemma):
    comment = await post_comment(ana, dilemma)
    await author.call("DELETE", f"/dilemmas/{dilemma['id']}")

    assert_error(await ana.get(f"/dilemmas/{dilemma['id']}/comments"), 404, "not_found")
    assert_error(await ana.get(f"/comments/{comment['id']}"), 404, "not_found")
