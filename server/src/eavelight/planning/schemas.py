from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from eavelight.core.background import BackgroundTaskOut
from eavelight.core.schemas import CalendarDate, Schema
from eavelight.jobs.models import JobType
from eavelight.routing.schemas import SkippedJobOut, TimetableOut


class SeasonPlanCreate(Schema):
    job_type: Literal["install", "takedown"]
    from_date: CalendarDate
    to_date: CalendarDate
    crew_ids: Annotated[
        list[UUID],
        Field(min_length=1, max_length=20),
        AfterValidator(lambda ids: list(dict.fromkeys(ids))),
    ]


class PlannedDayOut(TimetableOut):
    new_job_ids: list[UUID] = Field(description="The other stops are already booked.")


class SeasonPlanOut(BackgroundTaskOut):
    job_type: JobType
    from_date: date
    to_date: date
    crew_ids: list[UUID]
    days: list[PlannedDayOut] = Field(description="Each crew's days that get a new job.")
    skipped: list[SkippedJobOut]
    applied_at: datetime | None
