"""Copies a checkout's state from the processor, which is the only proof of a card payment.

Webhooks, the client's return to the invoice and the periodic reconciliation all end here. Each
locks the checkout row before it calls the processor, and the invoice row only afterwards.
"""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.checkouts.accounts import SYNC_CARD_ACCOUNT, get_processor
from eavelight.checkouts.models import PENDING_STATUSES, CardAccount, Checkout
from eavelight.core.card_processor import CheckoutState, CheckoutStatus, ProcessorEvent
from eavelight.core.outbox import OutboxTask, Queue, enqueue_task
from eavelight.core.records import get_record, lock_record
from eavelight.core.runtime import Runtime
from eavelight.invoices.models import Invoice
from eavelight.payments.card import record_card_payment, record_card_refund

SYNC_CHECKOUT = "sync_checkout"


def apply_state(session: Session, checkout: Checkout, state: CheckoutState) -> None:
    # Assigning equal values would still publish a live event.
    if (checkout.status, checkout.failure_reason) != (state.status, state.failure_reason):
        checkout.status = state.status
        checkout.failure_reason = state.failure_reason
        checkout.payment_ref = state.payment_ref
    if state.status == CheckoutStatus.SUCCEEDED:
        payment = record_card_payment(session, checkout.invoice_id, state)
        for refund in state.refunds:
            record_card_refund(session, payment, refund)


def sync_checkout(
    runtime: Runtime, session: Session, checkout_id: UUID, *, expire: bool = False
) -> None:
    """Update the checkout, after closing it at the processor if it is stale or `expire` is set."""
    processor = get_processor(runtime)
    checkout = lock_record(session, Checkout, checkout_id)
    is_stale = get_record(session, Invoice, checkout.invoice_id).balance < checkout.invoice_balance
    if checkout.status == CheckoutStatus.OPEN and (expire or is_stale):
        processor.expire_checkout(checkout.account_ref, checkout.provider_ref)
    state = processor.fetch_checkout(checkout.account_ref, checkout.provider_ref)
    apply_state(session, checkout, state)


def list_pending_checkouts(session: Session, invoice_id: UUID) -> list[Checkout]:
    statement = select(Checkout).where(
        Checkout.invoice_id == invoice_id, Checkout.status.in_(PENDING_STATUSES)
    )
    return list(session.scalars(statement.order_by(Checkout.created_at)))


def expire_stale_checkouts(runtime: Runtime, session: Session, invoice_id: UUID) -> None:
    for checkout in list_pending_checkouts(session, invoice_id):
        enqueue_task(session, SYNC_CHECKOUT, checkout.id, Queue.DEFAULT)


def enqueue_sync(runtime: Runtime, task_name: str, record: Checkout | CardAccount) -> None:
    with runtime.begin(record.company_id) as session:
        enqueue_task(session, task_name, record.id, Queue.DEFAULT)


def find_event_subject(session: Session, event: ProcessorEvent) -> Checkout | CardAccount | None:
    # Matching account_ref keeps one connected account from naming another's checkout.
    checkouts = select(Checkout).filter_by(account_ref=event.account_ref)
    if event.checkout_id:
        return session.scalar(checkouts.filter_by(id=event.checkout_id))
    if event.payment_ref:
        return session.scalar(checkouts.filter_by(payment_ref=event.payment_ref))
    return session.scalar(select(CardAccount).filter_by(provider_ref=event.account_ref))


def receive_event(runtime: Runtime, event: ProcessorEvent) -> None:
    with runtime.begin(company_id=None) as session:
        subject = find_event_subject(session, event)
    if subject:
        task_name = SYNC_CHECKOUT if isinstance(subject, Checkout) else SYNC_CARD_ACCOUNT
        enqueue_sync(runtime, task_name, subject)


def reconcile_checkouts(runtime: Runtime) -> None:
    """Sync every pending checkout that has no sync task, in case its webhook never comes."""
    if runtime.adapters.card_processor is None:
        return
    has_task = (
        select(OutboxTask.id)
        .where(OutboxTask.subject_id == Checkout.id, OutboxTask.run_at.is_not(None))
        .exists()
    )
    with runtime.begin(company_id=None) as session:
        checkouts = session.scalars(
            select(Checkout).where(Checkout.status.in_(PENDING_STATUSES), ~has_task)
        ).all()
    for checkout in checkouts:
        enqueue_sync(runtime, SYNC_CHECKOUT, checkout)
