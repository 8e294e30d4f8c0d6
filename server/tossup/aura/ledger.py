"""The only writer of Aura: each change is a ledger entry and an equal change of the total."""

from collections import Counter
from dataclasses import dataclass
from typing import Any
from uuid import NAMESPACE_OID, UUID, uuid5

from sqlalchemy import (
    Date,
    Integer,
    String,
    Update,
    Uuid,
    bindparam,
    case,
    func,
    insert,
    select,
    tuple_,
    update,
)
from sqlmodel import col

from tossup.access.predicates import NOW
from tossup.aura.weeks import get_week_start
from tossup.core.context import Transaction
from tossup.models.aura import AuraEvent, AuraKind
from tossup.models.base import STRING_ARRAY, UUID_ARRAY
from tossup.models.notifications import NotificationKind
from tossup.models.users import User
from tossup.notifications.service import notify_users
from tossup.users.locks import lock_users
from tossup.users.ranks import RANK_THRESHOLDS, Rank

POINTS_BY_KIND = {
    AuraKind.VOTE_RECEIVED: 1,
    AuraKind.COMMENT_RECEIVED: 2,
    AuraKind.LIKE_RECEIVED: 1,
    AuraKind.FOLLOW_RECEIVED: 5,
    AuraKind.SHARE_VOTE: 3,
}


@dataclass(frozen=True)
class AuraAward:
    user_id: UUID
    kind: AuraKind
    source_id: UUID
    actor_id: UUID | None = None
    """An award with an actor is held at most once. Votes are secret and final, and have none."""


_USER_ID = bindparam("entry_user_id", type_=Uuid)
_KIND = bindparam("entry_kind", type_=String)
_SOURCE_ID = bindparam("entry_source_id", type_=Uuid)
_ACTOR_ID = bindparam("entry_actor_id", type_=Uuid)
_POINTS = bindparam("entry_points", type_=Integer)
_ENTRY_COUNT = bindparam("entry_count", type_=Integer)
_WEEK_START = bindparam("entry_week_start", type_=Date)

_SUM_AWARD_POINTS = select(func.sum(AuraEvent.points)).where(
    col(AuraEvent.actor_id) == _ACTOR_ID,
    col(AuraEvent.source_id) == _SOURCE_ID,
    col(AuraEvent.kind) == _KIND,
)
_entry_columns = {
    "id": func.gen_random_uuid(),
    "user_id": _USER_ID,
    "kind": _KIND,
    "points": _POINTS,
    "source_id": _SOURCE_ID,
    "actor_id": _ACTOR_ID,
    "created_at": NOW,
}
_insert_entries = insert(AuraEvent).from_select(
    list(_entry_columns),
    select(*_entry_columns.values()).select_from(func.generate_series(1, _ENTRY_COUNT)),
)


def _add_to_totals(user_id: Any, points: Any) -> Update:
    return (
        update(User)
        .where(col(User.id) == user_id)
        .values(
            aura=col(User.aura) + points,
            week_aura=case(
                (col(User.week_start) == _WEEK_START, col(User.week_aura) + points),
                (col(User.week_start) > _WEEK_START, col(User.week_aura)),
                else_=points,
            ),
            week_start=func.greatest(User.week_start, _WEEK_START),
        )
    )


_APPEND_ENTRIES = (
    _add_to_totals(_USER_ID, _POINTS * _ENTRY_COUNT)
    .add_cte(_insert_entries.cte("entries"))
    .returning(col(User.aura))
)


def _build_reversal_statement() -> Update:
    """Append the negative entries of any number of awards, and update their users' totals."""
    award = (
        func.unnest(
            bindparam("entry_kinds", type_=STRING_ARRAY),
            bindparam("entry_source_ids", type_=UUID_ARRAY),
            bindparam("entry_actor_ids", type_=UUID_ARRAY),
        )
        .table_valued("kind", "source_id", "actor_id")
        .render_derived()
    )
    key_columns = [col(getattr(AuraEvent, name)) for name in ("user_id", *award.c.keys())]
    held_points = func.sum(AuraEvent.points)
    reversals = (
        select(func.gen_random_uuid(), NOW, -held_points, *key_columns)
        .join_from(award, AuraEvent, tuple_(*key_columns[1:]) == tuple_(*award.c))
        .group_by(*key_columns)
        .having(held_points > 0)
    )
    entries = (
        insert(AuraEvent)
        .from_select(["id", "created_at", "points", *key_columns], reversals)
        .returning(col(AuraEvent.user_id), col(AuraEvent.points))
        .cte("entries")
    )
    totals = (
        select(entries.c.user_id, func.sum(entries.c.points).label("points"))
        .group_by(entries.c.user_id)
        .subquery()
    )
    return _add_to_totals(totals.c.user_id, totals.c.points)


_APPEND_REVERSALS = _build_reversal_statement()


async def award_aura(transaction: Transaction, *awards: AuraAward) -> list[AuraAward]:
    """Grant the awards that are not held, and return those granted for the first time ever."""
    first_awards = []
    reached_ranks = []
    for award, repeat_count in Counter(await _prepare_awards(transaction, awards)).items():
        held_points = await _sum_award_points(transaction, award)
        if held_points is None:
            first_awards.append(award)
        if not held_points:
            points = POINTS_BY_KIND[award.kind]
            entry_count = 1 if award.actor_id else repeat_count
            total = await _append_entries(transaction, award, points, entry_count)
            ranks = _list_reached_ranks(total - points * entry_count, total)
            reached_ranks += [(award.user_id, rank) for rank in ranks]
    for user_id, rank in reached_ranks:
        await _notify_rank_up(transaction, user_id, rank)
    return first_awards


async def reverse_aura(transaction: Transaction, *awards: AuraAward) -> None:
    """Append the negative entry of each award that is held."""
    if unique_awards := set(await _prepare_awards(transaction, awards)):
        parameters = {
            "entry_kinds": [award.kind.value for award in unique_awards],
            "entry_source_ids": [award.source_id for award in unique_awards],
            "entry_actor_ids": [award.actor_id for award in unique_awards],
            "entry_week_start": get_week_start(transaction.now),
            "now": transaction.now,
        }
        await transaction.execute(_APPEND_REVERSALS, parameters)


async def _prepare_awards(
    transaction: Transaction, awards: tuple[AuraAward, ...]
) -> list[AuraAward]:
    """Drop self-actions, sort into lock order, and serialize the check for a held award."""
    prepared_awards = sorted(
        (award for award in awards if award.actor_id != award.user_id),
        key=lambda award: award.user_id,
    )
    if any(award.actor_id for award in prepared_awards):
        await lock_users(transaction, *(award.user_id for award in prepared_awards))
    return prepared_awards


def _build_parameters(award: AuraAward) -> dict[str, Any]:
    return {
        "entry_user_id": award.user_id,
        "entry_kind": award.kind.value,
        "entry_source_id": award.source_id,
        "entry_actor_id": award.actor_id,
    }


async def _sum_award_points(transaction: Transaction, award: AuraAward) -> int | None:
    """Return None if `award` was never granted, and 0 if it was reversed."""
    if award.actor_id is None:
        return None
    return (await transaction.execute(_SUM_AWARD_POINTS, _build_parameters(award))).scalar()


async def _append_entries(
    transaction: Transaction, award: AuraAward, points: int, entry_count: int
) -> int:
    """Return the user's new total."""
    parameters = _build_parameters(award) | {
        "entry_points": points,
        "entry_count": entry_count,
        "entry_week_start": get_week_start(transaction.now),
        "now": transaction.now,
    }
    return int((await transaction.execute(_APPEND_ENTRIES, parameters)).scalar_one())


def _list_reached_ranks(previous_total: int, total: int) -> list[Rank]:
    return [rank for rank, minimum in RANK_THRESHOLDS.items() if previous_total < minimum <= total]


async def _notify_rank_up(transaction: Transaction, user_id: UUID, rank: Rank) -> None:
    await notify_users(
        transaction,
        user_ids=[user_id],
        kind=NotificationKind.RANK_UP,
        # One ref_id per rank, so that regaining a rank does not notify again.
        ref_id=uuid5(NAMESPACE_OID, rank),
        rank=rank,
    )
