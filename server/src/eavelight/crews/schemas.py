from datetime import time
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, PlainSerializer

from eavelight.core.schemas import Latitude, Longitude, Name, Omittable, PatchSchema, Schema
from eavelight.crews.models import CrewColour


def validate_wall_clock_time(value: time) -> time:
    if value.tzinfo is not None:
        raise ValueError("Enter a time such as 08:00")
    return value.replace(second=0, microsecond=0)


WallClockTime = Annotated[
    time,
    AfterValidator(validate_wall_clock_time),
    PlainSerializer(lambda value: f"{value:%H:%M}", return_type=str, when_used="json"),
]
MemberIds = Annotated[
    list[UUID], Field(max_length=50), AfterValidator(lambda ids: list(dict.fromkeys(ids)))
]
WorkDays = Annotated[
    list[Annotated[int, Field(ge=1, le=7)]],
    Field(min_length=1, description="ISO weekday numbers: Monday is 1."),
    AfterValidator(lambda days: sorted(set(days))),
]


class CrewCreate(Schema):
    name: Name
    colour: CrewColour | None = Field(default=None, description="Defaults to the least used one.")
    member_ids: MemberIds = Field(default_factory=list)
    lat: Latitude | None = None
    lng: Longitude | None = None
    work_days: WorkDays = Field(default=[1, 2, 3, 4, 5, 6])
    work_start: WallClockTime = time(8)
    work_end: WallClockTime = time(17)


class CrewUpdate(PatchSchema):
    name: Omittable[Name] = None
    colour: Omittable[CrewColour] = None
    member_ids: Omittable[MemberIds] = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    work_days: Omittable[WorkDays] = None
    work_start: Omittable[WallClockTime] = None
    work_end: Omittable[WallClockTime] = None


class CrewSummaryOut(Schema):
    id: UUID
    name: str
    colour: CrewColour


class CrewOut(CrewSummaryOut):
    version: int
    member_ids: list[UUID]
    lat: float | None
    lng: float | None
    work_days: list[int]
    work_start: WallClockTime
    work_end: WallClockTime
