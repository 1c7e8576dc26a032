from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from eavelight.core.background import BackgroundTask, TaskStatus
from eavelight.core.events import Event
from eavelight.core.models import create_enum_check, create_reference


class RouteOptimization(BackgroundTask):
    """One run of the solver on a crew's day. The saved order is the jobs' `route_position`."""

    __tablename__ = "route_optimizations"
    __table_args__ = (
        create_reference("crew_id", "crews"),
        create_enum_check("status", TaskStatus),
    )

    date: Mapped[date]
    crew_id: Mapped[UUID]
    job_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    drive_minutes: Mapped[int | None]
    saved_minutes: Mapped[int | None]
    skipped: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)

    def describe_change(self) -> Event | None:
        is_pending = self.status == TaskStatus.PENDING
        return None if is_pending else Event(type="routeOptimization", id=self.id)
