from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse

from eavelight.accounts.access import Office, TeamMember
from eavelight.bins import movements, queries, service
from eavelight.bins.models import StorageBin
from eavelight.bins.schemas import (
    LINK_PATH,
    BinCountsOut,
    BinLabelQuery,
    BinMovementCreate,
    BinMovementOut,
    BinSearch,
    StorageBinCreate,
    StorageBinOut,
    StorageBinQuery,
    StorageBinUpdate,
)
from eavelight.companies.service import get_company
from eavelight.core.app_link_page import create_app_link_page
from eavelight.core.errors import NotFoundError
from eavelight.core.idempotency import Idempotency
from eavelight.core.pagination import Page, PageQuery
from eavelight.core.records import get_record, lock_record
from eavelight.pdf.service import PdfResponse, create_response

router = APIRouter(tags=["storageBins"])


@router.get("/storage-bins")
def list_storage_bins(
    context: Office, query: Annotated[StorageBinQuery, Query()]
) -> Page[StorageBinOut]:
    return Page[StorageBinOut].model_validate(queries.list_bins(context.session, query))


@router.post("/storage-bins", status_code=201)
def create_storage_bin(
    context: Office, body: StorageBinCreate, idempotency: Idempotency
) -> StorageBinOut:
    session = context.session
    bin_ = idempotency.create_once(session, StorageBin, lambda: service.create_bin(session, body))
    return StorageBinOut.model_validate(bin_)


@router.get("/storage-bins/counts")
def get_storage_bin_counts(context: Office, query: Annotated[BinSearch, Query()]) -> BinCountsOut:
    return queries.count_bins(context.session, query.search)


@router.get("/storage-bins/labels", response_class=PdfResponse)
def get_bin_labels_pdf(context: Office, query: Annotated[BinLabelQuery, Query()]) -> PdfResponse:
    # Imported on first use, as in `pdf/service.py`.
    from eavelight.bins.labels import create_label_pdf

    bins = queries.list_labelled_bins(context.session, query)
    if not bins:
        raise NotFoundError("There are no bins to label.")
    company, public_url = get_company(context.session), context.runtime.settings.public_url
    pdf = create_label_pdf(bins, company, public_url, query.start_position)
    return create_response(pdf, "bin-labels")


@router.get("/storage-bins/{id}")
def get_storage_bin(context: Office, id: UUID) -> StorageBinOut:
    return StorageBinOut.model_validate(get_record(context.session, StorageBin, id))


@router.patch("/storage-bins/{id}")
def update_storage_bin(context: Office, id: UUID, body: StorageBinUpdate) -> StorageBinOut:
    return StorageBinOut.model_validate(service.update_bin(context.session, id, body))


@router.delete("/storage-bins/{id}", status_code=204)
def delete_storage_bin(context: Office, id: UUID) -> None:
    context.session.delete(lock_record(context.session, StorageBin, id))


@router.get("/storage-bins/{id}/movements")
def list_bin_movements(
    context: Office, id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[BinMovementOut]:
    get_record(context.session, StorageBin, id)
    return Page[BinMovementOut].model_validate(queries.list_movements(context.session, id, query))


@router.post("/bin-movements", status_code=201)
def record_bin_movement(context: TeamMember, body: BinMovementCreate) -> BinMovementOut:
    """Take a bin of a job's property out, or put it back. A replay changes nothing."""
    movement = movements.record_movement(context.session, context.user, body)
    return BinMovementOut.model_validate(movement)


@router.get(LINK_PATH, include_in_schema=False)
def get_bin_link_page(property_id: UUID) -> HTMLResponse:
    """Where a label's QR code leads if the phone opens it in a browser. It reads no record."""
    return create_app_link_page(
        "Storage bin",
        "Team members can open this bin's property in the Eavelight app.",
        LINK_PATH.format(property_id=property_id),
    )
