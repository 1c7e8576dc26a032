"""Converts traced pixels to feet. The app does the same; both pass test-data/footage_cases.json."""

import math
from itertools import pairwise
from typing import Any

from eavelight.core.errors import InvalidFieldError
from eavelight.core.schemas import Point
from eavelight.measurements.geometry import (
    calculate_distance,
    calculate_path_length,
    is_convex,
    project_to_unit_square,
    sort_corners,
)
from eavelight.measurements.schemas import MAX_FEET, ScaleReference, TracedLine

MIN_REFERENCE_LENGTH_PX = 1


def round_feet(feet: float) -> float:
    """Round half up to a tenth of a foot."""
    return math.floor(feet * 10 + 0.5) / 10


def is_usable(reference: ScaleReference) -> bool:
    if reference.height_feet is None:
        return calculate_distance(*reference.points) >= MIN_REFERENCE_LENGTH_PX
    corners = sort_corners(reference.points)
    shortest_side = min(calculate_distance(*side) for side in pairwise([*corners, corners[0]]))
    return is_convex(corners) and shortest_side >= MIN_REFERENCE_LENGTH_PX


def calculate_scale(reference: ScaleReference) -> float:
    """Return feet per pixel along the edge, or along the top side of a rectangle."""
    points = reference.points if reference.height_feet is None else sort_corners(reference.points)
    return reference.feet / calculate_distance(points[0], points[1])


def measure_path(points: list[Point], reference: ScaleReference) -> float:
    """Return the length in feet on the reference's wall; infinity past its vanishing line."""
    if reference.height_feet is None:
        return calculate_path_length(points) * calculate_scale(reference)

    corners = sort_corners(reference.points)
    wall_points = []
    for point in points:
        projected = project_to_unit_square(corners, point)
        if projected is None:
            return math.inf
        wall_points.append((projected[0] * reference.feet, projected[1] * reference.height_feet))
    return calculate_path_length(wall_points)


def calculate_line_feet(line: TracedLine, references: list[ScaleReference], field: str) -> float:
    if line.reference_index >= len(references):
        raise InvalidFieldError(f"{field}.referenceIndex", "Choose one of the photo's scales")
    feet = line.override_feet or measure_path(line.points, references[line.reference_index])
    if not feet <= MAX_FEET:
        raise InvalidFieldError(f"{field}.points", "This line is too far from its scale to measure")
    return round_feet(feet)


def check_references(references: list[ScaleReference]) -> None:
    for index, reference in enumerate(references):
        if not is_usable(reference):
            raise InvalidFieldError(
                f"references.{index}.points", "Put the scale's points on its ends or corners"
            )


def calculate_footage(references: list[ScaleReference], lines: list[TracedLine]) -> dict[str, Any]:
    """Return the columns of a Measurement that follow from its trace."""
    check_references(references)
    line_feet = [
        calculate_line_feet(line, references, f"lines.{index}") for index, line in enumerate(lines)
    ]
    return {
        "references": [reference.model_dump() for reference in references],
        "lines": [
            {**line.model_dump(), "feet": feet} for line, feet in zip(lines, line_feet, strict=True)
        ],
        "scale_feet_per_px": calculate_scale(references[0]),
        "total_feet": round_feet(sum(line_feet)),
    }
