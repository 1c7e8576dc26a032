import io
from datetime import timedelta

import pytest
from PIL import ExifTags, Image

from eavelight.core.clock import get_now
from tests.support.records import encode_photo, upload_photo


def open_image(http, url):
    return Image.open(io.BytesIO(http.get(url).content))


def send_upload(api, content):
    return api.send("POST", "/media", files={"file": ("house.jpg", content, "image/jpeg")})


def encode_geotagged_photo():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitudeRef: "N",
        ExifTags.GPS.GPSLatitude: (41.0, 45.0, 0.0),
        ExifTags.GPS.GPSLongitudeRef: "W",
        ExifTags.GPS.GPSLongitude: (88.0, 9.0, 0.0),
    }
    return encode_photo(exif=exif)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_photo_type_comes_from_its_content(http, admin, image_format):
    media = upload_photo(admin, encode_photo(image_format=image_format))

    assert open_image(http, media["url"]).size == (64, 48)


def test_photo_is_rotated_by_its_exif_orientation(http, admin):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    media = upload_photo(admin, encode_photo(exif=exif))

    assert open_image(http, media["url"]).size == (media["width"], media["height"]) == (48, 64)


def test_upload_offers_the_gps_position(admin):
    assert upload_photo(admin, encode_geotagged_photo())["gps"] == {"lat": 41.75, "lng": -88.15}


def test_stored_photo_has_no_metadata(http, admin):
    media = upload_photo(admin, encode_geotagged_photo())

    assert dict(open_image(http, media["url"]).getexif()) == {}


def test_large_photo_gets_a_reduced_copy_and_a_thumbnail(http, admin):
    media = upload_photo(admin, encode_photo(size=(4000, 3000)))

    sizes = [open_image(http, media[name]).size for name in ("url", "thumbnailUrl")]

    assert sizes == [(2560, 1920), (480, 360)]


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (b"", "isn't a photo"),
        (b"<svg xmlns='http://www.w3.org/2000/svg'/>", "isn't a photo"),
        (encode_photo(size=(800, 600))[:2000], "damaged"),
    ],
    ids=["empty", "svg", "truncated"],
)
def test_unreadable_file_gets_its_cause(admin, content, expected_cause):
    assert expected_cause in send_upload(admin, content).json()["fields"]["file"]


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
def test_photo_over_110_megapixels_is_refused(admin):
    buffer = io.BytesIO()
    Image.new("1", (11_000, 10_001)).save(buffer, "PNG")

    assert "110 megapixels" in send_upload(admin, buffer.getvalue()).json()["message"]


def test_webp_has_a_lower_pixel_limit(admin, monkeypatch):
    monkeypatch.setattr("eavelight.media.photos.MAX_WEBP_PIXEL_COUNT", 1_000)

    response = send_upload(admin, encode_photo(image_format="WEBP"))

    assert "50 megapixels" in response.json()["message"]


def test_file_over_30_megabytes_is_refused(admin):
    assert send_upload(admin, bytes(31 * 1024 * 1024)).status_code == 413


def test_altered_signature_is_refused(http, admin):
    assert http.get(upload_photo(admin)["url"] + "0").status_code == 404


def test_signed_url_expires(http, admin, monkeypatch):
    url = upload_photo(admin)["url"]

    monkeypatch.setattr("eavelight.media.urls.get_now", lambda: get_now() + timedelta(hours=2))

    assert http.get(url).status_code == 404
