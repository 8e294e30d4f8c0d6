"""The comments, replies and likes in comments.toml."""

import asyncio
import tomllib
from datetime import datetime
from itertools import groupby
from pathlib import Path
from random import Random
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import select
from sqlmodel import col

from dev.seed.seeder import Seeder
from tossup.comments.likes import like_comment
from tossup.comments.posting import create_comment
from tossup.comments.schemas import CommentCreate
from tossup.core.context import Context
from tossup.models.dilemmas import Dilemma


class SeedComment(BaseModel):
    author: str
    text: str
    likes: int


class SeedThread(SeedComment):
    dilemma: str
    replies: list[SeedComment] = []


def _read_seed_threads() -> list[SeedThread]:
    document = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
    return [SeedThread(**entry) for entry in document["comments"]]


async def seed_comments(seeder: Seeder) -> None:
    threads_by_dilemma = groupby(_read_seed_threads(), key=lambda thread: thread.dilemma)
    await asyncio.gather(
        *(_seed_discussion(seeder, text, list(threads)) for text, threads in threads_by_dilemma)
    )


async def _seed_discussion(seeder: Seeder, dilemma_text: str, threads: list[SeedThread]) -> None:
    """Spread the comments evenly over the time since the dilemma was posted."""
    context = seeder.create_context()
    result = await context.execute(
        select(col(Dilemma.id), col(Dilemma.created_at)).where(
            col(Dilemma.text).startswith(dilemma_text)
        )
    )
    dilemma_id, posted_at = result.one()
    comment_count = sum(1 + len(thread.replies) for thread in threads)
    interval = (context.now - posted_at) / (comment_count + 1)

    for thread in threads:
        thread_id = None
        for comment in (thread, *thread.replies):
            posted_at += interval
            comment_id = await _post_comment(seeder, comment, dilemma_id, thread_id, posted_at)
            thread_id = thread_id or comment_id


async def _post_comment(
    seeder: Seeder, seed: SeedComment, dilemma_id: UUID, parent_id: UUID | None, now: datetime
) -> UUID:
    author_id = seeder.user_ids[seed.author]
    other_user_ids = [user_id for user_id in seeder.user_ids.values() if user_id != author_id]
    body = CommentCreate(text=seed.text, parent_id=parent_id, idempotency_key=uuid4())
    context = Context(seeder.runtime, now)

    async with context.begin() as transaction:
        comment_id = await create_comment(
            transaction, author_id=author_id, dilemma_id=dilemma_id, body=body
        )
    async with context.begin() as transaction:
        for user_id in Random(seed.text).sample(other_user_ids, seed.likes):
            await like_comment(transaction, user_id=user_id, comment_id=comment_id)
    return comment_id
