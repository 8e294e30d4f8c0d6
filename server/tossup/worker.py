"""The Celery worker and scheduler: `celery --app tossup.worker worker --beat`."""

import asyncio

from celery import Celery

from tossup.core.context import Context
from tossup.core.jobs import JOB_INTERVAL_SECONDS
from tossup.core.runtime import Runtime, create_production_services
from tossup.core.settings import load_settings
from tossup.features import MINUTE_JOBS

settings = load_settings()
if settings.redis_url is None:
    raise SystemExit("REDIS_URL: Field required. Without Redis, the API process runs the jobs.")

_JOBS_BY_NAME = {job.__name__: job for job in MINUTE_JOBS}

app = Celery("tossup", broker=settings.redis_url)
app.conf.broker_connection_max_retries = None
app.conf.beat_schedule = {
    job_name: {
        "task": "run_job",
        "args": [job_name],
        "schedule": JOB_INTERVAL_SECONDS,
        # The next run does the work of a missed one, so a stopped worker builds no backlog.
        "options": {"expires": JOB_INTERVAL_SECONDS},
    }
    for job_name in _JOBS_BY_NAME
}


async def _run_job_in_new_runtime(job_name: str) -> None:
    runtime = Runtime(settings, create_production_services(settings))
    try:
        await _JOBS_BY_NAME[job_name](Context(runtime))
    finally:
        await runtime.close()


@app.task(name="run_job")
def run_job(job_name: str) -> None:
    asyncio.run(_run_job_in_new_runtime(job_name))
