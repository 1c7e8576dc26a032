"""A company's rules of thumb for bulbs, cord and electrical load."""

from decimal import Decimal
from typing import Annotated

from pydantic import Field

from eavelight.core.schemas import AS_JSON_NUMBER, NUMBER_SCHEMA, Percent, Schema

SpacingInches = Annotated[
    Decimal, Field(ge=2, le=48, decimal_places=2), AS_JSON_NUMBER, NUMBER_SCHEMA
]
BulbWatts = Annotated[Decimal, Field(gt=0, le=25, decimal_places=2), AS_JSON_NUMBER, NUMBER_SCHEMA]
LoadLimit = Annotated[int, Field(ge=1, le=10_000)]


class BulbDefaults(Schema):
    spacing_inches: SpacingInches
    watts: BulbWatts


class LightingDefaults(Schema):
    c9: BulbDefaults
    c7: BulbDefaults
    mini: BulbDefaults
    icicle: BulbDefaults = Field(description="An icicle bulb is one drop of minis.")
    permanent: BulbDefaults
    max_bulbs_per_feed: LoadLimit
    max_connected_mini_watts: LoadLimit
    max_circuit_watts: LoadLimit
    extra_cord_pct: Percent

    def get_bulb(self, light_type: str) -> BulbDefaults:
        bulb: BulbDefaults = getattr(self, light_type)
        return bulb


INITIAL_LIGHTING_DEFAULTS = LightingDefaults(
    c9=BulbDefaults(spacing_inches=Decimal(12), watts=Decimal("0.8")),
    c7=BulbDefaults(spacing_inches=Decimal(12), watts=Decimal("0.6")),
    mini=BulbDefaults(spacing_inches=Decimal(4), watts=Decimal("0.07")),
    icicle=BulbDefaults(spacing_inches=Decimal(6), watts=Decimal("0.35")),
    permanent=BulbDefaults(spacing_inches=Decimal(9), watts=Decimal("0.6")),
    max_bulbs_per_feed=200,
    max_connected_mini_watts=210,
    # 80% of a 15 A circuit at 120 V.
    max_circuit_watts=1_440,
    extra_cord_pct=Decimal(10),
)
