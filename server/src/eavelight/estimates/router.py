from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from eavelight.accounts.access import Office
from eavelight.core.idempotency import Idempotency
from eavelight.core.pagination import Page
from eavelight.core.records import get_record
from eavelight.estimates import service
from eavelight.estimates.models import Estimate
from eavelight.estimates.schemas import (
    EstimateCountsOut,
    EstimateCreate,
    EstimateOut,
    EstimateQuery,
    EstimateSummaryOut,
    EstimateUpdate,
)

router = APIRouter(prefix="/estimates", tags=["estimates"])


@router.get("")
def list_estimates(
    context: Office, query: Annotated[EstimateQuery, Query()]
) -> Page[EstimateSummaryOut]:
    return service.list_estimates(context.session, query)


@router.get("/counts")
def get_estimate_counts(context: Office) -> EstimateCountsOut:
    return service.count_estimates(context.session)


@router.post("", status_code=201)
def create_estimate(context: Office, body: EstimateCreate, idempotency: Idempotency) -> EstimateOut:
    session = context.session
    return EstimateOut.model_validate(
        idempotency.create_once(session, Estimate, lambda: service.create_estimate(session, body))
    )


@router.get("/{id}")
def get_estimate(context: Office, id: UUID) -> EstimateOut:
    return EstimateOut.model_validate(get_record(context.session, Estimate, id))


@router.patch("/{id}")
def update_estimate(context: Office, id: UUID, body: EstimateUpdate) -> EstimateOut:
    return EstimateOut.model_validate(service.update_estimate(context.session, id, body))


@router.delete("/{id}", status_code=204)
def delete_estimate(context: Office, id: UUID) -> None:
    """Delete a draft."""
    service.delete_draft(context.session, id)
