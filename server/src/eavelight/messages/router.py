from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from eavelight.accounts.access import Office
from eavelight.clients.models import Client
from eavelight.core.idempotency import Idempotency
from eavelight.core.pagination import Page
from eavelight.core.records import get_record
from eavelight.messages import service, threads
from eavelight.messages.models import Message
from eavelight.messages.schemas import (
    MessageCreate,
    MessageOut,
    MessageQuery,
    ThreadOut,
    ThreadQuery,
    UnreadMessagesOut,
)

router = APIRouter(tags=["messages"])


@router.get("/threads")
def list_threads(context: Office, query: Annotated[ThreadQuery, Query()]) -> Page[ThreadOut]:
    return threads.list_threads(context.session, query)


@router.get("/messages")
def list_messages(context: Office, query: Annotated[MessageQuery, Query()]) -> Page[MessageOut]:
    page = service.list_messages(
        context.session, query.client_id, query, query.change_request_estimate_id
    )
    return Page[MessageOut].model_validate(page)


@router.post("/messages", status_code=201)
def send_message(context: Office, body: MessageCreate, idempotency: Idempotency) -> MessageOut:
    """Send a message. An attached draft estimate or invoice is sent to the client with it."""
    session, settings = context.session, context.runtime.settings
    message = idempotency.create_once(
        session, Message, lambda: service.send_message(session, settings, context.user, body)
    )
    return MessageOut.model_validate(message)


@router.get("/messages/counts")
def count_messages(context: Office) -> UnreadMessagesOut:
    return UnreadMessagesOut(unread=threads.count_office_unread(context.session))


@router.post("/clients/{id}/messages/read", status_code=204)
def mark_messages_read(context: Office, id: UUID) -> None:
    client = get_record(context.session, Client, id)
    threads.mark_thread_read(context.session, client.id, by_client=False)
