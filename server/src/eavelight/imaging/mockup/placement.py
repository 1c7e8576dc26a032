"""Positions of the bulbs on lines, in outlined areas and on wreaths."""

from collections import defaultdict
from dataclasses import replace

import cv2
import numpy as np

from eavelight.imaging.arrays import EPSILON, FloatArray, IntArray
from eavelight.imaging.mockup.bulbs import (
    BulbGroup,
    Bulbs,
    Placement,
    concatenate_bulbs,
    create_bulbs,
    get_spacing_feet,
)
from eavelight.imaging.mockup.layout import Layout
from eavelight.imaging.mockup.wreaths import (
    BOW_HALF_ANGLE,
    MAX_WREATH_COUNT,
    RING_RADIUS_RANGE,
    calculate_radius_px,
)
from eavelight.imaging.scene import LightArea, LightLine, LightType, Mount, Scene, Wreath

RANDOM_SEED = 1225
MAX_SOCKET_COUNT = 12_000  # over all lines; beyond it the spacing widens
BRIGHTNESS_RANGE = (0.82, 1.18)
JITTER_FEET = 0.014
CORNER_TOLERANCE_FEET = 0.08

ICICLE_BULB_COUNTS = (3, 5, 2, 6, 4, 2, 5, 3, 6)  # per drop, repeating along the strand
ICICLE_BULB_GAP_FEET = 0.3
ICICLE_SWAY_FEET = 0.022

STAKE_HEIGHT_FEET = 0.4
GROUND_FORESHORTENING = 2.2  # a vertical pixel on the ground covers this many horizontal ones

WRAP_PITCH_RATIO = 1.15  # distance between turns, relative to the bulb spacing
WRAP_SAG_RATIO = 0.1  # of the area's width
WRAP_JITTER_RATIO = 0.36
MAX_AREA_SOCKET_COUNT = 24_000  # shared equally between the areas
MAX_SKY_ALPHA = 0.75
FOLIAGE_BRIGHTNESS_RANGE = (0.25, 1.15)

WREATH_BULBS_PER_FOOT = 13  # of diameter
GOLDEN_RATIO = 0.618034


def place_bulbs(scene: Scene, layout: Layout, sky_alpha: FloatArray) -> list[BulbGroup]:
    """Return the bulbs inside the frame. The same scene always gives the same bulbs."""
    random = np.random.default_rng(RANDOM_SEED)
    parts: defaultdict[tuple[LightType, Placement], list[Bulbs]] = defaultdict(list)
    lines = [line for line in scene.lines if len(set(line.points)) > 1]
    socket_count = sum(_estimate_socket_count(line, layout) for line in lines)
    spacing_factor = max(1, socket_count / MAX_SOCKET_COUNT)
    for line in lines:
        placement = Placement.GROUND if line.mount == Mount.GROUND else Placement.ROOF
        bulbs = _place_on_line(line, layout, spacing_factor, random)
        parts[line.style.light_type, placement].append(bulbs)
    for area in scene.areas:
        if len(area.outline) > 2:
            bulbs = _place_in_area(
                area, layout, sky_alpha, MAX_AREA_SOCKET_COUNT / len(scene.areas), random
            )
            parts[area.style.light_type, Placement.FOLIAGE].append(bulbs)
    for wreath in scene.wreaths[:MAX_WREATH_COUNT]:
        parts[LightType.MINI, Placement.WREATH].append(_place_on_wreath(wreath, layout, random))

    groups = []
    for (light_type, placement), group_parts in parts.items():
        bulbs = concatenate_bulbs(group_parts)
        is_visible = layout.contains_points(bulbs.positions)
        if is_visible.any():
            groups.append(BulbGroup(light_type, placement, bulbs.select_rows(is_visible)))
    return groups


def space_evenly(vertices: FloatArray, spacing_px: FloatArray | float) -> FloatArray:
    """Return points along a polyline, with one on every vertex. spacing_px may vary by segment."""
    lengths = np.linalg.norm(np.diff(vertices, axis=0), axis=1)
    counts = np.maximum(1, np.rint(lengths / spacing_px))
    vertex_indices = np.concatenate([[0], np.cumsum(counts)])
    indices = np.arange(vertex_indices[-1] + 1)
    return np.column_stack([np.interp(indices, vertex_indices, axis) for axis in vertices.T])


def _estimate_socket_count(line: LightLine, layout: Layout) -> float:
    length_px = np.linalg.norm(np.diff(layout.convert_points(line.points), axis=0), axis=1).sum()
    return float(length_px / layout.convert_scale(line.feet_per_px) / get_spacing_feet(line.style))


def _place_on_line(
    line: LightLine, layout: Layout, spacing_factor: float, random: np.random.Generator
) -> Bulbs:
    px_per_foot = layout.convert_scale(line.feet_per_px)
    spacing_px = get_spacing_feet(line.style) * px_per_foot * spacing_factor
    # Without simplification, a densely sampled stroke would get a bulb on each of its points.
    points = layout.convert_points(line.points).astype(np.float32)
    vertices = cv2.approxPolyDP(points, CORNER_TOLERANCE_FEET * px_per_foot, False).reshape(-1, 2)

    if line.mount == Mount.GROUND:
        positions = _space_on_ground(vertices, spacing_px, layout)
        scales = px_per_foot * layout.calculate_magnification(positions[:, 1])
        positions[:, 1] -= STAKE_HEIGHT_FEET * scales
    else:
        positions = space_evenly(vertices, spacing_px)
        scales = np.full(len(positions), px_per_foot)
    sockets = np.arange(len(positions))
    if line.style.light_type == LightType.ICICLE and line.mount == Mount.ROOF:
        positions, sockets = _hang_icicles(positions, px_per_foot, random)
    if line.style.light_type != LightType.PERMANENT:  # permanent lights sit in a rigid track
        positions += random.normal(0, JITTER_FEET * px_per_foot, positions.shape)
    brightness = random.uniform(*BRIGHTNESS_RANGE, len(positions))
    return create_bulbs(positions, sockets, line.style, scales[sockets], brightness)


def _space_on_ground(vertices: FloatArray, spacing_px: float, layout: Layout) -> FloatArray:
    """Space stakes in perspective: closer together as the line recedes."""
    samples = space_evenly(vertices, spacing_px / 4)
    steps = np.linalg.norm(np.diff(samples, axis=0) * (1, GROUND_FORESHORTENING), axis=1)
    steps /= layout.calculate_magnification(samples[1:, 1])
    distances = np.concatenate([[0], np.cumsum(steps)])
    targets = np.linspace(0, distances[-1], round(distances[-1] / spacing_px) + 1)
    return np.column_stack([np.interp(targets, distances, axis) for axis in samples.T])


def _hang_icicles(
    anchors: FloatArray, px_per_foot: float, random: np.random.Generator
) -> tuple[FloatArray, IntArray]:
    counts = np.resize(ICICLE_BULB_COUNTS, len(anchors))
    sockets = np.repeat(np.arange(len(anchors)), counts)
    depths = np.arange(len(sockets)) - (np.cumsum(counts) - counts)[sockets]
    sway = random.normal(0, ICICLE_SWAY_FEET, len(anchors))[sockets]
    offsets_feet = np.column_stack([sway * np.sqrt(depths), (depths + 0.3) * ICICLE_BULB_GAP_FEET])
    return anchors[sockets] + offsets_feet * px_per_foot, sockets


def _place_in_area(
    area: LightArea,
    layout: Layout,
    sky_alpha: FloatArray,
    max_socket_count: float,
    random: np.random.Generator,
) -> Bulbs:
    """Wrap the outline in sagging turns, and drop the bulbs that would float in open sky."""
    outline = layout.convert_points(area.outline)
    left, top = outline.min(axis=0).clip(0, layout.size)
    right, bottom = outline.max(axis=0).clip(0, layout.size)
    px_per_foot = layout.px_per_foot * float(np.sqrt(layout.calculate_magnification(bottom)))
    sag_px = WRAP_SAG_RATIO * (right - left)
    min_spacing_px = np.sqrt((right - left) * (bottom - top + sag_px) / max_socket_count)
    spacing_px = max(get_spacing_feet(area.style) * px_per_foot, min_spacing_px)
    x, y = np.meshgrid(
        np.arange(left, right, spacing_px),
        np.arange(top - sag_px, bottom, spacing_px * WRAP_PITCH_RATIO),
    )
    y = y + sag_px * np.sin(np.pi * (x - left) / (right - left + EPSILON))
    positions = np.column_stack([x.ravel(), y.ravel()])
    positions += random.normal(0, WRAP_JITTER_RATIO * spacing_px, positions.shape)

    contour = outline.astype(np.float32)
    is_inside = np.array(
        [cv2.pointPolygonTest(contour, point, False) >= 0 for point in positions.tolist()], bool
    )
    columns, rows = positions.clip(0, np.array(layout.size) - 1).astype(int).T
    positions = positions[is_inside & (sky_alpha[rows, columns] < MAX_SKY_ALPHA)]
    # Leaves hide part of many bulbs, which gives the crown its depth.
    brightness = random.uniform(*FOLIAGE_BRIGHTNESS_RANGE, len(positions)) ** 2
    return create_bulbs(positions, np.arange(len(positions)), area.style, px_per_foot, brightness)


def _place_on_wreath(wreath: Wreath, layout: Layout, random: np.random.Generator) -> Bulbs:
    radius_px = calculate_radius_px(wreath, layout)
    sockets = np.arange(round(2 * radius_px / layout.px_per_foot * WREATH_BULBS_PER_FOOT))
    angles = np.linspace(BOW_HALF_ANGLE, 2 * np.pi - BOW_HALF_ANGLE, len(sockets))
    radii = radius_px * np.interp(sockets * GOLDEN_RATIO % 1, (0, 1), RING_RADIUS_RANGE)
    offsets = np.column_stack([np.sin(angles), np.cos(angles)]) * radii[:, None]
    brightness = random.uniform(*FOLIAGE_BRIGHTNESS_RANGE, len(sockets))
    style = replace(wreath.style, light_type=LightType.MINI)
    positions = layout.convert_points([wreath.center]) + offsets
    return create_bulbs(positions, sockets, style, layout.px_per_foot, brightness)
