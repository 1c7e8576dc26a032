"""Array types and the image operations that several stages share."""

from typing import Any

import cv2
import numpy as np
from numpy.typing import ArrayLike, NDArray

# OpenCV's stubs return an unspecified dtype, so these aliases document the dtype without fixing it.
FloatArray = NDArray[Any]
ByteArray = NDArray[Any]
BoolArray = NDArray[Any]
IntArray = NDArray[Any]

Point = tuple[float, float]
Size = tuple[int, int]  # (width, height), OpenCV's order

GAMMA = 2.2
EPSILON = 1e-6
_LUMINANCE_WEIGHTS = np.array([[0.2126, 0.7152, 0.0722]], np.float32)
_LINEAR_TABLE = ((np.arange(256) / 255) ** GAMMA).astype(np.float32)
_MAX_DIRECT_SIGMA_PX = 4.0


def get_size(image: FloatArray) -> Size:
    return image.shape[1], image.shape[0]


def scale_size(size: Size, factor: float) -> Size:
    return max(1, round(size[0] * factor)), max(1, round(size[1] * factor))


def resize_image(image: FloatArray, size: Size) -> FloatArray:
    is_reduction = size[0] < image.shape[1]
    return cv2.resize(
        image, size, interpolation=cv2.INTER_AREA if is_reduction else cv2.INTER_LINEAR
    )


def blur_image(image: FloatArray, sigma_px: float) -> FloatArray:
    """Apply a Gaussian blur, at reduced resolution when sigma_px is large."""
    if sigma_px <= _MAX_DIRECT_SIGMA_PX:
        return cv2.GaussianBlur(image, (0, 0), sigma_px)
    size = get_size(image)
    reduced = resize_image(image, scale_size(size, 2 / sigma_px))
    return resize_image(cv2.GaussianBlur(reduced, (0, 0), 2), size)


def create_disc(radius_px: int) -> ByteArray:
    return cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (2 * radius_px + 1, 2 * radius_px + 1))


def convert_to_linear(pixels: ByteArray) -> FloatArray:
    return cv2.LUT(pixels, _LINEAR_TABLE)


def convert_to_lab(pixels: ByteArray) -> FloatArray:
    """Return CIELAB with L in 0..100 and signed a and b."""
    encoded = cv2.cvtColor(pixels, cv2.COLOR_RGB2LAB).astype(np.float32)
    decoding = np.array([[100 / 255, 0, 0, 0], [0, 1, 0, -128], [0, 0, 1, -128]], np.float32)
    return cv2.transform(encoded, decoding)


def calculate_luminance(linear: FloatArray) -> FloatArray:
    return cv2.transform(linear, _LUMINANCE_WEIGHTS)


def calculate_magnitude(image: FloatArray) -> FloatArray:
    """Return the Euclidean norm of each pixel of a three-channel image."""
    return cv2.sqrt(cv2.transform(image * image, np.ones((1, 3), np.float32)))


def expand_channels(plane: FloatArray) -> FloatArray:
    """Repeat a plane three times; NumPy broadcasts slowly over a last axis of length 3."""
    return cv2.cvtColor(plane, cv2.COLOR_GRAY2RGB)


def tint_image(image: FloatArray, colour: ArrayLike) -> FloatArray:
    return cv2.transform(image, np.diag(np.asarray(colour, np.float32)))


def apply_smoothstep(values: ArrayLike, zero_at: float, one_at: float) -> FloatArray:
    """Map values smoothly to 0..1. The ramp descends when zero_at exceeds one_at."""
    ramp = np.clip((np.asarray(values, np.float32) - zero_at) / (one_at - zero_at), 0, 1)
    result: FloatArray = ramp * ramp * (3 - 2 * ramp)
    return result
