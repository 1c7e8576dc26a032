from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, case
from sqlalchemy.orm import Mapped, foreign, mapped_column, relationship

from eavelight.core.events import Event
from eavelight.core.models import (
    CentsColumn,
    CompanyRecord,
    Versioned,
    create_company_key,
    create_enum_check,
    create_reference,
)
from eavelight.media.models import Media


class ClientStatus(StrEnum):
    ACTIVE = "active"
    INACTIVE = "inactive"


class Client(Versioned, CompanyRecord):
    __tablename__ = "clients"
    __table_args__ = (
        create_company_key(),
        create_enum_check("status", ClientStatus),
        Index(None, "company_id", "sort_name", "id"),
        # Without fastupdate, searches never scan a list of pending entries.
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_with={"fastupdate": "off"},
        ),
    )

    name: Mapped[str]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    notes: Mapped[str] = mapped_column(default="")
    status: Mapped[ClientStatus] = mapped_column(default=ClientStatus.ACTIVE)
    # Both are derived by update_search_columns.
    sort_name: Mapped[str]
    search_text: Mapped[str]

    properties: Mapped[list["Property"]] = relationship(
        viewonly=True, order_by="Property.created_at"
    )

    def describe_change(self) -> Event:
        return Event(type="client", id=self.id)


class Property(Versioned, CompanyRecord):
    __tablename__ = "properties"
    __table_args__ = (
        create_company_key(),
        create_reference("client_id", "clients", "CASCADE"),
        create_reference("cover_photo_id", "media"),
        create_reference("mockup_id", "media"),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="coordinates"),
        Index(None, "company_id", "created_at", "id"),
    )

    client_id: Mapped[UUID] = mapped_column(index=True)
    address: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    cover_photo_id: Mapped[UUID | None] = mapped_column(index=True)
    # Set by the property's designs.
    mockup_id: Mapped[UUID | None] = mapped_column(index=True)
    # The imported price, before tax, of the last season before the company used Eavelight.
    last_season_price: Mapped[CentsColumn | None]

    client: Mapped[Client] = relationship(viewonly=True)
    first_photo: Mapped[Media | None] = relationship(
        primaryjoin="foreign(Property.cover_photo_id) == Media.id", viewonly=True, lazy="joined"
    )
    # Under row-level security, PostgreSQL can look up a CASE in an index, but not a COALESCE.
    cover_photo: Mapped[Media | None] = relationship(
        primaryjoin=lambda: (
            Media.id
            == case(
                (foreign(Property.mockup_id).is_(None), foreign(Property.cover_photo_id)),
                else_=foreign(Property.mockup_id),
            )
        ),
        viewonly=True,
        lazy="joined",
    )
    photos: Mapped[list[Media]] = relationship(
        primaryjoin="foreign(Media.owner_id) == Property.id",
        order_by=Media.position,
        viewonly=True,
    )

    @property
    def client_cover_photo(self) -> Media | None:
        """`cover_photo`, except for a mockup that has not been sent to the client."""
        is_shared = self.cover_photo and self.cover_photo.client_id
        return self.cover_photo if is_shared else self.first_photo

    def describe_change(self) -> Event:
        return Event(type="property", id=self.id)
