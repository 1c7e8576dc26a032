from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from eavelight.accounts.access import Office, TeamMember
from eavelight.core.idempotency import Idempotency
from eavelight.core.pagination import Page
from eavelight.jobs import booking, conflicts, service
from eavelight.jobs.models import Job
from eavelight.jobs.schemas import (
    BookingCheck,
    DurationOut,
    DurationQuery,
    JobCreate,
    JobOut,
    JobQuery,
    JobUpdate,
    SavedJobOut,
    WarningsOut,
)

router = APIRouter(prefix="/jobs", tags=["jobs"])


def build_saved_job(session: Session, job: Job) -> SavedJobOut:
    saved_job = SavedJobOut.model_validate(job)
    saved_job.warnings = conflicts.find_warnings(session, job)
    return saved_job


@router.get("")
def list_jobs(context: TeamMember, query: Annotated[JobQuery, Query()]) -> Page[JobOut]:
    """List jobs by start time, unscheduled ones last, or with `date` in route order.

    Crew members get their assigned jobs.
    """
    return service.list_jobs(context.session, context.user, query)


@router.post("", status_code=201)
def create_job(context: Office, body: JobCreate, idempotency: Idempotency) -> SavedJobOut:
    """Create a job. Conflicts do not block it; they are returned as `warnings`."""
    session = context.session
    job = idempotency.create_once(session, Job, lambda: booking.create_job(session, body))
    return build_saved_job(session, job)


@router.get("/warnings")
def check_booking(context: Office, query: Annotated[BookingCheck, Query()]) -> WarningsOut:
    """Return the warnings that saving a job with these values would give."""
    return WarningsOut(warnings=conflicts.check_booking(context.session, query))


@router.get("/suggested-duration")
def suggest_job_duration(context: Office, query: Annotated[DurationQuery, Query()]) -> DurationOut:
    return service.suggest_job_duration(context.session, query)


@router.get("/{id}")
def get_job(context: TeamMember, id: UUID) -> JobOut:
    job = service.get_job(context.session, context.user, id)
    return service.JOB_PROJECTION.load(context.session, job.id)


@router.patch("/{id}")
def update_job(context: Office, id: UUID, body: JobUpdate) -> SavedJobOut:
    """Edit or move a job. A null `start` and `end` return it to the Unscheduled list."""
    return build_saved_job(context.session, booking.update_job(context.session, id, body))


@router.post("/{id}/cancel")
def cancel_job(context: Office, id: UUID) -> JobOut:
    return JobOut.model_validate(booking.cancel_job(context.session, id))


@router.post("/{id}/restore")
def restore_job(context: Office, id: UUID) -> JobOut:
    return JobOut.model_validate(booking.restore_job(context.session, id))
