"""Generated media files, and helpers that upload them."""

from fractions import Fraction
from io import BytesIO

import av
from PIL import Image

RED, BLUE = (220, 30, 30), (30, 30, 220)

_CODEC_OPTIONS = {"libx264": {"preset": "ultrafast"}, "libx265": {"x265-params": "log-level=none"}}


def create_image(size=(60, 40)):
    """Return a blue image whose top-left quadrant is red."""
    image = Image.new("RGB", size, BLUE)
    image.paste(RED, (0, 0, size[0] // 2, size[1] // 2))
    return image


def encode_image(image, image_format="JPEG", **options):
    file = BytesIO()
    image.save(file, image_format, **options)
    return file.getvalue()


def create_animation(frame_count=3, *, size=(32, 24), image_format="GIF", **options):
    first_frame, *other_frames = (
        Image.new("RGB", size, BLUE if index % 2 else RED) for index in range(frame_count)
    )
    return encode_image(
        first_frame, image_format, save_all=True, append_images=other_frames, **options
    )


def create_video(
    *,
    size=(64, 48),
    frame_count=10,
    frame_rate=10,
    codec="libx264",
    container_format="mp4",
    has_audio=False,
    rotation=0,
    metadata=None,
    **codec_properties,
):
    """Return a video of `create_image`. `rotation` is counterclockwise, in degrees."""
    file = BytesIO()
    with av.open(file, "w", format=container_format) as container:
        container.metadata.update(metadata or {})
        video = container.add_stream(
            codec, rate=Fraction(frame_rate), options=_CODEC_OPTIONS.get(codec)
        )
        video.cctx.width, video.cctx.height = size
        video.set_display_rotation(rotation)
        for name, value in codec_properties.items():
            setattr(video.cctx, name, value)
        audio = container.add_stream("aac", rate=48_000) if has_audio else None

        frame = av.VideoFrame.from_image(create_image(size))
        for index in range(frame_count):
            frame.pts = index
            container.mux(video.encode(frame))
        container.mux(video.encode())
        if audio:
            silence = av.AudioFrame("fltp", "stereo", round(48_000 * frame_count / frame_rate))
            silence.sample_rate, silence.pts = 48_000, 0
            for plane in silence.planes:
                plane.update(bytes(plane.buffer_size))
            container.mux([*audio.encode(silence), *audio.encode()])
    return file.getvalue()


async def request_upload(user, content):
    """Upload `content` under a name and type that are wrong for all but JPEG."""
    return await user.post("/media", files={"file": ("upload.jpg", content, "image/jpeg")})


async def upload_media(user, content):
    response = await request_upload(user, content)
    assert response.status_code == 201, response.text
    return response.json()


async def upload_photo(user):
    return await upload_media(user, encode_image(create_image()))


async def upload_gif(user):
    return await upload_media(user, create_animation())


async def upload_video(user):
    return await upload_media(user, create_video())


def list_media_files(runtime):
    return [path for path in runtime.settings.media_directory.rglob("*") if path.is_file()]
