from fractions import Fraction
from io import BytesIO

import av
import pytest
from av.video.reformatter import ColorPrimaries, ColorTrc

from tests.support.media import create_video, upload_media
from tests.support.pixels import download_image, find_red_quadrant

BT2020_MATRIX = 9


async def download_video(client, media):
    return av.open(BytesIO((await client.get(media["url"])).content))


@pytest.mark.parametrize(
    ("rotation", "expected_size", "expected_quadrant"),
    [
        (0, (128, 64), "top-left"),
        (-90, (64, 128), "top-right"),
        (90, (64, 128), "bottom-left"),
        (180, (128, 64), "bottom-right"),
    ],
)
async def test_rotation_is_applied_to_the_frames_and_the_poster(
    user, client, rotation, expected_size, expected_quadrant
):
    media = await upload_media(user, create_video(size=(128, 64), rotation=rotation))

    frame = next((await download_video(client, media)).decode(video=0))
    poster = await download_image(client, media["thumbnailUrl"])
    assert (media["width"], media["height"]) == (frame.width, frame.height) == expected_size
    assert (frame.rotation, poster.size) == (0, expected_size)
    assert find_red_quadrant(frame.to_image()) == find_red_quadrant(poster) == expected_quadrant


async def test_hdr_hevc_mov_becomes_8_bit_h264_with_sound(user, client):
    content = create_video(
        codec="libx265",
        container_format="mov",
        has_audio=True,
        pix_fmt="yuv420p10le",
        color_trc=ColorTrc.ARIB_STD_B67,
        color_primaries=ColorPrimaries.BT2020,
        colorspace=BT2020_MATRIX,
    )

    container = await download_video(client, await upload_media(user, content))

    video, audio = container.streams
    assert (video.name, video.cctx.pix_fmt) == ("h264", "yuv420p")
    assert video.cctx.color_trc == ColorTrc.BT709
    assert audio.name == "aac"
    assert float(audio.duration * audio.time_base) == pytest.approx(1, abs=0.1)


async def test_location_and_other_metadata_are_removed(user, client):
    metadata = {"location": "+48.8583+002.2945/", "title": "private"}
    content = create_video(container_format="mov", metadata=metadata)
    assert b"48.8583" in content

    media = await upload_media(user, content)

    container = await download_video(client, media)
    assert not metadata.keys() & container.metadata.keys()


async def test_video_without_audio_is_accepted(user, client):
    media = await upload_media(user, create_video(frame_count=20, frame_rate=10))

    assert (media["kind"], media["durationSec"]) == ("video", 2)
    assert not (await download_video(client, media)).streams.audio


async def test_index_precedes_the_samples_so_that_playback_starts_early(user, client):
    media = await upload_media(user, create_video())

    content = (await client.get(media["url"])).content
    assert content.index(b"moov") < content.index(b"mdat")


@pytest.mark.parametrize(
    ("options", "expected_size"),
    [
        ({"size": (3840, 2160), "frame_count": 1}, (1280, 720)),
        ({"size": (65, 49), "pix_fmt": "yuv444p"}, (64, 48)),
        ({"size": (64, 48), "sample_aspect_ratio": Fraction(2)}, (128, 48)),
    ],
    ids=["4k", "odd dimensions", "non-square pixels"],
)
async def test_output_has_the_displayed_shape_within_720p(user, options, expected_size):
    media = await upload_media(user, create_video(**options))

    assert (media["width"], media["height"]) == expected_size


async def test_high_frame_rate_is_reduced_without_changing_the_duration(user, client):
    media = await upload_media(user, create_video(frame_count=120, frame_rate=120))

    assert (await download_video(client, media)).streams.video[0].frames == 30
    assert media["durationSec"] == 1
