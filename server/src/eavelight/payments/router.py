from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from eavelight.accounts.access import Office
from eavelight.core.idempotency import Idempotency
from eavelight.core.pagination import Page, PageQuery
from eavelight.core.records import get_record
from eavelight.invoices.models import Invoice
from eavelight.payments import service
from eavelight.payments.models import Payment
from eavelight.payments.schemas import PaymentCreate, PaymentOut, PaymentQuery, ReversalCreate

router = APIRouter(tags=["payments"])


@router.get("/payments")
def list_payments(context: Office, query: Annotated[PaymentQuery, Query()]) -> Page[PaymentOut]:
    return Page[PaymentOut].model_validate(service.list_company_payments(context.session, query))


@router.get("/invoices/{id}/payments")
def list_invoice_payments(
    context: Office, id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[PaymentOut]:
    invoice = get_record(context.session, Invoice, id)
    page = service.list_payments(context.session, query, invoice_id=invoice.id)
    return Page[PaymentOut].model_validate(page)


@router.post("/invoices/{id}/payments", status_code=201)
def record_payment(
    context: Office, id: UUID, body: PaymentCreate, idempotency: Idempotency
) -> PaymentOut:
    session = context.session
    payment = idempotency.create_once(
        session, Payment, lambda: service.record_payment(session, id, body, context.user.id)
    )
    return PaymentOut.model_validate(payment)


@router.post("/payments/{id}/reverse", status_code=201)
def reverse_payment(
    context: Office, id: UUID, body: ReversalCreate, idempotency: Idempotency
) -> PaymentOut:
    """Append a reversal, such as for a bounced check, which reopens the balance."""
    session = context.session
    reversal = idempotency.create_once(
        session, Payment, lambda: service.reverse_payment(session, id, body.reason, context.user.id)
    )
    return PaymentOut.model_validate(reversal)


@router.post("/payments/{id}/receipt", status_code=204)
def send_receipt(context: Office, id: UUID, idempotency: Idempotency) -> None:
    """Email the receipt. Card payments and card refunds send theirs without this call."""
    session = context.session
    idempotency.create_once(session, Payment, lambda: service.send_receipt(session, id))
