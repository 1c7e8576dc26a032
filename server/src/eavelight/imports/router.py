from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response, UploadFile

from eavelight.accounts.access import Office
from eavelight.core.background import TaskStatus
from eavelight.core.idempotency import Idempotency
from eavelight.core.pagination import Page
from eavelight.core.records import get_record
from eavelight.imports import service
from eavelight.imports.models import ClientImport
from eavelight.imports.progress import read_progress
from eavelight.imports.schemas import ImportEntryOut, ImportEntryQuery, ImportOut, ImportUpdate

router = APIRouter(prefix="/imports", tags=["imports"])


def build_accepted_response(client_import: ClientImport, response: Response) -> ImportOut:
    response.headers["Location"] = f"/imports/{client_import.id}"
    return ImportOut.model_validate(client_import)


@router.post("/clients", status_code=202)
def create_import(
    context: Office, file: UploadFile, idempotency: Idempotency, response: Response
) -> ImportOut:
    """Start the preview of a CSV, TSV or XLSX client list. No client is added yet."""
    session, file_name = context.session, file.filename or ""
    client_import = idempotency.create_once(
        session, ClientImport, lambda: service.start_import(session, file_name, file.file)
    )
    return build_accepted_response(client_import, response)


@router.get("/{id}")
def get_import(context: Office, id: UUID) -> ImportOut:
    client_import = get_record(context.session, ClientImport, id)
    result = ImportOut.model_validate(client_import)
    if client_import.status == TaskStatus.PENDING:
        result.progress = read_progress(context.runtime, client_import)
    return result


@router.patch("/{id}", status_code=202)
def update_import(context: Office, id: UUID, body: ImportUpdate, response: Response) -> ImportOut:
    """Correct the fields of columns, and start the preview again."""
    return build_accepted_response(service.correct_columns(context.session, id, body), response)


@router.get("/{id}/entries")
def list_import_entries(
    context: Office, id: UUID, query: Annotated[ImportEntryQuery, Query()]
) -> Page[ImportEntryOut]:
    return Page[ImportEntryOut].model_validate(service.list_entries(context.session, id, query))


@router.post("/{id}/commit", status_code=202)
def commit_import(context: Office, id: UUID, response: Response) -> ImportOut:
    """Add the preview's new clients, all or none. Repeating the request adds nothing."""
    return build_accepted_response(service.start_commit(context.session, id), response)
