"""Finds the dark or glowing sunset clouds that `segment_sky` rejects for their colour."""

import cv2
import numpy as np

from eavelight.imaging.arrays import (
    EPSILON,
    BoolArray,
    FloatArray,
    blur_image,
    calculate_magnitude,
    create_disc,
)

# Lengths are pixels, and colours CIELAB, at the segmentation resolution.
GRADIENT_WINDOW_PX = 1.5
MAX_HORIZONTAL_GRADIENT = 4.0
MAX_STREAK_HEIGHT_PX = 41
MIN_STREAK_LIGHTNESS = 20
MIN_GLOW_LIGHTNESS = 70
MIN_GLOW_A = 4
MIN_SKY_BORDER_FRACTION = 0.45
OUTLINE_PX = 2


def find_coloured_clouds(lab: FloatArray, sky: BoolArray) -> BoolArray:
    """Return regions outside `sky` that it mostly surrounds and that have no vertical edges.

    Branches, chimneys and trim all have such edges, whereas a cloud is stretched horizontally.
    """
    lightness, green_red, _ = cv2.split(lab)
    horizontal = calculate_magnitude(cv2.Sobel(lab, cv2.CV_32F, 1, 0, scale=1 / 8))
    is_soft = blur_image(horizontal, GRADIENT_WINDOW_PX) < MAX_HORIZONTAL_GRADIENT
    is_streak = _is_between_sky(sky) & (lightness > MIN_STREAK_LIGHTNESS) & (green_red > 0)
    is_glowing = (lightness > MIN_GLOW_LIGHTNESS) & (green_red > MIN_GLOW_A)
    candidates = ~sky & is_soft & (is_streak | is_glowing)
    # The opening removes the thin margin that `sky` leaves along every roof.
    opened = cv2.morphologyEx(candidates.astype(np.uint8), cv2.MORPH_OPEN, create_disc(2))
    clouds = _select_surrounded_regions(opened, sky)
    return cv2.dilate(clouds.astype(np.uint8), create_disc(OUTLINE_PX)).astype(bool)


def _is_between_sky(sky: BoolArray) -> BoolArray:
    column = np.ones((MAX_STREAK_HEIGHT_PX, 1), np.uint8)
    return cv2.morphologyEx(sky.astype(np.uint8), cv2.MORPH_CLOSE, column).astype(bool)


def _select_surrounded_regions(mask: cv2.typing.MatLike, sky: BoolArray) -> BoolArray:
    label_count, labels = cv2.connectedComponents(mask)
    grown = cv2.dilate(labels.astype(np.float32), create_disc(OUTLINE_PX)).astype(np.intp)
    is_border = labels == 0
    border_area = np.bincount(grown[is_border], minlength=label_count)
    sky_border_area = np.bincount(grown[is_border & sky], minlength=label_count)
    is_surrounded = sky_border_area / (border_area + EPSILON) > MIN_SKY_BORDER_FRACTION
    is_surrounded[0] = False
    selected: BoolArray = is_surrounded[labels.astype(np.intp)]
    return selected
