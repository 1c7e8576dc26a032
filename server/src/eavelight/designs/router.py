from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from eavelight.accounts.access import Office
from eavelight.core.idempotency import Idempotency
from eavelight.core.pagination import Page
from eavelight.core.records import get_record
from eavelight.designs import service
from eavelight.designs.models import Design
from eavelight.designs.schemas import DesignCreate, DesignOut, DesignQuery, DesignUpdate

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


@router.patch("/{id}")
def update_design(context: Office, id: UUID, body: DesignUpdate) -> DesignOut:
    return DesignOut.model_validate(service.update_design(context.session, id, body))


@router.delete("/{id}", status_code=204)
def delete_design(context: Office, id: UUID) -> None:
    service.delete_design(context.session, id)
