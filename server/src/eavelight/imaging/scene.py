"""What to draw on a photo. Coordinates are pixels of the source image."""

import math
from dataclasses import dataclass
from enum import StrEnum

from eavelight.imaging.arrays import Point
from eavelight.imaging.colours import parse_colour


class LightType(StrEnum):
    C9 = "c9"
    C7 = "c7"
    MINI = "mini"
    ICICLE = "icicle"
    PERMANENT = "permanent"


class Pattern(StrEnum):
    SOLID = "solid"  # the first colour only
    ALTERNATING = "alternating"  # the next colour on each bulb
    BLOCKS = "blocks"  # the next colour after a run of bulbs


class Mount(StrEnum):
    ROOF = "roof"
    GROUND = "ground"  # on stakes along a path or a bed


class Animation(StrEnum):
    TWINKLE = "twinkle"
    CHASE = "chase"
    FADE = "fade"


def _require_positive(name: str, value: float | None) -> None:
    if value is not None and not (math.isfinite(value) and value > 0):
        raise ValueError(f"{name} must be positive and finite, got {value}")


def require_finite_points(name: str, points: tuple[Point, ...]) -> None:
    for point in points:
        if not all(math.isfinite(coordinate) for coordinate in point):
            raise ValueError(f"{name} must have finite coordinates, got {point}")


@dataclass(frozen=True)
class LightStyle:
    """colours holds keys of NAMED_COLOURS or "#rrggbb". spacing_inches defaults by light_type."""

    light_type: LightType = LightType.C9
    colours: tuple[str, ...] = ("warm_white",)
    pattern: Pattern = Pattern.SOLID
    spacing_inches: float | None = None

    def __post_init__(self) -> None:
        if not self.colours:
            raise ValueError("colours must not be empty")
        for colour in self.colours:
            parse_colour(colour)
        _require_positive("spacing_inches", self.spacing_inches)


@dataclass(frozen=True)
class LightLine:
    """A polyline of bulbs. feet_per_px overrides the scene's scale for a wall at another depth."""

    points: tuple[Point, ...]
    style: LightStyle = LightStyle()
    mount: Mount = Mount.ROOF
    feet_per_px: float | None = None

    def __post_init__(self) -> None:
        require_finite_points("points", self.points)
        _require_positive("feet_per_px", self.feet_per_px)


@dataclass(frozen=True)
class LightArea:
    """A tree or bush, wrapped in lights inside its outline."""

    outline: tuple[Point, ...]
    style: LightStyle = LightStyle(LightType.MINI)

    def __post_init__(self) -> None:
        require_finite_points("outline", self.outline)


@dataclass(frozen=True)
class Wreath:
    """A wreath with a red bow. It takes the colours of style, and always has mini bulbs."""

    center: Point
    diameter_feet: float = 3.0
    style: LightStyle = LightStyle(LightType.MINI)

    def __post_init__(self) -> None:
        require_finite_points("center", (self.center,))
        _require_positive("diameter_feet", self.diameter_feet)


@dataclass(frozen=True)
class Scene:
    """windows holds one tapped point per lit window. feet_per_px is estimated when None."""

    lines: tuple[LightLine, ...] = ()
    areas: tuple[LightArea, ...] = ()
    wreaths: tuple[Wreath, ...] = ()
    windows: tuple[Point, ...] = ()
    feet_per_px: float | None = None

    def __post_init__(self) -> None:
        require_finite_points("windows", self.windows)
        _require_positive("feet_per_px", self.feet_per_px)
