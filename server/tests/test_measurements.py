import json
from pathlib import Path

import pytest

from tests.support.records import create_property, upload_photo

CASES_PATH = Path(__file__).parents[2] / "test-data" / "footage_cases.json"
FOOTAGE_CASES = json.loads(CASES_PATH.read_text())

EDGE = {"points": [[0, 0], [100, 0]], "feet": 20}
RECTANGLE = {"points": [[0, 0], [256, 0], [256, 112], [0, 140]], "feet": 16, "heightFeet": 7}
LINE = {"name": "Eave", "points": [[0, 0], [200, 0]]}


@pytest.fixture
def body(admin):
    return {
        "propertyId": create_property(admin)["id"],
        "photoKey": upload_photo(admin)["key"],
        "references": [EDGE],
        "lines": [LINE],
    }


@pytest.fixture
def measurement_path(admin, body):
    return f"/measurements/{admin.post('/measurements', body)['id']}"


@pytest.mark.parametrize("case", FOOTAGE_CASES, ids=lambda case: case["name"])
def test_footage_matches_shared_case(admin, body, case):
    trace = {"references": case["references"], "lines": case["lines"]}

    measurement = admin.post("/measurements", body | trace)

    assert [line["feet"] for line in measurement["lines"]] == case["expectedLineFeet"]
    assert measurement["totalFeet"] == case["expectedTotalFeet"]


def test_create_measurement_adds_photo_to_property(admin, body):
    admin.post("/measurements", body)

    photos = admin.get(f"/properties/{body['propertyId']}")["photos"]
    assert [photo["key"] for photo in photos] == [body["photoKey"]]


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"references": []}, "references"),
        ({"references": [EDGE | {"feet": 0}]}, "references.0.feet"),
        ({"references": [EDGE | {"heightFeet": 7}]}, "references.0"),
        ({"references": [RECTANGLE | {"heightFeet": None}]}, "references.0"),
        ({"references": [EDGE | {"points": [[5, 5], [5, 5]]}]}, "references.0.points"),
        (
            {"references": [RECTANGLE | {"points": [[0, 0], [9, 0], [20, 0], [0, 9]]}]},
            "references.0.points",
        ),
        ({"lines": []}, "lines"),
        ({"lines": [LINE | {"referenceIndex": 1}]}, "lines.0.referenceIndex"),
        ({"lines": [{"points": [[0, 0]] * 2501}] * 2}, "lines"),
        (
            {"references": [RECTANGLE], "lines": [{"points": [[0, 0], [1300, 0]]}]},
            "lines.0.points",
        ),
    ],
)
def test_create_measurement_names_invalid_field(admin, body, changes, expected_field):
    response = admin.send("POST", "/measurements", body | changes)

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [expected_field]


def test_update_references_recalculates_stored_lines(admin, measurement_path):
    measurement = admin.patch(measurement_path, {"references": [EDGE | {"feet": 10}]})

    assert measurement["totalFeet"] == 20


def test_update_measurement_rejects_stale_version(admin, measurement_path):
    version = admin.get(measurement_path)["version"]
    admin.patch(measurement_path, {"lines": [LINE | {"overrideFeet": 12}]})

    response = admin.send("PATCH", measurement_path, {"lines": [LINE], "version": version})

    assert response.status_code == 409


def test_delete_measurement_removes_it_from_list(admin, measurement_path):
    admin.delete(measurement_path)

    assert admin.list("/measurements") == []


def test_other_company_cannot_read_measurement(other_company, measurement_path):
    assert other_company.admin.send("GET", measurement_path).status_code == 404
