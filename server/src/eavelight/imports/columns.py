"""Matches a table's columns to fields, and groups the columns that describe one property."""

import re
from collections import Counter, defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from typing import NamedTuple

from eavelight.core.schemas import collapse_whitespace
from eavelight.imports.fields import (
    ADDRESS_PART_FIELDS,
    PROPERTY_FIELDS,
    STREET_FIELDS,
    ImportField,
)
from eavelight.imports.headers import ID_HEADER, MAX_HEADER_LENGTH, is_billing_header, match_header
from eavelight.imports.schemas import ImportColumn
from eavelight.imports.table import Table

# Several columns of one of these fields are alternatives, so only the best one is matched.
SINGLE_COLUMN_FIELDS = {ImportField.NAME, ImportField.CLIENT_ID, ImportField.LAST_SEASON_PRICE}
UNRECOGNIZED_RANK = 1_000
STREET_PATTERN = re.compile(r"\d+\w? \S+ \S+")

# The field of each column index. None leaves the column out.
ColumnFields = Mapping[int, ImportField | None]
PropertyColumns = dict[ImportField, ImportColumn]


class GroupKey(NamedTuple):
    is_billing: bool
    number: int
    # Counts the earlier columns that have the same field and header group.
    occurrence: int


@dataclass(frozen=True)
class Layout:
    column_count: int
    # The client export writes no placeholders, so its "N/A" is text that a user saved.
    is_own_export: bool
    # In order of precedence.
    client_columns: dict[ImportField, list[ImportColumn]]
    service_groups: list[PropertyColumns]
    billing_groups: list[PropertyColumns]


def get_rank(column: ImportColumn) -> int:
    match = match_header(column.header)
    return match.rank if match else UNRECOGNIZED_RANK


def get_group_number(column: ImportColumn) -> int:
    match = match_header(column.header)
    return match.group_number if match and match.field == column.field else 1


def find_example(table: Table, index: int) -> str:
    cells = (row.get_cell(index) for row in table.rows)
    return collapse_whitespace(next(filter(None, cells), ""))[:MAX_HEADER_LENGTH]


def is_second_address_line(column: ImportColumn, columns: list[ImportColumn]) -> bool:
    """Tell "Address 2" that holds "Apt 4" from "Address 2" that holds another property."""
    if column.field != ImportField.ADDRESS or get_group_number(column) != 2:
        return False
    has_own_parts = any(
        other.field in ADDRESS_PART_FIELDS | {ImportField.STREET} and get_group_number(other) == 2
        for other in columns
    )
    return not has_own_parts and not STREET_PATTERN.match(column.example)


def match_columns(table: Table, corrections: ColumnFields) -> list[ImportColumn]:
    """Return the columns that have a header or a value, with `corrections` applied."""
    columns = []
    for index, cell in enumerate(table.headers):
        header = collapse_whitespace(cell)[:MAX_HEADER_LENGTH]
        example = find_example(table, index)
        match = match_header(header)
        if header or example:
            field = match.field if match else None
            columns.append(ImportColumn(index=index, header=header, example=example, field=field))
    for field in SINGLE_COLUMN_FIELDS:
        alternatives = [column for column in columns if column.field == field]
        alternatives.sort(key=lambda column: (not column.example, get_rank(column)))
        for column in alternatives[1:]:
            column.field = None
    for column in columns:
        if is_second_address_line(column, columns):
            column.field = ImportField.UNIT
    for column in columns:
        column.field = corrections.get(column.index, column.field)
    return columns


def group_property_columns(columns: list[ImportColumn]) -> dict[GroupKey, PropertyColumns]:
    groups: dict[GroupKey, PropertyColumns] = defaultdict(dict)
    occurrences: Counter[tuple[bool, int, ImportField]] = Counter()
    follows_billing_street = False
    for column in columns:
        if column.field not in PROPERTY_FIELDS:
            continue
        is_billing = is_billing_header(column.header)
        if column.field in STREET_FIELDS:
            follows_billing_street = is_billing
        elif column.field in ADDRESS_PART_FIELDS and not names_other_address(column.header):
            # A plain "City" belongs to the "Billing Address" before it.
            is_billing = is_billing or follows_billing_street
        number = get_group_number(column)
        occurrence = occurrences[is_billing, number, column.field]
        occurrences[is_billing, number, column.field] += 1
        groups[GroupKey(is_billing, number, occurrence)][column.field] = column
    return dict(sorted(groups.items()))


def names_other_address(header: str) -> bool:
    return re.match(r"service|ship|property|site|job|install", header.lower()) is not None


def build_layout(table: Table, columns: list[ImportColumn]) -> Layout:
    client_columns = defaultdict(list)
    for column in sorted(columns, key=lambda column: (get_rank(column), column.header.lower())):
        if column.field and column.field not in PROPERTY_FIELDS:
            client_columns[column.field].append(column)
    groups = group_property_columns(columns)
    return Layout(
        column_count=len(table.headers),
        is_own_export=ID_HEADER in table.headers,
        client_columns=dict(client_columns),
        service_groups=[group for key, group in groups.items() if not key.is_billing],
        billing_groups=[group for key, group in groups.items() if key.is_billing],
    )
