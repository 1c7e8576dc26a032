"""Revenue is the money received in a month of the company's time zone, less what went back."""

from datetime import date

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.orm import Session

from eavelight.core.clock import get_day_bounds
from eavelight.payments.models import Payment, PaymentStatus

IS_REVENUE = Payment.status == PaymentStatus.SUCCEEDED


def add_months(day: date, month_count: int) -> date:
    """Return the first day of the month that is `month_count` months after that of `day`."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    return date(year, month_index + 1, 1)


def match_revenue_month(month: date, time_zone: str) -> ColumnElement[bool]:
    start, _ = get_day_bounds(add_months(month, 0), time_zone)
    end, _ = get_day_bounds(add_months(month, 1), time_zone)
    return and_(Payment.at >= start, Payment.at < end, IS_REVENUE)


def calculate_revenue(session: Session, months: list[date], time_zone: str) -> dict[date, int]:
    subqueries = [
        select(func.coalesce(func.sum(Payment.amount), 0))
        .where(match_revenue_month(month, time_zone))
        .scalar_subquery()
        for month in months
    ]
    amounts = session.execute(select(*subqueries)).one()
    return dict(zip(months, map(int, amounts), strict=True))
