"""Re-encoding of a video as upright 8-bit H.264 and AAC, with none of the source's metadata."""

from collections.abc import Iterator
from contextlib import suppress
from fractions import Fraction
from pathlib import Path
from typing import BinaryIO

import av
from av.container import OutputContainer
from av.filter import Graph
from av.video.frame import PictureType
from av.video.reformatter import ColorTrc

from tossup.media.encoding import EncodedMedia, scale_to_fit
from tossup.media.errors import CorruptMediaError
from tossup.media.images import write_thumbnail
from tossup.media.storage import FileName
from tossup.media.video_input import VideoInput, check_duration, open_video
from tossup.models.media import MediaKind

VIDEO_MAX_SIDE = 1280

_MIN_FRAME_RATE = Fraction(24)
_MAX_FRAME_RATE = Fraction(30)
_POSTER_TIME_SECONDS = 0.5
_AUDIO_SAMPLE_RATE = 44_100
_X264_OPTIONS = {
    "preset": "superfast",
    "crf": "24",
    "maxrate": "3M",
    "bufsize": "6M",
    # Frequent key frames keep scrubbing responsive.
    "g": "30",
}
_HDR_TRANSFERS = (ColorTrc.SMPTE2084, ColorTrc.ARIB_STD_B67)
_HDR_TO_SDR_OPTIONS = ":out_color_matrix=bt709:out_primaries=bt709:out_transfer=bt709"
# By counterclockwise rotation in degrees.
_ROTATION_FILTERS: dict[int, list[tuple[str, str | None]]] = {
    90: [("transpose", "cclock")],
    180: [("hflip", None), ("vflip", None)],
    270: [("transpose", "clock")],
}


class _VideoTrack:
    """Scales, rotates and encodes frames at a constant frame rate."""

    def __init__(
        self, output: OutputContainer, source: av.VideoStream, first_frame: av.VideoFrame
    ) -> None:
        display_width = round(first_frame.width * (source.sample_aspect_ratio or 1))
        size = scale_to_fit((display_width, first_frame.height), VIDEO_MAX_SIDE)
        # 4:2:0 chroma subsampling requires even dimensions.
        width, height = (max(2, side - side % 2) for side in size)
        rotation = first_frame.rotation % 360
        source_rate = Fraction(str(source.guessed_rate or 0))
        frame_rate = min(max(source_rate, _MIN_FRAME_RATE), _MAX_FRAME_RATE)
        is_hdr = first_frame.color_trc in _HDR_TRANSFERS

        filters: list[tuple[str, str | None]] = [
            ("fps", str(frame_rate)),
            ("scale", f"{width}:{height}:out_range=tv{_HDR_TO_SDR_OPTIONS if is_hdr else ''}"),
            ("format", "yuv420p"),
            *_ROTATION_FILTERS.get(rotation, []),
        ]
        self._graph = Graph()
        self._graph.link_nodes(
            self._graph.add_buffer(template=source),
            *(self._graph.add(name, arguments) for name, arguments in filters),
            self._graph.add("buffersink"),
        ).configure()

        self._output = output
        self._frame_rate = frame_rate
        self._frame_count = 0
        self.poster_frame: av.VideoFrame | None = None
        self._stream = output.add_stream("libx264", rate=self._frame_rate, options=_X264_OPTIONS)
        encoder = self._stream.cctx
        encoder.width, encoder.height = (
            (height, width) if rotation in (90, 270) else (width, height)
        )
        encoder.thread_type = "FRAME"
        for name in ("colorspace", "color_primaries", "color_trc"):
            # BT.709 has the value 1 in all three enumerations.
            setattr(encoder, name, 1 if is_hdr else getattr(first_frame, name))

    @property
    def duration_seconds(self) -> float:
        return float(self._frame_count / self._frame_rate)

    def _pull_frames(self) -> Iterator[av.VideoFrame]:
        with suppress(av.BlockingIOError, av.EOFError):
            while True:
                yield self._graph.vpull()

    def write_frame(self, source_frame: av.VideoFrame | None) -> None:
        """`None` flushes the filters and the encoder."""
        self._graph.vpush(source_frame)
        for frame in self._pull_frames():
            if self.duration_seconds <= _POSTER_TIME_SECONDS:
                self.poster_frame = frame
            # Otherwise the encoder would copy the source's frame types.
            frame.pict_type = PictureType.NONE
            self._frame_count += 1
            # The `fps` filter fills a gap in the timestamps, however long, with copies of a frame.
            check_duration(self.duration_seconds)
            self._output.mux(self._stream.encode(frame))
        if source_frame is None:
            self._output.mux(self._stream.encode())


def _transcode(source: VideoInput, first_frame: av.VideoFrame, path: Path) -> _VideoTrack:
    with av.open(path, "w", options={"movflags": "faststart"}) as output:
        video = _VideoTrack(output, source.video, first_frame)
        audio = output.add_stream("aac", rate=_AUDIO_SAMPLE_RATE) if source.audio else None
        for frame in source.decode_frames():
            if isinstance(frame, av.VideoFrame):
                video.write_frame(frame)
            elif audio:
                output.mux(audio.encode(frame))
        video.write_frame(None)
        if audio:
            output.mux(audio.encode())
    return video


def encode_video(source: BinaryIO, output_directory: Path) -> EncodedMedia:
    """Write the video and its poster."""
    # Only a decoded frame tells the rotation, which the output's header depends on.
    with open_video(source) as video_input:
        first_frame = video_input.decode_first_video_frame()
    try:
        with open_video(source) as video_input:
            video = _transcode(video_input, first_frame, output_directory / FileName.VIDEO)
    except ValueError:
        # The filters and encoders refuse invalid timestamps and changes of format.
        raise CorruptMediaError from None
    if video.poster_frame is None:
        raise CorruptMediaError

    poster = video.poster_frame.to_image()
    write_thumbnail(poster, output_directory)
    return EncodedMedia(MediaKind.VIDEO, *poster.size, round(video.duration_seconds, 2))
