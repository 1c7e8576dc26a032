from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from eavelight.core.background import BackgroundTask, TaskStatus
from eavelight.core.events import Event
from eavelight.core.models import create_enum_check, create_reference

ARCHIVE_LIFETIME = timedelta(days=3)


class ExportArchive(BackgroundTask):
    """A ZIP file of a company's records and media, kept in the media storage."""

    __tablename__ = "export_archives"
    __table_args__ = (
        create_reference("requested_by", "users"),
        create_enum_check("status", TaskStatus),
    )

    requested_by: Mapped[UUID]
    # Null until the archive is ready.
    size_bytes: Mapped[int | None] = mapped_column(BigInteger)

    @property
    def expires_at(self) -> datetime:
        return self.created_at + ARCHIVE_LIFETIME

    def describe_change(self) -> Event:
        return Event(type="exportArchive", id=self.id)


def get_storage_name(archive_id: UUID) -> str:
    return f"{archive_id}-archive"
