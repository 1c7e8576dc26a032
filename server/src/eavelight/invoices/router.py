from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from eavelight.accounts.access import Office
from eavelight.accounts.links import get_link_url, revoke_links
from eavelight.accounts.models import AccessLink
from eavelight.core.idempotency import Idempotency
from eavelight.core.pagination import Page
from eavelight.core.records import get_record
from eavelight.documents.schemas import DocumentSend
from eavelight.invoices import queries, service
from eavelight.invoices.from_estimate import get_or_create_invoice
from eavelight.invoices.models import Invoice
from eavelight.invoices.schemas import (
    InvoiceCountsOut,
    InvoiceCreate,
    InvoiceOut,
    InvoiceQuery,
    InvoiceSentOut,
    InvoiceSummaryOut,
    InvoiceUpdate,
)

router = APIRouter(tags=["invoices"])


@router.get("/invoices")
def list_invoices(
    context: Office, query: Annotated[InvoiceQuery, Query()]
) -> Page[InvoiceSummaryOut]:
    return queries.list_invoices(context.session, query)


@router.get("/invoices/counts")
def get_invoice_counts(
    context: Office, client_id: Annotated[UUID | None, Query(alias="clientId")] = None
) -> InvoiceCountsOut:
    return queries.count_invoices(context.session, client_id)


@router.post("/invoices", status_code=201)
def create_invoice(context: Office, body: InvoiceCreate, idempotency: Idempotency) -> InvoiceOut:
    session = context.session
    invoice = idempotency.create_once(
        session, Invoice, lambda: service.create_invoice(session, body)
    )
    return queries.INVOICE_PROJECTION.load(session, invoice.id)


@router.post("/estimates/{id}/invoice")
def create_estimate_invoice(context: Office, id: UUID) -> InvoiceOut:
    """Return the approved estimate's one invoice, issuing it on the first call."""
    return InvoiceOut.model_validate(get_or_create_invoice(context.session, id))


@router.get("/invoices/{id}")
def get_invoice(context: Office, id: UUID) -> InvoiceOut:
    return queries.INVOICE_PROJECTION.load(context.session, id)


@router.patch("/invoices/{id}")
def update_invoice(context: Office, id: UUID, body: InvoiceUpdate) -> InvoiceOut:
    service.update_invoice(context.session, id, body)
    return queries.INVOICE_PROJECTION.load(context.session, id)


@router.post("/invoices/{id}/send")
def send_invoice(
    context: Office, id: UUID, idempotency: Idempotency, body: DocumentSend | None = None
) -> InvoiceSentOut:
    session, settings = context.session, context.runtime.settings
    email = body is None or body.email
    link = idempotency.create_once(
        session, AccessLink, lambda: service.send_invoice(session, settings, id, email)
    )
    return InvoiceSentOut(
        payment_url=get_link_url(settings, link),
        emailed_to=get_record(session, Invoice, id).client.email if email else None,
    )


@router.post("/invoices/{id}/void")
def void_invoice(context: Office, id: UUID) -> InvoiceOut:
    service.void_invoice(context.session, id)
    return queries.INVOICE_PROJECTION.load(context.session, id)


@router.delete("/invoices/{id}/links", status_code=204)
def revoke_invoice_links(context: Office, id: UUID) -> None:
    revoke_links(context.session, invoice_id=get_record(context.session, Invoice, id).id)
