"""The input and output of a `RouteSolver`. Times are seconds from an origin the caller chooses."""

from collections.abc import Sequence
from dataclasses import dataclass

# One list of indexes into `RouteProblem.stops` for each shift, in visiting order.
Routes = list[list[int]]


@dataclass(frozen=True)
class Stop:
    location_index: int
    duration: int
    earliest_start: int
    latest_start: int


@dataclass(frozen=True)
class Shift:
    """A period in which one crew is free. `fixed_cost` is added if it gets any stop."""

    start_location_index: int
    end_location_index: int
    start: int
    end: int
    fixed_cost: int = 0

    def overlaps(self, stop: Stop) -> bool:
        return self.start <= stop.latest_start and stop.earliest_start <= self.end


@dataclass(frozen=True)
class RouteProblem:
    # Seconds from one location index to another.
    drive_times: Sequence[Sequence[int]]
    stops: Sequence[Stop]
    shifts: Sequence[Shift]
