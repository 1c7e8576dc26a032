"""Snapping a tapped segment to the straight edge next to it."""

import cv2
import numpy as np

from eavelight.imaging.arrays import Point, blur_image, calculate_magnitude, convert_to_lab
from eavelight.imaging.photo import Photo
from eavelight.imaging.scene import require_finite_points
from eavelight.imaging.segments import interpolate_points, sample_image

SEARCH_RADIUS_FRACTION = 0.0225  # of the photo's long edge
PRIOR_SIGMA_FRACTION = 0.011
MIN_LENGTH_PX = 16
SAMPLE_COUNT = 64
EDGE_SATURATION = 5.0  # CIELAB distance per pixel
MIN_EDGE_STRENGTH = 0.3


def snap_segment(photo: Photo, start: Point, end: Point) -> tuple[Point, Point]:
    """Move both ends sideways onto the nearest clear edge. Without one they stay unchanged."""
    require_finite_points("start and end", (start, end))
    factor = photo.working_px_per_source_px
    source = np.array([start, end], np.float64)
    if (source < 0).any() or (source > photo.source_size).any():
        return start, end
    segment = source * factor
    dx, dy = segment[1] - segment[0]
    length = np.hypot(dx, dy)
    if length < MIN_LENGTH_PX:
        return start, end

    # In this strip, a row runs along the segment and a column across it.
    normal = np.array([-dy, dx]) / length
    radius = round(min(SEARCH_RADIUS_FRACTION * max(photo.size), length / 3))
    offsets = np.arange(-radius, radius + 1)
    fractions = np.linspace(0, 1, SAMPLE_COUNT)
    points = interpolate_points(segment[None], fractions) + offsets[:, None, None] * normal
    strip = blur_image(convert_to_lab(sample_image(photo.pixels, points)), 0.8)
    gradient = calculate_magnitude(cv2.Sobel(strip, cv2.CV_32F, 0, 1, ksize=1, scale=0.5))
    edges = np.tanh(gradient / EDGE_SATURATION)
    edges -= np.median(edges)

    start_offsets, end_offsets = (axis.ravel() for axis in np.meshgrid(offsets, offsets))
    rows = np.rint(np.outer(start_offsets, 1 - fractions) + np.outer(end_offsets, fractions))
    strengths = edges[rows.astype(int) + radius, np.arange(SAMPLE_COUNT)].mean(axis=1)
    sigma = PRIOR_SIGMA_FRACTION * max(photo.size)
    best = np.argmax(strengths * np.exp(-(start_offsets**2 + end_offsets**2) / (4 * sigma**2)))
    if strengths[best] < MIN_EDGE_STRENGTH:
        return start, end
    snapped = (segment + np.outer([start_offsets[best], end_offsets[best]], normal)) / factor
    (x0, y0), (x1, y1) = snapped.clip(0, photo.source_size).round(1).tolist()
    return (x0, y0), (x1, y1)
