"""The times of one crew's day, for a given order of stops. Times are POSIX seconds."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time
from typing import Self
from zoneinfo import ZoneInfo

from eavelight.crews.models import Crew
from eavelight.jobs.models import Job
from eavelight.routing.driving import Coordinates, DriveEstimator, get_coordinates


def convert_to_timestamp(day: date, wall_clock: time, time_zone: str) -> int:
    return int(datetime.combine(day, wall_clock, ZoneInfo(time_zone)).timestamp())


def convert_to_datetime(timestamp: int) -> datetime:
    return datetime.fromtimestamp(timestamp, UTC)


@dataclass(frozen=True)
class RouteStop:
    """A job whose work must start from `earliest_start` to `latest_start`."""

    job: Job
    location: Coordinates | None
    duration: int
    earliest_start: int
    latest_start: int

    @classmethod
    def from_window(cls, job: Job, start: int, end: int) -> Self:
        duration = job.duration_minutes * 60
        # Work that is longer than its window must start when the window does.
        return cls(job, get_coordinates(job.property), duration, start, max(start, end - duration))


def create_stops(jobs: Sequence[Job]) -> list[RouteStop]:
    return [
        RouteStop.from_window(job, int(job.start.timestamp()), int(job.end.timestamp()))
        for job in jobs
        if job.start and job.end
    ]


@dataclass(frozen=True)
class Visit:
    stop: RouteStop
    drive_seconds: int
    start: int

    @property
    def end(self) -> int:
        return self.start + self.stop.duration

    @property
    def late_seconds(self) -> int:
        return max(0, self.start - self.stop.latest_start)


@dataclass(frozen=True)
class Timetable:
    visits: list[Visit]
    return_drive_seconds: int

    @property
    def drive_seconds(self) -> int:
        return sum(visit.drive_seconds for visit in self.visits) + self.return_drive_seconds

    @property
    def late_seconds(self) -> int:
        return sum(visit.late_seconds for visit in self.visits)


@dataclass(frozen=True)
class CrewDay:
    crew: Crew
    day: date
    time_zone: str
    estimator: DriveEstimator

    @property
    def base(self) -> Coordinates | None:
        return get_coordinates(self.crew)

    @property
    def work_start(self) -> int:
        return convert_to_timestamp(self.day, self.crew.work_start, self.time_zone)

    @property
    def work_end(self) -> int:
        return convert_to_timestamp(self.day, self.crew.work_end, self.time_zone)

    def follow_stops(
        self, stops: Sequence[RouteStop], origin: Coordinates | None, departure: int
    ) -> Timetable:
        visits = []
        location, clock = origin, departure
        for stop in stops:
            drive_seconds = self.estimator.estimate_seconds(location, stop.location)
            visit = Visit(stop, drive_seconds, max(clock + drive_seconds, stop.earliest_start))
            visits.append(visit)
            location, clock = stop.location, visit.end
        return Timetable(visits, self.estimator.estimate_seconds(location, self.base))

    def calculate_latest_departure(self, stops: Sequence[RouteStop]) -> int:
        """Return `work_start`, or the earlier departure that a window of `stops` needs."""
        departure, elapsed, location = self.work_start, 0, self.base
        for stop in stops:
            elapsed += self.estimator.estimate_seconds(location, stop.location)
            departure = min(departure, stop.latest_start - elapsed)
            elapsed, location = elapsed + stop.duration, stop.location
        return departure

    def build_timetable(self, stops: Sequence[RouteStop]) -> Timetable:
        return self.follow_stops(stops, self.base, self.calculate_latest_departure(stops))
