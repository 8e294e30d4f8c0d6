"""The transaction that stores votes, with their counts, Aura and notification."""

from collections.abc import Sequence
from dataclasses import dataclass, fields
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    DateTime,
    Integer,
    and_,
    bindparam,
    extract,
    func,
    insert,
    select,
    update,
)
from sqlmodel import col

from tossup.access.predicates import is_blocked_between, is_user_active
from tossup.aura.ledger import AuraAward, award_aura
from tossup.core.context import Transaction
from tossup.dilemmas.cards import HAS_DILEMMA_ID, has_state, select_chosen_option
from tossup.models.aura import AuraKind
from tossup.models.base import STRING_ARRAY, UUID_ARRAY
from tossup.models.dilemmas import Dilemma, DilemmaState, Option, ShareLink, Vote
from tossup.models.notifications import NotificationKind
from tossup.models.users import Gender, User
from tossup.notifications.service import notify_users


@dataclass(frozen=True, kw_only=True)
class Ballot:
    """A request to vote, not yet checked."""

    user_id: UUID
    option_id: UUID
    share_id: UUID | None
    voter_age: int
    voter_gender: Gender
    cast_at: datetime


_LOCK_OPEN_DILEMMA = (
    select(col(Dilemma.author_id))
    .join(User, col(User.id) == Dilemma.author_id)
    .where(HAS_DILEMMA_ID, has_state(DilemmaState.OPEN), is_user_active(User))
    .with_for_update(key_share=True, of=Dilemma)
)

_ARRAY_TYPES_BY_FIELD: dict[str, Any] = {
    "user_id": UUID_ARRAY,
    "option_id": UUID_ARRAY,
    "share_id": UUID_ARRAY,
    "voter_age": ARRAY(Integer),
    "voter_gender": STRING_ARRAY,
    "cast_at": ARRAY(DateTime(timezone=True)),
}
_ballot = (
    func.unnest(
        *(bindparam(f"ballot_{name}", type_=type_) for name, type_ in _ARRAY_TYPES_BY_FIELD.items())
    )
    .table_valued(*_ARRAY_TYPES_BY_FIELD)
    .render_derived("ballot")
    .c
)
_vote_columns = {
    "dilemma_id": col(Dilemma.id),
    "user_id": _ballot.user_id,
    "option_id": _ballot.option_id,
    "via_share_id": col(ShareLink.id),
    "sequence_number": col(Dilemma.vote_count) + func.row_number().over(order_by=_ballot.cast_at),
    "seconds_after_post": func.floor(extract("epoch", _ballot.cast_at - Dilemma.created_at)),
    "voter_age": _ballot.voter_age,
    "voter_gender": _ballot.voter_gender,
    "created_at": _ballot.cast_at,
}
_select_valid_ballots = (
    select(*_vote_columns.values())
    .select_from(Dilemma)
    .join(Option, col(Option.dilemma_id) == Dilemma.id)
    .join(_ballot.user_id.table, _ballot.option_id == Option.id)
    .outerjoin(
        ShareLink,
        and_(
            _ballot.share_id == ShareLink.id,
            _ballot.user_id != ShareLink.sharer_id,
            col(ShareLink.dilemma_id) == Dilemma.id,
        ),
    )
    .where(
        HAS_DILEMMA_ID,
        _ballot.cast_at < Dilemma.closes_at,
        _ballot.user_id != Dilemma.author_id,
        ~is_blocked_between(_ballot.user_id, Dilemma.author_id),
        select_chosen_option(_ballot.user_id).is_(None),
    )
)
_new_votes = (
    insert(Vote)
    .from_select(list(_vote_columns), _select_valid_ballots)
    .returning(col(Vote.option_id), col(Vote.via_share_id))
    .cte("new_votes")
)
_count_new_votes = select(func.count()).select_from(_new_votes)
_update_options = (
    update(Option)
    .where(col(Option.id).in_(select(_new_votes.c.option_id)))
    .values(
        vote_count=col(Option.vote_count)
        + _count_new_votes.where(_new_votes.c.option_id == Option.id).scalar_subquery()
    )
)
_update_dilemma = (
    update(Dilemma)
    .where(HAS_DILEMMA_ID)
    .values(vote_count=col(Dilemma.vote_count) + _count_new_votes.scalar_subquery())
)
_INSERT_VOTES = (
    select(
        select(col(ShareLink.sharer_id))
        .where(col(ShareLink.id) == _new_votes.c.via_share_id)
        .correlate(_new_votes)
        .label("sharer_id")
    )
    .select_from(_new_votes)
    .add_cte(_update_options.cte("updated_options"), _update_dilemma.cte("updated_dilemma"))
)


async def store_votes(
    transaction: Transaction, dilemma_id: UUID, ballots: Sequence[Ballot]
) -> None:
    """Store each valid ballot as a vote, and ignore the others.

    The dilemma's row lock orders this transaction against closing and against other votes. It is
    taken in a statement of its own, so that the insert sees every vote committed before it.
    """
    parameters: dict[str, Any] = {"target_dilemma_id": dilemma_id}
    author_id = (await transaction.execute(_LOCK_OPEN_DILEMMA, parameters)).scalar()
    if author_id is None:
        return

    first_ballots = {ballot.user_id: ballot for ballot in reversed(ballots)}.values()
    for field in fields(Ballot):
        values = [getattr(ballot, field.name) for ballot in first_ballots]
        parameters[f"ballot_{field.name}"] = values
    new_votes = (await transaction.execute(_INSERT_VOTES, parameters)).all()
    if not new_votes:
        return

    await award_aura(
        transaction,
        *(AuraAward(author_id, AuraKind.VOTE_RECEIVED, dilemma_id) for _ in new_votes),
        *(
            AuraAward(vote.sharer_id, AuraKind.SHARE_VOTE, dilemma_id)
            for vote in new_votes
            if vote.sharer_id
        ),
    )
    await notify_users(
        transaction,
        user_ids=[author_id],
        kind=NotificationKind.VOTE,
        ref_id=dilemma_id,
        dilemma_id=dilemma_id,
    )
