"""Copies of reported files, in `evidence/<case id>/<media id>/` of the media directory.

The reports of one case share each copy. Callers hold the case's row lock while they write.
"""

import shutil
from collections.abc import Collection, Sequence
from pathlib import Path
from uuid import UUID

from tossup.core.settings import Settings
from tossup.media.lifecycle import StoredMedia
from tossup.media.schemas import MediaItem
from tossup.media.storage import FileName, remove_directories


def _get_case_directory(settings: Settings, case_id: UUID) -> Path:
    return settings.media_directory / "evidence" / str(case_id)


def get_evidence_path(
    settings: Settings, case_id: UUID, media_id: UUID, file_name: FileName
) -> Path:
    return _get_case_directory(settings, case_id) / str(media_id) / file_name


def copy_evidence(
    settings: Settings, case_id: UUID, stored_media: Sequence[StoredMedia]
) -> list[MediaItem]:
    """Return `stored_media` with the URLs of the copies. A failure leaves no new copy."""
    case_directory = _get_case_directory(settings, case_id)
    sources_by_destination = {
        case_directory / str(media.item.id): media.path.parent for media in stored_media
    }
    new_directories = [path for path in sources_by_destination if not path.exists()]
    try:
        for directory in new_directories:
            shutil.copytree(sources_by_destination[directory], directory)
    except OSError:
        remove_directories(new_directories)
        raise
    return [_build_evidence_item(case_id, media) for media in stored_media]


def remove_evidence(
    settings: Settings, case_id: UUID, *, except_media_ids: Collection[str]
) -> None:
    case_directory = _get_case_directory(settings, case_id)
    if except_media_ids:
        remove_directories(
            path for path in case_directory.glob("*") if path.name not in except_media_ids
        )
    else:
        remove_directories([case_directory])


def _build_evidence_item(case_id: UUID, media: StoredMedia) -> MediaItem:
    url_prefix = f"/moderation/cases/{case_id}/media/{media.item.id}"
    return media.item.model_copy(
        update={
            "url": f"{url_prefix}/{media.path.name}",
            "thumbnail_url": f"{url_prefix}/{media.thumbnail_path.name}",
        }
    )
