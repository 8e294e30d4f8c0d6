"""Anti-aliased vector drawing on a surface that is 100 units wide."""

from collections.abc import Sequence

from PIL import Image, ImageColor, ImageDraw

Point = tuple[float, float]

PORTRAIT_SIZE = (800, 1000)
LANDSCAPE_SIZE = (1200, 900)

_SUPERSAMPLING = 2
_CURVE_STEP_COUNT = 16


def mix_colors(color: str, other_color: str, ratio: float) -> str:
    channels = zip(ImageColor.getrgb(color), ImageColor.getrgb(other_color), strict=True)
    return "#" + "".join(f"{round(start + (end - start) * ratio):02x}" for start, end in channels)


def darken_color(color: str, ratio: float = 0.18) -> str:
    return mix_colors(color, "#1b1230", ratio)


def lighten_color(color: str, ratio: float = 0.2) -> str:
    return mix_colors(color, "#ffffff", ratio)


def parse_path(path: str) -> list[Point]:
    """Flatten a path of `x,y` points, where `qx,y` is the control point of a quadratic curve."""
    points: list[Point] = []
    control: complex | None = None
    for token in path.split():
        point = complex(*map(float, token.removeprefix("q").split(",")))
        if token.startswith("q"):
            control = point
        elif control is None:
            points.append((point.real, point.imag))
        else:
            start = complex(*points[-1])
            for step in range(1, _CURVE_STEP_COUNT + 1):
                t = step / _CURVE_STEP_COUNT
                position = (1 - t) ** 2 * start + 2 * t * (1 - t) * control + t**2 * point
                points.append((position.real, position.imag))
            control = None
    return points


class Canvas:
    """With `mirror=True`, a method also draws the shape's reflection across x = 50."""

    def __init__(self, size: tuple[int, int], background: str | None = None) -> None:
        """Without `background`, the image is transparent."""
        width, height = (side * _SUPERSAMPLING for side in size)
        self._image = Image.new("RGB" if background else "RGBA", (width, height), background or 0)
        self._draw = ImageDraw.Draw(self._image)
        self._scale = width / 100

    def _project(self, path: str | Sequence[Point], mirror: bool) -> list[list[Point]]:
        points = parse_path(path) if isinstance(path, str) else path
        shapes = [points, [(100 - x, y) for x, y in points]] if mirror else [points]
        return [[(x * self._scale, y * self._scale) for x, y in shape] for shape in shapes]

    def fill_path(self, color: str, path: str | Sequence[Point], *, mirror: bool = False) -> None:
        for points in self._project(path, mirror):
            self._draw.polygon(points, color)

    def stroke_path(
        self, color: str, width: float, path: str | Sequence[Point], *, mirror: bool = False
    ) -> None:
        for points in self._project(path, mirror):
            self._draw.line(points, color, round(width * self._scale))
            for point in points:
                self._draw.circle(point, width * self._scale / 2 - 1, color)

    def fill_ellipse(
        self,
        color: str,
        center: Point,
        radius_x: float,
        radius_y: float | None = None,
        *,
        mirror: bool = False,
    ) -> None:
        dx, dy = radius_x * self._scale, (radius_y or radius_x) * self._scale
        for ((x, y),) in self._project([center], mirror):
            self._draw.ellipse((x - dx, y - dy, x + dx, y + dy), color)

    def fill_box(
        self,
        color: str,
        box: tuple[float, float, float, float],
        radius: float = 0,
        *,
        mirror: bool = False,
    ) -> None:
        """`box` is left, top, right, bottom."""
        for (x0, y0), (x1, y1) in self._project([box[:2], box[2:]], mirror):
            corners = (round(min(x0, x1)), round(y0), round(max(x0, x1)), round(y1))
            self._draw.rounded_rectangle(corners, round(radius * self._scale), color)

    def fill_gradient(self, top_color: str, bottom_color: str, top: float, bottom: float) -> None:
        rows = range(round(top * self._scale), round(bottom * self._scale))
        for index, y in enumerate(rows):
            color = mix_colors(top_color, bottom_color, index / len(rows))
            self._draw.line((0, y, self._image.width, y), color)

    def render_image(self) -> Image.Image:
        return self._image.reduce(_SUPERSAMPLING)
