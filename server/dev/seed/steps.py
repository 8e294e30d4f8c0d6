"""Fills a development database with invented people and content."""

from collections.abc import Awaitable, Callable

from dev.seed.aura_history import seed_aura_history
from dev.seed.chat import seed_chats
from dev.seed.comments import seed_comments
from dev.seed.dilemmas import replenish_open_dilemmas, seed_dilemmas
from dev.seed.follows import seed_follows
from dev.seed.media import seed_avatars
from dev.seed.moderation import seed_reports
from dev.seed.seeder import Seeder
from dev.seed.users import seed_users
from dev.stand_ins import AdjustableClock, FakeMailGateway
from tossup.core.runtime import Runtime, Services
from tossup.core.settings import Settings

SeedStep = Callable[[Seeder], Awaitable[None]]

EMPTY_DATABASE_STEPS: list[SeedStep] = [
    seed_users,
    seed_aura_history,
    seed_follows,
    seed_avatars,
    seed_dilemmas,
    seed_comments,
    seed_chats,
    seed_reports,
]
EVERY_START_STEPS: list[SeedStep] = [replenish_open_dilemmas]


async def seed_database(settings: Settings) -> None:
    services = Services(clock=AdjustableClock(), mail_gateway=FakeMailGateway(), push_gateway=None)
    runtime = Runtime(settings, services)
    try:
        seeder = Seeder(runtime)
        await seeder.load_user_ids()
        initial_steps = [] if seeder.user_ids else EMPTY_DATABASE_STEPS
        for step in (*initial_steps, *EVERY_START_STEPS):
            await step(seeder)
    finally:
        await runtime.close()
