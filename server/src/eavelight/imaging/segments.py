"""Line segments, as arrays of shape (count, 2 endpoints, 2 coordinates)."""

import math

import cv2
import numpy as np

from eavelight.imaging.arrays import EPSILON, ByteArray, FloatArray


def detect_segments(plane: ByteArray) -> FloatArray:
    detected: FloatArray | None = cv2.createLineSegmentDetector().detect(plane)[0]
    if detected is None:
        return np.empty((0, 2, 2))
    return detected.reshape(-1, 2, 2).astype(np.float64)


def measure_lengths(segments: FloatArray) -> FloatArray:
    return np.asarray(np.linalg.norm(segments[:, 1] - segments[:, 0], axis=1))


def calculate_directions(segments: FloatArray) -> FloatArray:
    """Return unit vectors from the first endpoint to the second."""
    lengths = measure_lengths(segments)[:, None] + EPSILON
    return np.asarray((segments[:, 1] - segments[:, 0]) / lengths)


def calculate_angles(segments: FloatArray) -> FloatArray:
    """Return degrees from the x axis, positive when the segment descends in the image."""
    directions = calculate_directions(segments)
    return np.asarray(np.degrees(np.arctan2(directions[:, 1], directions[:, 0])))


def orient_rightwards(segments: FloatArray) -> FloatArray:
    is_reversed = segments[:, 0, 0] > segments[:, 1, 0]
    return np.where(is_reversed[:, None, None], segments[:, ::-1], segments)


def interpolate_points(segments: FloatArray, fractions: FloatArray) -> FloatArray:
    """Return points of shape (count, len(fractions), 2) along the segments."""
    return np.asarray(segments[:, :1] + fractions[:, None] * (segments[:, 1:] - segments[:, :1]))


def project_points(points: FloatArray, segment: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return the distances of points along segment and across it (positive below)."""
    (x0, y0), (x1, y1) = segment.tolist()
    length = math.hypot(x1 - x0, y1 - y0) + EPSILON
    dx, dy = (x1 - x0) / length, (y1 - y0) / length
    x, y = points[..., 0] - x0, points[..., 1] - y0
    return x * dx + y * dy, y * dx - x * dy


def sample_image(image: FloatArray, points: FloatArray) -> FloatArray:
    """Sample image bilinearly at points of shape (rows, columns, 2)."""
    return cv2.remap(
        image, points.astype(np.float32), None, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE
    )
