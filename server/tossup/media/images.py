"""Re-encoding of photos and animations. The output holds pixels and no metadata."""

import struct
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from io import BytesIO
from pathlib import Path
from typing import BinaryIO

from PIL import Image, ImageCms, ImageOps, ImageSequence
from pillow_heif import register_heif_opener

from tossup.media.encoding import EncodedMedia, scale_to_fit
from tossup.media.errors import CorruptMediaError, TooManyFramesError, TooManyPixelsError
from tossup.media.limits import MAX_GIF_FRAMES, MAX_GIF_TOTAL_PIXELS, MAX_IMAGE_PIXELS
from tossup.media.storage import FileName
from tossup.models.media import MediaKind

register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)

# Just under half of a 12-megapixel photo's long side, which JPEG can decode at half scale.
PHOTO_MAX_SIDE = 2000
THUMBNAIL_MAX_SIDE = 960
GIF_MAX_SIDE = 480
AVATAR_SIDE = 320

_JPEG_QUALITY = 85
_DEFAULT_FRAME_DURATION_MS = 100
_INPUT_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "HEIF")
# The additional frames of a JPEG or HEIC file are previews or gain maps.
_ANIMATED_FORMATS = ("GIF", "WEBP", "PNG")
_DECODER_ERRORS = (
    OSError,
    EOFError,
    ValueError,
    SyntaxError,
    IndexError,
    RuntimeError,
    struct.error,
)


@contextmanager
def _convert_decoder_errors() -> Iterator[None]:
    try:
        yield
    except Image.DecompressionBombError:
        raise TooManyPixelsError from None
    except _DECODER_ERRORS:
        raise CorruptMediaError from None


def _check_pixel_count(image: Image.Image, frame_count: int) -> None:
    pixel_count = image.width * image.height
    if pixel_count > MAX_IMAGE_PIXELS:
        raise TooManyPixelsError
    if pixel_count * frame_count > MAX_GIF_TOTAL_PIXELS:
        raise TooManyPixelsError(
            f"A GIF must have at most {MAX_GIF_TOTAL_PIXELS} pixels over all of its frames"
        )


def _resize_to_fit(image: Image.Image, max_side: int) -> Image.Image:
    return image.resize(scale_to_fit(image.size, max_side), reducing_gap=3)


def _render_frame(frame: Image.Image, max_side: int) -> Image.Image:
    """Return `frame` as opaque sRGB within `max_side`, with transparency over white."""
    icc_profile = frame.info.get("icc_profile")
    if frame.mode == "I;16":
        # `convert` clips 16-bit values instead of scaling them.
        frame = frame.point(lambda value: value / 257)
    has_alpha = frame.has_transparency_data
    resized = _resize_to_fit(frame.convert("RGBA" if has_alpha else "RGB"), max_side)

    # A new image inherits no metadata.
    rendered = Image.new("RGB", resized.size, "white")
    rendered.paste(resized, mask=resized if has_alpha else None)
    if icc_profile:
        # A profile that is invalid or not RGB leaves the colours as decoded.
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            ImageCms.profileToProfile(rendered, BytesIO(icc_profile), srgb_profile, inPlace=True)
        rendered.info.clear()
    return rendered


def _decode_photo(image: Image.Image) -> Image.Image:
    _check_pixel_count(image, 1)
    image.draft("RGB", scale_to_fit(image.size, PHOTO_MAX_SIDE))
    ImageOps.exif_transpose(image, in_place=True)
    return _render_frame(image, PHOTO_MAX_SIDE)


def _decode_animation(image: Image.Image, frame_count: int) -> list[Image.Image]:
    if frame_count > MAX_GIF_FRAMES:
        raise TooManyFramesError
    frames = []
    for frame in ImageSequence.Iterator(image):
        # A later GIF frame can enlarge the canvas.
        _check_pixel_count(frame, frame_count)
        rendered = _render_frame(frame, GIF_MAX_SIDE)
        # Median cut is exact for up to 256 colours, and too slow for more.
        method = Image.Quantize.MEDIANCUT if rendered.getcolors(256) else Image.Quantize.FASTOCTREE
        quantized = rendered.quantize(method=method)
        quantized.info["duration"] = frame.info.get("duration") or _DEFAULT_FRAME_DURATION_MS
        frames.append(quantized)
    return frames


def write_thumbnail(image: Image.Image, output_directory: Path) -> None:
    thumbnail = _resize_to_fit(image, THUMBNAIL_MAX_SIDE)
    thumbnail.save(output_directory / FileName.THUMBNAIL, quality=_JPEG_QUALITY)


def _write_previews(image: Image.Image, output_directory: Path) -> None:
    write_thumbnail(image, output_directory)
    avatar = ImageOps.fit(image, (AVATAR_SIDE, AVATAR_SIDE))
    avatar.save(output_directory / FileName.AVATAR, quality=_JPEG_QUALITY)


def encode_image(source: BinaryIO, output_directory: Path) -> EncodedMedia:
    """Write a still image as JPEG or an animated one as GIF, with its previews."""
    with _convert_decoder_errors():
        image = Image.open(source, formats=_INPUT_FORMATS)
        frame_count = getattr(image, "n_frames", 1) if image.format in _ANIMATED_FORMATS else 1
        first_frame, *other_frames = (
            _decode_animation(image, frame_count) if frame_count > 1 else [_decode_photo(image)]
        )

    _write_previews(first_frame.convert("RGB"), output_directory)
    if other_frames:
        first_frame.save(
            output_directory / FileName.GIF,
            save_all=True,
            append_images=other_frames,
            duration=[frame.info["duration"] for frame in (first_frame, *other_frames)],
            loop=0,
        )
        return EncodedMedia(MediaKind.GIF, *first_frame.size)
    first_frame.save(output_directory / FileName.PHOTO, quality=_JPEG_QUALITY)
    return EncodedMedia(MediaKind.PHOTO, *first_frame.size)
