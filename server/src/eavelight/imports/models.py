from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from eavelight.core.background import BackgroundTask, TaskStatus
from eavelight.core.clock import get_now
from eavelight.core.events import Event
from eavelight.core.models import (
    CompanyRecord,
    create_company_key,
    create_enum_check,
    create_reference,
)

# Imported clients publish no events, so this one stands for all of them.
COMMIT_EVENT_TYPE = "clientImport"


class ImportStep(StrEnum):
    PREVIEW = "preview"
    COMMIT = "commit"


class EntryOutcome(StrEnum):
    NEW = "new"
    DUPLICATE = "duplicate"
    PROBLEM = "problem"
    # A total, a date or a repeated header.
    SKIPPED = "skipped"


class ClientImport(BackgroundTask):
    """An uploaded client list. `status` is the status of its current `step`."""

    __tablename__ = "client_imports"
    __table_args__ = (
        create_company_key(),
        create_enum_check("status", TaskStatus),
        create_enum_check("step", ImportStep),
    )

    step: Mapped[ImportStep] = mapped_column(default=ImportStep.PREVIEW)
    queued_at: Mapped[datetime] = mapped_column(default=get_now)
    file_name: Mapped[str]
    content: Mapped[bytes] = mapped_column(deferred=True)
    sheet_name: Mapped[str | None]
    # ImportColumn objects.
    columns: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    # An ImportCounts object.
    counts: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict)

    def get_queue_time(self) -> datetime:
        return self.queued_at

    def describe_change(self) -> Event | None:
        if self.status == TaskStatus.PENDING:
            return None
        is_commit = self.step == ImportStep.COMMIT
        return Event(type=COMMIT_EVENT_TYPE if is_commit else "importPreview", id=self.id)


class ImportEntry(CompanyRecord):
    """A line of a preview: a new client, or a row that is left out."""

    __tablename__ = "import_entries"
    __table_args__ = (
        create_reference("import_id", "client_imports", "CASCADE"),
        create_enum_check("outcome", EntryOutcome),
        Index(None, "import_id", "outcome", "row_number"),
    )

    import_id: Mapped[UUID]
    row_number: Mapped[int]
    outcome: Mapped[EntryOutcome]
    name: Mapped[str]
    message: Mapped[str | None]
    # A new client's ClientDraft. The commit saves it, so it adds exactly what the preview showed.
    draft: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
