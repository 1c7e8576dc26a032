"""Today's unpaid balances by days past due. The range selects invoices by their issue date."""

from datetime import date, timedelta

from sqlalchemy import ColumnElement, and_, case, func, select
from sqlalchemy.orm import Session

from eavelight.companies.service import get_company
from eavelight.core.clock import get_today
from eavelight.core.pagination import Page
from eavelight.invoices.models import Invoice
from eavelight.invoices.queries import (
    INVOICE_SUMMARY_PROJECTION,
    IS_UNPAID,
    UNPAID_BALANCE,
    match_status,
)
from eavelight.invoices.schemas import InvoiceSummaryOut
from eavelight.reports.aggregates import add_figures
from eavelight.reports.ranges import DateRange, match_range
from eavelight.reports.schemas import (
    AgeBucket,
    AgingBucketOut,
    AgingFiguresOut,
    AgingRecordQuery,
    AgingReportOut,
)

# An invoice is in the first bucket whose day count it exceeds.
OVERDUE_DAY_COUNTS = {
    AgeBucket.OVER_90_DAYS: 90,
    AgeBucket.DAYS_61_TO_90: 60,
    AgeBucket.DAYS_31_TO_60: 30,
    AgeBucket.DAYS_1_TO_30: 0,
}


def select_bucket(today: date) -> ColumnElement[str]:
    """An invoice without a due date is current."""
    conditions = [
        (Invoice.due_date < today - timedelta(days=day_count), bucket.value)
        for bucket, day_count in OVERDUE_DAY_COUNTS.items()
    ]
    return case(*conditions, else_=AgeBucket.CURRENT.value)


def match_invoices(date_range: DateRange, time_zone: str) -> ColumnElement[bool]:
    return and_(IS_UNPAID, match_range(Invoice.sent_at, date_range, time_zone))


def build_aging_report(session: Session, date_range: DateRange) -> AgingReportOut:
    time_zone = get_company(session).time_zone
    today = get_today(time_zone)
    bucket = select_bucket(today).label("bucket")
    statement = (
        select(
            bucket, func.count().label("invoice_count"), func.sum(UNPAID_BALANCE).label("balance")
        )
        .where(match_invoices(date_range, time_zone))
        .group_by(bucket)
    )
    figures = {row.bucket: AgingBucketOut.model_validate(row) for row in session.execute(statement)}
    rows = [figures.get(name, AgingBucketOut(bucket=name)) for name in AgeBucket]
    overdue_rows = [row for row in rows if row.bucket != AgeBucket.CURRENT]
    return AgingReportOut(
        today=today,
        rows=rows,
        total=add_figures(AgingFiguresOut, rows),
        overdue=add_figures(AgingFiguresOut, overdue_rows),
    )


def list_aging_records(session: Session, query: AgingRecordQuery) -> Page[InvoiceSummaryOut]:
    """List the oldest invoice first."""
    time_zone = get_company(session).time_zone
    today = get_today(time_zone)
    statement = INVOICE_SUMMARY_PROJECTION.statement.where(match_invoices(query, time_zone))
    if query.bucket == "overdue":
        statement = statement.where(match_status("overdue", today))
    elif query.bucket:
        statement = statement.where(select_bucket(today) == query.bucket)
    return INVOICE_SUMMARY_PROJECTION.paginate(session, statement, query, [Invoice.number])
