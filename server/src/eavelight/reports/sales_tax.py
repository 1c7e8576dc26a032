"""Sales tax on the accrual basis.

An invoice counts on the day that it was issued, and a refund's credit on the day of the refund, so
a refund does not change a period that has been filed. A void invoice and its credits never count.
"""

from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Numeric,
    Select,
    SQLColumnExpression,
    Subquery,
    and_,
    case,
    cast,
    column,
    false,
    func,
    not_,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Bundle, Session, aliased

from eavelight.clients.models import Client
from eavelight.companies.service import get_company
from eavelight.core.pagination import RecordPage, encode_cursor, paginate
from eavelight.invoices.models import Invoice, InvoiceStatus
from eavelight.payments.models import Payment
from eavelight.payments.revenue import IS_REVENUE
from eavelight.payments.service import SORT_KEY
from eavelight.reports.aggregates import add_figures
from eavelight.reports.ranges import DateRange, match_range
from eavelight.reports.schemas import (
    SalesTaxRecordQuery,
    SalesTaxReportOut,
    TaxFiguresOut,
    TaxRateOut,
)

IS_BILLED = Invoice.status.not_in((InvoiceStatus.DRAFT, InvoiceStatus.VOID))
SALES = Invoice.subtotal - Invoice.discount

Cents = SQLColumnExpression[int]


def select_share(amount: Cents, part: Cents, whole: Cents) -> ColumnElement[int]:
    """Return amount * part / whole, rounded half up, or 0 if `whole` is 0."""
    share = cast(amount, Numeric) * part / cast(func.nullif(whole, 0), Numeric)
    return func.coalesce(func.round(share), 0).cast(BigInteger)


def select_taxable_sales() -> ColumnElement[int]:
    """The base of Invoice.tax, as `calculate_totals` derives it from the line items."""
    items = func.jsonb_array_elements(Invoice.items).table_valued(column("value", JSONB))
    item = items.c.value
    is_included = item["selected"].as_boolean() | not_(item["optional"].as_boolean())
    subtotal = func.coalesce(func.sum(item["line_total"].astext.cast(BigInteger)), 0)
    from_items = (
        select(subtotal - select_share(Invoice.discount, subtotal, Invoice.subtotal))
        .where(item["taxable"].as_boolean(), is_included)
        .correlate(Invoice)
        .scalar_subquery()
    )
    # Most invoices are wholly taxable, and unnesting their items would dominate the query.
    has_non_taxable_item = Invoice.items.contains([{"taxable": False}])
    return case((has_non_taxable_item, from_items), else_=SALES).cast(BigInteger)


def select_credit_share(amount: Cents) -> ColumnElement[int]:
    """The part of an invoice's `amount` that a refund credits.

    Rounding the running total makes the shares of a fully credited invoice add up to `amount`.
    """
    earlier = aliased(Payment)
    earlier_credit = (
        select(func.coalesce(func.sum(earlier.credit), 0))
        .where(
            earlier.invoice_id == Payment.invoice_id,
            tuple_(earlier.at, earlier.id) < tuple_(Payment.at, Payment.id),
        )
        .correlate(Payment)
        .scalar_subquery()
    )
    share_after = select_share(amount, earlier_credit + Payment.credit, Invoice.total)
    return share_after - select_share(amount, earlier_credit, Invoice.total)


def select_entry_parts(date_range: DateRange, time_zone: str) -> list[Select[*tuple[Any, ...]]]:
    """Return a statement for the invoices and one for the credits, with the same columns."""
    non_taxable_sales = SALES - select_taxable_sales()
    invoice_columns = (
        Invoice.tax_rate,
        Invoice.id.label("invoice_id"),
        Invoice.number.label("invoice_number"),
        Invoice.client_id,
    )
    invoices = select(
        Invoice.id,
        false().label("is_credit"),
        Invoice.sent_at.label("at"),
        Invoice.total,
        non_taxable_sales.label("non_taxable_sales"),
        Invoice.tax,
        *invoice_columns,
    ).where(IS_BILLED, match_range(Invoice.sent_at, date_range, time_zone))
    is_credit = and_(IS_REVENUE, Payment.credit > 0)
    credits = (
        select(
            Payment.id,
            true().label("is_credit"),
            Payment.at,
            (-Payment.credit).label("total"),
            (-select_credit_share(non_taxable_sales)).label("non_taxable_sales"),
            (-select_credit_share(Invoice.tax)).label("tax"),
            *invoice_columns,
        )
        .join(Payment.invoice)
        .where(IS_BILLED, is_credit, match_range(Payment.at, date_range, time_zone))
    )
    return [invoices, credits]


def select_entries(date_range: DateRange, time_zone: str) -> Subquery:
    return union_all(*select_entry_parts(date_range, time_zone)).subquery("entries")


def build_sales_tax_report(session: Session, date_range: DateRange) -> SalesTaxReportOut:
    entry = select_entries(date_range, get_company(session).time_zone).c
    non_taxable_sales, tax = func.sum(entry.non_taxable_sales), func.sum(entry.tax)
    statement = (
        select(
            entry.tax_rate,
            (func.sum(entry.total) - non_taxable_sales - tax).label("taxable_sales"),
            non_taxable_sales.label("non_taxable_sales"),
            tax.label("tax"),
            func.count().filter(not_(entry.is_credit)).label("invoice_count"),
            func.count().filter(entry.is_credit).label("credit_count"),
        )
        .group_by(entry.tax_rate)
        .order_by(entry.tax_rate.desc())
    )
    rows = [TaxRateOut.model_validate(row) for row in session.execute(statement)]
    return SalesTaxReportOut(rows=rows, total=add_figures(TaxFiguresOut, rows))


def paginate_entries(
    session: Session, entries: Subquery, query: SalesTaxRecordQuery
) -> RecordPage[Any]:
    entry = entries.c
    taxable_sales = (entry.total - entry.non_taxable_sales - entry.tax).label("taxable_sales")
    client_name = select(Client.name).where(Client.id == entry.client_id).scalar_subquery()
    record: Bundle[Any] = Bundle("record", *entry, taxable_sales, client_name.label("client_name"))
    statement: Select[Any] = select(record)
    if query.tax_rate is not None:
        statement = statement.where(entry.tax_rate == query.tax_rate)
    sort_key = [entry.at.label("at"), entry.id.label("id")]
    return paginate(session, statement, query, sort_key, descending=True)


def list_sales_tax_records(session: Session, query: SalesTaxRecordQuery) -> RecordPage[Any]:
    """Return rows with the fields of TaxEntryOut, the latest first.

    Invoices and credits are paged apart and merged, because PostgreSQL would compute every row of
    their union before it sorted them.
    """
    parts = select_entry_parts(query, get_company(session).time_zone)
    pages = [paginate_entries(session, part.subquery(), query) for part in parts]
    entries = [entry for page in pages for entry in page.items]
    items = sorted(entries, key=lambda entry: (entry.at, entry.id), reverse=True)[: query.limit]
    has_next_page = len(entries) > query.limit or any(page.next_cursor for page in pages)
    return RecordPage(items, encode_cursor(items[-1], SORT_KEY) if has_next_page else None)
