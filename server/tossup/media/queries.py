"""JSON columns through which other resources embed their media. Hidden media are omitted."""

from typing import Any

from sqlalchemy import JSON, ColumnElement, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased
from sqlmodel import col

from tossup.core.sql import EMPTY_JSON_ARRAY, build_json_object
from tossup.media.schemas import MediaItem
from tossup.models.media import Media


def _build_item_json(media: type[Media]) -> ColumnElement[Any]:
    return build_json_object(**{name: getattr(media, name) for name in MediaItem.model_fields})


def build_dilemma_media_json(dilemma_id: Any) -> ColumnElement[Any]:
    """Select the ordered list of `MediaItem` that the dilemma in column `dilemma_id` holds."""
    media = aliased(Media)
    items = func.json_agg(aggregate_order_by(_build_item_json(media), col(media.position)))
    return (
        select(func.coalesce(items, EMPTY_JSON_ARRAY, type_=JSON))
        .where(col(media.dilemma_id) == dilemma_id, ~col(media.is_hidden))
        .correlate_except(media)
        .scalar_subquery()
    )


def build_single_media_json(media_id: Any) -> ColumnElement[Any]:
    """Select the `MediaItem` whose id is in column `media_id`, or null."""
    media = aliased(Media)
    return (
        select(_build_item_json(media))
        .where(col(media.id) == media_id, ~col(media.is_hidden))
        .correlate_except(media)
        .scalar_subquery()
    )
