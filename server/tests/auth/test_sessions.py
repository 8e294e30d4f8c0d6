from datetime import timedelta

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError
from sqlalchemy import delete

from tests.support.accounts import request_sign_in
from tests.support.api_user import assert_error
from tests.support.sockets import RecordingSocket, wait_until
from tossup.models.sessions import AuthSession
from tossup.models.users import UserStatus


async def test_sign_in_ignores_case_and_surrounding_whitespace_of_email(client, create_user):
    await create_user("ana")

    token = (await request_sign_in(client, " Ana@Example.com ")).json()["token"]

    response = await client.get("/account", headers={"Authorization": f"Bearer {token}"})
    assert response.json()["handle"] == "ana"


async def test_unknown_email_and_wrong_password_get_the_same_response(client, create_user):
    user = await create_user()

    wrong_password = await request_sign_in(client, user.email, "another password")
    unknown_email = await request_sign_in(client, "unknown@example.com")

    assert_error(wrong_password, 401, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


async def test_ten_failed_sign_ins_block_the_correct_password(client, create_user):
    user = await create_user()
    for _ in range(10):
        assert (await request_sign_in(client, user.email, "wrong")).status_code == 401

    response = await request_sign_in(client, user.email)

    assert_error(response, 429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer a.b.c", "Basic YTpi"])
async def test_malformed_authorization_header_returns_401(client, authorization):
    response = await client.get("/account", headers={"Authorization": authorization})

    assert_error(response, 401, "unauthenticated")


async def test_sign_out_revokes_only_the_current_session(client, create_user):
    user = await create_user()
    other_token = (await request_sign_in(client, user.email)).json()["token"]

    await user.call("POST", "/auth/signout")

    assert_error(await user.get("/account"), 401, "unauthenticated")
    response = await client.get("/account", headers={"Authorization": f"Bearer {other_token}"})
    assert response.status_code == 200


async def test_session_expires_after_90_days(create_user, clock):
    user = await create_user()

    clock.advance(timedelta(days=89))
    assert (await user.get("/account")).status_code == 200
    clock.advance(timedelta(days=1))
    assert_error(await user.get("/account"), 401, "unauthenticated")


async def test_suspended_user_gets_403(create_user):
    user = await create_user(status=UserStatus.SUSPENDED)

    assert_error(await user.get("/account"), 403, "account_suspended")


async def test_sign_out_closes_the_socket(create_user, connect_socket):
    user = await create_user()
    socket = await connect_socket(user)

    await user.call("POST", "/auth/signout")

    assert await wait_until(lambda: not socket.connected)


async def test_session_expiry_closes_the_socket(
    create_user, connect_socket, clock, run_minute_jobs
):
    socket = await connect_socket(await create_user())

    clock.advance(timedelta(days=91))
    await run_minute_jobs()

    assert await wait_until(lambda: not socket.connected)


@pytest.mark.parametrize("token", [None, 5, "invalid"])
async def test_handshake_without_a_valid_token_is_refused(app, server_url, token):
    socket = RecordingSocket()

    with pytest.raises(SocketConnectionError):
        await socket.open(server_url, token)

    assert socket.connect_error["data"]["code"] == "unauthenticated"


async def test_unknown_event_gets_an_error_acknowledgement(create_user, connect_socket):
    socket = await connect_socket(await create_user())

    acknowledgement = await socket.request("message:edit", {})

    assert acknowledgement["error"]["code"] == "not_found"


async def test_sweep_closes_only_sockets_without_a_session(
    app, create_user, connect_socket, context
):
    revoked_user = await create_user()
    revoked_socket = await connect_socket(revoked_user)
    valid_socket = await connect_socket(await create_user())
    await context.execute(delete(AuthSession).where(AuthSession.user_id == revoked_user.uuid))

    await app.state.socket_dispatcher.close_revoked_sockets(context)

    await wait_until(lambda: not revoked_socket.connected)
    assert await valid_socket.request("presence:ping") == {"data": None}


@pytest.mark.parametrize("name", ["connect", "disconnect"])
async def test_event_with_a_reserved_name_is_unknown(create_user, connect_socket, name):
    socket = await connect_socket(await create_user())

    acknowledgement = await socket.request(name, "payload")

    assert acknowledgement["error"]["code"] == "not_found"
    assert await socket.request("presence:ping") == {"data": None}


async def test_sign_out_closes_a_socket_that_sent_a_disconnect_event(create_user, connect_socket):
    user = await create_user()
    socket = await connect_socket(user)
    await socket.request("disconnect", "payload")

    await user.call("POST", "/auth/signout")

    assert await wait_until(lambda: not socket.connected)
