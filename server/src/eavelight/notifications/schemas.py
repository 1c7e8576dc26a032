from datetime import datetime
from uuid import UUID

from eavelight.core.pagination import PageQuery
from eavelight.core.schemas import Schema
from eavelight.notifications.models import NotificationKind


class NotificationQuery(PageQuery):
    unread: bool = False


class NotificationOut(Schema):
    id: UUID
    kind: NotificationKind
    record_id: UUID | None
    title: str
    body: str
    created_at: datetime
    read_at: datetime | None


class NotificationCountsOut(Schema):
    unread: int
