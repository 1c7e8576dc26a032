"""Reads CSV and TSV files."""

import csv
import io
from collections.abc import Iterator
from itertools import chain, islice

from charset_normalizer import from_bytes

from eavelight.core.background import TaskFailedError
from eavelight.imports.table import (
    HEADER_SEARCH_ROW_COUNT,
    Table,
    build_table,
    iterate_filled_rows,
    score_header,
)

DELIMITERS = ",\t;|"
# With further code pages, a few accented names in cp1252 are often detected as one of those.
ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_16_be", "utf_32", "cp1252"]
SAMPLE_LENGTH = 64_000


def create_unreadable_error() -> TaskFailedError:
    message = "This isn't a CSV, TSV or XLSX file. Save it as XLSX or CSV UTF-8."
    return TaskFailedError("unreadable_file", message)


def decode_text(content: bytes) -> str:
    # The default threshold and ranking reject valid UTF-8 that has symbols or mixed scripts.
    matches = from_bytes(content, cp_isolation=ENCODINGS, threshold=1)
    match = min(matches, key=lambda candidate: candidate.encoding != "utf_8", default=None)
    if match is None:
        raise create_unreadable_error()
    return str(match)


def create_reader(text: str, delimiter: str) -> Iterator[list[str]]:
    # The added blank line becomes a last, empty row unless a quoted value is still open.
    lines = chain(io.StringIO(text, newline=""), ["\n"])
    return csv.reader(lines, delimiter=delimiter, skipinitialspace=True)


def score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    rows = iterate_filled_rows(create_reader(text[:SAMPLE_LENGTH], delimiter))
    return max(map(score_header, islice(rows, HEADER_SEARCH_ROW_COUNT)), default=(0, 0))


def create_quote_error(row_number: int) -> TaskFailedError:
    message = f'Row {row_number} has a quotation mark (") that is never closed.'
    return TaskFailedError("unclosed_quote", message)


def iterate_raw_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    row_count = 0
    cells: list[str] = []
    try:
        for cells in create_reader(text, delimiter):
            row_count += 1
            yield cells
    except csv.Error as error:
        # An open quote has made one value of the following rows, beyond csv.field_size_limit.
        raise create_quote_error(row_count + 1) from error
    if cells:
        raise create_quote_error(row_count)


def read_text_table(content: bytes) -> Table:
    text = decode_text(content)
    delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(text, candidate))
    return build_table(iterate_filled_rows(iterate_raw_rows(text, delimiter)))
