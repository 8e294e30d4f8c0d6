import pytest

from tests.support.dilemmas import create_dilemma


async def search_ids(user, tag):
    return [card["id"] for card in await user.list_items("/search/dilemmas", tag=tag)]


@pytest.mark.parametrize("tag", ["旅行", "ข้าว", "हिन्दी", "می\u200cخواهم", "a_b", "2027"])
async def test_tag_is_kept_whole_and_searchable(author, tag):
    dilemma = await create_dilemma(author, tags=[f"#{tag}"])

    assert dilemma["tags"] == [tag]
    assert await search_ids(author, tag) == [dilemma["id"]]


async def test_search_ignores_case_and_number_sign_but_not_accents(author):
    dilemma = await create_dilemma(author, tags=["café"])

    assert await search_ids(author, " #CAFÉ ") == [dilemma["id"]]
    assert await search_ids(author, "cafe") == []


@pytest.mark.parametrize("query", ["a_b", "100%", "%"])
async def test_wildcards_are_plain_characters(author, query):
    await create_dilemma(author, tags=["axb", "1000"])

    assert await search_ids(author, query) == []
    assert await author.list_items("/search/dilemmas", tag="axb") != []
    assert await author.call("GET", "/tags/popular", params={"prefix": query}) == {"items": []}


async def test_search_with_nul_returns_422(author):
    response = await author.get("/search/dilemmas", params={"tag": "a\0"})

    assert response.json()["fields"] == {"tag": "invalid_character"}


async def test_popular_tags_are_ordered_by_use(author):
    for tags in (["food", "travel"], ["travel"], ["art"]):
        await create_dilemma(author, tags=tags)

    assert (await author.call("GET", "/tags/popular"))["items"] == [
        {"tag": "travel", "dilemmaCount": 2},
        {"tag": "art", "dilemmaCount": 1},
        {"tag": "food", "dilemmaCount": 1},
    ]


async def test_popular_tags_filter_by_prefix(author):
    await create_dilemma(author, tags=["travel", "trains", "extra"])

    response = await author.call("GET", "/tags/popular", params={"prefix": "#TRA"})

    assert [item["tag"] for item in response["items"]] == ["trains", "travel"]
