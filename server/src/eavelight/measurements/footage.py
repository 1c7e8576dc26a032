"""Converts traced pixels to feet."""

import math
from itertools import pairwise
from typing import Any

from eavelight.core.errors import InvalidFieldError
from eavelight.measurements.schemas import ScaleReference, TracedLine

MIN_REFERENCE_LENGTH_PX = 1


def round_feet(feet: float) -> float:
    """Round half up to a tenth of a foot, as the app does."""
    return math.floor(feet * 10 + 0.5) / 10


def calculate_scale(reference: ScaleReference) -> float:
    length_px = math.dist(*reference.points)
    if length_px < MIN_REFERENCE_LENGTH_PX:
        raise InvalidFieldError("reference", "Trace the whole edge whose length you know")
    return reference.feet / length_px


def calculate_line_feet(line: TracedLine, scale_feet_per_px: float) -> float:
    length_px = sum(math.dist(start, end) for start, end in pairwise(line.points))
    return round_feet(line.override_feet or length_px * scale_feet_per_px)


def calculate_footage(reference: ScaleReference, lines: list[TracedLine]) -> dict[str, Any]:
    """Return the columns of a Measurement that follow from its trace."""
    scale = calculate_scale(reference)
    measured = [{**line.model_dump(), "feet": calculate_line_feet(line, scale)} for line in lines]
    return {
        "reference": reference.model_dump(),
        "lines": measured,
        "scale_feet_per_px": scale,
        "total_feet": round_feet(sum(line["feet"] for line in measured)),
    }
