"""Plans a time for each of several unscheduled jobs, in a crew's first free hours."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from eavelight.companies.service import get_company
from eavelight.core.clock import get_day_bounds, get_now
from eavelight.core.errors import ConflictError
from eavelight.crews.models import Crew
from eavelight.crews.service import get_active_crew, get_next_work_day
from eavelight.jobs.conflicts import Visit, get_visits
from eavelight.jobs.models import Job, JobStatus
from eavelight.jobs.service import IS_UNSCHEDULED
from eavelight.jobs.windows import convert_to_instant, round_up_to_quarter_hour
from eavelight.scheduling.moves import draft_visit
from eavelight.scheduling.schemas import BatchRequest

DRIVE_ALLOWANCE = timedelta(minutes=15)


def find_free_start(
    crew: Crew, first_day: date, duration: timedelta, booked: Sequence[Visit], time_zone: str
) -> datetime:
    """Return the first start within the crew's hours at which `duration` overlaps no visit."""
    visits = sorted(booked, key=lambda visit: visit.start)
    now = round_up_to_quarter_hour(get_now())
    day = first_day - timedelta(days=1)
    while True:
        day = get_next_work_day(crew, day)
        day_start = convert_to_instant(datetime.combine(day, crew.work_start), time_zone)
        day_end = convert_to_instant(datetime.combine(day, crew.work_end), time_zone)
        start = max(day_start, now)
        for visit in visits:
            if visit.start - DRIVE_ALLOWANCE < start + duration:
                start = max(start, round_up_to_quarter_hour(visit.end + DRIVE_ALLOWANCE))
        # A job that is longer than the work day takes a whole free day.
        if start + duration <= day_end or start == day_start:
            return start


def plan_batch(session: Session, body: BatchRequest) -> list[Visit]:
    crew = get_active_crew(session, body.crew_id)
    time_zone = get_company(session).time_zone
    jobs = session.scalars(
        select(Job)
        .where(Job.id.in_(body.job_ids), IS_UNSCHEDULED)
        .options(joinedload(Job.client))
        .order_by(Job.sort_deadline, Job.created_at, Job.id)
    ).all()
    if len(jobs) != len(set(body.job_ids)):
        raise ConflictError("Some of these jobs were just scheduled or cancelled.")
    range_start, _ = get_day_bounds(body.date, time_zone)
    booked_jobs = session.scalars(
        select(Job).where(
            Job.crew_id == crew.id, Job.end > range_start, Job.status != JobStatus.CANCELLED
        )
    )
    booked = get_visits(booked_jobs.all())
    drafts: list[Visit] = []
    for job in jobs:
        duration = timedelta(minutes=job.duration_minutes)
        first_day = max(body.date, job.earliest_date or body.date)
        start = find_free_start(crew, first_day, duration, [*booked, *drafts], time_zone)
        drafts.append(draft_visit(job, crew, start, start + duration))
    return drafts
