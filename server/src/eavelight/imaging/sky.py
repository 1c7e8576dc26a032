"""Sky segmentation, shared by the dusk base and the roofline features."""

import cv2
import numpy as np

from eavelight.imaging.arrays import (
    EPSILON,
    BoolArray,
    ByteArray,
    FloatArray,
    apply_smoothstep,
    blur_image,
    calculate_magnitude,
    convert_to_lab,
    create_disc,
    expand_channels,
    get_size,
    resize_image,
    scale_size,
)
from eavelight.imaging.clouds import find_coloured_clouds
from eavelight.imaging.segments import detect_segments, measure_lengths

SEGMENTATION_LONG_EDGE_PX = 800
MIN_HIGHLIGHT_LEVEL = 210
MAX_EXPOSURE_GAIN = 2.5
# Colour thresholds are CIELAB distances; gradients are per pixel at the segmentation resolution.
MAX_SKY_GRADIENT = 2.4
MIN_BLUE_LIGHTNESS = 22
MAX_BLUE_B = -9
MIN_CLOUD_LIGHTNESS = 52
MAX_FOLIAGE_A = -6
MIN_FOLIAGE_B = 10
SEED_HEIGHT_FRACTION = 0.04
MIN_SEED_AREA_FRACTION = 0.001
MIN_DETACHED_AREA_PX = 30
MAX_DETACHED_DISTANCE = 9
MAX_DETACHED_GAP_PX = 14
MAX_SKY_DEPTH_FRACTION = 0.88
MAX_SKY_AREA_FRACTION = 0.85
MIN_BRIGHT_CLOUD_LIGHTNESS = 68
MAX_CLOUD_B = 5
MAX_CLOUD_GRADIENT = 7.0
MIN_STRAIGHT_EDGE_PX = 36
DEEP_BLUE_RANGE = (-18, -27)  # of b; little but sky is this blue above the horizon
MAX_DEEP_BLUE_DEPTH_FRACTION = 0.5
MATTE_OPAQUE_DISTANCE = 9
MATTE_CLEAR_DISTANCE = 34
MATTE_BAND_PX = 3
CANOPY_REACH_PX = 70
CANOPY_WINDOW_PX = 6
CANOPY_TEXTURE_RANGE = (3.0, 7.0)


def segment_sky(pixels: ByteArray) -> BoolArray:
    """Return the certain sky, at the segmentation resolution and slightly inside its edges."""
    lab = _reduce_to_lab(_correct_underexposure(pixels))
    is_smooth = _calculate_gradient(lab) < MAX_SKY_GRADIENT
    candidates = (is_smooth & _is_sky_coloured(lab)).astype(np.uint8)
    candidates[round(len(lab) * MAX_SKY_DEPTH_FRACTION) :] = 0
    # The opening cuts thin leaks from the sky into pale trim and siding.
    opened = cv2.morphologyEx(candidates, cv2.MORPH_OPEN, create_disc(2))
    _, labels, stats, _ = cv2.connectedComponentsWithStats(opened, connectivity=4)
    is_seed = (stats[:, cv2.CC_STAT_TOP] <= len(lab) * SEED_HEIGHT_FRACTION) & (
        stats[:, cv2.CC_STAT_AREA] >= labels.size * MIN_SEED_AREA_FRACTION
    )
    is_seed[0] = False
    sky: BoolArray = is_seed[labels.astype(np.intp)]
    # A smooth region that fills the frame is a close-up of a wall.
    if not sky.any() or sky.mean() > MAX_SKY_AREA_FRACTION:
        return np.zeros_like(sky)
    sky = _add_detached_regions(sky, labels, lab)
    return _fill_clouds(_add_horizon_clouds(sky, lab), lab)


def find_skyline(sky: BoolArray) -> FloatArray:
    """Return the lowest row of sky in each column, or 0 for a column without sky."""
    return np.asarray(np.where(sky, np.arange(len(sky))[:, None], 0).max(axis=0), np.float64)


def extrapolate_sky(image: FloatArray, sky: BoolArray) -> FloatArray:
    """Extend the colours of image inside sky over the whole frame, by pyramid push-pull."""
    weight = expand_channels(sky.astype(np.float32))
    levels = [(image * weight, weight)]
    while min(get_size(levels[-1][0])) > 2:
        levels.append((cv2.pyrDown(levels[-1][0]), cv2.pyrDown(levels[-1][1])))
    total, weight = levels.pop()
    filled: FloatArray = total / (weight + EPSILON)
    for total, weight in reversed(levels[1:]):
        confidence = np.minimum(weight * 4, 1)
        coarse = resize_image(filled, get_size(total))
        filled = confidence * total / (weight + EPSILON) + (1 - confidence) * coarse
    return resize_image(filled, get_size(image))


def calculate_sky_alpha(pixels: ByteArray, sky: BoolArray) -> FloatArray:
    """Matte the sky at full resolution, along its edges and through tree canopies."""
    size = get_size(pixels)
    if not sky.any():
        return np.zeros(pixels.shape[:2], np.float32)
    pixels = _correct_underexposure(pixels)
    lab = _reduce_to_lab(pixels)
    sky_colour = resize_image(extrapolate_sky(lab, sky), size)
    full_lab = convert_to_lab(pixels)
    distance = calculate_magnitude(full_lab - sky_colour)
    similarity = apply_smoothstep(distance, MATTE_CLEAR_DISTANCE, MATTE_OPAQUE_DISTANCE)

    clouded_sky = sky | find_coloured_clouds(lab, sky)
    gap_px = _measure_gap(clouded_sky)
    texture = blur_image(_calculate_gradient(lab), CANOPY_WINDOW_PX)
    canopy = apply_smoothstep(texture, *CANOPY_TEXTURE_RANGE) * _calculate_isotropy(lab)
    canopy *= apply_smoothstep(gap_px, CANOPY_REACH_PX, CANOPY_REACH_PX / 2)
    band = apply_smoothstep(gap_px, 2 * MATTE_BAND_PX, MATTE_BAND_PX)
    allowed = resize_image(np.maximum(band, canopy), size)
    certain = resize_image(blur_image(clouded_sky.astype(np.float32), 0.7), size)
    alpha: FloatArray = np.maximum(certain, similarity * allowed)
    if np.median(lab[sky][::7, 2]) < DEEP_BLUE_RANGE[0]:
        upper = np.s_[: round(len(pixels) * MAX_DEEP_BLUE_DEPTH_FRACTION)]
        alpha[upper] = np.maximum(
            alpha[upper], apply_smoothstep(full_lab[upper][..., 2], *DEEP_BLUE_RANGE)
        )
    return alpha


def _correct_underexposure(pixels: ByteArray) -> ByteArray:
    highlight_level = max(float(np.percentile(pixels[::8, ::8], 99)), 1)
    gain = float(np.clip(MIN_HIGHLIGHT_LEVEL / highlight_level, 1, MAX_EXPOSURE_GAIN))
    return cv2.convertScaleAbs(pixels, alpha=gain)


def _reduce_to_lab(pixels: ByteArray) -> FloatArray:
    size = get_size(pixels)
    return convert_to_lab(
        resize_image(pixels, scale_size(size, SEGMENTATION_LONG_EDGE_PX / max(size)))
    )


def _calculate_gradient(lab: FloatArray) -> FloatArray:
    horizontal = calculate_magnitude(cv2.Sobel(lab, cv2.CV_32F, 1, 0, scale=1 / 8))
    vertical = calculate_magnitude(cv2.Sobel(lab, cv2.CV_32F, 0, 1, scale=1 / 8))
    return cv2.magnitude(horizontal, vertical)


def _calculate_isotropy(lab: FloatArray) -> FloatArray:
    """Return 1 where edges run in all directions (foliage), 0 where they align (trim, siding)."""
    dx = cv2.Sobel(lab[..., 0], cv2.CV_32F, 1, 0)
    dy = cv2.Sobel(lab[..., 0], cv2.CV_32F, 0, 1)
    xx, yy, xy = (blur_image(term, CANOPY_WINDOW_PX) for term in (dx * dx, dy * dy, dx * dy))
    coherence = np.hypot(xx - yy, 2 * xy) / (xx + yy + EPSILON)
    return apply_smoothstep(coherence, 0.6, 0.35)


def _is_sky_coloured(lab: FloatArray) -> BoolArray:
    lightness, green_red, blue_yellow = cv2.split(lab)
    is_blue = (blue_yellow < MAX_BLUE_B) & (lightness > MIN_BLUE_LIGHTNESS)
    is_foliage = (green_red < MAX_FOLIAGE_A) & (blue_yellow > MIN_FOLIAGE_B)
    return is_blue | ((lightness > MIN_CLOUD_LIGHTNESS) & ~is_foliage)


def _measure_gap(sky: BoolArray) -> FloatArray:
    return cv2.distanceTransform((~sky).astype(np.uint8), cv2.DIST_L2, 3)


def _add_detached_regions(sky: BoolArray, labels: FloatArray, lab: FloatArray) -> BoolArray:
    """Add regions of the sky's colour that a wire, a branch or a cloud edge cuts off."""
    distance = calculate_magnitude(lab - extrapolate_sky(lab, sky))
    flat_labels = labels.ravel()
    area = np.bincount(flat_labels)
    is_adjacent = _measure_gap(sky) < MAX_DETACHED_GAP_PX
    adjacent_area = np.bincount(flat_labels, is_adjacent.ravel())
    mean_distance = np.bincount(flat_labels, (distance * is_adjacent).ravel()) / (
        adjacent_area + EPSILON
    )
    is_sky = (adjacent_area >= MIN_DETACHED_AREA_PX) & (mean_distance < MAX_DETACHED_DISTANCE)
    is_sky &= area < sky.sum()
    is_sky[0] = False
    extended: BoolArray = sky | is_sky[labels]
    return extended


def _add_horizon_clouds(sky: BoolArray, lab: FloatArray) -> BoolArray:
    """Grow the sky across cloud outlines, which unlike those of a house are never straight."""
    lightness, green_red, blue_yellow = cv2.split(lab)
    is_cloud = (
        (lightness > MIN_BRIGHT_CLOUD_LIGHTNESS) & (blue_yellow < MAX_CLOUD_B) & (green_red > -12)
    )
    is_soft = _calculate_gradient(lab) < MAX_CLOUD_GRADIENT
    passable = (is_soft & (is_cloud | (blue_yellow < DEEP_BLUE_RANGE[0]))).astype(np.uint8)
    passable[round(len(lab) * MAX_SKY_DEPTH_FRACTION) :] = 0
    segments = detect_segments((lightness * 2.55).astype(np.uint8))
    straight = segments[measure_lengths(segments) > MIN_STRAIGHT_EDGE_PX]
    cv2.polylines(passable, list(np.rint(straight).astype(np.int32)), False, 0, 3)
    opened = cv2.morphologyEx(passable, cv2.MORPH_OPEN, create_disc(3))
    label_count, labels = cv2.connectedComponents(opened, connectivity=4)
    is_connected = np.bincount(labels[sky], minlength=label_count) > 0
    is_connected[0] = False
    extended: BoolArray = sky | is_connected[labels.astype(np.intp)]
    return extended


def _fill_clouds(sky: BoolArray, lab: FloatArray) -> BoolArray:
    """Grow the sky over cloud texture: sky-coloured pixels that no hard edge separates from it."""
    is_soft = (_calculate_gradient(lab) < MAX_CLOUD_GRADIENT) & _is_sky_coloured(lab)
    closed = cv2.morphologyEx(sky.astype(np.uint8), cv2.MORPH_CLOSE, create_disc(6))
    sky = sky | (closed.astype(bool) & is_soft)
    _, labels, stats, _ = cv2.connectedComponentsWithStats((~sky).astype(np.uint8))
    soft_fraction = np.bincount(labels.ravel(), is_soft.ravel()) / np.maximum(
        stats[:, cv2.CC_STAT_AREA], 1
    )
    is_floating = stats[:, cv2.CC_STAT_TOP] + stats[:, cv2.CC_STAT_HEIGHT] < len(lab)
    filled: BoolArray = sky | (is_floating & (soft_fraction > 0.8))[labels]
    return filled
