"""A season is named by the year of its holidays, and runs from March to the next February."""

from datetime import date, datetime
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import Field
from sqlalchemy import text
from sqlalchemy.orm import mapped_column

from eavelight.core.clock import get_today

FIRST_MONTH = 3
# A takedown before this month removes the previous year's lights.
FIRST_TAKEDOWN_MONTH = 7

Season = Annotated[int, Field(ge=1999, le=2100, description="The year of the season's holidays.")]
SeasonColumn = Annotated[
    int, mapped_column(server_default=text("extract(year FROM now() - interval '2 months')"))
]


def get_season(day: date, first_month: int = FIRST_MONTH) -> int:
    return day.year if day.month >= first_month else day.year - 1


def get_current_season(time_zone: str) -> int:
    return get_season(get_today(time_zone))


def get_sales_season(time_zone: str) -> int:
    """Return the season of new estimates. From January on, they are for the coming holidays."""
    return get_today(time_zone).year


def get_visit_season(start: datetime, time_zone: str, *, is_takedown: bool) -> int:
    day = start.astimezone(ZoneInfo(time_zone)).date()
    return get_season(day, FIRST_TAKEDOWN_MONTH if is_takedown else FIRST_MONTH)
