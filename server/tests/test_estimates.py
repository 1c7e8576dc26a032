import pytest

from tests.support.records import (
    create_approved_estimate,
    create_client,
    create_estimate,
    create_item,
    create_property,
    send_estimate,
)


@pytest.fixture
def beta_admin(admin):
    admin.patch("/company", {"defaultTaxRate": 7, "projectNumbersBeta": True})
    return admin


def create_project_estimate(api, type_rate, **fields):
    project_type = api.post("/project-types", {"name": "Residential", "taxRate": type_rate})
    return create_estimate(api, **{"projectTypeId": project_type["id"], "taxRate": None} | fields)


def test_estimate_starts_with_the_company_tax_rate(beta_admin):
    assert create_estimate(beta_admin, taxRate=None)["taxRate"] == 7


@pytest.mark.parametrize(("type_rate", "expected_rate"), [(8, 8), (0, 0), (None, 7)])
def test_project_type_rate_replaces_the_company_rate_when_set(beta_admin, type_rate, expected_rate):
    assert create_project_estimate(beta_admin, type_rate)["taxRate"] == expected_rate


def test_different_rate_gets_the_tax_note(beta_admin):
    estimate = create_project_estimate(beta_admin, 8)

    updated = beta_admin.patch(f"/estimates/{estimate['id']}", {"taxRate": 6})

    assert updated["taxNote"] == "Differs from project type rate (8%)"


def test_tax_note_clears_when_the_rate_matches_again(beta_admin):
    estimate = create_project_estimate(beta_admin, 8, taxRate=6)

    assert beta_admin.patch(f"/estimates/{estimate['id']}", {"taxRate": 8})["taxNote"] is None


def test_estimate_keeps_its_rate_when_the_project_type_changes(beta_admin):
    estimate = create_project_estimate(beta_admin, 8)
    beta_admin.patch(f"/project-types/{estimate['project']['projectTypeId']}", {"taxRate": 9})

    updated = beta_admin.patch(f"/estimates/{estimate['id']}", {"notes": "Edited"})

    assert (updated["taxRate"], updated["taxNote"]) == (8, None)


def test_project_numbers_are_consecutive(beta_admin):
    numbers = [create_project_estimate(beta_admin, 8)["project"]["number"] for _ in range(3)]

    assert numbers == [1, 2, 3]


def test_projects_need_the_beta(admin):
    response = admin.send("POST", "/projects", {"clientId": create_client(admin)["id"]})

    assert response.status_code == 422


def test_estimate_creates_an_opportunity_with_its_value(admin):
    estimate = create_estimate(admin)

    opportunity = admin.get(f"/opportunities/{estimate['opportunityId']}")

    assert (opportunity["stage"], opportunity["value"]) == ("new", 51_360)


def test_opportunity_value_follows_an_edit(admin):
    estimate = create_estimate(admin)

    admin.patch(f"/estimates/{estimate['id']}", {"taxRate": 0})

    assert admin.get(f"/opportunities/{estimate['opportunityId']}")["value"] == 48_000


def test_estimate_refuses_another_clients_property(admin):
    body = {"clientId": create_client(admin)["id"], "propertyId": create_property(admin)["id"]}

    assert list(admin.send("POST", "/estimates", body).json()["fields"]) == ["propertyId"]


def test_refused_estimate_uses_no_number(admin):
    too_large = [create_item(qty=1_000_000, unitPrice=1_000_000)]
    admin.send("POST", "/estimates", {"clientId": create_client(admin)["id"], "items": too_large})

    assert create_estimate(admin)["number"] == 1


def test_editing_a_draft_keeps_its_revision(admin):
    estimate = create_estimate(admin)

    assert admin.patch(f"/estimates/{estimate['id']}", {"notes": "Edited"})["revision"] == 1


def test_editing_a_sent_estimate_raises_its_revision(company, admin):
    estimate = create_estimate(admin)
    send_estimate(company, estimate)

    assert admin.patch(f"/estimates/{estimate['id']}", {"notes": "Edited"})["revision"] == 2


def test_approved_estimate_is_immutable(company, admin):
    estimate = create_approved_estimate(company)

    assert admin.send("PATCH", f"/estimates/{estimate['id']}", {"taxRate": 1}).status_code == 409


def test_sent_estimate_cannot_be_deleted(company, admin):
    estimate = create_estimate(admin)
    send_estimate(company, estimate)

    assert admin.send("DELETE", f"/estimates/{estimate['id']}").status_code == 409


def test_awaiting_filter_lists_sent_estimates(company, admin):
    create_estimate(admin)
    sent = create_estimate(admin)
    send_estimate(company, sent)

    assert [item["id"] for item in admin.list("/estimates", status="awaiting")] == [sent["id"]]


def test_search_finds_an_estimate_by_number(admin):
    create_estimate(admin)
    second = create_estimate(admin)

    assert [item["id"] for item in admin.list("/estimates", search="#2")] == [second["id"]]
