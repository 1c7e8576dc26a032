from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

import pytest

from eavelight.jobs.mail import queue_visit_reminders, send_visit_update
from eavelight.jobs.windows import format_day
from tests.support.schedule import MONDAY, TIME_ZONE, create_crew, create_job, create_window

SUNDAY = MONDAY - timedelta(days=1)
TUESDAY = MONDAY + timedelta(days=1)
REMINDER = "Your light installation is tomorrow"


@pytest.fixture
def job(admin):
    return create_job(admin)


def list_subjects(mailer, job):
    return [mail.subject for mail in mailer.list_mail(job["client"]["email"])]


def run_reminders(runtime, day, hour):
    queue_visit_reminders(runtime, datetime.combine(day, time(hour), ZoneInfo(TIME_ZONE)))


def test_booking_mail_gives_the_window_in_the_company_time_zone(mailer, job):
    [mail] = mailer.list_mail(job["client"]["email"])
    assert mail.subject == f"Your light installation is booked for {format_day(MONDAY)}"
    assert "from 9:00 AM to 11:00 AM" in mail.text


def test_moved_takedown_is_emailed(admin, mailer):
    job = create_job(admin, type="takedown")
    admin.patch(f"/jobs/{job['id']}", create_window(TUESDAY))
    assert (
        list_subjects(mailer, job)[0] == f"Your light takedown has moved to {format_day(TUESDAY)}"
    )


def test_cancelled_visit_is_emailed(admin, mailer, job):
    admin.post(f"/jobs/{job['id']}/cancel")
    assert list_subjects(mailer, job)[0] == "Your light installation is cancelled"


def test_crew_change_is_not_emailed(admin, mailer, job):
    admin.patch(f"/jobs/{job['id']}", {"crewId": create_crew(admin)["id"]})
    assert len(list_subjects(mailer, job)) == 1


def test_past_visit_is_not_emailed(admin, mailer):
    job = create_job(admin, **create_window(MONDAY - timedelta(days=30)))
    assert list_subjects(mailer, job) == []


def test_repeated_task_sends_no_second_mail(company, runtime, mailer, job):
    with runtime.begin(company.id) as session:
        send_visit_update(runtime, session, UUID(job["id"]))
    assert len(list_subjects(mailer, job)) == 1


def test_setting_turns_all_visit_mail_off(admin, runtime, mailer):
    admin.patch("/company", {"sendVisitEmails": False})
    job = create_job(admin)
    run_reminders(runtime, SUNDAY, hour=9)
    assert list_subjects(mailer, job) == []


def test_reminder_is_sent_once(runtime, mailer, job):
    run_reminders(runtime, SUNDAY, hour=9)
    run_reminders(runtime, SUNDAY, hour=10)
    assert list_subjects(mailer, job).count(REMINDER) == 1


def test_reminder_waits_for_the_morning(runtime, mailer, job):
    run_reminders(runtime, SUNDAY, hour=8)
    assert REMINDER not in list_subjects(mailer, job)


def test_moved_visit_gets_a_new_reminder(admin, runtime, mailer, job):
    run_reminders(runtime, SUNDAY, hour=9)
    admin.patch(f"/jobs/{job['id']}", create_window(TUESDAY))
    run_reminders(runtime, MONDAY, hour=9)
    assert list_subjects(mailer, job).count(REMINDER) == 2
