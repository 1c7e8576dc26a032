from unittest.mock import Mock

import pytest

from tests.support.designs import create_design, generate_render
from tests.support.records import (
    create_approved_estimate,
    create_estimate,
    create_property,
    send_estimate,
    upload_photo,
)


@pytest.fixture
def property_(admin):
    return create_property(admin)


@pytest.fixture
def design(admin, property_):
    return create_design(admin, property_)


@pytest.fixture
def approved_design(company, property_, design):
    create_approved_estimate(company, clientId=property_["clientId"], designIds=[design["id"]])
    return design


def get_cover_key(api, property_):
    return api.get(f"/properties/{property_['id']}")["coverPhoto"]["key"]


def test_design_reports_the_style_of_its_render(admin):
    design = create_design(admin, lightType="icicle", colour="winter", animation="twinkle")

    style = (design["lightType"], design["colour"], design["animation"])
    assert style == ("icicle", "winter", "twinkle")


def test_saving_adds_the_photo_to_the_property(admin, property_, design):
    photos = admin.get(f"/properties/{property_['id']}")["photos"]

    assert [photo["key"] for photo in photos] == [design["photo"]["key"]]


def test_list_holds_the_propertys_designs_newest_first(admin, property_, design):
    create_design(admin)
    newer_design = create_design(admin, property_)

    designs = admin.list("/designs", propertyId=property_["id"])

    assert [item["id"] for item in designs] == [newer_design["id"], design["id"]]


def test_list_filters_by_client(admin, property_, design):
    create_design(admin)

    designs = admin.list("/designs", clientId=property_["clientId"])

    assert [item["id"] for item in designs] == [design["id"]]


def test_failed_render_cannot_be_saved(admin, adapters, monkeypatch, property_):
    monkeypatch.setattr(adapters.renderer, "render_mockup", Mock(side_effect=ValueError))
    body = {"propertyId": property_["id"], "renderId": generate_render(admin)["id"]}

    assert admin.send("POST", "/designs", body).status_code == 422


def test_mockup_becomes_the_propertys_picture(admin, property_, design):
    assert get_cover_key(admin, property_) == design["mockup"]["key"]


def test_editing_photos_keeps_the_mockup_as_the_picture(admin, property_, design):
    admin.patch(f"/properties/{property_['id']}", {"photoKeys": [upload_photo(admin)["key"]]})

    assert get_cover_key(admin, property_) == design["mockup"]["key"]


def test_deleting_the_only_design_restores_the_photo(admin, property_, design):
    admin.delete(f"/designs/{design['id']}")

    assert get_cover_key(admin, property_) == design["photo"]["key"]


def test_approved_design_stays_the_picture(admin, property_, approved_design):
    create_design(admin, property_)

    assert get_cover_key(admin, property_) == approved_design["mockup"]["key"]


def test_update_replaces_the_render_and_the_picture(admin, property_, design):
    render = generate_render(admin, photoKey=design["photo"]["key"], colour="red")

    updated = admin.patch(f"/designs/{design['id']}", {"renderId": render["id"]})

    assert updated["colour"] == "red"
    assert get_cover_key(admin, property_) == render["mockupKey"]


def test_update_rejects_a_render_of_another_photo(admin, design):
    body = {"renderId": generate_render(admin)["id"]}

    assert admin.send("PATCH", f"/designs/{design['id']}", body).status_code == 422


def test_update_rejects_a_stale_version(admin, design):
    body = {"linesConfirmed": True, "version": design["version"]}
    admin.patch(f"/designs/{design['id']}", body)

    assert admin.send("PATCH", f"/designs/{design['id']}", body).status_code == 409


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_design_of_a_signed_estimate_is_immutable(admin, approved_design, method):
    response = admin.send(method, f"/designs/{approved_design['id']}", {"linesConfirmed": True})

    assert (response.status_code, response.json()["code"]) == (409, "design_approved")


def test_estimate_keeps_its_designs_in_order(admin, property_, design):
    design_ids = [create_design(admin, property_)["id"], design["id"]]

    estimate = create_estimate(admin, clientId=property_["clientId"], designIds=design_ids)

    assert estimate["designIds"] == design_ids
    assert estimate["designs"][1]["mockup"]["key"] == design["mockup"]["key"]


def test_changing_the_designs_of_a_sent_estimate_raises_its_revision(company, property_, design):
    estimate = create_estimate(company.admin, clientId=property_["clientId"])
    send_estimate(company, estimate)

    updated = company.admin.patch(f"/estimates/{estimate['id']}", {"designIds": [design["id"]]})

    assert (updated["designIds"], updated["revision"]) == ([design["id"]], 2)


def restyle_design(api, design):
    render = generate_render(api, photoKey=design["photo"]["key"], lightType="icicle")
    api.patch(f"/designs/{design['id']}", {"renderId": render["id"]})


def get_revision(api, estimate):
    return api.get(f"/estimates/{estimate['id']}")["revision"]


@pytest.fixture
def draft(admin, property_, design):
    return create_estimate(admin, clientId=property_["clientId"], designIds=[design["id"]])


@pytest.fixture
def proposal(company, draft):
    send_estimate(company, draft)
    return draft


def test_restyling_a_design_raises_the_revision_of_its_proposal(admin, design, proposal):
    restyle_design(admin, design)

    assert get_revision(admin, proposal) == 2


def test_deleting_a_design_raises_the_revision_of_its_proposal(admin, design, proposal):
    admin.delete(f"/designs/{design['id']}")

    assert get_revision(admin, proposal) == 2


def test_saving_a_design_with_the_same_picture_keeps_the_revision(admin, design, proposal):
    admin.patch(f"/designs/{design['id']}", {"renderId": design["renderId"]})

    assert get_revision(admin, proposal) == 1


def test_restyling_a_design_keeps_the_revision_of_a_draft(admin, design, draft):
    restyle_design(admin, design)

    assert get_revision(admin, draft) == 1


def test_estimate_item_keeps_the_design_that_added_it(admin, design):
    item = {"description": "Roofline", "qty": 40, "unitPrice": 800, "designId": design["id"]}

    assert create_estimate(admin, items=[item])["items"][0]["designId"] == design["id"]


def test_estimate_rejects_another_clients_design(admin, design):
    path = f"/estimates/{create_estimate(admin)['id']}"

    response = admin.send("PATCH", path, {"designIds": [design["id"]]})

    assert response.json()["fields"] == {"designIds": "This design belongs to another client"}


def test_deleting_a_design_detaches_it_from_estimates(admin, property_, design):
    estimate = create_estimate(admin, clientId=property_["clientId"], designIds=[design["id"]])

    admin.delete(f"/designs/{design['id']}")

    assert admin.get(f"/estimates/{estimate['id']}")["designIds"] == []


def test_deleting_a_client_deletes_their_designs(admin, property_, design):
    admin.delete(f"/clients/{property_['clientId']}")

    assert admin.send("GET", f"/designs/{design['id']}").status_code == 404


def test_design_of_another_company_is_not_found(other_company, design):
    assert other_company.admin.send("GET", f"/designs/{design['id']}").status_code == 404
