import pytest

from tests.support.api import run_concurrently
from tests.support.fieldwork import (
    SITE,
    clock_in,
    clock_out,
    create_assigned_job,
    create_clock_in_body,
    get_past_time,
)

METERS_PER_DEGREE = 111_195
NO_LOCATION = {"lat": None, "lng": None}


def get_position(meters_north):
    return SITE | {"lat": SITE["lat"] + meters_north / METERS_PER_DEGREE}


@pytest.fixture
def job(company):
    return create_assigned_job(company)


def test_clock_in_at_300_meters_needs_no_review(company, job):
    entry = clock_in(company.crew, job, **get_position(300))

    assert (entry["distanceMeters"], entry["flags"], entry["needsReview"]) == (300, [], False)


def test_clock_in_keeps_the_device_time_and_the_arrival_time(company, job):
    device_time = get_past_time(5)

    entry = clock_in(company.crew, job, clockIn=device_time)

    assert entry["clockIn"] == device_time
    assert entry["createdAt"] > get_past_time(1)


def test_clock_in_starts_the_job(company, job):
    clock_in(company.crew, job)

    assert company.admin.get(f"/jobs/{job['id']}")["status"] == "in_progress"


@pytest.mark.parametrize("position", [get_position(301), NO_LOCATION])
@pytest.mark.parametrize("reason", [None, "  "])
def test_unverified_clock_in_requires_a_reason(company, job, position, reason):
    body = create_clock_in_body(job, reason=reason, **position)

    response = company.crew.send("POST", "/time-entries", body)

    assert (response.status_code, response.json()["code"]) == (422, "reason_required")
    assert company.admin.list("/time-entries") == []


@pytest.mark.parametrize(
    ("position", "flag"), [(get_position(301), "too_far"), (NO_LOCATION, "no_location")]
)
def test_unverified_clock_in_with_a_reason_goes_to_review(company, job, position, flag):
    clock_in(company.crew, job, reason="Parked at the gate", **position)

    [entry] = company.admin.list("/time-entries", needsReview=True)

    assert (entry["flags"], entry["reason"]) == ([flag], "Parked at the gate")


def test_clock_in_from_the_future_goes_to_review(company, job):
    assert clock_in(company.crew, job, clockIn=get_past_time(-2))["flags"] == ["future_time"]


def test_second_clock_in_sends_the_open_entry_to_review(company, job):
    first = clock_in(company.crew, job)
    clock_in(company.crew, job, clockIn=get_past_time(2))

    [entry] = company.admin.list("/time-entries", needsReview=True)

    assert (entry["id"], entry["flags"]) == (first["id"], ["left_open"])


def test_concurrent_replays_store_one_entry(company, job):
    body = create_clock_in_body(job)

    run_concurrently(4, lambda: company.crew.post("/time-entries", body))

    entries = company.admin.list("/time-entries", jobId=job["id"])
    assert [(entry["id"], entry["flags"]) for entry in entries] == [(body["id"], [])]


def test_id_of_another_user_is_refused(company, job):
    body = create_clock_in_body(job, id=clock_in(company.admin, job)["id"])

    assert company.crew.send("POST", "/time-entries", body).status_code == 409


def test_id_of_another_company_is_refused(company, other_company, job):
    other_job = create_assigned_job(other_company)
    body = create_clock_in_body(other_job, id=clock_in(company.crew, job)["id"])

    assert other_company.crew.send("POST", "/time-entries", body).status_code == 409


def test_member_who_was_never_assigned_cannot_clock_in(company, job):
    response = company.add_member("crew").send("POST", "/time-entries", create_clock_in_body(job))

    assert response.status_code == 404


def test_crew_member_lists_only_their_own_entries(company, job):
    clock_in(company.admin, job)
    own_entry = clock_in(company.crew, job)

    assert [entry["id"] for entry in company.crew.list("/time-entries")] == [own_entry["id"]]


def test_repeated_clock_out_keeps_the_first_time(company, job):
    entry = clock_in(company.crew, job)
    first_time = get_past_time(2)
    clock_out(company.crew, entry, first_time)

    assert clock_out(company.crew, entry, get_past_time(1))["clockOut"] == first_time


def test_clock_out_before_clock_in_is_refused(company, job):
    path = f"/time-entries/{clock_in(company.crew, job)['id']}/clock-out"

    response = company.crew.send("POST", path, {"clockOut": get_past_time(4)})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["clockOut"])


def test_member_cannot_end_the_entry_of_another_user(company, job):
    path = f"/time-entries/{clock_in(company.admin, job)['id']}/clock-out"

    assert company.crew.send("POST", path, {}).status_code == 404


def test_confirmed_clock_in_becomes_the_pin_of_the_property(company):
    job = create_assigned_job(company, pin={})
    entry = clock_in(company.crew, job, reason="At the house")

    confirmed_entry = company.admin.post(f"/time-entries/{entry['id']}/confirm-pin")

    property_ = company.admin.get(f"/properties/{job['propertyId']}")
    assert {"lat": property_["lat"], "lng": property_["lng"]} == SITE
    assert (confirmed_entry["flags"], confirmed_entry["needsReview"]) == (["no_pin"], False)


def test_clock_in_does_not_replace_an_existing_pin(company, job):
    entry = clock_in(company.crew, job, **get_position(50))

    response = company.admin.send("POST", f"/time-entries/{entry['id']}/confirm-pin")

    assert response.json()["code"] == "pin_exists"


def test_client_with_time_entries_cannot_be_deleted(company, job):
    clock_in(company.crew, job)

    response = company.admin.send("DELETE", f"/clients/{job['clientId']}")

    assert "has time entries" in response.json()["message"]
