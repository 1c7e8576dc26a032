from uuid import UUID

from sqlalchemy.orm import Session

from eavelight.core.card_processor import RefundTerms
from eavelight.core.errors import ConflictError, InvalidFieldError
from eavelight.core.money import format_currency
from eavelight.core.records import lock_record, reload_record
from eavelight.invoices.models import Invoice
from eavelight.payments.models import Payment, PaymentKind
from eavelight.payments.service import append_payment


def check_refundable(session: Session, payment: Payment, amount: int) -> None:
    """Check against the current history. The caller's lock must keep other refunds out."""
    refundable = reload_record(session, payment).refundable
    if refundable == 0:
        raise ConflictError("Nothing is left to refund on this payment.")
    if amount > refundable:
        raise InvalidFieldError("amount", f"You can refund up to {format_currency(refundable)}")


def append_refund(
    session: Session,
    invoice: Invoice,
    payment: Payment,
    terms: RefundTerms,
    user_id: UUID | None,
    provider_ref: str | None = None,
) -> Payment:
    # Returning an overpayment does not reopen the balance, so that part needs no credit.
    credit = max(terms.amount - invoice.overpaid, 0) if terms.is_credited else 0
    refund = Payment(
        kind=PaymentKind.REFUND,
        amount=-terms.amount,
        credit=credit,
        method=payment.method,
        card_label=payment.card_label,
        note=terms.reason,
        is_deposit=False,
        refunds_payment_id=payment.id,
        provider_ref=provider_ref,
        recorded_by=user_id,
    )
    return append_payment(session, invoice, refund)


def refund_manual_payment(
    session: Session, payment: Payment, terms: RefundTerms, user_id: UUID
) -> Payment:
    invoice = lock_record(session, Invoice, payment.invoice_id)
    check_refundable(session, payment, terms.amount)
    return append_refund(session, invoice, payment, terms, user_id)
