import json

import httpx
import pytest
from sqlalchemy.exc import OperationalError

from tests.support.api_user import assert_error
from tossup.core.context import Context

JSON_HEADERS = {"Content-Type": "application/json"}
OVERSIZED_BODY = json.dumps({"bio": "x" * 64 * 1024}).encode()


async def test_unknown_route_uses_the_error_format(client):
    assert_error(await client.get("/unknown"), 404, "not_found")


async def test_malformed_json_returns_422(create_user):
    response = await (await create_user()).patch("/account", content="{", headers=JSON_HEADERS)

    assert_error(response, 422, "validation_failed")
    assert response.json()["fields"] == {"body": "json_invalid"}


async def test_oversized_body_names_the_limit(create_user):
    user = await create_user()

    response = await user.patch("/account", content=OVERSIZED_BODY, headers=JSON_HEADERS)

    assert_error(response, 413, "payload_too_large")
    assert "65536 bytes" in response.json()["message"]


async def test_oversized_body_without_content_length_is_refused(create_user):
    async def stream_body():
        yield OVERSIZED_BODY

    user = await create_user()

    response = await user.patch("/account", content=stream_body(), headers=JSON_HEADERS)

    assert_error(response, 413, "payload_too_large")


@pytest.mark.parametrize("cursor", ["x", "ñ", "W10=", "\0"])
async def test_invalid_cursor_names_the_field(create_user, cursor):
    response = await (await create_user()).get("/notifications", params={"cursor": cursor})

    assert response.json()["fields"] == {"cursor": "invalid_cursor"}


@pytest.mark.parametrize(
    ("exception", "status", "code"),
    [
        (OperationalError("SELECT 1", None, ConnectionError()), 503, "service_unavailable"),
        (KeyError("detail"), 500, "internal_error"),
    ],
)
async def test_server_fault_uses_the_error_format(app, monkeypatch, exception, status, code):
    async def fail_to_execute(*_arguments):
        raise exception

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    with monkeypatch.context() as patch:
        patch.setattr(Context, "execute", fail_to_execute)
        response = await httpx.AsyncClient(transport=transport).get("http://testserver/health")

    assert_error(response, status, code)
