import asyncio
from datetime import UTC, datetime

import pytest

from tests.support.accounts import request_account, request_sign_in, request_sign_up
from tests.support.api_user import assert_error
from tests.support.database import count_rows
from tossup.models.users import User


def set_date(clock, iso_date):
    noon = datetime.fromisoformat(iso_date).replace(hour=12, tzinfo=UTC)
    clock.advance(noon - clock.get_time())


async def test_sign_up_returns_a_token_for_the_new_account(client):
    response = await request_sign_up(client, birthDate="2000-04-04", locale="es")

    account = (await request_account(client, response)).json()
    assert response.status_code == 201
    assert (account["handle"], account["birthDate"], account["locale"]) == (
        "ana",
        "2000-04-04",
        "es",
    )
    assert (account["aura"], account["rank"], account["role"]) == (0, "unknown", "user")


async def test_sign_up_cannot_choose_the_role(client):
    response = await request_sign_up(client, role="moderator")

    assert (await request_account(client, response)).json()["role"] == "user"


async def test_user_aged_15_is_refused_and_nothing_is_stored(client, context, clock):
    set_date(clock, "2030-06-15")

    response = await request_sign_up(client, birthDate="2015-06-15")

    assert_error(response, 403, "underage")
    assert await count_rows(context, User) == 0


@pytest.mark.parametrize(
    ("birth_date", "today", "expected_status"),
    [
        ("2014-06-15", "2030-06-14", 403),
        ("2014-06-15", "2030-06-15", 201),
        ("2084-02-29", "2100-02-28", 403),
        ("2084-02-29", "2100-03-01", 201),
    ],
)
async def test_age_gate_opens_on_the_16th_birthday(
    client, clock, birth_date, today, expected_status
):
    set_date(clock, today)

    assert (await request_sign_up(client, birthDate=birth_date)).status_code == expected_status


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("birthDate", "2999-01-01"),
        ("birthDate", "1800-01-01"),
        ("birthDate", "2000-02-30"),
        ("email", "ana"),
        ("email", "ana\x00@example.com"),
        ("password", "7 chars"),
        ("password", "x" * 129),
        ("handle", "ab"),
        ("handle", "a" * 21),
        ("handle", "ana b"),
        ("handle", "añа"),
        ("displayName", " \n "),
        ("displayName", "A\x00"),
        ("displayName", "🙂" * 51),
        ("gender", "unknown"),
    ],
)
async def test_invalid_field_returns_422_that_names_it(client, field, value):
    response = await request_sign_up(client, **{field: value})

    assert_error(response, 422, "validation_failed")
    assert list(response.json()["fields"]) == [field]


@pytest.mark.parametrize("display_name", ["🙂" * 50, "<script>alert(1)</script>", "हिन्दी"])
async def test_display_name_is_stored_as_typed(client, display_name):
    response = await request_sign_up(client, displayName=display_name)

    assert (await request_account(client, response)).json()["displayName"] == display_name


async def test_handle_loses_its_at_sign_and_keeps_its_case(client):
    response = await request_sign_up(client, handle=" @Ana_B ")

    assert (await request_account(client, response)).json()["handle"] == "Ana_B"


async def test_password_matches_in_either_unicode_form(client):
    await request_sign_up(client, password="contrase\u00f1a")

    assert (await request_sign_in(client, "ana@example.com", "contrasen\u0303a")).status_code == 200


async def test_handle_is_unique_in_any_letter_case(client, create_user):
    await create_user("Ana_B")

    assert_error(await request_sign_up(client, handle="ANA_b"), 409, "handle_taken")


async def test_email_is_unique_in_any_letter_case(client, create_user):
    await create_user("bo", email="ana@example.com")

    assert_error(await request_sign_up(client, email=" Ana@Example.com "), 409, "email_taken")


async def test_concurrent_sign_ups_with_one_handle_create_one_user(client, context):
    responses = await asyncio.gather(
        request_sign_up(client, email="first@example.com"),
        request_sign_up(client, email="second@example.com"),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert await count_rows(context, User) == 1


@pytest.mark.parametrize(("handle", "is_available"), [("@ANA_b", False), ("anaxb", True)])
async def test_handle_availability_ignores_letter_case(client, create_user, handle, is_available):
    await create_user("Ana_B")

    response = await client.get("/auth/handle-availability", params={"handle": handle})

    assert response.json()["isAvailable"] is is_available


async def test_sign_up_limit_ignores_a_forged_forwarding_header(client, runtime, monkeypatch):
    monkeypatch.setattr(runtime.settings, "signups_per_hour", 1)
    await request_sign_up(client)
    client.headers["X-Forwarded-For"] = "203.0.113.7"

    response = await request_sign_up(client, email="bo@example.com", handle="bo_b")

    assert_error(response, 429, "rate_limited")
    assert response.json()["limit"] == "sign_ups"
