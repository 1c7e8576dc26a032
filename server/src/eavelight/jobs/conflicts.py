"""Finds the reasons to think twice about a booking. None of them blocks it."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session, joinedload

from eavelight.accounts.models import User
from eavelight.companies.service import get_company
from eavelight.core.records import get_record
from eavelight.crews.models import Crew
from eavelight.crews.service import calculate_work_minutes, is_work_day
from eavelight.jobs.booking import check_window, resolve_changes
from eavelight.jobs.models import Job, JobStatus, JobType
from eavelight.jobs.schemas import BookingCheck, WarningKind, WarningOut
from eavelight.jobs.windows import format_day, format_duration, format_window, get_local_date

# Installs and takedowns that are further apart belong to different seasons.
SEASON_LENGTH = timedelta(days=150)
LONGEST_DAY = timedelta(hours=25)
JOB_TYPE_NOUNS = {
    JobType.INSTALL: "install",
    JobType.TAKEDOWN: "takedown",
    JobType.SERVICE: "service call",
}


@dataclass(frozen=True)
class Visit:
    """A job that has a window."""

    job: Job
    start: datetime
    end: datetime

    @property
    def duration(self) -> timedelta:
        return min(timedelta(minutes=self.job.duration_minutes), self.end - self.start)

    def fits_before(self, other: "Visit") -> bool:
        return self.start + self.duration + other.duration <= other.end

    def is_within_a_day(self, other: "Visit") -> bool:
        return other.start - self.end < LONGEST_DAY and self.start - other.end < LONGEST_DAY


def get_visits(jobs: Sequence[Job]) -> list[Visit]:
    return [Visit(job, job.start, job.end) for job in jobs if job.start and job.end]


def describe_job(job: Job) -> str:
    return f"{job.client.name}'s {JOB_TYPE_NOUNS[job.type]}"


def load_related_visits(session: Session, visits: Sequence[Visit]) -> list[Visit]:
    """Return the other visits of the same clients, and of the same workers within a day."""
    range_start = min(visit.start for visit in visits) - LONGEST_DAY
    range_end = max(visit.end for visit in visits) + LONGEST_DAY
    has_same_workers = or_(
        Job.crew_id.in_({visit.job.crew_id for visit in visits if visit.job.crew_id}),
        Job.crew_ids.overlap(list({id_ for visit in visits for id_ in visit.job.crew_ids or ()})),
    )
    statement = (
        select(Job)
        .where(
            Job.id.not_in([visit.job.id for visit in visits if visit.job.id]),
            Job.status != JobStatus.CANCELLED,
            or_(
                (Job.start < range_end) & (Job.end > range_start) & has_same_workers,
                Job.client_id.in_([visit.job.client_id for visit in visits]),
            ),
        )
        .options(joinedload(Job.client), joinedload(Job.crew))
        .order_by(Job.start)
    )
    return get_visits(session.scalars(statement).all())


def find_double_bookings(
    session: Session, visit: Visit, others: list[Visit], time_zone: str
) -> Iterator[WarningOut]:
    for other in others:
        if visit.fits_before(other) or other.fits_before(visit):
            continue
        shared_ids = [id_ for id_ in visit.job.crew_ids if id_ in other.job.crew_ids]
        if other.job.crew and other.job.crew_id == visit.job.crew_id:
            kind, name = WarningKind.CREW_DOUBLE_BOOKED, other.job.crew.name
        elif shared_ids:
            kind = WarningKind.MEMBER_DOUBLE_BOOKED
            name = get_record(session, User, shared_ids[0]).name
        else:
            continue
        window = format_window(other.start, other.end, time_zone)
        message = f"{name} is already on {describe_job(other.job)}, {window}."
        yield WarningOut(kind=kind, message=message, job_id=other.job.id)


def is_same_display(first: Visit, second: Visit) -> bool:
    if first.job.opportunity_id and second.job.opportunity_id:
        return first.job.opportunity_id == second.job.opportunity_id
    return (
        first.job.client_id == second.job.client_id
        and first.job.property_id == second.job.property_id
        and abs(first.start - second.start) < SEASON_LENGTH
    )


def find_early_takedowns(visit: Visit, others: list[Visit], time_zone: str) -> Iterator[WarningOut]:
    for other in others:
        visits_by_type = {visit.job.type: visit, other.job.type: other}
        install = visits_by_type.get(JobType.INSTALL)
        takedown = visits_by_type.get(JobType.TAKEDOWN)
        if install and takedown and takedown.start < install.end and is_same_display(visit, other):
            day = format_day(get_local_date(other.start, time_zone))
            message = (
                f"The takedown would come before the install: {describe_job(other.job)} "
                f"is on {day}."
            )
            yield WarningOut(
                kind=WarningKind.TAKEDOWN_BEFORE_INSTALL, message=message, job_id=other.job.id
            )


def find_capacity_warnings(
    crew: Crew, visit: Visit, others: list[Visit], time_zone: str
) -> Iterator[WarningOut]:
    day = get_local_date(visit.start, time_zone)
    if not is_work_day(crew, day):
        message = f"{crew.name} doesn't work on {day:%A}s."
        yield WarningOut(kind=WarningKind.DAY_OFF, message=message)
    day_jobs = [
        other.job
        for other in others
        if other.job.crew_id == crew.id and get_local_date(other.start, time_zone) == day
    ]
    booked_minutes = sum(job.duration_minutes for job in (visit.job, *day_jobs))
    work_minutes = calculate_work_minutes(crew)
    if booked_minutes > work_minutes:
        longest_job = max(day_jobs, key=lambda job: job.duration_minutes, default=None)
        message = (
            f"{crew.name} would have {format_duration(booked_minutes)} of work on "
            f"{format_day(day)}, in a day of {format_duration(work_minutes)}."
        )
        if longest_job:
            message += f" The longest other job is {describe_job(longest_job)}."
        yield WarningOut(
            kind=WarningKind.OVER_CAPACITY,
            message=message,
            job_id=longest_job.id if longest_job else None,
        )


def find_client_date_warnings(visit: Visit, time_zone: str) -> Iterator[WarningOut]:
    day = get_local_date(visit.start, time_zone)
    job = visit.job
    if job.earliest_date and day < job.earliest_date:
        message = f"The client asked for {format_day(job.earliest_date)} or later."
        yield WarningOut(kind=WarningKind.OUTSIDE_CLIENT_DATES, message=message)
    if job.latest_date and day > job.latest_date:
        message = f"The client asked for {format_day(job.latest_date)} at the latest."
        yield WarningOut(kind=WarningKind.OUTSIDE_CLIENT_DATES, message=message)


def compare_visits(
    session: Session, visit: Visit, others: list[Visit], crew: Crew | None
) -> list[WarningOut]:
    time_zone = get_company(session).time_zone
    return [
        *find_double_bookings(session, visit, others, time_zone),
        *find_early_takedowns(visit, others, time_zone),
        *find_client_date_warnings(visit, time_zone),
        *(find_capacity_warnings(crew, visit, others, time_zone) if crew else ()),
    ]


def find_warnings(session: Session, job: Job) -> list[WarningOut]:
    """Compare `job`, saved or not, with the other jobs of the company."""
    if job.start is None or job.end is None or job.status == JobStatus.CANCELLED:
        return []
    visit = Visit(job, job.start, job.end)
    crew = get_record(session, Crew, job.crew_id) if job.crew_id else None
    return compare_visits(session, visit, load_related_visits(session, [visit]), crew)


def check_booking(session: Session, body: BookingCheck) -> list[WarningOut]:
    """Return the warnings that saving `body` would give, and change nothing."""
    opportunity_id: UUID | None = None
    if body.job_id:
        opportunity_id = get_record(session, Job, body.job_id).opportunity_id
    columns = resolve_changes(session, body.model_dump(exclude={"job_id"}))
    draft = Job(id=body.job_id, opportunity_id=opportunity_id, **columns)
    check_window(draft.start, draft.end)
    return find_warnings(session, draft)
