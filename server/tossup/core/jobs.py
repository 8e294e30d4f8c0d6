"""The in-process scheduler, which runs the minute jobs when there is no Celery worker."""

import asyncio
from functools import partial

from tossup.core.context import Context
from tossup.core.feature import Job
from tossup.core.runtime import Runtime, run_side_effect

JOB_INTERVAL_SECONDS = 60


async def run_job_periodically(runtime: Runtime, job: Job) -> None:
    """Run `job` until cancelled. Each job has its own loop, so a slow one delays no other."""
    while True:
        await asyncio.gather(
            run_side_effect(partial(job, Context(runtime))), asyncio.sleep(JOB_INTERVAL_SECONDS)
        )
