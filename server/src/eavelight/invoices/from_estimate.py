"""An approved estimate has one invoice, for its full total."""

from uuid import UUID

from sqlalchemy.orm import Session

from eavelight.core.errors import ConflictError
from eavelight.core.records import apply_changes, lock_record, reload_record
from eavelight.documents.service import set_items
from eavelight.estimates.models import Estimate, EstimateStatus
from eavelight.estimates.service import check_not_superseded
from eavelight.invoices.models import Invoice
from eavelight.invoices.queries import find_estimate_invoice
from eavelight.invoices.service import (
    add_invoice,
    check_total_covers_paid,
    derive_status,
    enqueue_checkout_expiry,
    issue_invoice,
)

COPIED_COLUMNS = (
    "client_id",
    "property_id",
    "project_id",
    "opportunity_id",
    "season",
    "tax_rate",
    "tax_note",
    "deposit_pct",
    "discount_pct",
    "discount_amount",
    "notes",
)


def copy_estimate(estimate: Estimate, invoice: Invoice) -> None:
    invoice.estimate_id = estimate.id
    for column in COPIED_COLUMNS:
        setattr(invoice, column, getattr(estimate, column))
    included_items = [
        item.model_copy(update={"optional": False, "selected": False})
        for item in estimate.get_line_items()
        if item.is_included
    ]
    set_items(invoice, included_items)


def get_or_create_invoice(session: Session, estimate_id: UUID) -> Invoice:
    estimate = lock_record(session, Estimate, estimate_id)
    if estimate.status != EstimateStatus.APPROVED:
        raise ConflictError("The client hasn't approved this estimate yet.")
    check_not_superseded(session, estimate)
    if invoice := find_estimate_invoice(session, estimate.id):
        return invoice
    invoice = Invoice(paid=0, credited=0)
    copy_estimate(estimate, invoice)
    reload_record(session, add_invoice(session, invoice))
    issue_invoice(session, invoice)
    return invoice


def lock_revisable_invoice(session: Session, change: Estimate) -> Invoice | None:
    """Return the invoice that approving `change` would revise, if its payments allow that."""
    if change.supersedes_estimate_id is None:
        return None
    invoice = find_estimate_invoice(session, change.supersedes_estimate_id)
    if invoice is None:
        return None
    invoice = lock_record(session, Invoice, invoice.id)
    check_total_covers_paid(invoice, change.total)
    return invoice


def revise_invoice(session: Session, change: Estimate) -> None:
    """Move the superseded estimate's invoice, with its payments, to the approved `change`."""
    if invoice := lock_revisable_invoice(session, change):
        copy_estimate(change, invoice)
        apply_changes(invoice, {"status": derive_status(invoice)})
        enqueue_checkout_expiry(session, invoice)
