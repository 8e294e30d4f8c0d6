"""A short video and an animated GIF."""

import math
from io import BytesIO
from random import Random

import av
from PIL import Image

from dev.seed.art.canvas import Canvas
from dev.seed.art.landscapes import draw_cloud, draw_pine

_VIDEO_SIZE = (720, 540)
_VIDEO_FRAME_RATE = 24
_VIDEO_FRAME_COUNT = 6 * _VIDEO_FRAME_RATE
_GIF_FRAME_COUNT = 20
_CONFETTI_COLORS = ("#f2a81d", "#ef6a55", "#6fdcc8", "#ffffff", "#b79bf2")


def _draw_sunrise() -> Image.Image:
    canvas = Canvas(_VIDEO_SIZE, "#ffd9a8")
    canvas.fill_gradient("#7aa9dd", "#ffd9a8", 0, 56)
    canvas.fill_ellipse("#fff6dd", (72, 52), 11)
    draw_cloud(canvas, 16, 16)
    draw_cloud(canvas, 82, 24)
    canvas.fill_path("#b58fb3", "0,52 q16,42 34,53 q56,60 76,55 q90,48 100,52 100,75 0,75")
    canvas.fill_path("#5f8f8c", "0,62 q26,54 52,63 q78,68 100,59 100,75 0,75")
    canvas.fill_path("#2f6b5c", "0,70 q36,64 64,70 q84,73 100,68 100,75 0,75")
    for x, height in ((7, 14), (14, 10), (86, 9), (93, 15)):
        draw_pine(canvas, "#1a4a40", x, 72, height)
    return canvas.render_image()


def _draw_balloon() -> Image.Image:
    canvas = Canvas((200, 270))
    canvas.stroke_path("#5a4030", 1.2, "39,98 43,118", mirror=True)
    for color, radius in (("#ef6a55", 46), ("#fff4e0", 34), ("#f2a81d", 22), ("#0a6b62", 8)):
        left, mouth = 50 - radius, 50 - radius / 4
        gore = f"50,2 q{left},4 {left},46 q{left},70 {mouth},100 50,100"
        canvas.fill_path(color, gore, mirror=True)
    canvas.fill_box("#8a5d3b", (41, 116, 59, 131), 3)
    return canvas.render_image()


def create_balloon_video() -> bytes:
    background, balloon = _draw_sunrise(), _draw_balloon()
    file = BytesIO()
    with av.open(file, "w", format="mp4") as container:
        options = {"preset": "ultrafast", "crf": "16"}
        stream = container.add_stream("libx264", rate=_VIDEO_FRAME_RATE, options=options)
        stream.cctx.width, stream.cctx.height = _VIDEO_SIZE
        for index in range(_VIDEO_FRAME_COUNT):
            image = background.copy()
            image.paste(balloon, (150 + index, 170 - index), balloon)
            container.mux(stream.encode(av.VideoFrame.from_image(image)))
        container.mux(stream.encode())
    return file.getvalue()


def _draw_confetti_frame(phase: float) -> Image.Image:
    canvas = Canvas((320, 320), "#0a5c55")
    random = Random(5)
    for _ in range(60):
        x, y = random.uniform(0, 100), (random.random() + phase) % 1 * 110 - 5
        angle = (random.random() + phase) * math.tau
        dx, dy = 1.6 * math.cos(angle), 1.6 * math.sin(angle)
        canvas.stroke_path(
            random.choice(_CONFETTI_COLORS), 1.8, [(x - dx, y - dy), (x + dx, y + dy)]
        )
    canvas.fill_ellipse("#ffc94d", (50, 50), 23 + 1.5 * math.sin(phase * math.tau))
    canvas.stroke_path("#4a2f10", 2, "38,46 q41.5,40 45,46", mirror=True)
    canvas.fill_path("#4a2f10", "38,53 62,53 q61,65 50,65 q39,65 38,53")
    return canvas.render_image().quantize(64, Image.Quantize.FASTOCTREE)


def create_confetti_gif() -> bytes:
    first_frame, *other_frames = (
        _draw_confetti_frame(index / _GIF_FRAME_COUNT) for index in range(_GIF_FRAME_COUNT)
    )
    file = BytesIO()
    first_frame.save(file, "GIF", save_all=True, append_images=other_frames, duration=80, loop=0)
    return file.getvalue()
