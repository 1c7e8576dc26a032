"""Tone mapping from linear light to display pixels."""

from functools import cache, lru_cache

import cv2
import numpy as np

from eavelight.imaging.arrays import GAMMA, ByteArray, FloatArray, Size, expand_channels, get_size

EXPOSURE = 1.45
TOE = 0.024  # deepens the shadows, which would otherwise look murky
TABLE_STEPS_PER_UNIT = 8192
TABLE_LENGTH = 2**16
GRAIN_LEVELS = 3  # also dithers the sky gradient, which would band in 8 bits


def apply_tone_curve(linear: FloatArray) -> ByteArray:
    # The conversion to 16 bits saturates, which clamps the index to the table.
    indices = cv2.addWeighted(linear, TABLE_STEPS_PER_UNIT, linear, 0, 0, dtype=cv2.CV_16U)
    return cv2.LUT(indices, _build_tone_table())


def invert_tone_curve(pixels: ByteArray) -> FloatArray:
    """Return the linear light that apply_tone_curve maps to pixels."""
    indices = np.searchsorted(_build_tone_table(), np.arange(256))
    return cv2.LUT(pixels, (indices / TABLE_STEPS_PER_UNIT).astype(np.float32))


def add_grain(pixels: ByteArray) -> ByteArray:
    return cv2.add(pixels, _create_grain(get_size(pixels)))


@cache
def _build_tone_table() -> ByteArray:
    light = np.arange(TABLE_LENGTH) / TABLE_STEPS_PER_UNIT
    display = 1 - np.exp(-EXPOSURE * light**2 / (light + TOE))
    table: ByteArray = np.rint(255 * display ** (1 / GAMMA)).astype(np.uint8)
    return table


@lru_cache(maxsize=2)
def _create_grain(size: Size) -> ByteArray:
    return expand_channels(np.random.default_rng(0).integers(0, GRAIN_LEVELS, size[::-1], np.uint8))
