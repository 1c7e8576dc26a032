import pytest

from tests.support.records import create_client
from tests.support.videos import QUARTER_TURN_MATRIX, encode_box, encode_video, upload_video


@pytest.mark.parametrize(
    ("brand", "expected_type"), [(b"mp42", "video/mp4"), (b"qt  ", "video/quicktime")]
)
def test_video_type_comes_from_its_content(http, admin, brand, expected_type):
    media = upload_video(admin, encode_video(brand))

    assert http.get(media["url"]).headers["content-type"] == expected_type


def test_video_has_its_kind_and_no_thumbnail(admin):
    media = upload_video(admin)

    assert (media["kind"], media["thumbnailUrl"]) == ("video", None)


def test_thumbnail_request_for_a_video_is_not_found(http, admin):
    url = upload_video(admin)["url"].replace("size=full", "size=thumbnail")

    assert http.get(url).status_code == 404


def test_portrait_video_reports_its_displayed_size(admin):
    media = upload_video(admin, encode_video(matrix=QUARTER_TURN_MATRIX))

    assert (media["width"], media["height"]) == (720, 1280)


def test_video_over_the_photo_limit_is_stored_unchanged(http, admin):
    content = encode_video(data_byte_count=31 * 1024 * 1024)

    assert http.get(upload_video(admin, content)["url"]).content == content


@pytest.mark.parametrize("box_name", [b"udta", b"meta"])
def test_video_position_is_replaced_with_padding(http, admin, box_name):
    position = b"+41.8781-087.6298/"
    media = upload_video(admin, encode_video(metadata=encode_box(box_name, position)))

    expected_content = encode_video(metadata=encode_box(b"free", bytes(len(position))))
    assert http.get(media["url"]).content == expected_content


def test_upload_declared_over_200_megabytes_is_refused(http):
    headers = {"Content-Length": str(201 * 1024 * 1024)}

    assert http.post("/media", files={"file": b""}, headers=headers).status_code == 413


def test_range_request_gets_only_that_range(http, admin):
    response = http.get(upload_video(admin)["url"], headers={"Range": "bytes=4-11"})

    assert (response.status_code, response.content) == (206, b"ftypisom")


@pytest.mark.parametrize(
    "content",
    [encode_video()[:500], encode_video()[:-10], encode_video(size=(0, 0))],
    ids=["truncated data", "truncated header", "audio only"],
)
def test_unplayable_video_is_refused(admin, content):
    response = admin.send("POST", "/media", files={"file": ("clip.mp4", content)})

    assert response.json()["fields"] == {"file": "This video is damaged. Choose another one."}


def test_video_is_refused_where_a_photo_is_expected(admin):
    body = {
        "clientId": create_client(admin)["id"],
        "address": "1 Elm St",
        "photoKeys": [upload_video(admin)["key"]],
    }

    response = admin.send("POST", "/properties", body)

    assert response.json()["fields"] == {"photoKeys": "Choose a photo, not a video"}
