from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from eavelight.core.pagination import PageQuery
from eavelight.core.schemas import MAX_POINT_COUNT, Line, Omittable, PatchSchema, Point, Schema
from eavelight.media.schemas import MediaOut

Feet = Annotated[float, Field(gt=0, le=10_000)]


class ScaleReference(Schema):
    """An edge of known length, in pixels of the stored photo."""

    points: tuple[Point, Point]
    feet: Feet


class TracedLine(Schema):
    name: Line = ""
    points: list[Point] = Field(min_length=2, max_length=MAX_POINT_COUNT)
    override_feet: Feet | None = Field(default=None, description="A typed true length.")


class MeasuredLine(TracedLine):
    feet: float


def limit_point_count(lines: list[TracedLine]) -> list[TracedLine]:
    if sum(len(line.points) for line in lines) > MAX_POINT_COUNT:
        raise ValueError(f"Use at most {MAX_POINT_COUNT:,} points")
    return lines


TracedLines = Annotated[list[TracedLine], Field(min_length=1), AfterValidator(limit_point_count)]


class MeasurementCreate(Schema):
    property_id: UUID
    photo_key: UUID
    reference: ScaleReference
    lines: TracedLines


class MeasurementUpdate(PatchSchema):
    reference: Omittable[ScaleReference] = None
    lines: Omittable[TracedLines] = None


class MeasurementQuery(PageQuery):
    property_id: UUID | None = None


class MeasurementOut(Schema):
    id: UUID
    version: int
    property_id: UUID
    photo: MediaOut
    reference: ScaleReference
    lines: list[MeasuredLine]
    scale_feet_per_px: float
    total_feet: float
    created_at: datetime
