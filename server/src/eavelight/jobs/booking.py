"""Every write to a job's schedule, with its timeline entry, live events and client email."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session, selectinload

from eavelight.clients.models import Client
from eavelight.clients.property_service import check_property_owner
from eavelight.companies.service import get_company
from eavelight.core.clock import get_now
from eavelight.core.errors import ConflictError, InvalidFieldError
from eavelight.core.events import queue_event
from eavelight.core.outbox import Queue, enqueue_task
from eavelight.core.records import add_record, apply_changes, get_record, lock_record, reload_record
from eavelight.core.season import get_visit_season
from eavelight.crews.service import get_active_crew
from eavelight.jobs.durations import DEFAULT_DURATION_MINUTES
from eavelight.jobs.models import Job, JobStatus, JobType
from eavelight.jobs.schemas import MAX_DURATION_MINUTES, JobCreate, JobUpdate
from eavelight.jobs.windows import convert_to_instant, count_minutes
from eavelight.projects.service import resolve_project
from eavelight.timeline.models import ActivityKind
from eavelight.timeline.recording import record_activity

SEND_VISIT_UPDATE = "send_visit_update"


@dataclass(frozen=True)
class Booking:
    """The values of a job whose change is announced."""

    start: datetime | None = None
    end: datetime | None = None
    crew_id: UUID | None = None
    is_cancelled: bool = False


def get_booking(job: Job) -> Booking:
    return Booking(job.start, job.end, job.crew_id, job.status == JobStatus.CANCELLED)


def get_activity_kind(previous: Booking, current: Booking) -> ActivityKind | None:
    if current.is_cancelled:
        return None if previous.is_cancelled else ActivityKind.JOB_CANCELLED
    if current.start is None:
        return ActivityKind.JOB_UNSCHEDULED if previous.start else None
    if previous.start is None or previous.is_cancelled:
        return ActivityKind.JOB_SCHEDULED
    if (previous.start, previous.end) != (current.start, current.end):
        return ActivityKind.JOB_RESCHEDULED
    return ActivityKind.JOB_REASSIGNED if previous.crew_id != current.crew_id else None


def announce_change(session: Session, job: Job, previous: Booking) -> None:
    kind = get_activity_kind(previous, get_booking(job))
    if kind is None:
        return
    details = {"job_type": job.type.value}
    if job.start:
        details["start"] = job.start.isoformat()
    record_activity(session, kind, job.client_id, job.id, **details)
    if kind != ActivityKind.JOB_REASSIGNED and get_company(session).send_visit_emails:
        enqueue_task(session, SEND_VISIT_UPDATE, job.id, Queue.MAIL)


def check_window(start: datetime | None, end: datetime | None) -> None:
    if (start is None) != (end is None):
        raise InvalidFieldError("start" if start is None else "end", "Give a start and an end time")
    if start and end and end <= start:
        raise InvalidFieldError("end", "The window must end after it starts")


def check_job(job: Job) -> None:
    check_window(job.start, job.end)
    if job.earliest_date and job.latest_date and job.latest_date < job.earliest_date:
        raise InvalidFieldError("latestDate", "The latest date is before the earliest date")


def resolve_changes(session: Session, changes: Mapping[str, Any]) -> dict[str, Any]:
    """Return `changes` with `start` and `end` in UTC and with the members of `crew_id`."""
    resolved = dict(changes)
    for name in ("start", "end"):
        if changes.get(name):
            resolved[name] = convert_to_instant(changes[name], get_company(session).time_zone)
    if "crew_id" in changes:
        crew_id = changes["crew_id"]
        resolved["crew_ids"] = list(get_active_crew(session, crew_id).member_ids) if crew_id else []
    return resolved


def update_season(session: Session, job: Job) -> None:
    if job.opportunity_id is None:
        job.season = get_visit_season(
            job.start or get_now(),
            get_company(session).time_zone,
            is_takedown=job.type == JobType.TAKEDOWN,
        )


def lock_jobs(session: Session, *conditions: ColumnElement[bool]) -> Sequence[Job]:
    """Lock the matching jobs in id order, so that concurrent batches cannot deadlock."""
    session.flush()
    return session.scalars(
        select(Job)
        .where(*conditions)
        .options(selectinload(Job.client), selectinload(Job.property), selectinload(Job.crew))
        .order_by(Job.id)
        .with_for_update(of=Job, key_share=True)
        .execution_options(populate_existing=True)
    ).all()


def change_job(
    session: Session, job: Job, changes: Mapping[str, Any], loaded_version: int | None = None
) -> None:
    """Set the columns in `changes` on a locked `job`, and tell everyone concerned.

    `crew_id` also sets `crew_ids`. A job that changes its window or crew loses its
    `route_position`, unless `changes` holds one.
    """
    previous = get_booking(job)
    # Members who are taken off the job are not in the event of the changed row.
    queue_event(session, job.describe_change())
    known_member_ids = {*job.crew_ids, *job.former_crew_ids}
    apply_changes(job, resolve_changes(session, changes), loaded_version)
    job.former_crew_ids = sorted(known_member_ids - set(job.crew_ids))
    check_job(job)
    if job.start:
        update_season(session, job)

    if get_booking(job) != previous and "route_position" not in changes:
        job.route_position = None
    announce_change(session, job, previous)


def create_job(session: Session, body: JobCreate) -> Job:
    get_record(session, Client, body.client_id)
    check_property_owner(session, body.property_id, body.client_id)
    resolve_project(session, body.client_id, body.project_id, project_type_id=None)
    job = Job(**resolve_changes(session, body.model_dump()))
    check_job(job)
    update_season(session, job)
    if body.duration_minutes is None:
        job.duration_minutes = DEFAULT_DURATION_MINUTES[job.type]
        if job.start and job.end:
            window_minutes = count_minutes(job.start, job.end)
            job.duration_minutes = max(1, min(window_minutes, MAX_DURATION_MINUTES))
    announce_change(session, add_record(session, job), Booking())
    return job


def check_movable(job: Job) -> None:
    if job.status == JobStatus.DONE:
        raise ConflictError("This job is done, so it can't be changed.", code="job_done")


def update_job(session: Session, job_id: UUID, body: JobUpdate) -> Job:
    job = lock_record(session, Job, job_id)
    changes = body.get_changes()
    if changes.keys() - {"notes"}:
        check_movable(job)
    if job.status == JobStatus.IN_PROGRESS and changes.get("start", job.start) is None:
        raise ConflictError("This job has started, so it needs a date.", code="job_started")
    check_property_owner(session, body.property_id, job.client_id)
    change_job(session, job, changes, body.version)
    return reload_record(session, job)


def cancel_job(session: Session, job_id: UUID) -> Job:
    job = lock_record(session, Job, job_id)
    check_movable(job)
    change_job(session, job, {"status": JobStatus.CANCELLED, "route_position": None})
    return job


def restore_job(session: Session, job_id: UUID) -> Job:
    """Return a cancelled job to the Unscheduled list, since its old window may be taken."""
    job = lock_record(session, Job, job_id)
    if job.status == JobStatus.CANCELLED:
        changes = {"status": JobStatus.SCHEDULED, "start": None, "end": None, "crew_id": None}
        change_job(session, job, changes)
    return reload_record(session, job)
