"""Decides what importing a file would do. It changes nothing."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass, field

from eavelight.core.search import normalize_phone
from eavelight.imports.columns import ColumnFields, Layout, build_layout, match_columns
from eavelight.imports.drafts import ClientDraft, PropertyDraft
from eavelight.imports.file_checks import is_workbook
from eavelight.imports.footers import is_footer
from eavelight.imports.identity import IdentityKey, SavedClients, get_address_key, list_row_keys
from eavelight.imports.models import EntryOutcome
from eavelight.imports.row_parser import MAX_NAME_LENGTH, MAX_NOTES_LENGTH, RowParser
from eavelight.imports.schemas import ImportColumn
from eavelight.imports.table import Row, Table
from eavelight.imports.text_reader import read_text_table
from eavelight.imports.workbook_reader import read_workbook_table

PROGRESS_ROW_COUNT = 1_000

# Receives the finished fraction, from 0 to 1.
ProgressListener = Callable[[float], None]


@dataclass(frozen=True, slots=True)
class Entry:
    row_number: int
    outcome: EntryOutcome
    name: str
    message: str | None = None
    # Set for a new client.
    draft: ClientDraft | None = None


@dataclass(frozen=True)
class Analysis:
    sheet_name: str | None
    columns: list[ImportColumn]
    entries: list[Entry]


@dataclass(slots=True)
class ParsedRow:
    number: int
    name: str
    problems: list[str]
    adds_property: bool


@dataclass(slots=True)
class ClientRows:
    """The rows of a file that describe one client, merged."""

    name: str
    rows: list[ParsedRow] = field(default_factory=list)
    is_inactive: bool = True
    # Dictionaries drop repeated values and keep the order of the file.
    emails: dict[str, None] = field(default_factory=dict)
    phones: dict[str, str] = field(default_factory=dict)
    notes: dict[str, None] = field(default_factory=dict)
    properties: dict[tuple[str, ...], PropertyDraft] = field(default_factory=dict)

    def add_row(self, number: int, draft: ClientDraft, problems: list[str]) -> None:
        property_count = len(self.properties)
        self.is_inactive = self.is_inactive and draft.is_inactive
        self.emails |= dict.fromkeys(draft.emails)
        self.notes |= dict.fromkeys(draft.notes)
        for phone in draft.phones:
            self.phones.setdefault(normalize_phone(phone), phone)
        for property_ in draft.properties:
            key = get_address_key(property_.address)
            if earlier := self.properties.get(key):
                property_ = property_.model_copy(update=earlier.model_dump(exclude_none=True))
            self.properties[key] = property_
        adds_property = len(self.properties) > property_count
        self.rows.append(ParsedRow(number, draft.name, problems, adds_property))

    def build_draft(self) -> ClientDraft:
        return ClientDraft(
            name=self.name,
            emails=list(self.emails),
            phones=list(self.phones.values()),
            notes=list(self.notes),
            is_inactive=self.is_inactive,
            properties=list(self.properties.values()),
        )


def merge_rows(layout: Layout, rows: list[Row], on_progress: ProgressListener) -> list[ClientRows]:
    clients = []
    clients_by_key: dict[IdentityKey, ClientRows] = {}
    for index, row in enumerate(rows):
        parser = RowParser(layout, row)
        draft = parser.parse_client()
        draft.name = draft.name[:MAX_NAME_LENGTH]
        keys = list_row_keys(draft) if draft.name else []
        client = next(filter(None, map(clients_by_key.get, keys)), None)
        if client is None:
            clients.append(client := ClientRows(draft.name))
        client.add_row(row.number, draft, parser.problems)
        for key in keys:
            clients_by_key.setdefault(key, client)
        if index % PROGRESS_ROW_COUNT == 0:
            on_progress(index / len(rows))
    return clients


def iterate_entries(client: ClientRows, saved_clients: SavedClients) -> Iterator[Entry]:
    draft = client.build_draft()
    first_row, *other_rows = client.rows
    if not first_row.problems and len(draft.build_notes()) > MAX_NOTES_LENGTH:
        first_row.problems.append("This client's notes are too long when put together.")
    # A client is added whole or not at all, since a later import never changes a saved client.
    if problem_row := next((row for row in client.rows if row.problems), None):
        shared_message = f"Row {problem_row.number} is the same client and has a problem."
        for row in client.rows:
            message = "\n".join(row.problems) or shared_message
            yield Entry(row.number, EntryOutcome.PROBLEM, row.name, message)
    elif duplicate_message := saved_clients.describe_duplicate(draft):
        for row in client.rows:
            yield Entry(row.number, EntryOutcome.DUPLICATE, row.name, duplicate_message)
    else:
        yield Entry(first_row.number, EntryOutcome.NEW, draft.name, draft=draft)
        for row in other_rows:
            if not row.adds_property:
                message = f"Same client as row {first_row.number}."
                yield Entry(row.number, EntryOutcome.DUPLICATE, row.name, message)


def read_table(content: bytes) -> Table:
    return read_workbook_table(content) if is_workbook(content) else read_text_table(content)


def analyze_file(
    content: bytes,
    corrections: ColumnFields,
    saved_clients: SavedClients,
    on_progress: ProgressListener,
) -> Analysis:
    table = read_table(content)
    columns = match_columns(table, corrections)
    entries = []
    client_rows = []
    for row in table.rows:
        if is_footer(table, row):
            text = next(filter(None, row.cells))[:MAX_NAME_LENGTH]
            entries.append(
                Entry(
                    row.number,
                    EntryOutcome.SKIPPED,
                    text,
                    "Looks like a total, a footnote or a heading.",
                )
            )
        else:
            client_rows.append(row)
    for client in merge_rows(build_layout(table, columns), client_rows, on_progress):
        entries.extend(iterate_entries(client, saved_clients))
    entries.sort(key=lambda entry: entry.row_number)
    return Analysis(table.sheet_name, columns, entries)
