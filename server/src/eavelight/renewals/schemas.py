from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from eavelight.clients.schemas import ClientSummaryOut, PropertySummaryOut
from eavelight.core.schemas import (
    AS_JSON_NUMBER,
    NUMBER_SCHEMA,
    CalendarDate,
    Percent,
    Schema,
    Text,
)
from eavelight.core.season import Season
from eavelight.documents.schemas import DocumentPricingOut
from eavelight.estimates.models import Ownership

MAX_HOME_COUNT = 2_000

PriceChange = Annotated[
    Decimal, Field(ge=-50, le=100, decimal_places=4), AS_JSON_NUMBER, NUMBER_SCHEMA
]


class RenewalTerms(Schema):
    season: Season
    price_change_pct: PriceChange = Decimal(0)
    discount_pct: Percent = Field(default=Decimal(0), description="The early-booking discount.")
    discount_deadline: CalendarDate | None = Field(
        default=None, description="The last day on which signing earns the discount."
    )


class RenewalOfferOut(Schema):
    id: UUID = Field(description="The home: a property's id, or the client's without one.")
    client: ClientSummaryOut
    property: PropertySummaryOut | None
    is_imported: bool
    previous_total: int = Field(description="Last season's total, or the imported price.")
    ownership: Ownership
    lacks_renewal_price: bool = Field(
        description="The client owns lights whose product has no renewal price."
    )
    pricing: DocumentPricingOut


class RenewalPreviewOut(Schema):
    offers: list[RenewalOfferOut] = Field(max_length=MAX_HOME_COUNT)
    overflow_count: int = Field(description="Further homes, listed once these have been sent.")
    inactive_count: int
    estimated_count: int = Field(description="Homes that already have an estimate in the season.")


class RenewalHome(Schema):
    id: UUID
    expected_total: int | None = Field(
        default=None, description="The previewed total. A different one now gets 409."
    )


class RenewalCreate(RenewalTerms):
    homes: list[RenewalHome] = Field(min_length=1, max_length=MAX_HOME_COUNT)
    notes: Text = Field(default="", description="Shown on each proposal and in its email.")


class RenewalBatchOut(Schema):
    season: int
    created_count: int
    emailed_count: int
    skipped_count: int = Field(description="Requested homes that cannot be renewed, or were.")
    total: int


class ReminderQuery(Schema):
    season: Season


class RemindersOut(Schema):
    reminder_count: int
