import json
import math
from functools import cache
from pathlib import Path
from typing import Any
from uuid import UUID

from PIL import Image
from sqlalchemy.orm import Session

from dev.demo.households import Household
from eavelight.clients.models import Property
from eavelight.clients.property_service import create_property
from eavelight.clients.schemas import ClientCreate, PropertyCreate
from eavelight.clients.service import create_client
from eavelight.core.ports import MediaStorage
from eavelight.measurements.schemas import MeasurementCreate
from eavelight.measurements.service import create_measurement
from eavelight.media.photos import EncodedImage, encode_image
from eavelight.media.service import store_encoded_image

HOUSES_DIRECTORY = Path(__file__).parent.parent / "houses"
TOWN_CENTER = (41.7508, -88.1535)
UNMEASURED_FEET = 140.0


def get_house_file_name(house_number: int) -> str:
    return f"demo_house_{house_number}.jpg"


def load_geometry(house_number: int) -> dict[str, Any]:
    houses = json.loads((HOUSES_DIRECTORY / "geometry.json").read_text())
    return houses[get_house_file_name(house_number)]


@cache
def encode_house_photo(house_number: int) -> EncodedImage:
    return encode_image(Image.open(HOUSES_DIRECTORY / get_house_file_name(house_number)))


def store_house_photo(session: Session, storage: MediaStorage, house_number: int) -> UUID:
    return store_encoded_image(session, storage, encode_house_photo(house_number)).id


def create_demo_property(
    session: Session, storage: MediaStorage, household: Household, index: int
) -> Property:
    client = create_client(
        session,
        ClientCreate(
            name=household.name,
            email=household.email or f"client{index + 1}@demo.example",
            phone=f"(630) 555-01{index + 10}",
            status="active" if household.is_active else "inactive",
        ),
    )
    photo_keys = []
    if household.house_number:
        photo_keys.append(store_house_photo(session, storage, household.house_number))
    # Houses lie on a spiral, up to about 5 km from the centre.
    radius_degrees, angle = 0.01 * math.sqrt(index + 1), 2.4 * index
    return create_property(
        session,
        PropertyCreate(
            client_id=client.id,
            address=f"{household.street}, Demoville, IL",
            lat=round(TOWN_CENTER[0] + radius_degrees * math.sin(angle), 5),
            lng=round(TOWN_CENTER[1] + radius_degrees * math.cos(angle), 5),
            photo_keys=photo_keys,
        ),
    )


def measure_roof(session: Session, household: Household, property_: Property) -> float:
    """Save the house's true rooflines as a measurement, and return their footage."""
    if household.house_number is None:
        return UNMEASURED_FEET
    geometry = load_geometry(household.house_number)
    body = MeasurementCreate(
        property_id=property_.id,
        photo_key=property_.cover_photo_id,
        references=[geometry["reference"]],
        lines=geometry["lines"],
    )
    return create_measurement(session, body).total_feet
