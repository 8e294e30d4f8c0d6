"""Validation and decoding of an uploaded MP4 or MOV file."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from typing import BinaryIO

import av
from av.container import InputContainer

from tossup.media.errors import (
    CorruptMediaError,
    UnsupportedMediaError,
    VideoResolutionTooHighError,
    VideoTooLongError,
)
from tossup.media.limits import (
    MAX_VIDEO_FRAME_RATE,
    MAX_VIDEO_LONG_SIDE,
    MAX_VIDEO_SECONDS,
    MAX_VIDEO_SHORT_SIDE,
)

# A camera that stops at the limit records a few frames more.
_MAX_DURATION_SECONDS = MAX_VIDEO_SECONDS + 0.5
_VIDEO_CODECS = ("h264", "hevc")


def _check_resolution(width: int, height: int) -> None:
    if max(width, height) > MAX_VIDEO_LONG_SIDE or min(width, height) > MAX_VIDEO_SHORT_SIDE:
        raise VideoResolutionTooHighError


def _check_frame_count(frame_count: int) -> None:
    if frame_count > MAX_VIDEO_FRAME_RATE * _MAX_DURATION_SECONDS:
        raise UnsupportedMediaError(
            f"A video must have at most {MAX_VIDEO_FRAME_RATE} frames per second"
        )


def check_duration(seconds: float) -> None:
    if seconds > _MAX_DURATION_SECONDS:
        raise VideoTooLongError(
            f"A video must last at most {MAX_VIDEO_SECONDS} seconds; got {seconds:.1f}"
        )


class VideoInput:
    """The first video track of `container`, and its first audio track that has a decoder."""

    def __init__(self, container: InputContainer, byte_count: int) -> None:
        video = next(iter(container.streams.video), None)
        if video is None or not video.cctx or video.name not in _VIDEO_CODECS:
            raise UnsupportedMediaError
        self._container = container
        self.video = video
        self.audio = next((audio for audio in container.streams.audio if audio.cctx), None)

        # The headers allow a refusal before any decoding.
        _check_resolution(video.cctx.width, video.cctx.height)
        check_duration((container.duration or 0) / av.time_base)
        _check_frame_count(len(video.index_entries))
        for stream in filter(None, (self.video, self.audio)):
            if any(entry.pos + entry.size > byte_count for entry in stream.index_entries):
                raise CorruptMediaError
        video.cctx.thread_type = "AUTO"

    def decode_frames(self) -> Iterator[av.VideoFrame | av.AudioFrame]:
        """Yield the frames of both tracks. Each is checked, because the headers can be wrong."""
        video_frame_count = 0
        audio_seconds = 0.0
        try:
            for frame in self._container.decode(*filter(None, (self.video, self.audio))):
                if isinstance(frame, av.AudioFrame):
                    audio_seconds += frame.samples / frame.sample_rate
                    check_duration(audio_seconds)
                else:
                    assert isinstance(frame, av.VideoFrame)
                    video_frame_count += 1
                    _check_frame_count(video_frame_count)
                    _check_resolution(frame.width, frame.height)
                yield frame
        except av.FFmpegError:
            raise CorruptMediaError from None

    def decode_first_video_frame(self) -> av.VideoFrame:
        for frame in self.decode_frames():
            if isinstance(frame, av.VideoFrame):
                return frame
        raise CorruptMediaError


@contextmanager
def open_video(source: BinaryIO) -> Iterator[VideoInput]:
    byte_count = source.seek(0, os.SEEK_END)
    source.seek(0)
    try:
        # Without `format`, FFmpeg would also accept playlists, which refer to other files and URLs.
        container = av.open(source, "r", format="mov")
    except av.FFmpegError:
        raise CorruptMediaError from None
    with container:
        yield VideoInput(container, byte_count)
