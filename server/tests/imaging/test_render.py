import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from eavelight.imaging import (
    LightArea,
    LightLine,
    LightStyle,
    LightType,
    Mount,
    Scene,
    Wreath,
    create_photo,
    prepare_dusk_base,
    render_mockup,
)

EAVE = ((400, 200), (1200, 200))
FEET_PER_PX = 0.04
HOUSE_FEET_PER_PX = 16 / 417.7


def render_line(base, style, points=EAVE):
    return render_mockup(base, Scene((LightLine(points, style),), feet_per_px=FEET_PER_PX))


@pytest.fixture(scope="module")
def house_scene_lines(house_rooflines):
    return tuple(LightLine(points) for points in house_rooflines)


@pytest.fixture(scope="module")
def house_mockup(house_base, house_scene_lines):
    return render_mockup(house_base, Scene(house_scene_lines, feet_per_px=HOUSE_FEET_PER_PX))


@pytest.mark.parametrize("light_type", LightType)
def test_bulbs_are_bright_along_the_line(wall_base, light_type):
    assert render_line(wall_base, LightStyle(light_type))[196:206, 780:820].max() > 235


@pytest.mark.parametrize("light_type", LightType)
def test_wall_below_line_is_brighter_than_roof_above(wall_base, light_type):
    mockup = render_line(wall_base, LightStyle(light_type))

    assert mockup[245:265, 600:1000].mean() > 1.4 * mockup[135:155, 600:1000].mean()


@pytest.mark.parametrize(("colour", "expected_channel"), [("red", 0), ("#00ff00", 1), ("blue", 2)])
def test_wall_takes_bulb_colour(wall_base, colour, expected_channel):
    mockup = render_line(wall_base, LightStyle(colours=(colour,)))

    assert mockup[220:260, 600:1000].mean(axis=(0, 1)).argmax() == expected_channel


def test_coordinates_refer_to_source_pixels():
    base = prepare_dusk_base(create_photo(np.full((150, 400, 3), 110, np.uint8)))

    mockup = render_mockup(base, Scene((LightLine(((100, 50), (300, 50))),)))

    assert mockup[:, 600:1000].mean(axis=(1, 2)).argmax() == pytest.approx(200, abs=2)


def test_sky_becomes_dark_blue(house_mockup):
    red, green, blue = house_mockup[:200].mean(axis=(0, 1))

    assert red < green < blue < 110


def test_cloud_at_horizon_becomes_sky(house_base):
    assert house_base.sky_alpha[330:380, 20:120].min() > 0.95


def test_white_garage_door_is_not_sky(house_base):
    assert house_base.sky_alpha[800:920, 900:1290].max() == 0


def test_close_up_of_a_wall_has_no_sky(wall_base):
    assert wall_base.sky_alpha.max() == 0


def test_rendering_is_deterministic(house_base, house_scene_lines, house_mockup):
    repeated = render_mockup(house_base, Scene(house_scene_lines, feet_per_px=HOUSE_FEET_PER_PX))

    assert np.array_equal(repeated, house_mockup)


def test_tap_lights_glass_but_not_shutters(house_base, house_scene_lines, house_mockup):
    scene = Scene(house_scene_lines, windows=((950, 565),), feet_per_px=HOUSE_FEET_PER_PX)

    red_gain = render_mockup(house_base, scene)[..., 0].astype(int) - house_mockup[..., 0]

    assert red_gain[525:610, 925:975].mean() > 80
    assert red_gain[525:610, 880:900].mean() < 15


def test_tap_lights_every_sash_of_a_triple_window(house_base):
    scene = Scene(windows=((405, 790),), feet_per_px=HOUSE_FEET_PER_PX)

    glass_red = render_mockup(house_base, scene)[740:830, :, 0]

    assert min(glass_red[:, x : x + 30].mean() for x in (325, 390, 455)) > 130


def test_wreath_has_a_red_bow_below_its_center(wall_base):
    scene = Scene(wreaths=(Wreath((800, 300), 4),), feet_per_px=FEET_PER_PX)

    red, green, _ = render_mockup(wall_base, scene)[332:338, 797:803].mean(axis=(0, 1))

    assert red > 2 * green


def test_night_photo_is_not_darkened_again(house_photo):
    night_pixels = house_photo.pixels // 5

    mockup = render_mockup(prepare_dusk_base(create_photo(night_pixels)), Scene())

    assert mockup.mean() == pytest.approx(night_pixels.mean(), rel=0.4)


@pytest.mark.parametrize("level", [0, 255])
def test_blank_photo_renders(level):
    base = prepare_dusk_base(create_photo(np.full((1, 1, 3), level, np.uint8)))

    assert render_mockup(base, Scene((LightLine(((0, 0.5), (1, 0.5))),))).max() > 235


coordinates = st.floats(-200, 1800) | st.sampled_from([0, 600, 1600, -1e300, 1e300])
points = st.tuples(coordinates, coordinates)
polylines = st.lists(points, max_size=5).map(tuple)
magnitudes = st.sampled_from([1e-300, 0.04, 3, 1e300])
styles = st.builds(LightStyle, st.sampled_from(LightType), spacing_inches=st.none() | magnitudes)
scenes = st.builds(
    Scene,
    st.tuples(
        st.builds(LightLine, polylines, styles, st.sampled_from(Mount), st.none() | magnitudes)
    ),
    st.tuples(st.builds(LightArea, polylines, styles)),
    st.tuples(st.builds(Wreath, points, magnitudes)),
    st.tuples(points),
    st.none() | magnitudes,
)


@pytest.mark.filterwarnings("error")
@settings(max_examples=25, deadline=None, derandomize=True)
@given(scene=scenes)
def test_any_valid_scene_renders(wall_base, scene):
    assert render_mockup(wall_base, scene).shape == (600, 1600, 3)
