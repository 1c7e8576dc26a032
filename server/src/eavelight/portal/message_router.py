"""The client's thread. A link may ask for a change to its proposal; the rest needs sign-in."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from eavelight.accounts.access import FORBIDDEN_MESSAGE, PortalClient, SignedIn
from eavelight.core.errors import ForbiddenError
from eavelight.core.idempotency import Idempotency
from eavelight.core.pagination import Page, PageQuery
from eavelight.core.rate_limit import enforce_rate_limit
from eavelight.core.runtime import Runtime
from eavelight.messages import from_client, threads
from eavelight.messages.models import Message
from eavelight.messages.schemas import (
    ChangeRequestCreate,
    MessageContent,
    MessageOut,
    PortalPropertyOut,
    ProblemReportCreate,
    UnreadMessagesOut,
)
from eavelight.messages.service import list_messages
from eavelight.portal.service import get_estimate

MAX_MESSAGES_PER_WINDOW = 100

router = APIRouter(prefix="/portal", tags=["messages"])


async def get_client_id(context: SignedIn) -> UUID:
    if context.user.client_id is None:
        raise ForbiddenError(FORBIDDEN_MESSAGE)
    return context.user.client_id


ClientId = Annotated[UUID, Depends(get_client_id)]


def limit_message_rate(runtime: Runtime, client_id: UUID) -> None:
    enforce_rate_limit(runtime, f"messages:{client_id}", MAX_MESSAGES_PER_WINDOW)


@router.get("/messages")
def list_portal_messages(
    context: SignedIn, client_id: ClientId, query: Annotated[PageQuery, Query()]
) -> Page[MessageOut]:
    return Page[MessageOut].model_validate(list_messages(context.session, client_id, query))


@router.post("/messages", status_code=201)
def send_portal_message(
    context: SignedIn, client_id: ClientId, body: MessageContent, idempotency: Idempotency
) -> MessageOut:
    limit_message_rate(context.runtime, client_id)
    session, sender = context.session, context.user
    message = idempotency.create_once(
        session, Message, lambda: from_client.send_client_message(session, sender, client_id, body)
    )
    return MessageOut.model_validate(message)


@router.get("/messages/counts")
def count_portal_messages(context: SignedIn, client_id: ClientId) -> UnreadMessagesOut:
    return UnreadMessagesOut(unread=threads.count_client_unread(context.session, client_id))


@router.post("/messages/read", status_code=204)
def mark_portal_messages_read(context: SignedIn, client_id: ClientId) -> None:
    threads.mark_thread_read(context.session, client_id, by_client=True)


@router.post("/estimates/{id}/change-requests", status_code=204)
def request_portal_change(
    context: PortalClient, id: UUID, body: ChangeRequestCreate, idempotency: Idempotency
) -> None:
    """Post the request to the client's thread. The proposal keeps its status."""
    limit_message_rate(context.runtime, context.client_id)
    session, estimate = context.session, get_estimate(context, id)
    idempotency.create_once(
        session, Message, lambda: from_client.request_change(session, estimate, body.body)
    )


@router.get("/properties")
def list_portal_properties(context: SignedIn, client_id: ClientId) -> list[PortalPropertyOut]:
    properties = from_client.list_properties(context.session, client_id)
    return [PortalPropertyOut.model_validate(record) for record in properties]


@router.post("/problems", status_code=201)
def report_portal_problem(
    context: SignedIn, client_id: ClientId, body: ProblemReportCreate, idempotency: Idempotency
) -> MessageOut:
    """Create an unscheduled service job, and return the report's message."""
    limit_message_rate(context.runtime, client_id)
    session, sender = context.session, context.user
    message = idempotency.create_once(
        session, Message, lambda: from_client.report_problem(session, sender, client_id, body)
    )
    return MessageOut.model_validate(message)
