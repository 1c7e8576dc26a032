"""Cord, bulbs, clips and electrical load for runs of lights, from the trade's rules of thumb."""

import math
from dataclasses import dataclass
from decimal import Decimal
from typing import Literal

from eavelight.catalog.models import LightType
from eavelight.designs.scene import Colour
from eavelight.installations.schemas import CutListOut, CutOut

INCHES_PER_FOOT = 12
CORD_ALLOWANCE = Decimal("1.1")
MAX_BULBS_PER_FEED = 200
MAX_CONNECTED_MINI_WATTS = 210
# 80% of a 15 A circuit at 120 V.
MAX_CIRCUIT_WATTS = 1_440

SPACING_INCHES = {
    LightType.C9: 12,
    LightType.C7: 12,
    LightType.MINI: 4,
    LightType.ICICLE: 6,
    LightType.PERMANENT: 9,
}
# An icicle "bulb" is one drop of five minis.
WATTS_PER_BULB = {
    LightType.C9: Decimal("0.8"),
    LightType.C7: Decimal("0.6"),
    LightType.MINI: Decimal("0.07"),
    LightType.ICICLE: Decimal("0.35"),
    LightType.PERMANENT: Decimal("0.6"),
}

Source = Literal["approved_design", "design", "measurement"]


@dataclass(frozen=True)
class Run:
    name: str
    light_type: LightType
    feet: float
    colour: Colour | None = None
    has_clips: bool = True


def calculate_cut(run: Run) -> CutOut:
    # In floats, 100 * 1.1 would round up to 111.
    feet = Decimal(str(run.feet))
    bulb_count = math.ceil(feet * INCHES_PER_FOOT / SPACING_INCHES[run.light_type])
    return CutOut(
        name=run.name,
        light_type=run.light_type,
        colour=run.colour,
        feet=run.feet,
        cut_feet=math.ceil(feet * CORD_ALLOWANCE),
        bulb_count=bulb_count,
        clip_count=bulb_count if run.has_clips else 0,
        watts=float(bulb_count * WATTS_PER_BULB[run.light_type]),
    )


def sum_watts(cuts: list[CutOut]) -> int:
    return math.ceil(sum(cut.bulb_count * WATTS_PER_BULB[cut.light_type] for cut in cuts))


def find_load_warnings(cuts: list[CutOut]) -> list[str]:
    socket_cuts = [cut for cut in cuts if cut.light_type in (LightType.C9, LightType.C7)]
    mini_cuts = [cut for cut in cuts if cut.light_type in (LightType.MINI, LightType.ICICLE)]
    # amount, limit, unit, what the limit applies to
    loads = [
        (sum(cut.bulb_count for cut in socket_cuts), MAX_BULBS_PER_FEED, "C9 or C7 bulbs", "feed"),
        (sum_watts(mini_cuts), MAX_CONNECTED_MINI_WATTS, "W of minis", "connected run"),
        (sum_watts(cuts), MAX_CIRCUIT_WATTS, "W", "circuit"),
    ]
    return [
        f"{amount:,} {unit} is over the limit of {limit:,} for one {carrier}. "
        f"Use at least {math.ceil(amount / limit)} {carrier}s."
        for amount, limit, unit, carrier in loads
        if amount > limit
    ]


def build_cut_list(source: Source, runs: list[Run], wreath_diameters: list[int]) -> CutListOut:
    cuts = [calculate_cut(run) for run in runs]
    return CutListOut(
        source=source,
        cuts=cuts,
        wreath_diameters=wreath_diameters,
        bulb_count=sum(cut.bulb_count for cut in cuts),
        clip_count=sum(cut.clip_count for cut in cuts),
        watts=sum_watts(cuts),
        load_warnings=find_load_warnings(cuts),
    )
