"""Invented people. Those listed in dev/test-accounts.json can sign in."""

import json
from datetime import date, timedelta
from uuid import NAMESPACE_OID, uuid5

from dev.databases import SERVER_DIRECTORY
from dev.seed.seeder import Seeder
from tossup.auth.passwords import hash_password
from tossup.models.users import Gender, Role, User

TEST_ACCOUNTS_PATH = SERVER_DIRECTORY.parent / "dev" / "test-accounts.json"

WOMAN, MAN, UNDISCLOSED = Gender.WOMAN, Gender.MAN, Gender.UNDISCLOSED

# Handle, display name, gender, bio.
PEOPLE = [
    ("nina", "Nina", WOMAN, "Overthinks everything, then asks the internet."),
    ("theo", "Theo", MAN, "Can’t pick a sandwich without a referendum."),
    ("mara_k", "Mara", WOMAN, "New job, old jackets."),
    ("june", "June", WOMAN, "Strong opinions about trains and pastry."),
    ("omar", "Omar", MAN, "The answer is usually both."),
    ("ines", "Inês", WOMAN, "Architect. I will vote for the window seat."),
    ("kofi", "Kofi", MAN, "Runs slowly, cooks fast."),
    ("sana", "Sana", WOMAN, "Houseplant count: 31 and rising."),
    ("leo", "Leo", MAN, "Bass player looking for a band name."),
    ("robin", "Robin", UNDISCLOSED, "Keeps this place friendly."),
    ("yuki_t", "Yuki", WOMAN, "Film cameras and long walks."),
    ("mateo", "Mateo", MAN, "Aquí para decidir qué cenar."),
    ("priya", "Priya", WOMAN, "Spreadsheets for fun."),
    ("jonas", "Jonas", MAN, "Bikes, bread, bad puns."),
    ("amara", "Amara", WOMAN, "Med student. Votes between lectures."),
    ("felix_w", "Felix", MAN, "Will try anything once."),
    ("lucia", "Lucía", WOMAN, "Siempre con una maleta a medio hacer."),
    ("dev_p", "Dev", MAN, "Team pineapple."),
    ("hana", "Hana", WOMAN, "Ceramics on weekends."),
    ("sam_r", "Sam", UNDISCLOSED, "Mostly here for the dog names."),
    ("elif", "Elif", WOMAN, "Reads the last page first."),
    ("noah_b", "Noah", MAN, "Learning to surf, badly."),
    ("zoe", "Zoë", WOMAN, "Thrift shop regular."),
    ("tariq", "Tariq", MAN, "Five-a-side on Thursdays."),
    ("freya", "Freya", WOMAN, "Cold water, hot tea."),
    ("marco", "Marco", MAN, "Never skips dessert."),
    ("wen", "Wen", WOMAN, "Draws on napkins."),
    ("idris", "Idris", MAN, "Night owl with a morning job."),
    ("clara_m", "Clara", WOMAN, "Three half-finished scarves."),
    ("pavel", "Pavel", MAN, "Chess, mostly losing."),
    ("aisha", "Aisha", WOMAN, "Planning the next trip."),
    ("ben_o", "Ben", MAN, ""),
    ("tess", "Tess", WOMAN, "Climbs things."),
    ("ravi", "Ravi", MAN, "Home barista."),
    ("alex_q", "Alex", UNDISCLOSED, ""),
    ("maya", "Maya", WOMAN, "Says yes, then checks the calendar."),
]


async def seed_users(seeder: Seeder) -> None:
    test_accounts = json.loads(TEST_ACCOUNTS_PATH.read_text(encoding="utf-8"))
    accounts_by_handle = {account["handle"]: account for account in test_accounts}
    context = seeder.create_context(hours_ago=90 * 24)

    users = []
    for index, (handle, display_name, gender, bio) in enumerate(PEOPLE):
        account = accounts_by_handle.get(handle)
        users.append(
            User(
                id=uuid5(NAMESPACE_OID, handle),
                email=account["email"] if account else f"{handle}@example.com",
                password_hash=await hash_password(account["password"]) if account else None,
                role=Role(account["role"]) if account else Role.USER,
                handle=handle,
                display_name=display_name,
                bio=bio,
                gender=gender,
                birth_date=date(1988, 1, 1) + timedelta(days=seeder.random.randrange(20 * 365)),
                created_at=context.now + timedelta(hours=index),
            )
        )
    async with context.begin() as transaction:
        await transaction.add(*users)
    await seeder.load_user_ids()
