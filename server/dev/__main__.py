"""The development server: `python -m dev [--throwaway]`."""

import argparse
import asyncio
import signal
import sys
from contextlib import ExitStack, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import uvicorn

from dev.application import create_dev_app, create_dev_settings
from dev.databases import (
    SERVER_DIRECTORY,
    create_throwaway_database,
    get_database_url,
    prepare_database,
)
from dev.seed.steps import seed_database


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument(
        "--throwaway",
        action="store_true",
        help="use a temporary database and media directory, and listen on loopback only",
    )
    is_throwaway = parser.parse_args().throwaway
    # uvicorn raises the signal again after shutdown; SystemExit lets the cleanup below run.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())

    with ExitStack() as stack, suppress(KeyboardInterrupt):
        if is_throwaway:
            database_url = stack.enter_context(create_throwaway_database())
            media_directory = Path(stack.enter_context(TemporaryDirectory()))
        else:
            database_url = get_database_url()
            media_directory = SERVER_DIRECTORY / "var" / "media"
            prepare_database(database_url)

        settings = create_dev_settings(database_url=database_url, media_directory=media_directory)
        asyncio.run(seed_database(settings))
        uvicorn.run(
            create_dev_app(settings),
            # A phone on the same network reaches the server through any interface.
            host="127.0.0.1" if is_throwaway else "0.0.0.0",
            port=settings.port,
            proxy_headers=False,
            access_log=False,
            timeout_graceful_shutdown=2,
        )


if __name__ == "__main__":
    main()
