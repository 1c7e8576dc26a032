"""Time windows in a company's time zone."""

from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo


def convert_to_instant(value: datetime, time_zone: str) -> datetime:
    """Return `value` in UTC. Without an offset, it is a wall-clock time in `time_zone`."""
    aware_value = value if value.tzinfo else value.replace(tzinfo=ZoneInfo(time_zone))
    return aware_value.astimezone(UTC)


def convert_to_wall_clock(instant: datetime, time_zone: str) -> datetime:
    """Return a naive datetime. Days added to it keep the time of day across clock changes."""
    return instant.astimezone(ZoneInfo(time_zone)).replace(tzinfo=None)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return convert_to_wall_clock(instant, time_zone).date()


def count_minutes(start: datetime, end: datetime) -> int:
    return (end - start) // timedelta(minutes=1)


def round_up_to_quarter_hour(instant: datetime) -> datetime:
    hour_start = instant.replace(minute=0, second=0, microsecond=0)
    return instant + (hour_start - instant) % timedelta(minutes=15)


def format_day(day: date) -> str:
    return f"{day:%a, %b} {day.day}"


def format_time(value: datetime) -> str:
    return f"{value:%I:%M %p}".lstrip("0")


def format_window(start: datetime, end: datetime, time_zone: str) -> str:
    return " to ".join(format_time(convert_to_wall_clock(item, time_zone)) for item in (start, end))


def format_duration(minute_count: int) -> str:
    hours, minutes = divmod(minute_count, 60)
    parts = [f"{hours} hr" if hours else "", f"{minutes} min" if minutes else ""]
    return " ".join(filter(None, parts))
