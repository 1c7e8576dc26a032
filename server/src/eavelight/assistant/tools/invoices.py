from collections.abc import Sequence

from sqlalchemy import ColumnElement, func, select

from eavelight.assistant.access import ToolContext
from eavelight.assistant.schemas import LinkOut, LinkTarget, SectionOut
from eavelight.assistant.tools.base import (
    MAX_RECORD_COUNT,
    ToolResult,
    describe_truncation,
    format_count,
    join_details,
)
from eavelight.assistant.tools.client_lookup import ClientArguments, find_client
from eavelight.assistant.tools.periods import format_date
from eavelight.core.money import format_currency
from eavelight.invoices.models import Invoice
from eavelight.invoices.queries import INVOICE_SUMMARY_PROJECTION, UNPAID_BALANCE, match_status
from eavelight.invoices.schemas import InvoiceSummaryOut


class UnpaidArguments(ClientArguments):
    overdue_only: bool = False


def describe_invoice(context: ToolContext, invoice: InvoiceSummaryOut) -> str:
    due = None
    if invoice.due_date:
        prefix = "overdue since" if invoice.due_date < context.today else "due"
        due = f"{prefix} {format_date(invoice.due_date, context.today)}"
    balance = f"{invoice.client.name} owes {format_currency(invoice.balance)}"
    return join_details(f"{balance} on invoice #{invoice.number}", due)


def load_invoices(
    context: ToolContext, conditions: Sequence[ColumnElement[bool]], limit: int
) -> list[InvoiceSummaryOut]:
    """Return the earliest due first, so that a cut list keeps the overdue ones."""
    statement = INVOICE_SUMMARY_PROJECTION.statement.where(*conditions)
    ordering = (Invoice.due_date, Invoice.number)
    records = context.session.scalars(statement.order_by(*ordering).limit(limit))
    return [InvoiceSummaryOut.model_validate(record) for record in records]


def list_unpaid_invoices(context: ToolContext, arguments: UnpaidArguments) -> ToolResult:
    client = find_client(context.session, arguments)
    status = "overdue" if arguments.overdue_only else "unpaid"
    conditions = [match_status(status, context.today)]
    if client:
        conditions.append(Invoice.client_id == client.id)
    totals = select(func.count(), func.sum(UNPAID_BALANCE)).where(*conditions)
    count, balance = context.session.execute(totals).one()
    if count == 0:
        subject = f"{client.name} has" if client else "You have"
        return ToolResult(SectionOut(summary=f"{subject} no {status} invoices."))

    invoices = load_invoices(context, conditions, MAX_RECORD_COUNT)
    subject = f"{client.name} owes" if client else "You're owed"
    summary = f"{subject} {format_currency(balance)} on {format_count(count, f'{status} invoice')}."
    target = LinkTarget.OVERDUE_INVOICES if arguments.overdue_only else LinkTarget.UNPAID_INVOICES
    section = SectionOut(
        summary=summary + describe_truncation(count > len(invoices)),
        invoices=invoices,
        link=None if client else LinkOut(target=target),
    )
    return ToolResult(section, [describe_invoice(context, invoice) for invoice in invoices])
