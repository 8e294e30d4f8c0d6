"""Who hears about a new comment."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_, select
from sqlmodel import col

from tossup.access.predicates import is_blocked_between
from tossup.core.context import Transaction
from tossup.models.comments import Comment
from tossup.models.dilemmas import Visibility, Vote
from tossup.models.notifications import NotificationKind
from tossup.models.users import User
from tossup.notifications.service import notify_users


async def notify_about_comment(
    transaction: Transaction, comment: Comment, *, dilemma: Any, target: Any
) -> None:
    """Notify the dilemma's author, the author of the answered `target`, and mentioned users.

    Each gets one notification; a mention takes precedence.
    """
    kinds_by_user_id = {dilemma.author_id: NotificationKind.COMMENT}
    if target:
        kinds_by_user_id[target.author_id] = NotificationKind.COMMENT
    kinds_by_user_id |= dict.fromkeys(comment.mentions, NotificationKind.MENTION)

    for user_id in await _select_recipients(transaction, list(kinds_by_user_id), dilemma, target):
        await notify_users(
            transaction,
            user_ids=[user_id],
            kind=kinds_by_user_id[user_id],
            ref_id=comment.id,
            actor_id=comment.author_id,
            dilemma_id=dilemma.id,
            comment_id=comment.id,
        )


async def _select_recipients(
    transaction: Transaction, user_ids: list[UUID], dilemma: Any, target: Any
) -> list[UUID]:
    """Keep the users who can open the thread and, if the dilemma is unlisted, already know it."""
    user_id = col(User.id)
    conditions: list[ColumnElement[bool]] = [user_id.in_(user_ids)]
    if target:
        conditions.append(~is_blocked_between(user_id, target.thread_author_id))
    if dilemma.visibility is Visibility.UNLISTED:
        has_voted = exists().where(col(Vote.dilemma_id) == dilemma.id, col(Vote.user_id) == user_id)
        has_commented = exists().where(
            col(Comment.dilemma_id) == dilemma.id, col(Comment.author_id) == user_id
        )
        conditions.append(or_(user_id == dilemma.author_id, has_voted, has_commented))
    result = await transaction.execute(select(user_id).where(*conditions).order_by(user_id))
    return list(result.scalars())
