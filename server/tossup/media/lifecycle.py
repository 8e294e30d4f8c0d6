"""Hiding, deleting and locating stored media. A `match_*` filter selects the rows."""

import asyncio
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from typing import TypeAlias
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, select, update
from sqlmodel import col

from tossup.core.context import Context, Transaction
from tossup.media.schemas import MediaItem
from tossup.media.storage import MAIN_FILE_NAMES, FileName, get_media_directory, remove_directories
from tossup.models.media import Media, MediaUsage

MediaFilter: TypeAlias = ColumnElement[bool]


@dataclass(frozen=True)
class StoredMedia:
    item: MediaItem
    path: Path
    thumbnail_path: Path


def match_id(media_id: UUID | None) -> MediaFilter:
    return col(Media.id) == media_id


def match_dilemma(dilemma_id: UUID) -> MediaFilter:
    return col(Media.dilemma_id) == dilemma_id


def match_uploader(user_id: UUID) -> MediaFilter:
    return col(Media.uploader_id) == user_id


def match_avatar(user_id: UUID) -> MediaFilter:
    return and_(match_uploader(user_id), col(Media.usage) == MediaUsage.AVATAR)


async def set_media_hidden(
    transaction: Transaction, media_filter: MediaFilter, *, is_hidden: bool
) -> None:
    """Hidden media keep their files, but their URLs answer 404."""
    await transaction.execute(update(Media).where(media_filter).values(is_hidden=is_hidden))


async def delete_media(transaction: Transaction, media_filter: MediaFilter) -> int:
    """Delete the rows now and their files after the commit. Return the row count."""
    result = await transaction.execute(delete(Media).where(media_filter).returning(col(Media.id)))
    settings = transaction.runtime.settings
    directories = [get_media_directory(settings, row.id) for row in result]
    if directories:
        transaction.after_commit(partial(asyncio.to_thread, remove_directories, directories))
    return len(directories)


async def list_stored_media(context: Context, media_filter: MediaFilter) -> list[StoredMedia]:
    """Return the matching media, hidden ones included, with the paths of their files."""
    result = await context.execute(select(Media).where(media_filter).order_by(col(Media.position)))
    stored_media = []
    for row in result:
        directory = get_media_directory(context.runtime.settings, row.id)
        stored_media.append(
            StoredMedia(
                item=MediaItem.model_validate(row),
                path=directory / MAIN_FILE_NAMES[row.kind],
                thumbnail_path=directory / FileName.THUMBNAIL,
            )
        )
    return stored_media
