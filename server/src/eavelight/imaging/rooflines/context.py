"""Second-stage features: how each candidate relates to the other likely rooflines."""

import cv2
import numpy as np

from eavelight.imaging.arrays import EPSILON, FloatArray
from eavelight.imaging.segments import calculate_angles, measure_lengths

# Vertical distances to another candidate as (low, high) in pixels; negative is above.
NEIGHBOUR_BANDS_PX = (
    (-300, -90),
    (-90, -40),
    (-40, -16),
    (-16, -6),
    (-6, 6),
    (6, 16),
    (16, 40),
    (40, 90),
    (90, 300),
)
PARALLEL_DEGREES = 9
JOINT_DISTANCE_PX = 14
COLLINEAR_OFFSET_PX = 5
CONFIDENT_SCORE = 0.4
COVERAGE_WINDOW_PX = 9


def calculate_context_features(segments: FloatArray, scores: FloatArray, width: int) -> FloatArray:
    """Return one row per candidate, from the first stage's scores."""
    angles = calculate_angles(segments)
    is_other = ~np.eye(len(segments), dtype=bool)
    is_parallel = np.abs(angles[:, None] - angles[None]) < PARALLEL_DEGREES
    overlaps, offsets = _measure_overlaps(segments)
    neighbour_scores = scores[None] * is_other
    columns = [scores, scores / (scores.max() + EPSILON)]
    for low, high in NEIGHBOUR_BANDS_PX:
        in_band = neighbour_scores * overlaps * ((offsets >= low) & (offsets < high))
        columns += [(in_band * is_parallel).max(axis=1), (in_band * ~is_parallel).max(axis=1)]

    is_collinear = is_parallel & (np.abs(offsets) < COLLINEAR_OFFSET_PX) & (overlaps < 0.3)
    columns.append((neighbour_scores * is_collinear).max(axis=1))
    # Each matrix pairs one end of the candidate with the opposite end of its neighbours.
    right_gaps = np.linalg.norm(segments[:, None, 1] - segments[None, :, 0], axis=2)
    joints = [
        neighbour_scores * np.exp(-((gaps / JOINT_DISTANCE_PX) ** 2))
        for gaps in (right_gaps, right_gaps.T)
    ]
    for mask in (is_parallel, ~is_parallel):
        right, left = ((joint * mask).max(axis=1) for joint in joints)
        columns += [np.maximum(left, right), np.minimum(left, right)]
    is_rising = (angles < 0)[:, None]
    columns.append((np.where(is_rising, *joints) * (np.outer(angles, angles) < -100)).max(axis=1))
    columns += _locate_on_house(segments, scores, width)
    return np.column_stack(columns).astype(np.float32)


def _measure_overlaps(segments: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return the fraction of i's columns that j shares, and how far j lies below i there."""
    (x0, y0), (x1, y1) = segments[:, 0].T, segments[:, 1].T
    left, right = np.maximum(x0[:, None], x0[None]), np.minimum(x1[:, None], x1[None])
    middle = (left + right) / 2
    slopes = (y1 - y0) / (x1 - x0)
    own_y = y0[:, None] + slopes[:, None] * (middle - x0[:, None])
    return np.maximum(right - left, 0) / (x1 - x0)[:, None], own_y.T - own_y


def _locate_on_house(segments: FloatArray, scores: FloatArray, width: int) -> list[FloatArray]:
    """Locate the candidates relative to the bulk of the roof, which exposes a neighbour's."""
    weights = scores**2 * measure_lengths(segments) + EPSILON
    x, y = segments.mean(axis=1).T
    center_x = np.average(x, weights=weights)
    spread_x = np.sqrt(np.average((x - center_x) ** 2, weights=weights)) + 10
    lower_y = segments[:, :, 1].max(axis=1)
    y_quantiles = (lower_y[:, None] > lower_y[None]) @ weights / weights.sum()

    coverage = np.zeros(width, np.float32)
    for (left, right), score in zip(segments[:, :, 0].clip(0).astype(int), scores, strict=True):
        coverage[left:right] = np.maximum(coverage[left:right], score)
    coverage = cv2.blur(coverage[None], (COVERAGE_WINDOW_PX, 1))[0]
    uncovered = np.cumsum(coverage < CONFIDENT_SCORE)
    nearest_x = (
        np.clip(center_x, segments[:, 0, 0], segments[:, 1, 0]).clip(0, width - 1).astype(int)
    )
    return [
        np.abs(x - center_x) / spread_x,
        y - np.average(y, weights=weights),
        y_quantiles,
        np.abs(uncovered[nearest_x] - uncovered[int(center_x)]),
        scores / (coverage[x.clip(0, width - 1).astype(int)] + 0.05),
    ]
