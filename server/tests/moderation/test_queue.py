from uuid import uuid4

import pytest

from tests.support.api_user import assert_error
from tests.support.moderation import (
    create_moderator,
    list_log,
    list_queue,
    moderate_target,
    report_target,
    undo_action,
)
from tests.support.social import block_user


async def report_new_users(create_user, reporter, count):
    users = [await create_user() for _ in range(count)]
    for user in users:
        await report_target(reporter, "user", user.id)
    return [user.id for user in users]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/moderation/queue"),
        ("GET", "/moderation/queue/count"),
        ("GET", "/moderation/actions"),
        ("POST", "/moderation/actions"),
        ("POST", f"/moderation/actions/{uuid4()}/undo"),
    ],
    ids=["queue", "count", "log", "act", "undo"],
)
async def test_route_refuses_a_user_without_the_role(reporter, method, path):
    assert_error(await reporter.request(method, path), 403, "forbidden")


async def test_order_is_underage_then_most_reporters_then_oldest(create_user, moderator, reporter):
    oldest_id, newer_id, most_reported_id = await report_new_users(create_user, reporter, 3)
    await report_target(await create_user(), "user", most_reported_id)
    underage_user = await create_user()
    await report_target(reporter, "user", underage_user.id, "underage")

    target_ids = [item["targetId"] for item in await list_queue(moderator)]

    assert target_ids == [underage_user.id, most_reported_id, oldest_id, newer_id]


async def test_reports_on_one_target_form_one_item(create_user, moderator, author):
    for reason in ("spam", "harassment", "harassment"):
        await report_target(await create_user(), "user", author.id, reason)

    [item] = await list_queue(moderator)

    assert item["reporterCount"] == 3
    assert item["reasonCounts"] == [
        {"reason": "harassment", "count": 2},
        {"reason": "spam", "count": 1},
    ]
    assert await moderator.call("GET", "/moderation/queue/count") == {"count": 1}


async def test_history_counts_the_authors_standing_actions(moderator, reporter, target_ids):
    for kind, target_id in target_ids.items():
        await report_target(reporter, kind, target_id)
    await moderate_target(moderator, "comment", target_ids["comment"], "hide")
    await moderate_target(moderator, "dilemma", target_ids["dilemma"], "dismiss")
    await undo_action(
        moderator, await moderate_target(moderator, "user", target_ids["user"], "suspend")
    )

    history = (await list_queue(moderator))[0]["authorHistory"]

    counts = [history[f"{name}Count"] for name in ("otherOpen", "dismissed", "hidden", "suspended")]
    assert counts == [1, 1, 1, 0]


async def test_clearing_300_items_page_by_page_repeats_and_skips_none(create_user, moderator):
    expected_ids = []
    for _ in range(3):
        expected_ids += await report_new_users(create_user, await create_user(), 100)

    cleared_ids, params = [], {}
    while params.get("cursor", "") is not None:
        page = await moderator.call("GET", "/moderation/queue", params=params)
        for item in page["items"]:
            await moderate_target(moderator, "user", item["targetId"], "dismiss")
            cleared_ids.append(item["targetId"])
        params = {"cursor": page["nextCursor"]}

    assert cleared_ids == expected_ids
    assert await moderator.call("GET", "/moderation/queue/count") == {"count": 0}
    assert [entry["targetId"] for entry in await list_log(moderator)] == expected_ids[::-1]


@pytest.mark.parametrize("path", ["/moderation/queue", "/moderation/actions"])
async def test_query_count_does_not_grow_with_the_rows(
    create_user, moderator, reporter, record_queries, path
):
    query_counts = []
    for user_count in (2, 10):
        user_ids = await report_new_users(create_user, reporter, user_count)
        for user_id in user_ids[::2]:
            await moderate_target(moderator, "user", user_id, "dismiss")
        with record_queries() as statements:
            await moderator.call("GET", path)
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]


async def test_blocking_the_moderator_does_not_evade_the_queue(moderator, reporter, author):
    await block_user(author, moderator)

    await report_target(reporter, "user", author.id)

    assert len(await list_queue(moderator)) == 1


async def test_moderator_sees_no_report_or_action_about_themselves(
    create_user, moderator, reporter
):
    other_moderator = await create_moderator(create_user)
    await report_target(reporter, "user", moderator.id)
    assert await list_queue(moderator) == []

    await moderate_target(other_moderator, "user", moderator.id, "dismiss")

    assert await list_log(moderator) == []


async def test_invalid_cursor_returns_422(moderator):
    response = await moderator.get("/moderation/queue", params={"cursor": "invalid"})

    assert response.json()["fields"] == {"cursor": "invalid_cursor"}
