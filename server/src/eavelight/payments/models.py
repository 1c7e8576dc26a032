from datetime import datetime
from enum import StrEnum
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Index, func, select, text
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from eavelight.clients.models import Client
from eavelight.core.clock import get_now
from eavelight.core.events import Event
from eavelight.core.models import (
    CentsColumn,
    CompanyRecord,
    create_company_key,
    create_enum_check,
    create_reference,
)
from eavelight.invoices.models import Invoice


class PaymentKind(StrEnum):
    PAYMENT = "payment"
    REVERSAL = "reversal"
    REFUND = "refund"
    # Undoes a card refund that the card issuer returned.
    FAILED_REFUND = "failed_refund"


class PaymentMethod(StrEnum):
    CARD = "card"
    CASH = "cash"
    CHECK = "check"


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    REFUNDED = "refunded"


class Payment(CompanyRecord):
    """An entry of an invoice's append-only history. Reversals and refunds are negative."""

    __tablename__ = "payments"
    __table_args__ = (
        create_company_key(),
        create_reference("invoice_id", "invoices"),
        create_reference("client_id", "clients"),
        create_reference("recorded_by", "users"),
        create_reference("reverses_payment_id", "payments"),
        create_reference("refunds_payment_id", "payments"),
        create_enum_check("kind", PaymentKind),
        create_enum_check("method", PaymentMethod),
        create_enum_check("status", PaymentStatus),
        CheckConstraint(
            "amount <> 0 AND (amount < 0) = (kind IN ('reversal', 'refund'))", name="amount"
        ),
        Index(None, "company_id", "at", "id"),
        Index("ix_payments_credited", "company_id", "at", postgresql_where=text("credit > 0")),
    )

    invoice_id: Mapped[UUID] = mapped_column(index=True)
    client_id: Mapped[UUID] = mapped_column(index=True)
    kind: Mapped[PaymentKind] = mapped_column(default=PaymentKind.PAYMENT)
    amount: Mapped[CentsColumn]
    # The part of a refund that the client is not asked to pay again.
    credit: Mapped[CentsColumn] = mapped_column(default=0, server_default="0")
    method: Mapped[PaymentMethod]
    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.SUCCEEDED)
    is_deposit: Mapped[bool]
    check_no: Mapped[str | None]
    card_label: Mapped[str | None]
    # The card processor's id of the charge or refund.
    provider_ref: Mapped[str | None] = mapped_column(unique=True)
    # Internal; for a reversal or refund, its reason.
    note: Mapped[str]
    reverses_payment_id: Mapped[UUID | None] = mapped_column(unique=True)
    refunds_payment_id: Mapped[UUID | None] = mapped_column(index=True)
    recorded_by: Mapped[UUID | None] = mapped_column(index=True)
    at: Mapped[datetime] = mapped_column(default=get_now)

    client: Mapped[Client] = relationship(viewonly=True)
    invoice: Mapped[Invoice] = relationship(viewonly=True)
    reversal: Mapped["Payment | None"] = relationship(
        primaryjoin="remote(foreign(Payment.reverses_payment_id)) == Payment.id", viewonly=True
    )
    if TYPE_CHECKING:
        # Mapped below the class, since its subquery needs the table.
        refunded: Mapped[int]

    @property
    def is_reversed(self) -> bool:
        return self.reversal is not None

    @property
    def refundable(self) -> int:
        is_standing = self.kind == PaymentKind.PAYMENT and not self.is_reversed
        return self.amount - self.refunded if is_standing else 0

    @property
    def has_receipt(self) -> bool:
        return self.kind in (PaymentKind.PAYMENT, PaymentKind.REFUND)

    @property
    def method_label(self) -> str:
        if self.check_no:
            return f"Check #{self.check_no}"
        return self.card_label or self.method.value.capitalize()

    def describe_change(self) -> Event:
        return Event(type="payment", id=self.id, client_id=self.client_id)


refunds = Payment.__table__.alias("refunds")
Payment.refunded = column_property(
    select(func.coalesce(-func.sum(refunds.c.amount), 0).cast(BigInteger))
    .where(refunds.c.refunds_payment_id == Payment.id)
    .correlate_except(refunds)
    .scalar_subquery()
)
