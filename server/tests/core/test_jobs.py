import asyncio

from tests.support.sockets import wait_until
from tossup.core import jobs


async def test_job_runs_again_after_a_failure(runtime, monkeypatch):
    monkeypatch.setattr(jobs, "JOB_INTERVAL_SECONDS", 0)
    run_times = []

    async def record_and_fail(context):
        run_times.append(context.now)
        raise ConnectionError

    task = asyncio.create_task(jobs.run_job_periodically(runtime, record_and_fail))
    await wait_until(lambda: len(run_times) >= 2)
    task.cancel()

    assert run_times[1] > run_times[0]
