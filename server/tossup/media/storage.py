"""The layout of the media directory, and the URLs that mirror it.

Each upload is one immutable directory, `uploads/<first two digits of the id>/<id>/`. It is built
under `tmp/` and then renamed, so a published directory is always complete.
"""

import asyncio
import shutil
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager, suppress
from enum import StrEnum
from pathlib import Path
from uuid import UUID, uuid4

from tossup.core.settings import Settings
from tossup.models.media import MediaKind


class FileName(StrEnum):
    PHOTO = "photo.jpg"
    GIF = "animation.gif"
    VIDEO = "video.mp4"
    THUMBNAIL = "thumbnail.jpg"
    AVATAR = "avatar.jpg"


MAIN_FILE_NAMES = {
    MediaKind.PHOTO: FileName.PHOTO,
    MediaKind.GIF: FileName.GIF,
    MediaKind.VIDEO: FileName.VIDEO,
}


def build_url(media_id: UUID, file_name: FileName) -> str:
    return f"/media/{media_id}/{file_name}"


def get_media_directory(settings: Settings, media_id: UUID) -> Path:
    return settings.media_directory / "uploads" / media_id.hex[:2] / str(media_id)


def get_temporary_root(settings: Settings) -> Path:
    return settings.media_directory / "tmp"


def publish_directory(settings: Settings, media_id: UUID, output_directory: Path) -> None:
    media_directory = get_media_directory(settings, media_id)
    media_directory.parent.mkdir(parents=True, exist_ok=True)
    output_directory.rename(media_directory)


def remove_directories(directories: Iterable[Path]) -> None:
    for directory in directories:
        with suppress(FileNotFoundError):
            shutil.rmtree(directory)


@asynccontextmanager
async def create_output_directory(settings: Settings) -> AsyncIterator[Path]:
    """Yield an empty directory, and remove it afterwards unless it has been published."""
    output_directory = get_temporary_root(settings) / str(uuid4())
    await asyncio.to_thread(output_directory.mkdir, parents=True)
    try:
        yield output_directory
    finally:
        await asyncio.to_thread(remove_directories, [output_directory])
