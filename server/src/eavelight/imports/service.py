from typing import IO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.core.background import TaskFailedError, TaskStatus
from eavelight.core.clock import get_now
from eavelight.core.errors import ConflictError, InvalidFieldError
from eavelight.core.outbox import Queue, enqueue_task
from eavelight.core.pagination import RecordPage, paginate
from eavelight.core.records import add_record, get_record, lock_record
from eavelight.imports.cells import clean_cell
from eavelight.imports.file_checks import check_file
from eavelight.imports.models import ClientImport, ImportEntry, ImportStep
from eavelight.imports.schemas import ImportEntryQuery, ImportUpdate

RUN_CLIENT_IMPORT = "run_client_import"
MAX_FILE_NAME_LENGTH = 200


def queue_step(session: Session, client_import: ClientImport, step: ImportStep) -> ClientImport:
    client_import.step, client_import.queued_at = step, get_now()
    client_import.status, client_import.code, client_import.message = TaskStatus.PENDING, None, None
    enqueue_task(session, RUN_CLIENT_IMPORT, client_import.id, Queue.DEFAULT)
    return client_import


def start_import(session: Session, file_name: str, file: IO[bytes]) -> ClientImport:
    content = file.read()
    try:
        check_file(content)
    except TaskFailedError as error:
        raise InvalidFieldError("file", error.message, code=error.code) from error
    file_name = clean_cell(file_name)[:MAX_FILE_NAME_LENGTH]
    client_import = add_record(session, ClientImport(file_name=file_name, content=content))
    return queue_step(session, client_import, ImportStep.PREVIEW)


def is_commit_accepted(client_import: ClientImport) -> bool:
    return client_import.step == ImportStep.COMMIT and client_import.status != TaskStatus.FAILED


def check_not_pending(client_import: ClientImport) -> None:
    if client_import.status == TaskStatus.PENDING:
        raise ConflictError("The file is still being read. Try again.", code="import_pending")


def correct_columns(session: Session, import_id: UUID, body: ImportUpdate) -> ClientImport:
    client_import = lock_record(session, ClientImport, import_id)
    if is_commit_accepted(client_import):
        raise ConflictError("This file has already been imported.", code="import_committed")
    check_not_pending(client_import)
    fields = {column.index: column.field for column in body.columns}
    if unknown_indexes := fields.keys() - {column["index"] for column in client_import.columns}:
        raise InvalidFieldError("columns", f"The file has no column {min(unknown_indexes)}")
    client_import.columns = [
        column | {"field": fields.get(column["index"], column["field"])}
        for column in client_import.columns
    ]
    return queue_step(session, client_import, ImportStep.PREVIEW)


def start_commit(session: Session, import_id: UUID) -> ClientImport:
    client_import = lock_record(session, ClientImport, import_id)
    if is_commit_accepted(client_import):
        return client_import
    check_not_pending(client_import)
    if client_import.step == ImportStep.PREVIEW and client_import.message:
        raise ConflictError(client_import.message, code=client_import.code)
    return queue_step(session, client_import, ImportStep.COMMIT)


def list_entries(
    session: Session, import_id: UUID, query: ImportEntryQuery
) -> RecordPage[ImportEntry]:
    get_record(session, ClientImport, import_id)
    statement = select(ImportEntry).filter_by(import_id=import_id, **query.get_filters("outcome"))
    return paginate(session, statement, query, [ImportEntry.row_number])
