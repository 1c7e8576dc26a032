"""Bad input gets a 4xx that names the field."""

import json

import pytest

from tests.support.company import SampleCompany
from tests.support.records import create_client, create_item


@pytest.fixture(scope="module")
def admin(http, runtime):
    return SampleCompany(http, runtime).admin


def send_json(api, method, path, body):
    """Send `body` through Python's encoder, which can write NaN and lone surrogates."""
    headers = {"Content-Type": "application/json"}
    return api.send(method, path, content=json.dumps(body), headers=headers)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "  "),
        ("name", None),
        ("name", "a\x00b"),
        ("name", "\ud800"),
        ("name", "x" * 201),
        ("email", "not an address"),
        ("email", "a@example.com\r\nBcc: b@example.com"),
        ("phone", "12"),
        ("status", "archived"),
    ],
)
def test_bad_client_field_is_named(admin, field, value):
    response = send_json(admin, "POST", "/clients", {"name": "Sample", field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"items": [create_item(qty=0)]}, "items.0.qty"),
        ({"items": [create_item(qty=1.005)]}, "items.0.qty"),
        ({"items": [create_item(qty=float("nan"))]}, "items.0.qty"),
        ({"items": [create_item(unitPrice=-1)]}, "items.0.unitPrice"),
        ({"items": [create_item(unitPrice=4.5)]}, "items.0.unitPrice"),
        ({"items": [create_item(unitPrice=10**30)]}, "items.0.unitPrice"),
        ({"items": [create_item(qty=1_000_000, unitPrice=10**9)]}, "items"),
        ({"items": [create_item()] * 501}, "items"),
        ({"taxRate": 25.01}, "taxRate"),
        ({"taxRate": float("inf")}, "taxRate"),
        ({"depositPct": 101}, "depositPct"),
        ({"discountPct": 5, "discountAmount": 100}, "discountAmount"),
        ({"dueDate": "0001-01-01"}, "dueDate"),
    ],
)
def test_bad_invoice_field_is_named(admin, fields, expected_field):
    body = {"clientId": create_client(admin)["id"]} | fields

    response = send_json(admin, "POST", "/invoices", body)

    assert (response.status_code, list(response.json()["fields"])) == (422, [expected_field])


@pytest.mark.parametrize(
    ("field", "value"),
    [("timeZone", "Mars/Olympus"), ("reviewUrl", "javascript:alert(1)"), ("name", None)],
)
def test_bad_company_field_is_named(admin, field, value):
    assert list(admin.send("PATCH", "/company", {field: value}).json()["fields"]) == [field]


@pytest.mark.parametrize(
    ("parameter", "value"),
    [("cursor", "garbage"), ("cursor", "WzFd"), ("limit", 201), ("search", "a\x00")],
)
def test_bad_list_parameter_is_named(admin, parameter, value):
    response = admin.send("GET", "/clients", params={parameter: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [parameter])


def test_message_names_the_field_and_the_cause(admin):
    response = admin.send("PATCH", "/company", {"defaultTaxRate": 30})

    assert response.json()["message"] == "Default tax rate: Must be 25 or less"


def test_blank_text_is_reported_as_required(admin):
    body = {"clientId": create_client(admin)["id"], "text": " "}

    response = admin.send("POST", "/timeline/notes", body)

    assert response.json()["message"] == "Text: This is required"


def test_blank_email_and_phone_mean_none(admin):
    client = create_client(admin, email=" ", phone="")

    assert (client["email"], client["phone"]) == (None, None)


def test_error_lists_at_most_1000_fields(admin):
    response = admin.send("POST", "/measurements", {"lines": [{}] * 2_000})

    assert len(response.json()["fields"]) == 1_000


def test_malformed_json_is_refused(admin):
    headers = {"Content-Type": "application/json"}

    assert admin.send("POST", "/clients", content="{", headers=headers).status_code == 422


def test_json_body_over_one_megabyte_is_refused(admin):
    response = admin.send("POST", "/clients", {"name": "x" * 1_100_000})

    assert response.status_code == 413
    assert "1 MB" in response.json()["message"]
