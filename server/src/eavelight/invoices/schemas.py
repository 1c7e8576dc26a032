from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from eavelight.core.schemas import CalendarDate, Schema
from eavelight.documents.schemas import (
    DocumentCreate,
    DocumentNumberOut,
    DocumentPricingOut,
    DocumentQuery,
    DocumentSummaryOut,
    DocumentUpdate,
)
from eavelight.invoices.models import InvoiceAmounts, InvoiceStatus
from eavelight.jobs.schemas import JobSummaryOut


class InvoiceCreate(DocumentCreate):
    job_id: UUID | None = None
    due_date: CalendarDate | None = Field(
        default=None, description="Defaults to invoiceDueDays after the invoice is sent."
    )


class InvoiceUpdate(DocumentUpdate):
    job_id: UUID | None = None
    due_date: CalendarDate | None = None


class InvoiceQuery(DocumentQuery):
    estimate_id: UUID | None = None
    job_id: UUID | None = None
    status: (
        Literal["draft", "unpaid", "overdue", "sent", "partial", "paid", "overpaid", "void"] | None
    ) = Field(
        default=None, description="unpaid means sent or partial; overdue, unpaid past its due date."
    )


class InvoiceCountsOut(Schema):
    all: int
    draft: int
    unpaid: int
    overdue: int
    paid: int
    overpaid: int
    void: int
    outstanding_balance: int


class InvoiceBalanceOut(InvoiceAmounts, Schema):
    status: InvoiceStatus
    total: int
    paid: int
    credited: int = Field(description="Refunded money that the client is not asked to pay again.")
    deposit_due: int = Field(description="The whole deposit, paid or not.")
    due_date: date | None


class InvoiceSummaryOut(DocumentSummaryOut, InvoiceBalanceOut):
    estimate_id: UUID | None


class InvoiceOut(InvoiceSummaryOut, DocumentPricingOut):
    version: int
    tax_note: str | None
    job_id: UUID | None
    opportunity_id: UUID | None
    voided_at: datetime | None
    estimate: DocumentNumberOut | None
    jobs: list[JobSummaryOut]


class InvoiceSentOut(Schema):
    payment_url: str
    emailed_to: str | None
