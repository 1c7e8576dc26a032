"""Estimates drive time from straight-line distance, a road factor and a speed."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Self

from eavelight.clients.models import Property
from eavelight.companies.models import Company
from eavelight.core.distance import calculate_distance_meters
from eavelight.crews.models import Crew

METERS_PER_SECOND_PER_MPH = 0.44704


@dataclass(frozen=True)
class Coordinates:
    lat: float
    lng: float


def get_coordinates(record: Crew | Property | None) -> Coordinates | None:
    if record is None or record.lat is None or record.lng is None:
        return None
    return Coordinates(lat=record.lat, lng=record.lng)


def round_to_minutes(seconds: int) -> int:
    return (seconds + 30) // 60


@dataclass(frozen=True)
class DriveEstimator:
    road_factor: float
    speed_mph: int

    @classmethod
    def from_company(cls, company: Company) -> Self:
        return cls(float(company.road_factor), company.drive_speed_mph)

    def estimate_seconds(self, origin: Coordinates | None, target: Coordinates | None) -> int:
        """Return 0 for an unknown end, so a crew with no location starts at its first stop."""
        if origin is None or target is None:
            return 0
        meters = calculate_distance_meters((origin.lat, origin.lng), (target.lat, target.lng))
        return round(meters * self.road_factor / (self.speed_mph * METERS_PER_SECOND_PER_MPH))

    def build_matrix(self, locations: Sequence[Coordinates | None]) -> list[list[int]]:
        return [
            [self.estimate_seconds(origin, target) for target in locations] for origin in locations
        ]
