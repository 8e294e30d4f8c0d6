"""The end of a dilemma: closing at its deadline or early, and the author's outcome."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlmodel import col

from tossup.access.predicates import NOW, is_dilemma_published
from tossup.core.context import Context
from tossup.core.sql import inline_integer
from tossup.dilemmas.cards import IS_DUE, get_own_card, has_state
from tossup.dilemmas.errors import (
    DilemmaNotFoundError,
    VotingOpenError,
    create_unknown_option_error,
)
from tossup.dilemmas.fan_out import schedule_fan_outs, start_pending_fan_outs
from tossup.dilemmas.schemas import DilemmaCard, OutcomeUpdate
from tossup.models.dilemmas import Dilemma, DilemmaState
from tossup.models.notifications import NotificationKind

CLOSING_BATCH_SIZE = 500

_CLOSE = (
    update(Dilemma)
    .where(has_state(DilemmaState.OPEN))
    .values(state=DilemmaState.CLOSED, closes_at=func.least(Dilemma.closes_at, NOW))
    .returning(col(Dilemma.id))
)
# Skipping locked rows keeps this statement out of deadlocks. The next run closes them.
_due_dilemmas = (
    select(col(Dilemma.id))
    .where(IS_DUE)
    .limit(inline_integer(CLOSING_BATCH_SIZE))
    .with_for_update(key_share=True, skip_locked=True)
    .cte("due_dilemmas")
)
_CLOSE_DUE = _CLOSE.where(col(Dilemma.id) == _due_dilemmas.c.id)


async def close_due_dilemmas(context: Context) -> None:
    """Close every dilemma past its deadline, then start the notifications in the background."""
    while True:
        async with context.begin() as transaction:
            closed_ids = (await transaction.execute(_CLOSE_DUE, {"now": context.now})).scalars()
            dilemma_ids = list(closed_ids)
            await schedule_fan_outs(transaction, dilemma_ids, NotificationKind.DILEMMA_CLOSED)
        if len(dilemma_ids) < CLOSING_BATCH_SIZE:
            break
    start_pending_fan_outs(context)


async def close_dilemma(context: Context, *, viewer_id: UUID, dilemma_id: UUID) -> DilemmaCard:
    """End voting now. Closing a closed dilemma changes nothing."""
    await _get_own_published_card(context, viewer_id, dilemma_id)
    async with context.begin() as transaction:
        result = await transaction.execute(
            _CLOSE.where(col(Dilemma.id) == dilemma_id), {"now": context.now}
        )
        closed_ids = list(result.scalars())
        await schedule_fan_outs(transaction, closed_ids, NotificationKind.DILEMMA_CLOSED)
    start_pending_fan_outs(context)
    return await get_own_card(context, viewer_id=viewer_id, dilemma_id=dilemma_id)


async def set_outcome(
    context: Context, *, viewer_id: UUID, dilemma_id: UUID, body: OutcomeUpdate
) -> DilemmaCard:
    """Store or replace the outcome. Only the first one notifies."""
    card = await _get_own_published_card(context, viewer_id, dilemma_id)
    if card.state is DilemmaState.OPEN:
        raise VotingOpenError
    if not card.has_option(body.option_id):
        raise create_unknown_option_error(body.option_id)

    async with context.begin() as transaction:
        result = await transaction.execute(
            update(Dilemma)
            .where(col(Dilemma.id) == dilemma_id, is_dilemma_published(Dilemma))
            .values(outcome_option_id=body.option_id, outcome_note=body.note or None)
            .returning(col(Dilemma.id))
        )
        await schedule_fan_outs(transaction, list(result.scalars()), NotificationKind.OUTCOME)
    start_pending_fan_outs(context)
    return await get_own_card(context, viewer_id=viewer_id, dilemma_id=dilemma_id)


async def _get_own_published_card(
    context: Context, viewer_id: UUID, dilemma_id: UUID
) -> DilemmaCard:
    card = await get_own_card(context, viewer_id=viewer_id, dilemma_id=dilemma_id)
    if card.state is DilemmaState.HIDDEN:
        raise DilemmaNotFoundError(dilemma_id)
    return card
