"""Operator commands: `python -m tossup.cli --help`."""

import argparse
import asyncio
from collections.abc import Sequence

from pydantic import TypeAdapter

from tossup.accounts.roles import list_moderators, set_role
from tossup.core.context import Context
from tossup.core.errors import NotFoundError
from tossup.core.runtime import Runtime, create_production_services
from tossup.core.settings import load_settings
from tossup.models.users import Role
from tossup.users.handles import HandleLookup

_ROLES_BY_COMMAND = {"grant-moderator": Role.MODERATOR, "revoke-moderator": Role.USER}


def _create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m tossup.cli")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("list-moderators", help="print each moderator's handle and email")
    for command, role in _ROLES_BY_COMMAND.items():
        role_parser = commands.add_parser(command, help=f"set a user's role to {role}")
        role_parser.add_argument("handle", type=TypeAdapter(HandleLookup).validate_python)
    return parser


async def _run_command(arguments: argparse.Namespace) -> None:
    settings = load_settings()
    runtime = Runtime(settings, create_production_services(settings))
    try:
        if arguments.command == "list-moderators":
            for moderator in await list_moderators(Context(runtime)):
                print(moderator)
        else:
            role = _ROLES_BY_COMMAND[arguments.command]
            user = await set_role(Context(runtime), handle=arguments.handle, role=role)
            print(f"{user} has the role {role}")
    except NotFoundError as error:
        raise SystemExit(str(error)) from None
    finally:
        await runtime.close()


def main(argv: Sequence[str] | None = None) -> None:
    asyncio.run(_run_command(_create_parser().parse_args(argv)))


if __name__ == "__main__":
    main()
