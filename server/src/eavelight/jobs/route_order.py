from datetime import date, datetime

from sqlalchemy import Label, func, select
from sqlalchemy.orm import aliased

from eavelight.core.clock import get_day_bounds
from eavelight.core.pagination import SortKey
from eavelight.jobs.models import Job


def build_route_time(day: date, time_zone: str) -> Label[datetime]:
    """Return a time that never decreases along a saved route: the latest window start so far.

    A job without a `route_position` has its own window start, which sorts it between the stops.
    """
    day_start, day_end = get_day_bounds(day, time_zone)
    previous = aliased(Job)
    latest_start = select(func.max(previous.start)).where(
        previous.start >= day_start,
        previous.start < day_end,
        previous.crew_id == Job.crew_id,
        previous.route_position <= Job.route_position,
    )
    return func.coalesce(latest_start.scalar_subquery(), Job.sort_time).label("route_time")


def build_route_sort_key(day: date, time_zone: str) -> SortKey:
    return [build_route_time(day, time_zone), Job.sort_position, Job.created_at, Job.id]
