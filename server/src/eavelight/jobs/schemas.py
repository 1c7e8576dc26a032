from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from eavelight.clients.schemas import ClientSummaryOut, PropertySummaryOut
from eavelight.core.pagination import PageQuery
from eavelight.core.schemas import CalendarDate, Omittable, PatchSchema, Schema, Text
from eavelight.crews.schemas import CrewSummaryOut
from eavelight.jobs.models import JobStatus, JobType

MAX_DURATION_MINUTES = 24 * 60


def validate_year(value: datetime) -> datetime:
    if not 2000 <= value.year < 2100:
        raise ValueError("Enter a date between 2000 and 2099")
    return value


WindowTime = Annotated[
    datetime,
    Field(description="Without an offset, a wall-clock time in the company's time zone."),
    AfterValidator(validate_year),
]
DurationMinutes = Annotated[int, Field(ge=1, le=MAX_DURATION_MINUTES)]


class JobFields(Schema):
    client_id: UUID
    property_id: UUID | None = None
    type: JobType = JobType.INSTALL
    start: WindowTime | None = None
    end: WindowTime | None = None
    crew_id: UUID | None = None
    earliest_date: CalendarDate | None = None
    latest_date: CalendarDate | None = None


class JobCreate(JobFields):
    project_id: UUID | None = None
    duration_minutes: DurationMinutes | None = Field(
        default=None, description="Defaults to the length of the window."
    )
    notes: Text = ""


class BookingCheck(JobFields):
    job_id: UUID | None = Field(default=None, description="The job to move, if it exists.")
    duration_minutes: DurationMinutes


class JobUpdate(PatchSchema):
    property_id: UUID | None = None
    type: Omittable[JobType] = None
    start: WindowTime | None = None
    end: WindowTime | None = None
    duration_minutes: Omittable[DurationMinutes] = None
    crew_id: UUID | None = None
    earliest_date: CalendarDate | None = None
    latest_date: CalendarDate | None = None
    notes: Omittable[Text] = None


class JobQuery(PageQuery):
    client_id: UUID | None = None
    opportunity_id: UUID | None = None
    date: CalendarDate | None = Field(default=None, description="A day in the company's time zone.")
    crew_id: UUID | None = None
    from_date: CalendarDate | None = Field(default=None, description="The first day to list.")
    to_date: CalendarDate | None = Field(default=None, description="The last day to list.")
    unscheduled: bool = False


class DurationQuery(Schema):
    type: JobType
    job_id: UUID | None = None
    crew_id: UUID | None = None


class DurationOut(Schema):
    duration_minutes: int
    footage: int | None


class WarningKind(StrEnum):
    CREW_DOUBLE_BOOKED = "crew_double_booked"
    MEMBER_DOUBLE_BOOKED = "member_double_booked"
    TAKEDOWN_BEFORE_INSTALL = "takedown_before_install"
    OVER_CAPACITY = "over_capacity"
    DAY_OFF = "day_off"
    OUTSIDE_CLIENT_DATES = "outside_client_dates"


class WarningOut(Schema):
    kind: WarningKind
    message: str
    job_id: UUID | None = Field(default=None, description="The other job.")


class WarningsOut(Schema):
    warnings: list[WarningOut]


class JobSummaryOut(Schema):
    id: UUID
    type: JobType
    status: JobStatus
    start: datetime | None
    end: datetime | None


class ProjectNumberOut(Schema):
    id: UUID
    number: int


class JobOut(JobSummaryOut):
    """Holds no prices, since crews read it."""

    client_id: UUID
    property_id: UUID | None
    project_id: UUID | None
    opportunity_id: UUID | None
    version: int
    season: int
    duration_minutes: int
    footage: int | None
    crew_id: UUID | None
    crew_ids: list[UUID]
    route_position: int | None
    earliest_date: date | None
    latest_date: date | None
    notes: str
    crew: CrewSummaryOut | None
    client: ClientSummaryOut
    property: PropertySummaryOut | None
    project: ProjectNumberOut | None


class SavedJobOut(JobOut):
    warnings: list[WarningOut] = Field(default_factory=list)
