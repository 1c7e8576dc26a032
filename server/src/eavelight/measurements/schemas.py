from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from eavelight.core.pagination import PageQuery
from eavelight.core.schemas import MAX_POINT_COUNT, Line, Omittable, PatchSchema, Point, Schema
from eavelight.media.schemas import MediaOut

MAX_FEET = 10_000
MAX_REFERENCE_COUNT = 20

Feet = Annotated[float, Field(gt=0, le=MAX_FEET)]


class ScaleReference(Schema):
    """Something of known size, in pixels of the stored photo.

    An edge has two points. A rectangle has four corners and a height, and corrects perspective.
    """

    name: Line = ""
    points: list[Point] = Field(min_length=2, max_length=4)
    feet: Feet = Field(description="The edge's length, or the rectangle's width.")
    height_feet: Feet | None = None

    @model_validator(mode="after")
    def check_point_count(self) -> Self:
        if len(self.points) != (2 if self.height_feet is None else 4):
            raise ValueError("Use two points for an edge, or four corners and a height")
        return self


class TracedLine(Schema):
    name: Line = ""
    points: list[Point] = Field(min_length=2, max_length=MAX_POINT_COUNT)
    reference_index: int = Field(default=0, ge=0, description="The reference that measures it.")
    override_feet: Feet | None = Field(default=None, description="A typed true length.")


class MeasuredLine(TracedLine):
    feet: float


def limit_point_count(lines: list[TracedLine]) -> list[TracedLine]:
    if sum(len(line.points) for line in lines) > MAX_POINT_COUNT:
        raise ValueError(f"Use at most {MAX_POINT_COUNT:,} points")
    return lines


ScaleReferences = Annotated[
    list[ScaleReference], Field(min_length=1, max_length=MAX_REFERENCE_COUNT)
]
TracedLines = Annotated[list[TracedLine], Field(min_length=1), AfterValidator(limit_point_count)]


class MeasurementCreate(Schema):
    property_id: UUID
    photo_key: UUID
    references: ScaleReferences
    lines: TracedLines


class MeasurementUpdate(PatchSchema):
    references: Omittable[ScaleReferences] = None
    lines: Omittable[TracedLines] = None


class MeasurementQuery(PageQuery):
    property_id: UUID | None = None


class MeasurementOut(Schema):
    id: UUID
    version: int
    property_id: UUID
    photo: MediaOut
    references: list[ScaleReference]
    lines: list[MeasuredLine]
    scale_feet_per_px: float
    total_feet: float
    created_at: datetime
