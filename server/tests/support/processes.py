"""The production entries and Redis, as child processes on loopback ports."""

import asyncio
import os
import socket
import subprocess
import sys

from dev.databases import SERVER_DIRECTORY

STARTUP_TIMEOUT_SECONDS = 90


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class ChildProcess:
    def __init__(self, command, *, port=None, environment=None):
        self.port = port
        self._command = command
        self._environment = os.environ | (environment or {})
        self._process = None

    @property
    def url(self):
        return f"http://127.0.0.1:{self.port}"

    async def start(self):
        """Return once `port` accepts connections."""
        self._process = await asyncio.create_subprocess_exec(
            *self._command, cwd=SERVER_DIRECTORY, env=self._environment, stdin=subprocess.DEVNULL
        )
        async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
            while self.port and not self._is_listening():
                assert self._process.returncode is None, f"{self._command} exited"
                await asyncio.sleep(0.05)

    async def kill(self):
        if self._process and self._process.returncode is None:
            self._process.kill()
            await self._process.wait()

    async def restart(self):
        await self.kill()
        await self.start()

    def _is_listening(self):
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self.port)) == 0


def create_redis_process():
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return ChildProcess(command, port=port)


def build_environment(settings, redis_url=""):
    """Point a production entry at the test's database, with the key of the test's tokens."""
    return {
        "DATABASE_URL": settings.database_url,
        "DATABASE_POOL_SIZE": str(settings.database_pool_size),
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "REDIS_URL": redis_url,
        "HOST": "127.0.0.1",
    }


def create_api_process(environment):
    port = find_free_port()
    command = [sys.executable, "-m", "tossup.main"]
    return ChildProcess(command, port=port, environment=environment | {"PORT": str(port)})


def create_worker_process(environment):
    command = [sys.executable, "-m", "celery", "--app", "tossup.worker", "worker", "--pool", "solo"]
    return ChildProcess(command, environment=environment)
