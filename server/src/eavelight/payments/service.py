from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session, joinedload

from eavelight.companies.service import get_company
from eavelight.core.errors import ConflictError, InvalidFieldError
from eavelight.core.outbox import Queue, enqueue_task
from eavelight.core.pagination import PageQuery, RecordPage, paginate
from eavelight.core.records import add_record, get_record, lock_record, reload_record
from eavelight.invoices.models import Invoice
from eavelight.invoices.service import check_not_void, enqueue_checkout_expiry, set_paid
from eavelight.payments.models import Payment, PaymentKind, PaymentMethod, PaymentStatus
from eavelight.payments.revenue import match_revenue_month
from eavelight.payments.schemas import PaymentCreate, PaymentQuery
from eavelight.timeline.models import ActivityKind
from eavelight.timeline.recording import record_document_activity

SEND_RECEIPT_MAIL = "send_receipt_mail"
SORT_KEY = (Payment.at, Payment.id)
ACTIVITY_KINDS = {
    PaymentKind.PAYMENT: ActivityKind.PAYMENT_RECEIVED,
    PaymentKind.REVERSAL: ActivityKind.PAYMENT_REVERSED,
    PaymentKind.REFUND: ActivityKind.PAYMENT_REFUNDED,
    PaymentKind.FAILED_REFUND: ActivityKind.REFUND_FAILED,
}


def select_payments(**columns: UUID) -> Select[Payment]:
    return (
        select(Payment)
        .filter_by(**columns)
        .options(
            joinedload(Payment.client),
            joinedload(Payment.invoice).load_only(Invoice.number),
            joinedload(Payment.reversal),
        )
    )


def list_payments(session: Session, query: PageQuery, **columns: UUID) -> RecordPage[Payment]:
    return paginate(session, select_payments(**columns), query, SORT_KEY, descending=True)


def list_company_payments(session: Session, query: PaymentQuery) -> RecordPage[Payment]:
    statement = select_payments(**query.get_filters("client_id"))
    if query.month:
        time_zone = get_company(session).time_zone
        statement = statement.where(match_revenue_month(query.month, time_zone))
    return paginate(session, statement, query, SORT_KEY, descending=True)


def append_payment(session: Session, invoice: Invoice, payment: Payment) -> Payment:
    """Add `payment` to a locked `invoice` and derive its paid amount from the whole history."""
    payment.invoice_id = invoice.id
    payment.client_id = invoice.client_id
    add_record(session, payment)
    paid, credited = session.execute(
        select(func.sum(Payment.amount), func.sum(Payment.credit)).where(
            Payment.invoice_id == invoice.id, Payment.status == PaymentStatus.SUCCEEDED
        )
    ).one()
    set_paid(session, invoice, int(paid), int(credited))
    enqueue_checkout_expiry(session, invoice)
    record_document_activity(
        session,
        ACTIVITY_KINDS[payment.kind],
        invoice,
        payment.note,
        amount=abs(payment.amount),
        method=payment.method,
        balance=invoice.balance,
    )
    return payment


def check_within_balance(invoice: Invoice, amount: int) -> None:
    if amount > invoice.balance:
        raise InvalidFieldError("amount", "Amount exceeds balance", code="amount_exceeds_balance")


def record_payment(
    session: Session, invoice_id: UUID, body: PaymentCreate, user_id: UUID
) -> Payment:
    # Lock the invoice row so that concurrent payments cannot exceed its balance.
    invoice = lock_record(session, Invoice, invoice_id)
    check_not_void(invoice)
    check_within_balance(invoice, body.amount)
    payment = Payment(
        amount=body.amount,
        method=body.method,
        check_no=body.check_no if body.method == PaymentMethod.CHECK else None,
        note=body.note,
        is_deposit=invoice.is_deposit_outstanding,
        recorded_by=user_id,
    )
    return append_payment(session, invoice, payment)


def reverse_payment(session: Session, payment_id: UUID, reason: str, user_id: UUID) -> Payment:
    payment = get_record(session, Payment, payment_id)
    invoice = lock_record(session, Invoice, payment.invoice_id)
    # A refund may have committed while this transaction waited for the lock.
    reload_record(session, payment)
    if payment.kind != PaymentKind.PAYMENT:
        raise ConflictError("Only a payment can be reversed.")
    if payment.is_reversed:
        raise ConflictError("This payment has already been reversed.")
    if payment.method == PaymentMethod.CARD:
        raise ConflictError("A card payment can't be reversed. Refund it instead.")
    if payment.refunded:
        raise ConflictError("This payment has a refund, so it can't be reversed.")
    reversal = Payment(
        kind=PaymentKind.REVERSAL,
        amount=-payment.amount,
        method=payment.method,
        check_no=payment.check_no,
        note=reason,
        is_deposit=payment.is_deposit,
        reverses_payment_id=payment.id,
        recorded_by=user_id,
    )
    return append_payment(session, invoice, reversal)


def check_has_receipt(payment: Payment) -> None:
    if not payment.has_receipt:
        raise ConflictError("Only payments and refunds have receipts.")


def enqueue_receipt(session: Session, payment: Payment) -> None:
    enqueue_task(session, SEND_RECEIPT_MAIL, payment.id, Queue.MAIL)


def send_receipt(session: Session, payment_id: UUID) -> Payment:
    payment = get_record(session, Payment, payment_id)
    check_has_receipt(payment)
    if payment.is_reversed:
        raise ConflictError("This payment has been reversed.")
    if not payment.invoice.client.email:
        raise ConflictError("Add the client's email address first.")
    enqueue_receipt(session, payment)
    return payment
