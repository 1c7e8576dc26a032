"""Bulb specifications, and the arrays that describe a set of placed bulbs."""

import math
from collections.abc import Sequence
from dataclasses import dataclass, fields
from enum import Enum, auto

import numpy as np

from eavelight.imaging.arrays import BoolArray, FloatArray, IntArray
from eavelight.imaging.colours import parse_colour
from eavelight.imaging.scene import LightStyle, LightType, Pattern

INCHES_PER_FOOT = 12
MIN_SPACING_INCHES = 1.5
MIN_SCALLOP_SPACING_INCHES = 16  # closer downlights merge into a flat wash
BLOCK_LENGTH_FEET = 3.0
MIN_BLOCK_BULB_COUNT = 2
CHASE_WAVELENGTH_FEET = 5.0
MIN_CHASE_BULB_COUNT = 3


@dataclass(frozen=True)
class BulbSpec:
    spacing_inches: float
    radius_feet: float
    elongation: float  # height divided by width
    brightness: float  # of the lens itself
    power: float  # light cast on the surroundings, relative to a C9


BULB_SPECS = {
    LightType.C9: BulbSpec(12, 0.07, 1.3, 1.0, 1.0),
    LightType.C7: BulbSpec(12, 0.056, 1.25, 1.0, 0.72),
    LightType.MINI: BulbSpec(4, 0.03, 1.1, 0.9, 0.24),
    LightType.ICICLE: BulbSpec(6, 0.023, 1.2, 0.62, 0.075),
    LightType.PERMANENT: BulbSpec(9, 0.038, 0.9, 1.3, 1.0),
}


class Placement(Enum):
    ROOF = auto()
    GROUND = auto()
    FOLIAGE = auto()
    WREATH = auto()


@dataclass(frozen=True, eq=False)
class Bulbs:
    """Parallel arrays with one row per bulb."""

    positions: FloatArray  # working pixels
    colours: FloatArray  # linear RGB, including the bulb's own brightness variation
    px_per_foot: FloatArray
    chase_phases: FloatArray  # in cycles

    def select_rows(self, rows: BoolArray | slice) -> "Bulbs":
        return Bulbs(*(getattr(self, field.name)[rows] for field in fields(self)))


@dataclass(frozen=True, eq=False)
class BulbGroup:
    """Bulbs that share a sprite shape and spill kernels."""

    light_type: LightType
    placement: Placement
    bulbs: Bulbs


def concatenate_bulbs(parts: Sequence[Bulbs]) -> Bulbs:
    return Bulbs(
        *(np.concatenate([getattr(part, field.name) for part in parts]) for field in fields(Bulbs))
    )


def get_spacing_feet(style: LightStyle) -> float:
    spacing_inches = style.spacing_inches or BULB_SPECS[style.light_type].spacing_inches
    if style.light_type == LightType.PERMANENT:
        spacing_inches = max(spacing_inches, MIN_SCALLOP_SPACING_INCHES)
    return max(spacing_inches, MIN_SPACING_INCHES) / INCHES_PER_FOOT


def create_bulbs(
    positions: FloatArray,
    socket_indices: IntArray,
    style: LightStyle,
    px_per_foot: FloatArray | float,
    brightness: FloatArray,
) -> Bulbs:
    """Colour the bulbs by their socket index along the strand. An icicle drop is one socket."""
    spacing_feet = get_spacing_feet(style)
    colours = style.colours[:1] if style.pattern == Pattern.SOLID else style.colours
    palette = np.array([parse_colour(colour) for colour in colours])
    run_length = 1
    if style.pattern == Pattern.BLOCKS:
        run_length = max(MIN_BLOCK_BULB_COUNT, round(BLOCK_LENGTH_FEET / spacing_feet))
    chase_period = calculate_chase_period(spacing_feet, run_length * len(palette))
    return Bulbs(
        positions=positions,
        colours=palette[socket_indices // run_length % len(palette)] * brightness[:, None],
        px_per_foot=np.broadcast_to(px_per_foot, len(positions)),
        chase_phases=socket_indices / chase_period,
    )


def calculate_chase_period(spacing_feet: float, colour_period: int) -> int:
    """Return a period in bulbs coprime with colour_period, so the wall keeps its hue in a chase."""
    period = max(MIN_CHASE_BULB_COUNT, round(CHASE_WAVELENGTH_FEET / spacing_feet))
    while math.gcd(period, colour_period) > 1:
        period += 1
    return period
