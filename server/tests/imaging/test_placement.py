import math

import numpy as np
import pytest

from eavelight.imaging import LightArea, LightLine, LightStyle, LightType, Mount, Pattern, Scene
from eavelight.imaging.mockup.bulbs import calculate_chase_period
from eavelight.imaging.mockup.layout import create_layout
from eavelight.imaging.mockup.placement import MAX_AREA_SOCKET_COUNT, MAX_SOCKET_COUNT, place_bulbs

FEET_PER_PX = 0.05
TWENTY_FOOT_EAVE = ((100, 100), (500, 100))


def place_scene(base, feet_per_px=FEET_PER_PX, **elements):
    scene = Scene(feet_per_px=feet_per_px, **elements)
    return place_bulbs(scene, create_layout(base.photo, scene), base.sky_alpha)


def place_line(base, points=TWENTY_FOOT_EAVE, **options):
    (group,) = place_scene(base, lines=(LightLine(points, **options),))
    return group.bulbs


@pytest.mark.parametrize(("spacing_inches", "expected_count"), [(None, 21), (15, 17), (6, 41)])
def test_bulb_count_follows_spacing(wall_base, spacing_inches, expected_count):
    bulbs = place_line(wall_base, style=LightStyle(spacing_inches=spacing_inches))

    assert len(bulbs.positions) == expected_count


def test_line_scale_overrides_scene_scale(wall_base):
    assert len(place_line(wall_base, feet_per_px=2 * FEET_PER_PX).positions) == 41


def test_traced_span_counts_as_52_feet_without_scale(wall_base):
    (group,) = place_scene(wall_base, None, lines=(LightLine(((100, 100), (1500, 100))),))

    assert len(group.bulbs.positions) == 53


def test_gable_apex_has_a_bulb(wall_base):
    bulbs = place_line(wall_base, ((100, 300), (233, 171), (400, 300)))

    assert np.linalg.norm(bulbs.positions - (233, 171), axis=1).min() < 1.5


def test_dense_points_do_not_add_bulbs(wall_base):
    points = tuple((x, 100) for x in np.linspace(100, 500, 5000))

    assert len(place_line(wall_base, points).positions) == 21


def test_spacing_widens_beyond_socket_limit(wall_base):
    zigzag = tuple((index % 2 * 1500 + 50, 50 + index / 10) for index in range(5000))

    assert len(place_line(wall_base, zigzag).positions) < 2 * MAX_SOCKET_COUNT


@pytest.mark.parametrize(
    ("pattern", "expected_channels"),
    [
        (Pattern.SOLID, [0, 0, 0, 0, 0, 0, 0]),
        (Pattern.ALTERNATING, [0, 1, 0, 1, 0, 1, 0]),
        (Pattern.BLOCKS, [0, 0, 0, 1, 1, 1, 0]),
    ],
)
def test_pattern_orders_colours(wall_base, pattern, expected_channels):
    bulbs = place_line(wall_base, style=LightStyle(colours=("red", "green"), pattern=pattern))

    assert bulbs.colours[:7].argmax(axis=1).tolist() == expected_channels


def test_icicles_hang_below_the_line(wall_base):
    depths_px = place_line(wall_base, style=LightStyle(LightType.ICICLE)).positions[:, 1] - 100

    assert depths_px.min() > 0
    assert depths_px.max() * FEET_PER_PX == pytest.approx(1.6, abs=0.1)


def test_stakes_grow_towards_the_camera(wall_base):
    bulbs = place_line(wall_base, ((800, 440), (900, 590)), mount=Mount.GROUND)

    assert bulbs.px_per_foot[-1] > 1.5 * bulbs.px_per_foot[0]


def test_area_bulbs_stay_inside_outline(wall_base):
    (group,) = place_scene(wall_base, areas=(LightArea(((200, 200), (400, 400), (200, 400))),))
    x, y = group.bulbs.positions.T

    assert ((x > 198) & (y < 403) & (x < y + 3)).all()


def test_areas_share_one_socket_limit(wall_base):
    area = LightArea(((0, 0), (1600, 0), (1600, 600), (0, 600)))

    (group,) = place_scene(wall_base, areas=(area,) * 20)

    assert len(group.bulbs.positions) <= MAX_AREA_SOCKET_COUNT


def test_area_in_open_sky_has_no_bulbs(house_base):
    assert place_scene(house_base, areas=(LightArea(((50, 20), (300, 20), (300, 150))),)) == []


@pytest.mark.parametrize("points", [(), ((5, 5),), ((5, 5), (5, 5)), ((-900, -50), (-100, -50))])
def test_degenerate_or_off_frame_line_has_no_bulbs(wall_base, points):
    assert place_scene(wall_base, lines=(LightLine(points),)) == []


@pytest.mark.parametrize("colour_period", [2, 4, 5, 30])
def test_chase_period_is_coprime_with_colour_period(colour_period):
    assert math.gcd(calculate_chase_period(1.0, colour_period), colour_period) == 1
