from datetime import datetime
from uuid import UUID

from pydantic import Field

from eavelight.clients.schemas import ClientSummaryOut, PropertySummaryOut
from eavelight.core.pagination import PageQuery
from eavelight.core.schemas import CalendarDate, Schema
from eavelight.jobs.models import JobStatus, JobType


class JobQuery(PageQuery):
    client_id: UUID | None = None
    opportunity_id: UUID | None = None
    date: CalendarDate | None = Field(default=None, description="A day in the company's time zone.")
    unscheduled: bool = False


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
    crew_ids: list[UUID]
    client: ClientSummaryOut
    property: PropertySummaryOut | None
    project: ProjectNumberOut | None
