"""Line segments, as arrays of shape (count, 2 endpoints, 2 coordinates)."""

import cv2
import numpy as np

from eavelight.imaging.arrays import ByteArray, FloatArray


def detect_segments(plane: ByteArray) -> FloatArray:
    detected: FloatArray | None = cv2.createLineSegmentDetector().detect(plane)[0]
    if detected is None:
        return np.empty((0, 2, 2))
    return detected.reshape(-1, 2, 2).astype(np.float64)


def measure_lengths(segments: FloatArray) -> FloatArray:
    return np.asarray(np.linalg.norm(segments[:, 1] - segments[:, 0], axis=1))
