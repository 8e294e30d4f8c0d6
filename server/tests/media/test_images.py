import pytest
from PIL import ExifTags, Image, ImageCms, ImageSequence

from tests.support.media import (
    BLUE,
    RED,
    create_animation,
    create_image,
    encode_image,
    list_media_files,
    upload_media,
)
from tests.support.pixels import approximate_color, download_image, find_red_quadrant

WHITE = (255, 255, 255)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF", "GIF"])
async def test_still_image_is_recognized_by_content_and_served_as_jpeg(user, client, image_format):
    media = await upload_media(user, encode_image(create_image((96, 64)), image_format))

    image = await download_image(client, media["url"])
    assert (media["kind"], media["width"], media["height"]) == ("photo", 96, 64)
    assert media["durationSec"] is None
    assert (image.format, image.size, find_red_quadrant(image)) == ("JPEG", (96, 64), "top-left")


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
@pytest.mark.parametrize(
    ("orientation", "expected_size", "expected_quadrant"),
    [
        (2, (96, 64), "top-right"),
        (3, (96, 64), "bottom-right"),
        (6, (64, 96), "top-right"),
        (8, (64, 96), "bottom-left"),
    ],
)
async def test_orientation_is_applied_to_the_pixels(
    user, client, image_format, orientation, expected_size, expected_quadrant
):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    content = encode_image(create_image((96, 64)), image_format, exif=exif.tobytes())

    media = await upload_media(user, content)

    image = await download_image(client, media["url"])
    assert (media["width"], media["height"]) == image.size == expected_size
    assert find_red_quadrant(image) == expected_quadrant


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
async def test_no_stored_file_keeps_location_or_other_metadata(user, runtime, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (48.0, 51.0, 29.0)}
    content = encode_image(
        create_image(), image_format, exif=exif.tobytes(), comment="private", xmp=b"<private/>"
    )
    assert b"private" in content

    await upload_media(user, content)

    paths = list_media_files(runtime)
    assert len(paths) == 3
    for path in paths:
        assert b"private" not in path.read_bytes()
        with Image.open(path) as image:
            assert not image.getexif()


@pytest.mark.parametrize("mode", ["RGBA", "LA", "P"])
async def test_transparency_becomes_white(user, client, mode):
    transparent_image = Image.new("RGBA", (20, 20), (0, 0, 0, 0)).convert(mode)

    media = await upload_media(user, encode_image(transparent_image, "PNG"))

    image = await download_image(client, media["url"])
    assert image.getpixel((10, 10)) == approximate_color(WHITE)


@pytest.mark.parametrize(
    ("source", "image_format", "expected_color"),
    [
        (Image.new("I;16", (20, 20), 0x8000), "PNG", (128, 128, 128)),
        (Image.new("RGB", (20, 20), RED).convert("CMYK"), "JPEG", RED),
        (Image.new("L", (20, 20), 90), "JPEG", (90, 90, 90)),
    ],
)
async def test_other_color_modes_keep_their_color(
    user, client, source, image_format, expected_color
):
    media = await upload_media(user, encode_image(source, image_format))

    image = await download_image(client, media["url"])
    assert image.getpixel((10, 10)) == approximate_color(expected_color)


async def test_color_profile_is_applied_and_removed(user, client):
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_profile = (
        srgb_profile.replace(b"rXYZ", b"____").replace(b"bXYZ", b"rXYZ").replace(b"____", b"bXYZ")
    )
    content = encode_image(Image.new("RGB", (20, 20), RED), icc_profile=swapped_profile)

    image = await download_image(client, (await upload_media(user, content))["url"])

    assert image.getpixel((10, 10)) == approximate_color(BLUE)
    assert "icc_profile" not in image.info


async def test_invalid_color_profile_is_ignored(user, client):
    media = await upload_media(user, encode_image(create_image(), icc_profile=b"invalid"))

    assert find_red_quadrant(await download_image(client, media["url"])) == "top-left"


async def test_jpeg_with_an_embedded_second_image_is_a_photo(user):
    media = await upload_media(user, create_animation(2, image_format="MPO"))

    assert media["kind"] == "photo"


@pytest.mark.parametrize(
    ("size", "expected_size", "expected_thumbnail_size"),
    [((4032, 3024), (2000, 1500), (960, 720)), ((1, 6000), (1, 2000), (1, 960))],
)
async def test_large_photo_is_reduced_and_has_a_thumbnail(
    user, client, size, expected_size, expected_thumbnail_size
):
    media = await upload_media(user, encode_image(create_image(size)))

    assert (media["width"], media["height"]) == expected_size
    assert (await download_image(client, media["thumbnailUrl"])).size == expected_thumbnail_size


@pytest.mark.parametrize("image_format", ["GIF", "WEBP", "PNG"])
async def test_animation_keeps_its_frames_and_timing(user, client, image_format):
    content = create_animation(3, image_format=image_format, duration=[50, 200, 80])

    media = await upload_media(user, content)

    animation = await download_image(client, media["url"])
    frames = [
        (frame.info["duration"], frame.convert("RGB").getpixel((5, 5)))
        for frame in ImageSequence.Iterator(animation)
    ]
    assert (media["kind"], animation.format) == ("gif", "GIF")
    assert frames == [
        (50, approximate_color(RED)),
        (200, approximate_color(BLUE)),
        (80, approximate_color(RED)),
    ]


async def test_gif_loses_its_comment(user, client):
    media = await upload_media(user, create_animation(comment="private"))

    assert b"private" not in (await client.get(media["url"])).content


async def test_gif_has_a_still_thumbnail(user, client):
    media = await upload_media(user, create_animation(size=(960, 480)))

    thumbnail = await download_image(client, media["thumbnailUrl"])
    assert (thumbnail.format, thumbnail.size) == ("JPEG", (480, 240))
