"""Lighting mockups and roofline suggestions, as pure functions. See docs/mockups.md."""

from eavelight.imaging.arrays import Point
from eavelight.imaging.colours import NAMED_COLOURS
from eavelight.imaging.mockup.dusk import DuskBase, prepare_dusk_base
from eavelight.imaging.mockup.render import Keyframes, render_keyframes, render_mockup
from eavelight.imaging.photo import (
    Photo,
    UnusablePhotoError,
    create_photo,
    decode_photo,
    encode_jpeg,
)
from eavelight.imaging.rooflines.snap import snap_segment
from eavelight.imaging.rooflines.suggest import Polyline, suggest_rooflines
from eavelight.imaging.scene import (
    Animation,
    LightArea,
    LightLine,
    LightStyle,
    LightType,
    Mount,
    Pattern,
    Scene,
    Wreath,
)

__all__ = [
    "NAMED_COLOURS",
    "Animation",
    "DuskBase",
    "Keyframes",
    "LightArea",
    "LightLine",
    "LightStyle",
    "LightType",
    "Mount",
    "Pattern",
    "Photo",
    "Point",
    "Polyline",
    "Scene",
    "UnusablePhotoError",
    "Wreath",
    "create_photo",
    "decode_photo",
    "encode_jpeg",
    "prepare_dusk_base",
    "render_keyframes",
    "render_mockup",
    "snap_segment",
    "suggest_rooflines",
]
