from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today(time_zone: str) -> date:
    return get_now().astimezone(ZoneInfo(time_zone)).date()


def get_day_bounds(day: date, time_zone: str) -> tuple[datetime, datetime]:
    """Return the first instant of `day` and of the next day in `time_zone`."""
    start = datetime.combine(day, time.min, ZoneInfo(time_zone))
    return start, start + timedelta(days=1)
