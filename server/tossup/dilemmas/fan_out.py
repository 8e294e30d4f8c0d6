"""Notification of a dilemma's voters and savers, in resumable batches."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select, union, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from tossup.access.predicates import is_dilemma_published, is_user_active
from tossup.core.context import Context, Transaction
from tossup.core.sql import inline_integer
from tossup.dilemmas.cards import OPTIONS_JSON
from tossup.dilemmas.results import find_leading_options, parse_option_counts
from tossup.models.dilemmas import Dilemma, FanOut, Save, Vote
from tossup.models.notifications import NotificationKind
from tossup.models.users import User
from tossup.notifications.service import notify_users

BATCH_SIZE = 250
"""Small enough that delivering one batch does not stall the event loop noticeably."""

# The fan-out with the fewest batches goes first, so that a large one delays no other. One whose
# dilemma is hidden, or whose author is suspended, waits until that is undone.
_LOCK_NEXT_FAN_OUT = (
    select(
        col(FanOut.dilemma_id),
        col(FanOut.kind),
        col(FanOut.last_user_id),
        col(FanOut.batch_count),
        col(Dilemma.author_id),
        OPTIONS_JSON,
    )
    .join_from(FanOut, Dilemma)
    .join(User, col(User.id) == Dilemma.author_id)
    .where(~col(FanOut.is_complete), is_dilemma_published(Dilemma), is_user_active(User))
    .order_by(col(FanOut.batch_count))
    .limit(inline_integer(1))
    .with_for_update(of=FanOut, skip_locked=True)
)


def _select_next_user_ids(table: Any) -> Select[Any]:
    return (
        select(table.user_id)
        .where(table.dilemma_id == bindparam("dilemma_id"))
        .where(table.user_id > bindparam("last_user_id"))
        .order_by(table.user_id)
        .limit(bindparam("batch_size"))
    )


_SELECT_RECIPIENT_IDS = (
    union(_select_next_user_ids(Vote), _select_next_user_ids(Save))
    .order_by("user_id")
    .limit(bindparam("batch_size"))
)


async def schedule_fan_outs(
    transaction: Transaction, dilemma_ids: Sequence[UUID], kind: NotificationKind
) -> None:
    """Store a fan-out of `kind` for each dilemma that has never had one."""
    if dilemma_ids:
        rows = [FanOut(dilemma_id=dilemma_id, kind=kind).model_dump() for dilemma_id in dilemma_ids]
        await transaction.execute(insert(FanOut).values(rows).on_conflict_do_nothing())


def start_pending_fan_outs(context: Context) -> None:
    """Send every pending batch in the background, including those that a crash left behind."""

    async def send_batches() -> None:
        while await send_next_batch(context):
            pass

    context.runtime.run_in_background(send_batches)


async def send_next_batch(context: Context) -> bool:
    """Store one batch together with its fan-out's progress. Return False if none is pending."""
    async with context.begin() as transaction:
        fan_out = (await transaction.execute(_LOCK_NEXT_FAN_OUT)).first()
        if fan_out is None:
            return False
        parameters = {
            "dilemma_id": fan_out.dilemma_id,
            "last_user_id": fan_out.last_user_id,
            "batch_size": BATCH_SIZE,
        }
        user_ids = list((await transaction.execute(_SELECT_RECIPIENT_IDS, parameters)).scalars())
        await _notify_recipients(transaction, fan_out, user_ids)
        await transaction.execute(
            update(FanOut)
            .where(col(FanOut.dilemma_id) == fan_out.dilemma_id, col(FanOut.kind) == fan_out.kind)
            .values(
                last_user_id=max(user_ids, default=fan_out.last_user_id),
                batch_count=fan_out.batch_count + 1,
                is_complete=len(user_ids) < BATCH_SIZE,
            )
        )
    return True


async def _notify_recipients(transaction: Transaction, fan_out: Any, user_ids: list[UUID]) -> None:
    if fan_out.kind is NotificationKind.OUTCOME:
        actor_id, option_id = fan_out.author_id, None
    else:
        leading_option_ids = find_leading_options(parse_option_counts(fan_out.options))
        actor_id = None
        option_id = leading_option_ids[0] if len(leading_option_ids) == 1 else None
        if fan_out.batch_count == 0:
            user_ids = [fan_out.author_id, *user_ids]
    await notify_users(
        transaction,
        user_ids=user_ids,
        kind=fan_out.kind,
        ref_id=fan_out.dilemma_id,
        actor_id=actor_id,
        dilemma_id=fan_out.dilemma_id,
        option_id=option_id,
    )
