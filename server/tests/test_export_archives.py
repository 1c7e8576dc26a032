import io
import json
import tracemalloc
from datetime import timedelta
from pathlib import Path
from uuid import UUID
from zipfile import ZipFile

import pytest
from sqlalchemy import JSON, LargeBinary, Text, select, text

from eavelight.accounts.models import AccessLink, UserSession
from eavelight.core.clock import get_now
from eavelight.core.database import APPLICATION_ROLE
from eavelight.core.models import Base
from eavelight.exports import archive as archive_writer
from eavelight.exports import links
from eavelight.exports.models import get_storage_name
from eavelight.exports.tables import EXCLUDED_TABLES, is_exported_column, is_exported_table
from eavelight.media.models import Media
from eavelight.media.service import get_file_name
from eavelight.media.urls import MediaSize
from tests.support.records import (
    create_approved_estimate,
    create_client,
    create_property,
    upload_photo,
)

MEGABYTE = 1024 * 1024
REVIEWED_COLUMNS_PATH = Path(__file__).with_name("exported_text_columns.txt")


def request_archive(admin):
    return admin.post("/exports/archives")["id"]


def create_link(admin, archive_id):
    return admin.post(f"/exports/archives/{archive_id}/link")["path"]


def download_archive(company):
    path = create_link(company.admin, request_archive(company.admin))
    return ZipFile(io.BytesIO(company.http.get(path).content))


def read_table(archive, table_name):
    return [json.loads(line) for line in archive.read(f"data/{table_name}.jsonl").splitlines()]


def get_storage_path(company, name):
    return company.runtime.adapters.media_storage.get_path(name)


def get_photo_path(company, photo):
    return get_storage_path(company, get_file_name(UUID(photo["key"]), MediaSize.FULL))


def test_archive_has_a_file_for_every_company_table(company):
    names = {name for name, table in Base.metadata.tables.items() if "company_id" in table.c}

    data_files = {name for name in download_archive(company).namelist() if name.startswith("data/")}

    assert data_files == {f"data/{name}.jsonl" for name in names - EXCLUDED_TABLES | {"companies"}}


def test_new_table_is_exported_without_its_secrets_or_other_companies(company, other_company):
    with company.runtime.engine.begin() as connection:
        connection.execute(
            text("CREATE TABLE gadgets (company_id uuid, name text, api_token text)")
        )
        connection.execute(text(f"GRANT SELECT ON gadgets TO {APPLICATION_ROLE}"))
        rows = [{"id": company.id}, {"id": other_company.id}]
        connection.execute(text("INSERT INTO gadgets VALUES (:id, 'Timer', 'abc')"), rows)
    try:
        archive = download_archive(company)
    finally:
        with company.runtime.engine.begin() as connection:
            connection.execute(text("DROP TABLE gadgets"))

    assert read_table(archive, "gadgets") == [{"company_id": str(company.id), "name": "Timer"}]


def test_records_keep_their_text_exactly(company):
    client = create_client(company.admin, name="=Олена Коваль", notes='Line one\n"Two"')

    (row,) = read_table(download_archive(company), "clients")

    assert (row["name"], row["notes"]) == (client["name"], client["notes"])


def test_archive_holds_nothing_of_another_company(company, other_company):
    create_client(other_company.admin, name="Elsewhere Homeowner")
    upload_photo(other_company.admin)

    archive = download_archive(company)

    content = b"".join(map(archive.read, archive.namelist()))
    assert str(other_company.id).encode() not in content
    assert b"Elsewhere" not in content


def test_archive_holds_no_secret(company):
    create_approved_estimate(company)
    with company.runtime.begin(company.id) as session:
        columns = (AccessLink.token_hash, AccessLink.id, Media.url_secret, UserSession.id)
        secrets = [str(session.scalars(select(column).limit(1)).one()) for column in columns]

    archive = download_archive(company)

    content = b"".join(map(archive.read, archive.namelist()))
    assert [secret for secret in secrets if secret.encode() in content] == []


def test_every_exported_text_column_has_been_reviewed():
    reviewed_columns = set(REVIEWED_COLUMNS_PATH.read_text().split())

    exported_columns = {
        f"{table.name}.{column.name}"
        for table in Base.metadata.tables.values()
        if is_exported_table(table.name, table.c.keys())
        for column in table.c
        if isinstance(column.type, Text | LargeBinary | JSON)
        and is_exported_column(table.name, column.name)
    }

    assert exported_columns == reviewed_columns, (
        f"Add a secret column to EXCLUDED_COLUMNS, and any other to {REVIEWED_COLUMNS_PATH.name}"
    )


def test_archive_holds_each_media_file(company):
    photo = upload_photo(company.admin)

    content = download_archive(company).read(f"media/{photo['key']}.jpg")

    assert content == company.admin.send("GET", f"/media/{photo['key']}").content


def test_missing_media_file_is_named_in_the_manifest(company):
    photo = upload_photo(company.admin)
    get_photo_path(company, photo).unlink()

    manifest = json.loads(download_archive(company).read("manifest.json"))

    assert manifest["missing_media_ids"] == [photo["key"]]


def test_spreadsheets_equal_the_csv_downloads(company):
    create_property(company.admin)

    content = download_archive(company).read("spreadsheets/clients.csv")

    assert content == company.admin.send("GET", "/exports/clients.csv").content


def test_tables_come_from_one_snapshot(company, monkeypatch):
    write_spreadsheets = archive_writer.write_spreadsheets

    def add_client_meanwhile(*arguments):
        write_spreadsheets(*arguments)
        create_client(company.admin)

    monkeypatch.setattr(archive_writer, "write_spreadsheets", add_client_meanwhile)

    assert read_table(download_archive(company), "clients") == []


def test_memory_does_not_grow_with_a_media_file(company):
    get_photo_path(company, upload_photo(company.admin)).write_bytes(bytes(40 * MEGABYTE))

    tracemalloc.start()
    archive_id = request_archive(company.admin)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert company.admin.get(f"/exports/archives/{archive_id}")["sizeBytes"] > 40 * MEGABYTE
    assert peak_bytes < 20 * MEGABYTE


def test_second_request_joins_the_pending_archive(company, monkeypatch):
    monkeypatch.setattr(company.runtime.adapters.task_queue, "publish", lambda *arguments: None)

    assert request_archive(company.admin) == request_archive(company.admin)


def test_new_archive_replaces_the_earlier_one(company):
    earlier_id = request_archive(company.admin)

    latest_id = request_archive(company.admin)

    assert [archive["id"] for archive in company.admin.list("/exports/archives")] == [latest_id]
    assert not get_storage_path(company, get_storage_name(earlier_id)).exists()


def test_expiry_deletes_the_file(company):
    archive_id = request_archive(company.admin)

    company.run_waiting_tasks()

    assert company.admin.list("/exports/archives") == []
    assert not get_storage_path(company, get_storage_name(archive_id)).exists()


def test_link_expires(company, monkeypatch):
    path = create_link(company.admin, request_archive(company.admin))
    monkeypatch.setattr(links, "get_now", lambda: get_now() + timedelta(minutes=16))

    assert company.http.get(path).status_code == 404


def test_link_with_a_changed_expiry_gets_404(company):
    path = create_link(company.admin, request_archive(company.admin))

    assert company.http.get(path.replace("expires=", "expires=9")).status_code == 404


@pytest.mark.parametrize("changes", [{"role": "staff"}, {"active": False}])
def test_link_ends_with_its_creators_admin_access(company, changes):
    second_admin = company.add_member("admin")
    path = create_link(second_admin, request_archive(second_admin))

    company.admin.patch(f"/users/{second_admin.user_id}", changes)

    assert company.http.get(path).status_code == 404


def test_another_company_gets_no_link(company, other_company):
    path = f"/exports/archives/{request_archive(company.admin)}/link"

    assert other_company.admin.send("POST", path).status_code == 404
