from uuid import UUID

from eavelight.core.schemas import Schema


class MediaOut(Schema):
    key: UUID
    url: str
    thumbnail_url: str
    width: int
    height: int


class GpsPositionOut(Schema):
    lat: float
    lng: float


class UploadedMediaOut(MediaOut):
    gps: GpsPositionOut | None = None
