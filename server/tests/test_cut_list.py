import pytest

from eavelight.catalog.models import LightType
from eavelight.companies.lighting import INITIAL_LIGHTING_DEFAULTS
from eavelight.designs.scene import DesignScene
from eavelight.installations.cut_list import Run, build_cut_list, calculate_cut
from eavelight.installations.runs import list_design_runs


def test_hundred_feet_of_c9_follows_the_trade_defaults():
    cut = calculate_cut(Run("Eave", LightType.C9, 100.0), INITIAL_LIGHTING_DEFAULTS)

    assert (cut.cut_feet, cut.bulb_count, cut.clip_count, cut.watts) == (110, 100, 100, 80)


@pytest.mark.parametrize(
    ("light_type", "expected_count"), [("c7", 30), ("mini", 90), ("icicle", 60), ("permanent", 40)]
)
def test_bulb_count_follows_the_spacing(light_type, expected_count):
    cut = calculate_cut(Run("Eave", LightType(light_type), 30), INITIAL_LIGHTING_DEFAULTS)

    assert cut.bulb_count == expected_count


@pytest.mark.parametrize(
    ("light_type", "limit_feet", "expected_advice"),
    [("c9", 200, "2 feeds"), ("mini", 1000, "2 connected runs"), ("permanent", 1800, "2 circuits")],
)
def test_load_warning_starts_above_its_limit(light_type, limit_feet, expected_advice):
    def list_warnings(feet):
        return build_cut_list(
            "design", [Run("Eave", LightType(light_type), feet)], [], INITIAL_LIGHTING_DEFAULTS
        ).load_warnings

    assert list_warnings(limit_feet) == []
    assert expected_advice in list_warnings(limit_feet + 1)[0]


def test_tree_wrap_is_height_over_spacing_times_circumference():
    size = {"height_feet": 3, "circumference_feet": 40 / 12, "wrap_spacing_inches": 4}
    scene = DesignScene(trees=[{"points": [[0, 0], [9, 0], [9, 9]], **size}])

    assert [run.feet for run in list_design_runs(scene)] == [30]
