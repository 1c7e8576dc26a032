"""The dusk base: everything that depends on the photo alone, and can be cached with it."""

from dataclasses import dataclass

import cv2
import numpy as np

from eavelight.imaging.arrays import (
    BoolArray,
    ByteArray,
    FloatArray,
    apply_smoothstep,
    blur_image,
    calculate_luminance,
    convert_to_linear,
    expand_channels,
    get_size,
    resize_image,
    scale_size,
)
from eavelight.imaging.photo import Photo
from eavelight.imaging.sky import calculate_sky_alpha, extrapolate_sky

# Linear RGB at fractions of the distance from the top edge to the horizon.
SKY_GRADIENT = {
    0.0: (0.004, 0.011, 0.046),
    0.45: (0.009, 0.026, 0.096),
    0.78: (0.028, 0.053, 0.15),
    1.0: (0.082, 0.085, 0.178),
}
MIN_HORIZON_FRACTION = 0.35
CLOUD_CONTRAST = 0.55
CLOUD_SIGMA_PX = 70
CLOUD_TINT = (1.5, 1.0, 0.6)  # exponent per channel: bright clouds turn mauve

LIGHTING_REMOVAL = 0.4
LIGHTING_FLOOR = 0.012
LIGHTING_REDUCTION = 0.25
DESATURATION = 0.2

NIGHT_LUMINANCE_RANGE = (0.05, 0.015)  # of the photo's 75th percentile

LAMP_HUE_RANGE_DEGREES = (14, 26, 50, 60)
LAMP_SATURATION_RANGE = (0.3, 0.5)
LAMP_VALUE_RANGE = (0.72, 0.92)
LAMP_CONTRAST_RANGE = (1.25, 1.7)
LAMP_SURROUND_SIGMA_PX = 30
FOLIAGE_GREEN_RANGE = (0.02, 0.1)


@dataclass(frozen=True, eq=False)
class DuskBase:
    """Holds about 45 MB. The reduced arrays are resized where they are used."""

    photo: Photo
    albedo: FloatArray
    sky_alpha: FloatArray
    reduced_sky: FloatArray
    reduced_lamp_mask: FloatArray  # windows and lamps that are lit in the photo
    reduced_foliage_mask: FloatArray
    night_weight: float  # 0 for a daytime photo, 1 for a photo that needs no darkening


def prepare_dusk_base(photo: Photo) -> DuskBase:
    sky = photo.sky
    reduced_pixels = resize_image(photo.pixels, get_size(sky))
    reduced_luminance = calculate_luminance(convert_to_linear(reduced_pixels))
    brightness = np.percentile(reduced_luminance, 75)
    return DuskBase(
        photo=photo,
        albedo=_estimate_albedo(convert_to_linear(photo.pixels)),
        sky_alpha=calculate_sky_alpha(photo.pixels, sky),
        reduced_sky=_paint_sky(reduced_pixels, sky),
        reduced_lamp_mask=_detect_lamps(reduced_pixels),
        reduced_foliage_mask=_detect_foliage(reduced_pixels),
        night_weight=float(apply_smoothstep(brightness, *NIGHT_LUMINANCE_RANGE)),
    )


def _estimate_albedo(linear: FloatArray) -> FloatArray:
    """Flatten sunlight and shadow, keeping the texture that the bulbs will light."""
    size = get_size(linear)
    luminance = calculate_luminance(linear)
    log_luminance = np.log(luminance + LIGHTING_FLOOR)
    reduced = resize_image(log_luminance, scale_size(size, LIGHTING_REDUCTION))
    lighting = resize_image(cv2.bilateralFilter(reduced, 11, 0.7, 5), size)
    gain = np.exp(-LIGHTING_REMOVAL * (lighting - np.median(reduced)))
    desaturated = cv2.addWeighted(
        linear, 1 - DESATURATION, expand_channels(luminance), DESATURATION, 0
    )
    return cv2.multiply(desaturated, expand_channels(gain))


def _paint_sky(pixels: ByteArray, sky: BoolArray) -> FloatArray:
    """Return a twilight gradient that carries the photo's own clouds."""
    width, height = get_size(pixels)
    sky_rows = np.flatnonzero(sky.any(axis=1))
    horizon = max(sky_rows.max(initial=0), MIN_HORIZON_FRACTION * height)
    depth = np.arange(height) / horizon
    stops = np.array(list(SKY_GRADIENT.values()))
    column = np.stack([np.interp(depth, list(SKY_GRADIENT), stop) for stop in stops.T], axis=-1)
    gradient = np.repeat(column[:, None].astype(np.float32), width, axis=1)

    # The red channel separates cloud from blue sky best.
    log_red = np.log(extrapolate_sky(convert_to_linear(pixels), sky)[..., 0] + 0.15)
    clouds = np.clip(log_red - blur_image(log_red, CLOUD_SIGMA_PX), -0.5, 0.8) * CLOUD_CONTRAST
    return cv2.multiply(gradient, cv2.merge([np.exp(clouds * tint) for tint in CLOUD_TINT]))


def _detect_lamps(pixels: ByteArray) -> FloatArray:
    """Mark saturated amber pixels that are much brighter than their surroundings."""
    hue, saturation, value = cv2.split(
        cv2.cvtColor(pixels.astype(np.float32) / 255, cv2.COLOR_RGB2HSV)
    )
    contrast = value / (blur_image(value, LAMP_SURROUND_SIGMA_PX) + 0.01)
    mask = np.interp(hue, LAMP_HUE_RANGE_DEGREES, (0, 1, 1, 0)).astype(np.float32)
    mask *= apply_smoothstep(saturation, *LAMP_SATURATION_RANGE)
    mask *= apply_smoothstep(value, *LAMP_VALUE_RANGE)
    mask *= apply_smoothstep(contrast, *LAMP_CONTRAST_RANGE)
    return blur_image(mask, 1.2)


def _detect_foliage(pixels: ByteArray) -> FloatArray:
    """Mark green, textured regions, which stand in front of the wall and catch less light."""
    red, green, blue = cv2.split(pixels.astype(np.float32))
    greenness = (green - 0.7 * red - 0.3 * blue) / (green + 20)
    texture = blur_image(np.abs(cv2.Sobel(green, cv2.CV_32F, 1, 1)), 3) / (
        blur_image(green, 3) + 20
    )
    mask = apply_smoothstep(blur_image(greenness, 2), *FOLIAGE_GREEN_RANGE)
    foliage: FloatArray = mask * apply_smoothstep(texture, 0.08, 0.2)
    return foliage
