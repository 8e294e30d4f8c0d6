"""Posts the invented dilemmas of dilemmas.toml, with their votes, saves and outcomes."""

import tomllib
from pathlib import Path
from typing import Literal
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlmodel import col

from dev.seed.media import store_seed_media
from dev.seed.seeder import Seeder
from tossup.dilemmas.cards import IS_OPEN
from tossup.dilemmas.closing import close_due_dilemmas, set_outcome
from tossup.dilemmas.creation import create_dilemma
from tossup.dilemmas.removal import delete_dilemma, set_dilemma_hidden
from tossup.dilemmas.saves import save_dilemma
from tossup.dilemmas.schemas import DilemmaCard, DilemmaCreate, OptionCreate, OutcomeUpdate
from tossup.dilemmas.vote_storage import Ballot, store_votes
from tossup.models.dilemmas import Dilemma, Visibility
from tossup.models.users import User, UserStatus
from tossup.users.ages import calculate_age

MAIN_HANDLE = "nina"
MIN_OPEN_COUNT = 10


class SeedDilemma(BaseModel, extra="forbid"):
    author: str
    text: str
    tags: list[str]
    votes: dict[str, int]
    hours_ago: float
    duration_hours: Literal[1, 6, 24, 72, 168]
    visibility: Visibility = Visibility.PUBLIC
    pictures: list[str] = []
    """The seed media of each option."""
    media: list[str] = []
    main_user_vote: str | None = None
    is_saved: bool = False
    outcome: str | None = None
    outcome_note: str | None = None
    removal: Literal["hidden", "deleted"] | None = None

    @property
    def hours_since_closing(self) -> float:
        return self.hours_ago - self.duration_hours


def _read_seed_dilemmas() -> list[SeedDilemma]:
    document = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
    return [SeedDilemma.model_validate(fields) for fields in document["dilemmas"]]


async def seed_dilemmas(seeder: Seeder) -> None:
    # In order of closing, so that each run of the closing job affects one dilemma.
    for seed in sorted(_read_seed_dilemmas(), key=lambda seed: -seed.hours_since_closing):
        await _seed_dilemma(seeder, seed)


async def replenish_open_dilemmas(seeder: Seeder) -> None:
    """Repost the open dilemmas of the seed once most of them have closed."""
    context = seeder.create_context()
    result = await context.execute(select(col(Dilemma.text)).where(IS_OPEN), {"now": context.now})
    open_texts = list(result.scalars())
    if len(open_texts) >= MIN_OPEN_COUNT:
        return
    for seed in _read_seed_dilemmas():
        is_missing = seed.hours_since_closing < 0 and seed.text not in open_texts
        if is_missing and not seed.removal and await _is_active(seeder, seed.author):
            await _seed_dilemma(seeder, seed)


async def _is_active(seeder: Seeder, handle: str) -> bool:
    statement = select(func.count()).where(
        col(User.handle) == handle, col(User.status) == UserStatus.ACTIVE
    )
    return bool((await seeder.create_context().execute(statement)).scalar())


async def _seed_dilemma(seeder: Seeder, seed: SeedDilemma) -> None:
    card = await _post_dilemma(seeder, seed)
    option_ids = {option.label: option.id for option in card.options}
    await _cast_votes(seeder, seed, card, option_ids)
    arguments = {"viewer_id": card.author.id, "dilemma_id": card.id}

    if seed.hours_since_closing > 0:
        await close_due_dilemmas(seeder.create_context(hours_ago=seed.hours_since_closing))
    if seed.outcome:
        body = OutcomeUpdate(option_id=option_ids[seed.outcome], note=seed.outcome_note)
        context = seeder.create_context(hours_ago=seed.hours_since_closing - 1)
        await seeder.runtime.wait_for_background_tasks()
        await set_outcome(context, body=body, **arguments)
    await seeder.runtime.wait_for_background_tasks()

    if seed.removal == "deleted":
        await delete_dilemma(seeder.create_context(), **arguments)
    elif seed.removal == "hidden":
        async with seeder.create_context().begin() as transaction:
            await set_dilemma_hidden(transaction, card.id, is_hidden=True)


async def _post_dilemma(seeder: Seeder, seed: SeedDilemma) -> DilemmaCard:
    context = seeder.create_context(hours_ago=seed.hours_ago)
    author_id = seeder.user_ids[seed.author]
    media_ids = {
        name: await store_seed_media(context, user_id=author_id, name=name)
        for name in (*seed.pictures, *seed.media)
    }
    pictures_by_label = dict(zip(seed.votes, seed.pictures, strict=False))
    body = DilemmaCreate(
        text=seed.text,
        tags=seed.tags,
        options=[
            OptionCreate(label=label, media_id=media_ids.get(pictures_by_label.get(label, "")))
            for label in seed.votes
        ],
        duration_hours=seed.duration_hours,
        media_ids=list(media_ids.values()),
        visibility=seed.visibility,
        idempotency_key=uuid4(),
    )
    return await create_dilemma(context, author_id=author_id, body=body)


async def _cast_votes(
    seeder: Seeder, seed: SeedDilemma, card: DilemmaCard, option_ids: dict[str, UUID]
) -> None:
    context = seeder.create_context(hours_ago=max(0, seed.hours_since_closing))
    result = await context.execute(
        select(col(User.id), col(User.handle), col(User.birth_date), col(User.gender))
        .where(col(User.status) == UserStatus.ACTIVE, col(User.id) != card.author.id)
        .order_by(col(User.created_at))
    )
    voters = {row.handle: row for row in result}
    main_user = voters.pop(MAIN_HANDLE, None)
    labels = [label for label, count in seed.votes.items() for _ in range(count)]
    choices = []
    if main_user and seed.main_user_vote:
        labels.remove(seed.main_user_vote)
        choices.append((main_user, seed.main_user_vote))
    choices += zip(seeder.random.sample(list(voters.values()), len(voters)), labels, strict=False)

    voting_time = context.now - card.created_at
    ballots = [
        Ballot(
            user_id=voter.id,
            option_id=option_ids[label],
            share_id=None,
            voter_age=calculate_age(voter.birth_date, context.now.date()),
            voter_gender=voter.gender,
            # Votes peak soon after posting, and then decline.
            cast_at=card.created_at + voting_time * seeder.random.betavariate(1.4, 2.6),
        )
        for voter, label in choices
    ]
    async with context.begin() as transaction:
        await store_votes(transaction, card.id, ballots)
    if main_user and seed.is_saved:
        await save_dilemma(context, viewer_id=main_user.id, dilemma_id=card.id)
