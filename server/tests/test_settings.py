import pytest

from tests.support.records import create_client, create_estimate, create_item, upload_photo


def test_logo_is_shown_to_crews(company, admin):
    key = upload_photo(admin)["key"]

    admin.patch("/company", {"logoKey": key})

    assert company.crew.get("/auth/me")["company"]["logo"]["key"] == key


def test_logo_can_be_removed(admin):
    admin.patch("/company", {"logoKey": upload_photo(admin)["key"]})

    assert admin.patch("/company", {"logoKey": None})["logo"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("timeZone", "Mars/Olympus"),
        ("reviewUrl", "javascript:alert(1)"),
        ("defaultTaxRate", 25.01),
        ("defaultDepositPct", 101),
        ("invoiceDueDays", -1),
    ],
)
def test_bad_company_field_is_named(admin, field, value):
    response = admin.send("PATCH", "/company", {field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


def test_time_zone_list_has_cities_and_no_offsets(admin):
    names = admin.get("/company/time-zones")["names"]

    assert "America/Regina" in names
    assert "Etc/GMT+5" not in names


@pytest.mark.parametrize(("type_rate", "expected_rate"), [(None, 7), (0, 0)])
def test_cleared_project_type_rate_differs_from_zero(admin, type_rate, expected_rate):
    admin.patch("/company", {"defaultTaxRate": 7, "projectNumbersBeta": True})
    type_id = admin.post("/project-types", {"name": "Churches", "taxRate": 8})["id"]

    admin.patch(f"/project-types/{type_id}", {"taxRate": type_rate})

    body = {"clientId": create_client(admin)["id"], "projectTypeId": type_id}
    assert admin.post("/estimates", body)["taxRate"] == expected_rate


def test_project_type_in_use_cannot_be_deleted(admin):
    admin.patch("/company", {"projectNumbersBeta": True})
    type_id = admin.post("/project-types", {"name": "Residential"})["id"]
    admin.post("/projects", {"clientId": create_client(admin)["id"], "projectTypeId": type_id})

    assert admin.send("DELETE", f"/project-types/{type_id}").status_code == 409


def test_price_change_leaves_existing_estimates(admin):
    product = admin.list("/products")[0]
    item = create_item(description=product["name"], unitPrice=product["unitPrice"])
    estimate = create_estimate(admin, items=[item])

    admin.patch(f"/products/{product['id']}", {"unitPrice": 1})

    assert admin.get(f"/estimates/{estimate['id']}")["total"] == estimate["total"]
