from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.orm import Session

from eavelight.companies.service import get_company
from eavelight.core.clock import get_today
from eavelight.core.database import match_company
from eavelight.core.pagination import Page
from eavelight.core.projection import Projection
from eavelight.documents.service import filter_documents
from eavelight.invoices.models import UNPAID_STATUSES, Invoice, InvoiceStatus
from eavelight.invoices.schemas import InvoiceCountsOut, InvoiceOut, InvoiceQuery, InvoiceSummaryOut
from eavelight.jobs.models import Job

IS_UNPAID = Invoice.status.in_(UNPAID_STATUSES)
IS_OVERPAID = and_(
    Invoice.paid > 0, or_(Invoice.settled > Invoice.total, Invoice.status == InvoiceStatus.VOID)
)
UNPAID_BALANCE = Invoice.total - Invoice.settled

INVOICE_PROJECTION = Projection(Invoice, InvoiceOut)
INVOICE_SUMMARY_PROJECTION = Projection(Invoice, InvoiceSummaryOut)


def match_status(status: str, today: date) -> ColumnElement[bool]:
    if status == "unpaid":
        return IS_UNPAID
    if status == "overdue":
        return and_(IS_UNPAID, Invoice.due_date < today)
    if status == "overpaid":
        return IS_OVERPAID
    return Invoice.status == status


def list_invoices(session: Session, query: InvoiceQuery) -> Page[InvoiceSummaryOut]:
    statement = filter_documents(INVOICE_SUMMARY_PROJECTION.statement, Invoice, query)
    if query.estimate_id:
        statement = statement.where(Invoice.estimate_id == query.estimate_id)
    if query.job_id:
        opportunity_id = select(Job.opportunity_id).filter_by(id=query.job_id).scalar_subquery()
        statement = statement.where(
            or_(Invoice.job_id == query.job_id, Invoice.opportunity_id == opportunity_id)
        )
    if query.status:
        today = get_today(get_company(session).time_zone)
        statement = statement.where(match_status(query.status, today))
    return INVOICE_SUMMARY_PROJECTION.paginate(
        session, statement, query, [Invoice.number], descending=True
    )


def count_invoices(session: Session, client_id: UUID | None = None) -> InvoiceCountsOut:
    today = get_today(get_company(session).time_zone)
    statuses = ("draft", "unpaid", "overdue", "paid", "overpaid", "void")
    outstanding_balance = func.coalesce(func.sum(UNPAID_BALANCE).filter(IS_UNPAID), 0)
    statement = select(
        func.count().label("all"),
        outstanding_balance.label("outstanding_balance"),
        *(func.count().filter(match_status(status, today)).label(status) for status in statuses),
    ).where(match_company(session, Invoice))
    if client_id:
        statement = statement.where(Invoice.client_id == client_id)
    return InvoiceCountsOut.model_validate(session.execute(statement).one())


def find_estimate_invoice(session: Session, estimate_id: UUID) -> Invoice | None:
    return session.scalar(
        select(Invoice).where(
            Invoice.estimate_id == estimate_id, Invoice.status != InvoiceStatus.VOID
        )
    )
