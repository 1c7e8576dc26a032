from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from eavelight.clients.schemas import ClientSummaryOut
from eavelight.core.money import MAX_CENTS
from eavelight.core.pagination import PageQuery
from eavelight.core.schemas import Blankable, CalendarDate, Line, Name, Schema
from eavelight.documents.schemas import DocumentNumberOut
from eavelight.payments.models import PaymentKind, PaymentMethod, PaymentStatus

PositiveCents = Annotated[int, Field(strict=True, gt=0, le=MAX_CENTS)]


class PaymentCreate(Schema):
    amount: PositiveCents
    method: Literal[PaymentMethod.CASH, PaymentMethod.CHECK]
    check_no: Blankable[Name] = None
    note: Line = ""


class ReversalCreate(Schema):
    reason: Name


class RefundCreate(Schema):
    amount: PositiveCents
    reason: Name
    is_credited: bool = Field(default=True, description="False adds the amount to the balance.")


class PaymentQuery(PageQuery):
    client_id: UUID | None = None
    month: CalendarDate | None = Field(
        default=None, description="Any day of a month. Lists the entries that make up its revenue."
    )


class PaymentEntryOut(Schema):
    """The part of a payment that its client sees."""

    id: UUID
    kind: PaymentKind
    amount: int
    method: PaymentMethod
    status: PaymentStatus
    is_deposit: bool
    is_reversed: bool
    check_no: str | None
    card_label: str | None
    has_receipt: bool
    at: datetime


class PaymentOut(PaymentEntryOut):
    invoice_id: UUID
    client_id: UUID
    client: ClientSummaryOut
    invoice: DocumentNumberOut
    note: str
    credit: int
    refunded: int
    refundable: int
    provider_ref: str | None
    reverses_payment_id: UUID | None
