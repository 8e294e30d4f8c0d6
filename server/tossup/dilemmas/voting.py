"""Casting a vote."""

import asyncio
from dataclasses import dataclass, field
from functools import partial
from uuid import UUID

from tossup.auth.sessions import Viewer
from tossup.core.context import Context
from tossup.core.errors import ApiError, ServiceUnavailableError
from tossup.core.runtime import Runtime
from tossup.dilemmas.cards import get_card
from tossup.dilemmas.errors import (
    AlreadyVotedError,
    OwnDilemmaError,
    VotingEndedError,
    create_unknown_option_error,
)
from tossup.dilemmas.schemas import DilemmaCard, VoteCreate
from tossup.dilemmas.vote_storage import Ballot, store_votes
from tossup.models.dilemmas import DilemmaState
from tossup.users.ages import calculate_age


@dataclass
class _Batch:
    ballots: list[Ballot] = field(default_factory=list)
    committed: asyncio.Future[None] = field(default_factory=asyncio.Future)


class VoteBatcher:
    """Group commit: ballots that arrive during a dilemma's transaction share the next one.

    Votes on one dilemma contend for its row lock, so one transaction per vote would limit a
    popular dilemma's throughput and fill the connection pool with waiting writers.
    """

    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._next_batches: dict[UUID, _Batch] = {}

    async def submit(self, dilemma_id: UUID, ballot: Ballot) -> None:
        """Return once the transaction that handled `ballot` has committed."""
        if dilemma_id not in self._next_batches:
            self._next_batches[dilemma_id] = _Batch()
            self._runtime.run_in_background(partial(self._commit_batches, dilemma_id))
        batch = self._next_batches[dilemma_id]
        batch.ballots.append(ballot)
        await asyncio.shield(batch.committed)

    async def _commit_batches(self, dilemma_id: UUID) -> None:
        while (batch := self._next_batches.pop(dilemma_id)).ballots:
            self._next_batches[dilemma_id] = _Batch()
            try:
                async with Context(self._runtime).begin() as transaction:
                    await store_votes(transaction, dilemma_id, batch.ballots)
            except Exception as exception:
                batch.committed.set_exception(exception)
            else:
                batch.committed.set_result(None)


async def cast_vote(
    context: Context, *, voter: Viewer, dilemma_id: UUID, body: VoteCreate
) -> DilemmaCard:
    """Store the vote. Repeating a stored vote succeeds and changes nothing."""
    ballot = Ballot(
        user_id=voter.id,
        option_id=body.option_id,
        share_id=body.share_id,
        voter_age=calculate_age(voter.birth_date, context.now.date()),
        voter_gender=voter.gender,
        cast_at=context.now,
    )
    await context.runtime.get_component(VoteBatcher).submit(dilemma_id, ballot)
    card = await get_card(context, viewer_id=voter.id, dilemma_id=dilemma_id)
    if card.viewer_option_id != ballot.option_id:
        raise _create_rejection_error(card, ballot)
    return card


def _create_rejection_error(card: DilemmaCard, ballot: Ballot) -> ApiError:
    if card.author.id == ballot.user_id:
        return OwnDilemmaError()
    if not card.has_option(ballot.option_id):
        return create_unknown_option_error(ballot.option_id)
    if card.viewer_option_id:
        return AlreadyVotedError()
    if card.state is DilemmaState.CLOSED:
        return VotingEndedError()
    return ServiceUnavailableError("The dilemma changed during the vote; retry the request")
