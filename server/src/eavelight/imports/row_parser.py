"""Turns one row into a client draft, and collects the row's problems."""

import re
from collections.abc import Callable
from itertools import zip_longest
from typing import TypeVar

from eavelight.core.schemas import collapse_whitespace
from eavelight.imports import cells
from eavelight.imports.columns import Layout, PropertyColumns
from eavelight.imports.drafts import ClientDraft, PropertyDraft
from eavelight.imports.fields import PROPERTY_DETAIL_FIELDS, ImportField
from eavelight.imports.schemas import ImportColumn
from eavelight.imports.table import Row

T = TypeVar("T")

# The limits of the client and property forms.
MAX_NAME_LENGTH = 200
MAX_NOTES_LENGTH = 20_000
MAX_ROW_PROPERTY_COUNT = 50

ADDRESS_FIELDS = (
    ImportField.ADDRESS,
    ImportField.STREET,
    ImportField.UNIT,
    ImportField.CITY,
    ImportField.STATE,
    ImportField.ZIP,
)
# Jobber's J-ID is "<client>_<property>".
PROPERTY_ID_SUFFIX_PATTERN = re.compile(r"(?<=\d)_\d*$")


def format_address(address: str, street: str, unit: str, city: str, state: str, zip_: str) -> str:
    """Join the parts as "12 Elm St, Suite 2, Plano, TX 75023". Without a street there is none."""
    first_line = street or address
    if not first_line:
        return ""
    region = f"{state} {cells.parse_zip(zip_)}".strip()
    is_complete = bool(city) and f", {city.lower()}" in first_line.lower()
    parts = [first_line] if is_complete else [first_line, unit, city, region]
    lines = (collapse_whitespace(line) for part in parts for line in part.splitlines())
    return ", ".join(filter(None, lines)).replace(",, ", ", ")


class RowParser:
    def __init__(self, layout: Layout, row: Row) -> None:
        self.layout = layout
        self.row = row
        self.problems: list[str] = []

    def get_text(self, column: ImportColumn | None) -> str:
        return self.row.get_cell(column.index) if column else ""

    def get_value(self, column: ImportColumn | None) -> str:
        text = self.get_text(column)
        return text if self.layout.is_own_export else cells.drop_placeholder(text)

    def list_texts(self, field: ImportField) -> list[str]:
        texts = map(self.get_text, self.layout.client_columns.get(field, []))
        return list(dict.fromkeys(filter(None, texts)))

    def get_first_line(self, field: ImportField) -> str:
        return collapse_whitespace(next(iter(self.list_texts(field)), ""))

    def parse_cell(self, column: ImportColumn | None, parse: Callable[[str], T]) -> T | None:
        text = self.get_value(column)
        if column is None or not text:
            return None
        try:
            return parse(text)
        except cells.CellError as error:
            self.problems.append(f"{column.header}: {error}" if column.header else str(error))
            return None

    def parse_cells(self, field: ImportField, parse: Callable[[str], T]) -> list[T]:
        columns = self.layout.client_columns.get(field, [])
        return [value for column in columns if (value := self.parse_cell(column, parse))]

    def parse_contacts(self, field: ImportField, parse: Callable[[str], list[str]]) -> list[str]:
        return [value for values in self.parse_cells(field, parse) for value in values]

    def check_length(self, label: str, text: str, max_length: int) -> None:
        if len(text) > max_length:
            self.problems.append(f"The {label} is longer than {max_length:,} characters.")

    def parse_name(self) -> str:
        name = self.get_first_line(ImportField.NAME)
        part_fields = (ImportField.FIRST_NAME, ImportField.MIDDLE_NAME, ImportField.LAST_NAME)
        first_name, middle_name, last_name = map(self.get_first_line, part_fields)
        # Beside "Last Name" alone, "Name" holds the first name.
        has_first_name_column = ImportField.FIRST_NAME in self.layout.client_columns
        if not has_first_name_column and last_name.lower() not in name.lower():
            first_name, name = name, ""
        joined_name = collapse_whitespace(f"{first_name} {middle_name} {last_name}")
        return name or joined_name or self.get_first_line(ImportField.COMPANY)

    def parse_position(self, group: PropertyColumns) -> tuple[float | None, float | None]:
        problem_count = len(self.problems)
        pair = self.parse_cell(group.get(ImportField.COORDINATES), cells.parse_coordinates)
        lat, lng = pair or (
            self.parse_cell(group.get(ImportField.LATITUDE), cells.parse_latitude),
            self.parse_cell(group.get(ImportField.LONGITUDE), cells.parse_longitude),
        )
        if (lat is None) != (lng is None) and len(self.problems) == problem_count:
            self.problems.append(f"The {'latitude' if lat is None else 'longitude'} is missing.")
        # Exports write 0, 0 for an address that was not located.
        return (None, None) if lat == lng == 0 else (lat, lng)

    def parse_property(self, address: str, group: PropertyColumns) -> PropertyDraft:
        lat, lng = self.parse_position(group)
        price_column = group.get(ImportField.LAST_SEASON_PRICE)
        draft = PropertyDraft(
            address=address,
            lat=lat,
            lng=lng,
            bin_numbers=self.parse_cell(group.get(ImportField.BIN), cells.parse_bin_numbers),
            last_season_price=self.parse_cell(price_column, cells.parse_price),
        )
        self.check_length("address", address, MAX_NAME_LENGTH)
        return draft

    def list_addresses(self, groups: list[PropertyColumns]) -> list[tuple[str, PropertyColumns]]:
        """Return each address with the columns of its details, which go to a cell's first one."""
        addresses = []
        for group in groups:
            texts = (self.get_value(group.get(field)) for field in ADDRESS_FIELDS)
            values = zip_longest(*map(cells.split_values, texts), fillvalue="")
            for index, parts in enumerate(values):
                if address := format_address(*parts):
                    addresses.append((address, {} if index else group))
        return addresses

    def parse_properties(self) -> list[PropertyDraft]:
        service_groups = self.layout.service_groups
        first_group = service_groups[0] if service_groups else {}
        details = {field: first_group[field] for field in PROPERTY_DETAIL_FIELDS & set(first_group)}
        addresses = self.list_addresses(service_groups)
        # A billing address is a property only for a client without a service address.
        addresses = addresses or self.list_addresses(self.layout.billing_groups)
        if len(addresses) > MAX_ROW_PROPERTY_COUNT:
            self.problems.append(f"The row has more than {MAX_ROW_PROPERTY_COUNT} addresses.")
            return []
        if not addresses:
            self.check_details_are_blank(details)
            return []
        first_address, group = addresses[0]
        addresses[0] = (first_address, details | group)
        return [self.parse_property(address, group) for address, group in addresses]

    def check_details_are_blank(self, details: PropertyColumns) -> None:
        draft = self.parse_property("", details)
        if draft.lat is not None or draft.bin_numbers or draft.last_season_price:
            self.problems.append("A price, a bin or coordinates need a street address.")

    def parse_client(self) -> ClientDraft:
        if any(self.row.cells[self.layout.column_count :]):
            self.problems.append(
                "The row has more values than there are columns. Put quotation marks around "
                "values that contain a comma."
            )
            return ClientDraft(name=self.parse_name())
        name = self.parse_name()
        if not name:
            self.problems.append("The name is missing.")
        statuses = self.parse_cells(ImportField.STATUS, cells.is_inactive_status)
        flags = self.parse_cells(ImportField.INACTIVE, cells.parse_inactive_flag)
        draft = ClientDraft(
            name=name,
            source_id=PROPERTY_ID_SUFFIX_PATTERN.sub(
                "", self.get_first_line(ImportField.CLIENT_ID)
            ),
            emails=self.parse_contacts(ImportField.EMAIL, cells.parse_emails),
            phones=self.parse_contacts(ImportField.PHONE, cells.parse_phones),
            notes=self.list_texts(ImportField.NOTES),
            is_inactive=any(statuses + flags),
            properties=self.parse_properties(),
        )
        self.check_length("name", name, MAX_NAME_LENGTH)
        self.check_length("note", draft.build_notes(), MAX_NOTES_LENGTH)
        return draft
