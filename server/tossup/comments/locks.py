"""Every change to comments or likes first locks the dilemma.

The changes within one dilemma therefore run one at a time, which keeps its counters, its Aura and
its log of score changes consistent.
"""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, any_, literal, select
from sqlmodel import col

from tossup.comments.visibility import SELECT_VISIBLE_DILEMMA
from tossup.core.context import Transaction
from tossup.core.errors import NotFoundError
from tossup.models.base import UUID_ARRAY
from tossup.models.comments import Comment
from tossup.models.dilemmas import Dilemma

_LOCK_VISIBLE_DILEMMA = SELECT_VISIBLE_DILEMMA.with_for_update(of=Dilemma, key_share=True)


def is_any_of(column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """`IN` with one array parameter, which has no limit on the number of `ids`."""
    return column == any_(literal(list(ids), UUID_ARRAY))


async def lock_visible_dilemma(
    transaction: Transaction, *, viewer_id: UUID, dilemma_id: UUID
) -> Any:
    """Return the dilemma's `id`, `author_id` and `visibility`."""
    parameters = {"viewer_id": viewer_id, "dilemma_id": dilemma_id}
    dilemma = (await transaction.execute(_LOCK_VISIBLE_DILEMMA, parameters)).first()
    if dilemma is None:
        raise NotFoundError
    return dilemma


async def lock_dilemmas_of_comments(transaction: Transaction, *comment_ids: UUID) -> None:
    dilemma_ids = select(col(Comment.dilemma_id)).where(is_any_of(col(Comment.id), comment_ids))
    await transaction.execute(
        select(col(Dilemma.id))
        .where(col(Dilemma.id).in_(dilemma_ids))
        .order_by(col(Dilemma.id))
        .with_for_update(key_share=True)
    )
