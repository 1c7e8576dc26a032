import pytest

from tests.support.records import (
    create_approved_estimate,
    create_estimate,
    create_lead,
    create_property,
    send_estimate,
)


def send_move(api, opportunity_id, stage, **fields):
    return api.send("POST", f"/opportunities/{opportunity_id}/move", {"stage": stage} | fields)


def send_update(api, opportunity_id, **fields):
    return api.send("PATCH", f"/opportunities/{opportunity_id}", fields)


def list_history(api, opportunity_id):
    history = api.get(f"/opportunities/{opportunity_id}")["history"]
    return [(change["stage"], change["user"] and change["user"]["name"]) for change in history]


def test_move_records_stage_and_user_newest_first(company):
    lead = create_lead(company.admin)

    send_move(company.staff, lead["id"], "contacted")

    expected = [("contacted", "Sample staff"), ("new", "Sample Admin")]
    assert list_history(company.admin, lead["id"]) == expected


def test_move_to_current_stage_adds_no_history(admin):
    lead = create_lead(admin)

    assert send_move(admin, lead["id"], "new").json()["history"] == lead["history"]


def test_sending_and_approving_estimate_are_recorded_without_user(company):
    estimate = create_approved_estimate(company)

    expected = [("won", None), ("estimate_sent", None), ("new", None)]
    assert list_history(company.admin, estimate["opportunityId"]) == expected


def test_declining_proposal_sets_lost_reason(company):
    estimate = create_estimate(company.admin)

    send_estimate(company, estimate).post(f"/portal/estimates/{estimate['id']}/decline", {})

    opportunity = company.admin.get(f"/opportunities/{estimate['opportunityId']}")
    assert (opportunity["stage"], opportunity["lostReason"]) == ("lost", "Declined the proposal")


def test_move_to_lost_requires_reason(admin):
    response = send_move(admin, create_lead(admin)["id"], "lost", lostReason=" ")

    assert response.status_code == 422
    assert response.json()["fields"] == {"lostReason": "Say why this lead was lost"}


def test_reopening_keeps_lost_reason_only_in_history(admin):
    lead = create_lead(admin)
    send_move(admin, lead["id"], "lost", lostReason="Price")

    reopened = send_move(admin, lead["id"], "contacted").json()

    assert (reopened["lostReason"], reopened["history"][1]["lostReason"]) == ("", "Price")


def test_move_out_of_won_is_refused_after_signature(company):
    estimate = create_approved_estimate(company)

    response = send_move(company.admin, estimate["opportunityId"], "contacted")

    assert (response.status_code, response.json()["code"]) == (409, "opportunity_signed")


@pytest.mark.parametrize(
    ("stage", "expected"), [("contacted", "2030-01-05"), ("won", None), ("lost", None)]
)
def test_only_closing_clears_follow_up_date(admin, stage, expected):
    lead = create_lead(admin)
    send_update(admin, lead["id"], followUpDate="2030-01-05")

    moved = send_move(admin, lead["id"], stage, lostReason="Price").json()

    assert moved["followUpDate"] == expected


def test_move_rejects_opportunity_of_other_company(admin, other_company):
    assert send_move(admin, create_lead(other_company.admin)["id"], "won").status_code == 404


def test_update_saves_details(company):
    changes = {
        "value": 150_000,
        "ownerId": company.staff.user_id,
        "leadSource": "referral",
        "notes": "Call after 4 PM",
    }

    updated = send_update(company.admin, create_lead(company.admin)["id"], **changes).json()

    assert {name: updated[name] for name in changes} == changes


def test_update_rejects_stale_version(admin):
    lead = create_lead(admin)
    send_update(admin, lead["id"], notes="First")

    assert send_update(admin, lead["id"], notes="Second", version=1).status_code == 409


def test_update_rejects_value_once_an_estimate_exists(admin):
    response = send_update(admin, create_estimate(admin)["opportunityId"], value=1)

    assert list(response.json()["fields"]) == ["value"]


def test_update_rejects_crew_member_as_owner(company):
    lead = create_lead(company.admin)

    response = send_update(company.admin, lead["id"], ownerId=company.crew.user_id)

    assert list(response.json()["fields"]) == ["ownerId"]


def test_update_rejects_property_of_other_client(admin):
    response = send_update(admin, create_lead(admin)["id"], propertyId=create_property(admin)["id"])

    assert list(response.json()["fields"]) == ["propertyId"]


def test_totals_sum_each_stage(admin):
    for value in (10_000, 25_050):
        send_update(admin, create_lead(admin)["id"], value=value)

    totals = admin.get("/opportunities/totals")

    assert totals["new"] == {"count": 2, "value": 35_050}
    assert totals["won"] == {"count": 0, "value": 0}


def test_column_pages_start_with_latest_arrival(admin):
    leads = [create_lead(admin) for _ in range(3)]

    first_page = admin.get("/opportunities", stage="new", limit=2)
    second_page = admin.get("/opportunities", stage="new", cursor=first_page["nextCursor"])

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert listed_ids == [lead["id"] for lead in reversed(leads)]


def test_deleting_client_deletes_lead_with_history(admin):
    lead = create_lead(admin)

    admin.delete(f"/clients/{lead['clientId']}")

    assert admin.list("/opportunities") == []
