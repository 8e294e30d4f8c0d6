"""Deletion of dilemmas by their author, and hiding by a moderator."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlmodel import col

from tossup.access.predicates import is_dilemma_published
from tossup.core.context import Context, Transaction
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
    await transaction.execute(delete(Save).where(col(Save.user_id) == user_id))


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
        .where(col(Dilemma.id).in_(dilemma_ids))
        .values(state=DilemmaState.DELETED, text="", tags=[], outcome_note=None)
    )
    await transaction.execute(
        update(Option).where(col(Option.dilemma_id).in_(dilemma_ids)).values(label="")
    )
    for table in (DilemmaTag, Save, FanOut):
        await transaction.execute(delete(table).where(col(table.dilemma_id).in_(dilemma_ids)))
    await delete_media(transaction, col(Media.dilemma_id).in_(dilemma_ids))


async def hide_dilemma(transaction: Transaction, dilemma_id: UUID) -> None:
    """Hide the dilemma from everyone but its author. A deleted dilemma stays deleted."""
    await transaction.execute(
        update(Dilemma)
        .where(col(Dilemma.id) == dilemma_id, is_dilemma_published(Dilemma))
        .values(state=DilemmaState.HIDDEN)
    )
    await set_media_hidden(transaction, match_dilemma(dilemma_id), is_hidden=True)


async def restore_dilemma(transaction: Transaction, dilemma_id: UUID) -> None:
    """Undo `hide_dilemma`.

    A dilemma past its deadline reads as closed at once. The minute job then closes it, which
    sends the closing notification if the deadline passed while it was hidden.
    """
    await transaction.execute(
        update(Dilemma)
        .where(col(Dilemma.id) == dilemma_id, has_state(DilemmaState.HIDDEN))
        .values(state=DilemmaState.OPEN)
    )
    await set_media_hidden(transaction, match_dilemma(dilemma_id), is_hidden=False)
