"""What the image and video encoders share."""

from dataclasses import dataclass

from tossup.models.media import MediaKind


@dataclass(frozen=True)
class EncodedMedia:
    """The properties of an encoder's main output file."""

    kind: MediaKind
    width: int
    height: int
    duration_sec: float | None = None


def scale_to_fit(size: tuple[int, int], max_side: int) -> tuple[int, int]:
    """Return `size` reduced, never enlarged, so that neither side exceeds `max_side`."""
    scale = min(1, max_side / max(size))
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))
