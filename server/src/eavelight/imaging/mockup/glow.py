"""The bulbs themselves: an overexposed core inside a coloured halo."""

import numpy as np

from eavelight.imaging.arrays import FloatArray, apply_smoothstep, get_size
from eavelight.imaging.mockup.bulbs import BULB_SPECS, BulbGroup

MIN_RADIUS_PX = 0.85  # a smaller core would flicker with its sub-pixel position
CORE_PEAK = 12.0
CORE_WHITENING = 0.075
HALO_PEAK = 2.6
HALO_RADII = 1.7
SPRITE_RADII = 6.5
MAX_SPRITE_SAMPLE_COUNT = 2_500_000  # per group; beyond it only every nth bulb is drawn


def draw_bulbs(image: FloatArray, group: BulbGroup, levels: FloatArray) -> None:
    """Add the group's bulbs, dimmed by levels, to the linear image in place."""
    spec = BULB_SPECS[group.light_type]
    true_radii = spec.radius_feet * group.bulbs.px_per_foot
    reach = int(np.ceil(max(true_radii.max(), MIN_RADIUS_PX) * SPRITE_RADII))
    offsets = np.arange(-reach, reach + 1)
    rows = slice(None, None, 1 + len(levels) * len(offsets) ** 2 // MAX_SPRITE_SAMPLE_COUNT)
    bulbs, true_radii = group.bulbs.select_rows(rows), true_radii[rows]

    radii = np.maximum(true_radii, MIN_RADIUS_PX)
    colours = bulbs.colours * (levels[rows] * spec.brightness * true_radii / radii)[:, None]
    x, y = (np.rint(axis).astype(np.int32)[:, None] + offsets for axis in bulbs.positions.T)
    dx = ((x - bulbs.positions[:, :1]) / radii[:, None]).astype(np.float32)
    dy = ((y - bulbs.positions[:, 1:]) / radii[:, None]).astype(np.float32)
    core = CORE_PEAK * np.exp(-(dx[:, None, :] ** 2) - (dy[:, :, None] / spec.elongation) ** 2)
    distance_squared = dx[:, None, :] ** 2 + dy[:, :, None] ** 2
    halo = HALO_PEAK / (1 + distance_squared / HALO_RADII**2) ** 2
    halo *= apply_smoothstep(distance_squared, SPRITE_RADII**2, 0)

    width, height = get_size(image)
    is_inside = ((x >= 0) & (x < width))[:, None, :] & ((y >= 0) & (y < height))[:, :, None]
    core *= is_inside
    halo *= is_inside
    indices = (y.clip(0, height - 1)[:, :, None] * width + x.clip(0, width - 1)[:, None, :]).ravel()
    # A sensor saturates in all channels at the filament, so even a red bulb has a pale center.
    core_colours = colours + CORE_WHITENING * colours.max(axis=1, keepdims=True)
    for channel in range(3):
        light = core * core_colours[:, channel, None, None].astype(np.float32)
        light += halo * colours[:, channel, None, None].astype(np.float32)
        np.add.at(image.reshape(-1), indices * 3 + channel, light.ravel())
