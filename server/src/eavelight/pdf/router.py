from uuid import UUID

from fastapi import APIRouter

from eavelight.accounts.access import Office
from eavelight.core.records import get_record
from eavelight.estimates.models import Estimate
from eavelight.invoices.models import Invoice
from eavelight.payments.models import Payment
from eavelight.pdf import service
from eavelight.pdf.service import PdfResponse

router = APIRouter(default_response_class=PdfResponse)


@router.get("/estimates/{id}/pdf", tags=["estimates"])
def get_estimate_pdf(context: Office, id: UUID) -> PdfResponse:
    estimate = get_record(context.session, Estimate, id)
    return service.create_proposal_pdf(context.runtime, context.session, estimate)


@router.get("/invoices/{id}/pdf", tags=["invoices"])
def get_invoice_pdf(context: Office, id: UUID) -> PdfResponse:
    invoice = get_record(context.session, Invoice, id)
    return service.create_invoice_pdf(context.runtime, context.session, invoice)


@router.get("/payments/{id}/pdf", tags=["payments"])
def get_receipt_pdf(context: Office, id: UUID) -> PdfResponse:
    payment = get_record(context.session, Payment, id)
    return service.create_receipt_pdf(context.runtime, context.session, payment)
