from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from eavelight.accounts.models import User
from eavelight.core.events import Event
from eavelight.core.models import CompanyRecord, Versioned, create_reference


class ActivityKind(StrEnum):
    NOTE = "note"
    CLIENT_ADDED = "client_added"
    LEAD_ADDED = "lead_added"
    STAGE_CHANGED = "stage_changed"
    ESTIMATE_SENT = "estimate_sent"
    ESTIMATE_VIEWED = "estimate_viewed"
    ESTIMATE_SIGNED = "estimate_signed"
    ESTIMATE_DECLINED = "estimate_declined"
    INVOICE_ISSUED = "invoice_issued"
    INVOICE_VOIDED = "invoice_voided"
    PAYMENT_RECEIVED = "payment_received"
    PAYMENT_REVERSED = "payment_reversed"
    JOB_SCHEDULED = "job_scheduled"
    JOB_RESCHEDULED = "job_rescheduled"
    JOB_REASSIGNED = "job_reassigned"
    JOB_UNSCHEDULED = "job_unscheduled"
    JOB_CANCELLED = "job_cancelled"
    JOB_DONE = "job_done"
    PAYMENT_REFUNDED = "payment_refunded"
    REFUND_FAILED = "refund_failed"


class Activity(Versioned, CompanyRecord):
    """An entry of a client's timeline. Only notes can be edited or deleted."""

    __tablename__ = "activities"
    __table_args__ = (
        create_reference("client_id", "clients", "CASCADE"),
        create_reference("user_id", "users"),
        Index(None, "client_id", "created_at", "id"),
    )

    client_id: Mapped[UUID]
    # It has no CHECK constraint, so that a feature can add a kind without a migration.
    kind: Mapped[ActivityKind]
    # The opportunity, estimate, invoice or job that the entry opens; `kind` determines its table.
    record_id: Mapped[UUID | None]
    # A note's body, or the reason for an event.
    text: Mapped[str]
    # An ActivityDetails object: the record's values at the time of the event.
    details: Mapped[dict[str, Any]] = mapped_column(JSONB)
    user_id: Mapped[UUID | None] = mapped_column(index=True)
    is_by_client: Mapped[bool]
    edited_at: Mapped[datetime | None]

    user: Mapped[User | None] = relationship(viewonly=True, lazy="joined")

    def describe_change(self) -> Event | None:
        # Every other kind is written with a change to its record, which publishes its own event.
        return Event(type="note", id=self.id) if self.kind == ActivityKind.NOTE else None
