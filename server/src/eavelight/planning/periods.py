"""Finds the free periods around a working day's bookings, and fills them with new stops."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from eavelight.planning.inputs import WorkDay
from eavelight.routing.solving import FreePeriod
from eavelight.routing.timetable import CrewDay, RouteStop, Timetable, Visit, create_stops

# New jobs get windows that start and end on multiples of this.
WINDOW_STEP_SECONDS = 30 * 60


@dataclass(frozen=True)
class Gap:
    """A free period that comes before the booked visit at `visit_index`, or after the last one."""

    visit_index: int
    period: FreePeriod


def list_booked_visits(work_day: WorkDay) -> list[Visit]:
    """A booked job without coordinates still takes its time, and counts as being at the base."""
    crew_day = work_day.crew_day
    stops = [
        replace(stop, location=stop.location or crew_day.base)
        for stop in create_stops(work_day.booked_jobs)
    ]
    return crew_day.build_timetable(stops).visits


def find_gaps(crew_day: CrewDay, visits: Sequence[Visit], now: int) -> list[Gap]:
    day_start = max(crew_day.work_start, now)
    departures = [(crew_day.base, day_start), *((v.stop.location, v.end) for v in visits)]
    arrivals = [*((v.stop.location, v.start) for v in visits), (crew_day.base, crew_day.work_end)]
    periods = [
        FreePeriod(origin, target, max(start, day_start), min(end, crew_day.work_end))
        for (origin, start), (target, end) in zip(departures, arrivals, strict=True)
    ]
    return [Gap(index, period) for index, period in enumerate(periods) if period.start < period.end]


def create_window_stop(crew_day: CrewDay, visit: Visit) -> RouteStop:
    """Return the visit's stop with the smallest round window that holds it."""
    start = visit.start - visit.start % WINDOW_STEP_SECONDS
    end = visit.end + -visit.end % WINDOW_STEP_SECONDS
    return RouteStop.from_window(
        visit.stop.job, max(start, crew_day.work_start), min(end, crew_day.work_end)
    )


def create_window_stops(
    crew_day: CrewDay, period: FreePeriod, stops: Sequence[RouteStop]
) -> list[RouteStop]:
    visits = crew_day.follow_stops(stops, period.origin, period.start).visits
    return [create_window_stop(crew_day, visit) for visit in visits]


def merge_stops(
    crew_day: CrewDay, visits: Sequence[Visit], stops_by_gap: dict[Gap, list[RouteStop]]
) -> Timetable:
    stops = [visit.stop for visit in visits]
    for gap in sorted(stops_by_gap, key=lambda gap: gap.visit_index, reverse=True):
        new_stops = create_window_stops(crew_day, gap.period, stops_by_gap[gap])
        stops[gap.visit_index : gap.visit_index] = new_stops
    return crew_day.build_timetable(stops)
