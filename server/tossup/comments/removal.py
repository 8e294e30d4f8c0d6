"""Deletion by the author, and hiding by a moderator."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update
from sqlmodel import col

from tossup.aura.ledger import AuraAward, reverse_aura
from tossup.comments.counters import build_comment_award, update_counters
from tossup.comments.locks import lock_dilemmas_of_comments
from tossup.comments.visibility import get_visible_comment
from tossup.core.context import Transaction
from tossup.core.errors import ForbiddenError
from tossup.core.sql import is_any_of
from tossup.models.comments import Comment, CommentState
from tossup.models.dilemmas import Dilemma

_COUNTED_COLUMNS = (col(Comment.dilemma_id), col(Comment.parent_id), col(Comment.author_id))


async def delete_comment(transaction: Transaction, *, user_id: UUID, comment_id: UUID) -> None:
    """An author can always delete their comment, even where a block hides it from them."""
    result = await transaction.execute(
        select(col(Comment.author_id)).where(col(Comment.id) == comment_id)
    )
    if result.scalar() != user_id:
        await get_visible_comment(transaction, viewer_id=user_id, comment_id=comment_id)
        raise ForbiddenError("Only the author of a comment may delete it")
    await lock_dilemmas_of_comments(transaction, comment_id)
    await reverse_aura(transaction, *await erase_comments(transaction, [comment_id]))


async def erase_comments(transaction: Transaction, comment_ids: Sequence[UUID]) -> list[AuraAward]:
    """Turn one author's comments into placeholders, and return the awards to reverse.

    The caller has locked the dilemmas of `comment_ids`.
    """
    is_selected = is_any_of(col(Comment.id), comment_ids)
    result = await transaction.execute(
        select(
            *_COUNTED_COLUMNS,
            col(Comment.state),
            col(Comment.has_earned_aura),
            col(Dilemma.author_id).label("dilemma_author_id"),
        )
        .join_from(Comment, Dilemma, col(Dilemma.id) == col(Comment.dilemma_id))
        .where(is_selected)
    )
    comments = result.all()
    await transaction.execute(
        update(Comment)
        .where(is_selected)
        .values(state=CommentState.DELETED, text="", mentions=[], has_earned_aura=False)
    )
    visible_comments = [comment for comment in comments if comment.state is CommentState.VISIBLE]
    await update_counters(transaction, visible_comments, delta=-1)
    return [
        build_comment_award(
            dilemma_id=comment.dilemma_id,
            dilemma_author_id=comment.dilemma_author_id,
            author_id=comment.author_id,
        )
        for comment in comments
        if comment.has_earned_aura
    ]


async def set_comment_hidden(
    transaction: Transaction, comment_id: UUID, *, is_hidden: bool
) -> None:
    """Hide or restore a comment. A deleted comment stays as it is."""
    old_state = CommentState.VISIBLE if is_hidden else CommentState.HIDDEN
    new_state = CommentState.HIDDEN if is_hidden else CommentState.VISIBLE
    await lock_dilemmas_of_comments(transaction, comment_id)
    result = await transaction.execute(
        update(Comment)
        .where(col(Comment.id) == comment_id, col(Comment.state) == old_state)
        .values(state=new_state)
        .returning(*_COUNTED_COLUMNS)
    )
    await update_counters(transaction, result.all(), delta=-1 if is_hidden else 1)
