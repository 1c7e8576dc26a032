"""Who a transaction acts for. A background task or a webhook has no actor."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from eavelight.core.outbox import set_task_requester


@dataclass(frozen=True)
class Actor:
    member_id: UUID | None = None
    is_client: bool = False


def set_actor(session: Session, actor: Actor) -> None:
    session.info["actor"] = actor
    set_task_requester(session, actor.member_id)


def get_actor(session: Session) -> Actor:
    actor: Actor = session.info.get("actor", Actor())
    return actor
