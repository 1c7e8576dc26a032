from io import BytesIO

import numpy as np
import pytest
from PIL import Image

from eavelight.imaging import Animation, LightLine, LightStyle, Pattern, Scene, render_keyframes

VIDEO_DURATION_MS = 10_000


@pytest.fixture(scope="module")
def keyframes_by_animation(house_base, house_rooflines):
    style = LightStyle(colours=("red", "green"), pattern=Pattern.ALTERNATING)
    scene = Scene(tuple(LightLine(points, style) for points in house_rooflines))
    return {animation: render_keyframes(house_base, scene, animation) for animation in Animation}


@pytest.fixture(params=Animation)
def keyframes(request, keyframes_by_animation):
    return keyframes_by_animation[request.param]


def measure_mean_colours(keyframes):
    return np.array(
        [np.mean(Image.open(BytesIO(frame)), axis=(0, 1)) for frame in keyframes.frames]
    )


def test_frames_differ(keyframes):
    assert len(set(keyframes.frames)) == len(set(keyframes.sequence)) >= 3


def test_frames_have_the_reported_size(keyframes):
    assert {Image.open(BytesIO(frame)).size for frame in keyframes.frames} == {keyframes.size}


def test_frames_fit_in_600_kilobytes(keyframes):
    assert sum(map(len, keyframes.frames)) <= 600_000


def test_loop_divides_video_duration(keyframes):
    assert VIDEO_DURATION_MS % (keyframes.step_ms * len(keyframes.sequence)) == 0


def test_fade_dims_with_each_frame(keyframes_by_animation):
    brightness = measure_mean_colours(keyframes_by_animation[Animation.FADE]).mean(axis=1)

    assert brightness[0] > brightness[1] > brightness[2]


def test_chase_keeps_the_overall_colour(keyframes_by_animation):
    colours = measure_mean_colours(keyframes_by_animation[Animation.CHASE])

    assert np.ptp(colours, axis=0).max() < 1
