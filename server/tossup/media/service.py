"""Storage of new uploads, and lookup of the files to serve."""

import asyncio
from dataclasses import asdict
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select
from sqlmodel import col

from tossup.access.predicates import is_user_active
from tossup.auth.deletion_lock import lock_against_deletion
from tossup.core.context import Context
from tossup.core.errors import NotFoundError
from tossup.media import storage
from tossup.media.encoding import EncodedMedia
from tossup.media.pipelines import encode_media
from tossup.media.schemas import MediaItem
from tossup.media.storage import MAIN_FILE_NAMES, FileName, build_url
from tossup.models.media import Media
from tossup.models.users import User

_SELECT_SERVABLE = (
    select(col(Media.id))
    .join(User, col(User.id) == col(Media.uploader_id))
    .where(col(Media.id) == bindparam("media_id"), ~col(Media.is_hidden), is_user_active(User))
)


async def publish_media(
    context: Context, *, user_id: UUID, encoded: EncodedMedia, output_directory: Path
) -> MediaItem:
    """Record an unattached upload, and move the encoder's `output_directory` into storage."""
    media_id = uuid4()
    media = Media(
        id=media_id,
        uploader_id=user_id,
        url=build_url(media_id, MAIN_FILE_NAMES[encoded.kind]),
        thumbnail_url=build_url(media_id, FileName.THUMBNAIL),
        created_at=context.now,
        **asdict(encoded),
    )
    async with context.begin() as transaction:
        await lock_against_deletion(transaction, user_id)
        await transaction.add(media)
        await asyncio.to_thread(
            storage.publish_directory, context.runtime.settings, media_id, output_directory
        )
    return MediaItem.model_validate(media)


async def store_upload(context: Context, *, user_id: UUID, source: BinaryIO) -> MediaItem:
    async with storage.create_output_directory(context.runtime.settings) as output_directory:
        encoded = await encode_media(source, output_directory)
        return await publish_media(
            context, user_id=user_id, encoded=encoded, output_directory=output_directory
        )


async def get_servable_path(context: Context, media_id: UUID, file_name: FileName) -> Path:
    """Raise `NotFoundError` for media that are deleted or hidden, or of a suspended uploader."""
    path = storage.get_media_directory(context.runtime.settings, media_id) / file_name
    is_servable = (await context.execute(_SELECT_SERVABLE, {"media_id": media_id})).first()
    if not is_servable or not await asyncio.to_thread(path.is_file):
        raise NotFoundError
    return path
