from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from eavelight.companies.lighting import INITIAL_LIGHTING_DEFAULTS
from eavelight.core.events import Event
from eavelight.core.models import Record, Versioned
from eavelight.media.models import Media

DEFAULT_TERMS = (
    "The price covers installation, service during the season and, for seasonal lighting, "
    "takedown. The deposit reserves your installation date, and the balance is due once the "
    "lights are up. Dates may move for weather."
)


class Company(Versioned, Record):
    __tablename__ = "companies"
    __table_args__ = (
        ForeignKeyConstraint(["id", "logo_id"], ["media.company_id", "media.id"], use_alter=True),
    )

    name: Mapped[str]
    time_zone: Mapped[str]
    currency: Mapped[str] = mapped_column(default="USD")
    email: Mapped[str | None]
    phone: Mapped[str | None]
    address: Mapped[str] = mapped_column(default="")
    logo_id: Mapped[UUID | None]
    review_url: Mapped[str | None]
    default_tax_rate: Mapped[Decimal] = mapped_column(default=Decimal(0))
    default_deposit_pct: Mapped[Decimal] = mapped_column(default=Decimal(50))
    invoice_due_days: Mapped[int] = mapped_column(default=30)
    terms: Mapped[str] = mapped_column(default=DEFAULT_TERMS)
    payment_instructions: Mapped[str] = mapped_column(default="")
    project_numbers_beta: Mapped[bool] = mapped_column(default=False)
    send_visit_emails: Mapped[bool] = mapped_column(default=True)
    # Minutes of one installer's work.
    install_minutes_per_foot: Mapped[Decimal] = mapped_column(default=Decimal(2))
    takedown_labour_pct: Mapped[Decimal] = mapped_column(default=Decimal(25))
    # A serialized LightingDefaults.
    lighting_defaults: Mapped[dict[str, Any]] = mapped_column(
        JSONB, default=lambda: INITIAL_LIGHTING_DEFAULTS.model_dump(mode="json")
    )
    # Drive time is straight-line distance times `road_factor`, at `drive_speed_mph`.
    road_factor: Mapped[Decimal] = mapped_column(default=Decimal("1.4"))
    drive_speed_mph: Mapped[int] = mapped_column(default=28)

    logo: Mapped[Media | None] = relationship(
        primaryjoin="foreign(Company.logo_id) == Media.id", viewonly=True
    )

    def describe_change(self) -> Event:
        return Event(type="company", id=self.id, is_company_wide=True)
