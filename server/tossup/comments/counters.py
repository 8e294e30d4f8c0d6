"""What a visible comment adds to its dilemma and to its parent."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import update
from sqlmodel import col

from tossup.aura.ledger import AuraAward
from tossup.comments.ranking import REPLY_WEIGHT, change_scores
from tossup.core.context import Transaction
from tossup.core.sql import is_any_of
from tossup.models.aura import AuraKind
from tossup.models.dilemmas import Dilemma


def build_comment_award(*, dilemma_id: UUID, dilemma_author_id: UUID, author_id: UUID) -> AuraAward:
    return AuraAward(
        user_id=dilemma_author_id,
        kind=AuraKind.COMMENT_RECEIVED,
        source_id=dilemma_id,
        actor_id=author_id,
    )


async def update_counters(transaction: Transaction, comments: Sequence[Any], *, delta: int) -> None:
    """Count (`delta` 1) or discount (-1) `comments`, which have one author.

    The caller has locked their dilemmas.
    """
    dilemma_ids = (comment.dilemma_id for comment in comments)
    for count, ids in _group_by_frequency(dilemma_ids).items():
        await transaction.execute(
            update(Dilemma)
            .where(is_any_of(col(Dilemma.id), ids))
            .values(comment_count=col(Dilemma.comment_count) + delta * count)
        )
    parent_ids = (comment.parent_id for comment in comments if comment.parent_id)
    for count, ids in _group_by_frequency(parent_ids).items():
        await change_scores(
            transaction, ids, actor_id=comments[0].author_id, delta=delta * count * REPLY_WEIGHT
        )


def _group_by_frequency(ids: Iterable[UUID]) -> dict[int, list[UUID]]:
    ids_by_count = defaultdict(list)
    for row_id, count in Counter(ids).items():
        ids_by_count[count].append(row_id)
    return ids_by_count
