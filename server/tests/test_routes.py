from datetime import date, datetime, timedelta
from uuid import UUID

import pytest

from eavelight.adapters.pyvrp_solver import PyVrpSolver
from eavelight.core.clock import get_today
from eavelight.jobs.models import Job, JobStatus
from tests.support.routes import book_stop, get_route, run_in_background
from tests.support.schedule import MONDAY, TIME_ZONE, create_crew, create_window


@pytest.fixture
def crew(admin):
    return create_crew(admin)


def optimize(api, crew):
    return run_in_background(api, "/routes/optimize", {"date": str(MONDAY), "crewId": crew["id"]})


def send_order(api, crew, job_ids, day=MONDAY):
    body = {"date": str(day), "crewId": crew["id"], "jobIds": job_ids}
    return api.send("PATCH", "/routes", body)


def list_job_ids(api):
    return [job["id"] for job in api.list("/jobs", date=str(MONDAY))]


def list_skip_reasons(route):
    return [(job["jobId"], job["reason"]) for job in route["skipped"]]


def test_drive_time_defaults_to_straight_line_times_1_4_at_28_mph(admin, crew):
    book_stop(admin, crew, step=29)  # 20.04 miles

    assert get_route(admin, crew)["stops"][0]["driveMinutes"] == 60


def test_drive_time_follows_the_company_settings(admin, crew):
    book_stop(admin, crew, step=29)

    admin.patch("/company", {"roadFactor": 1, "driveSpeedMph": 40})

    assert get_route(admin, crew)["stops"][0]["driveMinutes"] == 30


def test_optimize_reports_the_minutes_saved(admin, crew):
    for step in (10, 1, 9, 2):
        book_stop(admin, crew, step)

    result = optimize(admin, crew)

    assert (result["status"], result["driveMinutes"], result["savedMinutes"]) == ("ready", 41, 34)


def test_optimize_meets_windows_even_with_more_driving(admin, crew):
    last = book_stop(admin, crew, 10, "13:00", "14:00")
    middle = book_stop(admin, crew, 1, "10:00", "11:00")
    first = book_stop(admin, crew, 9, "08:00", "09:00")
    send_order(admin, crew, [middle, first, last])

    assert optimize(admin, crew)["jobIds"] == [first, middle, last]


def test_optimize_accepts_an_empty_day(admin, crew):
    result = optimize(admin, crew)

    assert (result["status"], result["jobIds"], result["driveMinutes"]) == ("ready", [], 0)


def test_optimize_accepts_one_stop(admin, crew):
    job_id = book_stop(admin, crew, 1)

    assert optimize(admin, crew)["jobIds"] == [job_id]


def test_optimize_accepts_identical_coordinates(admin, crew):
    job_ids = [book_stop(admin, crew, 0) for _ in range(3)]

    result = optimize(admin, crew)

    assert (result["jobIds"], result["driveMinutes"]) == (job_ids, 0)


def test_optimize_keeps_a_feasible_route_that_beats_the_solver(admin, crew, monkeypatch):
    job_ids = [book_stop(admin, crew, step) for step in (1, 2, 9, 10)]
    monkeypatch.setattr(PyVrpSolver, "solve", lambda *_: [[3, 0, 2, 1]])

    assert optimize(admin, crew)["jobIds"] == job_ids


def test_optimize_keeps_a_started_job_first(company, admin, crew):
    started = book_stop(admin, crew, 5)
    for step in (1, 10, 2, 9):
        book_stop(admin, crew, step)
    with company.runtime.begin(company.id) as session:
        session.get(Job, UUID(started)).status = JobStatus.IN_PROGRESS

    assert optimize(admin, crew)["jobIds"][0] == started


def test_optimize_lists_a_stop_without_coordinates_apart(admin, crew):
    job_id = book_stop(admin, crew, step=None)

    assert list_skip_reasons(optimize(admin, crew)) == [(job_id, "no_coordinates")]


def test_optimize_lists_a_stop_that_cannot_fit_apart(admin, crew):
    book_stop(admin, crew, 1, "09:00", "10:00")
    book_stop(admin, crew, 1, "09:00", "10:00")
    distant = book_stop(admin, crew, 30, "09:00", "10:00")

    assert list_skip_reasons(optimize(admin, crew)) == [(distant, "window_conflict")]


def test_optimize_fails_if_the_day_changes_meanwhile(admin, crew, monkeypatch):
    book_stop(admin, crew, 1)

    def book_while_solving(*_):
        book_stop(admin, crew, 2)
        return [[0]]

    monkeypatch.setattr(PyVrpSolver, "solve", book_while_solving)

    assert optimize(admin, crew)["code"] == "day_changed"


def test_crew_without_a_location_starts_at_its_first_stop(admin):
    crew = create_crew(admin, lat=None, lng=None)
    for step in (30, 32, 31):
        book_stop(admin, crew, step)

    assert optimize(admin, crew)["driveMinutes"] == 4


def test_order_by_hand_marks_a_late_stop(admin, crew):
    morning = book_stop(admin, crew, 0, "09:00", "10:00")
    later = book_stop(admin, crew, 0, "10:00", "11:00")

    route = send_order(admin, crew, [later, morning]).json()

    assert [stop["lateMinutes"] for stop in route["stops"]] == [0, 60]


def test_order_with_a_job_of_another_day_is_refused(admin, crew):
    job_id = book_stop(admin, crew, 1, day=date(2030, 1, 7))

    assert send_order(admin, crew, [job_id]).json()["code"] == "day_changed"


def test_crew_member_lists_the_day_in_the_saved_order(company, admin):
    crew = create_crew(admin, memberIds=[company.crew.user_id])
    job_ids = [book_stop(admin, crew, 1, start) for start in ("08:00", "09:00", "10:00")][::-1]

    send_order(admin, crew, job_ids)

    assert list_job_ids(company.crew) == job_ids


def test_crew_schedule_keeps_each_day_in_its_saved_order(company, admin):
    crew = create_crew(admin, memberIds=[company.crew.user_id])
    expected_ids = []
    for day in (get_today(TIME_ZONE) + timedelta(days=offset) for offset in (1, 2)):
        job_ids = [book_stop(admin, crew, 1, start, day=day) for start in ("08:00", "09:00")][::-1]
        send_order(admin, crew, job_ids, day)
        expected_ids += job_ids

    assert [item["job"]["id"] for item in company.crew.list("/crew-schedule")] == expected_ids


def test_saved_order_continues_on_the_next_page(admin, crew):
    job_ids = [book_stop(admin, crew, 1, start) for start in ("08:00", "09:00", "10:00")][::-1]
    send_order(admin, crew, job_ids)

    cursor = admin.get("/jobs", date=str(MONDAY), limit=1)["nextCursor"]

    assert [job["id"] for job in admin.list("/jobs", date=MONDAY, cursor=cursor)] == job_ids[1:]


def test_new_job_joins_a_saved_route_at_its_time(admin, crew):
    first, last = book_stop(admin, crew, 1, "08:00"), book_stop(admin, crew, 1, "14:00")
    send_order(admin, crew, [first, last])

    new = book_stop(admin, crew, 1, "11:00")

    assert list_job_ids(admin) == get_route(admin, crew)["jobIds"] == [first, new, last]


def test_job_moved_within_its_day_leaves_its_saved_position(admin, crew):
    first, second = book_stop(admin, crew, 1, "08:00"), book_stop(admin, crew, 1, "10:00")
    send_order(admin, crew, [first, second])

    admin.patch(f"/jobs/{first}", create_window(MONDAY, "15:00", "16:00"))

    assert list_job_ids(admin) == [second, first]


@pytest.mark.parametrize(
    ("day", "expected_utc_hour"), [(date(2026, 10, 30), 13), (date(2026, 11, 1), 14)]
)
def test_crew_leaves_at_its_local_time_across_the_clock_change(admin, crew, day, expected_utc_hour):
    book_stop(admin, crew, 1, day=day)

    departure = datetime.fromisoformat(get_route(admin, crew, day)["departure"])

    assert departure.hour == expected_utc_hour


def test_another_company_cannot_read_a_route(other_company, crew):
    path = f"/routes?date={MONDAY}&crewId={crew['id']}"

    assert other_company.admin.send("GET", path).status_code == 404
