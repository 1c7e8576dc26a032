from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from eavelight.core.clock import get_now
from tests.support.records import create_approved_estimate
from tests.support.routes import (
    book_stop,
    create_site,
    create_unscheduled_job,
    get_route,
    run_in_background,
)
from tests.support.schedule import MONDAY, TIME_ZONE, create_crew, create_job, create_window

TUESDAY, WEDNESDAY, FRIDAY = (MONDAY + timedelta(days=offset) for offset in (1, 2, 4))


@pytest.fixture
def crew(admin):
    return create_crew(admin)


def build_body(crew, **fields):
    dates = {"fromDate": str(MONDAY), "toDate": str(FRIDAY)}
    return {"jobType": "install", "crewIds": [crew["id"]]} | dates | fields


def propose(api, crew, **fields):
    plan = run_in_background(api, "/season-plans", build_body(crew, **fields))
    assert plan["status"] == "ready", plan["message"]
    return plan


def send_apply(api, plan):
    return api.send("POST", f"/season-plans/{plan['id']}/apply")


def count_new_jobs_by_date(plan):
    return {day["date"]: len(day["newJobIds"]) for day in plan["days"]}


def list_skip_reasons(plan):
    return [job["reason"] for job in plan["skipped"]]


def count_unscheduled_jobs(api):
    return len(api.list("/jobs", unscheduled=True))


def test_proposal_changes_no_job(admin, crew):
    create_unscheduled_job(admin)

    propose(admin, crew)

    assert count_unscheduled_jobs(admin) == 1


def test_plan_fills_the_earliest_days_within_working_hours(admin, crew):
    for step in range(4):
        create_unscheduled_job(admin, step, minutes=240)

    assert count_new_jobs_by_date(propose(admin, crew)) == {str(MONDAY): 2, str(TUESDAY): 2}


def test_plan_groups_neighbours_on_one_day(admin, crew):
    ids = [create_unscheduled_job(admin, step, minutes=240)["id"] for step in (5, -5, 6, -6)]

    groups = {frozenset(day["newJobIds"]) for day in propose(admin, crew)["days"]}

    assert groups == {frozenset(ids[::2]), frozenset(ids[1::2])}


def test_plan_leaves_out_next_seasons_jobs(company, admin, crew):
    create_approved_estimate(company, season=MONDAY.year + 1)

    plan = propose(admin, crew)

    assert (plan["days"], plan["skipped"]) == ([], [])


def test_crews_that_share_a_member_cannot_be_planned_together(admin):
    crews = [create_crew(admin, name=name, memberIds=[admin.user_id]) for name in "AB"]
    body = build_body(crews[0], crewIds=[crew["id"] for crew in crews])

    response = admin.send("POST", "/season-plans", body)

    assert (response.status_code, response.json()["code"]) == (422, "shared_member")


def test_plan_skips_a_day_when_a_member_works_with_another_crew(admin):
    crew, other_crew = (create_crew(admin, name=name, memberIds=[admin.user_id]) for name in "AB")
    create_job(admin, crewId=other_crew["id"], **create_window(MONDAY))
    create_unscheduled_job(admin)

    assert count_new_jobs_by_date(propose(admin, crew)) == {str(TUESDAY): 1}


def test_plan_skips_days_off(admin):
    crew = create_crew(admin, workDays=[3])
    create_unscheduled_job(admin)

    assert count_new_jobs_by_date(propose(admin, crew)) == {str(WEDNESDAY): 1}


def test_plan_keeps_to_the_clients_dates(admin, crew):
    create_unscheduled_job(admin, earliestDate=str(WEDNESDAY), latestDate=str(WEDNESDAY))

    assert count_new_jobs_by_date(propose(admin, crew)) == {str(WEDNESDAY): 1}


def test_plan_fits_jobs_around_a_booking(admin, crew):
    booked = book_stop(admin, crew, 1, "11:00", "14:00", minutes=180)
    for step in (1, 2):
        create_unscheduled_job(admin, step, minutes=150)

    (day,) = propose(admin, crew)["days"]

    assert [stop["jobId"] == booked for stop in day["stops"]] == [False, True, False]


def test_plan_leaves_time_for_a_booking_without_coordinates(admin, crew):
    book_stop(admin, crew, None, minutes=500)
    create_unscheduled_job(admin)

    assert count_new_jobs_by_date(propose(admin, crew)) == {str(TUESDAY): 1}


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        ({"step": None}, "no_coordinates"),
        ({"minutes": 600}, "too_long"),
        ({"earliestDate": str(FRIDAY + timedelta(days=1))}, "outside_dates"),
    ],
)
def test_plan_says_why_a_job_is_left_out(admin, crew, fields, expected_reason):
    create_unscheduled_job(admin, **fields)

    assert list_skip_reasons(propose(admin, crew)) == [expected_reason]


def test_plan_lists_the_jobs_beyond_capacity(admin, crew):
    for step in range(3):
        create_unscheduled_job(admin, step, minutes=240)

    assert list_skip_reasons(propose(admin, crew, toDate=str(MONDAY))) == ["no_capacity"]


def test_takedown_comes_after_its_install(admin, crew):
    site = create_site(admin, 1)
    create_job(admin, **site, **create_window(TUESDAY))
    create_unscheduled_job(admin, **site, type="takedown")

    assert count_new_jobs_by_date(propose(admin, crew, jobType="takedown")) == {str(WEDNESDAY): 1}


def test_takedown_waits_for_an_unscheduled_install(admin, crew):
    site = create_site(admin, 1)
    for job_type in ("install", "takedown"):
        create_unscheduled_job(admin, **site, type=job_type)

    assert list_skip_reasons(propose(admin, crew, jobType="takedown")) == ["install_unscheduled"]


def test_days_start_at_the_local_time_across_the_november_clock_change(admin):
    crew = create_crew(admin, workDays=[1, 2, 3, 4, 5, 6, 7])
    for _ in range(9):
        create_unscheduled_job(admin, 0, minutes=500)
    year = get_now().year + 1

    plan = propose(admin, crew, fromDate=f"{year}-10-31", toDate=f"{year}-11-08")

    starts = [datetime.fromisoformat(day["stops"][0]["windowStart"]) for day in plan["days"]]
    assert [start.astimezone(ZoneInfo(TIME_ZONE)).hour for start in starts] == [8] * 9


def test_applied_day_is_the_proposed_route(admin, crew):
    book_stop(admin, crew, 3, "11:00", "12:00")
    for step in (5, 1, 4, 2):
        create_unscheduled_job(admin, step, minutes=75)
    plan = propose(admin, crew)

    send_apply(admin, plan)

    assert get_route(admin, crew)["stops"] == plan["days"][0]["stops"]


def test_applying_twice_changes_nothing(admin, crew):
    job = create_unscheduled_job(admin)
    plan = propose(admin, crew)

    statuses = [send_apply(admin, plan).status_code for _ in range(2)]

    assert (statuses, admin.get(f"/jobs/{job['id']}")["version"]) == ([200, 200], 2)


@pytest.mark.parametrize(
    ("change", "expected_text"),
    [
        (
            lambda api, crew, job: api.patch(f"/jobs/{job['id']}", {"durationMinutes": 5}),
            "its jobs",
        ),
        (lambda api, crew, job: api.patch(f"/crews/{crew['id']}", {"workEnd": "12:00"}), "A crew"),
        (lambda api, crew, job: api.delete(f"/crews/{crew['id']}"), "A crew"),
        (lambda api, crew, job: book_stop(api, crew, 1), "Other jobs"),
    ],
    ids=["job edited", "crew edited", "crew removed", "day booked"],
)
def test_outdated_plan_is_refused_whole(admin, crew, change, expected_text):
    jobs = [create_unscheduled_job(admin, step) for step in (1, 2)]
    plan = propose(admin, crew)
    change(admin, crew, jobs[1])

    response = send_apply(admin, plan)

    assert (response.status_code, count_unscheduled_jobs(admin)) == (409, 2)
    assert expected_text in response.json()["message"]


def test_edited_notes_do_not_outdate_a_plan(admin, crew):
    job = create_unscheduled_job(admin)
    plan = propose(admin, crew)

    admin.patch(f"/jobs/{job['id']}", {"notes": "Gate code 12"})

    assert send_apply(admin, plan).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [("fromDate", "2020-01-01"), ("toDate", "2020-01-01"), ("toDate", "2099-01-01")],
)
def test_bad_range_names_its_field(admin, crew, field, value):
    response = admin.send("POST", "/season-plans", build_body(crew, **{field: value}))

    assert list(response.json()["fields"]) == [field]
