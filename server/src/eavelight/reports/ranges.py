from datetime import date, datetime

from pydantic import Field, ValidationInfo, field_validator
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, true

from eavelight.core.clock import get_day_bounds
from eavelight.core.schemas import CalendarDate, Schema


class DateRange(Schema):
    """Days in the company's time zone. Both ends are included."""

    from_date: CalendarDate | None = Field(default=None, description="Omit for no first day.")
    to_date: CalendarDate | None = Field(default=None, description="Omit for no last day.")

    @field_validator("to_date")
    @classmethod
    def check_order(cls, to_date: date | None, info: ValidationInfo) -> date | None:
        from_date = info.data.get("from_date")
        if from_date and to_date and to_date < from_date:
            raise ValueError("Choose a last day on or after the first day")
        return to_date


def match_range(
    instant: SQLColumnExpression[datetime | None], date_range: DateRange, time_zone: str
) -> ColumnElement[bool]:
    conditions = []
    if date_range.from_date:
        start, _ = get_day_bounds(date_range.from_date, time_zone)
        conditions.append(instant >= start)
    if date_range.to_date:
        _, end = get_day_bounds(date_range.to_date, time_zone)
        conditions.append(instant < end)
    return and_(true(), *conditions)
