"""Invented follows."""

from dev.seed.seeder import Seeder
from tossup.relationships.follows import follow_user

FOLLOWEES_BY_HANDLE = {
    "nina": ["theo", "mara_k", "june", "omar", "ines", "kofi", "sana", "leo"],
    "theo": ["nina", "mara_k", "june", "omar", "kofi", "priya"],
    "mara_k": ["nina", "theo", "june", "ines", "zoe"],
    "june": ["nina", "theo", "mara_k", "ines", "yuki_t"],
    "omar": ["nina", "theo", "kofi", "mateo"],
    "ines": ["nina", "june", "yuki_t", "lucia"],
    "kofi": ["nina", "theo", "omar", "priya"],
    "sana": ["nina", "mara_k", "amara"],
    "leo": ["nina", "theo", "jonas"],
    "robin": ["nina", "theo", "june"],
}
POPULAR_HANDLES = ["ines", "kofi", "sana", "theo", "june", "nina", "mara_k"]


async def seed_follows(seeder: Seeder) -> None:
    user_ids = seeder.user_ids
    for index, handle in enumerate(user_ids):
        followees = FOLLOWEES_BY_HANDLE.get(handle) or seeder.random.sample(POPULAR_HANDLES, 2)
        context = seeder.create_context(hours_ago=20 * (len(user_ids) - index))
        async with context.begin() as transaction:
            for followee in followees:
                await follow_user(
                    transaction, follower_id=user_ids[handle], followee_id=user_ids[followee]
                )
