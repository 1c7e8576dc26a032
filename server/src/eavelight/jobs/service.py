from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select
from sqlalchemy.orm import Session, joinedload

from eavelight.accounts.models import Role, User
from eavelight.companies.service import get_company
from eavelight.core.clock import get_day_bounds
from eavelight.core.pagination import RecordPage, paginate
from eavelight.core.records import create_not_found_error
from eavelight.jobs.models import Job, JobStatus, JobType
from eavelight.jobs.schemas import JobQuery

IS_UNSCHEDULED = and_(Job.start.is_(None), Job.status == JobStatus.SCHEDULED)


def match_day(day: date, time_zone: str) -> ColumnElement[bool]:
    day_start, day_end = get_day_bounds(day, time_zone)
    return and_(Job.start >= day_start, Job.start < day_end, Job.status != JobStatus.CANCELLED)


def select_visible_jobs(user: User) -> Select[Job]:
    statement = select(Job).options(
        joinedload(Job.client), joinedload(Job.property), joinedload(Job.project)
    )
    if user.role == Role.CREW:
        return statement.where(Job.crew_ids.contains([user.id]))
    return statement


def list_jobs(session: Session, user: User, query: JobQuery) -> RecordPage[Job]:
    filters = query.get_filters("client_id", "opportunity_id")
    statement = select_visible_jobs(user).filter_by(**filters)
    if query.date:
        statement = statement.where(match_day(query.date, get_company(session).time_zone))
    if query.unscheduled:
        statement = statement.where(IS_UNSCHEDULED)
    return paginate(session, statement, query, [Job.sort_time, Job.created_at, Job.id])


def get_job(session: Session, user: User, job_id: UUID) -> Job:
    job = session.scalar(select_visible_jobs(user).filter_by(id=job_id))
    if job is None:
        raise create_not_found_error(Job)
    return job


def create_missing_jobs(
    session: Session,
    job_types: Sequence[JobType],
    *,
    opportunity_id: UUID,
    client_id: UUID,
    property_id: UUID | None,
    project_id: UUID | None,
) -> None:
    """Give a locked opportunity one unscheduled job of each type that it does not have yet."""
    existing_types = session.scalars(
        select(Job.type).where(
            Job.opportunity_id == opportunity_id, Job.status != JobStatus.CANCELLED
        )
    ).all()
    for job_type in job_types:
        if job_type not in existing_types:
            session.add(
                Job(
                    type=job_type,
                    opportunity_id=opportunity_id,
                    client_id=client_id,
                    property_id=property_id,
                    project_id=project_id,
                )
            )
