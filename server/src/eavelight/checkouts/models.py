from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from eavelight.core.card_processor import AccountStatus, CheckoutStatus
from eavelight.core.events import Event
from eavelight.core.models import CentsColumn, CompanyRecord, create_enum_check, create_reference

PENDING_STATUSES = (CheckoutStatus.OPEN, CheckoutStatus.PROCESSING)


class CardAccount(CompanyRecord):
    """A company's account at the card processor."""

    __tablename__ = "card_accounts"
    __table_args__ = (UniqueConstraint("company_id"), create_enum_check("status", AccountStatus))

    provider_ref: Mapped[str] = mapped_column(unique=True)
    status: Mapped[AccountStatus]

    def describe_change(self) -> Event:
        return Event(type="company", id=self.company_id, is_company_wide=True)


class Checkout(CompanyRecord):
    """An attempt to pay by card. It has a Payment only once the processor confirms the charge."""

    __tablename__ = "checkouts"
    __table_args__ = (
        create_reference("invoice_id", "invoices"),
        create_enum_check("status", CheckoutStatus),
        Index(None, "created_at", postgresql_where=text("status IN ('open', 'processing')")),
    )

    invoice_id: Mapped[UUID] = mapped_column(index=True)
    client_id: Mapped[UUID]
    amount: Mapped[CentsColumn]
    # The invoice's balance at creation. The checkout is stale once the balance is lower.
    invoice_balance: Mapped[CentsColumn]
    status: Mapped[CheckoutStatus] = mapped_column(default=CheckoutStatus.OPEN)
    failure_reason: Mapped[str | None]
    account_ref: Mapped[str]
    provider_ref: Mapped[str] = mapped_column(unique=True)
    payment_ref: Mapped[str | None] = mapped_column(unique=True)
    url: Mapped[str]
    expires_at: Mapped[datetime]

    def describe_change(self) -> Event:
        return Event(type="invoice", id=self.invoice_id, client_id=self.client_id)
