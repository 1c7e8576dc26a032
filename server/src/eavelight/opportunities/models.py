from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from eavelight.accounts.models import User
from eavelight.clients.models import Client, Property
from eavelight.core.clock import get_now
from eavelight.core.events import Event
from eavelight.core.models import (
    CentsColumn,
    CompanyRecord,
    Versioned,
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


CLOSED_STAGES = (Stage.WON, Stage.LOST)


class LeadSource(StrEnum):
    REFERRAL = "referral"
    RETURNING = "returning"
    WEBSITE = "website"
    SOCIAL = "social"
    YARD_SIGN = "yard_sign"
    DOOR_HANGER = "door_hanger"
    ADVERTISING = "advertising"
    OTHER = "other"


class StageChange(CompanyRecord):
    """An entry of an opportunity's append-only history: the stage entered at `created_at`."""

    __tablename__ = "stage_changes"
    __table_args__ = (
        create_reference("opportunity_id", "opportunities", "CASCADE"),
        create_reference("user_id", "users"),
        create_enum_check("stage", Stage),
    )

    opportunity_id: Mapped[UUID] = mapped_column(index=True)
    stage: Mapped[Stage]
    lost_reason: Mapped[str]
    # Null when the change followed an estimate.
    user_id: Mapped[UUID | None] = mapped_column(index=True)

    user: Mapped[User | None] = relationship(viewonly=True, lazy="joined")


class Opportunity(Versioned, CompanyRecord):
    __tablename__ = "opportunities"
    __table_args__ = (
        create_company_key(),
        create_reference("client_id", "clients", "CASCADE"),
        create_reference("property_id", "properties"),
        create_reference("owner_id", "users"),
        create_enum_check("stage", Stage),
        create_enum_check("lead_source", LeadSource),
        Index(None, "company_id", "stage", "stage_changed_at", "id"),
        Index(None, "company_id", "created_at", "id"),
        # Lets calculate_stage_totals use an index-only scan.
        Index(None, "company_id", "stage", "value"),
        Index(
            None,
            "company_id",
            "follow_up_date",
            "id",
            postgresql_where=text("follow_up_date IS NOT NULL"),
        ),
    )

    client_id: Mapped[UUID] = mapped_column(index=True)
    property_id: Mapped[UUID | None] = mapped_column(index=True)
    stage: Mapped[Stage] = mapped_column(default=Stage.NEW)
    value: Mapped[CentsColumn] = mapped_column(default=0)
    lead_source: Mapped[LeadSource | None]
    owner_id: Mapped[UUID | None] = mapped_column(index=True)
    notes: Mapped[str] = mapped_column(default="", server_default="")
    follow_up_date: Mapped[date | None]
    # Empty unless the stage is lost.
    lost_reason: Mapped[str] = mapped_column(default="", server_default="")
    stage_changed_at: Mapped[datetime] = mapped_column(default=get_now)
    updated_at: Mapped[datetime] = mapped_column(default=get_now, onupdate=get_now)

    client: Mapped[Client] = relationship(viewonly=True)
    property: Mapped[Property | None] = relationship(viewonly=True)
    owner: Mapped[User | None] = relationship(viewonly=True)
    history: Mapped[list[StageChange]] = relationship(
        viewonly=True, order_by=StageChange.created_at.desc()
    )

    def describe_change(self) -> Event:
        return Event(type="opportunity", id=self.id)
