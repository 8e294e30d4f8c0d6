"""Live results over the socket.

Each process polls the dilemmas to which its own sockets subscribe, once a second. A socket
therefore gets at most one update a second per dilemma, whichever processes store the votes, and
voting does no extra work.
"""

import asyncio
from collections import defaultdict
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select
from sqlmodel import col

from tossup.access.predicates import is_blocked_between, is_dilemma_published, is_user_active
from tossup.core.context import Context
from tossup.core.feature import ClientEvent, SocketClient
from tossup.core.runtime import Runtime, run_side_effect
from tossup.core.socket import ServerEvent
from tossup.dilemmas.cards import (
    CURRENT_STATE,
    HAS_DILEMMA_ID,
    OPTIONS_JSON,
    OUTCOME_JSON,
    get_card,
    may_see_results,
    select_chosen_option,
)
from tossup.dilemmas.results import build_results, parse_option_counts
from tossup.dilemmas.schemas import ResultsSubscription, ResultsUpdate
from tossup.models.base import UUID_ARRAY
from tossup.models.dilemmas import Dilemma
from tossup.models.users import User

POLL_INTERVAL_SECONDS = 1.0
MAX_SUBSCRIPTIONS_PER_SOCKET = 20

RESULTS_CHANGED = ServerEvent("results:changed", ResultsUpdate)

_SELECT_SNAPSHOTS = (
    select(
        col(Dilemma.id),
        CURRENT_STATE,
        col(Dilemma.closes_at),
        col(Dilemma.vote_count),
        OUTCOME_JSON,
        OPTIONS_JSON,
    )
    .join(User, col(User.id) == Dilemma.author_id)
    .where(col(Dilemma.id) == any_(bindparam("dilemma_ids", type_=UUID_ARRAY)))
    .where(is_dilemma_published(Dilemma), is_user_active(User))
)
_subscriber_id = func.unnest(bindparam("user_ids", type_=UUID_ARRAY)).column_valued(
    "subscriber_id", joins_implicitly=True
)
_SELECT_UNBLOCKED_SUBSCRIBERS = select(
    _subscriber_id.label("user_id"),
    (_subscriber_id == Dilemma.author_id).label("is_own"),
    select_chosen_option(_subscriber_id).label("viewer_option_id"),
).where(HAS_DILEMMA_ID, ~is_blocked_between(_subscriber_id, Dilemma.author_id))


@dataclass
class _Subscription:
    client: SocketClient
    dilemma_id: UUID
    last_update: ResultsUpdate
    """The state of the dilemma when this subscription was last served, without results."""


def _build_update(source: Any) -> ResultsUpdate:
    """Copy the viewer-independent fields from a card or a snapshot row."""
    return ResultsUpdate(
        dilemma_id=source.id,
        state=source.state,
        closes_at=source.closes_at,
        vote_count=source.vote_count,
        outcome=source.outcome,
        results=None,
    )


class ResultsPublisher:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._subscriptions_by_socket: dict[str, dict[UUID, _Subscription]] = {}
        self._poll_task: asyncio.Task[None] | None = None

    def add_subscription(self, subscription: _Subscription) -> None:
        """Beyond `MAX_SUBSCRIPTIONS_PER_SOCKET`, the socket's oldest subscription ends."""
        subscriptions = self._subscriptions_by_socket.setdefault(subscription.client.socket_id, {})
        subscriptions.pop(subscription.dilemma_id, None)
        subscriptions[subscription.dilemma_id] = subscription
        if len(subscriptions) > MAX_SUBSCRIPTIONS_PER_SOCKET:
            del subscriptions[next(iter(subscriptions))]
        if self._poll_task is None or self._poll_task.done():
            self._poll_task = asyncio.create_task(self._poll_while_subscribed())

    def remove_subscription(self, socket_id: str, dilemma_id: UUID) -> None:
        self._subscriptions_by_socket.get(socket_id, {}).pop(dilemma_id, None)

    async def _poll_while_subscribed(self) -> None:
        while self._subscriptions_by_socket:
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
            await run_side_effect(self.publish_changes)

    def _prune_subscriptions(self) -> dict[UUID, list[_Subscription]]:
        """Drop disconnected sockets, and return the remaining subscriptions by dilemma."""
        self._subscriptions_by_socket = {
            socket_id: subscriptions
            for socket_id, subscriptions in self._subscriptions_by_socket.items()
            if subscriptions and self._runtime.sockets.is_connected(socket_id)
        }
        subscriptions_by_dilemma = defaultdict(list)
        for subscriptions in self._subscriptions_by_socket.values():
            for dilemma_id, subscription in subscriptions.items():
                subscriptions_by_dilemma[dilemma_id].append(subscription)
        return subscriptions_by_dilemma

    async def publish_changes(self) -> None:
        """Send each changed dilemma to the subscribers who may see its results."""
        subscriptions_by_dilemma = self._prune_subscriptions()
        if not subscriptions_by_dilemma:
            return
        context = Context(self._runtime)
        parameters = {"dilemma_ids": list(subscriptions_by_dilemma), "now": context.now}
        for snapshot in await context.execute(_SELECT_SNAPSHOTS, parameters):
            update = _build_update(snapshot)
            outdated_subscriptions = [
                subscription
                for subscription in subscriptions_by_dilemma[snapshot.id]
                if subscription.last_update != update
            ]
            if outdated_subscriptions:
                await _send_update(context, snapshot, update, outdated_subscriptions)


async def _send_update(
    context: Context, snapshot: Any, update: ResultsUpdate, subscriptions: list[_Subscription]
) -> None:
    socket_ids_by_user = defaultdict(list)
    for subscription in subscriptions:
        socket_ids_by_user[subscription.client.user_id].append(subscription.client.socket_id)
    parameters = {"target_dilemma_id": snapshot.id, "user_ids": list(socket_ids_by_user)}

    socket_ids_by_option: dict[UUID | None, list[str]] = defaultdict(list)
    for subscriber in await context.execute(_SELECT_UNBLOCKED_SUBSCRIBERS, parameters):
        if may_see_results(snapshot.state, subscriber):
            option_id = subscriber.viewer_option_id
            socket_ids_by_option[option_id] += socket_ids_by_user[subscriber.user_id]

    for option_id, socket_ids in socket_ids_by_option.items():
        results = build_results(parse_option_counts(snapshot.options), option_id)
        payload = update.model_copy(update={"results": results})
        await context.runtime.sockets.emit_to_rooms(RESULTS_CHANGED, payload, socket_ids)
    for subscription in subscriptions:
        subscription.last_update = update


async def _subscribe(
    context: Context, client: SocketClient, payload: ResultsSubscription
) -> ResultsUpdate:
    card = await get_card(context, viewer_id=client.user_id, dilemma_id=payload.dilemma_id)
    update = _build_update(card)
    publisher = context.runtime.get_component(ResultsPublisher)
    publisher.add_subscription(_Subscription(client, card.id, update))
    return update.model_copy(update={"results": card.results})


async def _unsubscribe(
    context: Context, client: SocketClient, payload: ResultsSubscription
) -> None:
    publisher = context.runtime.get_component(ResultsPublisher)
    publisher.remove_subscription(client.socket_id, payload.dilemma_id)


CLIENT_EVENTS = [
    ClientEvent("results:subscribe", ResultsSubscription, _subscribe),
    ClientEvent("results:unsubscribe", ResultsSubscription, _unsubscribe),
]
