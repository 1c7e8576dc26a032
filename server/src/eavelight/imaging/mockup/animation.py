"""Bulb levels for each keyframe of an animation."""

from dataclasses import dataclass

import numpy as np

from eavelight.imaging.arrays import FloatArray
from eavelight.imaging.mockup.bulbs import Bulbs
from eavelight.imaging.scene import Animation

CYCLE_FRAME_COUNT = 4
FADE_LEVELS = (1.0, 0.25, 0.0)
CHASE_LEVEL_RANGE = (0.02, 1.5)
TWINKLE_LEVELS = (1.75, 0.85, 0.05, 0.7)
TWINKLE_SEED = 7


@dataclass(frozen=True)
class Timing:
    """A loop crossfades through the frames at sequence, taking step_ms for each step."""

    sequence: tuple[int, ...]
    step_ms: int

    @property
    def frame_count(self) -> int:
        return max(self.sequence) + 1


# Every loop divides 10 s, so an exported video repeats without a jump.
TIMINGS = {
    Animation.TWINKLE: Timing((0, 1, 2, 3), 500),
    Animation.CHASE: Timing((0, 1, 2, 3), 250),
    Animation.FADE: Timing((0, 1, 2, 1), 1250),
}


def calculate_levels(animation: Animation, frame_index: int, bulbs: Bulbs) -> FloatArray:
    """Return each bulb's brightness in a keyframe, where 1 is its brightness in the still."""
    bulb_count = len(bulbs.positions)
    if animation == Animation.FADE:
        return np.full(bulb_count, FADE_LEVELS[frame_index])
    if animation == Animation.CHASE:
        wave = np.cos(np.pi * (bulbs.chase_phases - frame_index / CYCLE_FRAME_COUNT)) ** 4
        return np.asarray(np.interp(wave, (0, 1), CHASE_LEVEL_RANGE))
    phases = np.random.default_rng(TWINKLE_SEED).integers(0, CYCLE_FRAME_COUNT, bulb_count)
    return np.take(TWINKLE_LEVELS, (phases + frame_index) % CYCLE_FRAME_COUNT)
