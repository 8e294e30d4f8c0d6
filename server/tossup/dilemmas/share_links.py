"""Share links. A user has one per dilemma."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from tossup.access.predicates import is_dilemma_visible
from tossup.core.context import Context
from tossup.core.errors import NotFoundError
from tossup.dilemmas.visibility import check_dilemma_visible
from tossup.models.dilemmas import Dilemma, ShareLink
from tossup.models.users import User

# The update changes nothing, but makes RETURNING yield the existing row.
_UPSERT_LINK = (
    insert(ShareLink)
    .on_conflict_do_update(
        index_elements=["sharer_id", "dilemma_id"], set_={"created_at": ShareLink.created_at}
    )
    .returning(col(ShareLink.id))
)

SELECT_SHARED_DILEMMA = (
    select(col(Dilemma.id))
    .join_from(ShareLink, Dilemma)
    .join(User, col(User.id) == Dilemma.author_id)
    .where(col(ShareLink.id) == bindparam("share_id"), is_dilemma_visible(Dilemma, User))
)


async def get_or_create_share_link(context: Context, *, sharer_id: UUID, dilemma_id: UUID) -> UUID:
    await check_dilemma_visible(context, viewer_id=sharer_id, dilemma_id=dilemma_id)
    link = ShareLink(dilemma_id=dilemma_id, sharer_id=sharer_id, created_at=context.now)
    share_id: UUID = (await context.execute(_UPSERT_LINK, link.model_dump())).scalar_one()
    return share_id


async def get_shared_dilemma_id(context: Context, *, viewer_id: UUID, share_id: UUID) -> UUID:
    parameters = {"viewer_id": viewer_id, "share_id": share_id}
    dilemma_id: UUID | None = (await context.execute(SELECT_SHARED_DILEMMA, parameters)).scalar()
    if dilemma_id is None:
        raise NotFoundError(f"No visible dilemma has a share link with the id {share_id}")
    return dilemma_id
