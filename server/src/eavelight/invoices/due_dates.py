"""An estimate's invoice has no due date until its install is done or its balance is requested."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.companies.service import get_company
from eavelight.core.clock import get_today
from eavelight.core.records import lock_record
from eavelight.core.runtime import Runtime
from eavelight.invoices.models import Invoice
from eavelight.jobs.models import OPEN_STATUSES, Job, JobType


def has_open_install(invoice: Invoice) -> bool:
    return any(job.type == JobType.INSTALL and job.status in OPEN_STATUSES for job in invoice.jobs)


def set_default_due_date(session: Session, invoice: Invoice) -> None:
    """Start the company's payment terms today, unless `invoice` has a due date."""
    if invoice.due_date is None:
        company = get_company(session)
        invoice.due_date = get_today(company.time_zone) + timedelta(days=company.invoice_due_days)


def start_payment_terms(runtime: Runtime, session: Session, job_id: UUID) -> None:
    """Give a due date to the invoices of the finished install `job_id`."""
    invoice_ids = select(Invoice.id).join(Job, Job.opportunity_id == Invoice.opportunity_id)
    for invoice_id in session.scalars(invoice_ids.where(Job.id == job_id)).all():
        set_default_due_date(session, lock_record(session, Invoice, invoice_id))
