"""Landscapes, 100 by 75 units."""

from random import Random

from dev.seed.art.canvas import LANDSCAPE_SIZE, Canvas, darken_color, lighten_color


def _create_sky(top_color: str, horizon_color: str, horizon_y: float) -> Canvas:
    canvas = Canvas(LANDSCAPE_SIZE, horizon_color)
    canvas.fill_gradient(top_color, horizon_color, 0, horizon_y)
    return canvas


def draw_cloud(canvas: Canvas, x: float, y: float) -> None:
    canvas.stroke_path("#ffffff", 3.4, [(x - 6, y), (x + 6, y)])
    canvas.fill_ellipse("#ffffff", (x - 2, y - 1.6), 3)
    canvas.fill_ellipse("#ffffff", (x + 2.4, y - 1), 2.3)


def draw_pine(canvas: Canvas, color: str, x: float, y: float, height: float) -> None:
    for tier in range(3):
        base_y, half_width = y - tier * height * 0.24, height * (0.25 - tier * 0.05)
        tip = (x, base_y - height * 0.52)
        canvas.fill_path(color, [(x - half_width, base_y), tip, (x + half_width, base_y)])


def draw_mountains() -> Canvas:
    canvas = _create_sky("#79b8e8", "#e9f5fb", 55)
    canvas.fill_ellipse("#fff3c4", (80, 16), 6)
    draw_cloud(canvas, 17, 15)
    canvas.fill_path("#9db4d8", "0,48 15,29 30,46 60,46 78,27 100,50 100,75 0,75")
    canvas.fill_path("#6883b8", "12,62 48,13 88,62")
    canvas.fill_path("#50689e", "48,13 88,62 56,62 49,42 52,32")
    canvas.fill_path("#ffffff", "48,13 36.2,29 42,26.5 46,31 51,26 56,30 60,27.7")
    canvas.fill_path("#69b183", "0,56 q24,48 52,58 q78,64 100,53 100,75 0,75")
    canvas.fill_path("#3f9168", "0,68 q36,58 64,66 q84,71 100,64 100,75 0,75")
    for x, y, height in ((8, 70, 20), (17, 72, 15), (25, 67, 10), (82, 71, 13), (91, 72, 21)):
        draw_pine(canvas, "#1d5c4a", x, y, height)
    return canvas


def draw_beach() -> Canvas:
    canvas = _create_sky("#6fcbe8", "#fdf3d8", 40)
    canvas.fill_ellipse("#ffd166", (28, 19), 7)
    draw_cloud(canvas, 53, 13)
    canvas.fill_gradient("#1795b5", "#7fe0d6", 38, 64)
    canvas.fill_path("#ffffff", "45,38.6 45,28 51,38.6")
    canvas.fill_path("#ef6a55", "42,39.4 52,39.4 50,41.4 44,41.4")
    canvas.fill_path("#ffffff", "0,58 q20,52 42,56 q70,60 100,48 100,75 0,75")
    canvas.fill_path("#f6dba2", "0,61 q20,55 42,58.5 q70,62 100,51 100,75 0,75")
    canvas.stroke_path("#8a5d3b", 2.4, "85,68 q86,44 78,25")
    for tip_x, tip_y in ((60, 29), (63, 16), (78, 10), (93, 17), (96, 31)):
        middle_x, middle_y = (78 + tip_x) / 2, (25 + tip_y) / 2
        frond = (
            f"78,25 q{middle_x - 3},{middle_y - 8} {tip_x},{tip_y} q{middle_x + 2},{middle_y} 78,25"
        )
        canvas.fill_path("#1f8a5d", frond)
    canvas.fill_path("#2f9fb3", "26,67 42,67 46,71 29,71")
    canvas.stroke_path("#8a5d3b", 0.7, "24,50 24,69")
    canvas.fill_path("#ef6a55", "12,56 q14,47 24,47 q34,47 36,56")
    canvas.fill_path("#ffffff", "20,56 q20,49 24,47 q28,49 28,56")
    return canvas


def draw_city() -> Canvas:
    canvas = _create_sky("#39357f", "#ffab88", 60)
    random = Random(3)
    for _ in range(26):
        canvas.fill_ellipse("#e9e4ff", (random.uniform(0, 100), random.uniform(1, 22)), 0.2)
    canvas.fill_ellipse("#fff3d6", (76, 15), 5)
    for x in range(-3, 100, 8):
        canvas.fill_box("#8f62a3", (x, random.uniform(30, 46), x + 8.2, 66))
    for x in range(1, 100, 11):
        top = random.randrange(24, 50)
        canvas.fill_box("#2b2759", (x, top, x + 9.6, 66), 0.5)
        for y in range(top + 3, 62, 4):
            for left in (x + 1.5, x + 4.1, x + 6.7):
                color = "#ffd77a" if random.random() < 0.5 else "#433d7c"
                canvas.fill_box(color, (left, y, left + 1.4, y + 2))
    canvas.fill_gradient("#4a3f8a", "#1f1c47", 65, 75)
    for x in range(4, 100, 9):
        y = random.randrange(67, 74)
        canvas.stroke_path("#e8b673", 0.4, [(x, y), (x + 4, y)])
    return canvas


def draw_desert() -> Canvas:
    canvas = _create_sky("#f58f6b", "#ffe6ad", 50)
    canvas.fill_ellipse("#fff6dd", (52, 36), 13)
    canvas.fill_path("#c9644b", "2,54 9,42 11,30 23,30 25,41 29,42 35,54")
    canvas.fill_path(
        "#d97e5a", "68,54 75,44 76,36 81,36 82,42 86,42 87,33 93,33 95,45 100,50 100,54"
    )
    canvas.fill_path("#f0b26b", "0,52 q30,45 58,52 q80,56 100,50 100,75 0,75")
    canvas.fill_path("#de9150", "0,66 q26,54 56,62 q80,68 100,58 100,75 0,75")
    canvas.fill_path("#b96a3d", "0,70 q40,76 66,68 q84,63 100,68 100,75 0,75")
    canvas.stroke_path("#2f5d48", 3.4, "73,70 73,47")
    canvas.stroke_path(
        "#2f5d48", 2.4, "67.5,53 67.5,57 q67.5,61 73,61 73,58 q78.5,58 78.5,54 78.5,50"
    )
    return canvas


def draw_lake() -> Canvas:
    canvas = _create_sky("#b9d9ee", "#ffe3d0", 44)
    canvas.fill_ellipse("#fffaf0", (42, 26), 7)
    canvas.fill_path("#8fb0c4", "0,30 q14,18 30,32 q44,42 60,30 q78,14 100,30 100,46 0,46")
    canvas.fill_path("#5f9298", "0,36 q20,34 44,46 q74,34 100,38 100,47 0,47")
    canvas.fill_gradient("#a9d6d8", "#3d8d9c", 46, 75)
    for index in range(5):
        y, half_width = 49 + index * 3, 7 - index * 1.2
        canvas.stroke_path("#fff4e4", 0.6, [(42 - half_width, y), (42 + half_width, y)])
    canvas.fill_path("#3b7d5c", "56,56 q70,48 100,48 100,60 q74,61 56,56")
    for x, height in ((66, 13), (86, 22), (94, 17)):
        draw_pine(canvas, "#1d5c4a", x, 54, height)
    cabin_color = "#c8473a"
    canvas.fill_path(cabin_color, "71,55 71,47 77,41.5 83,47 83,55")
    canvas.stroke_path(darken_color(cabin_color, 0.6), 1.2, "69.6,48 77,41 84.4,48")
    canvas.fill_box("#ffe29a", (75, 47.5, 79, 51.5), 0.4)
    canvas.stroke_path(lighten_color("#3d8d9c", 0.5), 0.5, "14,68.4 34,68.4")
    canvas.fill_path("#e8a23c", "13,63 q24,66 35,63 q33,68 24,67.6 q15,68 13,63")
    return canvas
