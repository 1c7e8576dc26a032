from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from eavelight.accounts.access import Office
from eavelight.clients import service
from eavelight.clients.models import Client
from eavelight.clients.schemas import (
    ClientCountsOut,
    ClientCreate,
    ClientOut,
    ClientQuery,
    ClientUpdate,
)
from eavelight.core.idempotency import Idempotency
from eavelight.core.pagination import Page

router = APIRouter(prefix="/clients", tags=["clients"])


@router.get("")
def list_clients(context: Office, query: Annotated[ClientQuery, Query()]) -> Page[ClientOut]:
    return service.list_clients(context.session, query)


@router.get("/counts")
def get_client_counts(context: Office) -> ClientCountsOut:
    return service.count_clients(context.session)


@router.post("", status_code=201)
def create_client(context: Office, body: ClientCreate, idempotency: Idempotency) -> ClientOut:
    session = context.session
    client = idempotency.create_once(session, Client, lambda: service.create_client(session, body))
    return service.CLIENT_PROJECTION.load(session, client.id)


@router.get("/{id}")
def get_client(context: Office, id: UUID) -> ClientOut:
    return service.CLIENT_PROJECTION.load(context.session, id)


@router.patch("/{id}")
def update_client(context: Office, id: UUID, body: ClientUpdate) -> ClientOut:
    service.update_client(context.session, id, body)
    return service.CLIENT_PROJECTION.load(context.session, id)


@router.delete("/{id}", status_code=204)
def delete_client(context: Office, id: UUID) -> None:
    service.delete_client(context.session, id)
