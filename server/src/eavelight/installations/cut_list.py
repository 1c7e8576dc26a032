"""Cord, bulbs, clips and electrical load for runs of lights, from the company's defaults."""

import math
from dataclasses import dataclass
from decimal import Decimal
from typing import Literal

from eavelight.catalog.models import LightType
from eavelight.companies.lighting import LightingDefaults
from eavelight.designs.scene import Colour
from eavelight.installations.schemas import CutListOut, CutOut

INCHES_PER_FOOT = 12

Source = Literal["approved_design", "design", "measurement"]


@dataclass(frozen=True)
class Run:
    name: str
    light_type: LightType
    feet: float
    colour: Colour | None = None
    has_clips: bool = True


def calculate_cut(run: Run, defaults: LightingDefaults) -> CutOut:
    # In floats, 100 * 1.1 would round up to 111.
    feet = Decimal(str(run.feet))
    bulb = defaults.get_bulb(run.light_type)
    bulb_count = math.ceil(feet * INCHES_PER_FOOT / bulb.spacing_inches)
    return CutOut(
        name=run.name,
        light_type=run.light_type,
        colour=run.colour,
        feet=run.feet,
        cut_feet=math.ceil(feet * (100 + defaults.extra_cord_pct) / 100),
        bulb_count=bulb_count,
        clip_count=bulb_count if run.has_clips else 0,
        watts=float(bulb_count * bulb.watts),
    )


def sum_watts(cuts: list[CutOut], defaults: LightingDefaults) -> int:
    return math.ceil(sum(cut.bulb_count * defaults.get_bulb(cut.light_type).watts for cut in cuts))


def find_load_warnings(cuts: list[CutOut], defaults: LightingDefaults) -> list[str]:
    socket_cuts = [cut for cut in cuts if cut.light_type in (LightType.C9, LightType.C7)]
    mini_cuts = [cut for cut in cuts if cut.light_type in (LightType.MINI, LightType.ICICLE)]
    socket_count = sum(cut.bulb_count for cut in socket_cuts)
    mini_watts = sum_watts(mini_cuts, defaults)
    # amount, limit, unit, what the limit applies to
    loads = [
        (socket_count, defaults.max_bulbs_per_feed, "C9 or C7 bulbs", "feed"),
        (mini_watts, defaults.max_connected_mini_watts, "W of minis", "connected run"),
        (sum_watts(cuts, defaults), defaults.max_circuit_watts, "W", "circuit"),
    ]
    return [
        f"{amount:,} {unit} is over the limit of {limit:,} for one {carrier}. "
        f"Use at least {math.ceil(amount / limit)} {carrier}s."
        for amount, limit, unit, carrier in loads
        if amount > limit
    ]


def build_cut_list(
    source: Source, runs: list[Run], wreath_diameters: list[int], defaults: LightingDefaults
) -> CutListOut:
    cuts = [calculate_cut(run, defaults) for run in runs]
    return CutListOut(
        source=source,
        cuts=cuts,
        wreath_diameters=wreath_diameters,
        bulb_count=sum(cut.bulb_count for cut in cuts),
        clip_count=sum(cut.clip_count for cut in cuts),
        extra_cord_pct=defaults.extra_cord_pct,
        watts=sum_watts(cuts, defaults),
        load_warnings=find_load_warnings(cuts, defaults),
    )
