"""Selection of an encoder by a file's content, and the threads that run it."""

import asyncio
import os
import re
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO

from tossup.core.errors import PayloadTooLargeError
from tossup.media.encoding import EncodedMedia
from tossup.media.errors import UnsupportedMediaError
from tossup.media.images import encode_image
from tossup.media.limits import MAX_IMAGE_BYTES, MAX_VIDEO_BYTES, MEGABYTE
from tossup.media.videos import encode_video

_SIGNATURE_LENGTH = 12


@dataclass(frozen=True, kw_only=True)
class _Pipeline:
    description: str
    signature: re.Pattern[bytes]
    max_bytes: int
    encode: Callable[[BinaryIO, Path], EncodedMedia]
    executor: ThreadPoolExecutor
    """Bounds the concurrency. Each pipeline has its own, so that no photo waits for a video."""


# HEIC comes first because it shares the `ftyp` box with MP4.
_PIPELINES = (
    _Pipeline(
        description="A photo or GIF",
        signature=re.compile(
            rb"\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftyp(he[iv][cxms]|mif1|msf1)", re.DOTALL
        ),
        max_bytes=MAX_IMAGE_BYTES,
        encode=encode_image,
        executor=ThreadPoolExecutor(max_workers=3, thread_name_prefix="image-encoder"),
    ),
    _Pipeline(
        description="A video",
        signature=re.compile(rb".{4}(ftyp|moov|mdat|wide)", re.DOTALL),
        max_bytes=MAX_VIDEO_BYTES,
        encode=encode_video,
        executor=ThreadPoolExecutor(max_workers=2, thread_name_prefix="video-encoder"),
    ),
)


def _select_pipeline(source: BinaryIO) -> _Pipeline:
    signature = source.read(_SIGNATURE_LENGTH)
    byte_count = source.seek(0, os.SEEK_END)
    source.seek(0)
    for pipeline in _PIPELINES:
        if pipeline.signature.match(signature):
            if byte_count > pipeline.max_bytes:
                raise PayloadTooLargeError(
                    f"{pipeline.description} must be at most {pipeline.max_bytes // MEGABYTE} MB; "
                    f"got {byte_count} bytes"
                )
            return pipeline
    raise UnsupportedMediaError


async def encode_media(source: BinaryIO, output_directory: Path) -> EncodedMedia:
    """Re-encode `source` into `output_directory`, off the event loop."""
    pipeline = await asyncio.to_thread(_select_pipeline, source)
    return await asyncio.get_running_loop().run_in_executor(
        pipeline.executor, pipeline.encode, source, output_directory
    )
