"""An admin's additions, corrections and approvals. Each appends to the entry's audit trail."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from eavelight.accounts.models import Role, User
from eavelight.companies.service import get_company
from eavelight.core.clock import get_now
from eavelight.core.errors import ConflictError, InvalidFieldError
from eavelight.core.records import add_record, apply_changes, get_record, lock_record
from eavelight.fieldwork.clocking import has_hours_between
from eavelight.fieldwork.models import TimeEntry
from eavelight.jobs.models import Job
from eavelight.jobs.windows import convert_to_instant
from eavelight.timesheets.entries import is_forgotten
from eavelight.timesheets.models import AuditKind, TimeEntryAudit
from eavelight.timesheets.schemas import CorrectionCreate, TimesheetEntryCreate

MAX_CORRECTED_DURATION = timedelta(hours=24)
FUTURE_TIME_MESSAGE = "Choose a time that has already passed"
TIME_ORDER_MESSAGE = "The clock-out must be after the clock-in"


def check_times(clock_in: datetime, clock_out: datetime | None) -> None:
    if clock_in > get_now():
        raise InvalidFieldError("clockIn", FUTURE_TIME_MESSAGE)
    if clock_out is None:
        return
    if clock_out < clock_in:
        raise InvalidFieldError("clockOut", TIME_ORDER_MESSAGE)
    if clock_out > get_now():
        raise InvalidFieldError("clockOut", FUTURE_TIME_MESSAGE)
    if clock_out - clock_in > MAX_CORRECTED_DURATION:
        raise InvalidFieldError("clockOut", "An entry can be at most 24 hours long")


def build_audit(entry: TimeEntry, admin: User, kind: AuditKind, reason: str) -> TimeEntryAudit:
    """Return an audit row whose previous and new times are both the entry's current ones."""
    return TimeEntryAudit(
        time_entry_id=entry.id,
        user_id=admin.id,
        kind=kind,
        previous_clock_in=entry.clock_in,
        previous_clock_out=entry.clock_out,
        clock_in=entry.clock_in,
        clock_out=entry.clock_out,
        reason=reason,
    )


def check_no_overlap(session: Session, user: User, clock_in: datetime, clock_out: datetime) -> None:
    if has_hours_between(session, user, clock_in, clock_out):
        raise InvalidFieldError("clockIn", f"{user.name} already has hours at this time")


def add_entry(session: Session, admin: User, body: TimesheetEntryCreate) -> TimeEntry:
    """Record a complete entry for which no device sent a clock-in."""
    time_zone = get_company(session).time_zone
    job = get_record(session, Job, body.job_id)
    # The lock makes concurrent additions for one user check for overlap in turn.
    user = lock_record(session, User, body.user_id)
    if user.role == Role.CLIENT:
        raise InvalidFieldError("userId", "Choose a member of your staff")
    clock_in = convert_to_instant(body.clock_in, time_zone)
    clock_out = convert_to_instant(body.clock_out, time_zone)
    if clock_out == clock_in:
        raise InvalidFieldError("clockOut", TIME_ORDER_MESSAGE)
    check_times(clock_in, clock_out)
    check_no_overlap(session, user, clock_in, clock_out)

    entry = add_record(
        session, TimeEntry(job_id=job.id, user_id=user.id, clock_in=clock_in, clock_out=clock_out)
    )
    audit = build_audit(entry, admin, AuditKind.ADDITION, body.reason)
    audit.previous_clock_in = audit.previous_clock_out = None
    add_record(session, audit)
    return entry


def correct_entry(
    session: Session, admin: User, entry_id: UUID, body: CorrectionCreate
) -> TimeEntryAudit:
    """Set the given times. This also ends the entry's review, unless it is left open."""
    time_zone = get_company(session).time_zone
    entry = lock_record(session, TimeEntry, entry_id)
    audit = build_audit(entry, admin, AuditKind.CORRECTION, body.reason)
    times = {
        name: convert_to_instant(time, time_zone)
        for name, time in body.get_changes("reason").items()
    }
    if not times:
        raise InvalidFieldError("clockOut", "Change the clock-in or the clock-out")
    check_times(times.get("clock_in", entry.clock_in), times.get("clock_out", entry.clock_out))

    apply_changes(entry, times, body.version)
    entry.needs_review = is_forgotten(entry)
    audit.clock_in, audit.clock_out = entry.clock_in, entry.clock_out
    return add_record(session, audit)


def approve_entry(session: Session, admin: User, entry_id: UUID) -> None:
    """End the entry's review with its times unchanged. A repeated approval changes nothing."""
    entry = lock_record(session, TimeEntry, entry_id)
    if is_forgotten(entry):
        raise ConflictError("This entry has no clock-out. Add one first.", code="no_clock_out")
    if entry.needs_review:
        apply_changes(entry, {"needs_review": False})
        add_record(session, build_audit(entry, admin, AuditKind.APPROVAL, reason=""))
