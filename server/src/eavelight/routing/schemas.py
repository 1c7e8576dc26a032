from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from eavelight.core.background import BackgroundTaskOut
from eavelight.core.schemas import CalendarDate, Schema
from eavelight.jobs.models import JobStatus, JobType
from eavelight.routing.driving import Coordinates


class RouteKey(Schema):
    date: CalendarDate
    crew_id: UUID


class RouteUpdate(RouteKey):
    job_ids: list[UUID] = Field(max_length=1_000, description="The stops, in their new order.")


class RouteJobOut(Schema):
    job_id: UUID
    type: JobType
    client_id: UUID
    client_name: str
    property_id: UUID | None
    address: str | None


class StopOut(RouteJobOut):
    status: JobStatus
    location: Coordinates | None
    window_start: datetime
    window_end: datetime
    arrival: datetime = Field(description="When the work starts.")
    duration_minutes: int
    drive_minutes: int = Field(description="From the previous stop.")
    late_minutes: int = Field(description="How long the work runs past its window.")


class SkipReason(StrEnum):
    NO_COORDINATES = "no_coordinates"
    WINDOW_CONFLICT = "window_conflict"
    OUTSIDE_DATES = "outside_dates"
    INSTALL_UNSCHEDULED = "install_unscheduled"
    TOO_LONG = "too_long"
    NO_CAPACITY = "no_capacity"
    JOB_LIMIT = "job_limit"


class SkippedJobOut(RouteJobOut):
    reason: SkipReason
    message: str


class TimetableOut(Schema):
    date: date
    crew_id: UUID
    base: Coordinates | None = Field(description="Where the crew starts and ends.")
    stops: list[StopOut]
    drive_minutes: int
    return_drive_minutes: int
    departure: datetime | None
    finish: datetime | None = Field(description="When the crew is back.")
    overtime_minutes: int


class RouteOut(TimetableOut):
    job_ids: list[UUID]
    skipped: list[SkippedJobOut]


class RouteOptimizationOut(BackgroundTaskOut):
    date: date
    crew_id: UUID
    job_ids: list[UUID]
    drive_minutes: int | None
    saved_minutes: int | None = Field(description="Negative if meeting the windows adds driving.")
    skipped: list[SkippedJobOut]
