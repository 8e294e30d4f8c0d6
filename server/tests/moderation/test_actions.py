import asyncio
from uuid import uuid4

import pytest

from tests.support.api_user import assert_error
from tests.support.chat import list_messages
from tests.support.dilemmas import get_dilemma
from tests.support.moderation import (
    create_moderator,
    list_log,
    list_queue,
    moderate_target,
    report_target,
    request_action,
    undo_action,
)
from tests.support.social import list_comments


@pytest.fixture
def report_and_hide(moderator, reporter):
    async def hide(kind, target):
        await report_target(reporter, kind, target["id"])
        return await moderate_target(moderator, kind, target["id"], "hide")

    return hide


async def test_dismiss_resolves_the_group_and_keeps_the_content(
    create_user, moderator, reporter, dilemma
):
    for user in (reporter, await create_user()):
        await report_target(user, "dilemma", dilemma["id"])

    entry = await moderate_target(moderator, "dilemma", dilemma["id"], "dismiss")

    assert await list_queue(moderator) == []
    assert await list_log(moderator) == [entry]
    assert (entry["action"], entry["moderatorHandle"]) == ("dismiss", "moderator")
    assert (await get_dilemma(reporter, dilemma))["state"] == "open"


async def test_hidden_dilemma_is_visible_only_to_its_author(
    author, reporter, dilemma, report_and_hide
):
    await report_and_hide("dilemma", dilemma)

    assert_error(await reporter.get(f"/dilemmas/{dilemma['id']}"), 404, "not_found")
    assert (await reporter.get(dilemma["media"][0]["url"])).status_code == 404
    assert (await get_dilemma(author, dilemma))["state"] == "hidden"


async def test_undo_restores_the_dilemma_with_its_files_and_reports(
    moderator, reporter, dilemma, report_and_hide
):
    entry = await undo_action(moderator, await report_and_hide("dilemma", dilemma))

    assert (entry["undoneByHandle"], entry["preview"]["text"]) == ("moderator", "Reported dilemma")
    assert (await get_dilemma(reporter, dilemma))["state"] == "open"
    assert (await reporter.get(dilemma["media"][0]["url"])).status_code == 200
    assert len(await list_queue(moderator)) == 1


async def test_comment_is_hidden_until_undone(
    moderator, author, reporter, dilemma, comment, report_and_hide
):
    entry = await report_and_hide("comment", comment)
    assert await list_comments(reporter, dilemma) == []
    assert (await list_comments(author, dilemma))[0]["state"] == "hidden"

    await undo_action(moderator, entry)

    assert (await list_comments(reporter, dilemma))[0]["text"] == "Reported comment"


async def test_message_is_hidden_until_undone(
    moderator, reporter, conversation, message, report_and_hide
):
    entry = await report_and_hide("message", message)
    assert (await list_messages(reporter, conversation))[0]["body"] == ""

    await undo_action(moderator, entry)

    assert (await list_messages(reporter, conversation))[0]["body"] == "Reported message"


async def test_undo_does_not_restore_what_the_author_deleted(moderator, author, reporter, dilemma):
    await report_target(reporter, "dilemma", dilemma["id"])
    await author.call("DELETE", f"/dilemmas/{dilemma['id']}")

    await undo_action(moderator, await moderate_target(moderator, "dilemma", dilemma["id"], "hide"))

    assert_error(await reporter.get(f"/dilemmas/{dilemma['id']}"), 404, "not_found")


async def test_repeated_undo_does_not_reverse_a_later_action(
    moderator, reporter, dilemma, report_and_hide
):
    first_entry = await report_and_hide("dilemma", dilemma)
    await undo_action(moderator, first_entry)
    await moderate_target(moderator, "dilemma", dilemma["id"], "hide")

    await undo_action(moderator, first_entry)

    assert_error(await reporter.get(f"/dilemmas/{dilemma['id']}"), 404, "not_found")
    assert await list_queue(moderator) == []


async def test_undone_dismissal_joins_later_reports(create_user, moderator, reporter, author):
    await report_target(reporter, "user", author.id)
    entry = await moderate_target(moderator, "user", author.id, "dismiss")
    await report_target(await create_user(), "user", author.id)

    await undo_action(moderator, entry)

    assert [item["reporterCount"] for item in await list_queue(moderator)] == [2]


@pytest.mark.parametrize(
    ("second_action", "expected_statuses"), [("hide", [201, 201]), ("dismiss", [201, 409])]
)
async def test_two_moderators_on_one_target_record_one_action(
    create_user, moderator, reporter, dilemma, second_action, expected_statuses
):
    other_moderator = await create_moderator(create_user)
    await report_target(reporter, "dilemma", dilemma["id"])

    responses = await asyncio.gather(
        request_action(moderator, "dilemma", dilemma["id"], "hide"),
        request_action(other_moderator, "dilemma", dilemma["id"], second_action),
    )

    [entry] = await list_log(moderator)
    is_visible = (await reporter.get(f"/dilemmas/{dilemma['id']}")).is_success
    assert sorted(response.status_code for response in responses) == expected_statuses
    assert is_visible is (entry["action"] == "dismiss")


@pytest.mark.parametrize(
    ("action", "reason", "field"), [("hide", None, "action"), ("suspend", " ", "reason")]
)
async def test_invalid_action_on_a_user_returns_422(
    moderator, reporter, author, action, reason, field
):
    await report_target(reporter, "user", author.id)

    response = await request_action(moderator, "user", author.id, action, reason)

    assert list(response.json()["fields"]) == [field]


async def test_action_on_an_unreported_target_returns_404(moderator, message):
    assert_error(
        await request_action(moderator, "message", message["id"], "hide"), 404, "not_found"
    )


async def test_undo_of_an_unknown_action_returns_404(moderator):
    assert_error(await moderator.post(f"/moderation/actions/{uuid4()}/undo"), 404, "not_found")


async def test_moderator_cannot_dismiss_a_report_about_themselves(moderator, reporter):
    await report_target(reporter, "user", moderator.id)

    assert_error(await request_action(moderator, "user", moderator.id, "dismiss"), 403, "forbidden")
