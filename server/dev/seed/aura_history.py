"""Invented earlier activity, so that the seeded people span all seven ranks."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func, insert, literal, select, update
from sqlmodel import col

from dev.seed.seeder import Seeder
from tossup.aura.ledger import POINTS_BY_KIND
from tossup.aura.weeks import get_week_start
from tossup.core.context import Transaction
from tossup.models.aura import AuraEvent, AuraKind
from tossup.models.users import User

# Handle: Aura earned before this week, Aura earned this week.
AURA_BY_HANDLE = {
    "ines": (74_700, 498),
    "kofi": (20_100, 371),
    "sana": (4_900, 340),
    "theo": (2_300, 812),
    "june": (1_200, 1_046),
    "nina": (1_000, 96),
    "omar": (500, 640),
    "mara_k": (90, 512),
    "priya": (420, 188),
    "mateo": (310, 142),
    "yuki_t": (260, 64),
    "leo": (20, 122),
    "amara": (60, 105),
    "jonas": (85, 41),
    "robin": (120, 0),
    "lucia": (70, 12),
}


async def seed_aura_history(seeder: Seeder) -> None:
    """Write the entries in bulk: the ledger's own functions take one statement for each."""
    earlier_time = seeder.create_context(hours_ago=30 * 24).now
    async with seeder.create_context().begin() as transaction:
        for handle, (earlier_aura, week_aura) in AURA_BY_HANDLE.items():
            user_id = seeder.user_ids[handle]
            await _insert_entries(transaction, user_id, earlier_aura, earlier_time)
            await _insert_entries(transaction, user_id, week_aura, transaction.now)
            await transaction.execute(
                update(User)
                .where(col(User.id) == user_id)
                .values(
                    aura=earlier_aura + week_aura,
                    week_aura=week_aura,
                    week_start=get_week_start(transaction.now),
                )
            )


async def _insert_entries(
    transaction: Transaction, user_id: UUID, total_points: int, created_at: datetime
) -> None:
    remaining_points = total_points
    for kind in (AuraKind.SHARE_VOTE, AuraKind.VOTE_RECEIVED):
        points = POINTS_BY_KIND[kind]
        entry_count, remaining_points = divmod(remaining_points, points)
        values = map(literal, (user_id, kind.value, points, uuid4(), created_at))
        await transaction.execute(
            insert(AuraEvent).from_select(
                ["id", "user_id", "kind", "points", "source_id", "created_at"],
                select(func.gen_random_uuid(), *values).select_from(
                    func.generate_series(1, entry_count)
                ),
            )
        )
