"""Converts stops and free periods to a `RouteProblem`, and its solution back."""

from collections.abc import Sequence
from dataclasses import dataclass

from eavelight.core.background import TaskFailedError
from eavelight.core.ports import RouteSolver
from eavelight.core.route_problem import RouteProblem, Shift, Stop
from eavelight.core.runtime import Runtime
from eavelight.routing.driving import Coordinates, DriveEstimator
from eavelight.routing.timetable import RouteStop

SOLVER_ERROR = TaskFailedError("solver_error", "We couldn't work out the route. Try again.")


@dataclass(frozen=True)
class FreePeriod:
    """A crew may leave `origin` at `start`, and must reach `target` by `end`."""

    origin: Coordinates | None
    target: Coordinates | None
    start: int
    end: int
    # What using the period at all is worth, in seconds of driving.
    fixed_cost: int = 0


def get_solver(runtime: Runtime) -> RouteSolver:
    if runtime.adapters.route_solver is None:
        raise RuntimeError("adapters.route_solver must be set in a worker of Queue.ROUTING")
    return runtime.adapters.route_solver


def assign_stops(
    solver: RouteSolver,
    estimator: DriveEstimator,
    stops: Sequence[RouteStop],
    periods: Sequence[FreePeriod],
    cpu_seconds: float,
) -> list[list[RouteStop]]:
    """Return the ordered stops of each period. Stops that do not fit are in none."""
    if not stops or not periods:
        return [[] for _ in periods]
    ends = [location for period in periods for location in (period.origin, period.target)]
    locations = list(dict.fromkeys([*ends, *(stop.location for stop in stops)]))
    indexes = {location: index for index, location in enumerate(locations)}
    zero = min(*(period.start for period in periods), *(stop.earliest_start for stop in stops))
    problem = RouteProblem(
        drive_times=estimator.build_matrix(locations),
        stops=[
            Stop(
                indexes[stop.location],
                stop.duration,
                stop.earliest_start - zero,
                stop.latest_start - zero,
            )
            for stop in stops
        ],
        shifts=[
            Shift(
                indexes[period.origin],
                indexes[period.target],
                period.start - zero,
                period.end - zero,
                period.fixed_cost,
            )
            for period in periods
        ],
    )
    return [[stops[index] for index in route] for route in solver.solve(problem, cpu_seconds)]
