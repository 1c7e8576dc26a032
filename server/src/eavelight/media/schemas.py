from uuid import UUID

from eavelight.core.schemas import Schema
from eavelight.media.models import MediaKind


class MediaOut(Schema):
    key: UUID
    kind: MediaKind
    url: str
    # None for a video.
    thumbnail_url: str | None
    width: int
    height: int


class GpsPositionOut(Schema):
    lat: float
    lng: float


class UploadedMediaOut(MediaOut):
    gps: GpsPositionOut | None = None
