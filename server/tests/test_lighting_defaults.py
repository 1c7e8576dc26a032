import pytest

from eavelight.designs import rendering
from eavelight.designs.conversion import convert_scene
from tests.support.designs import EAVE, generate_render
from tests.support.records import create_property, upload_photo

# One foot per pixel, so EAVE is 55 ft.
REFERENCES = [{"points": [[0, 0], [20, 0]], "feet": 20}]


def update_defaults(admin, **changes):
    defaults = admin.get("/company")["lightingDefaults"] | changes
    return admin.send("PATCH", "/company", {"lightingDefaults": defaults})


def get_measured_cut_list(admin):
    property_id = create_property(admin)["id"]
    trace = {"photoKey": upload_photo(admin)["key"], "references": REFERENCES, "lines": [EAVE]}
    admin.post("/measurements", {"propertyId": property_id} | trace)
    return admin.get(f"/properties/{property_id}/installation")["cutList"]


def test_cut_list_uses_the_company_spacing_and_watts(admin):
    update_defaults(admin, c9={"spacingInches": 15, "watts": 7})

    cut_list = get_measured_cut_list(admin)

    assert (cut_list["bulbCount"], cut_list["watts"]) == (44, 308)


def test_cut_list_uses_the_company_extra_cord(admin):
    update_defaults(admin, extraCordPct=20)

    cut_list = get_measured_cut_list(admin)

    assert (cut_list["extraCordPct"], cut_list["cuts"][0]["cutFeet"]) == (20, 66)


@pytest.mark.parametrize(
    ("limit_name", "expected_advice"),
    [("maxBulbsPerFeed", "2 feeds"), ("maxCircuitWatts", "2 circuits")],
)
def test_load_warning_uses_the_company_limit(admin, limit_name, expected_advice):
    update_defaults(admin, **{limit_name: 40})

    [warning] = get_measured_cut_list(admin)["loadWarnings"]

    assert expected_advice in warning


@pytest.mark.parametrize(
    ("light_type", "expected_inches"), [("c9", 15), ("c7", 18), ("mini", None)]
)
def test_mockup_uses_the_company_c9_and_c7_spacing(admin, monkeypatch, light_type, expected_inches):
    scenes = []

    def record_scene(scene, defaults):
        scenes.append(convert_scene(scene, defaults))
        return scenes[-1]

    monkeypatch.setattr(rendering, "convert_scene", record_scene)
    update_defaults(
        admin, c9={"spacingInches": 15, "watts": 1}, c7={"spacingInches": 18, "watts": 1}
    )

    generate_render(admin, lightType=light_type)

    assert scenes[0].lines[0].style.spacing_inches == expected_inches


def test_zero_spacing_is_refused_with_its_field_name(admin):
    response = update_defaults(admin, c9={"spacingInches": 0, "watts": 1})

    assert list(response.json()["fields"]) == ["lightingDefaults.c9.spacingInches"]
