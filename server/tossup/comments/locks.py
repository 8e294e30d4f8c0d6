"""Every change to comments or likes first locks the dilemma.

The changes within one dilemma therefore run one at a time, which keeps its counters, its Aura and
its log of score changes consistent.
"""

from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from tossup.core.context import Transaction
from tossup.core.sql import is_any_of
from tossup.models.comments import Comment
from tossup.models.dilemmas import Dilemma


async def lock_dilemmas_of_comments(transaction: Transaction, *comment_ids: UUID) -> None:
    dilemma_ids = select(col(Comment.dilemma_id)).where(is_any_of(col(Comment.id), comment_ids))
    await transaction.execute(
        select(col(Dilemma.id))
        .where(col(Dilemma.id).in_(dilemma_ids))
        .order_by(col(Dilemma.id))
        .with_for_update(key_share=True)
    )
