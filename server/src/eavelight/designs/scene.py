"""What a design puts on its photo. Coordinates are pixels of the stored photo."""

from enum import StrEnum
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from eavelight.catalog.models import LightType
from eavelight.core.schemas import MAX_POINT_COUNT, Point, Schema
from eavelight.measurements.schemas import MAX_REFERENCE_COUNT, ScaleReference, TracedLine

MAX_SEQUENCE_LENGTH = 8
MAX_LINE_COUNT = 200
MAX_DECORATION_COUNT = 50

BulbColour = Literal[
    "warm_white",
    "cool_white",
    "red",
    "green",
    "blue",
    "amber",
    "orange",
    "yellow",
    "purple",
    "pink",
    "teal",
]
ColourPreset = Literal["candy_cane", "multicolour", "red_green", "winter", "patriotic", "halloween"]
Colour = Literal[BulbColour, ColourPreset, "custom"]
Pattern = Literal["solid", "alternating", "blocks"]

PRESET_SEQUENCES: dict[str, tuple[BulbColour, ...]] = {
    "candy_cane": ("red", "cool_white"),
    "multicolour": ("red", "green", "amber", "blue", "yellow"),
    "red_green": ("red", "green"),
    "winter": ("blue", "cool_white"),
    "patriotic": ("red", "cool_white", "blue"),
    "halloween": ("orange", "purple"),
}

TreeFeet = Annotated[float, Field(gt=0, le=200)]


class Animation(StrEnum):
    NONE = "none"
    TWINKLE = "twinkle"
    CHASE = "chase"
    FADE = "fade"


class Palette(Schema):
    colour: Colour = "warm_white"
    custom_colours: list[BulbColour] = Field(
        default_factory=list,
        max_length=MAX_SEQUENCE_LENGTH,
        description="The sequence of bulbs when colour is custom.",
    )
    pattern: Pattern = "solid"

    @model_validator(mode="after")
    def check_custom_colours(self) -> Self:
        if self.colour == "custom" and not self.custom_colours:
            raise ValueError("Add at least one colour to the custom sequence")
        return self

    def get_sequence(self) -> tuple[str, ...]:
        if self.colour == "custom":
            return tuple(self.custom_colours)
        return PRESET_SEQUENCES.get(self.colour, (self.colour,))


OwnPalette = Annotated[Palette | None, Field(description="Defaults to the design's colours.")]


class SceneLine(TracedLine):
    mount: Literal["roof", "ground"] = "roof"
    light_type: LightType | None = Field(default=None, description="Defaults to the design's.")
    palette: OwnPalette = None


class SceneTree(Schema):
    """A tree or bush. Without a typed size, the app estimates one from its outline."""

    points: list[Point] = Field(min_length=3, max_length=MAX_POINT_COUNT)
    light_type: LightType = LightType.MINI
    palette: OwnPalette = None
    height_feet: TreeFeet | None = None
    circumference_feet: TreeFeet | None = None
    wrap_spacing_inches: float = Field(default=6, ge=1, le=48)


class SceneWreath(Schema):
    center: Point
    diameter_inches: int = Field(default=36, ge=12, le=96)
    palette: OwnPalette = None


class DesignScene(Palette):
    light_type: LightType = LightType.C9
    animation: Animation = Animation.NONE
    references: list[ScaleReference] = Field(default_factory=list, max_length=MAX_REFERENCE_COUNT)
    lines: list[SceneLine] = Field(default_factory=list, max_length=MAX_LINE_COUNT)
    trees: list[SceneTree] = Field(default_factory=list, max_length=MAX_DECORATION_COUNT)
    wreaths: list[SceneWreath] = Field(default_factory=list, max_length=MAX_DECORATION_COUNT)
    windows: list[Point] = Field(
        default_factory=list, max_length=MAX_DECORATION_COUNT, description="A point in each."
    )

    @model_validator(mode="after")
    def check_point_count(self) -> Self:
        outlines = [line.points for line in self.lines] + [tree.points for tree in self.trees]
        if sum(map(len, outlines)) > MAX_POINT_COUNT:
            raise ValueError(f"Use at most {MAX_POINT_COUNT:,} points")
        return self

    def is_empty(self) -> bool:
        return not (self.lines or self.trees or self.wreaths or self.windows)
