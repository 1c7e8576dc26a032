"""An upload is stored once, whole or not at all, and is deleted if nothing ever uses it."""

import errno
from datetime import timedelta
from uuid import UUID

import pytest
from PIL import Image
from sqlalchemy import update

from eavelight.adapters.disk_storage import DiskMediaStorage
from eavelight.core.clock import get_now
from eavelight.media.models import Media
from eavelight.media.service import store_image
from eavelight.tasks import purge_expired_rows
from tests.support.designs import generate_render
from tests.support.records import create_property, encode_photo, upload_photo
from tests.support.videos import encode_video


@pytest.fixture
def list_files(tmp_path, use_adapters):
    """Give the test an empty media directory, and return a function that lists its files."""
    use_adapters(media_storage=DiskMediaStorage(tmp_path))
    return lambda: [path for path in tmp_path.rglob("*") if path.is_file()]


def raise_disk_full(*arguments):
    raise OSError(errno.ENOSPC, "No space left on device")


def send_upload(api, content, key="retried"):
    files = {"file": ("upload", content)}
    return api.send("POST", "/media", files=files, headers={"Idempotency-Key": key})


def purge_after_days(company, day_count):
    with company.runtime.begin(company.id) as session:
        session.execute(update(Media).values(created_at=get_now() - timedelta(days=day_count)))
    purge_expired_rows(company.runtime)


def is_stored(api, media_key):
    return api.send("GET", f"/media/{media_key}").status_code == 200


def test_retried_upload_is_stored_once(admin, list_files):
    keys = {send_upload(admin, encode_video()).json()["key"] for _ in range(2)}

    assert (len(keys), len(list_files())) == (1, 1)


def test_idempotency_key_of_another_file_is_refused(admin):
    send_upload(admin, encode_photo())

    assert send_upload(admin, encode_video()).json()["code"] == "idempotency_reuse"


def test_upload_as_a_url_encoded_form_is_refused(admin):
    assert admin.send("POST", "/media", data={"file": "text"}).status_code == 422


def test_full_disk_is_reported(admin, monkeypatch):
    monkeypatch.setattr("os.fsync", raise_disk_full)

    response = send_upload(admin, encode_photo())

    assert (response.status_code, response.json()["code"]) == (507, "storage_full")


def test_full_disk_leaves_no_partial_file(admin, list_files, monkeypatch):
    monkeypatch.setattr("os.fsync", raise_disk_full)

    send_upload(admin, encode_video())

    assert list_files() == []


def test_full_temporary_directory_is_reported(admin, monkeypatch):
    monkeypatch.setattr("tempfile.SpooledTemporaryFile.write", raise_disk_full)

    assert send_upload(admin, encode_video()).status_code == 507


def test_render_reports_a_full_disk(admin, monkeypatch):
    photo_key = upload_photo(admin)["key"]
    monkeypatch.setattr("os.fsync", raise_disk_full)

    render = generate_render(admin, photoKey=photo_key)

    assert (render["status"], render["code"]) == ("failed", "storage_full")


def test_files_of_a_rolled_back_transaction_are_deleted(company, runtime, list_files):
    with runtime.begin(company.id) as session:
        store_image(session, runtime.adapters.media_storage, Image.new("RGB", (8, 8)))
        session.rollback()

    company.run_waiting_tasks()

    assert list_files() == []


def test_files_of_a_committed_transaction_stay(company, list_files):
    upload_photo(company.admin)

    company.run_waiting_tasks()

    assert len(list_files()) == 2


def test_unattached_upload_is_deleted_after_30_days(company, list_files):
    key = UUID(upload_photo(company.admin)["key"])

    purge_after_days(company, 31)

    with company.runtime.begin(company.id) as session:
        assert (session.get(Media, key), list_files()) == (None, [])


def test_recent_unattached_upload_stays(company, admin):
    key = upload_photo(admin)["key"]

    purge_after_days(company, 29)

    assert is_stored(admin, key)


def test_attached_upload_stays(company, admin):
    keys = [upload_photo(admin)["key"] for _ in range(2)]
    create_property(admin, photoKeys=keys)

    purge_after_days(company, 31)

    assert is_stored(admin, keys[1])


def test_upload_that_only_a_foreign_key_refers_to_stays(company, admin):
    key = upload_photo(admin)["key"]
    generate_render(admin, photoKey=key)

    purge_after_days(company, 31)

    assert is_stored(admin, key)
