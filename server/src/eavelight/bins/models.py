from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from eavelight.clients.models import Property
from eavelight.core.events import Event
from eavelight.core.models import (
    CompanyRecord,
    Versioned,
    create_company_key,
    create_enum_check,
    create_reference,
)
from eavelight.fieldwork.models import FieldRecord, create_field_constraints


class BinStatus(StrEnum):
    STORED = "stored"
    OUT = "out"


class BinCondition(StrEnum):
    GOOD = "good"
    NEEDS_REPAIR = "needs_repair"
    NEEDS_REPLACING = "needs_replacing"


class StorageBin(Versioned, CompanyRecord):
    """A container that holds a property's lights between seasons."""

    __tablename__ = "storage_bins"
    __table_args__ = (
        create_company_key(),
        create_reference("property_id", "properties", "CASCADE"),
        create_enum_check("status", BinStatus),
        create_enum_check("condition", BinCondition),
        UniqueConstraint("property_id", "number"),
        Index(None, "company_id", "sort_number", "id"),
        Index(None, "company_id", "created_at"),
    )

    property_id: Mapped[UUID]
    # Free text, such as "12" or "B-12".
    number: Mapped[str]
    shelf: Mapped[str] = mapped_column(default="")
    contents: Mapped[str] = mapped_column(default="")
    condition: Mapped[BinCondition] = mapped_column(default=BinCondition.GOOD)
    status: Mapped[BinStatus] = mapped_column(default=BinStatus.STORED)
    # When `status` was last set. Null for a bin that has never moved.
    moved_at: Mapped[datetime | None]
    # Both are derived by update_search_columns.
    sort_number: Mapped[str]
    search_text: Mapped[str]

    property: Mapped[Property] = relationship(viewonly=True)

    def describe_change(self) -> Event:
        return Event(type="storageBin", id=self.id, is_team_wide=True)


class BinMovement(FieldRecord):
    """A crew's report that a bin left storage or came back."""

    __tablename__ = "bin_movements"
    __table_args__ = (
        *create_field_constraints(),
        create_reference("bin_id", "storage_bins", "CASCADE"),
        create_enum_check("status", BinStatus),
        create_enum_check("condition", BinCondition),
    )

    bin_id: Mapped[UUID] = mapped_column(index=True)
    status: Mapped[BinStatus]
    # Null if the crew did not report one.
    condition: Mapped[BinCondition | None]
    recorded_at: Mapped[datetime]
