"""Reads a report's target as the reporter sees it."""

from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import aliased
from sqlmodel import col

from tossup.access.predicates import is_comment_visible, is_dilemma_visible, is_user_visible
from tossup.chat.message_queries import get_readable_message
from tossup.core.context import Context
from tossup.core.errors import NotFoundError
from tossup.dilemmas.cards import get_card
from tossup.media.lifecycle import (
    StoredMedia,
    list_stored_media,
    match_avatar,
    match_dilemma,
    match_id,
)
from tossup.models.comments import Comment
from tossup.models.dilemmas import Dilemma
from tossup.models.moderation import TargetKind
from tossup.models.users import User
from tossup.moderation.schemas import Target, TargetSnapshot


@dataclass(frozen=True)
class LiveTarget:
    author_id: UUID
    snapshot: TargetSnapshot
    """Its `media` is empty until the files of `stored_media` have been copied."""
    stored_media: Sequence[StoredMedia] = ()


async def load_live_target(context: Context, target: Target, *, viewer_id: UUID) -> LiveTarget:
    """Raise `NotFoundError` unless the viewer may see `target`."""
    load = {
        TargetKind.DILEMMA: _load_dilemma,
        TargetKind.COMMENT: _load_comment,
        TargetKind.MESSAGE: _load_message,
        TargetKind.USER: _load_user,
    }[target.target_kind]
    return await load(context, viewer_id, target.target_id)


async def _load_dilemma(context: Context, viewer_id: UUID, dilemma_id: UUID) -> LiveTarget:
    card = await get_card(context, viewer_id=viewer_id, dilemma_id=dilemma_id)
    snapshot = TargetSnapshot(
        author_handle=card.author.handle,
        author_display_name=card.author.display_name,
        text=card.text,
        options=[option.label for option in card.options],
        tags=card.tags,
        outcome_note=card.outcome.note if card.outcome else None,
    )
    stored_media = await list_stored_media(context, match_dilemma(dilemma_id))
    return LiveTarget(card.author.id, snapshot, stored_media)


async def _load_comment(context: Context, viewer_id: UUID, comment_id: UUID) -> LiveTarget:
    dilemma_author = aliased(User)
    result = await context.execute(
        select(
            col(Comment.author_id),
            col(Comment.text),
            col(User.handle).label("author_handle"),
            col(User.display_name).label("author_display_name"),
            col(Dilemma.text).label("dilemma_text"),
        )
        .join_from(Comment, User, col(User.id) == Comment.author_id)
        .join(Dilemma, col(Dilemma.id) == Comment.dilemma_id)
        .join(dilemma_author, col(dilemma_author.id) == Dilemma.author_id)
        .where(
            col(Comment.id) == comment_id,
            is_comment_visible(Comment, User),
            is_dilemma_visible(Dilemma, dilemma_author),
        ),
        {"viewer_id": viewer_id},
    )
    row = result.mappings().first()
    if row is None:
        raise NotFoundError
    return LiveTarget(row["author_id"], TargetSnapshot.model_validate(dict(row)))


async def _load_message(context: Context, viewer_id: UUID, message_id: UUID) -> LiveTarget:
    """The snapshot leaves out a quoted message, which nobody has reported."""
    message = await get_readable_message(context, viewer_id=viewer_id, message_id=message_id)
    assert message.sender, "A readable message has a visible sender"
    snapshot = TargetSnapshot(
        author_handle=message.sender.handle,
        author_display_name=message.sender.display_name,
        text=message.body,
    )
    if message.dilemma_id:
        with suppress(NotFoundError):
            card = await get_card(context, viewer_id=viewer_id, dilemma_id=message.dilemma_id)
            snapshot.dilemma_text = card.text
    media_filter = match_id(message.media.id if message.media else None)
    return LiveTarget(message.sender.id, snapshot, await list_stored_media(context, media_filter))


async def _load_user(context: Context, viewer_id: UUID, user_id: UUID) -> LiveTarget:
    result = await context.execute(
        select(col(User.handle), col(User.display_name), col(User.bio)).where(
            col(User.id) == user_id, is_user_visible(User)
        ),
        {"viewer_id": viewer_id},
    )
    user = result.first()
    if user is None:
        raise NotFoundError
    snapshot = TargetSnapshot(
        author_handle=user.handle, author_display_name=user.display_name, text=user.bio
    )
    return LiveTarget(user_id, snapshot, await list_stored_media(context, match_avatar(user_id)))
