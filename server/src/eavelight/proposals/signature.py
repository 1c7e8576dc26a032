"""Draws a signature as dark ink on a transparent image."""

from collections.abc import Sequence
from pathlib import Path

from PIL import Image, ImageDraw, ImageFont

from eavelight.proposals.schemas import SignatureIn, Stroke

# Drawn at twice the final size, since Pillow does not antialias lines.
SUPERSAMPLING = 2
WIDTH_PX, HEIGHT_PX = 1800, 600
MARGIN_PX = 40
STROKE_WIDTH_PX = 10
FONT_SIZE_PX = 300
INK_COLOR = (15, 17, 23)
FONT_PATH = Path(__file__).parent / "fonts" / "GreatVibes-Regular.ttf"


def draw_strokes(draw: ImageDraw.ImageDraw, strokes: Sequence[Stroke]) -> None:
    xs, ys = zip(*(point for stroke in strokes for point in stroke), strict=True)
    center_x, center_y = (min(xs) + max(xs)) / 2, (min(ys) + max(ys)) / 2
    units_per_px = max(
        (max(xs) - min(xs)) / (WIDTH_PX - 2 * MARGIN_PX),
        (max(ys) - min(ys)) / (HEIGHT_PX - 2 * MARGIN_PX),
        1e-9,
    )
    for stroke in strokes:
        points = [
            (
                WIDTH_PX / 2 + (x - center_x) / units_per_px,
                HEIGHT_PX / 2 + (y - center_y) / units_per_px,
            )
            for x, y in stroke
        ]
        draw.line(points, fill=INK_COLOR, width=STROKE_WIDTH_PX, joint="curve")
        for end_point in (points[0], points[-1]):
            draw.circle(end_point, STROKE_WIDTH_PX / 2, fill=INK_COLOR)


def draw_name(draw: ImageDraw.ImageDraw, name: str) -> None:
    font = ImageFont.truetype(FONT_PATH, FONT_SIZE_PX)
    scale = min(1, (WIDTH_PX - 4 * MARGIN_PX) / max(font.getlength(name), 1))
    fitted_font = font.font_variant(size=max(1, FONT_SIZE_PX * scale))
    draw.text((WIDTH_PX / 2, HEIGHT_PX / 2), name, fill=INK_COLOR, font=fitted_font, anchor="mm")


def draw_signature(signature: SignatureIn) -> Image.Image:
    image = Image.new("RGBA", (WIDTH_PX, HEIGHT_PX), (*INK_COLOR, 0))
    draw = ImageDraw.Draw(image)
    if signature.strokes:
        draw_strokes(draw, signature.strokes)
    else:
        draw_name(draw, signature.name)
    return image.reduce(SUPERSAMPLING)
