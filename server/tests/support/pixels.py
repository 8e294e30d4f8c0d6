"""Assertions on served pictures."""

from io import BytesIO

import pytest
from PIL import Image

from tests.support.media import RED


async def download_image(client, url):
    response = await client.get(url)
    assert response.status_code == 200
    return Image.open(BytesIO(response.content))


def approximate_color(color):
    """Match `color` within the error of lossy compression."""
    return pytest.approx(color, abs=20)


def find_red_quadrant(image):
    """Return the quadrant of a `create_image` picture that is red, such as "top-left"."""
    pixels = image.convert("RGB").resize((2, 2), Image.Resampling.NEAREST)
    positions = {
        "top-left": (0, 0),
        "top-right": (1, 0),
        "bottom-left": (0, 1),
        "bottom-right": (1, 1),
    }
    (quadrant,) = (
        name
        for name, position in positions.items()
        if pixels.getpixel(position) == approximate_color(RED)
    )
    return quadrant
