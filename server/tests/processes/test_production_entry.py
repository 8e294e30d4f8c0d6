import os
import subprocess
import sys

import httpx
import pytest

from dev.databases import SERVER_DIRECTORY
from tests.support.accounts import request_sign_up
from tests.support.processes import build_environment, create_api_process


def test_server_refuses_to_start_without_secret_and_database():
    environment = os.environ | {"SECRET_KEY": "", "DATABASE_URL": ""}

    process = subprocess.run(
        [sys.executable, "-m", "tossup.main"],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )

    assert process.returncode == 1
    assert process.stderr == "DATABASE_URL: Field required\nSECRET_KEY: Field required\n"


@pytest.mark.parametrize(
    ("trusted_proxies", "expected_statuses"), [("", [201, 429]), ("127.0.0.1", [201, 201])]
)
async def test_forwarded_address_counts_only_from_a_trusted_proxy(
    runtime, trusted_proxies, expected_statuses
):
    settings = {"TRUSTED_PROXIES": trusted_proxies, "SIGNUPS_PER_HOUR": "1"}
    api = create_api_process(build_environment(runtime.settings) | settings)
    try:
        await api.start()
        responses = []
        async with httpx.AsyncClient(base_url=api.url, timeout=30) as client:
            for handle, address in (("ana", "127.0.0.2"), ("ben", "127.0.0.3")):
                client.headers["X-Forwarded-For"] = address
                responses.append(
                    await request_sign_up(client, email=f"{handle}@example.com", handle=handle)
                )
    finally:
        await api.kill()

    assert [response.status_code for response in responses] == expected_statuses
