"""The production mail gateway against an SMTP server on loopback."""

import asyncio
import email
import email.policy
from dataclasses import replace

import pytest
from aiosmtpd.smtp import SMTP

from tests.support.accounts import extract_code, request_reset, request_reset_confirmation
from tossup.core.mail import SmtpMailGateway
from tossup.models.users import Locale


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.messages.append((envelope.rcpt_tos, message))
        return self.reply


@pytest.fixture
async def smtp_handler(runtime):
    handler = RecordingHandler()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", 0
    )
    host, port = server.sockets[0].getsockname()
    settings = runtime.settings.model_copy(
        update={"smtp_host": host, "smtp_port": port, "smtp_username": "", "smtp_starttls": False}
    )
    services = runtime.services
    runtime.services = replace(services, mail_gateway=SmtpMailGateway(settings))
    async with server:
        yield handler
    runtime.services = services


def get_text(message):
    return message.get_body(["plain"]).get_content()


@pytest.mark.parametrize(
    ("locale", "expected_subjects"),
    [
        (Locale.EN, ["Your Tossup code", "Your Tossup password was changed"]),
        (Locale.ES, ["Tu código de Tossup", "Tu contraseña de Tossup ha cambiado"]),
    ],
)
async def test_reset_works_with_the_delivered_code_in_the_users_language(
    client, create_user, smtp_handler, locale, expected_subjects
):
    user = await create_user(email="ana+tossup@example.com", locale=locale)

    await request_reset(client, user.email)
    [(recipients, message)] = smtp_handler.messages
    response = await request_reset_confirmation(client, user.email, extract_code(get_text(message)))

    assert response.status_code == 200
    assert recipients == [user.email]
    assert message["From"] == "Tossup <no-reply@example.com>"
    assert [message["Subject"] for _, message in smtp_handler.messages] == expected_subjects


async def test_mail_holds_no_html_and_no_display_name(client, create_user, smtp_handler):
    user = await create_user(display_name="<script>alert(1)</script>")

    await request_reset(client, user.email)

    [(_, message)] = smtp_handler.messages
    assert message.get_body(["html"]) is None
    assert "script" not in get_text(message)


async def test_rejected_mail_is_logged_without_its_code(client, create_user, smtp_handler, caplog):
    user = await create_user()
    smtp_handler.reply = "451 Try again later"

    response = await request_reset(client, user.email)

    [(_, message)] = smtp_handler.messages
    assert response.status_code == 204
    assert "Try again later" in caplog.text
    assert extract_code(get_text(message)) not in caplog.text
