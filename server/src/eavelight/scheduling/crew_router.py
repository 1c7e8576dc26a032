from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from eavelight.accounts.access import Admin, Office
from eavelight.core.idempotency import Idempotency
from eavelight.core.pagination import Page, PageQuery
from eavelight.crews import service
from eavelight.crews.models import Crew
from eavelight.crews.schemas import CrewCreate, CrewOut, CrewUpdate
from eavelight.scheduling import crew_changes

router = APIRouter(prefix="/crews", tags=["crews"])


@router.get("")
def list_crews(context: Office, query: Annotated[PageQuery, Query()]) -> Page[CrewOut]:
    return Page[CrewOut].model_validate(service.list_crews(context.session, query))


@router.post("", status_code=201)
def create_crew(context: Admin, body: CrewCreate, idempotency: Idempotency) -> CrewOut:
    session = context.session
    crew = idempotency.create_once(session, Crew, lambda: service.create_crew(session, body))
    return CrewOut.model_validate(crew)


@router.get("/{id}")
def get_crew(context: Office, id: UUID) -> CrewOut:
    return CrewOut.model_validate(service.get_active_crew(context.session, id))


@router.patch("/{id}")
def update_crew(context: Admin, id: UUID, body: CrewUpdate) -> CrewOut:
    return CrewOut.model_validate(crew_changes.update_crew(context.session, id, body))


@router.delete("/{id}", status_code=204)
def delete_crew(context: Admin, id: UUID) -> None:
    """Remove a crew. Its open jobs keep their times and have no crew."""
    crew_changes.remove_crew(context.session, id)
