"""Background work. A task is a row that commits with the change that caused it."""

from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, Session, mapped_column

from eavelight.core.clock import get_now
from eavelight.core.models import Record


class Queue(StrEnum):
    MAIL = "mail"
    IMAGING = "imaging"
    ROUTING = "routing"
    DEFAULT = "default"


class OutboxTask(Record):
    __tablename__ = "outbox_tasks"

    company_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"))
    name: Mapped[str]
    subject_id: Mapped[UUID]
    queue: Mapped[Queue]
    # The team member whose request queued the task.
    requested_by: Mapped[UUID | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Null once every attempt has failed.
    run_at: Mapped[datetime | None] = mapped_column(default=get_now, index=True)
    last_error: Mapped[str | None]


def get_queued_tasks(session: Session) -> list[OutboxTask]:
    tasks: list[OutboxTask] = session.info.setdefault("tasks", [])
    return tasks


def set_task_requester(session: Session, member_id: UUID | None) -> None:
    session.info["task_requester"] = member_id


def enqueue_task(
    session: Session, name: str, subject_id: UUID, queue: Queue, delay: timedelta | None = None
) -> None:
    """Run the handler registered as `name` for `subject_id` after this transaction commits.

    A task with a `delay` is left to the sweep.
    """
    task = OutboxTask(
        id=uuid4(),
        company_id=session.info["company_id"],
        name=name,
        subject_id=subject_id,
        queue=queue,
        requested_by=session.info.get("task_requester"),
    )
    session.add(task)
    if delay:
        task.run_at = get_now() + delay
    else:
        get_queued_tasks(session).append(task)
