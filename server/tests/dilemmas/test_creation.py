import asyncio
import unicodedata
from datetime import datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.api_user import assert_error
from tests.support.dilemmas import build_dilemma_body, cast_vote, create_dilemma
from tossup.dilemmas.tags import normalize_tag


async def request_dilemma(user, **fields):
    return await user.post("/dilemmas", json=build_dilemma_body(**fields))


async def test_created_dilemma_is_open_and_public(author):
    response = await request_dilemma(
        author, text=" Which? ", options=["A", "B", "C"], durationHours=6
    )

    card = response.json()
    assert response.status_code == 201
    assert (card["text"], card["state"], card["visibility"]) == ("Which?", "open", "public")
    assert card["author"]["handle"] == "author"
    assert [option["label"] for option in card["options"]] == ["A", "B", "C"]
    duration = datetime.fromisoformat(card["closesAt"]) - datetime.fromisoformat(card["createdAt"])
    assert duration == timedelta(hours=6)


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"text": " \n\u200b "}, {"text": "string_too_short"}),
        ({"text": "a\0b"}, {"text": "invalid_character"}),
        ({"text": "a" * 501}, {"text": "string_too_long"}),
        ({"options": ["Tea"]}, {"options": "too_short"}),
        ({"options": list("abcdef")}, {"options": "too_long"}),
        ({"options": ["Tea", " tea "]}, {"options": "duplicate_options"}),
        ({"options": ["Café", "Cafe\u0301"]}, {"options": "duplicate_options"}),
        ({"options": ["Tea", "  "]}, {"options.1.label": "string_too_short"}),
        ({"options": ["Tea", "a\0"]}, {"options.1.label": "invalid_character"}),
        ({"options": ["Tea", "🍵" * 81]}, {"options.1.label": "string_too_long"}),
        ({"durationHours": 5}, {"durationHours": "literal_error"}),
        ({"tags": list("abcdef")}, {"tags": "too_long"}),
        ({"tags": ["two words"]}, {"tags.0": "invalid_tag"}),
        ({"tags": ["#"]}, {"tags.0": "string_too_short"}),
        ({"tags": ["a" * 51]}, {"tags.0": "string_too_long"}),
        ({"tags": ["a\0"]}, {"tags": "invalid_character"}),
        ({"tags": [7]}, {"tags.0": "string_type"}),
    ],
)
async def test_invalid_field_returns_422(author, fields, expected):
    response = await request_dilemma(author, **fields)

    assert_error(response, 422, "validation_failed")
    assert response.json()["fields"] == expected


@pytest.mark.parametrize("label", ["🍵" * 80, " " + "e\u0301" * 80 + " "])
async def test_label_length_counts_normalized_code_points(author, label):
    card = await create_dilemma(author, options=[label, "Coffee"])

    assert len(card["options"][0]["label"]) == 80


async def test_markup_is_stored_as_text(author):
    text = "<script>alert('a')</script>"

    assert (await create_dilemma(author, text=text))["text"] == text


async def test_tags_that_differ_in_case_or_form_are_one_tag(author):
    tags = ["#Café", "café", "#CAFÉ", "cafe\u0301", "cafe", "#cafe"]

    assert (await create_dilemma(author, tags=tags))["tags"] == ["café", "cafe"]


@given(st.text(st.characters(categories=["L", "M", "N"]), min_size=1))
def test_tag_normalization_is_idempotent_and_ignores_the_unicode_form(text):
    tag = normalize_tag(f"#{text}")

    assert normalize_tag(f"#{tag}") == tag
    assert normalize_tag("#" + unicodedata.normalize("NFD", text)) == tag


async def test_retry_returns_the_current_state(author, viewer):
    body = build_dilemma_body()
    card = await author.call("POST", "/dilemmas", json=body)
    await cast_vote(viewer, card)

    repeated_card = await author.call("POST", "/dilemmas", json=body)

    assert (repeated_card["id"], repeated_card["voteCount"]) == (card["id"], 1)


async def test_retry_after_deletion_does_not_repost(author):
    body = build_dilemma_body()
    card = await author.call("POST", "/dilemmas", json=body)
    await author.call("DELETE", f"/dilemmas/{card['id']}")

    assert (await author.call("POST", "/dilemmas", json=body))["state"] == "deleted"


async def test_concurrent_retries_store_one_dilemma(author):
    body = build_dilemma_body()

    cards = await asyncio.gather(*(author.call("POST", "/dilemmas", json=body) for _ in range(5)))

    assert len({card["id"] for card in cards}) == 1


async def test_idempotency_key_is_per_user(author, viewer):
    body = build_dilemma_body()

    cards = [await user.call("POST", "/dilemmas", json=body) for user in (author, viewer)]

    assert [card["author"]["id"] for card in cards] == [author.id, viewer.id]


async def test_21st_dilemma_of_a_day_returns_429(author):
    for _ in range(20):
        await create_dilemma(author)

    response = await request_dilemma(author)

    assert_error(response, 429, "rate_limited")
    assert response.json()["limit"] == "dilemmas"
    assert len(await author.list_items("/feed")) == 20


async def test_retry_consumes_no_quota(author):
    body = build_dilemma_body()
    for _ in range(21):
        await author.call("POST", "/dilemmas", json=body)

    assert (await request_dilemma(author)).status_code == 201
