import struct
from fractions import Fraction
from io import BytesIO

import av
import pytest
from PIL import Image

from tests.support.api_user import assert_error
from tests.support.database import count_rows
from tests.support.media import (
    create_animation,
    create_image,
    create_video,
    encode_image,
    list_media_files,
    request_upload,
    upload_media,
    upload_photo,
)
from tossup.core.errors import UnauthenticatedError
from tossup.media.limits import MAX_IMAGE_BYTES, MAX_VIDEO_BYTES, UPLOAD_LIMIT
from tossup.media.service import store_upload
from tossup.models.media import Media
from tossup.models.users import UserStatus

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}


@pytest.fixture
def assert_refused(user, context, runtime):
    """Upload `content`, and assert the error and that nothing is left behind."""

    async def upload_and_assert(content, status, code):
        response = await request_upload(user, content)
        assert_error(response, status, code)
        assert await count_rows(context, Media) == 0
        assert list_media_files(runtime) == []
        assert list((runtime.settings.media_directory / "tmp").glob("*")) == []
        return response.json()["message"]

    return upload_and_assert


class RecordingBody:
    """A request body that records whether the server has read from it."""

    was_read = False

    async def __aiter__(self):
        self.was_read = True
        yield b"--boundary--"


def truncate_file(content):
    return content[: len(content) * 2 // 3]


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"plain text",
        b'<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>',
        b"#EXTM3U\n#EXTINF:1,\nsegment.ts\n",
        encode_image(create_image(), "BMP"),
        create_video(codec="mpeg4"),
    ],
    ids=["empty", "text", "svg", "playlist", "bmp", "mpeg4 codec"],
)
async def test_other_file_types_are_unsupported(assert_refused, content):
    await assert_refused(content, 422, "unsupported_media")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF", "GIF"])
async def test_truncated_image_is_corrupt(assert_refused, image_format):
    image = Image.effect_mandelbrot((200, 200), (-2, -1.5, 1, 1.5), 50).convert("RGB")

    await assert_refused(truncate_file(encode_image(image, image_format)), 422, "corrupt_media")


async def test_video_without_its_index_is_corrupt(assert_refused):
    content = create_video()

    await assert_refused(content[: content.index(b"moov") - 4], 422, "corrupt_media")


async def test_video_with_an_index_but_missing_samples_is_corrupt(assert_refused, tmp_path):
    path = tmp_path / "faststart.mp4"
    with (
        av.open(BytesIO(create_video(frame_count=30))) as source,
        av.open(path, "w", options={"movflags": "faststart"}) as output,
    ):
        stream = output.add_stream_from_template(source.streams.video[0])
        for packet in source.demux():
            packet.stream = stream
            if packet.size:
                output.mux(packet)

    await assert_refused(path.read_bytes()[:-50], 422, "corrupt_media")


async def test_video_with_overwritten_samples_is_corrupt(assert_refused):
    content = bytearray(create_video())
    start, end = content.index(b"mdat") + 4, content.index(b"moov") - 4
    content[start:end] = b"\xff" * (end - start)

    await assert_refused(bytes(content), 422, "corrupt_media")


async def test_photo_of_exactly_10_mb_is_accepted(user):
    content = encode_image(create_image()).ljust(MAX_IMAGE_BYTES, b"\0")

    assert (await upload_media(user, content))["kind"] == "photo"


async def test_photo_over_10_mb_is_too_large(assert_refused):
    content = encode_image(create_image()).ljust(MAX_IMAGE_BYTES + 1, b"\0")

    assert "10 MB" in await assert_refused(content, 413, "payload_too_large")


async def test_video_over_100_mb_is_too_large(assert_refused):
    content = create_video().ljust(MAX_VIDEO_BYTES + 1, b"\0")

    assert "100 MB" in await assert_refused(content, 413, "payload_too_large")


async def test_oversized_content_length_is_refused_before_the_body_is_read(user):
    body = RecordingBody()
    headers = MULTIPART_HEADERS | {"Content-Length": str(2 * MAX_VIDEO_BYTES)}

    response = await user.post("/media", content=body, headers=headers)

    assert_error(response, 413, "payload_too_large")
    assert not body.was_read


@pytest.mark.parametrize("size", [(8001, 8000), (14_000, 14_000)])
async def test_image_over_64_megapixels_is_refused(assert_refused, size):
    content = encode_image(Image.new("1", size), "PNG", compress_level=1)

    assert "64 megapixels" in await assert_refused(content, 422, "too_many_pixels")


async def test_gif_of_500_frames_is_accepted(user):
    assert (await upload_media(user, create_animation(500, size=(2, 2))))["kind"] == "gif"


async def test_gif_of_501_frames_is_refused(assert_refused):
    content = create_animation(501, size=(2, 2))

    assert "500 frames" in await assert_refused(content, 422, "too_many_frames")


async def test_gif_with_too_many_pixels_over_all_frames_is_refused(assert_refused):
    content = bytearray(create_animation(100, size=(2, 2)))
    content[6:10] = struct.pack("<HH", 4000, 4000)  # The canvas size.

    await assert_refused(bytes(content), 422, "too_many_pixels")


async def test_video_of_60_seconds_is_accepted(user):
    media = await upload_media(user, create_video(frame_count=60, frame_rate=1, size=(16, 16)))

    assert media["durationSec"] == 60


async def test_video_of_61_seconds_is_refused(assert_refused):
    content = create_video(frame_count=61, frame_rate=1)

    assert "60 seconds" in await assert_refused(content, 422, "video_too_long")


async def test_long_video_whose_headers_claim_a_short_duration_is_refused(assert_refused):
    content = bytearray(create_video(frame_count=2, frame_rate=Fraction(1, 40), size=(16, 16)))
    content = content.replace(b"edts", b"free")
    for box_type in (b"mvhd", b"mdhd"):
        struct.pack_into(">I", content, content.index(box_type) + 20, 1)  # The duration.

    await assert_refused(bytes(content), 422, "video_too_long")


@pytest.mark.parametrize("size", [(4098, 16), (2400, 2400)])
async def test_video_over_4k_is_refused(assert_refused, size):
    content = create_video(size=size, frame_count=1)

    assert "4K" in await assert_refused(content, 422, "video_resolution_too_high")


@pytest.mark.parametrize("options", [{}, {"data": {"file": "text"}}, {"files": {"other": b"x"}}])
async def test_request_without_a_file_names_the_field(user, options):
    response = await user.post("/media", **options)

    assert_error(response, 422, "validation_failed")
    assert response.json()["fields"] == {"file": "missing"}


async def test_upload_without_a_token_is_refused_before_the_body_is_read(client):
    body = RecordingBody()

    response = await client.post("/media", content=body, headers=MULTIPART_HEADERS)

    assert_error(response, 401, "unauthenticated")
    assert not body.was_read


async def test_301st_upload_in_a_day_is_rate_limited(user, runtime):
    for _ in range(299):
        await runtime.rate_limiter.consume(UPLOAD_LIMIT, user.uuid)
    await upload_photo(user)

    response = await request_upload(user, encode_image(create_image()))

    assert_error(response, 429, "rate_limited")
    assert response.json()["limit"] == "uploads"


async def test_upload_that_finishes_after_account_deletion_is_discarded(
    create_user, context, runtime
):
    user = await create_user(status=UserStatus.DELETED)

    with pytest.raises(UnauthenticatedError):
        await store_upload(context, user_id=user.uuid, source=BytesIO(encode_image(create_image())))

    assert list_media_files(runtime) == []


async def test_upload_that_delivers_no_file_consumes_no_quota(user, runtime):
    for _ in range(299):
        await runtime.rate_limiter.consume(UPLOAD_LIMIT, user.uuid)
    await user.post("/media", content=RecordingBody(), headers=MULTIPART_HEADERS)

    assert (await upload_photo(user))["kind"] == "photo"
