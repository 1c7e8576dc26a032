"""Clocking in and out, and the flags that send an entry to review."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from eavelight.accounts.models import Role, User
from eavelight.clients.models import Property
from eavelight.clients.property_service import check_coordinates, update_property
from eavelight.clients.schemas import PropertyUpdate
from eavelight.core.clock import get_now
from eavelight.core.distance import calculate_distance_meters
from eavelight.core.errors import ConflictError, InvalidFieldError
from eavelight.core.pagination import RecordPage, paginate
from eavelight.core.records import apply_changes, create_not_found_error, get_record, lock_record
from eavelight.fieldwork.intake import record_once
from eavelight.fieldwork.models import JobChange, ReviewFlag, TimeEntry
from eavelight.fieldwork.schemas import ClockOutCreate, TimeEntryCreate, TimeEntryQuery
from eavelight.jobs.booking import change_job
from eavelight.jobs.models import Job, JobStatus

MAX_DISTANCE_METERS = 300
MAX_CLOCK_SKEW = timedelta(minutes=10)

REASON_REQUIRED_MESSAGES = {
    ReviewFlag.TOO_FAR: f"You're more than {MAX_DISTANCE_METERS} m from the job. Add a reason.",
    ReviewFlag.NO_LOCATION: "Your location wasn't available. Add a reason.",
    ReviewFlag.NO_PIN: "This property has no map pin yet. Add a reason.",
}


def select_visible_entries(user: User) -> Select[TimeEntry]:
    statement = select(TimeEntry)
    return statement.filter_by(user_id=user.id) if user.role == Role.CREW else statement


def list_time_entries(session: Session, user: User, query: TimeEntryQuery) -> RecordPage[TimeEntry]:
    filters = query.get_filters("job_id", "user_id", "needs_review")
    statement = select_visible_entries(user).filter_by(**filters)
    return paginate(session, statement, query, [TimeEntry.clock_in, TimeEntry.id], descending=True)


def measure_distance(body: TimeEntryCreate, property_: Property | None) -> int | None:
    if property_ is None or property_.lat is None or property_.lng is None:
        return None
    if body.lat is None or body.lng is None:
        return None
    return round(calculate_distance_meters((body.lat, body.lng), (property_.lat, property_.lng)))


def find_location_flag(entry: TimeEntry) -> ReviewFlag | None:
    if entry.lat is None:
        return ReviewFlag.NO_LOCATION
    if entry.distance_meters is None:
        return ReviewFlag.NO_PIN
    return ReviewFlag.TOO_FAR if entry.distance_meters > MAX_DISTANCE_METERS else None


def build_time_entry(body: TimeEntryCreate, job: Job, job_change: JobChange | None) -> TimeEntry:
    check_coordinates(body.lat, body.lng)
    entry = TimeEntry(
        **body.model_dump(include={"clock_in", "lat", "lng", "accuracy_meters"}),
        distance_meters=measure_distance(body, job.property),
        reason=body.reason or "",
        flags=[],
    )
    if flag := find_location_flag(entry):
        if not entry.reason:
            message = REASON_REQUIRED_MESSAGES[flag]
            raise InvalidFieldError("reason", message, code="reason_required")
        entry.add_flag(flag)
    if job_change:
        entry.add_flag(ReviewFlag.JOB_CHANGED)
    if body.clock_in > get_now() + MAX_CLOCK_SKEW:
        entry.add_flag(ReviewFlag.FUTURE_TIME)
    return entry


def flag_open_entries(session: Session, user: User, body: TimeEntryCreate) -> None:
    statement = select(TimeEntry).filter_by(user_id=user.id, clock_out=None)
    earlier_entries = statement.where(TimeEntry.clock_in <= body.clock_in).order_by(TimeEntry.id)
    for entry in session.scalars(earlier_entries.with_for_update(of=TimeEntry, key_share=True)):
        entry.add_flag(ReviewFlag.LEFT_OPEN)


def has_hours_between(session: Session, user: User, start: datetime, end: datetime) -> bool:
    """Return whether a finished entry of `user` overlaps the period from `start` to `end`."""
    statement = select(TimeEntry.id).where(
        TimeEntry.user_id == user.id, TimeEntry.clock_in < end, TimeEntry.clock_out > start
    )
    return session.scalar(statement.limit(1)) is not None


def clock_in(session: Session, user: User, body: TimeEntryCreate) -> TimeEntry:
    def start_work(job: Job, job_change: JobChange | None) -> TimeEntry:
        entry = build_time_entry(body, job, job_change)
        flag_open_entries(session, user, body)
        if job.status == JobStatus.SCHEDULED and job.start and not job_change:
            change_job(session, job, {"status": JobStatus.IN_PROGRESS})
        return entry

    return record_once(session, user, TimeEntry, body, start_work)


def clock_out(session: Session, user: User, entry_id: UUID, body: ClockOutCreate) -> TimeEntry:
    entry = lock_record(session, TimeEntry, entry_id)
    if entry.user_id != user.id:
        raise create_not_found_error(TimeEntry)
    if entry.device_clock_out is not None:
        return entry

    changes = {"device_clock_out": body.clock_out, "clock_out_received_at": get_now()}
    if entry.clock_out is not None:
        entry.add_flag(ReviewFlag.LATE_CLOCK_OUT)
    elif body.clock_out < entry.clock_in:
        raise InvalidFieldError("clockOut", "The clock-out time is before the clock-in time")
    else:
        changes["clock_out"] = body.clock_out
        if has_hours_between(session, user, entry.clock_in, body.clock_out):
            entry.add_flag(ReviewFlag.OVERLAP)
    if body.clock_out > get_now() + MAX_CLOCK_SKEW:
        entry.add_flag(ReviewFlag.FUTURE_TIME)
    apply_changes(entry, changes)
    return entry


def confirm_pin(session: Session, entry_id: UUID) -> TimeEntry:
    """Give the job's property the coordinates of a clock-in, unless it has other ones."""
    entry = get_record(session, TimeEntry, entry_id)
    property_ = entry.job.property
    if property_ is None or entry.lat is None:
        raise ConflictError("This clock-in has no location to use as a pin.", code="no_location")
    if (property_.lat, property_.lng) not in ((None, None), (entry.lat, entry.lng)):
        raise ConflictError("This property already has a map pin.", code="pin_exists")
    pin = PropertyUpdate(lat=entry.lat, lng=entry.lng, version=property_.version)
    update_property(session, property_.id, pin)

    entry = lock_record(session, TimeEntry, entry_id)
    if entry.flags == [ReviewFlag.NO_PIN]:
        apply_changes(entry, {"needs_review": False})
    return entry
