"""The check that precedes an action on a dilemma."""

from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from tossup.access.predicates import is_dilemma_visible
from tossup.core.context import Context, Transaction
from tossup.core.sql import AnySelect
from tossup.dilemmas.cards import HAS_DILEMMA_ID
from tossup.dilemmas.errors import DilemmaNotFoundError
from tossup.models.dilemmas import Dilemma
from tossup.models.users import User

_SELECT_VISIBLE_DILEMMA = (
    select(col(Dilemma.id), col(Dilemma.author_id), col(Dilemma.visibility))
    .join(User, col(User.id) == Dilemma.author_id)
    .where(HAS_DILEMMA_ID, is_dilemma_visible(Dilemma, User))
)
_LOCK_VISIBLE_DILEMMA = _SELECT_VISIBLE_DILEMMA.with_for_update(of=Dilemma, key_share=True)


async def check_dilemma_visible(context: Context, *, viewer_id: UUID, dilemma_id: UUID) -> None:
    await _get_dilemma(context, _SELECT_VISIBLE_DILEMMA, viewer_id, dilemma_id)


async def lock_visible_dilemma(
    transaction: Transaction, *, viewer_id: UUID, dilemma_id: UUID
) -> Any:
    """Return the dilemma's `id`, `author_id` and `visibility`."""
    return await _get_dilemma(transaction, _LOCK_VISIBLE_DILEMMA, viewer_id, dilemma_id)


async def _get_dilemma(
    context: Context, statement: AnySelect, viewer_id: UUID, dilemma_id: UUID
) -> Any:
    parameters = {"viewer_id": viewer_id, "target_dilemma_id": dilemma_id}
    dilemma = (await context.execute(statement, parameters)).first()
    if dilemma is None:
        raise DilemmaNotFoundError(dilemma_id)
    return dilemma
