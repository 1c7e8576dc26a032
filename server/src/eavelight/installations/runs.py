"""Turns a design, or else a measurement, into runs of lights with a length."""

import math
from itertools import pairwise

from eavelight.catalog.models import LightType
from eavelight.companies.lighting import LightingDefaults
from eavelight.core.schemas import Point
from eavelight.designs.models import Design
from eavelight.designs.scene import DesignScene, SceneLine, SceneTree
from eavelight.installations.cut_list import INCHES_PER_FOOT, Run, build_cut_list
from eavelight.installations.schemas import CutListOut
from eavelight.measurements.footage import measure_path, round_feet
from eavelight.measurements.models import Measurement
from eavelight.measurements.schemas import MAX_FEET


def measure_points(scene: DesignScene, points: list[Point], reference_index: int) -> float | None:
    """Return the length in feet, or None if the scene has no scale that can measure it."""
    if reference_index >= len(scene.references):
        return None
    feet = measure_path(points, scene.references[reference_index])
    return round_feet(feet) if feet <= MAX_FEET else None


def measure_line(scene: DesignScene, line: SceneLine) -> float | None:
    return line.override_feet or measure_points(scene, line.points, line.reference_index)


def estimate_tree_size(scene: DesignScene, points: list[Point]) -> tuple[float, float]:
    """Return the height and circumference in feet of a cylinder with the outline's mean width.

    Both are 0 without a scale. The app's treeFootage.js prices trees the same way.
    """
    top, bottom = min(y for _, y in points), max(y for _, y in points)
    x = points[0][0]
    height_feet = measure_points(scene, [(x, top), (x, bottom)], 0)
    if not height_feet:
        return 0, 0
    edges = pairwise([*points, points[0]])
    area = abs(sum(x1 * y2 - x2 * y1 for (x1, y1), (x2, y2) in edges)) / 2
    mean_width_feet = area / (bottom - top) ** 2 * height_feet
    return height_feet, round_feet(math.pi * mean_width_feet)


def measure_tree(scene: DesignScene, tree: SceneTree) -> float:
    height_feet, circumference_feet = estimate_tree_size(scene, tree.points)
    wrap_count = (tree.height_feet or height_feet) * INCHES_PER_FOOT / tree.wrap_spacing_inches
    return math.floor(wrap_count * (tree.circumference_feet or circumference_feet) + 0.5)


def list_design_runs(scene: DesignScene) -> list[Run]:
    """Return the lines and trees that can be measured."""
    line_runs = [
        Run(
            line.name or f"Line {number}",
            line.light_type or scene.light_type,
            feet,
            (line.palette or scene).colour,
        )
        for number, line in enumerate(scene.lines, 1)
        if (feet := measure_line(scene, line))
    ]
    tree_runs = [
        Run(
            f"Tree {number}", tree.light_type, feet, (tree.palette or scene).colour, has_clips=False
        )
        for number, tree in enumerate(scene.trees, 1)
        if (feet := measure_tree(scene, tree))
    ]
    return line_runs + tree_runs


def derive_from_design(design: Design, defaults: LightingDefaults) -> CutListOut | None:
    """Return None unless a person confirmed the lines and each of them can be measured."""
    scene = DesignScene.model_validate(design.render.scene)
    if not design.lines_confirmed or any(measure_line(scene, line) is None for line in scene.lines):
        return None
    return build_cut_list(
        "approved_design" if design.approved_at else "design",
        list_design_runs(scene),
        [wreath.diameter_inches for wreath in scene.wreaths],
        defaults,
    )


def derive_from_measurement(
    measurement: Measurement, light_type: LightType, defaults: LightingDefaults
) -> CutListOut:
    runs = [
        Run(line["name"] or f"Line {number}", light_type, line["feet"])
        for number, line in enumerate(measurement.lines, 1)
    ]
    return build_cut_list("measurement", runs, [], defaults)
