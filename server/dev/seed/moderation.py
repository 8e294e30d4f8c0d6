"""Invented reports: an open one of each kind, and one that a moderator has resolved."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

from dev.seed.media import store_seed_media
from dev.seed.seeder import Seeder
from tossup.chat.conversations import start_conversation
from tossup.chat.schemas import ConversationCreate, MessageSend
from tossup.chat.sending import send_message
from tossup.comments.posting import create_comment
from tossup.comments.schemas import CommentCreate
from tossup.dilemmas.creation import create_dilemma
from tossup.dilemmas.schemas import DilemmaCreate
from tossup.models.moderation import ActionKind, ReportReason, TargetKind
from tossup.moderation.actions import apply_action
from tossup.moderation.reports import create_report
from tossup.moderation.schemas import ActionRequest, ReportRequest, Target


async def seed_reports(seeder: Seeder) -> None:
    await _seed_resolved_report(seeder)

    advertisement = await _post_dilemma(
        seeder,
        "ben_o",
        text="Designer sneakers, 90% off, today only! Message me to order. Which pair?",
        labels=["White", "Red"],
        media_names=["sneakers-white", "sneakers-red"],
    )
    await _report(
        seeder, advertisement, "tess", ReportReason.SPAM, "Asks for card details.", hours_ago=20
    )
    await _report(seeder, advertisement, "ravi", ReportReason.SPAM, None, hours_ago=18)
    await _report(
        seeder, advertisement, "maya", ReportReason.OTHER, "These look fake.", hours_ago=9
    )

    comment = await _post_comment(seeder, advertisement.target_id)
    await _report(seeder, comment, "tess", ReportReason.HARASSMENT, None, hours_ago=6)

    message = await _send_unwanted_message(seeder)
    note = "I’ve already asked him to stop."
    await _report(seeder, message, "clara_m", ReportReason.HARASSMENT, note, hours_ago=3)

    user = Target(target_kind=TargetKind.USER, target_id=seeder.user_ids["noah_b"])
    await _report(seeder, user, "pavel", ReportReason.UNDERAGE, "Told me he is 14.", hours_ago=1)


async def _seed_resolved_report(seeder: Seeder) -> None:
    dilemma = await _post_dilemma(
        seeder, "ben_o", text="Rate my flatmate’s looks. Be brutal.", labels=["Hot", "Not"]
    )
    await _report(seeder, dilemma, "freya", ReportReason.HARASSMENT, None, hours_ago=29)
    body = ActionRequest(**dilemma.model_dump(), action=ActionKind.HIDE)
    async with seeder.create_context(hours_ago=28).begin() as transaction:
        await apply_action(transaction, moderator_id=seeder.user_ids["robin"], body=body)


async def _post_dilemma(
    seeder: Seeder, handle: str, *, text: str, labels: list[str], media_names: Sequence[str] = ()
) -> Target:
    """The dilemma has already closed, which keeps it out of the feeds."""
    context, author_id = seeder.create_context(hours_ago=30), seeder.user_ids[handle]
    fields: dict[str, Any] = {
        "text": text,
        "options": [{"label": label} for label in labels],
        "duration_hours": 24,
        "media_ids": [
            await store_seed_media(context, user_id=author_id, name=name) for name in media_names
        ],
        "idempotency_key": uuid4(),
    }
    card = await create_dilemma(context, author_id=author_id, body=DilemmaCreate(**fields))
    return Target(target_kind=TargetKind.DILEMMA, target_id=card.id)


async def _post_comment(seeder: Seeder, dilemma_id: UUID) -> Target:
    body = CommentCreate(text="Only a complete idiot would buy these.", idempotency_key=uuid4())
    async with seeder.create_context(hours_ago=7).begin() as transaction:
        comment_id = await create_comment(
            transaction, author_id=seeder.user_ids["alex_q"], dilemma_id=dilemma_id, body=body
        )
    return Target(target_kind=TargetKind.COMMENT, target_id=comment_id)


async def _send_unwanted_message(seeder: Seeder) -> Target:
    context, sender_id = seeder.create_context(hours_ago=4), seeder.user_ids["ben_o"]
    body = ConversationCreate(member_ids=[seeder.user_ids["clara_m"]])
    async with context.begin() as transaction:
        conversation_id = await start_conversation(transaction, viewer_id=sender_id, body=body)
    draft = MessageSend(
        conversation_id=conversation_id,
        body="Why aren’t you answering? I’ll keep writing until you do.",
        idempotency_key=uuid4(),
    )
    message = await send_message(context, sender_id=sender_id, draft=draft)
    return Target(target_kind=TargetKind.MESSAGE, target_id=message.id)


async def _report(
    seeder: Seeder,
    target: Target,
    handle: str,
    reason: ReportReason,
    note: str | None,
    *,
    hours_ago: float,
) -> None:
    body = ReportRequest(**target.model_dump(), reason=reason, note=note)
    async with seeder.create_context(hours_ago=hours_ago).begin() as transaction:
        await create_report(transaction, reporter_id=seeder.user_ids[handle], body=body)
