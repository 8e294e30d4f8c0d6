"""Illustrated faces, for avatars and for trying on glasses."""

from dev.seed.art.canvas import PORTRAIT_SIZE, Canvas, darken_color, lighten_color

_INK = "#2a2233"
# The left half of the hair behind the head, and the whole of the hair in front of it.
_HAIR_PATHS = {
    "bob": (
        "50,17 q22,17 22,48 q21,64 24,72 q34,77 50,72",
        "28,48 q26,21 50,21 q74,21 72,48 q63,42 58,32 q46,43 28,48",
    ),
    "long": (
        "50,17 q23,17 23,48 q24,64 18,84 q30,94 50,88",
        "28,52 q25,21 50,21 q75,21 72,52 q58,44 50,30 q42,44 28,52",
    ),
    "short": (
        "50,20 q27,20 28,50 50,50",
        "29,49 q24,30 33,25 q38,14 56,18 q76,20 71,49 q68,42 66,35 q50,39 35,34 q32,42 29,49",
    ),
    "curly": (
        "50,13 q40,9 34,17 q22,16 22,28 q13,34 19,44 q15,56 27,60 50,60",
        "29,46 q26,22 50,22 q74,22 71,46 q65,44 64,37 q57,39 53,33 q47,39 40,35 q37,44 29,46",
    ),
}
# The frame's colour and width, and the outline of the left lens.
_GLASSES = {
    "round": (
        "#b9852b",
        0.9,
        "33,51 q33.5,44.5 40,44 q46.5,44.5 47,51 q46.5,57.5 40,58 q33.5,57.5 33,51",
    ),
    "square": (
        _INK,
        1.8,
        "34,46 45,46 q47,46 47,48 46.5,54 q46,57 43,57 36,57 q33,57 32.6,54 32,48 q32,46 34,46",
    ),
    "cat-eye": (
        "#cf2f4a",
        1.8,
        "29.5,43.5 q40,45 45,47 q48,49 46.5,53 q44,58 38,57 q32,56 29.5,43.5",
    ),
}


def draw_portrait(
    hair_style: str,
    hair_color: str,
    skin_color: str,
    shirt_color: str,
    background: str,
    *,
    glasses: str | None = None,
    size: tuple[int, int] = PORTRAIT_SIZE,
) -> Canvas:
    canvas = Canvas(size, background)
    back_hair, front_hair = _HAIR_PATHS[hair_style]
    skin_shade = darken_color(skin_color, 0.14)
    canvas.fill_ellipse(lighten_color(background, 0.35), (50, 54), 44)
    canvas.fill_path(hair_color, back_hair, mirror=True)
    canvas.fill_path(shirt_color, "50,82 40,82 q14,86 12,106 10,126 50,126", mirror=True)
    canvas.fill_ellipse(darken_color(shirt_color), (50, 84), 12, 7.5)
    canvas.fill_box(skin_shade, (42, 64, 58, 88.5), 7.5)
    canvas.fill_ellipse(skin_shade, (29.6, 54), 3.4, 4.4, mirror=True)
    canvas.fill_box(skin_color, (30, 26, 70, 75), 19.9)
    canvas.fill_path(hair_color, front_hair)

    canvas.fill_ellipse(_INK, (40.5, 51.5), 1.7, 2.1, mirror=True)
    canvas.stroke_path(skin_shade, 1.1, "50,54 q53,60 49.4,60")
    canvas.fill_path("#ffffff", "43.5,64 q50,65.5 56.5,64 q55,69.5 50,69.5 q45,69.5 43.5,64")
    if glasses:
        frame_color, frame_width, lens = _GLASSES[glasses]
        canvas.stroke_path(frame_color, frame_width, lens, mirror=True)
        canvas.stroke_path(frame_color, frame_width, "47,50 q50,48 53,50")
        canvas.stroke_path(frame_color, frame_width, "32,49.5 29.5,49", mirror=True)
    else:
        canvas.stroke_path(hair_color, 1.1, "37,47 q40.5,45 44,46.6", mirror=True)
    return canvas
