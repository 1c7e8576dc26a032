import time
from datetime import date, timedelta

import pytest

from tests.support.records import create_approved_estimate, record_payment
from tests.support.schedule import MONDAY, create_crew, create_job, create_window

TUESDAY, WEDNESDAY, THURSDAY, FRIDAY = (MONDAY + timedelta(days=n) for n in range(1, 5))
# Chicago's clocks go back on Sunday, 1 November 2026.
FRIDAY_BEFORE_CLOCK_CHANGE = date(2026, 10, 30)
MONDAY_AFTER_CLOCK_CHANGE = date(2026, 11, 2)


@pytest.fixture
def crew(admin):
    return create_crew(admin, workDays=[1, 2, 3, 4, 5])


@pytest.fixture
def server_in_tokyo(monkeypatch):
    monkeypatch.setenv("TZ", "Asia/Tokyo")
    time.tzset()
    yield
    monkeypatch.undo()
    time.tzset()


def create_unscheduled_job(api, **fields):
    return create_job(api, start=None, end=None, **fields)


def apply_preview(api, path, **query):
    api.post("/schedule/moves", {"moves": api.get(path, **query)["moves"]})


def list_slots(api, first_day=MONDAY):
    """Return the day and the starting hour of each job in two weeks."""
    schedule = api.get("/schedule", fromDate=first_day, toDate=first_day + timedelta(days=13))
    return [(date.fromisoformat(job["date"]), job["startMinute"] / 60) for job in schedule["jobs"]]


def test_schedule_uses_the_company_day_whatever_the_other_zones(admin, server_in_tokyo):
    # 04:30 on Tuesday for a device in Berlin, and 12:30 on Tuesday for the server.
    create_job(admin, start="2026-11-03T04:30+01:00", end="2026-11-03T05:30+01:00")
    assert list_slots(admin, MONDAY_AFTER_CLOCK_CHANGE) == [(MONDAY_AFTER_CLOCK_CHANGE, 21.5)]


def test_time_without_an_offset_is_in_the_company_time_zone(admin, server_in_tokyo):
    job = create_job(admin, **create_window(MONDAY_AFTER_CLOCK_CHANGE))
    assert job["start"] == "2026-11-02T15:00:00Z"


def test_day_of_the_clock_change_includes_its_last_hour(admin):
    sunday = date(2026, 11, 1)
    create_job(admin, **create_window(sunday, "23:15", "23:45"))
    assert len(admin.list("/jobs", date=sunday)) == 1


def test_rain_day_keeps_the_time_of_day_across_the_clock_change(admin, crew, server_in_tokyo):
    job = create_job(admin, crewId=crew["id"], **create_window(FRIDAY_BEFORE_CLOCK_CHANGE))
    apply_preview(admin, "/schedule/rain-day", date=FRIDAY_BEFORE_CLOCK_CHANGE)
    moved_job = admin.get(f"/jobs/{job['id']}")
    assert (job["start"], moved_job["start"]) == ("2026-10-30T14:00:00Z", "2026-11-02T15:00:00Z")


def test_schedule_refuses_a_long_range(admin):
    query = {"fromDate": MONDAY, "toDate": MONDAY + timedelta(days=42)}
    assert admin.send("GET", "/schedule", params=query).status_code == 422


def test_rain_day_pushes_days_up_to_the_first_free_one(admin, crew):
    for day in (MONDAY, TUESDAY, THURSDAY):
        create_job(admin, crewId=crew["id"], **create_window(day))
    apply_preview(admin, "/schedule/rain-day", date=MONDAY)
    assert list_slots(admin) == [(TUESDAY, 9), (WEDNESDAY, 9), (THURSDAY, 9)]


def test_rain_day_moves_only_the_chosen_crew(admin, crew):
    create_job(admin, crewId=crew["id"])
    create_job(admin, crewId=create_crew(admin)["id"])
    apply_preview(admin, "/schedule/rain-day", date=MONDAY, crewId=crew["id"], toDate=FRIDAY)
    assert list_slots(admin) == [(MONDAY, 9), (FRIDAY, 9)]


def test_rain_day_preview_changes_nothing(admin, crew):
    create_job(admin, crewId=crew["id"])
    assert len(admin.get("/schedule/rain-day", date=MONDAY)["moves"]) == 1
    assert list_slots(admin) == [(MONDAY, 9)]


def test_rain_day_preview_names_the_job_on_the_new_day(admin, crew):
    create_job(admin, crewId=crew["id"])
    other_job = create_job(admin, crewId=crew["id"], **create_window(FRIDAY))
    [move] = admin.get("/schedule/rain-day", date=MONDAY, toDate=FRIDAY)["moves"]
    assert [warning["jobId"] for warning in move["warnings"]] == [other_job["id"]]


def test_pushed_days_do_not_conflict_with_each_other(admin, crew):
    for day in (MONDAY, TUESDAY):
        create_job(admin, crewId=crew["id"], **create_window(day))
    moves = admin.get("/schedule/rain-day", date=MONDAY)["moves"]
    assert [move["warnings"] for move in moves] == [[], []]


def test_repeated_moves_are_applied_once(admin, crew):
    create_job(admin, crewId=crew["id"])
    body = {"moves": admin.get("/schedule/rain-day", date=MONDAY)["moves"]}
    admin.post("/schedule/moves", body)
    admin.post("/schedule/moves", body)
    assert list_slots(admin) == [(TUESDAY, 9)]


def test_stale_preview_moves_no_job(admin, crew):
    jobs = [create_job(admin, crewId=crew["id"], **create_window(day)) for day in (MONDAY, TUESDAY)]
    body = {"moves": admin.get("/schedule/rain-day", date=MONDAY)["moves"]}
    admin.patch(f"/jobs/{jobs[1]['id']}", create_window(FRIDAY))
    assert admin.send("POST", "/schedule/moves", body).status_code == 409
    assert list_slots(admin) == [(MONDAY, 9), (FRIDAY, 9)]


def test_batch_fills_free_hours_and_continues_on_the_next_day(admin, crew):
    create_job(admin, crewId=crew["id"])
    job_ids = [create_unscheduled_job(admin, durationMinutes=240)["id"] for _ in range(2)]
    apply_preview(admin, "/schedule/batch", jobIds=job_ids, crewId=crew["id"], date=MONDAY)
    assert list_slots(admin) == [(MONDAY, 9), (MONDAY, 11.25), (TUESDAY, 8)]


def test_batch_beyond_the_last_supported_year_is_refused(admin, crew):
    job = create_unscheduled_job(admin)
    params = {"jobIds": [job["id"]], "crewId": crew["id"], "date": "2100-01-01"}
    response = admin.send("GET", "/schedule/batch", params=params)
    assert (response.status_code, list(response.json()["fields"])) == (422, ["date"])


def test_batch_waits_for_the_earliest_date_of_the_client(admin, crew):
    job = create_unscheduled_job(admin, earliestDate=str(THURSDAY))
    apply_preview(admin, "/schedule/batch", jobIds=[job["id"]], crewId=crew["id"], date=MONDAY)
    assert list_slots(admin) == [(THURSDAY, 8)]


def test_unscheduled_list_pages_by_the_latest_date_of_the_client(admin):
    jobs = [create_unscheduled_job(admin, latestDate=day) for day in (None, None, str(MONDAY))]
    first_page = admin.get("/schedule/unscheduled", limit=2)
    second_page = admin.list("/schedule/unscheduled", cursor=first_page["nextCursor"])
    expected_ids = [jobs[index]["id"] for index in (2, 0, 1)]
    assert [job["id"] for job in first_page["items"] + second_page] == expected_ids


@pytest.mark.parametrize(("missing_cents", "expected_status"), [(0, "paid"), (1, "unpaid")])
def test_unscheduled_list_shows_the_deposit_status(company, admin, missing_cents, expected_status):
    estimate = create_approved_estimate(company)
    invoice = admin.post(f"/estimates/{estimate['id']}/invoice")
    record_payment(admin, invoice, estimate["deposit"] - missing_cents)
    [job] = admin.list("/schedule/unscheduled", type="install")
    assert job["depositStatus"] == expected_status
