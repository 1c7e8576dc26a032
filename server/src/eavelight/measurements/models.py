from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from eavelight.core.events import Event
from eavelight.core.models import CompanyRecord, Versioned, create_reference
from eavelight.media.models import Media


class Measurement(Versioned, CompanyRecord):
    __tablename__ = "measurements"
    __table_args__ = (
        create_reference("property_id", "properties", "CASCADE"),
        create_reference("photo_id", "media"),
        Index(None, "company_id", "created_at", "id"),
    )

    property_id: Mapped[UUID] = mapped_column(index=True)
    photo_id: Mapped[UUID] = mapped_column(index=True)
    references: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    lines: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    scale_feet_per_px: Mapped[float]
    total_feet: Mapped[float]

    photo: Mapped[Media] = relationship(viewonly=True, lazy="joined", innerjoin=True)

    def describe_change(self) -> Event:
        return Event(type="measurement", id=self.id)
