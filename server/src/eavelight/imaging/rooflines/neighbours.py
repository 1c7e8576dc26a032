"""Removal of the neighbours' rooflines, which look exactly like those of the subject."""

import numpy as np

from eavelight.imaging.arrays import BoolArray, FloatArray

MAX_NEIGHBOUR_FRACTION = 0.36  # of the width, on each side
BORDER_FRACTION = 0.08
MAX_OVERHANG_PX = 24
MIN_NOTCH_DEPTH_PX = 8


def drop_neighbours(polylines: list[FloatArray], skyline: FloatArray) -> list[FloatArray]:
    """Drop roofs that run out of the frame and lie beyond a notch in the skyline."""
    if not polylines:
        return []
    lefts, rights = np.array([polyline[[0, -1], 0] for polyline in polylines]).T
    tops = np.array([polyline[:, 1].min() for polyline in polylines])
    width = len(skyline)
    is_neighbour = _find_left_neighbour(lefts, rights, tops, skyline)
    is_neighbour |= _find_left_neighbour(width - rights, width - lefts, tops, skyline[::-1])
    return [polylines[index] for index in np.flatnonzero(~is_neighbour)]


def _find_left_neighbour(
    lefts: FloatArray, rights: FloatArray, tops: FloatArray, skyline: FloatArray
) -> BoolArray:
    """Mark the polylines left of the deepest notch that no polyline crosses."""
    width = len(skyline)
    for column in np.argsort(-skyline[: round(MAX_NEIGHBOUR_FRACTION * width)]):
        is_outside: BoolArray = (lefts + rights) / 2 < column
        is_crossing = (lefts < column - MAX_OVERHANG_PX) & (rights > column + MAX_OVERHANG_PX)
        if is_crossing.any() or is_outside.all() or not is_outside.any():
            continue
        lower_peak_y = max(tops[is_outside].min(), tops[~is_outside].min())
        is_notch = skyline[column] > lower_peak_y + MIN_NOTCH_DEPTH_PX
        if is_notch and lefts.min() < BORDER_FRACTION * width:
            return is_outside
    return np.zeros(len(lefts), bool)
