"""Solves a `RouteProblem` with PyVRP. Only workers import this module."""

import warnings
from collections import defaultdict
from collections.abc import Callable
from statistics import fmean
from time import thread_time
from typing import Any

import numpy as np
import pyvrp
from pyvrp.exceptions import PenaltyBoundWarning
from pyvrp.search import NeighbourhoodParams
from pyvrp.stop import NoImprovement

from eavelight.adapters.route_insertion import insert_missing_stops, move_to_cheaper_shifts
from eavelight.core.route_problem import RouteProblem, Routes, Shift

# An infeasible problem is expected here, and `search_routes` handles it.
warnings.simplefilter("ignore", PenaltyBoundWarning)

# Small problems converge long before their time limit.
STALLED_ITERATIONS_PER_STOP = 300
# A stop's prize is this many times the longest drive, so that no detour outweighs it.
PRIZE_FACTOR = 10
# The share of the time limit within which a solution with every stop must be found.
FEASIBILITY_TIME_SHARE = 0.3
# PyVRP's defaults suit runs of minutes. These converge within seconds.
SOLVE_PARAMS = pyvrp.SolveParams(
    ils=pyvrp.IteratedLocalSearchParams(history_length=100),
    neighbourhood=NeighbourhoodParams(num_neighbours=20),
)
# The cost that PyVRP reports for an infeasible solution.
INFEASIBLE_COST = np.iinfo(np.int64).max


def group_shifts(problem: RouteProblem) -> dict[Shift, list[int]]:
    """Return the indexes of equal shifts. Each group is one vehicle type."""
    groups: dict[Shift, list[int]] = defaultdict(list)
    for index, shift in enumerate(problem.shifts):
        groups[shift].append(index)
    return groups


def build_problem_data(problem: RouteProblem) -> pyvrp.ProblemData:
    # The stubs give arrays a shape type that no array has.
    matrix: Any = np.array(problem.drive_times, dtype=np.int64)
    groups = group_shifts(problem)
    depot_locations = sorted(
        {shift.start_location_index for shift in groups}
        | {shift.end_location_index for shift in groups}
    )
    clients = [
        pyvrp.Client(
            stop.location_index,
            service_duration=stop.duration,
            tw_early=stop.earliest_start,
            tw_late=stop.latest_start,
        )
        for stop in problem.stops
    ]
    vehicle_types = [
        pyvrp.VehicleType(
            num_available=len(indexes),
            start_depot=depot_locations.index(shift.start_location_index),
            end_depot=depot_locations.index(shift.end_location_index),
            tw_early=shift.start,
            tw_late=shift.end,
            fixed_cost=shift.fixed_cost,
        )
        for shift, indexes in groups.items()
    ]
    return pyvrp.ProblemData(
        # PyVRP uses a location's coordinates only for plots.
        locations=[pyvrp.Location(0, 0) for _ in problem.drive_times],
        clients=clients,
        depots=[pyvrp.Depot(location_index) for location_index in depot_locations],
        vehicle_types=vehicle_types,
        distance_matrices=[matrix],
        duration_matrices=[matrix],
    )


def make_stops_optional(problem: RouteProblem, data: pyvrp.ProblemData) -> pyvrp.ProblemData:
    """Give each stop a prize, which is up to twice as high if few shifts suit the stop."""
    fixed_cost = max(shift.fixed_cost for shift in problem.shifts)
    base_prize = PRIZE_FACTOR * (int(data.distance_matrix(0).max()) + 1) + fixed_cost
    clients = []
    for stop, client in zip(problem.stops, data.clients(), strict=True):
        shift_share = fmean(shift.overlaps(stop) for shift in problem.shifts)
        prize = round(base_prize * (2 - shift_share))
        clients.append(copy_client(client, prize=prize, required=False))
    return data.replace(clients=clients)


def copy_client(client: pyvrp.Client, **changes: Any) -> pyvrp.Client:
    names = ("location", "delivery", "service_duration", "tw_early", "tw_late")
    return pyvrp.Client(**{name: getattr(client, name) for name in names} | changes)


def run_search(
    data: pyvrp.ProblemData,
    is_finished: Callable[[int], bool],
    initial_solution: pyvrp.Solution | None = None,
) -> pyvrp.Solution:
    is_stalled = NoImprovement(STALLED_ITERATIONS_PER_STOP * data.num_clients)
    return pyvrp.solve(
        data,
        lambda best_cost: is_finished(best_cost) or is_stalled(best_cost),
        collect_stats=False,
        params=SOLVE_PARAMS,
        initial_solution=initial_solution,
    ).best


def convert_to_routes(problem: RouteProblem, solution: pyvrp.Solution) -> Routes:
    unused_shift_indexes = list(group_shifts(problem).values())
    routes: Routes = [[] for _ in problem.shifts]
    for route in solution.routes():
        shift_index = unused_shift_indexes[route.vehicle_type()].pop(0)
        routes[shift_index] = [activity.idx for activity in route if activity.is_client()]
    return routes


def convert_to_solution(
    problem: RouteProblem, data: pyvrp.ProblemData, routes: Routes
) -> pyvrp.Solution:
    return pyvrp.Solution(
        data,
        [
            pyvrp.Route(data, routes[shift_index], vehicle_type)
            for vehicle_type, shift_indexes in enumerate(group_shifts(problem).values())
            for shift_index in shift_indexes
            if routes[shift_index]
        ],
    )


def search_routes(problem: RouteProblem, data: pyvrp.ProblemData, cpu_seconds: float) -> Routes:
    """Visit every stop if possible, and otherwise as many as fit.

    The limit is CPU time, so that a busy machine searches as far as an idle one.
    """
    deadline = thread_time() + cpu_seconds
    feasibility_deadline = thread_time() + cpu_seconds * FEASIBILITY_TIME_SHARE
    solution = run_search(
        data,
        lambda cost: (
            thread_time() > (feasibility_deadline if cost == INFEASIBLE_COST else deadline)
        ),
    )
    if solution.is_feasible():
        return convert_to_routes(problem, solution)

    # A search that starts from a feasible solution ends with one.
    routes = insert_missing_stops(problem, [[] for _ in problem.shifts])
    if sum(map(len, routes)) < len(problem.stops):
        data = make_stops_optional(problem, data)
    initial_solution = convert_to_solution(problem, data, routes)
    solution = run_search(data, lambda _: thread_time() > deadline, initial_solution)
    return insert_missing_stops(problem, convert_to_routes(problem, solution))


class PyVrpSolver:
    def solve(self, problem: RouteProblem, cpu_seconds: float) -> Routes:
        if not problem.stops or not problem.shifts:
            return [[] for _ in problem.shifts]
        routes = search_routes(problem, build_problem_data(problem), cpu_seconds)
        return move_to_cheaper_shifts(problem, routes)
