"""Gives demo properties real mockups. Properties with the same house and lights share a render."""

from functools import cache
from typing import Any

from sqlalchemy.orm import Session

from dev.demo.properties import HOUSES_DIRECTORY, get_house_file_name, load_geometry
from eavelight.adapters.opencv_renderer import OpenCvRenderer
from eavelight.catalog.models import LightType
from eavelight.clients.models import Property
from eavelight.companies.lighting import INITIAL_LIGHTING_DEFAULTS
from eavelight.core.ports import MediaStorage
from eavelight.core.records import add_record, reload_record
from eavelight.designs.models import Design, Render, TaskStatus
from eavelight.designs.rendering import draw_images, store_images
from eavelight.designs.scene import DesignScene
from eavelight.designs.schemas import DesignCreate
from eavelight.designs.service import create_design

# Only the house of the client login is animated, since keyframes take the longest to render.
HOUSE_SCENES: dict[int, dict[str, Any]] = {
    1: {
        "animation": "twinkle",
        "wreaths": [{"center": (1056, 392)}],
        "windows": [(404, 569), (704, 578), (949, 566), (1157, 566), (404, 784)],
    },
    2: {
        "colour": "candy_cane",
        "pattern": "blocks",
        "wreaths": [{"center": (802, 604)}],
        "windows": [(1053, 728), (1258, 728)],
    },
    3: {
        "colour": "multicolour",
        "pattern": "alternating",
        "wreaths": [{"center": (1218, 630)}],
        "windows": [(683, 471), (438, 710), (915, 710)],
    },
    4: {
        "wreaths": [{"center": (643, 668)}],
        "windows": [(x, y) for x in (306, 465, 833, 992) for y in (575, 784)],
    },
    5: {
        "wreaths": [{"center": (419, 376)}],
        "windows": [(419, 551), (676, 585), (811, 594), (419, 796), (1181, 630)],
    },
    6: {
        "wreaths": [{"center": (386, 600)}],
        "windows": [(728, 508), (973, 508), (1218, 508), (805, 719), (1151, 719)],
    },
}


@cache
def draw_house(house_number: int, light_type: LightType) -> tuple[Render, list[bytes]]:
    """Return a render that belongs to no photo yet, and its images."""
    geometry = load_geometry(house_number)
    scene = DesignScene(
        light_type=light_type,
        references=[geometry["reference"]],
        lines=geometry["lines"],
        **HOUSE_SCENES[house_number],
    )
    template = Render(scene=scene.model_dump(mode="json"))
    photo = (HOUSES_DIRECTORY / get_house_file_name(house_number)).read_bytes()
    return template, draw_images(template, OpenCvRenderer(), photo, INITIAL_LIGHTING_DEFAULTS)


def design_lights(
    session: Session,
    storage: MediaStorage,
    house_number: int | None,
    property_: Property,
    light_type: LightType = LightType.C9,
) -> list[Design]:
    """Return the property's new designs: one, or none if `house_number` is None."""
    if house_number is None:
        return []
    template, images = draw_house(house_number, light_type)
    render = add_record(
        session,
        Render(
            photo_id=property_.cover_photo_id,
            status=TaskStatus.READY,
            scene=template.scene,
            timing=template.timing,
        ),
    )
    store_images(session, storage, render, images)
    reload_record(session, render)
    body = DesignCreate(property_id=property_.id, render_id=render.id, lines_confirmed=True)
    return [create_design(session, body)]
