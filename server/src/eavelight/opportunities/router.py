from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from eavelight.accounts.access import Office
from eavelight.core.pagination import Page
from eavelight.core.records import get_record
from eavelight.opportunities import service
from eavelight.opportunities.models import Opportunity
from eavelight.opportunities.schemas import OpportunityOut, OpportunityQuery

router = APIRouter(prefix="/opportunities", tags=["opportunities"])


@router.get("")
def list_opportunities(
    context: Office, query: Annotated[OpportunityQuery, Query()]
) -> Page[OpportunityOut]:
    return Page[OpportunityOut].model_validate(service.list_opportunities(context.session, query))


@router.get("/{id}")
def get_opportunity(context: Office, id: UUID) -> OpportunityOut:
    return OpportunityOut.model_validate(get_record(context.session, Opportunity, id))
