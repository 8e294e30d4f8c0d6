import pytest

from tests.support.api_user import assert_error
from tossup.models.users import UserStatus


async def test_profile_holds_only_public_fields(create_user):
    viewer, ana = await create_user(), await create_user("ana", bio="<script>", aura=250)

    assert await viewer.call("GET", "/users/ana") == {
        "id": ana.id,
        "handle": "ana",
        "displayName": "Ana",
        "avatarUrl": None,
        "rank": "known",
        "bio": "<script>",
        "aura": 250,
        "followerCount": 0,
        "followingCount": 0,
        "isFollowing": False,
        "isFollowedBy": False,
    }


@pytest.mark.parametrize("handle", ["Ana_B", "ana_b", "@ANA_B"])
async def test_profile_is_found_in_any_letter_case(create_user, handle):
    ana = await create_user("Ana_B")

    assert (await ana.call("GET", f"/users/{handle}"))["handle"] == "Ana_B"


@pytest.mark.parametrize("handle", ["nobody", "suspended", "no such handle"])
async def test_missing_or_suspended_profile_returns_404(create_user, handle):
    viewer = await create_user()
    await create_user("suspended", status=UserStatus.SUSPENDED)

    assert_error(await viewer.get(f"/users/{handle}"), 404, "not_found")
