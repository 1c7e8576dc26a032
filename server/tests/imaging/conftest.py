import json
from pathlib import Path

import numpy as np
import pytest

from eavelight.imaging import DuskBase, Photo, create_photo, decode_photo, prepare_dusk_base

HOUSES_DIRECTORY = Path(__file__).parents[2] / "dev" / "houses"
HOUSE_NAME = "demo_house_1.jpg"


@pytest.fixture(scope="session")
def house_photo() -> Photo:
    return decode_photo((HOUSES_DIRECTORY / HOUSE_NAME).read_bytes())


@pytest.fixture(scope="session")
def house_base(house_photo: Photo) -> DuskBase:
    return prepare_dusk_base(house_photo)


@pytest.fixture(scope="session")
def house_rooflines() -> list:
    geometry = json.loads((HOUSES_DIRECTORY / "geometry.json").read_text())
    return [tuple(map(tuple, line["points"])) for line in geometry[HOUSE_NAME]["lines"]]


@pytest.fixture(scope="session")
def wall_base() -> DuskBase:
    """A uniform grey wall of 1600 x 600 pixels."""
    return prepare_dusk_base(create_photo(np.full((600, 1600, 3), 110, np.uint8)))
