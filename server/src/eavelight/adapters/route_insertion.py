"""Steps that fill unused shifts, which PyVRP's local search rarely tries when shifts differ."""

from collections.abc import Iterator

from eavelight.core.route_problem import RouteProblem, Routes, Shift, Stop


def calculate_route_cost(problem: RouteProblem, shift: Shift, route: list[int]) -> int | None:
    """Return the fixed cost plus the drive time, or None if `route` misses a window."""
    if not route:
        return 0
    stops = [problem.stops[index] for index in route]
    location_index, clock, cost = shift.start_location_index, shift.start, shift.fixed_cost
    for stop in (*stops, Stop(shift.end_location_index, 0, shift.start, shift.end)):
        drive_time = problem.drive_times[location_index][stop.location_index]
        clock = max(clock + drive_time, stop.earliest_start)
        if clock > stop.latest_start:
            return None
        location_index, clock, cost = stop.location_index, clock + stop.duration, cost + drive_time
    return cost


def list_insertions(
    problem: RouteProblem, routes: Routes, stop_index: int
) -> Iterator[tuple[int, int, list[int]]]:
    """Yield the added cost, the shift index and the new route of each feasible insertion."""
    stop = problem.stops[stop_index]
    for shift_index, (shift, route) in enumerate(zip(problem.shifts, routes, strict=True)):
        work_time = stop.duration + sum(problem.stops[index].duration for index in route)
        if not shift.overlaps(stop) or work_time > shift.end - shift.start:
            continue
        current_cost = calculate_route_cost(problem, shift, route) or 0
        for position in range(len(route) + 1):
            new_route = [*route[:position], stop_index, *route[position:]]
            if (cost := calculate_route_cost(problem, shift, new_route)) is not None:
                yield cost - current_cost, shift_index, new_route


def insert_missing_stops(problem: RouteProblem, routes: Routes) -> Routes:
    """Return the feasible `routes` plus each missing stop that fits, earliest deadline first."""
    new_routes = list(routes)
    missing = set(range(len(problem.stops))).difference(*routes)
    for stop_index in sorted(missing, key=lambda index: problem.stops[index].latest_start):
        if best := min(list_insertions(problem, new_routes, stop_index), default=None):
            _, shift_index, route = best
            new_routes[shift_index] = route
    return new_routes


def move_to_cheaper_shifts(problem: RouteProblem, routes: Routes) -> Routes:
    """Move each of the feasible `routes`, whole, to the unused shift where it costs least."""
    new_routes = list(routes)
    for shift_index, route in enumerate(routes):
        if not route:
            continue
        unused_indexes = [index for index, other in enumerate(new_routes) if not other]
        costs = {
            index: cost
            for index in (shift_index, *unused_indexes)
            if (cost := calculate_route_cost(problem, problem.shifts[index], route)) is not None
        }
        best_index = min(costs, key=costs.__getitem__)
        new_routes[shift_index] = []
        new_routes[best_index] = route
    return new_routes
