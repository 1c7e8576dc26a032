"""Money collected by month and method, dated by each entry of the payment history."""

from datetime import date, timedelta

from sqlalchemy import ColumnElement, and_, func, not_, select, true
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Session

from eavelight.companies.service import get_company
from eavelight.core.clock import get_day_bounds, get_today
from eavelight.core.database import match_company
from eavelight.core.pagination import RecordPage, paginate
from eavelight.jobs.windows import get_local_date
from eavelight.payments.models import Payment, PaymentKind, PaymentMethod
from eavelight.payments.revenue import IS_REVENUE, add_months
from eavelight.payments.service import SORT_KEY, select_payments
from eavelight.reports.aggregates import add_figures, sum_where
from eavelight.reports.ranges import DateRange, match_range
from eavelight.reports.schemas import (
    RevenueFiguresOut,
    RevenueMonthOut,
    RevenueRecordQuery,
    RevenueReportOut,
)

# Includes failed refunds, which cancel the refund that they undo.
IS_RETURNED = Payment.kind != PaymentKind.PAYMENT


def match_entries(date_range: DateRange, time_zone: str) -> ColumnElement[bool]:
    return and_(IS_REVENUE, match_range(Payment.at, date_range, time_zone))


def resolve_days(session: Session, date_range: DateRange, time_zone: str) -> tuple[date, date]:
    """Close an open range: it starts with the first entry's month and ends with today's."""
    statement = select(func.min(Payment.at), func.max(Payment.at))
    instants = session.execute(statement.where(match_entries(date_range, time_zone))).one()
    days = [get_local_date(instant, time_zone) for instant in instants if instant]
    days += [day for day in (date_range.from_date, date_range.to_date) if day]
    days.append(get_today(time_zone))
    return (
        date_range.from_date or add_months(min(days), 0),
        date_range.to_date or get_month_end(max(days)),
    )


def get_month_end(day: date) -> date:
    return add_months(day, 1) - timedelta(days=1)


def split_into_months(first_day: date, last_day: date) -> list[tuple[date, date]]:
    months = []
    while first_day <= last_day:
        months.append((first_day, min(get_month_end(first_day), last_day)))
        first_day = add_months(first_day, 1)
    return months


def build_revenue_report(session: Session, date_range: DateRange) -> RevenueReportOut:
    """Return a row for every month of the range, with or without entries."""
    time_zone = get_company(session).time_zone
    months = split_into_months(*resolve_days(session, date_range, time_zone))
    month_starts = [get_day_bounds(first_day, time_zone)[0] for first_day, _ in months]
    # width_bucket returns the 1-based index of the last month start that is not after the entry.
    month_number = func.width_bucket(Payment.at, array(month_starts)).label("month_number")
    statement = (
        select(
            month_number,
            *(
                sum_where(Payment.amount, Payment.method == method).label(method)
                for method in PaymentMethod
            ),
            sum_where(Payment.amount, true()).label("amount"),
            sum_where(Payment.amount, IS_RETURNED).label("returned"),
            func.count().label("entry_count"),
        )
        .where(match_company(session, Payment), match_entries(date_range, time_zone))
        .group_by(month_number)
    )
    figures = {row["month_number"]: dict(row) for row in session.execute(statement).mappings()}
    rows = [
        RevenueMonthOut(from_date=first_day, to_date=last_day, **figures.get(number, {}))
        for number, (first_day, last_day) in enumerate(months, start=1)
    ]
    return RevenueReportOut(rows=rows, total=add_figures(RevenueFiguresOut, rows))


def list_revenue_records(session: Session, query: RevenueRecordQuery) -> RecordPage[Payment]:
    time_zone = get_company(session).time_zone
    statement = select_payments(**query.get_filters("method")).where(
        match_entries(query, time_zone)
    )
    if query.is_returned is not None:
        statement = statement.where(IS_RETURNED if query.is_returned else not_(IS_RETURNED))
    return paginate(session, statement, query, SORT_KEY, descending=True)
