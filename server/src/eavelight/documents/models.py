from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from eavelight.clients.models import Client, Property
from eavelight.core.models import CentsColumn, CompanyRecord, Versioned
from eavelight.core.season import SeasonColumn
from eavelight.documents.schemas import LineItem
from eavelight.projects.models import Project


class Document(Versioned, CompanyRecord):
    __abstract__ = True

    number: Mapped[int]
    season: Mapped[SeasonColumn]
    client_id: Mapped[UUID] = mapped_column(index=True)
    property_id: Mapped[UUID | None] = mapped_column(index=True)
    project_id: Mapped[UUID | None] = mapped_column(index=True)
    # PricedLineItem objects. They are always read and written as a whole.
    items: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    tax_rate: Mapped[Decimal]
    tax_note: Mapped[str | None]
    deposit_pct: Mapped[Decimal]
    discount_pct: Mapped[Decimal]
    discount_amount: Mapped[CentsColumn]
    notes: Mapped[str]
    sent_at: Mapped[datetime | None]

    # Derived by set_items.
    subtotal: Mapped[CentsColumn]
    discount: Mapped[CentsColumn]
    tax: Mapped[CentsColumn]
    total: Mapped[CentsColumn]
    deposit: Mapped[CentsColumn]

    @declared_attr
    def client(cls) -> Mapped[Client]:
        return relationship(viewonly=True)

    @declared_attr
    def property(cls) -> Mapped[Property | None]:
        return relationship(viewonly=True)

    @declared_attr
    def project(cls) -> Mapped[Project | None]:
        return relationship(viewonly=True)

    def get_line_items(self) -> list[LineItem]:
        return [LineItem.model_validate(item) for item in self.items]
