"""Outgoing email."""

from dataclasses import dataclass
from typing import Protocol

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail

from tossup.core.settings import Settings


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    text: str


class MailGateway(Protocol):
    async def send(self, email: Email) -> None: ...


class SmtpMailGateway:
    def __init__(self, settings: Settings) -> None:
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                MAIL_STARTTLS=settings.smtp_starttls,
                MAIL_SSL_TLS=False,
                MAIL_FROM=settings.mail_from,
                MAIL_FROM_NAME="Tossup",
                USE_CREDENTIALS=bool(settings.smtp_username),
            )
        )

    async def send(self, email: Email) -> None:
        await self._client.send_message(
            MessageSchema(
                recipients=[NameEmail("", email.recipient)],
                subject=email.subject,
                body=email.text,
                subtype=MessageType.plain,
            )
        )
