"""Paying by card, and the client's PDFs."""

from uuid import UUID

from fastapi import APIRouter

from eavelight.accounts.access import PortalClient
from eavelight.checkouts import service as checkouts
from eavelight.checkouts.models import Checkout
from eavelight.checkouts.schemas import CardPaymentOut, CheckoutCreate, StartedCheckoutOut
from eavelight.core.idempotency import Idempotency
from eavelight.core.records import create_not_found_error, get_record
from eavelight.payments.models import Payment
from eavelight.pdf import service as pdfs
from eavelight.pdf.service import PdfResponse
from eavelight.portal.service import get_estimate, get_invoice

router = APIRouter(prefix="/portal", tags=["portal"])


@router.get("/invoices/{id}/card-payment")
def get_portal_card_payment(context: PortalClient, id: UUID) -> CardPaymentOut:
    invoice = get_invoice(context, id)
    return checkouts.describe_card_payment(context.runtime, context.session, invoice.id)


@router.post("/invoices/{id}/checkouts", status_code=201)
def create_portal_checkout(
    context: PortalClient, id: UUID, body: CheckoutCreate, idempotency: Idempotency
) -> StartedCheckoutOut:
    runtime, session, invoice = context.runtime, context.session, get_invoice(context, id)
    checkout = idempotency.create_once(
        session,
        Checkout,
        lambda: checkouts.start_checkout(runtime, session, invoice, body.amount, context.link),
    )
    return StartedCheckoutOut.model_validate(checkout)


@router.post("/invoices/{id}/checkouts/refresh", status_code=204)
def refresh_portal_checkout(context: PortalClient, id: UUID) -> None:
    """Ask the processor about the pending checkout. A return from its page proves nothing."""
    checkouts.refresh_checkout(context.runtime, context.session, get_invoice(context, id).id)


@router.get("/estimates/{id}/pdf", response_class=PdfResponse)
def get_portal_estimate_pdf(context: PortalClient, id: UUID) -> PdfResponse:
    return pdfs.create_proposal_pdf(context.runtime, context.session, get_estimate(context, id))


@router.get("/invoices/{id}/pdf", response_class=PdfResponse)
def get_portal_invoice_pdf(context: PortalClient, id: UUID) -> PdfResponse:
    return pdfs.create_invoice_pdf(context.runtime, context.session, get_invoice(context, id))


@router.get("/invoices/{id}/payments/{payment_id}/pdf", response_class=PdfResponse)
def get_portal_receipt_pdf(context: PortalClient, id: UUID, payment_id: UUID) -> PdfResponse:
    payment = get_record(context.session, Payment, payment_id)
    if payment.invoice_id != get_invoice(context, id).id:
        raise create_not_found_error(Payment)
    return pdfs.create_receipt_pdf(context.runtime, context.session, payment)
