"""Live events. They are collected during a transaction and published after its commit."""

from uuid import UUID

from pydantic import BaseModel, ConfigDict
from sqlalchemy.orm import Session

SESSION_ENDED = "sessionEnded"


class Event(BaseModel):
    """A changed record. Admins and staff receive it; the other fields change its audience."""

    model_config = ConfigDict(frozen=True)

    type: str
    id: UUID
    client_id: UUID | None = None
    user_ids: tuple[UUID, ...] = ()
    is_company_wide: bool = False
    # Adds every crew member, but no client.
    is_team_wide: bool = False
    # Limits the audience to user_ids.
    is_private: bool = False
    # The client that the record belongs to. Apps then refetch nothing of other clients.
    owner_client_id: UUID | None = None

    def format_message(self) -> dict[str, str]:
        """Return the JSON object that a socket receives."""
        message = {"type": self.type, "id": str(self.id)}
        if client_id := self.owner_client_id or self.client_id:
            message["clientId"] = str(client_id)
        return message


class EventBatch(BaseModel):
    company_id: UUID
    events: list[Event]


def get_queued_events(session: Session) -> set[Event]:
    events: set[Event] = session.info.setdefault("events", set())
    return events


def queue_event(session: Session, event: Event) -> None:
    get_queued_events(session).add(event)
