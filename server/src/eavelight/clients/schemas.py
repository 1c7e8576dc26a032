from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from eavelight.clients.models import ClientStatus
from eavelight.core.pagination import PageQuery
from eavelight.core.schemas import (
    Blankable,
    Email,
    Latitude,
    Line,
    Longitude,
    Name,
    Omittable,
    PatchSchema,
    Phone,
    Schema,
    Text,
)
from eavelight.media.schemas import MediaOut

PhotoKeys = Annotated[list[UUID], Field(max_length=200)]


class ClientCreate(Schema):
    name: Name
    email: Blankable[Email] = None
    phone: Blankable[Phone] = None
    notes: Text = ""
    status: ClientStatus = ClientStatus.ACTIVE
    address: Blankable[Name] = Field(default=None, description="Creates the first property.")


class ClientUpdate(PatchSchema):
    name: Omittable[Name] = None
    email: Blankable[Email] = None
    phone: Blankable[Phone] = None
    notes: Omittable[Text] = None
    status: Omittable[ClientStatus] = None


class ClientQuery(PageQuery):
    status: Literal["active", "inactive", "all"] = "active"
    search: Line = ""


class ClientCountsOut(Schema):
    active: int
    inactive: int


class ClientSummaryOut(Schema):
    id: UUID
    name: str
    email: str | None
    phone: str | None


class PropertySummaryOut(Schema):
    id: UUID
    address: str
    lat: float | None
    lng: float | None
    cover_photo: MediaOut | None


class ClientOut(ClientSummaryOut):
    version: int
    status: ClientStatus
    notes: str
    created_at: datetime
    properties: list[PropertySummaryOut]


class PropertyCreate(Schema):
    client_id: UUID
    address: Name
    lat: Latitude | None = None
    lng: Longitude | None = None
    photo_keys: PhotoKeys = Field(default_factory=list)


class PropertyUpdate(PatchSchema):
    address: Omittable[Name] = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    photo_keys: Omittable[PhotoKeys] = Field(
        default=None,
        description="Replaces the photos. Without a design, the first is the cover.",
    )


class PropertyPhotoCreate(Schema):
    key: UUID


class PropertyQuery(PageQuery):
    client_id: UUID | None = None
    needs_pin: bool = Field(default=False, description="Only active clients' unpinned properties.")


class PropertyCountsOut(Schema):
    needs_pin: int


class PropertyOut(PropertySummaryOut):
    version: int
    client_id: UUID
    client: ClientSummaryOut
    photos: list[MediaOut]
