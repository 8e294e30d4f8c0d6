import asyncio

from tests.support.accounts import NEW_PASSWORD, request_account, request_sign_in
from tests.support.api_user import PASSWORD, assert_error


async def change_password(user, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await user.put("/account/password", json=body)


async def test_only_the_new_password_signs_in(client, create_user):
    user = await create_user()

    assert (await change_password(user)).status_code == 204

    assert (await request_sign_in(client, user.email, NEW_PASSWORD)).status_code == 200
    assert (await request_sign_in(client, user.email, PASSWORD)).status_code == 401


async def test_change_revokes_only_the_other_sessions(client, create_user):
    user = await create_user()
    other_session = await request_sign_in(client, user.email)

    await change_password(user)

    assert (await user.get("/account")).status_code == 200
    assert_error(await request_account(client, other_session), 401, "unauthenticated")


async def test_change_sends_a_notice(create_user, runtime):
    user = await create_user()

    await change_password(user)

    [email] = runtime.services.mail_gateway.emails
    assert (email.recipient, email.subject) == (user.email, "Your Tossup password was changed")


async def test_wrong_current_password_returns_422(create_user):
    response = await change_password(await create_user(), "wrong")

    assert_error(response, 422, "validation_failed")
    assert response.json()["fields"] == {"currentPassword": "incorrect_password"}


async def test_concurrent_changes_apply_only_one(create_user):
    user = await create_user()

    responses = await asyncio.gather(
        change_password(user, new_password="first password"),
        change_password(user, new_password="second password"),
    )

    assert sorted(response.status_code for response in responses) == [204, 422]


async def test_eleventh_attempt_returns_429(create_user):
    user = await create_user()
    await asyncio.gather(*(change_password(user, "wrong") for _ in range(10)))

    assert_error(await change_password(user), 429, "rate_limited")


async def test_sign_out_of_other_devices_keeps_this_session_and_other_users(client, create_user):
    user, other_user = await create_user(), await create_user()
    other_session = await request_sign_in(client, user.email)
    assert await user.call("GET", "/account/other-sessions") == {"count": 1}

    await user.call("DELETE", "/account/other-sessions")

    assert await user.call("GET", "/account/other-sessions") == {"count": 0}
    assert_error(await request_account(client, other_session), 401, "unauthenticated")
    assert (await other_user.get("/account")).status_code == 200
