"""The health check, which the app also uses to detect connectivity and clock offset."""

from datetime import datetime

from fastapi import APIRouter
from sqlalchemy import select

from tossup.core.context import ContextDep
from tossup.core.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    server_time: datetime


@router.get("/health", operation_id="getHealth")
async def get_health(context: ContextDep) -> Health:
    await context.execute(select(1))
    return Health(server_time=context.now)
