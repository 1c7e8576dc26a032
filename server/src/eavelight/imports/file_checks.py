"""Refuses unusable files on upload, without loading a workbook."""

import io
import re
import zlib
from zipfile import BadZipFile, ZipFile

from eavelight.core.background import TaskFailedError
from eavelight.core.body_limit import BYTES_PER_MEGABYTE
from eavelight.imports.table import HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT, create_row_limit_error
from eavelight.imports.text_reader import create_unreadable_error, read_text_table

MAX_FILE_MEGABYTES = 20
MAX_UNPACKED_BYTES = 100 * BYTES_PER_MEGABYTE
# Real workbooks unpack to at most about 20 times their size.
MAX_COMPRESSION_RATIO = 50

ZIP_SIGNATURE = b"PK\x03\x04"
# The container of .xls files, and of .xlsx files that have a password.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
OTHER_SIGNATURES = (b"%PDF", b"\x89PNG", b"\xff\xd8\xff", b"\x1f\x8b", b"BEGIN:VCARD")
# A row's start tag, or the end tag of a cell's value.
ROW_OR_VALUE_PATTERN = re.compile(rb"<(row)[ >]|</(?:v|is)>")


def is_workbook(content: bytes) -> bool:
    return content.startswith(ZIP_SIGNATURE)


def create_damaged_error() -> TaskFailedError:
    message = "This workbook can't be opened. Save it again as XLSX or CSV."
    return TaskFailedError("unreadable_file", message)


def count_filled_rows(sheet_xml: bytes) -> int:
    row_count = 0
    is_row_start = False
    for match in ROW_OR_VALUE_PATTERN.finditer(sheet_xml):
        row_count += is_row_start and not match[1]
        is_row_start = bool(match[1])
    return row_count


def check_archive(archive: ZipFile, packed_bytes: int) -> None:
    # ZipFile reads no more of a member than its declared file_size.
    unpacked_bytes = sum(member.file_size for member in archive.infolist())
    allowed_bytes = BYTES_PER_MEGABYTE + packed_bytes * MAX_COMPRESSION_RATIO
    if unpacked_bytes > min(allowed_bytes, MAX_UNPACKED_BYTES):
        message = "This workbook is too large once unpacked. Save the client sheet as CSV."
        raise TaskFailedError("too_large", message)
    for name in archive.namelist():
        if not name.startswith("xl/worksheets/"):
            continue
        with archive.open(name) as sheet:
            row_count = count_filled_rows(sheet.read(MAX_UNPACKED_BYTES))
        if row_count > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
            raise create_row_limit_error()


def check_file(content: bytes) -> None:
    """Raise TaskFailedError if `content` is over a limit or of a format that is not read."""
    if len(content) > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE:
        message = f"This file is larger than {MAX_FILE_MEGABYTES} MB. Split it into smaller files."
        raise TaskFailedError("too_large", message)
    if content.startswith(OLE_SIGNATURE):
        message = "This is an old Excel file or has a password. Save it as XLSX or CSV without one."
        raise TaskFailedError("unreadable_file", message)
    if content.startswith(OTHER_SIGNATURES):
        raise create_unreadable_error()
    if is_workbook(content):
        try:
            check_archive(ZipFile(io.BytesIO(content)), len(content))
        except (BadZipFile, zlib.error, RuntimeError, EOFError, ValueError, OSError) as error:
            raise create_damaged_error() from error
    elif content.count(b"\n") > MAX_ROW_COUNT:
        # Lines may be blank or part of a quoted value, so only parsing gives the row count.
        read_text_table(content)
