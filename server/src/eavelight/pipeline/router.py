from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from eavelight.accounts.access import Office
from eavelight.core.idempotency import Idempotency
from eavelight.opportunities.models import Opportunity
from eavelight.opportunities.schemas import OpportunityDetailOut
from eavelight.pipeline import duplicates, leads, service
from eavelight.pipeline.schemas import (
    DuplicateOut,
    DuplicateQuery,
    LeadCreate,
    OpportunityMove,
    OpportunityUpdate,
)

router = APIRouter(tags=["opportunities"])


@router.post("/leads", status_code=201)
def create_lead(
    context: Office, body: LeadCreate, idempotency: Idempotency
) -> OpportunityDetailOut:
    """Create a client, their property and an opportunity in one step."""
    session = context.session
    opportunity = idempotency.create_once(
        session, Opportunity, lambda: leads.create_lead(session, body, context.user.id)
    )
    return OpportunityDetailOut.model_validate(opportunity)


@router.get("/leads/duplicates")
def find_lead_duplicates(
    context: Office, query: Annotated[DuplicateQuery, Query()]
) -> list[DuplicateOut]:
    """Return up to three clients with the same phone, email, street address or name."""
    return duplicates.find_duplicates(context.session, query)


@router.patch("/opportunities/{id}")
def update_opportunity(context: Office, id: UUID, body: OpportunityUpdate) -> OpportunityDetailOut:
    opportunity = service.update_opportunity(context.session, id, body)
    return OpportunityDetailOut.model_validate(opportunity)


@router.post("/opportunities/{id}/move")
def move_opportunity(context: Office, id: UUID, body: OpportunityMove) -> OpportunityDetailOut:
    opportunity = service.change_stage(context.session, id, body, context.user.id)
    return OpportunityDetailOut.model_validate(opportunity)
