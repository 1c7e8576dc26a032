from io import BytesIO

import numpy as np
import pytest
from PIL import ExifTags, Image

from eavelight.imaging import UnusablePhotoError, decode_photo, encode_jpeg


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


@pytest.mark.parametrize(
    ("source_size", "expected_size"),
    [((8000, 6000), (1600, 1200)), ((40, 30), (1600, 1200)), ((900, 1800), (800, 1600))],
)
def test_decode_photo_resamples_to_working_resolution(source_size, expected_size):
    photo = decode_photo(encode_image(Image.new("L", source_size)))

    assert (photo.source_size, photo.size) == (source_size, expected_size)


def test_decode_photo_applies_exif_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = decode_photo(encode_image(Image.new("RGB", (400, 300)), exif=exif))

    assert (photo.source_size, photo.size) == ((300, 400), (1200, 1600))


@pytest.mark.parametrize("mode", ["L", "P", "RGBA"])
def test_decode_photo_converts_to_rgb(mode):
    photo = decode_photo(encode_image(Image.new(mode, (40, 30)), "PNG"))

    assert photo.pixels.shape == (1200, 1600, 3)


def test_decode_photo_rejects_data_that_is_not_an_image():
    with pytest.raises(UnusablePhotoError, match="not a decodable image"):
        decode_photo(b"not an image")


def test_decode_photo_rejects_extreme_aspect_ratio():
    with pytest.raises(UnusablePhotoError, match="aspect ratio"):
        decode_photo(encode_image(Image.new("RGB", (4000, 10))))


def test_encode_jpeg_keeps_channel_order():
    red = np.full((8, 8, 3), (255, 0, 0), np.uint8)

    assert Image.open(BytesIO(encode_jpeg(red))).getpixel((4, 4)) == pytest.approx(
        (255, 0, 0), abs=3
    )
