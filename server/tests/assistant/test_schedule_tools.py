from datetime import date

import pytest

from eavelight.assistant.tools.periods import PeriodArguments
from tests.support.assistant import ask, call_tool
from tests.support.records import create_client
from tests.support.schedule import create_crew, create_job, create_window


@pytest.fixture(autouse=True)
def start_on_monday_morning(set_company_time):
    set_company_time("2026-11-02T06:00")


def book_job(api, name, day, start="09:00", end="11:00", **fields):
    client_id = create_client(api, name=name)["id"]
    return create_job(api, clientId=client_id, **create_window(day, start, end), **fields)


def list_slots(answer):
    return [(figure["label"], figure["value"]) for figure in answer["sections"][0]["figures"]]


@pytest.mark.parametrize("time", ["00:10", "12:00", "23:30"])
def test_tomorrow_lists_three_jobs_with_times_and_needs_no_model(admin, set_company_time, time):
    book_job(admin, "Late Today", "2026-11-02", "22:00", "23:00")
    book_job(admin, "Cora", "2026-11-03", "19:00", "20:00", type="service")
    book_job(admin, "Abe", "2026-11-03", "08:00", "10:00")
    book_job(admin, "Bea", "2026-11-03", "13:30", "15:00")
    book_job(admin, "Day After", "2026-11-04", "00:00", "01:00")
    set_company_time(f"2026-11-02T{time}")

    answer = ask(admin, "What's on tomorrow?")

    assert answer["text"].splitlines() == [
        "You have 3 jobs tomorrow (Tue, Nov 3).",
        "• 8:00 AM to 10:00 AM: Abe, install",
        "• 1:30 PM to 3:00 PM: Bea, install",
        "• 7:00 PM to 8:00 PM: Cora, service call",
    ]


def test_tomorrow_follows_the_clock_change(admin, set_company_time):
    set_company_time("2026-10-31T23:30")
    book_job(admin, "Abe", "2026-11-01", "23:15", "23:45")

    assert "11:15 PM to 11:45 PM: Abe" in ask(admin, "What's on tomorrow?")["text"]


def test_cards_repeat_the_jobs(admin):
    job = book_job(admin, "Abe", "2026-11-03")

    [section] = ask(admin, "what’s on tomorrow")["sections"]  # noqa: RUF001

    assert section["jobs"] == [admin.get(f"/jobs/{job['id']}")]


def test_cancelled_job_is_left_out(admin):
    admin.post(f"/jobs/{book_job(admin, 'Abe', '2026-11-03')['id']}/cancel")

    assert ask(admin, "What's on tomorrow?")["text"] == "You have no jobs tomorrow (Tue, Nov 3)."


def test_long_schedule_counts_every_job_and_says_that_it_is_cut(admin, monkeypatch):
    monkeypatch.setattr("eavelight.assistant.tools.schedule.MAX_RECORD_COUNT", 1)
    for name in ("Abe", "Bea"):
        book_job(admin, name, "2026-11-03")

    [section] = ask(admin, "What's on tomorrow?")["sections"]

    assert section["summary"].startswith(
        "You have 2 jobs tomorrow (Tue, Nov 3). Here are the first"
    )
    assert len(section["jobs"]) == 1


def test_schedule_filters_by_crew(admin):
    for name in ("Crew A", "Crew B"):
        book_job(
            admin, f"Client of {name}", "2026-11-03", crewId=create_crew(admin, name=name)["id"]
        )

    [section] = call_tool(admin, "get_schedule", period="tomorrow", crew="crew b")["sections"]

    assert [job["client"]["name"] for job in section["jobs"]] == ["Client of Crew B"]


def test_clients_schedule_includes_unscheduled_jobs(admin):
    create_job(admin, clientId=create_client(admin, name="Abe")["id"], start=None, end=None)

    assert (
        "Not scheduled yet: Abe, install" in call_tool(admin, "get_schedule", client="abe")["text"]
    )


@pytest.mark.parametrize(
    ("today", "arguments", "expected"),
    [
        ("2026-12-31", {"period": "tomorrow"}, "2027-01-01 2027-01-01"),
        ("2026-11-04", {"period": "this_week"}, "2026-11-01 2026-11-07"),
        ("2026-11-08", {"period": "next_week"}, "2026-11-15 2026-11-21"),
        ("2026-11-04", {"period": "this_weekend"}, "2026-11-07 2026-11-08"),
        ("2026-11-08", {"period": "this_weekend"}, "2026-11-07 2026-11-08"),
        ("2028-03-31", {"period": "last_month"}, "2028-02-01 2028-02-29"),
        ("2027-02-10", {"period": "last_quarter"}, "2026-10-01 2026-12-31"),
        ("2026-11-04", {"period": "last_year"}, "2025-01-01 2025-12-31"),
        ("2026-11-04", {"weekday": "monday"}, "2026-11-09 2026-11-09"),
        ("2026-11-04", {"weekday": "friday", "period": "next_week"}, "2026-11-13 2026-11-13"),
        ("2026-11-04", {"past_day_count": 7}, "2026-10-29 2026-11-04"),
        ("2026-11-04", {"from_date": "2026-12-05"}, "2026-12-05 2026-12-05"),
    ],
)
def test_period_resolves_to_dates(today, arguments, expected):
    days = PeriodArguments(**arguments).resolve_range(date.fromisoformat(today), "today")

    assert f"{days.first_day} {days.last_day}" == expected


@pytest.fixture
def crew_id(admin):
    return create_crew(admin, workDays=[1, 2, 3, 4, 5], workStart="08:00", workEnd="17:00")["id"]


def test_open_slots_are_the_gaps_that_are_long_enough(admin, crew_id):
    book_job(admin, "Abe", "2026-11-03", "09:00", "11:00", crewId=crew_id)
    book_job(admin, "Bea", "2026-11-03", "14:00", "16:00", crewId=crew_id)

    answer = call_tool(admin, "find_open_slots", period="tomorrow")

    assert list_slots(answer) == [("Tue, Nov 3", "11:00 AM to 2:00 PM")]


def test_jobs_that_share_a_wide_window_are_placed_one_after_another(admin, crew_id):
    for name in ("Abe", "Bea"):
        book_job(admin, name, "2026-11-03", "08:00", "17:00", crewId=crew_id, durationMinutes=180)

    answer = call_tool(admin, "find_open_slots", period="tomorrow")

    assert list_slots(answer) == [("Tue, Nov 3", "2:00 PM to 5:00 PM")]


def test_open_slots_skip_the_past_and_days_off(admin, crew_id, set_company_time):
    set_company_time("2026-11-06T13:05")

    slots = list_slots(ask(admin, "When is the next opening?"))

    assert slots[:2] == [("Fri, Nov 6", "1:15 PM to 5:00 PM"), ("Mon, Nov 9", "8:00 AM to 5:00 PM")]
