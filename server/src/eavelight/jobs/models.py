from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, Index, Uuid, func, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from eavelight.clients.models import Client, Property
from eavelight.core.events import Event
from eavelight.core.models import (
    CompanyRecord,
    Versioned,
    create_company_key,
    create_enum_check,
    create_reference,
)
from eavelight.core.season import SeasonColumn
from eavelight.crews.models import Crew
from eavelight.projects.models import Project

LAST_POSITION = 2**31 - 1


class JobType(StrEnum):
    INSTALL = "install"
    TAKEDOWN = "takedown"
    SERVICE = "service"


class JobStatus(StrEnum):
    SCHEDULED = "scheduled"
    IN_PROGRESS = "in_progress"
    DONE = "done"
    CANCELLED = "cancelled"


OPEN_STATUSES = (JobStatus.SCHEDULED, JobStatus.IN_PROGRESS)


class Job(Versioned, CompanyRecord):
    """A visit to a property. Write to it through `booking.change_job`.

    The work takes `duration_minutes` within the window from `start` to `end`. A job without a
    window is unscheduled.
    """

    __tablename__ = "jobs"
    __table_args__ = (
        create_company_key(),
        create_reference("client_id", "clients", "CASCADE"),
        create_reference("property_id", "properties"),
        create_reference("project_id", "projects"),
        create_reference("opportunity_id", "opportunities"),
        create_reference("crew_id", "crews"),
        create_enum_check("type", JobType),
        create_enum_check("status", JobStatus),
        CheckConstraint('(start IS NULL) = ("end" IS NULL) AND start < "end"', name="window"),
        Index(None, "company_id", "start"),
        Index(None, "company_id", "end"),
        Index(None, "company_id", "sort_time", "created_at", "id"),
        Index(None, "crew_id", "start"),
        Index("ix_jobs_in_progress", "company_id", postgresql_where=text("status = 'in_progress'")),
        Index(
            "ix_jobs_unscheduled",
            "company_id",
            "sort_deadline",
            "created_at",
            "id",
            postgresql_where=text("start IS NULL AND status = 'scheduled'"),
        ),
        Index(None, "company_id", "season"),
    )

    client_id: Mapped[UUID] = mapped_column(index=True)
    property_id: Mapped[UUID | None] = mapped_column(index=True)
    project_id: Mapped[UUID | None] = mapped_column(index=True)
    opportunity_id: Mapped[UUID | None] = mapped_column(index=True)
    type: Mapped[JobType]
    # The approved estimate's season. A job without an opportunity takes that of its date.
    season: Mapped[SeasonColumn]
    status: Mapped[JobStatus] = mapped_column(default=JobStatus.SCHEDULED)
    start: Mapped[datetime | None]
    end: Mapped[datetime | None]
    duration_minutes: Mapped[int] = mapped_column(default=120)
    # Feet of lights on the approved estimate.
    footage: Mapped[int | None]
    crew_id: Mapped[UUID | None]
    # The user ids of the crew's members.
    crew_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # Users who were taken off the job. Work that their devices had queued is still accepted.
    former_crew_ids: Mapped[list[UUID]] = mapped_column(
        ARRAY(Uuid), default=list, server_default="{}"
    )
    # The job's index in its crew's day. Null until that day's route is ordered.
    route_position: Mapped[int | None] = mapped_column()
    # The range of days that the client asked for.
    earliest_date: Mapped[date | None]
    latest_date: Mapped[date | None]
    notes: Mapped[str] = mapped_column(default="")
    # The window and the reminder day that the client was last emailed; they prevent repeats.
    emailed_start: Mapped[datetime | None]
    emailed_end: Mapped[datetime | None]
    reminded_date: Mapped[date | None]
    # Stored, since row-level security keeps a comparison with COALESCE from using an index.
    sort_time: Mapped[datetime] = mapped_column(
        Computed("coalesce(start, '9999-01-01 00:00+00')", persisted=True)
    )
    sort_deadline: Mapped[date] = mapped_column(
        Computed("coalesce(latest_date, '9999-12-31')", persisted=True)
    )
    sort_position: Mapped[int] = column_property(func.coalesce(route_position, LAST_POSITION))

    client: Mapped[Client] = relationship(viewonly=True)
    property: Mapped[Property | None] = relationship(viewonly=True)
    project: Mapped[Project | None] = relationship(viewonly=True)
    crew: Mapped[Crew | None] = relationship(viewonly=True)

    def describe_change(self) -> Event:
        return Event(
            type="job", id=self.id, client_id=self.client_id, user_ids=tuple(self.crew_ids)
        )
