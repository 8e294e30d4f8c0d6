import asyncio
from uuid import uuid4

import pytest

from tests.support.api_user import assert_error
from tests.support.chat import send_message
from tests.support.dilemmas import close_dilemma
from tests.support.moderation import list_queue, report_target, request_report
from tests.support.social import block_user
from tossup.moderation.reports import REPORT_LIMIT

TARGET_KINDS = ["dilemma", "comment", "message", "user"]


@pytest.mark.parametrize(
    ("kind", "expected_text"),
    [
        ("dilemma", "Reported dilemma"),
        ("comment", "Reported comment"),
        ("message", "Reported message"),
        ("user", "Reported bio"),
    ],
)
async def test_report_reaches_the_queue(moderator, reporter, target_ids, kind, expected_text):
    await report_target(reporter, kind, target_ids[kind], "harassment", note=" <script> ")

    [item] = await list_queue(moderator)
    [report] = item["reports"]
    assert (item["targetKind"], item["targetId"]) == (kind, target_ids[kind])
    assert (item["preview"]["text"], item["preview"]["authorHandle"]) == (expected_text, "author")
    assert (report["reason"], report["note"]) == ("harassment", "<script>")


async def test_dilemma_preview_holds_options_and_outcome_note(moderator, reporter, author, dilemma):
    await close_dilemma(author, dilemma)
    outcome = {"optionId": dilemma["options"][0]["id"], "note": "Reported note"}
    await author.call("PUT", f"/dilemmas/{dilemma['id']}/outcome", json=outcome)

    await report_target(reporter, "dilemma", dilemma["id"])

    [item] = await list_queue(moderator)
    assert item["preview"]["options"] == ["Tea", "Coffee"]
    assert item["preview"]["outcomeNote"] == "Reported note"


async def test_queue_shows_neither_the_reporter_nor_a_quoted_message(
    moderator, reporter, author_socket, conversation
):
    quoted = await send_message(author_socket, conversation, "Unreported message")
    message = await send_message(author_socket, conversation, "Reply", quotedId=quoted["id"])
    await report_target(reporter, "message", message["id"])

    body = (await moderator.get("/moderation/queue")).text

    assert "Reply" in body
    assert "Unreported message" not in body
    assert reporter.id not in body
    assert f'"{reporter.handle}"' not in body


@pytest.mark.parametrize("kind", TARGET_KINDS)
async def test_unknown_target_returns_404(reporter, kind):
    assert_error(await request_report(reporter, kind, str(uuid4())), 404, "not_found")


@pytest.mark.parametrize("kind", TARGET_KINDS)
async def test_target_across_a_block_returns_404(author, reporter, target_ids, kind):
    await block_user(author, reporter)

    assert_error(await request_report(reporter, kind, target_ids[kind]), 404, "not_found")


@pytest.mark.parametrize("kind", TARGET_KINDS)
async def test_own_target_returns_403(author, target_ids, kind):
    assert_error(await request_report(author, kind, target_ids[kind]), 403, "forbidden")


async def test_moderator_cannot_report_a_message_of_another_conversation(moderator, message):
    assert_error(await request_report(moderator, "message", message["id"]), 404, "not_found")


async def test_concurrent_repeats_store_one_report(moderator, reporter, author):
    receipts = await asyncio.gather(*(report_target(reporter, "user", author.id) for _ in range(5)))

    [item] = await list_queue(moderator)
    assert {receipt["id"] for receipt in receipts} == {item["reports"][0]["id"]}
    assert len(item["reports"]) == 1


async def test_second_reason_is_kept_but_counts_one_reporter(moderator, reporter, author):
    await report_target(reporter, "user", author.id, "spam")
    await report_target(reporter, "user", author.id, "underage")

    [item] = await list_queue(moderator)
    assert (item["reporterCount"], item["isUnderage"], len(item["reports"])) == (1, True, 2)


async def test_many_reports_hide_nothing(create_user, reporter, dilemma):
    users = [await create_user() for _ in range(10)]

    await asyncio.gather(*(report_target(user, "dilemma", dilemma["id"]) for user in users))

    assert (await reporter.get(f"/dilemmas/{dilemma['id']}")).status_code == 200


@pytest.mark.parametrize("note", ["x" * 501, "a\x00b"])
async def test_invalid_note_returns_422(reporter, author, note):
    response = await request_report(reporter, "user", author.id, note=note)

    assert list(response.json()["fields"]) == ["note"]


async def test_101st_report_of_a_day_returns_429_but_a_retry_succeeds(reporter, author, runtime):
    for _ in range(99):
        await runtime.rate_limiter.consume(REPORT_LIMIT, reporter.uuid)
    await report_target(reporter, "user", author.id, note="Note 99")

    response = await request_report(reporter, "user", author.id, note="Another note")

    assert_error(response, 429, "rate_limited")
    assert response.json()["limit"] == "reports"
    assert (await request_report(reporter, "user", author.id, note="Note 99")).status_code == 201
