import shutil
from datetime import timedelta

import pytest

from tests.support.api_user import assert_error
from tests.support.chat import send_message
from tests.support.media import list_media_files, upload_photo
from tests.support.moderation import (
    create_moderator,
    list_log,
    list_queue,
    moderate_target,
    report_target,
    request_report,
    undo_action,
)


def list_evidence_files(runtime):
    return [path for path in list_media_files(runtime) if "evidence" in path.parts]


async def change_avatar(user):
    await user.call("PATCH", "/account", json={"avatarMediaId": (await upload_photo(user))["id"]})


async def get_evidence_url(moderator):
    [item] = await list_queue(moderator)
    return item["preview"]["media"][0]["url"]


@pytest.mark.parametrize("kind", ["dilemma", "message", "user"])
async def test_snapshot_and_file_survive_the_authors_deletion(
    moderator, reporter, author, target_ids, kind
):
    await change_avatar(author)
    await report_target(reporter, kind, target_ids[kind])

    await author.call("DELETE", "/account")

    [item] = await list_queue(moderator)
    [media] = item["preview"]["media"]
    assert item["preview"]["text"].startswith("Reported")
    assert item["authorHistory"]["status"] == "deleted"
    for url in (media["url"], media["thumbnailUrl"]):
        assert (await moderator.get(url)).content.startswith(b"\xff\xd8")


async def test_only_a_moderator_can_read_a_copy(client, moderator, reporter, dilemma):
    await report_target(reporter, "dilemma", dilemma["id"])

    url = await get_evidence_url(moderator)

    assert_error(await client.get(url), 401, "unauthenticated")
    assert_error(await reporter.get(url), 403, "forbidden")


async def test_reports_on_one_target_share_the_copies(create_user, reporter, dilemma, runtime):
    await report_target(reporter, "dilemma", dilemma["id"])
    files_after_first_report = list_evidence_files(runtime)

    await report_target(await create_user(), "dilemma", dilemma["id"])

    assert list_evidence_files(runtime) == files_after_first_report != []


async def test_edit_between_reports_shows_both_versions(create_user, moderator, reporter, author):
    await report_target(reporter, "user", author.id)
    await author.call("PATCH", "/account", json={"bio": "Edited bio"})
    await report_target(await create_user(), "user", author.id)

    [item] = await list_queue(moderator)

    first_report, second_report = item["reports"]
    assert (item["preview"]["text"], first_report["changedPreview"]) == ("Reported bio", None)
    assert second_report["changedPreview"]["text"] == "Edited bio"


async def test_files_that_vanish_during_a_report_return_404(moderator, reporter, dilemma, runtime):
    shutil.rmtree(runtime.settings.media_directory / "uploads")

    assert_error(await request_report(reporter, "dilemma", dilemma["id"]), 404, "not_found")
    assert await list_queue(moderator) == []


@pytest.fixture
def advance_days(clock, run_minute_jobs):
    async def advance(days):
        clock.advance(timedelta(days=days))
        await run_minute_jobs()

    return advance


@pytest.mark.parametrize(("days", "is_kept"), [(89, True), (90, False)])
async def test_snapshot_is_purged_90_days_after_resolution(
    create_user, moderator, reporter, dilemma, runtime, advance_days, days, is_kept
):
    await report_target(reporter, "dilemma", dilemma["id"])
    url = await get_evidence_url(moderator)
    await advance_days(30)
    await moderate_target(moderator, "dilemma", dilemma["id"], "dismiss")

    await advance_days(days)

    later_moderator = await create_moderator(create_user)
    [entry] = await list_log(later_moderator)
    assert (entry["preview"] is not None) is is_kept
    assert (await later_moderator.get(url)).is_success is is_kept
    assert bool(list_evidence_files(runtime)) is is_kept


async def test_purge_keeps_only_the_files_of_open_reports(
    create_user, moderator, reporter, author, runtime, advance_days
):
    await change_avatar(author)
    await report_target(reporter, "user", author.id)
    await moderate_target(moderator, "user", author.id, "dismiss")
    await change_avatar(author)
    await report_target(reporter, "user", author.id)
    open_url = await get_evidence_url(moderator)

    await advance_days(90)

    assert (await (await create_moderator(create_user)).get(open_url)).status_code == 200
    assert len({path.parent for path in list_evidence_files(runtime)}) == 1


async def test_hiding_can_be_undone_after_the_purge(
    create_user, moderator, reporter, dilemma, advance_days
):
    await report_target(reporter, "dilemma", dilemma["id"])
    entry = await moderate_target(moderator, "dilemma", dilemma["id"], "hide")
    await advance_days(90)
    later_moderator = await create_moderator(create_user)

    await undo_action(later_moderator, entry)

    assert (await later_moderator.get(f"/dilemmas/{dilemma['id']}")).status_code == 200
    assert await list_queue(later_moderator) == []


@pytest.mark.parametrize(("is_deleted", "expected"), [(False, "Reported dilemma"), (True, None)])
async def test_snapshot_of_a_message_holds_its_dilemma_while_that_is_visible(
    moderator, reporter, author, author_socket, conversation, dilemma, is_deleted, expected
):
    message = await send_message(author_socket, conversation, dilemmaId=dilemma["id"])
    if is_deleted:
        await author.call("DELETE", f"/dilemmas/{dilemma['id']}")

    await report_target(reporter, "message", message["id"])

    [item] = await list_queue(moderator)
    assert item["preview"]["dilemmaText"] == expected
