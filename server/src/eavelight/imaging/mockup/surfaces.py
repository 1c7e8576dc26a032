"""The unlit house at dusk, and the surfaces that the bulbs will light."""

from dataclasses import dataclass
from enum import Enum, auto

import cv2
import numpy as np

from eavelight.imaging.arrays import (
    EPSILON,
    FloatArray,
    apply_smoothstep,
    blur_image,
    calculate_luminance,
    convert_to_linear,
    create_disc,
    expand_channels,
    resize_image,
    tint_image,
)
from eavelight.imaging.mockup.dusk import DuskBase
from eavelight.imaging.mockup.finish import invert_tone_curve
from eavelight.imaging.mockup.layout import (
    LIGHT_MAP_SCALE,
    Layout,
    draw_polygon_mask,
    draw_wall_mask,
)
from eavelight.imaging.mockup.window_search import find_window_sashes
from eavelight.imaging.mockup.windows import light_window
from eavelight.imaging.mockup.wreaths import MAX_WREATH_COUNT, paint_wreath
from eavelight.imaging.scene import Scene

OVERHANG_FEET = 2.2  # sky shows under this much of each end of a roofline
HORIZON_RANGE_FEET = (-2, 4)  # below the estimated ground line, over which the sky fades out
OPEN_SKY_MARGIN_PX = 4
EXPOSURE_PERCENTILE = 70
FACADE_ALBEDO = 0.38
MAX_YARD_ALBEDO = 0.42
YARD_TOP_FRACTION = 0.55
MIN_GAIN = 0.5
MAX_DAY_GAIN = 2.6
MAX_NIGHT_GAIN = 16.0
MAX_ALBEDO = 0.85
AMBIENT_COLOUR = (0.04, 0.06, 0.115)
FOREGROUND_AMBIENT = 0.5
VIGNETTE_STRENGTH = 0.3
NIGHT_PHOTO_EXPOSURE = 0.85
LAMP_STRENGTH = 0.75
WINDOW_SPILL_SIGMA_FEET = 1.3
WINDOW_SPILL_STRENGTH = 0.55
WALL_FEATHER_FEET = 0.45
OFF_WALL_SPILL = 0.1
FOLIAGE_SHADING = 0.65
MAX_WINDOW_COUNT = 60


class Surface(Enum):
    ANY = auto()
    WALL = auto()
    FOLIAGE = auto()


@dataclass(frozen=True, eq=False)
class Surfaces:
    unlit: FloatArray  # linear RGB with every bulb off
    albedo: FloatArray  # zero in the sky
    masks: dict[Surface, FloatArray]  # three channels, at light map size


def prepare_surfaces(base: DuskBase, scene: Scene, layout: Layout) -> Surfaces:
    wall = draw_wall_mask(layout)
    facade = draw_wall_mask(layout, OVERHANG_FEET)
    facade[round(layout.ground_y * LIGHT_MAP_SCALE) :] = 0
    sky_alpha = _exclude_house_from_sky(base, wall, facade, layout)
    albedo = _normalize_albedo(base, facade, layout)
    albedo *= expand_channels(1 - sky_alpha)

    emission = _light_windows(base, scene, facade, layout)
    for wreath in scene.wreaths[:MAX_WREATH_COUNT]:
        paint_wreath(wreath, layout, albedo, emission)

    ambient = _calculate_ambient(layout) * (1 - base.night_weight)
    window_light = resize_image(emission, layout.light_map_size)
    window_light = blur_image(window_light, _convert_to_map_px(WINDOW_SPILL_SIGMA_FEET, layout))
    ambient += window_light * WINDOW_SPILL_STRENGTH
    unlit = resize_image(ambient, layout.size)
    unlit *= albedo
    unlit += emission
    unlit += _draw_backdrop(base, sky_alpha)
    return Surfaces(unlit, albedo, _draw_surface_masks(base, scene, wall, layout))


def _convert_to_map_px(feet: float, layout: Layout) -> float:
    return feet * layout.px_per_foot * LIGHT_MAP_SCALE


def _exclude_house_from_sky(
    base: DuskBase, wall: FloatArray, facade: FloatArray, layout: Layout
) -> FloatArray:
    """Undo leaks of the matte into pale walls and paving. Only certain sky shows under an eave."""
    open_sky = cv2.dilate(base.photo.sky.astype(np.float32), create_disc(OPEN_SKY_MARGIN_PX))
    open_sky = resize_image(open_sky, layout.light_map_size)
    house = blur_image(np.maximum(facade, wall * (1 - open_sky)), 1.5)
    feet_below_ground = (
        np.arange(len(house)) / LIGHT_MAP_SCALE - layout.ground_y
    ) / layout.px_per_foot
    house = np.maximum(house, apply_smoothstep(feet_below_ground, *HORIZON_RANGE_FEET)[:, None])
    return cv2.multiply(base.sky_alpha, resize_image(1 - house, layout.size))


def _normalize_albedo(base: DuskBase, facade: FloatArray, layout: Layout) -> FloatArray:
    """Expose for the facade, but not so far that the yard of a dark house looks sunlit."""
    luminance = calculate_luminance(resize_image(base.albedo, layout.light_map_size))
    yard = luminance[round(len(luminance) * YARD_TOP_FRACTION) :]
    gain = MAX_YARD_ALBEDO / _measure_level(yard.ravel())
    gain = min(
        gain,
        FACADE_ALBEDO
        / _measure_level(luminance[facade > 0] if facade.any() else luminance.ravel()),
    )
    max_gain = np.interp(base.night_weight, (0, 1), (MAX_DAY_GAIN, MAX_NIGHT_GAIN))
    scaled = base.albedo * float(np.clip(gain, MIN_GAIN, max_gain))
    return np.minimum(scaled, MAX_ALBEDO, out=scaled)


def _measure_level(luminances: FloatArray) -> float:
    return float(np.percentile(luminances[::5], EXPOSURE_PERCENTILE)) + EPSILON


def _calculate_ambient(layout: Layout) -> FloatArray:
    width, height = layout.light_map_size
    x = np.linspace(-1, 1, width, dtype=np.float32)
    y = np.linspace(0, layout.size[1], height, dtype=np.float32)
    foreground = apply_smoothstep(y, 0.85 * layout.ground_y, layout.ground_y + 0.2 * layout.size[1])
    falloff = np.outer(1 - (1 - FOREGROUND_AMBIENT) * foreground, 1 - VIGNETTE_STRENGTH * x * x)
    return tint_image(expand_channels(falloff), AMBIENT_COLOUR)


def _draw_backdrop(base: DuskBase, sky_alpha: FloatArray) -> FloatArray:
    """Return the dusk sky, blended with the photo itself when that was taken at night."""
    backdrop = resize_image(base.reduced_sky, base.photo.size)
    backdrop *= expand_channels(sky_alpha)
    if base.night_weight == 0:
        return backdrop
    night = invert_tone_curve(base.photo.pixels)
    weight = base.night_weight
    return cv2.addWeighted(backdrop, 1 - weight, night, weight * NIGHT_PHOTO_EXPOSURE, 0)


def _light_windows(base: DuskBase, scene: Scene, facade: FloatArray, layout: Layout) -> FloatArray:
    """Return the light of the windows that were tapped or are already lit in the photo."""
    pixels = base.photo.pixels
    lamps = resize_image(base.reduced_lamp_mask, layout.light_map_size) * facade
    lamps *= LAMP_STRENGTH * (1 - base.night_weight)
    emission = convert_to_linear(pixels)
    emission *= expand_channels(resize_image(lamps, layout.size))
    taps = layout.convert_points(scene.windows[:MAX_WINDOW_COUNT])
    for tap in taps[layout.contains_points(taps)]:
        for box in find_window_sashes(pixels, tap, layout.px_per_foot):
            light_window(pixels, box, layout.px_per_foot, emission)
    return emission


def _draw_surface_masks(
    base: DuskBase, scene: Scene, wall: FloatArray, layout: Layout
) -> dict[Surface, FloatArray]:
    feather_px = _convert_to_map_px(WALL_FEATHER_FEET, layout)
    # Feathering sideways only keeps the light off the shingles just above the line.
    wall = blur_image(cv2.GaussianBlur(wall, (0, 1), feather_px), 1)
    wall = OFF_WALL_SPILL + (1 - OFF_WALL_SPILL) * wall
    wall *= 1 - FOLIAGE_SHADING * resize_image(base.reduced_foliage_mask, layout.light_map_size)
    outlines = [
        layout.convert_points(area.outline) for area in scene.areas if len(area.outline) > 2
    ]
    foliage = blur_image(draw_polygon_mask(layout, outlines), feather_px / 2)
    foliage = OFF_WALL_SPILL + (1 - OFF_WALL_SPILL) * foliage
    return {Surface.WALL: expand_channels(wall), Surface.FOLIAGE: expand_channels(foliage)}
