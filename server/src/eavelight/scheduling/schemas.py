from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from eavelight.core.pagination import PageQuery
from eavelight.core.schemas import CalendarDate, Schema
from eavelight.jobs.models import JobType
from eavelight.jobs.schemas import JobOut, JobSummaryOut, WarningOut, WindowTime


class ScheduleQuery(Schema):
    from_date: CalendarDate
    to_date: CalendarDate


class CalendarJobOut(JobSummaryOut):
    """A job with its position on the company's calendar."""

    version: int
    date: date
    start_minute: int = Field(description="Wall-clock minutes after the midnight of `date`.")
    end_minute: int = Field(description="Above 1440 if the window ends on a later day.")
    duration_minutes: int
    crew_id: UUID | None
    client_id: UUID
    client_name: str
    property_id: UUID | None
    address: str | None
    earliest_date: CalendarDate | None
    latest_date: CalendarDate | None


class ScheduleOut(Schema):
    jobs: list[CalendarJobOut]
    unscheduled_count: int


class UnscheduledQuery(PageQuery):
    type: JobType | None = None
    later_season: bool = Field(
        default=False, description="List the jobs that were sold for a later year instead."
    )


class DepositStatus(StrEnum):
    PAID = "paid"
    UNPAID = "unpaid"


class UnscheduledJobOut(JobOut):
    deposit_status: DepositStatus | None = Field(
        default=None, description="Null if no deposit was asked for."
    )


class RainDayQuery(Schema):
    date: CalendarDate
    crew_id: UUID | None = Field(default=None, description="Defaults to every crew.")
    to_date: CalendarDate | None = Field(
        default=None,
        description="The day to move the jobs to. Without it, the following days are pushed along.",
    )


class BatchRequest(Schema):
    job_ids: Annotated[list[UUID], Field(min_length=1, max_length=200)]
    crew_id: UUID
    date: CalendarDate = Field(description="The first day to fill.")


class Move(Schema):
    job_id: UUID
    version: int
    start: WindowTime
    end: WindowTime
    crew_id: UUID | None
    route_position: Annotated[int, Field(ge=0, le=10_000)] | None = None


class MoveOut(Move):
    type: JobType
    client_name: str
    previous_start: datetime | None
    warnings: list[WarningOut]


class MovesIn(Schema):
    moves: Annotated[list[Move], Field(min_length=1, max_length=2_000)]


class MovesOut(Schema):
    moves: list[MoveOut]
    sends_emails: bool
