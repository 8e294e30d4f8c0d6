from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tossup.aura.ledger import AuraAward, award_aura
from tossup.aura.weeks import get_week_start
from tossup.core.context import Context
from tossup.models.aura import AuraKind
from tossup.models.relationships import Block
from tossup.models.users import UserStatus


async def award_share_vote(runtime, user, time=None):
    async with Context(runtime, time).begin() as transaction:
        await award_aura(transaction, AuraAward(user.uuid, AuraKind.SHARE_VOTE, uuid4()))


async def get_ladder(viewer, period="all_time"):
    return await viewer.call("GET", "/ladder", params={"period": period})


def summarize_entries(ladder):
    return [(item["position"], item["aura"]) for item in ladder["items"]]


async def test_equal_aura_shares_a_position(create_user):
    users = [await create_user(aura=aura) for aura in (5, 9, 9, 0)]

    assert summarize_entries(await get_ladder(users[0])) == [(1, 9), (1, 9), (3, 5)]


async def test_viewer_outside_the_top_100_gets_their_position(create_user):
    for aura in range(10, 112):
        await create_user(aura=aura)

    ladder = await get_ladder(await create_user("viewer", aura=3))

    assert len(ladder["items"]) == 100
    assert ladder["viewerEntry"]["position"] == 103
    assert ladder["viewerEntry"]["user"]["handle"] == "viewer"


async def test_suspended_user_takes_no_position(create_user):
    await create_user(aura=9, status=UserStatus.SUSPENDED)

    ladder = await get_ladder(await create_user(aura=5))

    assert summarize_entries(ladder) == [(1, 5)]
    assert ladder["viewerEntry"]["position"] == 1


async def test_blocked_user_is_left_out_without_renumbering(create_user, context):
    leader, viewer = await create_user(aura=9), await create_user(aura=5)
    async with context.begin() as transaction:
        await transaction.add(
            Block(blocker_id=leader.uuid, blocked_id=viewer.uuid, created_at=context.now)
        )

    assert summarize_entries(await get_ladder(viewer)) == [(2, 5)]


async def test_weekly_ladder_counts_entries_since_monday(create_user, runtime, context):
    user = await create_user()
    monday = datetime.combine(get_week_start(context.now), datetime.min.time(), UTC)
    sunday = monday - timedelta(seconds=1)
    for time in (sunday, monday, sunday):
        await award_share_vote(runtime, user, time)

    assert summarize_entries(await get_ladder(user, "week")) == [(1, 3)]
    assert summarize_entries(await get_ladder(user, "all_time")) == [(1, 9)]


async def test_weekly_ladder_starts_empty_each_week(create_user, runtime, clock):
    user = await create_user()
    await award_share_vote(runtime, user)

    clock.advance(timedelta(days=7))

    ladder = await get_ladder(user, "week")
    assert (ladder["items"], ladder["viewerEntry"]["aura"]) == ([], 0)


@pytest.mark.parametrize(
    ("aura", "expected_rank"),
    [(0, "unknown"), (49, "unknown"), (50, "noticed"), (74_999, "legendary"), (75_000, "mythic")],
)
async def test_rank_follows_total_aura(create_user, aura, expected_rank):
    user = await create_user(aura=aura)

    assert (await user.call("GET", "/account"))["rank"] == expected_rank


async def test_rank_up_is_delivered_to_the_socket(create_user, runtime, connect_socket):
    user = await create_user(aura=49)
    socket = await connect_socket(user)

    await award_share_vote(runtime, user)

    notification = await socket.wait_for_event("notification:new")
    assert (notification["kind"], notification["rank"]) == ("rank_up", "noticed")
    assert await user.list_items("/notifications") == [notification]


async def test_rules_list_the_sources_and_ranks(create_user):
    rules = await (await create_user()).call("GET", "/aura/rules")

    assert [source["points"] for source in rules["sources"]] == [1, 2, 1, 5, 3]
    thresholds = [rank["minimumAura"] for rank in rules["ranks"]]
    assert thresholds == [0, 50, 250, 1_000, 5_000, 20_000, 75_000]
