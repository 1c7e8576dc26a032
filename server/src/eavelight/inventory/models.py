from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from eavelight.accounts.models import User
from eavelight.catalog.models import InventoryItem
from eavelight.core.clock import get_now
from eavelight.core.events import Event
from eavelight.core.models import (
    CompanyRecord,
    Versioned,
    create_company_key,
    create_enum_check,
    create_reference,
)
from eavelight.jobs.models import Job


class LocationKind(StrEnum):
    WAREHOUSE = "warehouse"
    TRUCK = "truck"


class MovementKind(StrEnum):
    RECEIPT = "receipt"
    TRANSFER = "transfer"
    USAGE = "usage"
    ADJUSTMENT = "adjustment"


class Location(Versioned, CompanyRecord):
    __tablename__ = "inventory_locations"
    __table_args__ = (create_company_key(), create_enum_check("kind", LocationKind))

    name: Mapped[str]
    kind: Mapped[LocationKind]
    archived: Mapped[bool] = mapped_column(default=False)

    def describe_change(self) -> Event:
        return Event(type="inventory", id=self.id, is_team_wide=True)


class Stock(CompanyRecord):
    """The sum of one item's movements at one location. Only `ledger.append_movement` writes it."""

    __tablename__ = "inventory_stock"
    __table_args__ = (
        create_reference("item_id", "inventory_items"),
        create_reference("location_id", "inventory_locations"),
        UniqueConstraint("item_id", "location_id"),
        CheckConstraint("qty >= 0", name="qty"),
    )

    item_id: Mapped[UUID]
    location_id: Mapped[UUID] = mapped_column(index=True)
    qty: Mapped[int] = mapped_column(BigInteger, default=0)

    location: Mapped[Location] = relationship(viewonly=True)


class Movement(CompanyRecord):
    """A ledger row: `qty` left `from_location_id` and entered `to_location_id`.

    Either location is null for goods that enter or leave the company. The application role may
    update only `needs_review`.
    """

    __tablename__ = "inventory_movements"
    __table_args__ = (
        create_reference("item_id", "inventory_items"),
        create_reference("from_location_id", "inventory_locations"),
        create_reference("to_location_id", "inventory_locations"),
        create_reference("user_id", "users"),
        create_reference("job_id", "jobs"),
        create_enum_check("kind", MovementKind),
        CheckConstraint("qty >= 0 AND shortfall_qty >= 0", name="qty"),
        Index(None, "company_id", "at", "id"),
        Index(None, "item_id", "at", "id"),
        Index(None, "company_id", postgresql_where=text("needs_review")),
    )

    kind: Mapped[MovementKind]
    item_id: Mapped[UUID]
    from_location_id: Mapped[UUID | None]
    to_location_id: Mapped[UUID | None]
    qty: Mapped[int] = mapped_column(BigInteger)
    user_id: Mapped[UUID] = mapped_column(index=True)
    note: Mapped[str] = mapped_column(default="")
    # For a usage, the device's time; created_at is when the server received it.
    at: Mapped[datetime] = mapped_column(default=get_now)

    # The remaining columns describe a usage.
    job_id: Mapped[UUID | None] = mapped_column(index=True)
    # The quantity that was logged beyond the location's stock, and so is not part of qty.
    shortfall_qty: Mapped[int] = mapped_column(default=0)
    # Whether the job had been moved, reassigned or cancelled when the usage arrived.
    is_job_changed: Mapped[bool] = mapped_column(default=False)
    needs_review: Mapped[bool] = mapped_column(default=False)

    item: Mapped[InventoryItem] = relationship(viewonly=True)
    from_location: Mapped[Location | None] = relationship(
        primaryjoin="foreign(Movement.from_location_id) == Location.id", viewonly=True
    )
    to_location: Mapped[Location | None] = relationship(
        primaryjoin="foreign(Movement.to_location_id) == Location.id", viewonly=True
    )
    user: Mapped[User] = relationship(viewonly=True)
    job: Mapped[Job | None] = relationship(viewonly=True)

    def describe_change(self) -> Event:
        return Event(type="inventory", id=self.item_id, is_team_wide=True)
