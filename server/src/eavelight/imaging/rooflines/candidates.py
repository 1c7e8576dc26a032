"""Straight edges that could be rooflines, in pixels of the analysis resolution."""

from dataclasses import dataclass

import cv2
import numpy as np

from eavelight.imaging.arrays import ByteArray, FloatArray
from eavelight.imaging.segments import (
    calculate_angles,
    detect_segments,
    interpolate_points,
    measure_lengths,
    orient_rightwards,
    project_points,
)

MAX_SLOPE_DEGREES = 62
MIN_VERTICAL_DEGREES = 80
MIN_FRAGMENT_LENGTH_PX = 7
MIN_CANDIDATE_LENGTH_PX = 13
MAX_CANDIDATE_COUNT = 900
MERGE_ANGLE_DEGREES = 7
MERGE_OFFSET_PX = 1.8
MERGE_GAP_PX = 9
SHADOW_GAMMA = 0.6
CHROMA_GAIN = 3


@dataclass(frozen=True, eq=False)
class Edges:
    candidates: FloatArray  # oriented rightwards
    verticals: FloatArray  # corners, doors and windows, which locate the facade


def detect_edges(pixels: ByteArray) -> Edges:
    lightness, _, blue_yellow = cv2.split(cv2.cvtColor(pixels, cv2.COLOR_RGB2LAB))
    # Lifting the shadows reveals dark fascias on dark roofs; chroma separates roof from sky.
    lifted = (255 * (lightness / 255) ** SHADOW_GAMMA).astype(np.uint8)
    chroma = cv2.addWeighted(blue_yellow, CHROMA_GAIN, blue_yellow, 0, 128 * (1 - CHROMA_GAIN))
    by_plane = [detect_segments(plane) for plane in (lightness, lifted, chroma)]
    fragments = orient_rightwards(np.concatenate(by_plane))
    is_flat = np.abs(calculate_angles(fragments)) < MAX_SLOPE_DEGREES
    merged = _merge_collinear(
        fragments[is_flat & (measure_lengths(fragments) > MIN_FRAGMENT_LENGTH_PX)]
    )
    candidates = merged[measure_lengths(merged) > MIN_CANDIDATE_LENGTH_PX]

    upright = orient_rightwards(by_plane[0])
    is_vertical = np.abs(calculate_angles(upright)) > MIN_VERTICAL_DEGREES
    return Edges(
        candidates, upright[is_vertical & (measure_lengths(upright) > MIN_FRAGMENT_LENGTH_PX)]
    )


def _merge_collinear(fragments: FloatArray) -> FloatArray:
    """Extend each fragment, longest first, over the collinear fragments that it reaches."""
    fragments = fragments[np.argsort(-measure_lengths(fragments))]
    angles = calculate_angles(fragments)
    is_free = np.ones(len(fragments), bool)
    merged: list[FloatArray] = []
    for index, segment in enumerate(fragments):
        if not is_free[index] or len(merged) == MAX_CANDIDATE_COUNT:
            continue
        is_free[index] = False
        is_parallel = np.abs(angles - angles[index]) < MERGE_ANGLE_DEGREES
        while True:
            others = np.flatnonzero(is_free & is_parallel)
            along, across = project_points(fragments[others], segment)
            length = float(np.linalg.norm(segment[1] - segment[0]))
            is_reached = (along[:, 0] < length + MERGE_GAP_PX) & (along[:, 1] > -MERGE_GAP_PX)
            is_reached &= np.maximum(*np.abs(across).T) < MERGE_OFFSET_PX
            if not is_reached.any():
                break
            is_free[others[is_reached]] = False
            extent = np.array(
                [min(along[is_reached].min(), 0), max(along[is_reached].max(), length)]
            )
            segment = interpolate_points(segment[None], extent / length)[0]
        merged.append(segment)
    return np.array(merged).reshape(-1, 2, 2)
