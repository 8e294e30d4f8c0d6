import base64
import json
from uuid import uuid4

import pytest

from tests.support.api_user import assert_error
from tests.support.social import block_user, get_handles
from tossup.models.users import UserStatus


async def search_handles(viewer, query):
    return get_handles(await viewer.list_items("/search/users", query=query))


@pytest.mark.parametrize("query", ["@Ana_B", "ana_b", " ANA_ ", "an"])
async def test_handle_is_found_in_any_letter_case(create_user, query):
    viewer = await create_user()
    await create_user("Ana_B")

    assert await search_handles(viewer, query) == ["Ana_B"]


@pytest.mark.parametrize("query", ["Inês", "ines m", "maria", "MARÍA LO", "lopez"])
async def test_name_is_found_by_its_words_with_or_without_accents(create_user, query):
    viewer = await create_user()
    await create_user("architect", display_name="Inês María López")

    assert await search_handles(viewer, query) == ["architect"]


@pytest.mark.parametrize(
    ("query", "expected_handles"),
    [("a_b", ["a_b"]), ("100%", ["percent"]), ("%", []), ("\\", []), ("@", []), ("", [])],
)
async def test_wildcards_are_plain_characters(create_user, query, expected_handles):
    viewer = await create_user("a_b")
    await create_user("axb")
    await create_user("percent", display_name="100% sure")
    await create_user("thousand", display_name="1000 ideas")

    assert await search_handles(viewer, query) == expected_handles


async def test_non_latin_name_is_found_in_any_letter_case(create_user):
    viewer = await create_user("ivan", display_name="Иван")

    assert await search_handles(viewer, "иВА") == ["ivan"]


async def test_exact_handle_comes_first_and_names_come_last(create_user):
    viewer = await create_user("aaa", display_name="Zed Sam")
    await create_user("bbb", display_name="Samira")
    await create_user("sam_r")
    await create_user("sam")

    assert await search_handles(viewer, "sam") == ["sam", "sam_r", "bbb", "aaa"]


async def test_pages_cover_handle_and_name_matches_once(create_user):
    users = [await create_user(f"sam_{number}") for number in range(25)]
    users += [await create_user(display_name="Sam Sam") for _ in range(20)]

    handles = await search_handles(users[0], "sam")

    assert sorted(handles) == sorted(user.handle for user in users)


async def test_query_count_does_not_grow_with_matches(create_user, record_queries):
    viewer = await create_user()
    with record_queries() as one_match_queries:
        await search_handles(viewer, "user")
    for _ in range(10):
        await create_user()

    with record_queries() as many_match_queries:
        await search_handles(viewer, "user")

    assert len(many_match_queries) == len(one_match_queries)


async def test_blocked_and_suspended_users_are_not_found(create_user):
    viewer = await create_user()
    await block_user(viewer, await create_user("sam_blocked"))
    await block_user(await create_user("sam_blocker"), viewer)
    await create_user("sam_suspended", status=UserStatus.SUSPENDED)

    assert await search_handles(viewer, "sam") == []


@pytest.mark.parametrize(
    "params",
    [
        {"query": "a\0b"},
        {"cursor": "invalid"},
        {"cursor": base64.urlsafe_b64encode(json.dumps([0, "\0", str(uuid4())]).encode()).decode()},
    ],
)
async def test_invalid_parameter_returns_422_with_its_name(create_user, params):
    viewer = await create_user()

    response = await viewer.get("/search/users", params={"query": "a", **params})

    assert_error(response, 422, "validation_failed")
    assert response.json()["fields"].keys() == params.keys()
