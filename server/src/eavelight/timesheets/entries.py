"""Time entries as the office sees them: with their minutes, job and review state."""

from datetime import UTC, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select
from sqlalchemy.orm import Session, joinedload

from eavelight.core.clock import get_now
from eavelight.core.pagination import PageQuery, RecordPage, paginate
from eavelight.core.records import get_record
from eavelight.fieldwork.models import ReviewFlag, TimeEntry
from eavelight.jobs.models import Job
from eavelight.jobs.windows import count_minutes
from eavelight.timesheets.models import TimeEntryAudit
from eavelight.timesheets.schemas import JobTimeEntryOut, TimesheetEntryDetailOut, TimesheetEntryOut

# An entry that stays open longer is a forgotten clock-out. The app uses the same limit.
MAX_SHIFT = timedelta(hours=16)


def is_forgotten(entry: TimeEntry) -> bool:
    is_stale = ReviewFlag.LEFT_OPEN in entry.flags or entry.clock_in < get_now() - MAX_SHIFT
    return entry.clock_out is None and is_stale


def match_awaiting_review() -> ColumnElement[bool]:
    is_overlong = and_(TimeEntry.clock_out.is_(None), TimeEntry.clock_in < get_now() - MAX_SHIFT)
    return or_(TimeEntry.needs_review, is_overlong)


def count_worked_minutes(entry: TimeEntry) -> int | None:
    if entry.clock_out is None:
        return None
    # Subtracting datetimes of one zone would give wall-clock time, not elapsed time.
    return count_minutes(entry.clock_in.astimezone(UTC), entry.clock_out.astimezone(UTC))


def select_entries() -> Select[TimeEntry]:
    load_job = joinedload(TimeEntry.job).options(joinedload(Job.client), joinedload(Job.property))
    return select(TimeEntry).options(load_job)


def describe_entry(entry: TimeEntry) -> TimesheetEntryOut:
    return TimesheetEntryOut(
        **dict(JobTimeEntryOut.model_validate(entry)),
        minutes=count_worked_minutes(entry),
        is_forgotten=is_forgotten(entry),
    )


def list_reviews(session: Session, query: PageQuery) -> RecordPage[TimesheetEntryOut]:
    statement = select_entries().where(match_awaiting_review())
    page = paginate(session, statement, query, [TimeEntry.clock_in, TimeEntry.id])
    return RecordPage([describe_entry(entry) for entry in page.items], page.next_cursor)


def get_entry_detail(session: Session, entry_id: UUID) -> TimesheetEntryDetailOut:
    entry = describe_entry(get_record(session, TimeEntry, entry_id))
    audits = session.scalars(
        select(TimeEntryAudit).filter_by(time_entry_id=entry_id).order_by(TimeEntryAudit.created_at)
    ).all()
    return TimesheetEntryDetailOut.model_validate({**dict(entry), "audits": audits})
