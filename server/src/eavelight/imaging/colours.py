"""Bulb colours in linear RGB."""

import re

from eavelight.imaging.arrays import GAMMA

Colour = tuple[float, float, float]

NAMED_COLOURS: dict[str, Colour] = {
    "warm_white": (1.0, 0.58, 0.22),
    "cool_white": (0.72, 0.86, 1.0),
    "red": (1.0, 0.018, 0.008),
    "green": (0.012, 0.8, 0.09),
    "blue": (0.015, 0.13, 1.2),
    "amber": (1.0, 0.4, 0.01),
    "orange": (1.0, 0.2, 0.005),
    "yellow": (1.0, 0.68, 0.02),
    "purple": (0.34, 0.03, 1.1),
    "pink": (1.0, 0.1, 0.38),
    "teal": (0.012, 0.72, 0.66),
}

_HEX_COLOUR = re.compile(r"#[0-9a-fA-F]{6}")


def parse_colour(colour: str) -> Colour:
    """Resolve a name or "#rrggbb". A hex value gives only the hue; black is an unlit bulb."""
    if colour in NAMED_COLOURS:
        return NAMED_COLOURS[colour]
    if not _HEX_COLOUR.fullmatch(colour):
        raise ValueError(f"colour must be a key of NAMED_COLOURS or #rrggbb, got {colour!r}")
    channels = bytes.fromhex(colour[1:])
    peak = max(*channels, 1)
    red, green, blue = ((channel / peak) ** GAMMA for channel in channels)
    return red, green, blue
