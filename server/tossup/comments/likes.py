"""Likes on comments, with their counters, Aura and notifications."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from tossup.aura.ledger import AuraAward, award_aura, reverse_aura
from tossup.comments.locks import lock_dilemmas_of_comments
from tossup.comments.ranking import LIKE_WEIGHT, change_scores
from tossup.comments.visibility import get_visible_comment
from tossup.core.context import Transaction
from tossup.core.sql import is_any_of
from tossup.models.aura import AuraKind
from tossup.models.comments import Comment, CommentLike
from tossup.models.notifications import NotificationKind
from tossup.notifications.service import notify_users

_INSERT_LIKE = insert(CommentLike).on_conflict_do_nothing().returning(col(CommentLike.comment_id))


async def like_comment(transaction: Transaction, *, user_id: UUID, comment_id: UUID) -> None:
    comment = await _lock_visible_comment(transaction, user_id, comment_id)
    like = CommentLike(comment_id=comment_id, user_id=user_id, created_at=transaction.now)
    if (await transaction.execute(_INSERT_LIKE, like.model_dump())).first() is None:
        return
    awards = await _count_likes(transaction, user_id, [comment_id], delta=1)
    if await award_aura(transaction, *awards):
        await notify_users(
            transaction,
            user_ids=[comment.author_id],
            kind=NotificationKind.LIKE,
            ref_id=comment_id,
            actor_id=user_id,
            dilemma_id=comment.dilemma_id,
            comment_id=comment_id,
        )


async def unlike_comment(transaction: Transaction, *, user_id: UUID, comment_id: UUID) -> None:
    await _lock_visible_comment(transaction, user_id, comment_id)
    await reverse_aura(transaction, *await remove_likes(transaction, user_id, [comment_id]))


async def remove_likes(
    transaction: Transaction, user_id: UUID, comment_ids: Sequence[UUID]
) -> list[AuraAward]:
    """Return the awards to reverse. The caller has locked the dilemmas of `comment_ids`."""
    result = await transaction.execute(
        delete(CommentLike)
        .where(
            col(CommentLike.user_id) == user_id, is_any_of(col(CommentLike.comment_id), comment_ids)
        )
        .returning(col(CommentLike.comment_id))
    )
    return await _count_likes(transaction, user_id, result.scalars().all(), delta=-1)


async def _lock_visible_comment(transaction: Transaction, user_id: UUID, comment_id: UUID) -> Any:
    await lock_dilemmas_of_comments(transaction, comment_id)
    return await get_visible_comment(transaction, viewer_id=user_id, comment_id=comment_id)


async def _count_likes(
    transaction: Transaction, user_id: UUID, comment_ids: Sequence[UUID], *, delta: int
) -> list[AuraAward]:
    """Count (`delta` 1) or discount (-1) the likes of `user_id`, and return their awards."""
    await change_scores(transaction, comment_ids, actor_id=user_id, delta=delta * LIKE_WEIGHT)
    comments = await transaction.execute(
        update(Comment)
        .where(is_any_of(col(Comment.id), comment_ids))
        .values(like_count=col(Comment.like_count) + delta)
        .returning(col(Comment.id), col(Comment.author_id))
    )
    return [
        AuraAward(
            user_id=comment.author_id,
            kind=AuraKind.LIKE_RECEIVED,
            source_id=comment.id,
            actor_id=user_id,
        )
        for comment in comments
    ]
