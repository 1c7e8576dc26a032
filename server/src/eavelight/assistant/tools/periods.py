"""Turns a named period into dates, so that the model never calculates one."""

from dataclasses import dataclass
from datetime import date, timedelta
from typing import Literal, Self, get_args

from pydantic import Field, model_validator

from eavelight.assistant.tools.base import ToolArguments
from eavelight.core.schemas import CalendarDate
from eavelight.jobs.windows import format_day
from eavelight.payments.revenue import add_months

Period = Literal[
    "yesterday",
    "today",
    "tomorrow",
    "day_after_tomorrow",
    "last_week",
    "this_week",
    "next_week",
    "this_weekend",
    "next_weekend",
    "last_month",
    "this_month",
    "next_month",
    "last_quarter",
    "this_quarter",
    "last_year",
    "this_year",
    "last_12_months",
    "upcoming",
]
Weekday = Literal["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"]

DAY_OFFSETS = {"yesterday": -1, "today": 0, "tomorrow": 1, "day_after_tomorrow": 2}
UNIT_OFFSETS = {"last": -1, "this": 0, "next": 1}
UNIT_MONTH_COUNTS = {"month": 1, "quarter": 3, "year": 12}
ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class DayRange:
    first_day: date
    last_day: date


class PeriodArguments(ToolArguments):
    period: Period | None = None
    weekday: Weekday | None = Field(
        default=None, description="The next such day, or that day of the week in `period`."
    )
    next_day_count: int | None = Field(
        default=None, ge=1, le=366, description="For 'the next N days', starting today."
    )
    past_day_count: int | None = Field(
        default=None, ge=1, le=366, description="For 'the last N days', ending today."
    )
    from_date: CalendarDate | None = Field(
        default=None, description="Only for a date that the user stated. YYYY-MM-DD."
    )
    to_date: CalendarDate | None = Field(default=None, description="Defaults to from_date.")

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if self.from_date and self.to_date and self.to_date < self.from_date:
            raise ValueError("to_date must not be before from_date")
        return self

    def resolve_range(self, today: date, default_period: Period) -> DayRange:
        if self.weekday:
            start = resolve_period(self.period or "today", today).first_day
            day_count = (get_args(Weekday).index(self.weekday) - start.weekday()) % 7
            day = start + timedelta(days=day_count)
            return DayRange(day, day)
        if self.next_day_count:
            return DayRange(today, today + timedelta(days=self.next_day_count - 1))
        if self.past_day_count:
            return DayRange(today - timedelta(days=self.past_day_count - 1), today)
        if self.from_date and not self.period:
            return DayRange(self.from_date, self.to_date or self.from_date)
        if self.to_date and not self.period:
            return DayRange(min(today, self.to_date), self.to_date)
        return resolve_period(self.period or default_period, today)


def resolve_period(period: Period, today: date) -> DayRange:
    """A week runs from Sunday to Saturday, as on the Calendar."""
    if period in DAY_OFFSETS:
        day = today + timedelta(days=DAY_OFFSETS[period])
        return DayRange(day, day)
    if period == "upcoming":
        return DayRange(today, today + timedelta(days=365))
    if period == "last_12_months":
        return DayRange(add_months(today, -11), today)
    prefix, unit = period.split("_")
    offset = UNIT_OFFSETS[prefix]
    if unit in UNIT_MONTH_COUNTS:
        month_count = UNIT_MONTH_COUNTS[unit]
        start = add_months(today, offset * month_count - (today.month - 1) % month_count)
        return DayRange(start, add_months(start, month_count) - ONE_DAY)
    if unit == "weekend":
        sunday = today + timedelta(days=7 * offset + 7 - today.isoweekday())
        return DayRange(sunday - ONE_DAY, sunday)
    sunday = today + timedelta(days=7 * offset - today.isoweekday() % 7)
    return DayRange(sunday, sunday + timedelta(days=6))


def format_date(day: date, today: date) -> str:
    return format_day(day) if day.year == today.year else f"{format_day(day)}, {day.year}"


def format_full_date(day: date) -> str:
    return f"{day:%b} {day.day}, {day.year}"


def describe_range(dates: DayRange, today: date) -> str:
    """Return a phrase that ends a sentence, such as "tomorrow (Tue, Nov 3)"."""
    first_day, last_day = (format_date(day, today) for day in (dates.first_day, dates.last_day))
    if dates == resolve_period("upcoming", today):
        return "coming up"
    if dates == resolve_period("this_year", dates.first_day):
        return f"in {dates.first_day.year}"
    if dates == resolve_period("this_month", dates.first_day):
        return f"in {dates.first_day:%B %Y}"
    if dates.first_day.year != dates.last_day.year:
        return f"from {format_full_date(dates.first_day)} to {format_full_date(dates.last_day)}"
    if first_day != last_day:
        return f"from {first_day} to {last_day}"
    name = {-1: "yesterday", 0: "today", 1: "tomorrow"}.get((dates.first_day - today).days)
    return f"{name} ({first_day})" if name else f"on {first_day}"
