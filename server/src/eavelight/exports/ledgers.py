"""The bookkeeper's CSV files. Amounts are dollars, and dates are in the company's time zone.

They select their rows as the reports do, so that their sums equal the reports' totals.
"""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from eavelight.clients.models import Client, Property
from eavelight.core.csv_export import Cell
from eavelight.core.money import convert_to_dollars, format_percent
from eavelight.documents.schemas import PricedLineItem
from eavelight.invoices.models import Invoice
from eavelight.jobs.windows import get_local_date
from eavelight.payments.models import Payment
from eavelight.payments.revenue import IS_REVENUE
from eavelight.reports.ranges import DateRange, match_range
from eavelight.reports.sales_tax import IS_BILLED, select_entries

FETCH_ROW_COUNT = 500

Rows = Iterator[list[Cell]]


@dataclass(frozen=True)
class Ledger:
    name: str
    header: list[str]
    # Takes the session, the date range and the company's time zone.
    iterate_rows: Callable[[Session, DateRange, str], Rows]


def stream_rows(session: Session, statement: Select[*tuple[Any, ...]]) -> Iterator[Any]:
    """Read through a server-side cursor, so that memory does not grow with the row count."""
    yield from session.execute(statement.execution_options(yield_per=FETCH_ROW_COUNT))


def format_flag(is_set: bool) -> str:
    return "Yes" if is_set else "No"


def iterate_amount_cells(invoice: Invoice) -> Rows:
    """Yield the cells from Type to Amount. An invoice's amounts add up to its total."""
    for item in map(PricedLineItem.model_validate, invoice.items):
        if item.is_included:
            price, amount = map(convert_to_dollars, (item.unit_price, item.line_total))
            quantity = Decimal(f"{item.qty.normalize():f}")
            taxable = format_flag(item.taxable)
            yield ["Item", item.description, quantity, item.unit, price, taxable, amount]
    adjustments = [
        ("Discount", "Discount", -invoice.discount),
        ("Tax", f"Sales tax ({format_percent(invoice.tax_rate)})", invoice.tax),
    ]
    for kind, description, amount_cents in adjustments:
        if amount_cents:
            yield [kind, description, None, None, None, None, convert_to_dollars(amount_cents)]


def iterate_invoice_lines(session: Session, date_range: DateRange, time_zone: str) -> Rows:
    statement = (
        select(Invoice, Invoice.sent_at, Client.name, Property.address)
        .join(Client, Client.id == Invoice.client_id)
        .outerjoin(Property, Property.id == Invoice.property_id)
        .where(IS_BILLED, match_range(Invoice.sent_at, date_range, time_zone))
        .order_by(Invoice.number)
    )
    for invoice, sent_at, client_name, address in stream_rows(session, statement):
        dates = [get_local_date(sent_at, time_zone), invoice.due_date]
        status = invoice.status.capitalize()
        for cells in iterate_amount_cells(invoice):
            yield [invoice.number, *dates, client_name, address, status, *cells]


def iterate_payments(session: Session, date_range: DateRange, time_zone: str) -> Rows:
    statement = (
        select(Payment, Invoice.number, Client.name)
        .join(Payment.invoice)
        .join(Payment.client)
        .where(IS_REVENUE, match_range(Payment.at, date_range, time_zone))
        .order_by(Payment.at, Payment.id)
    )
    for payment, invoice_number, client_name in stream_rows(session, statement):
        yield [
            get_local_date(payment.at, time_zone),
            invoice_number,
            client_name,
            payment.kind.replace("_", " ").capitalize(),
            payment.method.capitalize(),
            payment.check_no or payment.provider_ref,
            format_flag(payment.is_deposit),
            convert_to_dollars(payment.amount),
            convert_to_dollars(payment.credit),
            payment.note,
        ]


def iterate_tax_entries(session: Session, date_range: DateRange, time_zone: str) -> Rows:
    entries = select_entries(date_range, time_zone)
    statement = (
        select(entries, Client.name, Property.address)
        .join(Client, Client.id == entries.c.client_id)
        .join(Invoice, Invoice.id == entries.c.invoice_id)
        .outerjoin(Property, Property.id == Invoice.property_id)
        .order_by(entries.c.at, entries.c.id)
    )
    for entry in stream_rows(session, statement):
        taxable_sales = entry.total - entry.non_taxable_sales - entry.tax
        amounts = (taxable_sales, entry.non_taxable_sales, entry.tax, entry.total)
        yield [
            get_local_date(entry.at, time_zone),
            entry.invoice_number,
            entry.name,
            entry.address,
            "Credit" if entry.is_credit else "Invoice",
            format_percent(entry.tax_rate),
            *map(convert_to_dollars, amounts),
        ]


INVOICE_LINES = Ledger(
    "invoice-lines",
    [
        *("Invoice", "Invoice date", "Due date", "Client", "Address", "Status"),
        *("Type", "Description", "Quantity", "Unit", "Unit price", "Taxable", "Amount"),
    ],
    iterate_invoice_lines,
)
PAYMENTS = Ledger(
    "payments",
    [
        *("Date", "Invoice", "Client", "Type", "Method", "Reference", "Deposit"),
        *("Amount", "Credited", "Note"),
    ],
    iterate_payments,
)
TAX = Ledger(
    "tax",
    [
        *("Date", "Invoice", "Client", "Address", "Type", "Tax rate"),
        *("Taxable sales", "Non-taxable sales", "Tax", "Total"),
    ],
    iterate_tax_entries,
)
LEDGERS = (INVOICE_LINES, PAYMENTS, TAX)
