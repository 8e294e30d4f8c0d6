import asyncio

import pytest

from tests.support.api_user import assert_error
from tests.support.dilemmas import close_dilemma, create_dilemma, get_dilemma
from tests.support.social import (
    block_user,
    build_comment_body,
    get_aura,
    list_comment_texts,
    list_notification_kinds,
    post_comment,
    request_comment,
)
from tossup.comments.posting import COMMENT_LIMIT


async def test_comment_is_listed_counted_and_announced(asker, ana, dilemma):
    comment = await post_comment(ana, dilemma, "  <script>Tea</script> ")

    assert comment["author"]["handle"] == "ana"
    assert await list_comment_texts(asker, dilemma) == ["<script>Tea</script>"]
    assert (await get_dilemma(asker, dilemma))["commentCount"] == 1
    assert await list_notification_kinds(asker) == ["comment"]


async def test_only_the_first_of_concurrent_comments_earns_aura(asker, ana, dilemma):
    await asyncio.gather(*(post_comment(ana, dilemma) for _ in range(5)))

    assert await get_aura(asker) == 2
    assert (await get_dilemma(asker, dilemma))["commentCount"] == 5


async def test_own_comment_earns_nothing_and_notifies_nobody(asker, dilemma):
    await post_comment(asker, dilemma, "Note to @asker")

    assert await get_aura(asker) == 0
    assert await list_notification_kinds(asker) == []


async def test_concurrent_retries_store_one_comment(asker, ana, dilemma):
    path, body = f"/dilemmas/{dilemma['id']}/comments", build_comment_body("Tea")

    comments = await asyncio.gather(*(ana.call("POST", path, json=body) for _ in range(4)))

    assert len({comment["id"] for comment in comments}) == 1
    assert await list_comment_texts(ana, dilemma) == ["Tea"]
    assert await list_notification_kinds(asker) == ["comment"]


async def test_idempotency_key_is_unique_per_user(ana, bob, dilemma):
    path, body = f"/dilemmas/{dilemma['id']}/comments", build_comment_body("Tea")

    await ana.call("POST", path, json=body)
    await bob.call("POST", path, json=body)

    assert await list_comment_texts(ana, dilemma) == ["Tea", "Tea"]


async def test_daily_limit_spans_dilemmas_and_spares_retries(asker, ana, dilemma, runtime):
    for _ in range(199):
        await runtime.rate_limiter.consume(COMMENT_LIMIT, ana.uuid)
    path, body = f"/dilemmas/{dilemma['id']}/comments", build_comment_body()
    comment = await ana.call("POST", path, json=body)
    other_dilemma = await create_dilemma(asker)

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


async def test_comments_stay_open_after_closing(asker, ana, dilemma):
    await close_dilemma(asker, dilemma)

    assert (await post_comment(ana, dilemma))["state"] == "visible"


async def test_comment_across_a_block_returns_404(asker, ana, dilemma):
    await block_user(asker, ana)

    assert_error(await request_comment(ana, dilemma), 404, "not_found")


async def test_comments_of_a_deleted_dilemma_return_404(asker, ana, dilemma):
    comment = await post_comment(ana, dilemma)
    await asker.call("DELETE", f"/dilemmas/{dilemma['id']}")

    assert_error(await ana.get(f"/dilemmas/{dilemma['id']}/comments"), 404, "not_found")
    assert_error(await ana.get(f"/comments/{comment['id']}"), 404, "not_found")
