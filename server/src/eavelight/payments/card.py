"""Records what the card processor has confirmed: always, and once per provider_ref."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.core.card_processor import CheckoutState, ProcessorRefund
from eavelight.core.records import lock_record
from eavelight.invoices.models import Invoice
from eavelight.payments.models import Payment, PaymentKind, PaymentMethod
from eavelight.payments.refunds import append_refund
from eavelight.payments.service import append_payment, enqueue_receipt


def find_card_entry(session: Session, provider_ref: str | None) -> Payment | None:
    return session.scalar(select(Payment).filter_by(provider_ref=provider_ref))


def record_card_payment(session: Session, invoice_id: UUID, state: CheckoutState) -> Payment:
    """Record the charge even above the balance or on a void invoice, which is then overpaid."""
    invoice = lock_record(session, Invoice, invoice_id)
    if recorded := find_card_entry(session, state.payment_ref):
        return recorded
    payment = Payment(
        amount=state.amount,
        method=PaymentMethod.CARD,
        card_label=state.card_label,
        note="",
        is_deposit=invoice.is_deposit_outstanding,
        provider_ref=state.payment_ref,
    )
    append_payment(session, invoice, payment)
    enqueue_receipt(session, payment)
    return payment


def append_refund_failure(session: Session, invoice: Invoice, refund: Payment) -> None:
    failure = Payment(
        kind=PaymentKind.FAILED_REFUND,
        amount=-refund.amount,
        method=refund.method,
        card_label=refund.card_label,
        note="The card issuer returned the refund",
        is_deposit=False,
        refunds_payment_id=refund.refunds_payment_id,
        reverses_payment_id=refund.id,
    )
    append_payment(session, invoice, failure)


def record_card_refund(
    session: Session, payment: Payment, refund: ProcessorRefund, user_id: UUID | None = None
) -> Payment | None:
    """Return the refund's entry, or None if it failed before it was recorded.

    A refund that fails later keeps its credit, so the invoice shows the money as overpaid.
    """
    invoice = lock_record(session, Invoice, payment.invoice_id)
    entry = find_card_entry(session, refund.ref)
    if entry is None and not refund.has_failed:
        entry = append_refund(session, invoice, payment, refund.terms, user_id, refund.ref)
        enqueue_receipt(session, entry)
    elif entry and refund.has_failed and not entry.is_reversed:
        append_refund_failure(session, invoice, entry)
    return entry
