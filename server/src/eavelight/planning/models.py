from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from eavelight.core.background import BackgroundTask, TaskStatus
from eavelight.core.events import Event
from eavelight.core.models import create_enum_check
from eavelight.jobs.models import JobType


class SeasonPlan(BackgroundTask):
    """Proposed days and routes for unscheduled jobs. No job changes until it is applied."""

    __tablename__ = "season_plans"
    __table_args__ = (
        create_enum_check("status", TaskStatus),
        create_enum_check("job_type", JobType),
    )

    job_type: Mapped[JobType]
    from_date: Mapped[date]
    to_date: Mapped[date]
    crew_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    days: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    skipped: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    # Hashes of what `days` relies on. See `fingerprints.py`.
    fingerprints: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    applied_at: Mapped[datetime | None]

    def describe_change(self) -> Event | None:
        return None if self.status == TaskStatus.PENDING else Event(type="seasonPlan", id=self.id)
