import asyncio
from dataclasses import dataclass

import pytest

from tests.support.processes import (
    ChildProcess,
    build_environment,
    create_api_process,
    create_redis_process,
    create_worker_process,
)


@dataclass
class Cluster:
    redis_url: str
    redis: ChildProcess
    first_api: ChildProcess
    second_api: ChildProcess
    worker: ChildProcess


@pytest.fixture(scope="module")
async def cluster(shared_app):
    """Redis, two API processes and a Celery worker, on the database of the other fixtures."""
    redis = create_redis_process()
    redis_url = f"redis://127.0.0.1:{redis.port}/0"
    environment = build_environment(shared_app.state.runtime.settings, redis_url)
    servers = (
        create_api_process(environment),
        create_api_process(environment),
        create_worker_process(environment),
    )
    try:
        await redis.start()
        await asyncio.gather(*(server.start() for server in servers))
        yield Cluster(redis_url, redis, *servers)
    finally:
        await asyncio.gather(*(process.kill() for process in (*servers, redis)))
