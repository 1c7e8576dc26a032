from uuid import UUID

from pydantic import Field, computed_field

from eavelight.core.schemas import Schema
from eavelight.media.models import MediaKind
from eavelight.media.urls import MediaSize, create_signed_url


class MediaOut(Schema):
    key: UUID
    kind: MediaKind
    width: int
    height: int
    url_secret: str = Field(exclude=True, repr=False)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def url(self) -> str:
        return create_signed_url(self.key, self.url_secret, MediaSize.FULL)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def thumbnail_url(self) -> str | None:
        if self.kind == MediaKind.VIDEO:
            return None
        return create_signed_url(self.key, self.url_secret, MediaSize.THUMBNAIL)


class GpsPositionOut(Schema):
    lat: float
    lng: float


class UploadedMediaOut(MediaOut):
    gps: GpsPositionOut | None = None
