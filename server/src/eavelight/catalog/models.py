from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from eavelight.core.events import Event
from eavelight.core.models import CentsColumn, CompanyRecord, Versioned, create_enum_check


class LightType(StrEnum):
    C9 = "c9"
    C7 = "c7"
    MINI = "mini"
    ICICLE = "icicle"
    PERMANENT = "permanent"


class Product(Versioned, CompanyRecord):
    """A price book entry. Line items copy it, so editing or deleting it changes no document."""

    __tablename__ = "products"
    __table_args__ = (
        create_enum_check("light_type", LightType),
        Index(None, "company_id", "created_at", "id"),
    )

    name: Mapped[str]
    unit: Mapped[str]
    unit_price: Mapped[CentsColumn]
    taxable: Mapped[bool] = mapped_column(default=True)
    light_type: Mapped[LightType | None]

    def describe_change(self) -> Event:
        return Event(type="product", id=self.id)
