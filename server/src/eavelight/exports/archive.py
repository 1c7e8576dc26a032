"""Writes a company's ZIP archive one row or file chunk at a time."""

import json
from importlib.resources import files
from mimetypes import guess_extension
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.companies.service import get_company
from eavelight.core.clock import get_now
from eavelight.core.csv_export import write_csv
from eavelight.core.ports import MediaStorage
from eavelight.exports import clients
from eavelight.exports.ledgers import LEDGERS, stream_rows
from eavelight.exports.tables import iterate_table_queries
from eavelight.media.models import Media
from eavelight.media.service import get_file_name
from eavelight.media.urls import MediaSize
from eavelight.reports.ranges import DateRange

FORMAT_VERSION = 1


def open_entry(archive: ZipFile, name: str) -> IO[bytes]:
    entry = ZipInfo(name, get_now().timetuple()[:6])
    entry.compress_type = ZIP_DEFLATED
    # Without force_zip64, an entry of unknown size fails at 2 GiB.
    return archive.open(entry, "w", force_zip64=True)


def write_tables(archive: ZipFile, session: Session) -> dict[str, int]:
    """Return the row count of each table."""
    row_counts = {}
    for table_name, statement in iterate_table_queries(session):
        row_counts[table_name] = 0
        with open_entry(archive, f"data/{table_name}.jsonl") as entry:
            for (line,) in stream_rows(session, statement):
                entry.write(f"{line}\n".encode())
                row_counts[table_name] += 1
    return row_counts


def write_spreadsheets(archive: ZipFile, session: Session, time_zone: str) -> None:
    with open_entry(archive, "spreadsheets/clients.csv") as entry:
        write_csv(entry, clients.HEADER, clients.iterate_client_rows(session))
    for ledger in LEDGERS:
        with open_entry(archive, f"spreadsheets/{ledger.name}.csv") as entry:
            write_csv(entry, ledger.header, ledger.iterate_rows(session, DateRange(), time_zone))


def write_media(archive: ZipFile, session: Session, storage: MediaStorage) -> list[str]:
    """Return the ids of the media whose file is missing, such as one deleted since the snapshot."""
    missing_ids = []
    for media_id, content_type in stream_rows(session, select(Media.id, Media.content_type)):
        path = storage.get_path(get_file_name(media_id, MediaSize.FULL))
        name = f"media/{media_id}{guess_extension(content_type) or ''}"
        try:
            # Photos and videos are compressed already.
            archive.write(path, name, ZIP_STORED)
        except FileNotFoundError:
            missing_ids.append(str(media_id))
    return missing_ids


def write_archive(file: IO[bytes], session: Session, storage: MediaStorage) -> None:
    company = get_company(session)
    with ZipFile(file, "w", ZIP_DEFLATED, strict_timestamps=False) as archive:
        archive.writestr(
            "README.txt", files(__package__).joinpath("archive_readme.txt").read_bytes()
        )
        write_spreadsheets(archive, session, company.time_zone)
        manifest = {
            "format_version": FORMAT_VERSION,
            "company": company.name,
            "exported_at": get_now().isoformat(),
            "row_counts": write_tables(archive, session),
            "missing_media_ids": write_media(archive, session, storage),
        }
        archive.writestr("manifest.json", json.dumps(manifest, indent=2))
