from uuid import UUID

from tossup.core.schemas import Schema
from tossup.models.media import MediaKind


class MediaItem(Schema):
    """An uploaded photo, GIF or video. Its URLs are paths on this server."""

    id: UUID
    kind: MediaKind
    url: str
    thumbnail_url: str
    """A still JPEG for lists, which is also a video's poster."""
    width: int
    height: int
    duration_sec: float | None
