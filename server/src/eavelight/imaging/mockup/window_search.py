"""Finding the outline of a window from a tapped point."""

from dataclasses import dataclass

import cv2
import numpy as np

from eavelight.imaging.arrays import (
    ByteArray,
    FloatArray,
    IntArray,
    blur_image,
    calculate_magnitude,
    convert_to_lab,
)

# The search runs on a crop of fixed scale, centred on the tap.
SEARCH_PX_PER_FOOT = 14
SEARCH_RADIUS_PX = 7 * SEARCH_PX_PER_FOOT
SHEARS = (0.0, -0.08, 0.08, -0.18, 0.18)  # slope of the sill in an oblique photo
SHEAR_PENALTY = 0.6
MUNTIN_FILTER_PX = 5
EDGE_CANDIDATE_COUNT = 7
MIN_EDGE_OFFSET_PX = 3
EDGE_SATURATION = 7.0
TYPICAL_SIZE_FEET = (2.8, 3.8)
SIZE_PRIOR_WEIGHT = 0.22
CENTERING_WEIGHT = 0.25
DIVIDER_WEIGHT = 0.5
WEAKEST_PART_WEIGHT = 0.7
FALLBACK_HALF_SIZE_PX = (16, 24)
MIN_SCORE = 0.05
EDGE_WIDTH_PX = 4
MAX_ARCH_COLOUR_DISTANCE = 7
MULLION_RANGE_FEET = (0.05, 0.75)
MAX_SASH_COLOUR_DISTANCE = 16
MIN_SASH_DETAIL_RATIO = 0.65
MIN_SASH_CORRELATION = 0.42
MAX_ADJACENT_SASH_COUNT = 2  # on each side


@dataclass(frozen=True)
class WindowBox:
    """Edges in working pixels; at x the top edge is at top + shear * (x - center of the box)."""

    left: float
    top: float
    right: float
    bottom: float
    shear: float


def find_window_sashes(pixels: ByteArray, tap: FloatArray, px_per_foot: float) -> list[WindowBox]:
    """Return the sash at tap, followed by the identical ones that share its frame."""
    sashes = [_find_sash(pixels, tap, px_per_foot)]
    for direction in (-1, 1):
        current = sashes[0]
        for _ in range(MAX_ADJACENT_SASH_COUNT):
            adjacent = _find_adjacent_sash(pixels, current, direction, px_per_foot)
            if adjacent is None:
                break
            sashes.append(adjacent)
            current = adjacent
    return sashes


def _find_sash(pixels: ByteArray, tap: FloatArray, px_per_foot: float) -> WindowBox:
    """Return the window-sized parallelogram around tap with the strongest four edges."""
    step = px_per_foot / SEARCH_PX_PER_FOOT
    best_score, best_shear = MIN_SCORE, 0.0
    best_edges = np.array([*np.negative(FALLBACK_HALF_SIZE_PX), *FALLBACK_HALF_SIZE_PX])
    for shear in SHEARS:
        crop = _sample_crop(pixels, tap, step, shear)
        score, edges = _search_rectangles(crop)
        score *= 1 - SHEAR_PENALTY * abs(shear)
        if score > best_score:
            best_score, best_shear, best_edges = score, shear, _include_arch(crop, edges)
    left, top, right, bottom = best_edges * step
    y = tap[1] + best_shear * (left + right) / 2
    return WindowBox(tap[0] + left, y + top, tap[0] + right, y + bottom, best_shear)


def _sample_crop(pixels: ByteArray, tap: FloatArray, step: float, shear: float) -> FloatArray:
    """Return a CIELAB crop in which a median filter has removed the muntins."""
    linear_part = np.array([[step, 0], [step * shear, step]])
    matrix = np.column_stack([linear_part, tap - linear_part @ np.full(2, SEARCH_RADIUS_PX)])
    crop = cv2.warpAffine(
        pixels,
        matrix,
        (2 * SEARCH_RADIUS_PX + 1, 2 * SEARCH_RADIUS_PX + 1),
        flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
        borderMode=cv2.BORDER_REPLICATE,
    )
    filtered = cv2.medianBlur(cv2.medianBlur(crop, MUNTIN_FILTER_PX), MUNTIN_FILTER_PX)
    return blur_image(convert_to_lab(filtered), 0.8)


def _search_rectangles(lab: FloatArray) -> tuple[float, IntArray]:
    """Return the best score and its (left, top, right, bottom) relative to the crop's center."""
    vertical_edges = _measure_edges(lab, 1, 0)
    horizontal_edges = _measure_edges(lab, 0, 1).T
    lefts, rights = _find_edge_candidates(vertical_edges)
    tops, bottoms = _find_edge_candidates(horizontal_edges)
    left, top, right, bottom = (axis.ravel() for axis in np.meshgrid(lefts, tops, rights, bottoms))

    left_strength, right_strength, divider = _score_sides(vertical_edges, left, right, top, bottom)
    top_strength, bottom_strength, rail = _score_sides(horizontal_edges, top, bottom, left, right)
    scores = (left_strength * right_strength * top_strength * bottom_strength) ** 0.25
    # A strong edge across the inside means that the box includes a shutter or the wall.
    scores *= (1 - DIVIDER_WEIGHT * divider**2) * (1 - DIVIDER_WEIGHT * rail**2 / 2)
    for low, high, typical_feet in zip(
        (left, top), (right, bottom), TYPICAL_SIZE_FEET, strict=True
    ):
        size_error = np.log((high - low) / SEARCH_PX_PER_FOOT / typical_feet)
        offset = (low + high - 2 * SEARCH_RADIUS_PX) / (high - low)
        scores *= np.exp(-SIZE_PRIOR_WEIGHT * size_error**2 - CENTERING_WEIGHT * offset**2)
    best = scores.argmax()
    edges = np.array([left[best], top[best], right[best], bottom[best]])
    return float(scores[best]), edges - SEARCH_RADIUS_PX


def _include_arch(lab: FloatArray, edges: IntArray) -> IntArray:
    """Raise the top edge over glass of the same colour, which an arch leaves above a rectangle."""
    left, top, right, _ = edges + SEARCH_RADIUS_PX
    quarter_width = (right - left) // 4
    row_colours = np.median(lab[:, left + quarter_width : right - quarter_width], axis=1)
    glass_colour = np.median(row_colours[top : SEARCH_RADIUS_PX + 1], axis=0)
    is_glass = np.linalg.norm(row_colours - glass_colour, axis=1) < MAX_ARCH_COLOUR_DISTANCE
    arch_top = top
    for row in range(top, max(top - 2 * quarter_width - EDGE_WIDTH_PX, 0), -1):
        if is_glass[row] and arch_top - row <= EDGE_WIDTH_PX:
            arch_top = row
    # An arch closes within half the width; a colour that continues beyond that is the wall's.
    if top - arch_top > 2 * quarter_width + 1:
        return edges
    return np.array([edges[0], arch_top - SEARCH_RADIUS_PX, *edges[2:]])


def _measure_edges(lab: FloatArray, order_x: int, order_y: int) -> FloatArray:
    gradient = calculate_magnitude(cv2.Sobel(lab, cv2.CV_32F, order_x, order_y, scale=1 / 8))
    strength: FloatArray = np.tanh(gradient / EDGE_SATURATION)
    return strength


def _find_edge_candidates(edges: FloatArray) -> tuple[IntArray, IntArray]:
    """Return the columns of the strongest vertical edges on each side of the center."""
    band = slice(SEARCH_RADIUS_PX - SEARCH_PX_PER_FOOT, SEARCH_RADIUS_PX + SEARCH_PX_PER_FOOT)
    profile = edges[band].mean(axis=0)
    peaks = profile * ((profile >= np.roll(profile, 1)) & (profile > np.roll(profile, -1)))
    offsets = np.arange(MIN_EDGE_OFFSET_PX, SEARCH_RADIUS_PX)
    before, after = (
        columns[np.argsort(-peaks[columns] / (offsets + 40))[:EDGE_CANDIDATE_COUNT]]
        for columns in (SEARCH_RADIUS_PX - offsets, SEARCH_RADIUS_PX + offsets)
    )
    return before, after


def _score_sides(
    edges: FloatArray, low: IntArray, high: IntArray, start: IntArray, end: IntArray
) -> tuple[FloatArray, FloatArray, FloatArray]:
    """Return the edge strength on columns low and high, and the highest between them."""
    sums = np.cumsum(edges, axis=0)
    _, first_indices, rows = np.unique(start * len(edges) + end, True, True)
    start, end = start[first_indices], end[first_indices]
    means = (sums[end] - sums[start]) / (end - start)[:, None]
    # Running maxima outwards from the center give the strongest edge inside any box.
    before = np.maximum.accumulate(means[:, SEARCH_RADIUS_PX::-1], axis=1)
    after = np.maximum.accumulate(means[:, SEARCH_RADIUS_PX:], axis=1)
    divider = np.maximum(
        before[rows, np.maximum(SEARCH_RADIUS_PX - low - EDGE_WIDTH_PX, 0)],
        after[rows, np.maximum(high - SEARCH_RADIUS_PX - EDGE_WIDTH_PX, 0)],
    )
    # A real side is an edge along its whole length, so its weakest third counts most.
    cuts = np.linspace(start, end, 4).astype(int)
    weakest = (np.diff(sums[cuts], axis=0) / np.diff(cuts, axis=0)[..., None]).min(axis=0)
    strengths = WEAKEST_PART_WEIGHT * weakest + (1 - WEAKEST_PART_WEIGHT) * means
    return strengths[rows, low], strengths[rows, high], divider


def _find_adjacent_sash(
    pixels: ByteArray, box: WindowBox, direction: int, px_per_foot: float
) -> WindowBox | None:
    """Return a copy of box just beyond a mullion, if the frame and muntins repeat there."""
    width, height = round(box.right - box.left), round(box.bottom - box.top)
    min_gap, max_gap = (round(feet * px_per_foot) for feet in MULLION_RANGE_FEET)

    def sample_patch(shift: float, patch_width: int) -> FloatArray:
        center = (
            (box.left + box.right) / 2 + shift,
            (box.top + box.bottom) / 2 + box.shear * shift,
        )
        return convert_to_lab(cv2.getRectSubPix(pixels, (patch_width, height), center))

    sash = sample_patch(0, width)
    strip_shift = direction * (width + (min_gap + max_gap) / 2)
    strip = sample_patch(strip_shift, width + max_gap - min_gap)
    sash_detail, strip_detail = _extract_detail(sash), _extract_detail(strip)
    correlations = cv2.matchTemplate(strip_detail, sash_detail, cv2.TM_CCOEFF_NORMED)[0]
    column = int(correlations.argmax())
    match = np.s_[:, column : column + width]
    colour_distance = np.linalg.norm(np.median(strip[match], (0, 1)) - np.median(sash, (0, 1)))
    if (
        correlations[column] < MIN_SASH_CORRELATION
        or colour_distance > MAX_SASH_COLOUR_DISTANCE
        or strip_detail[match].std() <= MIN_SASH_DETAIL_RATIO * sash_detail.std()
    ):
        return None
    dx = strip_shift + column - (max_gap - min_gap) / 2
    dy = box.shear * dx
    return WindowBox(box.left + dx, box.top + dy, box.right + dx, box.bottom + dy, box.shear)


def _extract_detail(lab: FloatArray) -> FloatArray:
    return cv2.subtract(blur_image(lab[..., 0], 1), blur_image(lab[..., 0], 3))
