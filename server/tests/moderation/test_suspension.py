import pytest

from tests.support.accounts import request_account, request_sign_in
from tests.support.api_user import assert_error
from tests.support.moderation import (
    list_log,
    list_queue,
    moderate_target,
    report_target,
    undo_action,
)
from tests.support.sockets import wait_until


@pytest.fixture
def suspend_author(moderator, reporter, author):
    async def suspend():
        await report_target(reporter, "user", author.id)
        return await moderate_target(moderator, "user", author.id, "suspend", reason="Spam links")

    return suspend


async def test_suspension_refuses_requests_and_closes_sockets(
    author, author_socket, suspend_author
):
    await suspend_author()

    assert_error(await author.get("/feed"), 403, "account_suspended")
    assert await wait_until(lambda: not author_socket.connected)


async def test_suspended_user_reads_the_reason_and_support_address(author, suspend_author):
    await suspend_author()

    assert await author.call("GET", "/account/status") == {
        "handle": "author",
        "status": "suspended",
        "suspensionReason": "Spam links",
        "supportEmail": "support@example.com",
    }


async def test_new_session_is_suspended_too(client, author, suspend_author):
    await suspend_author()

    response = await request_account(client, await request_sign_in(client, author.email))

    assert_error(response, 403, "account_suspended")


@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "/auth/signout"), ("GET", "/account/export"), ("DELETE", "/account")],
)
async def test_suspended_user_can_still_leave(author, suspend_author, method, path):
    await suspend_author()

    assert (await author.request(method, path)).is_success


async def test_suspension_hides_profile_and_content_until_undone(
    moderator, reporter, author, dilemma, suspend_author
):
    paths = ["/users/author", f"/dilemmas/{dilemma['id']}", dilemma["media"][0]["url"]]
    entry = await suspend_author()
    assert [(await reporter.get(path)).status_code for path in paths] == [404, 404, 404]

    await undo_action(moderator, entry)

    assert [(await reporter.get(path)).status_code for path in paths] == [200, 200, 200]
    assert (await author.call("GET", "/account/status"))["suspensionReason"] is None


async def test_user_stays_suspended_while_another_suspension_stands(
    moderator, reporter, author, dilemma, suspend_author
):
    await report_target(reporter, "dilemma", dilemma["id"])
    await suspend_author()
    later_entry = await moderate_target(moderator, "dilemma", dilemma["id"], "suspend")

    await undo_action(moderator, later_entry)

    status = await author.call("GET", "/account/status")
    assert (status["status"], status["suspensionReason"]) == ("suspended", "Spam links")


async def test_undo_does_not_revive_a_deleted_account(moderator, author, suspend_author):
    entry = await suspend_author()
    await author.call("DELETE", "/account")

    await undo_action(moderator, entry)

    [item] = await list_queue(moderator)
    assert item["authorHistory"]["status"] == "deleted"
    assert (await list_log(moderator))[0]["reason"] is None
