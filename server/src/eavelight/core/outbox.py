"""Background work. A task is a row that commits with the change that caused it."""

from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, delete, select
from sqlalchemy.orm import Mapped, Session, mapped_column

from eavelight.core.clock import get_now
from eavelight.core.models import Record

ROLLBACK_TASK_DELAY = timedelta(seconds=15)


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


def enqueue_rollback_task(session: Session, name: str, subject_id: UUID) -> None:
    """Run the handler `name` for `subject_id` only if this transaction does not commit.

    The task's row commits at once on a second connection, and this transaction deletes it. The
    row is locked until the transaction ends, and remains after a rollback or a crash.
    """
    task_id = uuid4()
    task = OutboxTask(
        id=task_id,
        company_id=session.info["company_id"],
        name=name,
        subject_id=subject_id,
        queue=Queue.DEFAULT,
        run_at=get_now() + ROLLBACK_TASK_DELAY,
    )
    with Session(session.get_bind()) as second_session, second_session.begin():
        second_session.add(task)
    session.execute(delete(OutboxTask).filter_by(id=task_id))


def lock_due_task(session: Session, task_id: UUID) -> OutboxTask | None:
    """Return None if the task has finished, is not due, or is locked by another transaction."""
    return session.scalar(
        select(OutboxTask)
        .where(OutboxTask.id == task_id, OutboxTask.run_at <= get_now())
        .with_for_update(skip_locked=True)
    )
