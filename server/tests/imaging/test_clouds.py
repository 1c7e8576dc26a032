import cv2
import numpy as np
import pytest

from eavelight.imaging import create_photo, prepare_dusk_base

SKY_COLOUR = (200, 195, 215)
SLATE_COLOUR = (75, 60, 90)


@pytest.fixture(scope="module")
def sunset_alpha():
    """The sky matte of a roof with a chimney, and a cloud of the same colour that touches it."""
    pixels = np.full((1000, 1600, 3), SKY_COLOUR, np.uint8)
    cv2.ellipse(pixels, (1130, 470), (140, 16), 0, 0, 360, SLATE_COLOUR, cv2.FILLED)
    pixels = cv2.GaussianBlur(pixels, (0, 0), 4)
    pixels[400:, 400:1000] = SLATE_COLOUR
    pixels[340:400, 600:630] = SLATE_COLOUR
    return prepare_dusk_base(create_photo(pixels)).sky_alpha


def test_dark_cloud_that_touches_the_roof_becomes_sky(sunset_alpha):
    assert sunset_alpha[460:480, 1040:1220].min() > 0.95


def test_chimney_of_a_clouds_colour_is_not_sky(sunset_alpha):
    assert sunset_alpha[350:400, 608:622].max() < 0.05
