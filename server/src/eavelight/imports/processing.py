"""The two steps of an import. The worker and the operator command run them."""

from collections import Counter
from functools import partial
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from eavelight.core.background import (
    TaskFailedError,
    TaskStatus,
    mark_failed,
    run_background_task,
)
from eavelight.core.runtime import Runtime
from eavelight.imports.analysis import Entry, ProgressListener, analyze_file
from eavelight.imports.drafts import ClientDraft
from eavelight.imports.fields import NAME_FIELDS
from eavelight.imports.identity import load_saved_clients
from eavelight.imports.models import ClientImport, EntryOutcome, ImportEntry, ImportStep
from eavelight.imports.progress import write_progress
from eavelight.imports.saving import (
    BATCH_SIZE,
    analyze_imported_tables,
    insert_clients,
    insert_rows,
    lock_company_imports,
)
from eavelight.imports.schemas import ImportColumn, ImportCounts

# The part of a preview's time that parsing takes. Storing its entries takes the rest.
PARSING_FRACTION = 0.75


def create_name_column_error() -> TaskFailedError:
    message = "No column is matched to a name. Choose the one with your clients' names."
    return TaskFailedError("no_name_column", message)


def count_entries(entries: list[Entry]) -> ImportCounts:
    property_count = sum(len(entry.draft.properties) for entry in entries if entry.draft)
    outcome_counts = Counter(entry.outcome.value for entry in entries)
    return ImportCounts(properties=property_count, **outcome_counts)


def store_entries(session: Session, import_id: UUID, entries: list[Entry]) -> None:
    rows = [
        {
            "import_id": import_id,
            "row_number": entry.row_number,
            "outcome": entry.outcome,
            "name": entry.name,
            "message": entry.message,
            "draft": entry.draft and entry.draft.model_dump(exclude_defaults=True),
        }
        for entry in entries
    ]
    insert_rows(session, ImportEntry, rows)


def build_preview(
    session: Session, client_import: ClientImport, on_progress: ProgressListener
) -> None:
    columns = map(ImportColumn.model_validate, client_import.columns)
    analysis = analyze_file(
        client_import.content,
        {column.index: column.field for column in columns},
        load_saved_clients(session),
        lambda fraction: on_progress(fraction * PARSING_FRACTION),
    )
    entries = analysis.entries
    session.execute(delete(ImportEntry).filter_by(import_id=client_import.id))
    for start in range(0, len(entries), BATCH_SIZE):
        on_progress(PARSING_FRACTION + (1 - PARSING_FRACTION) * start / len(entries))
        store_entries(session, client_import.id, entries[start : start + BATCH_SIZE])
    client_import.sheet_name = analysis.sheet_name
    client_import.columns = [column.model_dump() for column in analysis.columns]
    client_import.counts = count_entries(entries).model_dump()


def save_new_clients(
    session: Session, client_import: ClientImport, on_progress: ProgressListener
) -> None:
    lock_company_imports(session)
    saved_clients = load_saved_clients(session)
    counts = ImportCounts.model_validate(client_import.counts)
    statement = (
        select(ImportEntry)
        .filter_by(import_id=client_import.id, outcome=EntryOutcome.NEW)
        .order_by(ImportEntry.row_number)
        .execution_options(yield_per=BATCH_SIZE)
    )
    entry_count = counts.new
    for batch_index, entries in enumerate(session.scalars(statement).partitions()):
        on_progress(batch_index * BATCH_SIZE / entry_count)
        drafts = []
        for entry in entries:
            draft = ClientDraft.model_validate(entry.draft)
            # Someone may have added this client since the preview.
            if message := saved_clients.describe_duplicate(draft):
                entry.outcome, entry.message, entry.draft = EntryOutcome.DUPLICATE, message, None
                counts.new -= 1
                counts.properties -= len(draft.properties)
                counts.duplicate += 1
            else:
                drafts.append(draft)
        insert_clients(session, drafts)
    analyze_imported_tables(session)
    client_import.counts = counts.model_dump()
    client_import.content = b""


def has_name_column(client_import: ClientImport) -> bool:
    return any(column["field"] in NAME_FIELDS for column in client_import.columns)


def run_client_import(runtime: Runtime, session: Session, import_id: UUID) -> None:
    # The row is not locked: the API leaves a pending import alone, and must not wait for it.
    client_import = session.get(ClientImport, import_id)
    if client_import is None:
        return
    if client_import.step == ImportStep.PREVIEW:
        run_step, message = build_preview, "The file couldn't be read. Try again."
    else:
        run_step, message = save_new_clients, "The import failed, and nothing was added."
    on_progress = partial(write_progress, runtime, client_import)
    process = partial(run_step, session, client_import, on_progress)
    run_background_task(session, client_import, process, TaskFailedError("failed", message))
    # This failure keeps the preview's columns, so that the user can correct them.
    if client_import.status == TaskStatus.READY and not has_name_column(client_import):
        mark_failed(client_import, create_name_column_error())
