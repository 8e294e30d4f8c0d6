"""Assembly of the ASGI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

import socketio
from fastapi import FastAPI

from tossup.auth.sockets import SocketDispatcher
from tossup.core import health
from tossup.core.body_limit import BodyLimitMiddleware
from tossup.core.error_handlers import ERROR_RESPONSES, add_error_handlers
from tossup.core.jobs import run_job_periodically
from tossup.core.openapi import add_socket_events
from tossup.core.runtime import Runtime, Services
from tossup.core.settings import Settings
from tossup.features import FEATURES, MINUTE_JOBS


class _Application(FastAPI):
    def openapi(self) -> dict[str, Any]:
        document = super().openapi()
        add_socket_events(document, FEATURES)
        return document


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    dispatcher: SocketDispatcher = app.state.socket_dispatcher
    # With Redis, Celery runs the minute jobs.
    jobs = (dispatcher.close_revoked_sockets,) if runtime.settings.redis_url else MINUTE_JOBS
    job_tasks = [asyncio.create_task(run_job_periodically(runtime, job)) for job in jobs]
    yield
    for task in job_tasks:
        task.cancel()
    await asyncio.gather(*job_tasks, return_exceptions=True)
    await runtime.close()


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = _Application(
        title="Tossup API",
        version="1.0.0",
        responses=ERROR_RESPONSES,
        lifespan=_manage_lifespan,
        # The documentation page loads its scripts from a third party.
        docs=None,
    )
    runtime = app.state.runtime = Runtime(settings, services)

    max_bytes_by_path: dict[str, int] = {}
    for feature in FEATURES:
        max_bytes_by_path |= feature.max_body_bytes_by_path
        for router in feature.routers:
            app.include_router(router)
    app.include_router(health.router)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path=max_bytes_by_path)
    add_error_handlers(app)

    app.state.socket_dispatcher = SocketDispatcher(runtime, FEATURES)
    app.state.socket_dispatcher.register_handlers()
    app.mount("/socket.io", socketio.ASGIApp(runtime.sockets.server))
    return app
