from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from eavelight.clients.schemas import ClientSummaryOut, PropertySummaryOut
from eavelight.core.schemas import CalendarDate, Name, Omittable, PatchSchema, Schema
from eavelight.fieldwork.schemas import TimeEntryOut, WorkerOut
from eavelight.jobs.models import JobType
from eavelight.jobs.schemas import WindowTime
from eavelight.timesheets.models import AuditKind


class TimesheetQuery(Schema):
    date: CalendarDate | None = Field(default=None, description="A day of the week; default today.")


class CorrectionCreate(PatchSchema):
    clock_in: Omittable[WindowTime] = None
    clock_out: Omittable[WindowTime] = None
    reason: Name


class TimesheetEntryCreate(Schema):
    user_id: UUID
    job_id: UUID
    clock_in: WindowTime
    clock_out: WindowTime
    reason: Name


class WorkedJobOut(Schema):
    id: UUID
    type: JobType
    client: ClientSummaryOut
    property: PropertySummaryOut | None


class JobTimeEntryOut(TimeEntryOut):
    job: WorkedJobOut


class TimesheetEntryOut(JobTimeEntryOut):
    minutes: int | None = Field(description="Null until the entry has a clock-out.")
    is_forgotten: bool = Field(description="Whether the entry is open but no longer running.")


class AuditOut(Schema):
    id: UUID
    kind: AuditKind
    user: WorkerOut
    previous_clock_in: datetime | None
    previous_clock_out: datetime | None
    clock_in: datetime
    clock_out: datetime | None
    reason: str
    created_at: datetime


class TimesheetEntryDetailOut(TimesheetEntryOut):
    audits: list[AuditOut]


class PersonHoursOut(Schema):
    user: WorkerOut
    minutes: int
    daily_minutes: list[int] = Field(description="From Sunday to Saturday.")


class JobHoursOut(Schema):
    job: WorkedJobOut
    minutes: int


class TimesheetOut(Schema):
    week_start: date
    minutes: int
    people: list[PersonHoursOut]
    jobs: list[JobHoursOut]
    entries: list[TimesheetEntryOut]
