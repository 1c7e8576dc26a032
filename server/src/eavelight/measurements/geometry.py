"""Plane geometry. It mirrors the app's src/lib/geometry.js operation for operation."""

import math
from collections.abc import Sequence
from itertools import pairwise

from eavelight.core.schemas import Point


def calculate_distance(start: Point, end: Point) -> float:
    # Not math.dist, whose last digit can differ from the app's.
    delta_x, delta_y = end[0] - start[0], end[1] - start[1]
    return math.sqrt(delta_x * delta_x + delta_y * delta_y)


def calculate_path_length(points: Sequence[Point]) -> float:
    # Not sum(), which compensates for rounding errors that the app's addition keeps.
    length = 0.0
    for start, end in pairwise(points):
        length += calculate_distance(start, end)
    return length


def calculate_cross_product(origin: Point, first: Point, second: Point) -> float:
    """Positive when `origin`, `first`, `second` turn clockwise in a photo, where y points down."""
    first_x, first_y = first[0] - origin[0], first[1] - origin[1]
    second_x, second_y = second[0] - origin[0], second[1] - origin[1]
    return first_x * second_y - first_y * second_x


def sort_corners(corners: Sequence[Point]) -> list[Point]:
    """Order four corners as top left, top right, bottom right, bottom left."""
    by_x = sorted(corners, key=lambda corner: corner[0])
    top_left, bottom_left = sorted(by_x[:2], key=lambda corner: corner[1])
    top_right, bottom_right = sorted(by_x[2:], key=lambda corner: corner[1])
    return [top_left, top_right, bottom_right, bottom_left]


def is_convex(corners: Sequence[Point]) -> bool:
    """True if `corners`, in clockwise order, enclose a convex area."""
    return all(
        calculate_cross_product(corners[index - 2], corners[index - 1], corner) > 0
        for index, corner in enumerate(corners)
    )


def calculate_barycentric_weights(corners: Sequence[Point], point: Point) -> list[float]:
    top_left, top_right, _, bottom_left = corners
    return [
        calculate_cross_product(point, top_right, bottom_left),
        calculate_cross_product(point, bottom_left, top_left),
        calculate_cross_product(point, top_left, top_right),
    ]


def project_to_unit_square(corners: Sequence[Point], point: Point) -> Point | None:
    """Apply the projective map that takes the sorted, convex `corners` to the unit square.

    Returns None for a point on or beyond the vanishing line of their plane.
    """
    # A projective map multiplies each barycentric weight by a constant. The constants follow from
    # the fourth corner, whose weights in the unit square are (-1, 1, 1).
    corner_weights = calculate_barycentric_weights(corners, corners[2])
    weights = calculate_barycentric_weights(corners, point)
    origin, right, down = (
        weight / corner_weight
        for weight, corner_weight in zip(weights, corner_weights, strict=True)
    )
    divisor = right + down - origin
    return (right / divisor, down / divisor) if divisor > 0 else None
