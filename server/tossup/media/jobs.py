"""Minute jobs that reclaim storage."""

import asyncio
from contextlib import suppress
from datetime import datetime
from pathlib import Path

from sqlalchemy import select
from sqlmodel import col

from tossup.core.context import Context
from tossup.core.sql import inline_constant, inline_integer
from tossup.media.lifecycle import delete_media
from tossup.media.limits import UNATTACHED_LIFETIME
from tossup.media.storage import get_temporary_root, remove_directories
from tossup.models.media import Media, MediaUsage

PURGE_BATCH_SIZE = 500


async def purge_unattached_media(context: Context) -> None:
    expired_ids = (
        select(col(Media.id))
        .where(
            col(Media.usage) == inline_constant(MediaUsage.UNATTACHED),
            col(Media.created_at) <= context.now - UNATTACHED_LIFETIME,
        )
        .limit(inline_integer(PURGE_BATCH_SIZE))
        # A locked row is being attached, or purged by another process.
        .with_for_update(skip_locked=True)
    )
    deleted_count = PURGE_BATCH_SIZE
    while deleted_count >= PURGE_BATCH_SIZE:
        async with context.begin() as transaction:
            deleted_count = await delete_media(transaction, col(Media.id).in_(expired_ids))


def _remove_directories_before(root: Path, cutoff_time: datetime) -> None:
    for directory in root.glob("*"):
        with suppress(FileNotFoundError):
            if directory.stat().st_mtime <= cutoff_time.timestamp():
                remove_directories([directory])


async def purge_abandoned_output(context: Context) -> None:
    """Remove the output directories of processes that were killed while encoding."""
    root = get_temporary_root(context.runtime.settings)
    await asyncio.to_thread(_remove_directories_before, root, context.now - UNATTACHED_LIFETIME)
