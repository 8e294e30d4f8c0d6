"""Deletion of dilemmas by their author, and hiding by a moderator."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlmodel import col

from tossup.access.predicates import is_dilemma_published
from tossup.core.context import Context, Transaction
from tossup.core.sql import is_any_of
from tossup.dilemmas.cards import get_own_card, has_state
from tossup.media.lifecycle import delete_media, match_dilemma, set_media_hidden
from tossup.models.dilemmas import Dilemma, DilemmaState, DilemmaTag, FanOut, Option, Save
from tossup.models.media import Media


async def delete_dilemma(context: Context, *, viewer_id: UUID, dilemma_id: UUID) -> None:
    await get_own_card(context, viewer_id=viewer_id, dilemma_id=dilemma_id)
    async with context.begin() as transaction:
        await _erase_dilemmas(transaction, col(Dilemma.id) == dilemma_id)


async def erase_user_dilemmas(transaction: Transaction, user_id: UUID) -> None:
    """Erase the dilemmas and saves of `user_id`. The user's votes remain."""
    await _erase_dilemmas(transaction, col(Dilemma.author_id) == user_id)
    is_own_save = col(Save.user_id) == user_id
    # A locked save is being erased with its dilemma, by a transaction that may wait for this one.
    saved_ids = select(col(Save.dilemma_id)).where(is_own_save).with_for_update(skip_locked=True)
    await transaction.execute(delete(Save).where(is_own_save, col(Save.dilemma_id).in_(saved_ids)))


async def _erase_dilemmas(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    # Ascending id is the order in which another account's erasure locks the same dilemmas.
    result = await transaction.execute(
        select(col(Dilemma.id))
        .where(condition, ~has_state(DilemmaState.DELETED))
        .order_by(col(Dilemma.id))
        .with_for_update(key_share=True)
    )
    dilemma_ids = list(result.scalars())
    await transaction.execute(
        update(Dilemma)
        .where(is_any_of(col(Dilemma.id), dilemma_ids))
        .values(state=DilemmaState.DELETED, text="", tags=[], outcome_note=None)
    )
    await transaction.execute(
        update(Option).where(is_any_of(col(Option.dilemma_id), dilemma_ids)).values(label="")
    )
    for table in (DilemmaTag, Save, FanOut):
        await transaction.execute(
            delete(table).where(is_any_of(col(table.dilemma_id), dilemma_ids))
        )
    await delete_media(transaction, is_any_of(col(Media.dilemma_id), dilemma_ids))


async def set_dilemma_hidden(
    transaction: Transaction, dilemma_id: UUID, *, is_hidden: bool
) -> None:
    """Hide or restore a dilemma and its files. A deleted dilemma stays as it is.

    A restored dilemma past its deadline reads as closed at once. The minute job then closes it,
    which sends the closing notification if the deadline passed while it was hidden.
    """
    await transaction.execute(
        update(Dilemma)
        .where(
            col(Dilemma.id) == dilemma_id,
            is_dilemma_published(Dilemma) if is_hidden else has_state(DilemmaState.HIDDEN),
        )
        .values(state=DilemmaState.HIDDEN if is_hidden else DilemmaState.OPEN)
    )
    await set_media_hidden(transaction, match_dilemma(dilemma_id), is_hidden=is_hidden)
