"""The functions that other services call to add an event to a client's timeline."""

from typing import Protocol
from uuid import UUID

from sqlalchemy.orm import Session

from eavelight.accounts.actor import get_actor
from eavelight.timeline.models import Activity, ActivityKind
from eavelight.timeline.schemas import ActivityDetails


class NumberedDocument(Protocol):
    @property
    def id(self) -> UUID: ...
    @property
    def client_id(self) -> UUID: ...
    @property
    def number(self) -> int: ...
    @property
    def total(self) -> int: ...


def record_activity(
    session: Session,
    kind: ActivityKind,
    client_id: UUID,
    record_id: UUID | None = None,
    text: str = "",
    **details: int | str,
) -> Activity:
    """Add an entry by the transaction's actor. `details` are fields of ActivityDetails."""
    actor = get_actor(session)
    activity = Activity(
        client_id=client_id,
        kind=kind,
        record_id=record_id,
        text=text,
        details=ActivityDetails.model_validate(details).model_dump(exclude_none=True),
        user_id=actor.member_id,
        is_by_client=actor.is_client,
    )
    session.add(activity)
    return activity


def record_document_activity(
    session: Session,
    kind: ActivityKind,
    document: NumberedDocument,
    text: str = "",
    **details: int | str,
) -> None:
    """Add an entry that opens an estimate or invoice. `amount` defaults to its total."""
    details = {"number": document.number, "amount": document.total, **details}
    record_activity(session, kind, document.client_id, document.id, text, **details)
