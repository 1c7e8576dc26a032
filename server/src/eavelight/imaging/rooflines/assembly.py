"""From scored candidates to a few clean polylines."""

import numpy as np

from eavelight.imaging.arrays import FloatArray
from eavelight.imaging.rooflines.neighbours import drop_neighbours
from eavelight.imaging.segments import (
    calculate_angles,
    calculate_directions,
    interpolate_points,
    measure_lengths,
    project_points,
)

MIN_SCORE = 0.5
MIN_PEAK_SCORE = 0.6  # each polyline needs one candidate with this score
LENGTH_PREFERENCE = 0.25
DUPLICATE_DEGREES = 16
DUPLICATE_OFFSET_PX = 17
MIN_REMAINDER_PX = 12
BRIDGE_DEGREES = 7
BRIDGE_OFFSET_PX = 6
BRIDGE_GAP_PX = 36
CORNER_EXTENSION_PX = 24
CORNER_TRIM_PX = 12
JOINT_GAP_PX = 10
MIN_POLYLINE_LENGTH_PX = 30
MIN_TOTAL_LENGTH_PX = 150  # anything shorter is a stray edge, not a house


def assemble_polylines(
    segments: FloatArray, scores: FloatArray, skyline: FloatArray
) -> list[FloatArray]:
    """Return polylines that run left to right, ordered by their left end."""
    if scores.max() < MIN_PEAK_SCORE:
        return []
    priorities = scores * measure_lengths(segments) ** LENGTH_PREFERENCE
    order = np.argsort(-priorities)
    selected = _suppress_duplicates(segments[order[scores[order] >= MIN_SCORE]])
    confident_points = segments[scores >= MIN_PEAK_SCORE].mean(axis=1)
    polylines = [
        polyline
        for polyline in _join_corners(_bridge_gaps(selected))
        if _measure_length(polyline) >= MIN_POLYLINE_LENGTH_PX
        and _passes_near(polyline, confident_points)
    ]
    if sum(map(_measure_length, polylines)) < MIN_TOTAL_LENGTH_PX:
        return []
    return drop_neighbours(sorted(polylines, key=lambda polyline: float(polyline[0, 0])), skyline)


def _measure_length(polyline: FloatArray) -> float:
    return float(np.linalg.norm(np.diff(polyline, axis=0), axis=1).sum())


def _passes_near(polyline: FloatArray, points: FloatArray) -> bool:
    x, y = points.T
    offsets = y - np.interp(x, polyline[:, 0], polyline[:, 1], left=np.inf, right=np.inf)
    return bool((np.abs(offsets) < DUPLICATE_OFFSET_PX).any())


def _measure_turn(first: FloatArray, second: FloatArray) -> float:
    return float(np.ptp(calculate_angles(np.array([first, second]))))


def _suppress_duplicates(segments: FloatArray) -> list[FloatArray]:
    """Keep of each segment the longest stretch that no earlier segment runs beside.

    A fascia shows up as several parallel edges: the shingles, the gutter and the shadow.
    """
    kept: list[FloatArray] = []
    for segment, length in zip(segments, measure_lengths(segments), strict=True):
        points = interpolate_points(segment[None], np.linspace(0, 1, round(length) + 1))[0]
        is_free = np.ones(len(points), bool)
        for other in kept:
            if _measure_turn(segment, other) < DUPLICATE_DEGREES:
                along, across = project_points(points, other)
                is_beside = (along > 0) & (along < np.linalg.norm(other[1] - other[0]))
                is_free &= ~(is_beside & (np.abs(across) < DUPLICATE_OFFSET_PX))
        runs = np.flatnonzero(np.diff(is_free, prepend=False, append=False)).reshape(-1, 2)
        start, end = max(runs, key=lambda run: run[1] - run[0], default=(0, 0))
        if end - start >= MIN_REMAINDER_PX:
            kept.append(points[[start, end - 1]])
    return kept


def _bridge_gaps(segments: list[FloatArray]) -> list[FloatArray]:
    """Merge collinear segments across a downspout, a branch or a stretch of low contrast."""
    bridged: list[FloatArray] = []
    for segment in sorted(segments, key=lambda segment: float(segment[0, 0])):
        for index, previous in enumerate(bridged):
            if _is_continuation(previous, segment):
                bridged[index] = _fit_segment(np.array([previous, segment]))
                break
        else:
            bridged.append(segment)
    return bridged


def _is_continuation(previous: FloatArray, segment: FloatArray) -> bool:
    along, across = project_points(segment[0], previous)
    gap = along - np.linalg.norm(previous[1] - previous[0])
    is_aligned = (
        _measure_turn(previous, segment) < BRIDGE_DEGREES and abs(across) < BRIDGE_OFFSET_PX
    )
    return bool(is_aligned and gap < BRIDGE_GAP_PX)


def _fit_segment(parts: FloatArray) -> FloatArray:
    """Return the segment that spans parts, fitted by least squares weighted by length."""
    x, y = interpolate_points(parts, np.linspace(0, 1, 5)).reshape(-1, 2).T
    coefficients = np.polyfit(x, y, 1, w=np.sqrt(np.repeat(measure_lengths(parts), 5)))
    ends = np.array([x.min(), x.max()])
    return np.column_stack([ends, np.polyval(coefficients, ends)])


def _find_corner(first: FloatArray, second: FloatArray) -> FloatArray | None:
    """Return where the right end of first meets the left end of second, if it does."""
    if second[0, 0] <= first[0, 0] or second[1, 0] <= first[1, 0]:
        return None
    pair = np.array([first, second])
    if _measure_turn(first, second) > BRIDGE_DEGREES:
        directions = calculate_directions(pair)
        extensions = np.linalg.solve(directions.T, second[0] - first[1])
        max_trims = np.minimum(CORNER_TRIM_PX, measure_lengths(pair) / 2)
        if (extensions > -max_trims).all() and (extensions < CORNER_EXTENSION_PX).all():
            return np.asarray(first[1] + extensions[0] * directions[0])
    if np.linalg.norm(second[0] - first[1]) < JOINT_GAP_PX:
        # The longer segment is the more accurate one, so the shorter one bends to it.
        return np.asarray(np.average([first[1], second[0]], axis=0, weights=measure_lengths(pair)))
    return None


def _join_corners(segments: list[FloatArray]) -> list[FloatArray]:
    """Chain segments through their corners, closest ends first."""
    joints = [
        (float(np.linalg.norm(second[0] - first[1])), first_index, second_index, corner)
        for first_index, first in enumerate(segments)
        for second_index, second in enumerate(segments)
        if np.linalg.norm(second[0] - first[1]) < 2 * CORNER_EXTENSION_PX
        and (corner := _find_corner(first, second)) is not None
    ]
    successors: dict[int, tuple[int, FloatArray]] = {}
    continued: set[int] = set()
    for _, first_index, second_index, corner in sorted(joints, key=lambda joint: joint[0]):
        if first_index not in successors and second_index not in continued:
            successors[first_index] = (second_index, corner)
            continued.add(second_index)

    polylines = []
    for index in sorted(set(range(len(segments))) - continued):
        points = [segments[index][0]]
        while index in successors:
            index, corner = successors[index]
            points.append(corner)
        polylines.append(np.array([*points, segments[index][1]]))
    return polylines
