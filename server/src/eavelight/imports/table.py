"""Finds the header and the data rows among a file's rows."""

import re
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import chain, islice
from typing import NamedTuple

from eavelight.core.background import TaskFailedError
from eavelight.imports.cells import clean_cell
from eavelight.imports.headers import match_header

MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 500
# These two count blank rows and cells too, which cost time to read. The first is Excel's own.
MAX_ROW_NUMBER = 1_048_576
MAX_CELL_COUNT = 6_000_000
HEADER_SEARCH_ROW_COUNT = 30

# An email address, a phone number or a street address.
CONTACT_PATTERN = re.compile(
    r"\w@\w|\d{3}[\s.-]?\d{4}"
    r"|^\d+ .{1,40} (?:st|street|ave|avenue|rd|road|dr|drive|ln|lane|ct|way)\b",
    re.IGNORECASE,
)


class Row(NamedTuple):
    # As a spreadsheet numbers it, from 1.
    number: int
    cells: list[str]

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


@dataclass(frozen=True)
class Table:
    # Blank for a file without a header.
    headers: list[str]
    rows: list[Row]
    sheet_name: str | None = None


def create_row_limit_error() -> TaskFailedError:
    message = f"This file has more than {MAX_ROW_COUNT:,} rows. Split it into smaller files."
    return TaskFailedError("too_many_rows", message)


def create_cell_limit_error() -> TaskFailedError:
    message = "This file has too many columns or cells. Delete the ones you don't need."
    return TaskFailedError("too_many_cells", message)


def iterate_filled_rows(raw_rows: Iterable[Sequence[str]]) -> Iterator[Row]:
    cell_count = 0
    for number, raw_cells in enumerate(raw_rows, start=1):
        if number > MAX_ROW_NUMBER:
            raise create_row_limit_error()
        if not raw_cells:
            continue
        cell_count += len(raw_cells)
        if cell_count > MAX_CELL_COUNT or any(raw_cells[MAX_COLUMN_COUNT:]):
            raise create_cell_limit_error()
        cells = [cell and clean_cell(cell) for cell in raw_cells[:MAX_COLUMN_COUNT]]
        if any(cells):
            yield Row(number, cells)


def count_filled_cells(row: Row) -> int:
    return sum(map(bool, row.cells))


def has_contact_details(cells: list[str]) -> bool:
    return any(CONTACT_PATTERN.search(cell) for cell in cells)


def score_header(row: Row) -> tuple[int, int]:
    """Return the number of distinct fields that `row` names, and of its filled cells."""
    labels = [] if has_contact_details(row.cells) else filter(None, row.cells)
    matches = map(match_header, labels)
    return len({match.field for match in matches if match}), count_filled_cells(row)


def find_header(rows: list[Row]) -> Row | None:
    best_row = max(rows, key=score_header)
    field_count, filled_count = score_header(best_row)
    widest_count = max(map(count_filled_cells, rows))
    # A lone "Customers" above a wider table is its title.
    if field_count and (filled_count > 1 or widest_count == 1):
        return best_row
    first_row = next(row for row in rows if count_filled_cells(row) > 1 or widest_count == 1)
    return None if has_contact_details(first_row.cells) else first_row


def build_table(rows: Iterator[Row], sheet_name: str | None = None) -> Table:
    first_rows = list(islice(rows, HEADER_SEARCH_ROW_COUNT))
    if not first_rows:
        raise TaskFailedError("empty_file", "This file is empty.")
    header = find_header(first_rows) or Row(0, [""] * max(len(row.cells) for row in first_rows))
    rows_below = (row for row in chain(first_rows, rows) if row.number > header.number)
    data_rows = list(islice(rows_below, MAX_ROW_COUNT + 1))
    if len(data_rows) > MAX_ROW_COUNT:
        raise create_row_limit_error()
    if not data_rows:
        raise TaskFailedError("empty_file", "This file has column names but no clients.")
    return Table(header.cells, data_rows, sheet_name)
