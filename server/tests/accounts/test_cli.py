import asyncio

import pytest

from tossup import cli
from tossup.models.users import Role


@pytest.fixture
def run_cli(runtime, monkeypatch, capsys):
    """Run a command on the test database, and return its output or its exit message."""
    monkeypatch.setenv("DATABASE_URL", runtime.settings.database_url)
    monkeypatch.setenv("SECRET_KEY", runtime.settings.secret_key.get_secret_value())

    def run_blocking(arguments):
        try:
            cli.main(arguments)
        except SystemExit as system_exit:
            return f"exit: {system_exit.code}"
        return capsys.readouterr().out

    return lambda *arguments: asyncio.to_thread(run_blocking, arguments)


async def test_grant_applies_to_an_existing_session(create_user, run_cli):
    user = await create_user("Ana_B")

    output = await run_cli("grant-moderator", "@ana_b")

    assert output == "@Ana_B <ana_b@example.com> has the role moderator\n"
    assert (await user.call("GET", "/account"))["role"] == "moderator"


async def test_revoke_removes_the_role(create_user, run_cli):
    user = await create_user("ana", role=Role.MODERATOR)

    await run_cli("revoke-moderator", "ana")

    assert (await user.call("GET", "/account"))["role"] == "user"


async def test_list_prints_only_moderators(create_user, run_cli):
    await create_user("ana", role=Role.MODERATOR)
    await create_user("ben")

    assert await run_cli("list-moderators") == "@ana <ana@example.com>\n"


async def test_unknown_handle_exits_with_a_message(run_cli):
    assert await run_cli("grant-moderator", "ana") == "exit: No user has the handle 'ana'"
