"""Light that the bulbs cast on their surroundings, and their bloom in the air."""

from dataclasses import dataclass

import cv2
import numpy as np

from eavelight.imaging.arrays import FloatArray, apply_smoothstep
from eavelight.imaging.mockup.bulbs import BulbGroup, Placement
from eavelight.imaging.mockup.layout import LIGHT_MAP_SCALE, Layout
from eavelight.imaging.mockup.surfaces import Surface
from eavelight.imaging.scene import LightType

CELLS_PER_RADIUS = 2.5
CONE_CELLS_PER_FOOT = 12
CONE_REACH_FEET = 6.0
CONE_APEX_WIDTH_FEET = 0.05
CONE_SPREAD = 0.24
CONE_FALLOFF_FEET = 1.35


@dataclass(frozen=True)
class RadialSpill:
    """The kernel gain / (1 + r² / radius²)^1.5, centred drop_feet below the bulb."""

    gain: float
    radius_feet: float
    reach_feet: float
    drop_feet: float = 0
    flattening: float = 1  # above 1 for a pool of light on the ground, seen at a low angle
    surface: Surface = Surface.ANY

    @property
    def cells_per_foot(self) -> float:
        return CELLS_PER_RADIUS * self.flattening / self.radius_feet

    def evaluate_kernel(self, x_feet: FloatArray, y_feet: FloatArray) -> FloatArray:
        distance = np.hypot(x_feet, (y_feet - self.drop_feet) * self.flattening)
        reach = self.reach_feet - self.drop_feet
        kernel: FloatArray = self.gain / (1 + (distance / self.radius_feet) ** 2) ** 1.5
        return kernel * apply_smoothstep(distance, reach, reach / 2)


@dataclass(frozen=True)
class ConeSpill:
    """The scallop under a downlight, whose width grows with the square root of depth."""

    gain: float
    surface: Surface = Surface.WALL
    reach_feet: float = CONE_REACH_FEET
    cells_per_foot: float = CONE_CELLS_PER_FOOT

    def evaluate_kernel(self, x_feet: FloatArray, y_feet: FloatArray) -> FloatArray:
        depth = np.maximum(y_feet, 0)
        width = CONE_APEX_WIDTH_FEET + CONE_SPREAD * np.sqrt(depth)
        kernel: FloatArray = self.gain * np.exp(-0.5 * np.abs(x_feet / width) ** 3)
        kernel /= (1 + depth / CONE_FALLOFF_FEET) ** 2.4
        onset = apply_smoothstep(y_feet, 0, 0.3)
        kernel *= onset
        return kernel * apply_smoothstep(depth, self.reach_feet, self.reach_feet / 2)


Spill = RadialSpill | ConeSpill

FASCIA = RadialSpill(1.25, 0.27, 2.0)
WALL = RadialSpill(0.24, 1.8, 14, drop_feet=0.8, surface=Surface.WALL)
YARD = RadialSpill(0.0055, 8, 44, drop_feet=10)
SCALLOP = ConeSpill(8.5)
SCALLOP_BOUNCE = RadialSpill(0.07, 2.6, 16, drop_feet=3, surface=Surface.WALL)
GROUND_POOL = RadialSpill(0.9, 0.9, 6, drop_feet=0.6, flattening=2.2)
LEAVES = RadialSpill(3.0, 0.3, 2.0, surface=Surface.FOLIAGE)
SURROUNDINGS = RadialSpill(0.022, 2.4, 14, drop_feet=1.2)
NEEDLES = RadialSpill(1.1, 0.3, 2.4)
BLOOM = RadialSpill(0.06, 0.42, 5)

SPILLS_BY_PLACEMENT: dict[Placement, tuple[Spill, ...]] = {
    Placement.ROOF: (FASCIA, WALL, YARD),
    Placement.GROUND: (GROUND_POOL,),
    Placement.FOLIAGE: (LEAVES, SURROUNDINGS),
    Placement.WREATH: (NEEDLES, SURROUNDINGS),
}


def select_spills(group: BulbGroup) -> tuple[Spill, ...]:
    if group.light_type == LightType.PERMANENT and group.placement == Placement.ROOF:
        return SCALLOP, SCALLOP_BOUNCE, YARD
    return SPILLS_BY_PLACEMENT[group.placement]


def spread_light(
    spill: Spill, positions: FloatArray, colours: FloatArray, layout: Layout
) -> FloatArray:
    """Convolve point lights with the spill's kernel, and return the result at light map size.

    The convolution runs on a grid that is only as fine as the kernel needs, around the lights.
    """
    cells_per_px = min(spill.cells_per_foot / layout.px_per_foot, LIGHT_MAP_SCALE)
    cells_per_foot = cells_per_px * layout.px_per_foot
    reach = int(np.ceil(spill.reach_feet * cells_per_foot))
    cells = positions * cells_per_px
    origin = np.floor(cells.min(axis=0)) - reach - 1
    grid = _splat_points(cells - origin, colours, margin=reach + 2)

    # filter2D correlates, so the offsets run backwards.
    offsets = np.arange(reach, -reach - 1, -1, dtype=np.float32) / cells_per_foot
    kernel = spill.evaluate_kernel(offsets[None, :], offsets[:, None]).astype(np.float32)
    light = cv2.filter2D(grid, -1, kernel, borderType=cv2.BORDER_CONSTANT)

    zoom = LIGHT_MAP_SCALE / cells_per_px
    shift = origin * zoom + (LIGHT_MAP_SCALE - 1) / 2
    matrix = np.array([[zoom, 0, shift[0]], [0, zoom, shift[1]]])
    return cv2.warpAffine(light, matrix, layout.light_map_size)


def _splat_points(cells: FloatArray, colours: FloatArray, margin: int) -> FloatArray:
    """Deposit each colour bilinearly, which keeps sub-cell positions."""
    width, height = cells.max(axis=0).astype(int) + margin
    grid = np.zeros((height, width, 3), np.float32)
    corners = np.floor(cells).astype(int)
    for offset in ((0, 0), (0, 1), (1, 0), (1, 1)):
        neighbours = corners + offset
        weights = (1 - np.abs(cells - neighbours)).prod(axis=1, keepdims=True)
        np.add.at(
            grid, (neighbours[:, 1], neighbours[:, 0]), (colours * weights).astype(np.float32)
        )
    return grid
