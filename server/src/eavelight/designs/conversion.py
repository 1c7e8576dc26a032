"""Converts a design's scene to the renderer's, resolving colours, defaults and scales."""

from eavelight import imaging
from eavelight.catalog.models import LightType
from eavelight.companies.lighting import LightingDefaults
from eavelight.designs.scene import DesignScene, Palette, SceneLine
from eavelight.measurements.footage import calculate_scale

INCHES_PER_FOOT = 12


def convert_style(
    light_type: LightType, palette: Palette, defaults: LightingDefaults
) -> imaging.LightStyle:
    # The renderer's own spacing for the other types is tuned to how they look.
    is_socket_type = light_type in (LightType.C9, LightType.C7)
    return imaging.LightStyle(
        imaging.LightType(light_type),
        palette.get_sequence(),
        imaging.Pattern(palette.pattern),
        spacing_inches=float(defaults.get_bulb(light_type).spacing_inches)
        if is_socket_type
        else None,
    )


def find_scale(scene: DesignScene, reference_index: int) -> float | None:
    if reference_index >= len(scene.references):
        return None
    return calculate_scale(scene.references[reference_index])


def convert_line(
    scene: DesignScene, line: SceneLine, defaults: LightingDefaults
) -> imaging.LightLine:
    return imaging.LightLine(
        points=tuple(line.points),
        style=convert_style(line.light_type or scene.light_type, line.palette or scene, defaults),
        mount=imaging.Mount(line.mount),
        feet_per_px=find_scale(scene, line.reference_index) if line.mount == "roof" else None,
    )


def convert_scene(scene: DesignScene, defaults: LightingDefaults) -> imaging.Scene:
    return imaging.Scene(
        lines=tuple(convert_line(scene, line, defaults) for line in scene.lines),
        areas=tuple(
            imaging.LightArea(
                tuple(tree.points), convert_style(tree.light_type, tree.palette or scene, defaults)
            )
            for tree in scene.trees
        ),
        wreaths=tuple(
            imaging.Wreath(
                wreath.center,
                wreath.diameter_inches / INCHES_PER_FOOT,
                convert_style(LightType.MINI, wreath.palette or scene, defaults),
            )
            for wreath in scene.wreaths
        ),
        windows=tuple(scene.windows),
        feet_per_px=find_scale(scene, 0),
    )
