import pytest

from eavelight.clients.service import HISTORY_LABELS
from eavelight.core.models import Base
from tests.support.bins import create_bin
from tests.support.company import create_email
from tests.support.records import (
    create_approved_estimate,
    create_client,
    create_estimate,
    create_invoice,
    create_property,
    send_estimate,
    upload_photo,
)


def list_names(api, **params):
    return [client["name"] for client in api.list("/clients", **params)]


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({}, ["Active"]),
        ({"status": "inactive"}, ["Inactive"]),
        ({"status": "all"}, ["Active", "Inactive"]),
    ],
)
def test_list_filters_by_status(admin, params, expected_names):
    create_client(admin, name="Active")
    create_client(admin, name="Inactive", status="inactive")

    assert list_names(admin, **params) == expected_names


def test_list_sorts_names_without_case_or_accents(admin):
    for name in ("Zoe", "émile", "Adam"):
        create_client(admin, name=name)

    assert list_names(admin) == ["Adam", "émile", "Zoe"]


def test_pages_return_each_client_once_when_names_repeat(admin):
    created_ids = [create_client(admin)["id"] for _ in range(5)]

    first_page = admin.get("/clients", limit=3)
    second_page = admin.get("/clients", limit=3, cursor=first_page["nextCursor"])

    listed_ids = [client["id"] for client in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(created_ids)
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize(
    "search", ["RENEE", "o'brien renée", "555.010.0199", "+1 (555) 010", "holly ln", "100%"]
)
def test_search_finds_a_client(admin, search):
    name = "Renée O\N{RIGHT SINGLE QUOTATION MARK}Brien 100%"
    create_client(admin, name=name, phone="(555) 010-0199", address="12 Holly Ln")
    create_client(admin, name="Other 1000", email=None)

    assert list_names(admin, search=search) == [name]


def test_search_treats_underscore_as_text(admin):
    create_client(admin)

    assert list_names(admin, search="s_mple") == []


def test_search_follows_a_changed_address(admin):
    property_ = create_property(admin, address="1 Old Rd")

    admin.patch(f"/properties/{property_['id']}", {"address": "2 New Ave"})

    assert list_names(admin, search="new ave") == ["Sample Homeowner"]
    assert list_names(admin, search="old rd") == []


def test_stale_version_is_refused(admin):
    client = create_client(admin)
    path = f"/clients/{client['id']}"
    admin.patch(path, {"name": "First edit", "version": client["version"]})

    response = admin.send("PATCH", path, {"name": "Second edit", "version": client["version"]})

    assert (response.status_code, admin.get(path)["name"]) == (409, "First edit")


def test_changing_the_email_ends_the_clients_sessions(company, admin):
    client = create_client(admin)
    portal = company.sign_in_client(client["id"])

    admin.patch(f"/clients/{client['id']}", {"email": create_email()})

    assert portal.send("GET", "/portal/estimates").status_code == 401


def test_changing_the_email_revokes_the_clients_links(company, admin):
    estimate = create_estimate(admin)
    link = send_estimate(company, estimate)

    admin.patch(f"/clients/{estimate['clientId']}", {"email": create_email()})

    assert link.send("GET", "/portal/link").status_code == 401


def test_delete_removes_a_client_with_unsigned_estimates(company, admin):
    property_ = create_property(admin)
    client_id = property_["clientId"]
    send_estimate(company, create_estimate(admin, clientId=client_id, propertyId=property_["id"]))

    admin.delete(f"/clients/{client_id}")

    assert admin.list("/clients") == admin.list("/estimates") == admin.list("/opportunities") == []


def test_delete_removes_the_clients_bins(admin):
    client_id = create_bin(admin)["property"]["client"]["id"]

    admin.delete(f"/clients/{client_id}")

    assert admin.list("/storage-bins") == []


def test_every_table_that_can_block_a_delete_has_a_label():
    blocking_table_names = {
        table.name
        for table in Base.metadata.tables.values()
        for key in table.foreign_key_constraints
        if key.referred_table.name in ("clients", "estimates", "jobs") and key.ondelete is None
    }

    # Only a signed estimate is referenced by another, and its signature blocks the delete.
    assert blocking_table_names - {"estimates"} == HISTORY_LABELS.keys()


def test_delete_removes_the_clients_photo_files(admin, settings):
    key = upload_photo(admin)["key"]
    property_ = create_property(admin, photoKeys=[key])

    admin.delete(f"/clients/{property_['clientId']}")

    assert list(settings.media_directory.rglob(f"{key}*")) == []


def test_delete_is_blocked_by_an_invoice(admin):
    response = admin.send("DELETE", f"/clients/{create_invoice(admin)['clientId']}")

    assert response.status_code == 409
    assert "has invoices" in response.json()["message"]


def test_delete_is_blocked_by_a_signed_estimate(company, admin):
    response = admin.send("DELETE", f"/clients/{create_approved_estimate(company)['clientId']}")

    assert response.status_code == 409
    assert "has signed estimates" in response.json()["message"]


def test_first_photo_is_the_propertys_cover(admin):
    first_key, second_key = upload_photo(admin)["key"], upload_photo(admin)["key"]
    property_ = create_property(admin, photoKeys=[first_key, second_key])

    updated = admin.patch(f"/properties/{property_['id']}", {"photoKeys": [second_key, first_key]})

    assert updated["coverPhoto"]["key"] == second_key
    assert [photo["key"] for photo in updated["photos"]] == [second_key, first_key]


def test_photo_of_one_property_cannot_be_given_to_another(admin):
    key = upload_photo(admin)["key"]
    create_property(admin, photoKeys=[key])

    path = f"/properties/{create_property(admin)['id']}/photos"

    assert admin.send("POST", path, {"key": key}).status_code == 422


def test_property_needs_both_coordinates(admin):
    body = {"clientId": create_client(admin)["id"], "address": "1 Sample St", "lat": 41.7}

    assert list(admin.send("POST", "/properties", body).json()["fields"]) == ["lng"]


def test_property_with_an_estimate_cannot_be_deleted(admin):
    property_ = create_property(admin)
    create_estimate(admin, clientId=property_["clientId"], propertyId=property_["id"])

    assert admin.send("DELETE", f"/properties/{property_['id']}").status_code == 409
