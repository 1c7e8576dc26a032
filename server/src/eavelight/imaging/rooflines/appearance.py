"""First-stage features: what the photo looks like around each candidate."""

import cv2
import numpy as np

from eavelight.imaging.arrays import (
    EPSILON,
    BoolArray,
    ByteArray,
    FloatArray,
    apply_smoothstep,
    blur_image,
    convert_to_lab,
)
from eavelight.imaging.rooflines.candidates import Edges
from eavelight.imaging.segments import (
    calculate_angles,
    interpolate_points,
    measure_lengths,
    sample_image,
)
from eavelight.imaging.sky import find_skyline

SAMPLE_FRACTIONS = np.linspace(0.08, 0.92, 9)
# Vertical bands around a candidate as (top, bottom) offsets in pixels; negative is above.
BANDS_PX = (
    (-70, -36),
    (-36, -18),
    (-18, -8),
    (-8, -2),
    (2, 8),
    (8, 18),
    (18, 36),
    (36, 70),
    (70, 130),
)
CONTRAST_BAND_PAIRS = ((3, 4), (2, 5), (1, 6), (2, 3), (4, 5), (4, 6), (5, 6), (1, 2))
LONG_EDGE_PX = 24
MAX_DISTANCE_PX = 400


def calculate_appearance_features(pixels: ByteArray, sky: BoolArray, edges: Edges) -> FloatArray:
    """Return one row per candidate. Features are symmetric under a horizontal flip."""
    segments = edges.candidates
    lab = convert_to_lab(pixels)
    vertical_map = draw_segments(sky.shape, edges.verticals)
    texture_maps = _calculate_texture_maps(lab)
    long_edges = segments[measure_lengths(segments) > LONG_EDGE_PX]
    is_sloped = np.abs(calculate_angles(long_edges)) > 14
    structure_maps = [
        sky.astype(np.float32),
        vertical_map,
        draw_segments(sky.shape, long_edges[~is_sloped]),
        draw_segments(sky.shape, long_edges[is_sloped]),
        apply_smoothstep(lab[..., 1], -4, -12) * apply_smoothstep(lab[..., 2], 4, 14),  # foliage
    ]
    colours = [average_bands(plane, segments) for plane in cv2.split(lab)]
    columns = [
        measure_lengths(segments),
        np.abs(calculate_angles(segments)),
        np.abs(segments[:, :, 0].mean(axis=1) / sky.shape[1] - 0.5),
        np.minimum(segments[:, 0, 0], sky.shape[1] - segments[:, 1, 0]),
        colours[0][:, 1:7] - np.median(lab[::4, ::4, 0]),
        *_compare_bands(colours),
        *(average_bands(plane, segments) for plane in (*texture_maps, *structure_maps)),
        *_locate_in_mass(blur_image(vertical_map, 3), segments),
        *_locate_below_sky(sky, segments),
        *_find_apex_partners(segments),
    ]
    return np.column_stack(columns).astype(np.float32)


def draw_segments(shape: tuple[int, ...], segments: FloatArray) -> FloatArray:
    plane = np.zeros(shape, np.float32)
    cv2.polylines(plane, list(np.rint(segments).astype(np.int32)), False, 1)
    return plane


def average_bands(plane: FloatArray, segments: FloatArray) -> FloatArray:
    """Return the mean of plane in each of BANDS_PX, with shape (count, len(BANDS_PX))."""
    sums = np.cumsum(cv2.blur(plane, (7, 1)), axis=0)
    points = interpolate_points(segments, SAMPLE_FRACTIONS)
    totals = {
        offset: sample_image(sums, points + np.array([0, offset])).mean(axis=1)
        for offset in np.unique(BANDS_PX)
    }
    return np.column_stack(
        [(totals[bottom] - totals[top]) / (bottom - top) for top, bottom in BANDS_PX]
    )


def _calculate_texture_maps(lab: FloatArray) -> list[FloatArray]:
    """Return horizontal and vertical gradients, and the roughness that marks shingles."""
    log_lightness = np.log(lab[..., 0] + 12)
    dx = np.abs(cv2.Sobel(log_lightness, cv2.CV_32F, 1, 0))
    dy = np.abs(cv2.Sobel(log_lightness, cv2.CV_32F, 0, 1))
    detail = np.abs(cv2.Sobel(log_lightness, cv2.CV_32F, 1, 1))
    roughness = cv2.medianBlur(detail, 5)
    return [np.minimum(dx, 0.6), np.minimum(dy, 0.6), np.log(roughness + 0.004)]


def _compare_bands(colours: list[FloatArray]) -> list[FloatArray]:
    lightness, green_red, blue_yellow = colours
    columns = []
    for upper, lower in CONTRAST_BAND_PAIRS:
        yellow_step = blue_yellow[:, upper] - blue_yellow[:, lower]
        columns.append(np.log((lightness[:, upper] + 10) / (lightness[:, lower] + 10)))
        columns.append(np.hypot(green_red[:, upper] - green_red[:, lower], yellow_step))
    return columns


def _locate_in_mass(mass: FloatArray, segments: FloatArray) -> list[FloatArray]:
    """Locate the candidates within the distribution of vertical edges, overall and by column."""
    points = interpolate_points(segments, SAMPLE_FRACTIONS)
    x, y = segments.mean(axis=1).T
    total = mass.sum() + EPSILON
    row_quantiles = np.cumsum(mass.sum(axis=1)) / total
    column_quantiles = np.cumsum(mass.sum(axis=0)) / total
    rows = np.arange(len(mass))
    columns = [
        np.interp(y, rows, row_quantiles),
        np.interp(segments[:, :, 1].max(axis=1), rows, row_quantiles),
        np.abs(np.interp(x, np.arange(mass.shape[1]), column_quantiles) - 0.5),
        y - np.searchsorted(row_quantiles, 0.5),
        y - np.searchsorted(row_quantiles, 0.9),
    ]
    for window_px in (15, 81):
        sums = np.cumsum(cv2.blur(mass, (window_px, 1)), axis=0)
        above = sample_image(sums, points).mean(axis=1)
        below = sample_image(sums, points + np.array([0, len(mass)])).mean(axis=1) - above
        columns += [above, below, above / (above + below + 0.1)]
    return columns


def _locate_below_sky(sky: BoolArray, segments: FloatArray) -> list[FloatArray]:
    points = interpolate_points(segments, SAMPLE_FRACTIONS)
    skyline = find_skyline(sky)
    depths = points[..., 1] - np.interp(points[..., 0], np.arange(len(skyline)), skyline)
    gap = cv2.distanceTransform((~sky).astype(np.uint8), cv2.DIST_L2, 3).clip(0, MAX_DISTANCE_PX)
    gaps = sample_image(gap, points)
    return [
        depths.min(axis=1),
        np.median(depths, axis=1),
        depths.max(axis=1),
        gaps.min(axis=1),
        gaps.mean(axis=1),
    ]


def _find_apex_partners(segments: FloatArray) -> list[FloatArray]:
    """Describe the best edge of opposite slope that meets each candidate's upper end."""
    angles, lengths = calculate_angles(segments), measure_lengths(segments)
    apexes = np.where((angles > 0)[:, None], segments[:, 0], segments[:, 1])
    distances = np.linalg.norm(apexes[:, None] - apexes[None], axis=2)
    is_opposite = (np.outer(angles, angles) < 0) & (np.abs(angles[:, None] - angles[None]) > 20)
    strengths = is_opposite * np.minimum(lengths, 120) * np.exp(-distances / 12)
    partners = strengths.argmax(axis=1)
    asymmetry = np.abs(angles + angles[partners])
    return [
        strengths.max(axis=1),
        np.where(is_opposite, distances, MAX_DISTANCE_PX).min(axis=1),
        np.where(strengths.max(axis=1) > 1, asymmetry, 90),
        (strengths * np.exp(-np.abs(angles[:, None] + angles[None]) / 8)).max(axis=1),
    ]
