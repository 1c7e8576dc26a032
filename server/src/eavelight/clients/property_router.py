from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from eavelight.accounts.access import Office
from eavelight.clients import property_service as service
from eavelight.clients.models import Property
from eavelight.clients.schemas import (
    PropertyCountsOut,
    PropertyCreate,
    PropertyOut,
    PropertyPhotoCreate,
    PropertyQuery,
    PropertyUpdate,
)
from eavelight.core.idempotency import Idempotency
from eavelight.core.pagination import Page

router = APIRouter(prefix="/properties", tags=["properties"])


@router.get("")
def list_properties(context: Office, query: Annotated[PropertyQuery, Query()]) -> Page[PropertyOut]:
    return service.list_properties(context.session, query)


@router.get("/counts")
def get_property_counts(context: Office) -> PropertyCountsOut:
    return service.count_properties(context.session)


@router.post("", status_code=201)
def create_property(context: Office, body: PropertyCreate, idempotency: Idempotency) -> PropertyOut:
    session = context.session
    return PropertyOut.model_validate(
        idempotency.create_once(session, Property, lambda: service.create_property(session, body))
    )


@router.get("/{id}")
def get_property(context: Office, id: UUID) -> PropertyOut:
    return service.PROPERTY_PROJECTION.load(context.session, id)


@router.patch("/{id}")
def update_property(context: Office, id: UUID, body: PropertyUpdate) -> PropertyOut:
    return PropertyOut.model_validate(service.update_property(context.session, id, body))


@router.post("/{id}/photos")
def add_property_photo(context: Office, id: UUID, body: PropertyPhotoCreate) -> PropertyOut:
    return PropertyOut.model_validate(service.add_photo(context.session, id, body.key))


@router.delete("/{id}", status_code=204)
def delete_property(context: Office, id: UUID) -> None:
    service.delete_property(context.session, id)
