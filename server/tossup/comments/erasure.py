"""Removal of a deleted account's comments, likes, follows and blocks."""

from uuid import UUID

from sqlalchemy import select, update
from sqlmodel import col

from tossup.access.predicates import is_comment_published
from tossup.aura.ledger import reverse_aura
from tossup.comments.likes import remove_likes
from tossup.comments.locks import lock_dilemmas_of_comments
from tossup.comments.removal import erase_comments
from tossup.core.context import Transaction
from tossup.core.sql import is_any_of
from tossup.models.comments import Comment, CommentLike
from tossup.relationships.erasure import erase_relationships


async def erase_social_activity(transaction: Transaction, user_id: UUID) -> None:
    """Locks dilemmas and then users, so the caller must not hold a lock on a user yet."""
    own_result = await transaction.execute(
        select(col(Comment.id)).where(col(Comment.author_id) == user_id)
    )
    liked_result = await transaction.execute(
        select(col(CommentLike.comment_id)).where(col(CommentLike.user_id) == user_id)
    )
    own_ids, liked_ids = own_result.scalars().all(), liked_result.scalars().all()
    await lock_dilemmas_of_comments(transaction, *own_ids, *liked_ids)
    await transaction.execute(
        update(Comment)
        .where(is_any_of(col(Comment.id), own_ids), is_comment_published(Comment))
        .values(is_deleted_with_account=True)
    )
    awards = [
        *await remove_likes(transaction, user_id, liked_ids),
        *await erase_comments(transaction, own_ids),
    ]
    await erase_relationships(
        transaction, user_id, other_lock_ids=(award.user_id for award in awards)
    )
    await reverse_aura(transaction, *awards)
