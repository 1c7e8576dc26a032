"""The worker's handler that proposes a plan.

Each free period of each crew is a vehicle on one time axis that spans the date range. A job's dates
are then its time window, and booked jobs never move.
"""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date
from uuid import UUID

from sqlalchemy.orm import Session

from eavelight.core.background import run_background_task
from eavelight.core.clock import get_now
from eavelight.core.ports import RouteSolver
from eavelight.core.runtime import Runtime
from eavelight.planning.fingerprints import calculate_fingerprints
from eavelight.planning.inputs import Candidate, WorkDay, load_inputs
from eavelight.planning.models import SeasonPlan
from eavelight.planning.periods import find_gaps, list_booked_visits, merge_stops
from eavelight.planning.schemas import PlannedDayOut
from eavelight.routing.driving import get_coordinates
from eavelight.routing.responses import build_skipped_job, build_timetable_out
from eavelight.routing.schemas import SkipReason
from eavelight.routing.solving import SOLVER_ERROR, assign_stops, get_solver
from eavelight.routing.timetable import CrewDay, RouteStop

CPU_SECONDS = 10
MAX_JOB_COUNT = 1_000
# In seconds of driving. They make the plan fill few days, and early ones, which leaves the later
# days free for rain.
NEW_DAY_COST = 30 * 60
DELAY_COST_PER_DAY = 60


def list_allowed_days(candidate: Candidate, crew_days: Sequence[CrewDay]) -> list[CrewDay]:
    first_day = candidate.job.earliest_date or date.min
    last_day = candidate.job.latest_date or date.max
    install_date = candidate.install_date or date.min
    return [
        item for item in crew_days if first_day <= item.day <= last_day and item.day > install_date
    ]


def fits_empty_day(candidate: Candidate, crew_day: CrewDay) -> bool:
    job = candidate.job
    drive_seconds = crew_day.estimator.estimate_seconds(
        crew_day.base, get_coordinates(job.property)
    )
    return job.duration_minutes * 60 + 2 * drive_seconds <= crew_day.work_end - crew_day.work_start


def create_stop(
    candidate: Candidate, crew_days: Sequence[CrewDay], last_day: date
) -> RouteStop | SkipReason:
    """Return the candidate's stop, or the reason why it cannot be on any of `crew_days`."""
    if get_coordinates(candidate.job.property) is None:
        return SkipReason.NO_COORDINATES
    if candidate.install_date and candidate.install_date >= last_day:
        return SkipReason.INSTALL_UNSCHEDULED
    allowed_days = list_allowed_days(candidate, crew_days)
    if not allowed_days:
        return SkipReason.OUTSIDE_DATES
    if not any(fits_empty_day(candidate, crew_day) for crew_day in allowed_days):
        return SkipReason.TOO_LONG
    start = min(item.work_start for item in allowed_days if item.day == allowed_days[0].day)
    end = max(item.work_end for item in allowed_days if item.day == allowed_days[-1].day)
    return RouteStop.from_window(candidate.job, start, end)


def calculate_day_cost(work_day: WorkDay, first_day: date) -> int:
    delay_cost = DELAY_COST_PER_DAY * (work_day.crew_day.day - first_day).days
    return delay_cost if work_day.booked_jobs else delay_cost + NEW_DAY_COST


def plan_days(
    solver: RouteSolver, work_days: Sequence[WorkDay], stops: Sequence[RouteStop]
) -> list[PlannedDayOut]:
    if not stops:
        return []
    now = int(get_now().timestamp())
    first_day = work_days[0].crew_day
    day_visits = [list_booked_visits(work_day) for work_day in work_days]
    day_gaps = [
        find_gaps(work_day.crew_day, visits, now)
        for work_day, visits in zip(work_days, day_visits, strict=True)
    ]
    periods = [
        replace(gap.period, fixed_cost=calculate_day_cost(work_day, first_day.day))
        for work_day, gaps in zip(work_days, day_gaps, strict=True)
        for gap in gaps
    ]
    routes = iter(assign_stops(solver, first_day.estimator, stops, periods, CPU_SECONDS))

    days = []
    for work_day, visits, gaps in zip(work_days, day_visits, day_gaps, strict=True):
        stops_by_gap = {gap: next(routes) for gap in gaps}
        new_job_ids = [stop.job.id for route in stops_by_gap.values() for stop in route]
        if new_job_ids:
            crew_day = work_day.crew_day
            timetable = build_timetable_out(crew_day, merge_stops(crew_day, visits, stops_by_gap))
            days.append(PlannedDayOut(**dict(timetable), new_job_ids=new_job_ids))
    return days


def propose_plan(session: Session, solver: RouteSolver, plan: SeasonPlan) -> None:
    inputs = load_inputs(session, plan)
    crew_days = [work_day.crew_day for work_day in inputs.work_days]
    stops: list[RouteStop] = []
    skipped = []
    for candidate in inputs.candidates:
        result = create_stop(candidate, crew_days, plan.to_date)
        if isinstance(result, SkipReason):
            skipped.append(build_skipped_job(candidate.job, result))
        elif len(stops) < MAX_JOB_COUNT:
            stops.append(result)
        else:
            skipped.append(build_skipped_job(candidate.job, SkipReason.JOB_LIMIT))

    days = plan_days(solver, inputs.work_days, stops)
    planned_ids = {job_id for day in days for job_id in day.new_job_ids}
    skipped += [
        build_skipped_job(stop.job, SkipReason.NO_CAPACITY)
        for stop in stops
        if stop.job.id not in planned_ids
    ]
    plan.days = [day.model_dump(mode="json") for day in days]
    plan.skipped = [job.model_dump(mode="json") for job in skipped]
    plan.fingerprints = calculate_fingerprints(inputs, days)


def run_season_plan(runtime: Runtime, session: Session, plan_id: UUID) -> None:
    if plan := session.get(SeasonPlan, plan_id):
        solver = get_solver(runtime)
        run_background_task(
            session, plan, lambda: propose_plan(session, solver, plan), SOLVER_ERROR
        )
