"""Each parser returns a value or a field error for any input."""

import io
from base64 import urlsafe_b64encode
from contextlib import suppress
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image
from pydantic import TypeAdapter, ValidationError
from pydantic_core import to_json

from eavelight.core.errors import InvalidFieldError
from eavelight.core.money import MAX_CENTS, format_currency
from eavelight.core.pagination import decode_cursor
from eavelight.core.schemas import Quantity, TaxRate
from eavelight.core.search import parse_search
from eavelight.media.photos import decode_photo, encode_image
from eavelight.media.videos import read_video_format
from eavelight.payments.service import SORT_KEY
from tests.support.records import encode_photo
from tests.support.videos import encode_video

NUMBER_LIKE = st.one_of(
    st.floats(), st.integers(), st.decimals().map(str), st.text("0159.-+e_ ", max_size=40)
)


def encode_geotagged_photo(gps, **options):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = gps
    return encode_photo(exif=exif, **options)


def create_gps_tag(latitude=(41, 45, 0), longitude=(88, 9, 0)):
    return {
        ExifTags.GPS.GPSLatitudeRef: "N",
        ExifTags.GPS.GPSLatitude: latitude,
        ExifTags.GPS.GPSLongitudeRef: "W",
        ExifTags.GPS.GPSLongitude: longitude,
    }


@st.composite
def corrupt_bytes(draw, content):
    corrupted = bytearray(content)
    indexes = st.integers(0, len(content) - 1)
    for index, value in draw(st.lists(st.tuples(indexes, st.integers(0, 255)), max_size=6)):
        corrupted[index] = value
    return bytes(corrupted[: draw(st.none() | indexes)])


@given(cents=st.integers(-MAX_CENTS, MAX_CENTS))
def test_formatted_amount_holds_every_cent(cents):
    assert Decimal(format_currency(cents).replace("$", "").replace(",", "")) * 100 == cents


@pytest.mark.parametrize(("field_type", "decimal_count"), [(Quantity, 2), (TaxRate, 4)])
@given(value=NUMBER_LIKE)
def test_accepted_decimal_needs_no_rounding(field_type, decimal_count, value):
    with suppress(ValidationError):
        number = TypeAdapter(field_type).validate_python(value)

        assert number == number.quantize(Decimal(10) ** -decimal_count)


@given(content=corrupt_bytes(encode_video(data_byte_count=8)))
def test_corrupt_video_is_refused_or_has_a_size(content):
    with suppress(InvalidFieldError):
        video = read_video_format(io.BytesIO(content))

        assert video is None or (0 < video.width < 2**16 and 0 < video.height < 2**16)


@pytest.mark.filterwarnings("ignore::UserWarning", "ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF", "AVIF"])
@given(data=st.data())
def test_corrupt_photo_is_refused_or_encoded(photos_by_format, image_format, data):
    content = data.draw(corrupt_bytes(photos_by_format[image_format]))

    with suppress(InvalidFieldError):
        image, _ = decode_photo(io.BytesIO(content))

        assert Image.open(io.BytesIO(encode_image(image).full)).size == image.size


@pytest.fixture(scope="module")
def photos_by_format():
    return {
        image_format: encode_geotagged_photo(create_gps_tag(), image_format=image_format)
        for image_format in ("JPEG", "PNG", "WEBP", "HEIF", "AVIF")
    }


ANGLES = st.lists(st.integers(0, 400), min_size=1, max_size=4).map(tuple)


@given(latitude=ANGLES, longitude=ANGLES)
def test_gps_tag_gives_a_position_on_the_globe_or_none(latitude, longitude):
    content = encode_geotagged_photo(create_gps_tag(latitude, longitude))

    _, position = decode_photo(io.BytesIO(content))

    assert position is None or (abs(position.lat) <= 90 and abs(position.lng) <= 180)


JSON_VALUES = st.none() | st.floats() | st.text() | st.uuids() | st.datetimes()


@given(
    cursor=st.text() | st.lists(JSON_VALUES).map(to_json).map(urlsafe_b64encode).map(bytes.decode)
)
def test_cursor_is_refused_or_fills_the_sort_key(cursor):
    with suppress(InvalidFieldError):
        assert len(decode_cursor(cursor, SORT_KEY)) == len(SORT_KEY)


@given(search=st.text())
def test_search_words_are_lowercase_ascii(search):
    words, _ = parse_search(search)

    assert all(word.isascii() and word == word.lower() for word in words)
