"""Work that a user waits for. The API answers 202 with a `Location`, and a worker finishes it."""

import logging
from collections.abc import Callable
from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from pydantic import Field
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Mapped, Session, mapped_column

from eavelight.core.clock import get_now
from eavelight.core.errors import StorageFullError, is_disk_full
from eavelight.core.models import CompanyRecord
from eavelight.core.schemas import Schema

logger = logging.getLogger(__name__)

# A task that kills its worker is delivered again by each sweep, until this timeout fails it.
TASK_TIMEOUT = timedelta(minutes=2)
UNUSED_TASK_LIFETIME = timedelta(days=2)


class TaskStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class BackgroundTask(CompanyRecord):
    """A failed one has a `code`, and a `message` for users."""

    __abstract__ = True

    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.PENDING)
    code: Mapped[str | None]
    message: Mapped[str | None]

    def get_queue_time(self) -> datetime:
        """Return when the pending work was requested."""
        return self.created_at


class BackgroundTaskOut(Schema):
    id: UUID
    status: TaskStatus
    code: str | None = Field(description="Why it failed.")
    message: str | None = Field(description="Why it failed, in words for users.")


class TaskFailedError(Exception):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


def mark_failed(task: BackgroundTask, error: TaskFailedError | StorageFullError) -> None:
    task.status, task.code, task.message = TaskStatus.FAILED, error.code, error.message


def run_background_task(
    session: Session,
    task: BackgroundTask,
    process: Callable[[], None],
    unexpected_error: TaskFailedError,
) -> None:
    """Call `process` if `task` is pending. A user waits, so a failure is reported, not retried."""
    if task.status != TaskStatus.PENDING:
        return
    if get_now() - task.get_queue_time() > TASK_TIMEOUT:
        mark_failed(task, TaskFailedError("timeout", "This took too long. Try again."))
        return
    try:
        with session.begin_nested():
            process()
    except TaskFailedError as error:
        mark_failed(task, error)
    except OperationalError:
        # The database failed, not the task, so the outbox runs the task again.
        raise
    except Exception as error:
        logger.exception("%s id=%s failed", type(task).__name__, task.id)
        mark_failed(task, StorageFullError() if is_disk_full(error) else unexpected_error)
    else:
        task.status = TaskStatus.READY
