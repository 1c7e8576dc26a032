"""Resolves the client that a tool's arguments name."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import Field
from sqlalchemy.orm import Session

from eavelight.assistant.tools.base import (
    MAX_RECORD_COUNT,
    ClarificationNeededError,
    Option,
    ToolArguments,
    join_details,
)
from eavelight.clients.models import ClientStatus
from eavelight.clients.schemas import ClientOut, ClientQuery
from eavelight.clients.service import CLIENT_PROJECTION, list_clients
from eavelight.core.errors import NotFoundError
from eavelight.core.pagination import Page
from eavelight.core.schemas import Line
from eavelight.core.search import normalize_text

MAX_OPTION_COUNT = 6


class ClientArguments(ToolArguments):
    client: Line | None = Field(
        default=None, description="Words of a client's name, address, email or phone number."
    )
    client_id: UUID | None = Field(default=None, description="Only an id from an earlier result.")


def describe_contact(client: ClientOut) -> str:
    addresses = "; ".join(property_.address for property_ in client.properties)
    status = "inactive" if client.status == ClientStatus.INACTIVE else None
    return join_details(addresses, client.phone, client.email, status)


def search_clients(session: Session, search: str) -> Page[ClientOut]:
    page = list_clients(session, ClientQuery(search=search, status="all", limit=MAX_RECORD_COUNT))
    if not page.items:
        raise NotFoundError(f"I couldn't find a client matching “{search}”.")
    return page


def select_closest_matches(clients: Sequence[ClientOut], search: str) -> Sequence[ClientOut]:
    """Prefer whole words of a name, so that "Ann" is not confused with Joanna or Anne Street."""
    words = set(normalize_text(search).split())
    return [
        client for client in clients if words <= set(normalize_text(client.name).split())
    ] or clients


def create_client_question(clients: Sequence[ClientOut], search: str) -> ClarificationNeededError:
    if len(clients) > MAX_OPTION_COUNT:
        return ClarificationNeededError(
            f"Many clients match “{search}”. What's the full name or the street?"
        )
    options = [
        Option(client.name, describe_contact(client), {"client_id": str(client.id)})
        for client in clients
    ]
    question = f"{len(clients)} clients match “{search}”. Which one do you mean?"
    return ClarificationNeededError(question, options)


def find_client(session: Session, arguments: ClientArguments) -> ClientOut | None:
    """Return None if `arguments` name no client."""
    if arguments.client_id:
        return CLIENT_PROJECTION.load(session, arguments.client_id)
    if not arguments.client:
        return None
    page = search_clients(session, arguments.client)
    # Beyond one page, another client could have the same name.
    matches = (
        page.items if page.next_cursor else select_closest_matches(page.items, arguments.client)
    )
    if len(matches) > 1:
        raise create_client_question(matches, arguments.client)
    return matches[0]


def require_client(session: Session, arguments: ClientArguments) -> ClientOut:
    client = find_client(session, arguments)
    if client is None:
        raise ClarificationNeededError("Which client do you mean?")
    return client
