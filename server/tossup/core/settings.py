"""Operator settings, read from environment variables."""

from collections.abc import Callable
from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field, ImportString, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from tossup.core.push import PushGateway


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    secret_key: SecretStr = Field(min_length=32)
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str | None = None

    host: str = "127.0.0.1"
    port: int = 8000
    public_url: Annotated[str, AfterValidator(lambda url: url.rstrip("/"))] | None = None
    trusted_proxies: str = ""
    signups_per_hour: int = Field(default=30, ge=1)

    media_directory: Path = Path("var/media")
    push_gateway: ImportString[Callable[[], PushGateway]] | None = None

    support_email: EmailStr = "support@example.com"
    mail_from: EmailStr = "no-reply@example.com"
    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_starttls: bool = True


def load_settings() -> Settings:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()]
        raise SystemExit("\n".join(lines)) from None
