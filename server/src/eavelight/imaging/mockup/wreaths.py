"""A fir wreath with a bow, painted into the albedo so that the bulbs light it."""

from functools import cache

import cv2
import numpy as np

from eavelight.imaging.arrays import FloatArray, blur_image, resize_image
from eavelight.imaging.mockup.layout import Layout
from eavelight.imaging.scene import Wreath

MAX_WREATH_COUNT = 60
DIAMETER_RANGE_FEET = (1.0, 8.0)
# Lengths below are fractions of the outer radius, with y pointing down.
RING_RADIUS_RANGE = (0.56, 0.9)
BOW_HALF_ANGLE = 0.42  # radians either side of the bottom that the bow covers
SPRITE_EXTENT = 1.4
SPRITE_SIZE_PX = 448
SPRIG_COUNT = 330
NEEDLES_PER_SPRIG = 9
NEEDLE_LENGTH = 0.15
FIR_COLOUR = (0.05, 0.2, 0.055)
BOW_COLOUR = (1.25, 0.02, 0.025)
BOW_CENTER = (0, 0.7)
# The right half of the bow, back to front, as (shade, polygon around BOW_CENTER).
BOW_PARTS = (
    (0.6, ((0, 0), (0.1, 0), (0.36, 0.48), (0.23, 0.44), (0.16, 0.57))),
    (
        1.0,
        (
            (0, -0.03),
            (0.2, -0.21),
            (0.36, -0.24),
            (0.43, -0.1),
            (0.42, 0.08),
            (0.32, 0.14),
            (0, 0.05),
        ),
    ),
    (0.35, ((0.05, 0), (0.27, -0.08), (0.3, 0.0))),
    (1.2, ((0, -0.08), (0.06, -0.07), (0.08, 0), (0.06, 0.08), (0, 0.09))),
)
SHADOW_OPACITY = 0.6
SHADOW_OFFSET_PX = 14
SHADOW_SIGMA_PX = 12


def calculate_radius_px(wreath: Wreath, layout: Layout) -> float:
    return float(np.clip(wreath.diameter_feet, *DIAMETER_RANGE_FEET)) * layout.px_per_foot / 2


def paint_wreath(wreath: Wreath, layout: Layout, albedo: FloatArray, emission: FloatArray) -> None:
    """Composite the wreath over albedo, and hide the emission behind it. Both change in place."""
    half_size = round(calculate_radius_px(wreath, layout) * SPRITE_EXTENT)
    sprite = resize_image(_draw_sprite(), (2 * half_size, 2 * half_size))
    corner = np.rint(layout.convert_points([wreath.center])[0]).astype(int) - half_size
    left, top = corner.clip(0, layout.size)
    right, bottom = (corner + 2 * half_size).clip(0, layout.size)
    if left == right or top == bottom:
        return
    sprite = sprite[top - corner[1] : bottom - corner[1], left - corner[0] : right - corner[0]]
    region = np.s_[top:bottom, left:right]
    albedo[region] = albedo[region] * (1 - sprite[..., 3:]) + sprite[..., :3]
    emission[region] *= 1 - sprite[..., 3:]


@cache
def _draw_sprite() -> FloatArray:
    """Return premultiplied linear RGBA."""
    sprite = np.zeros((SPRITE_SIZE_PX, SPRITE_SIZE_PX, 4), np.float32)
    _draw_sprigs(sprite)
    for shade, polygon in BOW_PARTS:
        for side in (-1, 1):
            points = _convert_to_sprite_px(np.array(polygon) * (side, 1) + BOW_CENTER)
            cv2.fillPoly(sprite, [points], (*(np.array(BOW_COLOUR) * shade), 1))
    sprite = blur_image(sprite, 1.2)
    shadow = np.roll(blur_image(sprite[..., 3].copy(), SHADOW_SIGMA_PX), SHADOW_OFFSET_PX, axis=0)
    sprite[..., 3] += (1 - sprite[..., 3]) * shadow * SHADOW_OPACITY
    return sprite


def _draw_sprigs(sprite: FloatArray) -> None:
    random = np.random.default_rng(0)
    # Later sprigs lie on top and are lighter, which reads as depth.
    for depth in np.linspace(0.15, 1, SPRIG_COUNT):
        angle = random.uniform(0, 2 * np.pi)
        root = random.uniform(*RING_RADIUS_RANGE) * np.array([np.cos(angle), np.sin(angle)])
        colour = np.array(FIR_COLOUR) * depth * random.uniform(0.4, 1.6)
        for heading in angle + np.pi / 2 + random.normal(0, 0.75, NEEDLES_PER_SPRIG):
            tip = root + NEEDLE_LENGTH * np.array([np.cos(heading), np.sin(heading)])
            cv2.polylines(
                sprite, [_convert_to_sprite_px(np.array([root, tip]))], False, (*colour, 1), 3
            )


def _convert_to_sprite_px(points: FloatArray) -> FloatArray:
    result: FloatArray = np.rint((points / SPRITE_EXTENT + 1) * SPRITE_SIZE_PX / 2).astype(np.int32)
    return result
