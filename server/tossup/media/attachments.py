"""Attachment of a user's own uploads to a dilemma, message or avatar. An upload has one parent."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select, update
from sqlmodel import col

from tossup.core.context import Transaction
from tossup.core.errors import create_field_error
from tossup.media.errors import MediaNotFoundError
from tossup.media.lifecycle import delete_media, match_avatar
from tossup.media.storage import FileName, build_url
from tossup.models.base import UUID_ARRAY
from tossup.models.media import Media, MediaKind, MediaUsage
from tossup.models.users import User

_MEDIA_IDS = bindparam("media_ids", type_=UUID_ARRAY)
_ATTACH = (
    update(Media)
    .where(
        col(Media.id) == any_(_MEDIA_IDS),
        col(Media.uploader_id) == bindparam("user_id"),
        col(Media.usage) == MediaUsage.UNATTACHED,
    )
    .values(
        usage=bindparam("new_usage"),
        dilemma_id=bindparam("new_dilemma_id"),
        position=func.array_position(_MEDIA_IDS, col(Media.id)) - 1,
    )
    .returning(col(Media.id), col(Media.kind))
)


async def _attach_media(
    transaction: Transaction,
    user_id: UUID,
    media_ids: Sequence[UUID],
    usage: MediaUsage,
    dilemma_id: UUID | None = None,
) -> dict[UUID, MediaKind]:
    result = await transaction.execute(
        _ATTACH,
        {
            "media_ids": list(media_ids),
            "user_id": user_id,
            "new_usage": usage,
            "new_dilemma_id": dilemma_id,
        },
    )
    kinds_by_id = {row.id: row.kind for row in result}
    if len(kinds_by_id) != len(media_ids):
        raise MediaNotFoundError
    return kinds_by_id


async def _attach_image(
    transaction: Transaction, user_id: UUID, media_id: UUID, usage: MediaUsage, *, field: str
) -> None:
    kind = (await _attach_media(transaction, user_id, [media_id], usage))[media_id]
    if kind is MediaKind.VIDEO:
        raise create_field_error(field, "invalid_media_kind", "must be a photo or GIF")


async def attach_to_dilemma(
    transaction: Transaction, *, user_id: UUID, dilemma_id: UUID, media_ids: Sequence[UUID]
) -> dict[UUID, MediaKind]:
    """Attach photos and GIFs in the order of `media_ids`, or one video. Return each one's kind."""
    if not media_ids:
        return {}
    if len(set(media_ids)) != len(media_ids):
        raise create_field_error("mediaIds", "duplicate", "must not contain duplicates")
    kinds_by_id = await _attach_media(
        transaction, user_id, media_ids, MediaUsage.DILEMMA, dilemma_id
    )
    if len(media_ids) > 1 and MediaKind.VIDEO in kinds_by_id.values():
        raise create_field_error("mediaIds", "invalid_media_kind", "must be photos or one video")
    return kinds_by_id


async def attach_to_message(transaction: Transaction, *, user_id: UUID, media_id: UUID) -> None:
    await _attach_image(transaction, user_id, media_id, MediaUsage.MESSAGE, field="mediaId")


async def set_avatar(transaction: Transaction, *, user_id: UUID, media_id: UUID | None) -> None:
    """Replace the user's avatar and delete the previous one. `media_id=None` removes it."""
    avatar_url = build_url(media_id, FileName.AVATAR) if media_id else None
    is_user = col(User.id) == user_id
    # The row lock serializes concurrent replacements, each of which must see the other's avatar.
    current = await transaction.execute(
        select(col(User.avatar_url)).where(is_user).with_for_update(key_share=True)
    )
    if current.scalar_one() == avatar_url:
        return
    await delete_media(transaction, match_avatar(user_id))
    if media_id:
        await _attach_image(
            transaction, user_id, media_id, MediaUsage.AVATAR, field="avatarMediaId"
        )
    await transaction.execute(update(User).where(is_user).values(avatar_url=avatar_url))
