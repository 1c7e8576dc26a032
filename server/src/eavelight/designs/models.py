from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from eavelight.clients.models import Property
from eavelight.core.background import BackgroundTask, TaskStatus
from eavelight.core.clock import get_now
from eavelight.core.events import Event
from eavelight.core.models import (
    CompanyRecord,
    Versioned,
    create_company_key,
    create_enum_check,
    create_reference,
)
from eavelight.media.models import Media

RENDER_OWNER_TYPE = "render"


class PhotoTask(BackgroundTask):
    __abstract__ = True

    photo_id: Mapped[UUID] = mapped_column(index=True)


class RooflineSearch(PhotoTask):
    """Finds the photo's rooflines or, with a `segment`, the one edge next to that segment."""

    __tablename__ = "roofline_searches"
    __table_args__ = (
        create_reference("photo_id", "media", "CASCADE"),
        create_enum_check("status", TaskStatus),
    )

    segment: Mapped[list[Any] | None] = mapped_column(JSONB(none_as_null=True))
    lines: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)

    def describe_change(self) -> Event | None:
        is_pending = self.status == TaskStatus.PENDING
        return None if is_pending else Event(type="rooflineSearch", id=self.id)


class Render(PhotoTask):
    """The pictures of one scene. It never changes once it is ready."""

    __tablename__ = "renders"
    __table_args__ = (
        create_company_key(),
        create_reference("photo_id", "media", "CASCADE"),
        create_enum_check("status", TaskStatus),
    )

    scene: Mapped[dict[str, Any]] = mapped_column(JSONB)
    timing: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))

    photo: Mapped[Media] = relationship(viewonly=True, lazy="joined", innerjoin=True)
    # The still mockup, then the keyframes of its animation.
    images: Mapped[list[Media]] = relationship(
        primaryjoin="foreign(Media.owner_id) == Render.id",
        order_by=Media.position,
        viewonly=True,
        lazy="selectin",
    )

    @property
    def mockup(self) -> Media | None:
        return self.images[0] if self.images else None

    @property
    def mockup_key(self) -> UUID | None:
        return self.mockup.key if self.mockup else None

    @property
    def frames(self) -> list[Media]:
        return self.images[1:]

    def describe_change(self) -> Event | None:
        return None if self.status == TaskStatus.PENDING else Event(type="render", id=self.id)


class Design(Versioned, CompanyRecord):
    """A render saved to a property. Its scene is the render's, so lines and picture agree."""

    __tablename__ = "designs"
    __table_args__ = (
        create_company_key(),
        create_reference("property_id", "properties", "CASCADE"),
        create_reference("render_id", "renders"),
        create_reference("video_id", "media"),
        Index(None, "company_id", "saved_at", "id"),
    )

    property_id: Mapped[UUID] = mapped_column(index=True)
    render_id: Mapped[UUID] = mapped_column(index=True)
    # False while the rooflines are the server's suggestion. Nothing is priced from those.
    lines_confirmed: Mapped[bool] = mapped_column(default=False)
    video_id: Mapped[UUID | None]
    saved_at: Mapped[datetime] = mapped_column(default=get_now)
    sent_at: Mapped[datetime | None]
    approved_at: Mapped[datetime | None]

    render: Mapped[Render] = relationship(viewonly=True, lazy="joined", innerjoin=True)
    video: Mapped[Media | None] = relationship(viewonly=True, lazy="joined")
    property: Mapped[Property] = relationship(viewonly=True, lazy="joined", innerjoin=True)

    def describe_change(self) -> Event:
        # A design that was just inserted has not loaded its property, and is unknown to the client.
        is_shared = self.sent_at is not None or self.approved_at is not None
        client_id = self.property.client_id if is_shared else None
        return Event(type="design", id=self.id, client_id=client_id)
