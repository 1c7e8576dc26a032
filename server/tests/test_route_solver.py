import subprocess
import sys
from itertools import permutations
from random import Random

import pytest

from eavelight.adapters.pyvrp_solver import PyVrpSolver
from eavelight.adapters.route_insertion import (
    calculate_route_cost,
    insert_missing_stops,
    move_to_cheaper_shifts,
)
from eavelight.core.route_problem import RouteProblem, Shift, Stop

# pytest resets the filter that the solver's module sets.
pytestmark = pytest.mark.filterwarnings("ignore::pyvrp.exceptions.PenaltyBoundWarning")

CPU_SECONDS = 0.3
DAY = 1_000


def create_problem(seed, stop_count, shifts, duration, window_length):
    random = Random(seed)
    points = [complex(random.randrange(50), random.randrange(50)) for _ in range(stop_count + 1)]
    starts = [random.randint(0, shifts[-1].end - window_length) for _ in range(stop_count)]
    return RouteProblem(
        [[round(abs(first - second)) for second in points] for first in points],
        [Stop(i + 1, duration, start, start + window_length) for i, start in enumerate(starts)],
        shifts,
    )


def rank_route(problem, route):
    cost = calculate_route_cost(problem, problem.shifts[0], list(route))
    return (1, 0) if cost is None else (-len(route), cost)


@pytest.mark.parametrize("seed", range(4))
@pytest.mark.parametrize("duration", [20, 250], ids=["all stops fit", "too many stops"])
def test_solver_matches_exhaustive_search(seed, duration):
    problem = create_problem(seed, 6, [Shift(0, 0, 0, DAY)], duration, window_length=400)
    all_routes = [route for size in range(7) for route in permutations(range(6), size)]

    (route,) = PyVrpSolver().solve(problem, CPU_SECONDS)

    assert rank_route(problem, route) == min(rank_route(problem, other) for other in all_routes)


def test_solver_leaves_no_shift_empty_while_a_stop_is_left_out():
    shifts = [Shift(0, 0, day * DAY, day * DAY + 500, fixed_cost=day) for day in range(20)]
    problem = create_problem(0, 60, shifts, duration=200, window_length=shifts[-1].end)

    assert all(PyVrpSolver().solve(problem, CPU_SECONDS))


def test_insertion_gives_scarce_time_to_the_earliest_deadline():
    flexible, urgent = Stop(0, 400, 0, 2 * DAY), Stop(0, 400, 0, 100)
    shifts = [Shift(0, 0, 0, 500), Shift(0, 0, DAY, DAY + 500)]

    routes = insert_missing_stops(RouteProblem([[0]], [flexible, urgent], shifts), [[], []])

    assert routes == [[1], [0]]


def test_route_moves_to_the_cheapest_unused_shift_that_suits_it():
    shifts = [Shift(0, 0, day * DAY, day * DAY + 500, fixed_cost=day) for day in range(3)]
    problem = RouteProblem([[0]], [Stop(0, 400, DAY, 3 * DAY)], shifts)

    assert move_to_cheaper_shifts(problem, [[], [], [0]]) == [[], [0], []]


def test_api_process_does_not_import_pyvrp():
    imports = "import sys, eavelight.app, eavelight.adapters.production"

    subprocess.run(
        [sys.executable, "-c", f"{imports}; sys.exit('pyvrp' in sys.modules)"], check=True
    )
