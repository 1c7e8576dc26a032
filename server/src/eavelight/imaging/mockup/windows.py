"""Lamplight behind the glass of a window."""

import numpy as np

from eavelight.imaging.arrays import (
    ByteArray,
    FloatArray,
    apply_smoothstep,
    calculate_magnitude,
    convert_to_lab,
)
from eavelight.imaging.mockup.window_search import WindowBox

SURROUND_PX = 4
FRAME_WIDTH_FEET = 0.28
MAX_FRAME_DEVIATION = 4.0  # CIELAB; paint is uniform, glass is not
MIN_FRAME_CONTRAST = 5.0
FRAME_DISTANCE_RANGE = (0.3, 0.75)  # relative to the typical distance of glass from the paint
LAMP_COLOUR = (1.0, 0.46, 0.11)
CURTAIN_COLOUR = (0.24, 0.075, 0.012)
LAMP_HEIGHT = 0.15  # above the center, as a fraction of the window's height
LAMP_RADIUS = 0.55
GLOW_STRENGTH = 0.9
INTERIOR_CONTRAST = 0.2


def light_window(
    pixels: ByteArray, box: WindowBox, px_per_foot: float, emission: FloatArray
) -> None:
    """Add lamplight to emission, in place, leaving the frame and the muntins dark."""
    width, height = box.right - box.left, box.bottom - box.top
    margins = np.array([SURROUND_PX, SURROUND_PX + abs(box.shear) * width / 2])
    left, top = np.maximum((box.left, box.top) - margins, 0).astype(int)
    right, bottom = np.maximum(margins + np.array([box.right, box.bottom]), 0).astype(int)
    region = np.s_[top:bottom, left:right]
    y, x = np.indices(pixels[region].shape[:2], np.float32)
    dx = x + left - (box.left + box.right) / 2
    dy = y + top - (box.top + box.bottom) / 2 - box.shear * dx
    inset_px = np.minimum(width / 2 - np.abs(dx), height / 2 - np.abs(dy))
    if not (inset_px > 1).any() or not (inset_px < -1).any():
        return

    lab = convert_to_lab(pixels[region])
    glass = _segment_glass(lab, inset_px, FRAME_WIDTH_FEET * px_per_foot)
    # The photo's own detail survives as curtains and furniture against a ceiling lamp.
    interior = lab[inset_px > 0, 0]
    detail = ((lab[..., 0] - interior.mean()) / (interior.std() + 8)).clip(-2, 1)
    lamp_distance = np.hypot(dx / width, dy / height + LAMP_HEIGHT) / LAMP_RADIUS
    lamp = np.exp(-(lamp_distance**2))[..., None]
    colour = lamp * LAMP_COLOUR + (1 - lamp) * CURTAIN_COLOUR
    strength = GLOW_STRENGTH * glass * (1 + INTERIOR_CONTRAST * detail)
    emission[region] = np.maximum(emission[region], colour * strength[..., None])


def _segment_glass(lab: FloatArray, inset_px: FloatArray, frame_width_px: float) -> FloatArray:
    """Mark the pixels inside the box that differ from the paint around and along its edge."""
    paints = [np.median(lab[inset_px < -1], axis=0)]
    rim, center = lab[(inset_px > 1) & (inset_px < frame_width_px)], lab[inset_px > frame_width_px]
    if len(rim) and len(center):
        rim_colour = np.median(rim, axis=0)
        deviation, contrast = (
            np.median(np.linalg.norm(part - rim_colour, axis=1)) for part in (rim, center)
        )
        if deviation < MAX_FRAME_DEVIATION and contrast > max(MIN_FRAME_CONTRAST, 2 * deviation):
            paints.append(rim_colour)

    glass = apply_smoothstep(inset_px, -0.5, 1.5)
    for paint in paints:
        distance = calculate_magnitude(lab - paint) + 1
        glass *= apply_smoothstep(
            distance / np.median(distance[inset_px > 0]), *FRAME_DISTANCE_RANGE
        )
    return glass
