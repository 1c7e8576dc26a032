from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from eavelight.accounts.links import create_link, get_link_url
from eavelight.accounts.models import AccessLink
from eavelight.checkouts.accounts import find_ready_account, get_processor
from eavelight.checkouts.models import PENDING_STATUSES, Checkout
from eavelight.checkouts.schemas import CardPaymentOut
from eavelight.checkouts.sync import list_pending_checkouts, sync_checkout
from eavelight.core.card_processor import (
    MAX_CHARGE_CENTS,
    MIN_CHARGE_CENTS,
    CheckoutRequest,
    CheckoutStatus,
    ProcessorRefusalError,
    RefundTerms,
)
from eavelight.core.clock import get_now
from eavelight.core.errors import ConflictError, InvalidFieldError
from eavelight.core.money import format_currency
from eavelight.core.rate_limit import enforce_rate_limit
from eavelight.core.records import add_record, get_record, lock_record
from eavelight.core.runtime import Runtime
from eavelight.invoices.models import Invoice
from eavelight.invoices.service import check_not_void
from eavelight.payments.card import record_card_refund
from eavelight.payments.models import Payment
from eavelight.payments.refunds import check_refundable, refund_manual_payment
from eavelight.payments.schemas import RefundCreate
from eavelight.payments.service import check_within_balance

CHECKOUT_LIFETIME = timedelta(hours=1)
RETURN_LINK_LIFETIME = timedelta(days=1)
CHECKOUTS_PER_INVOICE_LIMIT = 20
REFRESHES_PER_INVOICE_LIMIT = 400


def check_chargeable(invoice: Invoice, amount: int) -> None:
    check_not_void(invoice)
    check_within_balance(invoice, amount)
    if amount < MIN_CHARGE_CENTS:
        message = f"Card payments start at {format_currency(MIN_CHARGE_CENTS)}"
        raise InvalidFieldError("amount", message)
    if amount > MAX_CHARGE_CENTS:
        message = f"One card payment can be at most {format_currency(MAX_CHARGE_CENTS)}"
        raise InvalidFieldError("amount", message)


def get_return_url(
    runtime: Runtime, session: Session, invoice: Invoice, link: AccessLink | None
) -> str:
    """Return a link to `invoice`, since the browser that pays may have no session."""
    if link is None or link.invoice_id is None:
        link = create_link(session, runtime.settings, invoice.client_id, invoice_id=invoice.id)
        link.expires_at = get_now() + RETURN_LINK_LIFETIME
    return get_link_url(runtime.settings, link)


def start_checkout(
    runtime: Runtime, session: Session, invoice: Invoice, amount: int, link: AccessLink | None
) -> Checkout:
    """Return a new open checkout, or an earlier one that the client turns out to have submitted."""
    account = find_ready_account(runtime, session)
    if account is None:
        raise ConflictError("Card payments aren't available yet.", code="cards_unavailable")
    check_chargeable(invoice, amount)
    enforce_rate_limit(runtime, f"checkout:{invoice.id}", CHECKOUTS_PER_INVOICE_LIMIT)
    for earlier in list_pending_checkouts(session, invoice.id):
        sync_checkout(runtime, session, earlier.id, expire=True)
        if earlier.status in (CheckoutStatus.PROCESSING, CheckoutStatus.SUCCEEDED):
            return earlier

    is_deposit = invoice.is_deposit_outstanding and amount <= invoice.due_now
    request = CheckoutRequest(
        checkout_id=uuid4(),
        amount=amount,
        description=f"{'Deposit for invoice' if is_deposit else 'Invoice'} #{invoice.number}",
        client_email=invoice.client.email,
        return_url=get_return_url(runtime, session, invoice, link),
        expires_at=get_now() + CHECKOUT_LIFETIME,
    )
    hosted = get_processor(runtime).create_checkout(account.provider_ref, request)
    checkout = Checkout(
        id=request.checkout_id,
        invoice_id=invoice.id,
        client_id=invoice.client_id,
        amount=amount,
        invoice_balance=invoice.balance,
        account_ref=account.provider_ref,
        provider_ref=hosted.ref,
        url=hosted.url,
        expires_at=request.expires_at,
    )
    return add_record(session, checkout)


def find_current_checkout(session: Session, invoice_id: UUID) -> Checkout | None:
    is_current = or_(Checkout.status.in_(PENDING_STATUSES), Checkout.expires_at > get_now())
    statement = select(Checkout).where(Checkout.invoice_id == invoice_id, is_current)
    return session.scalar(statement.order_by(Checkout.created_at.desc()).limit(1))


def refresh_checkout(runtime: Runtime, session: Session, invoice_id: UUID) -> None:
    checkout = find_current_checkout(session, invoice_id)
    if checkout and checkout.status in PENDING_STATUSES:
        enforce_rate_limit(runtime, f"checkout-refresh:{invoice_id}", REFRESHES_PER_INVOICE_LIMIT)
        sync_checkout(runtime, session, checkout.id)


def describe_card_payment(runtime: Runtime, session: Session, invoice_id: UUID) -> CardPaymentOut:
    return CardPaymentOut.model_validate(
        {
            "is_available": find_ready_account(runtime, session) is not None,
            "checkout": find_current_checkout(session, invoice_id),
        }
    )


def refund_payment(
    runtime: Runtime,
    session: Session,
    payment_id: UUID,
    body: RefundCreate,
    user_id: UUID,
    request_key: str | None,
) -> Payment:
    """Refund a payment. The processor refunds once per `request_key`, even if this rolls back."""
    payment = get_record(session, Payment, payment_id)
    terms = RefundTerms(body.amount, body.reason, body.is_credited)
    if payment.provider_ref is None:
        return refund_manual_payment(session, payment, terms, user_id)

    checkout_id = session.scalars(
        select(Checkout.id).filter_by(payment_ref=payment.provider_ref)
    ).one()
    # The checkout's lock serializes the payment's refunds and leaves the invoice unlocked.
    checkout = lock_record(session, Checkout, checkout_id)
    check_refundable(session, payment, terms.amount)
    refund = get_processor(runtime).create_refund(
        checkout.account_ref, payment.provider_ref, terms, f"{payment.id}:{request_key or uuid4()}"
    )
    entry = record_card_refund(session, payment, refund, user_id)
    if entry is None:
        raise ProcessorRefusalError("The card issuer refused this refund.")
    return entry
