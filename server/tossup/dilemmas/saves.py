"""Saving dilemmas for later."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from tossup.core.context import Context
from tossup.dilemmas.visibility import check_dilemma_visible
from tossup.models.dilemmas import Save

_INSERT_SAVE = insert(Save).on_conflict_do_nothing()


async def save_dilemma(context: Context, *, viewer_id: UUID, dilemma_id: UUID) -> None:
    await check_dilemma_visible(context, viewer_id=viewer_id, dilemma_id=dilemma_id)
    await context.execute(
        _INSERT_SAVE, {"dilemma_id": dilemma_id, "user_id": viewer_id, "created_at": context.now}
    )


async def unsave_dilemma(context: Context, *, viewer_id: UUID, dilemma_id: UUID) -> None:
    await context.execute(
        delete(Save).where(col(Save.dilemma_id) == dilemma_id, col(Save.user_id) == viewer_id)
    )
