from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from eavelight.clients.models import Client, Property
from eavelight.core.clock import get_now
from eavelight.core.events import Event
from eavelight.core.models import (
    CentsColumn,
    CompanyRecord,
    create_company_key,
    create_enum_check,
    create_reference,
)


class Stage(StrEnum):
    NEW = "new"
    CONTACTED = "contacted"
    ESTIMATE_SENT = "estimate_sent"
    WON = "won"
    LOST = "lost"


class Opportunity(CompanyRecord):
    __tablename__ = "opportunities"
    __table_args__ = (
        create_company_key(),
        create_reference("client_id", "clients", "CASCADE"),
        create_reference("property_id", "properties"),
        create_enum_check("stage", Stage),
        Index(None, "company_id", "stage", "stage_changed_at", "id"),
    )

    client_id: Mapped[UUID] = mapped_column(index=True)
    property_id: Mapped[UUID | None] = mapped_column(index=True)
    stage: Mapped[Stage] = mapped_column(default=Stage.NEW)
    value: Mapped[CentsColumn] = mapped_column(default=0)
    stage_changed_at: Mapped[datetime] = mapped_column(default=get_now)
    updated_at: Mapped[datetime] = mapped_column(default=get_now, onupdate=get_now)

    client: Mapped[Client] = relationship(viewonly=True)
    property: Mapped[Property | None] = relationship(viewonly=True)

    def describe_change(self) -> Event:
        return Event(type="opportunity", id=self.id)
