from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from eavelight.core.events import Event
from eavelight.core.models import (
    CentsColumn,
    CompanyRecord,
    Versioned,
    create_company_key,
    create_enum_check,
    create_reference,
)


class LightType(StrEnum):
    C9 = "c9"
    C7 = "c7"
    MINI = "mini"
    ICICLE = "icicle"
    PERMANENT = "permanent"


class InventoryItem(Versioned, CompanyRecord):
    """Something that the company stocks. The inventory package holds its quantities."""

    __tablename__ = "inventory_items"
    __table_args__ = (create_company_key(), Index(None, "company_id", "search_text", "id"))

    name: Mapped[str]
    sku: Mapped[str | None]
    unit: Mapped[str]
    low_stock_qty: Mapped[int | None]
    archived: Mapped[bool] = mapped_column(default=False)
    # The normalized name and SKU; also the sort key.
    search_text: Mapped[str]

    def describe_change(self) -> Event:
        return Event(type="inventory", id=self.id, is_team_wide=True)


class Product(Versioned, CompanyRecord):
    """A price book entry. Line items copy it, so editing or deleting it changes no document."""

    __tablename__ = "products"
    __table_args__ = (
        create_reference("inventory_item_id", "inventory_items"),
        create_enum_check("light_type", LightType),
        Index(None, "company_id", "created_at", "id"),
    )

    name: Mapped[str]
    unit: Mapped[str]
    unit_price: Mapped[CentsColumn]
    # The unit price for a returning client who owns the lights.
    renewal_price: Mapped[CentsColumn | None]
    taxable: Mapped[bool] = mapped_column(default=True)
    light_type: Mapped[LightType | None]
    inventory_item_id: Mapped[UUID | None]

    def describe_change(self) -> Event:
        return Event(type="product", id=self.id)
