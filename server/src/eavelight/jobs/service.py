from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, true
from sqlalchemy.orm import Session

from eavelight.accounts.models import Role, User
from eavelight.companies.service import get_company
from eavelight.core.clock import get_day_bounds
from eavelight.core.pagination import Page
from eavelight.core.projection import Projection
from eavelight.core.records import create_not_found_error, get_record
from eavelight.crews.service import get_active_crew
from eavelight.jobs.durations import suggest_duration
from eavelight.jobs.models import Job, JobStatus, JobType
from eavelight.jobs.route_order import build_route_sort_key
from eavelight.jobs.schemas import DurationOut, DurationQuery, JobOut, JobQuery

FIRST_DAY = date(2000, 1, 1)
LAST_DAY = date(2100, 1, 1)
IS_UNSCHEDULED = and_(Job.start.is_(None), Job.status == JobStatus.SCHEDULED)
JOB_PROJECTION = Projection(Job, JobOut)


def match_days(first_day: date, last_day: date, time_zone: str) -> ColumnElement[bool]:
    range_start, _ = get_day_bounds(first_day, time_zone)
    _, range_end = get_day_bounds(last_day, time_zone)
    return and_(Job.start >= range_start, Job.start < range_end, Job.status != JobStatus.CANCELLED)


def match_day(day: date, time_zone: str) -> ColumnElement[bool]:
    return match_days(day, day, time_zone)


def match_unscheduled(today: date, *, is_later_season: bool = False) -> ColumnElement[bool]:
    """Match the jobs that need a date. Those sold for a later year than `today`'s are set apart."""
    is_in_season = Job.season > today.year if is_later_season else Job.season <= today.year
    return and_(IS_UNSCHEDULED, is_in_season)


def match_visible_jobs(user: User) -> ColumnElement[bool]:
    return Job.crew_ids.contains([user.id]) if user.role == Role.CREW else true()


def list_jobs(session: Session, user: User, query: JobQuery) -> Page[JobOut]:
    filters = query.get_filters("client_id", "opportunity_id", "crew_id")
    statement = JOB_PROJECTION.statement.where(match_visible_jobs(user)).filter_by(**filters)
    first_day, last_day = query.date or query.from_date, query.date or query.to_date
    if first_day or last_day:
        time_zone = get_company(session).time_zone
        statement = statement.where(
            match_days(first_day or FIRST_DAY, last_day or LAST_DAY, time_zone)
        )
    if query.unscheduled:
        statement = statement.where(IS_UNSCHEDULED)
    if query.date:
        time_zone = get_company(session).time_zone
        sort_key = build_route_sort_key(query.date, 1, time_zone)
        return JOB_PROJECTION.paginate(session, statement, query, sort_key)
    sort_key = [Job.sort_time, Job.created_at, Job.id]
    return JOB_PROJECTION.paginate(session, statement, query, sort_key)


def get_job(session: Session, user: User, job_id: UUID) -> Job:
    job = session.scalar(select(Job).where(Job.id == job_id, match_visible_jobs(user)))
    if job is None:
        raise create_not_found_error(Job)
    return job


def suggest_job_duration(session: Session, query: DurationQuery) -> DurationOut:
    footage = get_record(session, Job, query.job_id).footage if query.job_id else None
    member_ids = get_active_crew(session, query.crew_id).member_ids if query.crew_id else []
    minutes = suggest_duration(get_company(session), query.type, footage, len(member_ids))
    return DurationOut(duration_minutes=minutes, footage=footage)


def create_missing_jobs(
    session: Session,
    job_types: Sequence[JobType],
    *,
    opportunity_id: UUID,
    client_id: UUID,
    property_id: UUID | None,
    project_id: UUID | None,
    season: int,
    footage: int | None,
) -> None:
    """Give a locked opportunity one unscheduled job of each type that it does not have yet.

    Its existing jobs take the new `footage`, and a new duration while they are unscheduled.
    """
    jobs = list(
        session.scalars(
            select(Job).where(
                Job.opportunity_id == opportunity_id, Job.status != JobStatus.CANCELLED
            )
        )
    )
    existing_types = {job.type for job in jobs}
    jobs.extend(
        Job(
            type=job_type,
            season=season,
            opportunity_id=opportunity_id,
            client_id=client_id,
            property_id=property_id,
            project_id=project_id,
        )
        for job_type in job_types
        if job_type not in existing_types
    )
    company = get_company(session)
    for job in jobs:
        job.footage = footage
        if job.start is None:
            job.duration_minutes = suggest_duration(company, job.type, footage)
    session.add_all(jobs)
