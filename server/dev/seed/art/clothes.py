"""Jackets and sneakers."""

from dev.seed.art.canvas import PORTRAIT_SIZE, Canvas, darken_color, lighten_color


def draw_jacket(color: str, background: str) -> Canvas:
    canvas = Canvas(PORTRAIT_SIZE, background)
    shade, deep_shade = darken_color(color), darken_color(color, 0.42)
    canvas.fill_ellipse(lighten_color(background, 0.4), (50, 64), 45)
    canvas.stroke_path("#6f6258", 1.2, "50,27 50,23 q54,22 54,19 q54,15.5 50,15.5 q47,15.5 46.4,18")
    canvas.stroke_path("#a9794e", 2.6, "28,37 50,27 72,37")

    canvas.fill_path(shade, "29,35 q21,37 19,46 9,88 21,91 31,56", mirror=True)
    canvas.fill_path(deep_shade, "9.9,84 8.6,90 20.4,93 22,87", mirror=True)
    canvas.fill_path(deep_shade, "40,30 q50,33 60,30 50,48")
    canvas.fill_path(color, "50,46 40,30 27,35.5 q29,52 27,100 q27,103 30,103 50,103", mirror=True)
    canvas.fill_box(shade, (27, 98.5, 73, 103.5), 2)
    canvas.fill_box(shade, (47.6, 45, 52.4, 103))
    canvas.fill_path(deep_shade, "40,29 33,34 q34,44 39,51 50,45", mirror=True)
    canvas.fill_path(lighten_color(color, 0.12), "40,29 33,33.5 q35,42 39,49 50,44", mirror=True)

    canvas.fill_box(shade, (31, 77, 44, 92), 2.4, mirror=True)
    canvas.fill_box(deep_shade, (31, 77, 44, 80.4), 1, mirror=True)
    canvas.fill_box(shade, (57, 56, 68, 66), 2)
    canvas.stroke_path(lighten_color(color, 0.3), 0.4, "58,58.6 67,58.6")
    for y in range(53, 96, 10):
        canvas.fill_ellipse("#f8eedc", (50, y), 1.4)
    return canvas


def draw_sneaker(color: str, accent: str, background: str) -> Canvas:
    canvas = Canvas(PORTRAIT_SIZE, background)
    shade = darken_color(color, 0.12)
    canvas.fill_ellipse(lighten_color(background, 0.35), (50, 62), 44)
    canvas.fill_ellipse(darken_color(background, 0.12), (50, 86), 42, 2.6)
    canvas.fill_path(darken_color(color, 0.4), "15,46 q26,42 39,44 36,56 20,56")
    canvas.fill_path(shade, "35,50 38,40 q40,37 44,40 54,52")
    canvas.fill_path(color, "11,76 q9,60 13,46 q15,43 18,47 q28,57 41,45 q56,58 74,63 q90,66 90,76")
    canvas.fill_path(accent, "10.6,59 q11.2,51 13,46 q15,43 18,47 q20,49 22,50 q19,57 10.6,59")
    canvas.fill_path(shade, "70,76 q69,68 74,63 q90,66 90,76")
    canvas.fill_path(shade, "11,76 10.3,64 q23,64 25,76")
    canvas.stroke_path(accent, 2.4, "31,68 q35,61 39,66 q43,71 47,66 q51,61 55,68")
    for x, y in ((45, 48.2), (51, 52.6), (57, 56.2), (63, 59.2)):
        canvas.fill_ellipse(darken_color(color, 0.35), (x - 2.4, y + 3.8), 1.1)
        canvas.stroke_path("#fffaf0", 1.5, [(x - 2.4, y + 3.8), (x + 0.8, y - 0.8)])
    canvas.fill_box("#c99659", (9, 78, 92, 85), 3)
    canvas.fill_box("#fffaf0", (8.5, 74, 92.5, 82), 3)
    canvas.stroke_path("#d9cfbf", 0.6, "11,77.6 90,77.6")
    return canvas
