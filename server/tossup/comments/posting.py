"""Posting a comment or reply."""

from typing import Any
from uuid import UUID

import limits
from sqlalchemy import bindparam, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from tossup.aura.ledger import award_aura
from tossup.auth.deletion_lock import lock_against_deletion
from tossup.comments.counters import build_comment_award, update_counters
from tossup.comments.mentions import resolve_mentions, starts_with_mention
from tossup.comments.notifications import notify_about_comment
from tossup.comments.ranking import calculate_initial_sort_key
from tossup.comments.schemas import MAX_TEXT_LENGTH, CommentCreate
from tossup.comments.visibility import get_visible_comment
from tossup.core.context import Transaction
from tossup.core.errors import NotFoundError, create_field_error
from tossup.core.rate_limits import RateLimit
from tossup.dilemmas.visibility import lock_visible_dilemma
from tossup.models.comments import Comment

COMMENT_LIMIT = RateLimit("comments", limits.parse("200/day"))

_IS_BY_AUTHOR = col(Comment.author_id) == bindparam("author_id")
_SELECT_ID_BY_KEY = select(col(Comment.id)).where(
    _IS_BY_AUTHOR, col(Comment.idempotency_key) == bindparam("idempotency_key")
)
_SELECT_HAS_EARNED_AURA = select(
    exists().where(
        _IS_BY_AUTHOR,
        col(Comment.dilemma_id) == bindparam("dilemma_id"),
        col(Comment.has_earned_aura),
    )
)
_INSERT_COMMENT = insert(Comment).on_conflict_do_nothing().returning(col(Comment.id))


async def create_comment(
    transaction: Transaction, *, author_id: UUID, dilemma_id: UUID, body: CommentCreate
) -> UUID:
    """Return the id of the new comment, or of the one that has `body.idempotency_key`."""
    await lock_against_deletion(transaction, author_id)
    dilemma = await lock_visible_dilemma(transaction, viewer_id=author_id, dilemma_id=dilemma_id)
    key = {"author_id": author_id, "idempotency_key": body.idempotency_key}
    existing_id: UUID | None = (await transaction.execute(_SELECT_ID_BY_KEY, key)).scalar()
    if existing_id:
        return existing_id

    target = None
    if body.parent_id:
        target = await get_visible_comment(
            transaction, viewer_id=author_id, comment_id=body.parent_id
        )
        if target.dilemma_id != dilemma_id:
            raise NotFoundError("parentId must be a comment on this dilemma")
    comment = await _build_comment(transaction, author_id, dilemma_id, body, target)
    if (await transaction.execute(_INSERT_COMMENT, comment.model_dump())).first() is None:
        raise create_field_error(
            "idempotencyKey",
            "duplicate_key",
            "is in use on another dilemma",
        )

    await transaction.runtime.rate_limiter.consume(COMMENT_LIMIT, author_id)
    await update_counters(transaction, [comment], delta=1)
    if comment.has_earned_aura:
        award = build_comment_award(
            dilemma_id=dilemma_id, dilemma_author_id=dilemma.author_id, author_id=author_id
        )
        await award_aura(transaction, award)
    await notify_about_comment(transaction, comment, dilemma=dilemma, target=target)
    return comment.id


async def _build_comment(
    transaction: Transaction, author_id: UUID, dilemma_id: UUID, body: CommentCreate, target: Any
) -> Comment:
    is_reply_to_reply = target and target.parent_id and target.author_id != author_id
    text = _prepend_mention(body.text, target.author_handle) if is_reply_to_reply else body.text
    earned_aura_result = await transaction.execute(
        _SELECT_HAS_EARNED_AURA, {"author_id": author_id, "dilemma_id": dilemma_id}
    )
    return Comment(
        dilemma_id=dilemma_id,
        author_id=author_id,
        parent_id=target.thread_id if target else None,
        idempotency_key=body.idempotency_key,
        text=text,
        mentions=await resolve_mentions(transaction, author_id=author_id, text=text),
        sort_key=calculate_initial_sort_key(transaction.now),
        has_earned_aura=not earned_aura_result.scalar_one(),
        created_at=transaction.now,
    )


def _prepend_mention(text: str, handle: str) -> str:
    if starts_with_mention(text, handle):
        return text
    prefixed_text = f"@{handle} {text}"
    if len(prefixed_text) > MAX_TEXT_LENGTH:
        raise create_field_error(
            "text",
            "string_too_long",
            f"must have at most {MAX_TEXT_LENGTH} characters, including the leading @{handle}",
        )
    return prefixed_text
