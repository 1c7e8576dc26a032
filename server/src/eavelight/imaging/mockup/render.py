"""The renderer's entry points: a still mockup, and keyframes for an animation."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from eavelight.imaging.arrays import ByteArray, FloatArray, Size, resize_image, scale_size
from eavelight.imaging.mockup.animation import TIMINGS, calculate_levels
from eavelight.imaging.mockup.bulbs import BULB_SPECS, BulbGroup
from eavelight.imaging.mockup.dusk import DuskBase
from eavelight.imaging.mockup.finish import add_grain, apply_tone_curve
from eavelight.imaging.mockup.glow import draw_bulbs
from eavelight.imaging.mockup.layout import Layout, create_layout
from eavelight.imaging.mockup.placement import place_bulbs
from eavelight.imaging.mockup.spill import BLOOM, Spill, select_spills, spread_light
from eavelight.imaging.mockup.surfaces import Surfaces, prepare_surfaces
from eavelight.imaging.photo import encode_jpeg
from eavelight.imaging.scene import Animation, Scene

SPILL_WHITENING = 0.012  # lets a wall lit in one pure colour keep its texture
KEYFRAME_LONG_EDGE_PX = 1200
KEYFRAME_BYTE_BUDGET = 600_000
KEYFRAME_JPEG_QUALITIES = (84, 76, 66, 50, 30)


@dataclass(frozen=True)
class Keyframes:
    """Opaque JPEG frames. Crossfade through frames[i] for i in sequence, step_ms each, and loop."""

    frames: tuple[bytes, ...]
    sequence: tuple[int, ...]
    step_ms: int
    size: Size  # both even, as H.264 requires


def render_mockup(base: DuskBase, scene: Scene) -> ByteArray:
    """Return RGB pixels at the photo's working resolution."""
    layout = create_layout(base.photo, scene)
    groups = place_bulbs(scene, layout, base.sky_alpha)
    levels = [np.ones(len(group.bulbs.positions)) for group in groups]
    return add_grain(_render_frame(prepare_surfaces(base, scene, layout), groups, levels, layout))


def render_keyframes(base: DuskBase, scene: Scene, animation: Animation) -> Keyframes:
    layout = create_layout(base.photo, scene)
    groups = place_bulbs(scene, layout, base.sky_alpha)
    surfaces = prepare_surfaces(base, scene, layout)
    half_width, half_height = scale_size(layout.size, KEYFRAME_LONG_EDGE_PX / max(layout.size) / 2)
    size = (2 * half_width, 2 * half_height)
    timing = TIMINGS[animation]
    frames = []
    for frame_index in range(timing.frame_count):
        levels = [calculate_levels(animation, frame_index, group.bulbs) for group in groups]
        frames.append(resize_image(_render_frame(surfaces, groups, levels, layout), size))
    return Keyframes(_encode_within_budget(frames), timing.sequence, timing.step_ms, size)


def _render_frame(
    surfaces: Surfaces, groups: Sequence[BulbGroup], levels: Sequence[FloatArray], layout: Layout
) -> ByteArray:
    """Compose unlit + albedo * irradiance + bloom + bulbs in linear light, then tone map."""
    lights_by_spill: defaultdict[Spill, list[FloatArray]] = defaultdict(list)
    for group, group_levels in zip(groups, levels, strict=True):
        power = BULB_SPECS[group.light_type].power * group_levels[:, None]
        colours = group.bulbs.colours * power
        colours += SPILL_WHITENING * colours.max(axis=1, keepdims=True)
        lights = np.column_stack([group.bulbs.positions, colours])
        for spill in (*select_spills(group), BLOOM):
            lights_by_spill[spill].append(lights)

    irradiance = np.zeros((*layout.light_map_size[::-1], 3), np.float32)
    bloom = np.zeros_like(irradiance)
    for spill, parts in lights_by_spill.items():
        positions, colours = np.hsplit(np.concatenate(parts), [2])
        light = spread_light(spill, positions, colours, layout)
        if spill.surface in surfaces.masks:
            light *= surfaces.masks[spill.surface]
        target = bloom if spill is BLOOM else irradiance
        target += light

    image = resize_image(irradiance, layout.size)
    image *= surfaces.albedo
    image += surfaces.unlit
    image += resize_image(bloom, layout.size)
    for group, group_levels in zip(groups, levels, strict=True):
        draw_bulbs(image, group, group_levels)
    return apply_tone_curve(image)


def _encode_within_budget(frames: Sequence[ByteArray]) -> tuple[bytes, ...]:
    """Use one quality for all frames, so that unlit regions do not shimmer between them."""
    for quality in KEYFRAME_JPEG_QUALITIES:
        encoded = tuple(encode_jpeg(frame, quality) for frame in frames)
        if sum(map(len, encoded)) <= KEYFRAME_BYTE_BUDGET:
            break
    return encoded
