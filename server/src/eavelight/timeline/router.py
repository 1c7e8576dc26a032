from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from eavelight.accounts.access import Office
from eavelight.core.idempotency import Idempotency
from eavelight.core.pagination import Page
from eavelight.timeline import service
from eavelight.timeline.models import Activity
from eavelight.timeline.schemas import ActivityOut, ActivityQuery, NoteCreate, NoteUpdate

router = APIRouter(prefix="/timeline", tags=["timeline"])


@router.get("")
def list_activities(context: Office, query: Annotated[ActivityQuery, Query()]) -> Page[ActivityOut]:
    return Page[ActivityOut].model_validate(service.list_activities(context.session, query))


@router.post("/notes", status_code=201)
def create_note(context: Office, body: NoteCreate, idempotency: Idempotency) -> ActivityOut:
    session = context.session
    note = idempotency.create_once(session, Activity, lambda: service.create_note(session, body))
    return ActivityOut.model_validate(note)


@router.patch("/notes/{id}")
def update_note(context: Office, id: UUID, body: NoteUpdate) -> ActivityOut:
    return ActivityOut.model_validate(service.update_note(context.session, id, body, context.user))


@router.delete("/notes/{id}", status_code=204)
def delete_note(context: Office, id: UUID) -> None:
    service.delete_note(context.session, id, context.user)
