from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Session

from eavelight.accounts.links import create_link
from eavelight.accounts.models import AccessLink
from eavelight.companies.service import get_company
from eavelight.core.clock import get_now
from eavelight.core.counters import allocate_number
from eavelight.core.errors import ConflictError, InvalidFieldError
from eavelight.core.money import format_currency
from eavelight.core.outbox import Queue, enqueue_task
from eavelight.core.records import add_record, get_record, lock_record, reload_record
from eavelight.core.season import get_current_season
from eavelight.core.settings import Settings
from eavelight.documents.service import build_document, edit_document
from eavelight.invoices.due_dates import has_open_install, set_default_due_date
from eavelight.invoices.models import Invoice, InvoiceStatus
from eavelight.invoices.schemas import InvoiceCreate, InvoiceUpdate
from eavelight.jobs.models import Job
from eavelight.timeline.models import ActivityKind
from eavelight.timeline.recording import record_document_activity

EXPIRE_STALE_CHECKOUTS = "expire_stale_checkouts"
SEND_INVOICE_MAIL = "send_invoice_mail"


def derive_status(invoice: Invoice) -> InvoiceStatus:
    if invoice.voided_at:
        return InvoiceStatus.VOID
    if invoice.sent_at is None:
        return InvoiceStatus.DRAFT
    if invoice.settled >= invoice.total:
        return InvoiceStatus.PAID
    return InvoiceStatus.PARTIAL if invoice.settled > 0 else InvoiceStatus.SENT


def check_not_void(invoice: Invoice) -> None:
    if invoice.voided_at:
        raise ConflictError("This invoice is void.", code="invoice_void")


def check_total_covers_paid(invoice: Invoice, total: int) -> None:
    if total < invoice.settled:
        verb = "paid or credited" if invoice.credited else "paid"
        amount = format_currency(invoice.settled)
        message = f"The total can't be less than the {amount} already {verb}"
        raise InvalidFieldError("items", message, code="total_below_paid")


def check_job_owner(session: Session, job_id: UUID | None, client_id: UUID) -> None:
    if job_id and get_record(session, Job, job_id).client_id != client_id:
        raise InvalidFieldError("jobId", "This job belongs to another client")


def resolve_season(session: Session, job_id: UUID | None) -> int:
    if job_id:
        return get_record(session, Job, job_id).season
    return get_current_season(get_company(session).time_zone)


def issue_invoice(session: Session, invoice: Invoice) -> None:
    """Make `invoice` visible to its client and count it in the outstanding balance."""
    if invoice.sent_at is None:
        if not (invoice.estimate_id and has_open_install(invoice)):
            set_default_due_date(session, invoice)
        invoice.sent_at = get_now()
        record_document_activity(session, ActivityKind.INVOICE_ISSUED, invoice)
    invoice.status = derive_status(invoice)


def set_paid(session: Session, invoice: Invoice, paid: int, credited: int) -> None:
    invoice.paid = paid
    invoice.credited = credited
    issue_invoice(session, invoice)


def enqueue_checkout_expiry(session: Session, invoice: Invoice) -> None:
    """Close the card checkouts that were opened for a higher balance than `invoice` has now."""
    if invoice.sent_at:
        enqueue_task(session, EXPIRE_STALE_CHECKOUTS, invoice.id, Queue.DEFAULT)


def add_invoice(session: Session, invoice: Invoice) -> Invoice:
    invoice.number = allocate_number(session, "invoice")
    return add_record(session, invoice)


def create_invoice(session: Session, body: InvoiceCreate) -> Invoice:
    invoice = build_document(session, Invoice, body, default_deposit_pct=Decimal(0))
    check_job_owner(session, body.job_id, body.client_id)
    invoice.job_id = body.job_id
    invoice.season = resolve_season(session, body.job_id)
    invoice.due_date = body.due_date
    return add_invoice(session, invoice)


def update_invoice(session: Session, invoice_id: UUID, body: InvoiceUpdate) -> Invoice:
    invoice = lock_record(session, Invoice, invoice_id)
    check_not_void(invoice)
    check_job_owner(session, body.job_id, invoice.client_id)
    edit_document(session, invoice, body)
    if body.job_id and invoice.estimate_id is None:
        invoice.season = resolve_season(session, body.job_id)
    check_total_covers_paid(invoice, invoice.total)
    invoice.status = derive_status(invoice)
    enqueue_checkout_expiry(session, invoice)
    return reload_record(session, invoice)


def send_invoice(session: Session, settings: Settings, invoice_id: UUID, email: bool) -> AccessLink:
    invoice = lock_record(session, Invoice, invoice_id)
    check_not_void(invoice)
    if not invoice.items:
        raise InvalidFieldError("items", "Add at least one item")
    issue_invoice(session, invoice)
    if not invoice.is_deposit_outstanding:
        set_default_due_date(session, invoice)
    link = create_link(session, settings, invoice.client_id, invoice_id=invoice.id)
    if email and invoice.client.email:
        enqueue_task(session, SEND_INVOICE_MAIL, link.id, Queue.MAIL)
    return link


def void_invoice(session: Session, invoice_id: UUID) -> Invoice:
    invoice = lock_record(session, Invoice, invoice_id)
    if invoice.paid:
        raise ConflictError(
            f"{format_currency(invoice.paid)} has been paid. Refund or reverse the payments first.",
            code="invoice_has_payments",
        )
    if invoice.voided_at is None:
        invoice.voided_at = get_now()
        record_document_activity(session, ActivityKind.INVOICE_VOIDED, invoice)
    invoice.status = derive_status(invoice)
    enqueue_checkout_expiry(session, invoice)
    return invoice
