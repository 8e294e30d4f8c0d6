"""Posting a dilemma."""

from datetime import timedelta
from uuid import UUID

import limits
from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from tossup.auth.deletion_lock import lock_against_deletion
from tossup.core.context import Context, Transaction
from tossup.core.errors import create_field_error
from tossup.core.rate_limits import RateLimit
from tossup.dilemmas.cards import IS_OWN, SELECT_CARDS, build_card
from tossup.dilemmas.schemas import DilemmaCard, DilemmaCreate
from tossup.media.attachments import attach_to_dilemma
from tossup.media.limits import MAX_MEDIA_PER_DILEMMA
from tossup.models.dilemmas import Dilemma, DilemmaTag, Option, Visibility
from tossup.models.media import MediaKind

DILEMMA_LIMIT = RateLimit("dilemmas", limits.parse("20/day"))

_INSERT_DILEMMA = (
    insert(Dilemma)
    .on_conflict_do_nothing(index_elements=["author_id", "idempotency_key"])
    .returning(col(Dilemma.id))
)
_SELECT_CARD_BY_KEY = SELECT_CARDS.where(
    IS_OWN, col(Dilemma.idempotency_key) == bindparam("idempotency_key")
)


async def create_dilemma(context: Context, *, author_id: UUID, body: DilemmaCreate) -> DilemmaCard:
    """Store the dilemma, unless `body.idempotency_key` is known. Return its current state."""
    dilemma = Dilemma(
        author_id=author_id,
        idempotency_key=body.idempotency_key,
        text=body.text,
        tags=body.tags,
        duration_hours=body.duration_hours,
        visibility=body.visibility,
        created_at=context.now,
        closes_at=context.now + timedelta(hours=body.duration_hours),
    )
    parameters = {
        "viewer_id": author_id,
        "now": context.now,
        "idempotency_key": body.idempotency_key,
    }
    async with context.begin() as transaction:
        await lock_against_deletion(transaction, author_id)
        if (await transaction.execute(_INSERT_DILEMMA, dilemma.model_dump())).first():
            await _attach_media(transaction, dilemma, body)
            await _insert_options_and_tags(transaction, dilemma, body)
            await context.runtime.rate_limiter.consume(DILEMMA_LIMIT, author_id)
        return build_card((await transaction.execute(_SELECT_CARD_BY_KEY, parameters)).one())


async def _attach_media(transaction: Transaction, dilemma: Dilemma, body: DilemmaCreate) -> None:
    picture_ids = [option.media_id for option in body.options if option.media_id]
    media_ids = list(dict.fromkeys([*body.media_ids, *picture_ids]))
    if len(media_ids) > MAX_MEDIA_PER_DILEMMA:
        raise create_field_error(
            "mediaIds",
            "too_long",
            f"must hold at most {MAX_MEDIA_PER_DILEMMA} files, including the pictures of options",
        )
    kinds_by_id = await attach_to_dilemma(
        transaction, user_id=dilemma.author_id, dilemma_id=dilemma.id, media_ids=media_ids
    )
    if any(kinds_by_id[media_id] is MediaKind.VIDEO for media_id in picture_ids):
        raise create_field_error("options", "invalid_media_kind", "mediaId must not be a video")


async def _insert_options_and_tags(
    transaction: Transaction, dilemma: Dilemma, body: DilemmaCreate
) -> None:
    await transaction.add(
        *(
            Option(dilemma_id=dilemma.id, position=position, **option.model_dump(by_alias=False))
            for position, option in enumerate(body.options)
        )
    )
    if dilemma.visibility is Visibility.PUBLIC:
        await transaction.add(
            *(
                DilemmaTag(dilemma_id=dilemma.id, tag=tag, created_at=dilemma.created_at)
                for tag in dilemma.tags
            )
        )
