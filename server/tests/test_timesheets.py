import csv

import pytest

from tests.support.fieldwork import clock_in, clock_out, create_assigned_job, get_past_time
from tests.support.queries import count_queries

FAR_CLOCK_IN = {"lat": 41.9, "reason": "Parked at the supplier"}


@pytest.fixture
def job(company):
    return create_assigned_job(company)


@pytest.fixture
def record_shift(company, job):
    def record(start="2025-11-04T09:00-06:00", end="2025-11-04T11:30-06:00", **fields):
        return clock_out(company.crew, clock_in(company.crew, job, clockIn=start, **fields), end)

    return record


def send_correction(admin, entry, **fields):
    path = f"/timesheets/entries/{entry['id']}/corrections"
    return admin.send("POST", path, {"reason": "Confirmed by phone"} | fields)


def test_week_sums_minutes_per_person_and_job(admin, record_shift):
    record_shift()
    record_shift("2025-11-06T09:00-06:00", "2025-11-06T10:00-06:00")

    timesheet = admin.get("/timesheets", date="2025-11-05")

    assert timesheet["people"][0]["dailyMinutes"] == [0, 0, 150, 0, 60, 0, 0]
    assert [job["minutes"] for job in timesheet["jobs"]] == [210]


def test_saturday_night_belongs_to_the_company_local_week(admin, record_shift):
    record_shift("2025-11-08T23:00-06:00", "2025-11-09T00:30-06:00")

    assert admin.get("/timesheets", date="2025-11-08")["minutes"] == 90
    assert admin.get("/timesheets", date="2025-11-09")["minutes"] == 0


def test_shift_across_the_clock_change_counts_elapsed_time(admin, record_shift):
    record_shift("2025-11-02T00:30-05:00", "2025-11-02T02:30-06:00")

    assert admin.get("/timesheets", date="2025-11-02")["minutes"] == 180


def test_distant_clock_in_awaits_review_with_its_distance_and_reason(admin, record_shift):
    record_shift(**FAR_CLOCK_IN)

    [entry] = admin.list("/timesheets/reviews")

    assert entry["distanceMeters"] == pytest.approx(2224, abs=10)
    assert entry["reason"] == FAR_CLOCK_IN["reason"]
    assert admin.get("/dashboard")["timeReviewCount"] == 1


def test_repeated_approval_ends_the_review_with_one_audit_row(admin, record_shift):
    path = f"/timesheets/entries/{record_shift(**FAR_CLOCK_IN)['id']}/approve"

    admin.post(path)
    entry = admin.post(path)

    assert [audit["kind"] for audit in entry["audits"]] == ["approval"]
    assert admin.list("/timesheets/reviews") == []


@pytest.mark.parametrize(("hours_open", "expected_count"), [(15, 0), (17, 1)])
def test_entry_open_for_over_sixteen_hours_is_forgotten(company, job, hours_open, expected_count):
    clock_in(company.crew, job, clockIn=get_past_time(hours_open))

    entries = company.admin.list("/timesheets/reviews")

    assert [entry["isForgotten"] for entry in entries] == [True] * expected_count


def test_forgotten_entry_cannot_be_approved(company, job):
    entry = clock_in(company.crew, job, clockIn=get_past_time(20))

    response = company.admin.send("POST", f"/timesheets/entries/{entry['id']}/approve")

    assert response.json()["code"] == "no_clock_out"


def test_correction_records_the_previous_time_author_and_reason(admin, record_shift):
    entry = send_correction(admin, record_shift(), clockOut="2025-11-04T12:00").json()

    [audit] = entry["audits"]
    assert entry["minutes"] == 180
    assert audit["previousClockOut"] == "2025-11-04T17:30:00Z"
    assert (audit["user"]["name"], audit["reason"]) == ("Sample Admin", "Confirmed by phone")


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"clockOut": "2025-11-04T08:00"}, "clockOut"),
        ({"clockOut": "2025-11-06T09:00"}, "clockOut"),
        ({"clockIn": "2099-01-01T09:00"}, "clockIn"),
        ({"clockOut": "2025-11-04T12:00", "reason": " "}, "reason"),
    ],
)
def test_invalid_correction_names_its_field(admin, record_shift, fields, expected_field):
    response = send_correction(admin, record_shift(), **fields)

    assert list(response.json()["fields"]) == [expected_field]


def test_correction_of_a_stale_version_is_refused(admin, record_shift):
    entry = record_shift()

    response = send_correction(admin, entry, clockOut="2025-11-04T12:00", version=1)

    assert response.json()["code"] == "version_conflict"


def test_export_has_local_times_hours_and_escaped_text(admin, record_shift):
    record_shift(reason="=1+1")

    response = admin.send("GET", "/timesheets/csv", params={"date": "2025-11-04"})

    [row] = csv.DictReader(response.content.decode("utf-8-sig").splitlines())
    assert (row["Clock in"], row["Hours"], row["Reason"]) == ("2025-11-04 09:00", "2.50", "'=1+1")


def test_query_count_does_not_grow_with_jobs(company, record_shift):
    entry = record_shift()
    expected_count = count_queries(company, "/timesheets", date="2025-11-04")
    clock_in(company.crew, create_assigned_job(company), clockIn=entry["clockOut"])

    assert count_queries(company, "/timesheets", date="2025-11-04") == expected_count


@pytest.fixture
def send_addition(company, job):
    body = {
        "userId": company.crew.get("/auth/me")["user"]["id"],
        "jobId": job["id"],
        "clockIn": "2025-11-04T11:30",
        "clockOut": "2025-11-04T13:00",
        "reason": "Phone was dead",
    }
    return lambda **fields: company.admin.send("POST", "/timesheets/entries", body | fields)


def test_added_entry_counts_toward_the_week_of_its_person(admin, send_addition):
    send_addition()

    [person] = admin.get("/timesheets", date="2025-11-04")["people"]

    assert (person["user"]["name"], person["minutes"]) == ("Sample crew", 90)


def test_added_entry_starts_its_audit_trail_with_the_admin_and_reason(send_addition):
    [audit] = send_addition().json()["audits"]

    assert (audit["kind"], audit["previousClockIn"]) == ("addition", None)
    assert (audit["user"]["name"], audit["reason"]) == ("Sample Admin", "Phone was dead")


@pytest.mark.parametrize(("start", "expected_status"), [("11:29", 422), ("11:30", 201)])
def test_added_entry_must_not_overlap_another(record_shift, send_addition, start, expected_status):
    record_shift()

    assert send_addition(clockIn=f"2025-11-04T{start}").status_code == expected_status


@pytest.mark.parametrize("end", ["2025-11-04T11:00", "2025-11-04T11:30", "2025-11-05T12:00"])
def test_added_entry_needs_a_positive_duration_of_at_most_a_day(send_addition, end):
    assert list(send_addition(clockOut=end).json()["fields"]) == ["clockOut"]


def test_shift_that_overlaps_a_finished_entry_awaits_review(admin, record_shift):
    record_shift("2025-11-04T09:00-06:00", "2025-11-04T11:00-06:00")

    record_shift("2025-11-04T10:00-06:00", "2025-11-04T12:00-06:00")

    assert [entry["flags"] for entry in admin.list("/timesheets/reviews")] == [["overlap"]]


def test_back_to_back_shifts_need_no_review(admin, record_shift):
    record_shift("2025-11-04T09:00-06:00", "2025-11-04T11:00-06:00")

    record_shift("2025-11-04T11:00-06:00", "2025-11-04T12:00-06:00")

    assert admin.list("/timesheets/reviews") == []
