"""Sofas, houseplants and cakes."""

import cmath
import math
from collections.abc import Callable

from dev.seed.art.canvas import (
    PORTRAIT_SIZE,
    Canvas,
    Point,
    darken_color,
    lighten_color,
    parse_path,
)

_LEAF_GREEN = "#2f8f5f"


def _create_room(wall_color: str, floor_y: float) -> Canvas:
    canvas = Canvas(PORTRAIT_SIZE, wall_color)
    canvas.fill_box(lighten_color(wall_color, 0.4), (12, 14, 88, 140), 38)
    canvas.fill_box(darken_color(wall_color, 0.1), (0, floor_y, 100, 125))
    return canvas


def draw_sofa(color: str, cushion_color: str, wall_color: str) -> Canvas:
    canvas = _create_room(wall_color, 94)
    canvas.fill_box("#8a6544", (37, 27, 63, 51), 1)
    canvas.fill_box("#fffaf0", (38.2, 28.2, 61.8, 49.8))
    canvas.fill_ellipse(cushion_color, (55, 35), 3.2)
    canvas.fill_path(color, "40,48 47,36 52,43 55,40 60,48")

    canvas.fill_ellipse("#fffaf0", (50, 103), 45, 6.5)
    canvas.stroke_path("#6b4a30", 2.2, "19,92 17,101", mirror=True)
    canvas.fill_box(darken_color(color), (14, 59, 86, 90), 7)
    canvas.fill_box(color, (18, 61, 49.6, 82), 5, mirror=True)
    for x in (27, 34, 41):
        canvas.fill_ellipse(darken_color(color), (x, 68), 0.8, mirror=True)
    canvas.fill_path(cushion_color, "19,69 q26,69 32,66 q32,74 35,80 q28,80 22,83 q22,76 19,69")
    canvas.fill_path("#fffaf0", "81,70 q75,70 69,68 q69,74 67,80 q73,80 79,82 q79,76 81,70")
    canvas.fill_box(darken_color(color, 0.28), (12, 85, 88, 94), 3)
    canvas.fill_box(lighten_color(color), (17, 79.5, 49.7, 88), 3, mirror=True)
    canvas.fill_box(color, (8, 72, 18, 94), 4.5, mirror=True)
    return canvas


def _transform_path(path: str, origin: Point, degrees: float, scale: float) -> list[Point]:
    rotation = cmath.rect(scale, math.radians(degrees))
    points = (complex(*origin) + complex(*point) * rotation for point in parse_path(path))
    return [(point.real, point.imag) for point in points]


def draw_monstera(canvas: Canvas) -> None:
    half_leaf = (
        "0,0 q5,5 10,0 3,-4 q8,-3 11.5,-2.5 q13,-6 12.5,-9 3,-9.5 q8,-10.5 12,-11.5 "
        "q11,-15 9,-17 2.5,-14.5 q5,-17.5 7.5,-19 q4,-22.5 0,-25"
    )
    leaves = (((36, 72), -66, 0.95), ((64, 70), 62, 1), ((39, 53), -30, 1), ((57, 47), 18, 1.15))
    for origin, _, _ in leaves:
        canvas.stroke_path("#27704c", 1.1, f"50,86 q50,{origin[1] + 8} {origin[0]},{origin[1]}")
    for origin, degrees, scale in leaves:
        other_half = " ".join(f"{-x},{y}" for x, y in parse_path(half_leaf))
        canvas.fill_path(_LEAF_GREEN, _transform_path(half_leaf, origin, degrees, scale))
        canvas.fill_path("#23774e", _transform_path(other_half, origin, degrees, scale))
        canvas.stroke_path("#8fd3a4", 0.5, _transform_path("0,0 0,-21", origin, degrees, scale))


def draw_cactus(canvas: Canvas) -> None:
    canvas.stroke_path("#3c9468", 9, "48,70 38,70 q31,70 31,63 31,51")
    canvas.stroke_path("#3c9468", 9, "52,62 62,62 q69,62 69,55 69,43")
    canvas.fill_box("#4daa78", (41, 28, 59, 96), 9)
    for path in ("50,32 50,84", "45,35 45,84", "55,35 55,84", "31,51 31,63", "69,43 69,55"):
        canvas.stroke_path("#86d0a0", 0.6, path)
    for degrees in range(-70, 71, 35):
        petal = _transform_path("0,0 q4,-4 0,-8 q-4,-4 0,0", (50, 29), degrees, 1)
        canvas.fill_path("#f0648c", petal)
    canvas.fill_ellipse("#ffd166", (50, 28.4), 1.7)


def draw_snake_plant(canvas: Canvas) -> None:
    for x, degrees, scale in (
        (43, -22, 0.8),
        (57, 22, 0.78),
        (45, -10, 1.03),
        (55, 10, 1.1),
        (50, 0, 1.22),
        (47, -8, 0.62),
        (54, 9, 0.55),
    ):
        for color, half_width in (("#e3d35f", 9), ("#256b4b", 6.6)):
            blade = f"-2,0 q{-half_width},-30 0,{-45 - half_width} q{half_width},-30 2,0"
            canvas.fill_path(color, _transform_path(blade, (x, 87), degrees, scale))
        for y in range(-40, -6, 6):
            stripe = _transform_path(f"-1.5,{y} 0,{y - 1} 1.5,{y}", (x, 87), degrees, scale)
            canvas.stroke_path("#63b083", 0.7, stripe)


def draw_potted_plant(
    draw_foliage: Callable[[Canvas], None], pot_color: str, wall_color: str
) -> Canvas:
    canvas = _create_room(wall_color, 101)
    canvas.fill_ellipse(darken_color(wall_color, 0.2), (50, 108), 19, 2.2)
    draw_foliage(canvas)
    canvas.fill_path(pot_color, "35,86 65,86 62,105 q61.5,108 58,108 42,108 q38.5,108 38,105")
    canvas.fill_path(darken_color(pot_color, 0.14), "35,86 65,86 64.3,90.5 35.7,90.5")
    canvas.fill_box(lighten_color(pot_color, 0.12), (33, 82, 67, 88.6), 1.6)
    return canvas


def draw_cake(sponge_color: str, icing_color: str, fruit_color: str, wall_color: str) -> Canvas:
    canvas = _create_room(wall_color, 99)
    canvas.fill_ellipse(darken_color(wall_color, 0.2), (50, 106), 24, 2.2)
    canvas.fill_path("#e9e4ee", "46,91 q46,102 34,106 66,106 q54,102 54,91")
    canvas.fill_box("#ffffff", (14, 88, 86, 92), 2)
    canvas.fill_box(sponge_color, (22, 52, 78, 88), 2)
    for y in (68, 78):
        canvas.fill_box("#fff7ea", (21.4, y, 78.6, y + 3.4), 1.6)
        canvas.fill_box(fruit_color, (22, y + 2.4, 78, y + 3.6))
    canvas.fill_box(icing_color, (21, 49, 79, 56), 3)
    for index, drip_length in enumerate((7, 3, 9, 4, 6, 10, 3, 7, 5)):
        x = 24 + index * 6.5
        canvas.stroke_path(icing_color, 6, [(x, 53), (x, 53 + drip_length)])
    for x in (28, 39, 61, 72):
        canvas.fill_ellipse("#fff7ea", (x, 48), 4.6, 2.6)
        canvas.fill_ellipse(fruit_color, (x, 44), 3.3)
        canvas.fill_ellipse(lighten_color(fruit_color, 0.55), (x - 1.1, 42.9), 0.8)
        canvas.fill_path(_LEAF_GREEN, f"{x},41 q{x},37.5 {x + 3.6},38 q{x + 3},41.5 {x},41")
    canvas.fill_box("#4fb3a5", (48.6, 33, 51.4, 49.5), 0.8)
    canvas.fill_path("#ffab2e", "50,23.5 q55,31 50,32.2 q45,31 50,23.5")
    return canvas
