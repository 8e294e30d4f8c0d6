"""Writes server/openapi.json: `python -m dev.export_openapi`."""

import json
from pathlib import Path

from dev.application import create_dev_app, create_dev_settings
from dev.databases import DEFAULT_DATABASE_URL, SERVER_DIRECTORY


def main() -> None:
    settings = create_dev_settings(database_url=DEFAULT_DATABASE_URL, media_directory=Path())
    document = json.dumps(create_dev_app(settings).openapi(), indent=2, ensure_ascii=False)
    (SERVER_DIRECTORY / "openapi.json").write_text(document + "\n", encoding="utf-8")


if __name__ == "__main__":
    main()
