import math

import pytest

from eavelight.imaging import LightLine, LightStyle, Scene
from eavelight.imaging.colours import parse_colour


@pytest.mark.parametrize("colours", [(), ("mauve",), ("#12345",)])
def test_light_style_rejects_invalid_colours(colours):
    with pytest.raises(ValueError, match="colour"):
        LightStyle(colours=colours)


@pytest.mark.parametrize("feet_per_px", [0, -1, math.nan, math.inf])
def test_scene_rejects_invalid_scale(feet_per_px):
    with pytest.raises(ValueError, match="feet_per_px"):
        Scene(feet_per_px=feet_per_px)


def test_light_line_rejects_non_finite_point():
    with pytest.raises(ValueError, match="finite coordinates"):
        LightLine(((0, 0), (math.nan, 1)))


def test_parse_colour_normalizes_hex_brightness():
    assert parse_colour("#008000") == (0, 1, 0)
