"""Invented conversations of the main test account."""

from dataclasses import dataclass, field
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlmodel import col

from dev.seed.media import store_seed_media
from dev.seed.seeder import Seeder
from tossup.chat.activity import mark_read
from tossup.chat.conversations import accept_request, start_conversation
from tossup.chat.message_changes import delete_message, set_reaction
from tossup.chat.schemas import ConversationCreate, MessageSend
from tossup.chat.sending import send_message
from tossup.models.dilemmas import Dilemma
from tossup.models.relationships import Follow
from tossup.relationships.follows import follow_user

MAIN_HANDLE = "nina"
HOUR, DAY = 60, 24 * 60


@dataclass(frozen=True)
class Line:
    minutes_ago: float
    sender: str
    body: str = ""
    picture: str | None = None
    dilemma_text: str | None = None
    quotes_previous: bool = False
    reactions: dict[str, str] = field(default_factory=dict)
    is_deleted: bool = False
    is_unread: bool = False


JACKET_DILEMMA = "First day at the new job. Which jacket?"
MUSIC_DILEMMA = "Learn the drums or the piano at 29?"

GROUP_LINES = [
    Line(DAY + 95, "nina", "Lake on Saturday? The forecast finally looks decent"),
    Line(DAY + 92, "theo", "In, as long as nobody makes me swim"),
    Line(DAY + 90, "omar", "This is the spot", "landscape-lake", reactions={"nina": "😍"}),
    Line(DAY + 88, "june", "There’s a train at 9:40"),
    Line(DAY + 87, "june", "I’ll bring pastries", reactions={"theo": "❤️", "omar": "❤️"}),
    Line(9, "mara_k", dilemma_text=JACKET_DILEMMA),
    Line(7, "june", "navy, obviously", reactions={"theo": "😂", "nina": "😂"}),
    Line(6, "nina", "Rust has more personality though", quotes_previous=True),
    Line(4, "omar", "Neither", is_deleted=True),
    Line(2, "omar", "Wear both", is_unread=True),
    Line(1, "june", "Omar, that’s your answer to everything", is_unread=True),
]
DIRECT_LINES = {
    "mara_k": [
        Line(2 * DAY, "mara_k", "I got the job!!", reactions={"nina": "🎉"}),
        Line(2 * DAY - 2, "nina", picture="gif-confetti"),
        Line(2 * DAY - 3, "nina", "Knew it. When do you start?"),
        Line(2 * DAY - 6, "mara_k", "Monday, and I have nothing to wear"),
        Line(12, "mara_k", dilemma_text=JACKET_DILEMMA, is_unread=True),
    ],
    "theo": [
        Line(80, "theo", "Be honest", dilemma_text=MUSIC_DILEMMA),
        Line(74, "nina", "You live above a yoga studio, Theo"),
        Line(70, "theo", "So that’s a maybe on the drums", quotes_previous=True),
    ],
    "omar": [
        Line(DAY + 200, "omar", "Still on for dinner?"),
        Line(DAY + 190, "nina", "see you at eight", reactions={"omar": "👍"}),
    ],
    "june": [
        Line(3 * DAY + 20, "nina", "Did the bakery have any left?"),
        Line(3 * DAY, "june", "Wrong chat, sorry", is_deleted=True),
    ],
}
REQUEST_MESSAGES = [
    (3 * HOUR, "Hi! I voted on your dilemma and now I need to know what you picked", None),
    (DAY, "Saw that you like plants. Is this one happy?", "plant-monstera"),
]


async def seed_chats(seeder: Seeder) -> None:
    group_handles = sorted({line.sender for line in GROUP_LINES} - {MAIN_HANDLE})
    group_id = await _create_accepted_chat(seeder, group_handles, name="Weekend crew")
    await _send_lines(seeder, group_id, GROUP_LINES)
    for handle, lines in DIRECT_LINES.items():
        await _send_lines(seeder, await _create_accepted_chat(seeder, [handle]), lines)
    await _seed_requests(seeder)


async def _create_accepted_chat(
    seeder: Seeder, handles: list[str], name: str | None = None
) -> UUID:
    owner_id = seeder.user_ids[MAIN_HANDLE]
    member_ids = [seeder.user_ids[handle] for handle in handles]
    async with seeder.create_context(hours_ago=7 * 24).begin() as transaction:
        for member_id in member_ids:
            await follow_user(transaction, follower_id=owner_id, followee_id=member_id)
        conversation_id = await start_conversation(
            transaction,
            viewer_id=owner_id,
            body=ConversationCreate(member_ids=member_ids, name=name),
        )
        for member_id in member_ids:
            await accept_request(transaction, viewer_id=member_id, conversation_id=conversation_id)
    return conversation_id


async def _seed_requests(seeder: Seeder) -> None:
    recipient_id = seeder.user_ids[MAIN_HANDLE]
    context = seeder.create_context(hours_ago=2 * 24)
    result = await context.execute(
        select(col(Follow.followee_id)).where(col(Follow.follower_id) == recipient_id)
    )
    excluded_ids = {recipient_id, *result.scalars()}
    handles = [handle for handle, user_id in seeder.user_ids.items() if user_id not in excluded_ids]
    for handle, (minutes_ago, body, picture) in zip(handles[::-1], REQUEST_MESSAGES, strict=False):
        async with context.begin() as transaction:
            conversation_id = await start_conversation(
                transaction,
                viewer_id=seeder.user_ids[handle],
                body=ConversationCreate(member_ids=[recipient_id]),
            )
        line = Line(minutes_ago, handle, body, picture, is_unread=True)
        await _send_lines(seeder, conversation_id, [line])


async def _send_lines(seeder: Seeder, conversation_id: UUID, lines: list[Line]) -> None:
    previous_id = None
    last_read_sequence = 0
    for line in lines:
        context = seeder.create_context(hours_ago=line.minutes_ago / HOUR)
        sender_id = seeder.user_ids[line.sender]
        draft = MessageSend(
            conversation_id=conversation_id,
            idempotency_key=uuid4(),
            body=line.body,
            quoted_id=previous_id if line.quotes_previous else None,
        )
        if line.picture:
            draft.media_id = await store_seed_media(context, user_id=sender_id, name=line.picture)
        if line.dilemma_text:
            select_id = select(col(Dilemma.id)).where(col(Dilemma.text) == line.dilemma_text)
            draft.dilemma_id = (await context.execute(select_id)).scalar_one()
        message = await send_message(context, sender_id=sender_id, draft=draft)

        async with context.begin() as transaction:
            for handle, emoji in line.reactions.items():
                await set_reaction(
                    transaction,
                    viewer_id=seeder.user_ids[handle],
                    message_id=message.id,
                    emoji=emoji,
                )
            if line.is_deleted:
                await delete_message(transaction, viewer_id=sender_id, message_id=message.id)
        previous_id = message.id
        if not line.is_unread:
            last_read_sequence = message.sequence

    for handle in {MAIN_HANDLE, *(line.sender for line in lines)}:
        await mark_read(
            seeder.create_context(),
            viewer_id=seeder.user_ids[handle],
            conversation_id=conversation_id,
            sequence=last_read_sequence if handle == MAIN_HANDLE else len(lines),
        )
