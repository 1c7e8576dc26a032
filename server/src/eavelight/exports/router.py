from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from fastapi.responses import FileResponse
from sqlalchemy.orm import Session

from eavelight.accounts.access import Admin, Office
from eavelight.companies.models import Company
from eavelight.companies.service import get_company
from eavelight.core.csv_export import CsvResponse, create_csv_response
from eavelight.core.idempotency import Idempotency
from eavelight.core.records import get_record
from eavelight.core.runtime import ReservedRuntime
from eavelight.exports import clients, ledgers, links, service
from eavelight.exports.models import ExportArchive, get_storage_name
from eavelight.exports.schemas import (
    ArchiveLinkOut,
    ArchiveLinkQuery,
    ExportArchiveOut,
    ExportArchivesOut,
)
from eavelight.jobs.windows import get_local_date
from eavelight.reports.ranges import DateRange

router = APIRouter(prefix="/exports", tags=["exports"])

RangeQuery = Annotated[DateRange, Query()]


def export_ledger(session: Session, ledger: ledgers.Ledger, date_range: DateRange) -> CsvResponse:
    rows = ledger.iterate_rows(session, date_range, get_company(session).time_zone)
    return create_csv_response(f"{ledger.name}.csv", ledger.header, rows)


@router.get("/clients.csv", response_class=CsvResponse)
def export_clients(context: Office) -> CsvResponse:
    rows = clients.iterate_client_rows(context.session)
    return create_csv_response("clients.csv", clients.HEADER, rows)


@router.get("/invoice-lines.csv", response_class=CsvResponse)
def export_invoice_lines(context: Office, date_range: RangeQuery) -> CsvResponse:
    return export_ledger(context.session, ledgers.INVOICE_LINES, date_range)


@router.get("/payments.csv", response_class=CsvResponse)
def export_payments(context: Office, date_range: RangeQuery) -> CsvResponse:
    return export_ledger(context.session, ledgers.PAYMENTS, date_range)


@router.get("/tax.csv", response_class=CsvResponse)
def export_tax(context: Office, date_range: RangeQuery) -> CsvResponse:
    return export_ledger(context.session, ledgers.TAX, date_range)


@router.get("/archives")
def list_export_archives(context: Admin) -> ExportArchivesOut:
    """List the archives that have not expired, newest first."""
    return ExportArchivesOut.model_validate({"items": service.list_archives(context.session)})


@router.post("/archives", status_code=202)
def request_export_archive(
    context: Admin, response: Response, idempotency: Idempotency
) -> ExportArchiveOut:
    """Start a full export. Once it is ready, it replaces the earlier ones."""
    session = context.session
    archive = idempotency.create_once(
        session, ExportArchive, lambda: service.request_archive(session, context.user)
    )
    response.headers["Location"] = f"/exports/archives/{archive.id}"
    return ExportArchiveOut.model_validate(archive)


@router.get("/archives/{id}")
def get_export_archive(context: Admin, id: UUID) -> ExportArchiveOut:
    return ExportArchiveOut.model_validate(get_record(context.session, ExportArchive, id))


@router.post("/archives/{id}/link")
def create_export_archive_link(context: Admin, id: UUID) -> ArchiveLinkOut:
    archive = links.get_ready_archive(context.session, id)
    path = links.create_link_path(context.runtime.settings, archive, context.user)
    return ArchiveLinkOut(path=path)


@router.get("/archives/{id}/file", response_class=Response)
def get_export_archive_file(
    runtime: ReservedRuntime, id: UUID, link: Annotated[ArchiveLinkQuery, Query()]
) -> Response:
    """Serve the ZIP file, or a range of it, to the holder of a signed link."""
    with runtime.begin(company_id=None) as session:
        archive = links.get_linked_archive(session, runtime.settings, id, link)
        time_zone = get_record(session, Company, archive.company_id).time_zone
    return FileResponse(
        runtime.adapters.media_storage.get_path(get_storage_name(archive.id)),
        media_type="application/zip",
        filename=f"eavelight-{get_local_date(archive.created_at, time_zone)}.zip",
    )
