"""The scene's geometry in working pixels: scale, ground level and wall coverage."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

import cv2
import numpy as np

from eavelight.imaging.arrays import BoolArray, FloatArray, Point, Size, scale_size
from eavelight.imaging.photo import Photo
from eavelight.imaging.scene import Mount, Scene

DEFAULT_HOUSE_SPAN_FEET = 52
MIN_HOUSE_SPAN_FRACTION = 0.6  # of the photo's width, so that one short line is not a whole house
PX_PER_FOOT_RANGE = (6.0, 90.0)
EAVE_HEIGHT_FEET = 9.5
CAMERA_HEIGHT_FEET = 5.5
DEFAULT_GROUND_FRACTION = 0.72
MAX_FOREGROUND_MAGNIFICATION = 1.7
OFF_FRAME_LIMIT = 2  # in frame sizes
LIGHT_MAP_SCALE = 0.5  # masks and diffuse light are smooth, so they use half resolution


@dataclass(frozen=True, eq=False)
class Layout:
    size: Size
    working_px_per_source_px: float
    px_per_foot: float
    ground_y: float  # where the walls meet the ground
    rooflines: tuple[FloatArray, ...]

    @property
    def light_map_size(self) -> Size:
        return scale_size(self.size, LIGHT_MAP_SCALE)

    def convert_points(self, points: Sequence[Point]) -> FloatArray:
        return _convert_points(points, self.working_px_per_source_px, self.size)

    def contains_points(self, points: FloatArray) -> BoolArray:
        return np.asarray(((points >= 0) & (points < self.size)).all(axis=1))

    def convert_scale(self, feet_per_px: float | None) -> float:
        if feet_per_px is None:
            return self.px_per_foot
        return _limit_scale(self.working_px_per_source_px / feet_per_px)

    def calculate_magnification(self, y: FloatArray) -> FloatArray:
        """Return how much larger an object on the ground at y looks than one at the wall."""
        magnification = 1 + (y - self.ground_y) / (CAMERA_HEIGHT_FEET * self.px_per_foot)
        return np.clip(magnification, 1, MAX_FOREGROUND_MAGNIFICATION)


def create_layout(photo: Photo, scene: Scene) -> Layout:
    factor = photo.working_px_per_source_px
    width, height = photo.size
    rooflines = tuple(
        _convert_points(line.points, factor, photo.size)
        for line in scene.lines
        if line.mount == Mount.ROOF and len(line.points) > 1
    )
    vertices = np.concatenate([np.empty((0, 2)), *rooflines]).clip(0, photo.size)
    if scene.feet_per_px is None:
        span_px = max(np.ptp(vertices[:, 0]) if rooflines else 0, MIN_HOUSE_SPAN_FRACTION * width)
        px_per_foot = _limit_scale(span_px / DEFAULT_HOUSE_SPAN_FEET)
    else:
        px_per_foot = _limit_scale(factor / scene.feet_per_px)
    ground_y = DEFAULT_GROUND_FRACTION * height
    if rooflines:
        ground_y = max(vertices[:, 1].max() + EAVE_HEIGHT_FEET * px_per_foot, 0.6 * height)
    return Layout(photo.size, factor, px_per_foot, float(ground_y), rooflines)


def draw_wall_mask(layout: Layout, inset_feet: float = 0) -> FloatArray:
    """Mark everything below the rooflines, at light map size, with each line's ends inset."""
    width, height = layout.light_map_size
    inset_px = inset_feet * layout.px_per_foot * LIGHT_MAP_SCALE
    top_y = np.full(width, np.inf)
    for roofline in layout.rooflines:
        points = roofline * LIGHT_MAP_SCALE
        left = max(points[:, 0].min() + inset_px, 0)
        right = min(points[:, 0].max() - inset_px, width - 1)
        for start, end in pairwise(points):
            (x0, y0), (x1, y1) = (start, end) if start[0] < end[0] else (end, start)
            columns = np.arange(round(max(x0, left)), round(min(x1, right)) + 1)
            top_y[columns] = np.minimum(top_y[columns], np.interp(columns, (x0, x1), (y0, y1)))
    return (np.arange(height)[:, None] >= top_y).astype(np.float32)


def draw_polygon_mask(layout: Layout, outlines: Sequence[FloatArray]) -> FloatArray:
    width, height = layout.light_map_size
    mask = np.zeros((height, width), np.float32)
    for outline in outlines:
        cv2.fillPoly(mask, [np.rint(outline * LIGHT_MAP_SCALE).astype(np.int32)], 1)
    return mask


def _convert_points(points: Sequence[Point], factor: float, size: Size) -> FloatArray:
    limit = OFF_FRAME_LIMIT * max(size) / factor
    limited: FloatArray = np.array(points, np.float64).reshape(-1, 2).clip(-limit, 2 * limit)
    return limited * factor


def _limit_scale(px_per_foot: float) -> float:
    return float(np.clip(px_per_foot, *PX_PER_FOOT_RANGE))
