"""Removal of a deleted user's texts from the moderation records. Snapshots stay."""

from uuid import UUID

from sqlalchemy import update
from sqlmodel import col

from tossup.core.context import Transaction
from tossup.models.moderation import ModerationAction, ModerationCase, Report


async def erase_user_from_moderation(transaction: Transaction, user_id: UUID) -> None:
    """Erase the notes that the user wrote, and the reasons that were written about the user."""
    await transaction.execute(
        update(Report).where(col(Report.reporter_id) == user_id).values(note=None)
    )
    await transaction.execute(
        update(ModerationAction)
        .where(
            col(ModerationAction.case_id) == ModerationCase.id,
            col(ModerationCase.author_id) == user_id,
        )
        .values(reason=None)
    )
