"""What a client may read: their own sent documents, or with a link only that link's."""

from uuid import UUID

from sqlalchemy import Select, false, select
from sqlalchemy.orm import Session, joinedload

from eavelight.accounts.access import ClientContext
from eavelight.companies.service import get_company
from eavelight.core.records import create_not_found_error
from eavelight.documents.service import DocumentT
from eavelight.estimates.models import Estimate
from eavelight.invoices.models import Invoice
from eavelight.payments.models import Payment
from eavelight.payments.service import select_payments
from eavelight.portal.schemas import PortalInvoiceContentOut, PortalInvoiceOut


def select_sent_documents(context: ClientContext, model: type[DocumentT]) -> Select[DocumentT]:
    return (
        select(model)
        .where(model.client_id == context.client_id, model.sent_at.is_not(None))
        .options(joinedload(model.client), joinedload(model.property), joinedload(model.project))
    )


def select_estimates(context: ClientContext) -> Select[Estimate]:
    statement = select_sent_documents(context, Estimate)
    if context.link:
        # A payment or design link has no estimate_id, and so matches nothing.
        return statement.where(Estimate.id == context.link.estimate_id)
    return statement


def select_invoices(context: ClientContext) -> Select[Invoice]:
    statement = select_sent_documents(context, Invoice)
    if context.link is None:
        return statement
    if context.link.invoice_id:
        return statement.where(Invoice.id == context.link.invoice_id)
    if context.link.estimate_id:
        return statement.where(Invoice.estimate_id == context.link.estimate_id)
    return statement.where(false())


def get_estimate(context: ClientContext, estimate_id: UUID) -> Estimate:
    estimate = context.session.scalar(select_estimates(context).where(Estimate.id == estimate_id))
    if estimate is None:
        raise create_not_found_error(Estimate)
    return estimate


def get_invoice(context: ClientContext, invoice_id: UUID) -> Invoice:
    invoice = context.session.scalar(select_invoices(context).where(Invoice.id == invoice_id))
    if invoice is None:
        raise create_not_found_error(Invoice)
    return invoice


def describe_invoice(session: Session, invoice: Invoice) -> PortalInvoiceOut:
    company = get_company(session)
    content = PortalInvoiceContentOut.model_validate(invoice)
    if not company.project_numbers_beta:
        content.project = None
    payments = session.scalars(select_payments(invoice_id=invoice.id).order_by(Payment.at.desc()))
    return PortalInvoiceOut.model_validate(
        {
            **dict(content),
            "company": company,
            "payment_instructions": company.payment_instructions,
            "payments": payments.all(),
        }
    )
