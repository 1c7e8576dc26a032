from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from eavelight.accounts.access import Office
from eavelight.accounts.links import get_link_url, revoke_links
from eavelight.accounts.models import AccessLink
from eavelight.core.idempotency import Idempotency
from eavelight.core.pagination import Page
from eavelight.core.records import get_record
from eavelight.designs import service, sharing
from eavelight.designs.models import Design
from eavelight.designs.schemas import (
    DesignCreate,
    DesignOut,
    DesignQuery,
    DesignSentOut,
    DesignVideoAttach,
)
from eavelight.documents.schemas import DocumentSend

router = APIRouter(prefix="/designs", tags=["designs"])


@router.get("")
def list_designs(context: Office, query: Annotated[DesignQuery, Query()]) -> Page[DesignOut]:
    return Page[DesignOut].model_validate(service.list_designs(context.session, query))


@router.post("", status_code=201)
def create_design(context: Office, body: DesignCreate, idempotency: Idempotency) -> DesignOut:
    """Save a ready render, and add its photo to the property if it is not there yet."""
    session = context.session
    return DesignOut.model_validate(
        idempotency.create_once(session, Design, lambda: service.create_design(session, body))
    )


@router.get("/{id}")
def get_design(context: Office, id: UUID) -> DesignOut:
    return DesignOut.model_validate(get_record(context.session, Design, id))


@router.post("/{id}/send")
def send_design(
    context: Office, id: UUID, idempotency: Idempotency, body: DocumentSend | None = None
) -> DesignSentOut:
    session, settings = context.session, context.runtime.settings
    email = body is None or body.email
    link = idempotency.create_once(
        session, AccessLink, lambda: sharing.send_design(session, settings, id, email)
    )
    client = get_record(session, Design, id).property.client
    return DesignSentOut(
        design_url=get_link_url(settings, link), emailed_to=client.email if email else None
    )


@router.delete("/{id}/links", status_code=204)
def revoke_design_links(context: Office, id: UUID) -> None:
    revoke_links(context.session, design_id=get_record(context.session, Design, id).id)


@router.post("/{id}/video")
def attach_design_video(context: Office, id: UUID, body: DesignVideoAttach) -> DesignOut:
    return DesignOut.model_validate(sharing.attach_video(context.session, id, body))
