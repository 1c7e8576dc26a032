"""The worker's handler that finds and saves the best order of a crew's day."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from eavelight.core.background import TaskFailedError, run_background_task
from eavelight.core.ports import RouteSolver
from eavelight.core.runtime import Runtime
from eavelight.jobs.models import Job, JobStatus
from eavelight.routing import service
from eavelight.routing.driving import round_to_minutes
from eavelight.routing.models import RouteOptimization
from eavelight.routing.solving import SOLVER_ERROR, FreePeriod, assign_stops, get_solver
from eavelight.routing.timetable import CrewDay, RouteStop, create_stops

CPU_SECONDS = 1
DAY_SECONDS = 24 * 60 * 60


def find_best_order(
    solver: RouteSolver, crew_day: CrewDay, stops: Sequence[RouteStop]
) -> list[RouteStop]:
    """Keep started stops first, and order as many others as their windows allow.

    Working hours are no limit here, since a booking outside them was somebody's choice.
    """
    started = [stop for stop in stops if stop.job.status != JobStatus.SCHEDULED]
    waiting = [stop for stop in stops if stop.job.status == JobStatus.SCHEDULED]
    if not waiting:
        return started
    origin, start = crew_day.base, min(stop.earliest_start for stop in stops) - DAY_SECONDS
    if started:
        last_visit = crew_day.follow_stops(started, origin, start).visits[-1]
        origin, start = last_visit.stop.location, last_visit.end
    end = max(start, *(stop.latest_start + stop.duration for stop in waiting)) + DAY_SECONDS
    period = FreePeriod(origin, crew_day.base, start, end)
    (route,) = assign_stops(solver, crew_day.estimator, waiting, [period], CPU_SECONDS)
    return [*started, *route]


def rank_order(crew_day: CrewDay, stops: Sequence[RouteStop]) -> tuple[int, int, int]:
    """Return a key that is lower for a better order: punctual, then more stops, then shorter."""
    timetable = crew_day.build_timetable(stops)
    return timetable.late_seconds, -len(stops), timetable.drive_seconds


def get_versions(jobs: Sequence[Job]) -> dict[UUID, int]:
    return {job.id: job.version for job in jobs}


def optimize_route(session: Session, solver: RouteSolver, optimization: RouteOptimization) -> None:
    crew_day = service.get_crew_day(session, optimization.crew_id, optimization.date)
    jobs = service.list_day_jobs(session, crew_day)
    loaded_versions = get_versions(jobs)
    current = service.select_route_stops(crew_day, jobs)
    solved = find_best_order(solver, crew_day, [s for s in create_stops(jobs) if s.location])
    best = min(current, solved, key=lambda stops: rank_order(crew_day, stops))

    # The jobs are locked only now, so that nobody waits for the solver.
    locked_jobs = service.lock_day_jobs(session, crew_day)
    if get_versions(locked_jobs) != loaded_versions:
        raise TaskFailedError("day_changed", service.DAY_CHANGED_MESSAGE)
    service.save_order(session, locked_jobs, [stop.job.id for stop in best])

    route = service.build_route(session, crew_day)
    previous_minutes = round_to_minutes(crew_day.build_timetable(current).drive_seconds)
    optimization.job_ids = route.job_ids
    optimization.drive_minutes = route.drive_minutes
    optimization.saved_minutes = previous_minutes - route.drive_minutes
    optimization.skipped = [job.model_dump(mode="json") for job in route.skipped]


def run_route_optimization(runtime: Runtime, session: Session, optimization_id: UUID) -> None:
    if optimization := session.get(RouteOptimization, optimization_id):
        solver = get_solver(runtime)
        run_background_task(
            session,
            optimization,
            lambda: optimize_route(session, solver, optimization),
            SOLVER_ERROR,
        )
