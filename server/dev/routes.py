"""Routes that control the stand-ins. They answer loopback callers only."""

from dataclasses import asdict
from datetime import timedelta
from ipaddress import ip_address
from typing import Any

from fastapi import APIRouter, Depends, Request
from pydantic import Field
from slowapi.util import get_remote_address

from dev.stand_ins import AdjustableClock, FakeMailGateway, FakePushGateway
from tossup.core.context import Context, ContextDep
from tossup.core.errors import NotFoundError
from tossup.core.health import Health
from tossup.core.schemas import Schema
from tossup.features import MINUTE_JOBS


class ClockAdvance(Schema):
    advance_seconds: float = Field(ge=0)


async def _require_loopback(request: Request) -> None:
    if not ip_address(get_remote_address(request)).is_loopback:
        raise NotFoundError


def create_dev_router(
    clock: AdjustableClock, push_gateway: FakePushGateway, mail_gateway: FakeMailGateway
) -> APIRouter:
    router = APIRouter(
        prefix="/dev", include_in_schema=False, dependencies=[Depends(_require_loopback)]
    )

    @router.post("/clock")
    async def advance_clock(body: ClockAdvance, context: ContextDep) -> Health:
        """Advance the clock, and run the jobs that the skipped time would have run."""
        clock.advance(timedelta(seconds=body.advance_seconds))
        for job in MINUTE_JOBS:
            await job(Context(context.runtime))
        return Health(server_time=clock.get_time())

    @router.get("/pushes")
    async def list_pushes(context: ContextDep) -> list[dict[str, Any]]:
        await context.runtime.wait_for_background_tasks()
        return [
            {"userId": user_id, "payload": asdict(payload)}
            for user_id, payload in push_gateway.pushes
        ]

    @router.get("/emails")
    async def list_emails() -> list[dict[str, Any]]:
        return [asdict(email) for email in mail_gateway.emails]

    return router
