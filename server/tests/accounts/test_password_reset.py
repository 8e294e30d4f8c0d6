import asyncio
from datetime import timedelta

import pytest
from limits import parse
from sqlalchemy import select

from tests.support.accounts import (
    NEW_PASSWORD,
    extract_code,
    request_account,
    request_reset,
    request_reset_confirmation,
    request_sign_in,
)
from tests.support.api_user import PASSWORD, assert_error
from tests.support.sockets import wait_until
from tossup.accounts import password_reset
from tossup.core.rate_limits import RateLimit
from tossup.models.accounts import PasswordReset


@pytest.fixture
def emails(runtime):
    return runtime.services.mail_gateway.emails


@pytest.fixture
async def code(client, user, emails):
    await request_reset(client, user.email)
    return extract_code(emails[-1].text)


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def assert_invalid_code(response):
    assert_error(response, 422, "validation_failed")
    assert response.json()["fields"] == {"code": "invalid_code"}


async def test_code_replaces_the_password_and_signs_in(client, user, code):
    response = await request_reset_confirmation(client, user.email, code)

    assert (await request_account(client, response)).json()["id"] == user.id
    assert (await request_sign_in(client, user.email, NEW_PASSWORD)).status_code == 200
    assert (await request_sign_in(client, user.email, PASSWORD)).status_code == 401


async def test_reset_revokes_sessions_and_closes_their_sockets(client, user, code, connect_socket):
    socket = await connect_socket(user)

    await request_reset_confirmation(client, user.email, code)

    assert_error(await user.get("/account"), 401, "unauthenticated")
    assert await wait_until(lambda: not socket.connected)


async def test_request_for_unknown_email_gets_the_same_response_and_no_mail(client, user, emails):
    known = await request_reset(client, user.email.upper())
    unknown = await request_reset(client, "unknown@example.com")

    assert (
        (known.status_code, known.content) == (unknown.status_code, unknown.content) == (204, b"")
    )
    assert [email.recipient for email in emails] == [user.email]


async def test_wrong_code_and_unknown_email_get_the_same_response(client, user, code):
    wrong_code = await request_reset_confirmation(client, user.email, build_wrong_code(code))
    unknown_email = await request_reset_confirmation(client, "unknown@example.com", code)

    assert_invalid_code(wrong_code)
    assert unknown_email.json() == wrong_code.json()


async def test_code_works_once_under_concurrent_use(client, user, code):
    responses = await asyncio.gather(
        *(request_reset_confirmation(client, user.email, code) for _ in range(2))
    )

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_code_does_not_reset_another_account(client, create_user, code):
    other_user = await create_user()

    assert_invalid_code(await request_reset_confirmation(client, other_user.email, code))


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 422)])
async def test_code_expires_after_15_minutes(client, user, code, clock, minutes, expected_status):
    clock.advance(timedelta(minutes=minutes))

    assert (
        await request_reset_confirmation(client, user.email, code)
    ).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_five_attempts(client, user, code, failure_count, expected_status):
    wrong_code = build_wrong_code(code)
    await asyncio.gather(
        *(request_reset_confirmation(client, user.email, wrong_code) for _ in range(failure_count))
    )

    assert (
        await request_reset_confirmation(client, user.email, code)
    ).status_code == expected_status


async def test_new_code_voids_the_old_one(client, user, emails, monkeypatch):
    numbers = iter([111_111, 42])
    monkeypatch.setattr(password_reset.secrets, "randbelow", lambda _bound: next(numbers))
    await request_reset(client, user.email)
    await request_reset(client, user.email)

    assert_invalid_code(await request_reset_confirmation(client, user.email, "111111"))
    assert (await request_reset_confirmation(client, user.email, "000042")).status_code == 200


async def test_password_change_voids_the_code(client, user, code):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    await user.call("PUT", "/account/password", json=body)

    assert_invalid_code(await request_reset_confirmation(client, user.email, code))


async def test_short_password_leaves_the_code_valid(client, user, code):
    response = await request_reset_confirmation(client, user.email, code, "short")

    assert list(response.json()["fields"]) == ["newPassword"]
    assert (await request_reset_confirmation(client, user.email, code)).status_code == 200


@pytest.mark.parametrize("email", ["user_1@example.com", "unknown@example.com"])
async def test_fourth_code_in_an_hour_returns_429(client, user, email):
    for _ in range(3):
        assert (await request_reset(client, email)).status_code == 204

    response = await request_reset(client, email)

    assert_error(response, 429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 3600


async def test_eleventh_code_in_a_day_returns_429(client, user, monkeypatch):
    monkeypatch.setattr(password_reset, "HOURLY_CODE_LIMIT", RateLimit("unused", parse("99/hour")))
    for _ in range(10):
        assert (await request_reset(client, user.email)).status_code == 204

    response = await request_reset(client, user.email)

    assert_error(response, 429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 3600


async def test_minute_job_purges_an_expired_code(context, code, clock, run_minute_jobs):
    clock.advance(timedelta(minutes=15))

    await run_minute_jobs()

    assert (await context.execute(select(PasswordReset))).all() == []
