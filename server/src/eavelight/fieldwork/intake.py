"""What every queued write shares: access to its job, replays and changes made meanwhile."""

from collections.abc import Callable
from typing import TypeVar
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from eavelight.accounts.models import Role, User
from eavelight.core.errors import ConflictError
from eavelight.core.events import Event, queue_event
from eavelight.core.records import create_not_found_error, get_record, lock_record
from eavelight.fieldwork.models import FieldRecord, JobChange
from eavelight.fieldwork.schemas import FieldRecordCreate
from eavelight.jobs.models import Job, JobStatus

FieldRecordT = TypeVar("FieldRecordT", bound=FieldRecord)


def get_worked_job(session: Session, user: User, job_id: UUID) -> Job:
    """Return a job that `user` may record work on. Crew must be assigned to it, now or earlier."""
    job = get_record(session, Job, job_id)
    if user.role == Role.CREW and user.id not in job.crew_ids + job.former_crew_ids:
        raise create_not_found_error(Job)
    return job


def lock_worked_job(session: Session, user: User, job_id: UUID) -> Job:
    return get_worked_job(session, user, lock_record(session, Job, job_id).id)


def find_job_change(job: Job, user: User, body: FieldRecordCreate) -> JobChange | None:
    if job.status == JobStatus.CANCELLED:
        return JobChange.CANCELLED
    if user.role == Role.CREW and user.id not in job.crew_ids:
        return JobChange.REASSIGNED
    if body.job_start is not None and body.job_start != job.start:
        return JobChange.MOVED
    return None


def create_id_conflict_error() -> ConflictError:
    return ConflictError("This id belongs to another record.", code="id_conflict")


def record_once(
    session: Session,
    user: User,
    model: type[FieldRecordT],
    body: FieldRecordCreate,
    build: Callable[[Job, JobChange | None], FieldRecordT],
) -> FieldRecordT:
    """Insert the row that `build` returns, unless an earlier request with `body.id` did."""
    # The lock also makes a concurrent replay wait until the first request has committed.
    job = lock_worked_job(session, user, body.job_id)
    if earlier := session.get(model, body.id):
        if (earlier.user_id, earlier.job_id) != (user.id, job.id):
            raise create_id_conflict_error()
        return earlier

    job_change = find_job_change(job, user, body)
    record = build(job, job_change)
    record.id, record.job_id, record.user_id = body.id, job.id, user.id
    record.job_change = job_change
    session.add(record)
    try:
        session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        raise create_id_conflict_error() from error
    queue_event(session, Event(type="fieldwork", id=job.id, user_ids=tuple(job.crew_ids)))
    return record
