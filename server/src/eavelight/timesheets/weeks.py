"""A week's hours. An entry counts wholly toward the company-local day of its clock-in."""

from collections import Counter
from datetime import date, timedelta

from sqlalchemy.orm import Session

from eavelight.core.clock import get_day_bounds, get_today
from eavelight.fieldwork.models import TimeEntry
from eavelight.jobs.windows import get_local_date
from eavelight.timesheets.entries import describe_entry, select_entries
from eavelight.timesheets.schemas import (
    JobHoursOut,
    PersonHoursOut,
    TimesheetEntryOut,
    TimesheetOut,
)

DAYS_PER_WEEK = 7


def get_week_start(day: date) -> date:
    """Return the Sunday on or before `day`."""
    return day - timedelta(days=day.isoweekday() % DAYS_PER_WEEK)


def list_week_entries(
    session: Session, week_start: date, time_zone: str
) -> list[TimesheetEntryOut]:
    start, _ = get_day_bounds(week_start, time_zone)
    end, _ = get_day_bounds(week_start + timedelta(weeks=1), time_zone)
    statement = select_entries().where(TimeEntry.clock_in >= start, TimeEntry.clock_in < end)
    entries = session.scalars(statement.order_by(TimeEntry.clock_in, TimeEntry.id))
    return [describe_entry(entry) for entry in entries]


def sum_by_person(
    entries: list[TimesheetEntryOut], week_start: date, time_zone: str
) -> list[PersonHoursOut]:
    people = {
        entry.user_id: PersonHoursOut(user=entry.user, minutes=0, daily_minutes=[0] * DAYS_PER_WEEK)
        for entry in entries
    }
    for entry in entries:
        day_index = (get_local_date(entry.clock_in, time_zone) - week_start).days
        people[entry.user_id].minutes += entry.minutes or 0
        people[entry.user_id].daily_minutes[day_index] += entry.minutes or 0
    return sorted(people.values(), key=lambda person: person.user.name.casefold())


def sum_by_job(entries: list[TimesheetEntryOut]) -> list[JobHoursOut]:
    jobs = {entry.job_id: entry.job for entry in entries}
    minutes_by_job_id = Counter(dict.fromkeys(jobs, 0))
    for entry in entries:
        minutes_by_job_id[entry.job_id] += entry.minutes or 0
    return [
        JobHoursOut(job=jobs[job_id], minutes=minutes)
        for job_id, minutes in minutes_by_job_id.most_common()
    ]


def build_timesheet(session: Session, day: date | None, time_zone: str) -> TimesheetOut:
    week_start = get_week_start(day or get_today(time_zone))
    entries = list_week_entries(session, week_start, time_zone)
    return TimesheetOut(
        week_start=week_start,
        minutes=sum(entry.minutes or 0 for entry in entries),
        people=sum_by_person(entries, week_start, time_zone),
        jobs=sum_by_job(entries),
        entries=entries,
    )
