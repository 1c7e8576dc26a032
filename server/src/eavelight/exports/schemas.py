from datetime import datetime
from uuid import UUID

from pydantic import Field

from eavelight.core.background import BackgroundTaskOut
from eavelight.core.schemas import Line, Schema


class ExportArchiveOut(BackgroundTaskOut):
    created_at: datetime
    expires_at: datetime
    size_bytes: int | None


class ExportArchivesOut(Schema):
    items: list[ExportArchiveOut]


class ArchiveLinkOut(Schema):
    path: str = Field(description="Downloads the archive without a token, for 15 minutes.")


class ArchiveLinkQuery(Schema):
    user_id: UUID
    expires: int
    signature: Line
