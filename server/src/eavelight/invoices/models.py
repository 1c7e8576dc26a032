from datetime import date, datetime
from enum import StrEnum
from typing import TYPE_CHECKING, Any
from uuid import UUID

from pydantic import computed_field
from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship, synonym

from eavelight.core.events import Event
from eavelight.core.models import (
    CentsColumn,
    create_company_key,
    create_enum_check,
    create_reference,
)
from eavelight.documents.models import Document
from eavelight.estimates.models import Estimate
from eavelight.jobs.models import Job


class InvoiceStatus(StrEnum):
    DRAFT = "draft"
    SENT = "sent"
    PARTIAL = "partial"
    PAID = "paid"
    VOID = "void"


UNPAID_STATUSES = (InvoiceStatus.SENT, InvoiceStatus.PARTIAL)


class InvoiceAmounts:
    """The amounts that follow from an invoice's columns, for the model and for its schemas."""

    if TYPE_CHECKING:
        status: InvoiceStatus
        total: Any
        paid: int
        credited: int
        deposit_due: int

    @hybrid_property
    def settled(self) -> int:
        return self.paid + self.credited

    @computed_field  # type: ignore[prop-decorator]
    @property
    def balance(self) -> int:
        return 0 if self.status == InvoiceStatus.VOID else max(self.total - self.settled, 0)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def overpaid(self) -> int:
        """Card money beyond what is owed, for an admin to refund."""
        if self.status == InvoiceStatus.VOID:
            return self.paid
        return min(max(self.settled - self.total, 0), self.paid)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def is_deposit_outstanding(self) -> bool:
        return self.status != InvoiceStatus.VOID and self.settled < self.deposit_due

    @computed_field  # type: ignore[prop-decorator]
    @property
    def due_now(self) -> int:
        """The rest of the deposit until that is paid, and then the balance."""
        return self.deposit_due - self.settled if self.is_deposit_outstanding else self.balance


class Invoice(Document, InvoiceAmounts):
    __tablename__ = "invoices"
    __table_args__ = (
        create_company_key(),
        create_reference("client_id", "clients"),
        create_reference("property_id", "properties"),
        create_reference("project_id", "projects"),
        create_reference("estimate_id", "estimates"),
        create_reference("opportunity_id", "opportunities"),
        create_reference("job_id", "jobs"),
        create_enum_check("status", InvoiceStatus),
        CheckConstraint("paid >= 0", name="paid"),
        UniqueConstraint("company_id", "number"),
        Index(None, "estimate_id", unique=True, postgresql_where=text("status <> 'void'")),
        Index(None, "company_id", "season"),
        Index(None, "company_id", "status", "number"),
        Index(
            "ix_invoices_unpaid",
            "company_id",
            "number",
            postgresql_where=text("status IN ('sent', 'partial')"),
        ),
        Index("ix_invoices_all_by_estimate_id", "estimate_id"),
        Index(None, "company_id", "sent_at", "id"),
        Index(
            "ix_invoices_overpaid",
            "company_id",
            postgresql_where=text("paid + credited > total OR status = 'void'"),
        ),
    )

    # An invoice made from an estimate covers that opportunity's jobs; any other can name one job.
    estimate_id: Mapped[UUID | None]
    opportunity_id: Mapped[UUID | None] = mapped_column(index=True)
    job_id: Mapped[UUID | None] = mapped_column(index=True)
    status: Mapped[InvoiceStatus] = mapped_column(default=InvoiceStatus.DRAFT)
    # Payments, net of reversals and refunds.
    paid: Mapped[CentsColumn] = mapped_column(default=0)
    # Refunded money that the client is not asked to pay again.
    credited: Mapped[CentsColumn] = mapped_column(default=0, server_default="0")
    due_date: Mapped[date | None]
    voided_at: Mapped[datetime | None]
    deposit_due: Mapped[int] = synonym("deposit")

    estimate: Mapped[Estimate | None] = relationship(viewonly=True)
    jobs: Mapped[list[Job]] = relationship(
        primaryjoin="or_(foreign(Job.opportunity_id) == Invoice.opportunity_id,"
        " foreign(Job.id) == Invoice.job_id)",
        order_by=Job.created_at,
        viewonly=True,
        uselist=True,
    )

    def describe_change(self) -> Event:
        return Event(type="invoice", id=self.id, client_id=self.client_id if self.sent_at else None)
