import logging
from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.support.accounts import (
    NEW_PASSWORD,
    extract_code,
    request_reset,
    request_reset_confirmation,
    request_sign_in,
)
from tests.support.api_user import PASSWORD
from tests.support.chat import create_direct_chat, send_message

MESSAGE_TEXT = "A confidential message"


@pytest.fixture
def get_server_log(caplog):
    """The log at the production level, without the records of the test's own clients."""
    caplog.set_level(logging.INFO)

    def get_log():
        records = [record for record in caplog.records if "client" not in record.pathname]
        return "\n".join(logging.Formatter().format(record) for record in records)

    return get_log


@pytest.fixture
async def failing_message_table(context):
    await context.execute(text("ALTER TABLE messages ADD CONSTRAINT always_fails CHECK (false)"))
    yield
    await context.execute(text("ALTER TABLE messages DROP CONSTRAINT always_fails"))


async def test_log_holds_no_token_password_code_or_message(
    client, create_user, connect_socket, runtime, get_server_log
):
    user = await create_user()
    conversation = await create_direct_chat(user, await create_user())
    await send_message(await connect_socket(user), conversation, MESSAGE_TEXT)
    await request_sign_in(client, user.email)
    await request_sign_in(client, "not an email", PASSWORD)
    await request_reset(client, user.email)
    code = extract_code(runtime.services.mail_gateway.emails[0].text)
    await request_reset_confirmation(client, user.email, code)

    secrets = [user.token, PASSWORD, NEW_PASSWORD, code, MESSAGE_TEXT]
    assert [secret for secret in secrets if secret in get_server_log()] == []


async def test_database_error_is_logged_without_the_row(
    create_user, connect_socket, failing_message_table, get_server_log
):
    user = await create_user()
    conversation = await create_direct_chat(user, await create_user())
    socket = await connect_socket(user)

    await socket.request(
        "message:send",
        {
            "conversationId": conversation["id"],
            "body": MESSAGE_TEXT,
            "idempotencyKey": str(uuid4()),
        },
    )

    assert "always_fails" in get_server_log()
    assert MESSAGE_TEXT not in get_server_log()
