from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from eavelight.accounts.access import Office
from eavelight.core.pagination import Page
from eavelight.opportunities import service
from eavelight.opportunities.models import Stage
from eavelight.opportunities.schemas import (
    OpportunityDetailOut,
    OpportunityOut,
    OpportunityQuery,
    StageTotalOut,
)

router = APIRouter(prefix="/opportunities", tags=["opportunities"])


@router.get("")
def list_opportunities(
    context: Office, query: Annotated[OpportunityQuery, Query()]
) -> Page[OpportunityOut]:
    return service.list_opportunities(context.session, query)


@router.get("/totals")
def get_stage_totals(context: Office) -> dict[Stage, StageTotalOut]:
    return service.calculate_stage_totals(context.session)


@router.get("/{id}")
def get_opportunity(context: Office, id: UUID) -> OpportunityDetailOut:
    return service.OPPORTUNITY_DETAIL_PROJECTION.load(context.session, id)
