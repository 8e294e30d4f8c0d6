"""The application with stand-ins, dev routes and access for the browser preview."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.routes import create_dev_router
from dev.stand_ins import AdjustableClock, FakeMailGateway, FakePushGateway
from tossup.application import create_app
from tossup.core.runtime import Services
from tossup.core.settings import Settings


def create_dev_settings(*, database_url: str, media_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        media_directory=media_directory,
        secret_key=SecretStr("development-only-signing-secret-0123456789"),
        signups_per_hour=1_000_000,
        redis_url=None,
        # Parallel test processes share PostgreSQL's default limit of 100 connections.
        database_pool_size=5,
    )


def create_dev_app(settings: Settings) -> FastAPI:
    clock, push_gateway, mail_gateway = AdjustableClock(), FakePushGateway(), FakeMailGateway()
    app = create_app(
        settings, Services(clock=clock, push_gateway=push_gateway, mail_gateway=mail_gateway)
    )
    app.include_router(create_dev_router(clock, push_gateway, mail_gateway))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "Content-Disposition"],
    )
    return app
