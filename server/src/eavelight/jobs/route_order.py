"""The sort key that lists jobs by time while keeping each crew's saved route in order."""

from datetime import date, datetime, timedelta

from sqlalchemy import Label, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import aliased

from eavelight.core.clock import get_day_bounds
from eavelight.core.pagination import SortKey
from eavelight.jobs.models import Job

LONGEST_DAY = timedelta(hours=25)


def build_route_time(first_day: date, day_count: int, time_zone: str) -> Label[datetime]:
    """Return a time that never decreases along a saved route: the latest window start so far.

    A job without a `route_position` has its own window start, which sorts it between the stops.
    """
    days = [first_day + timedelta(days=offset) for offset in range(day_count + 1)]
    day_starts = array([get_day_bounds(day, time_zone)[0] for day in days])
    range_end, _ = get_day_bounds(days[-1], time_zone)
    previous = aliased(Job)
    latest_start = select(func.max(previous.start)).where(
        # Ends the index scan. Under row-level security, a bound computed in SQL cannot.
        previous.start < range_end,
        previous.start.between(Job.start, Job.start + LONGEST_DAY),
        func.width_bucket(previous.start, day_starts) == func.width_bucket(Job.start, day_starts),
        previous.crew_id == Job.crew_id,
        previous.route_position <= Job.route_position,
    )
    return func.coalesce(latest_start.scalar_subquery(), Job.sort_time).label("route_time")


def build_route_sort_key(first_day: date, day_count: int, time_zone: str) -> SortKey:
    route_time = build_route_time(first_day, day_count, time_zone)
    return [route_time, Job.sort_position, Job.created_at, Job.id]
