from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from eavelight.catalog.models import LightType
from eavelight.clients.schemas import ClientSummaryOut, PropertySummaryOut
from eavelight.core.pagination import PageQuery
from eavelight.core.schemas import (
    Cents,
    Line,
    Name,
    Omittable,
    PatchSchema,
    Percent,
    Quantity,
    Schema,
    TaxRate,
    Text,
)
from eavelight.core.season import Season
from eavelight.projects.schemas import ProjectOut

MAX_ITEM_COUNT = 500


class LineItem(Schema):
    description: Name
    qty: Quantity
    unit_price: Cents
    unit: Line = ""
    taxable: bool = True
    optional: bool = False
    selected: bool = Field(default=False, description="Whether an optional line is included.")
    light_type: LightType | None = None
    inventory_item_id: UUID | None = None
    design_id: UUID | None = Field(default=None, description="The design that added this line.")
    has_renewal_price: bool = Field(
        default=False, description="The price already leaves out lights that the client owns."
    )

    @property
    def is_included(self) -> bool:
        return self.selected or not self.optional


class PricedLineItem(LineItem):
    line_total: int


LineItems = Annotated[list[LineItem], Field(max_length=MAX_ITEM_COUNT)]
NewProjectTypeId = Annotated[
    UUID | None, Field(description="Without projectId, starts a new project of this type.")
]
DiscountAmount = Annotated[Cents, Field(description="A fixed discount, in place of discountPct.")]


class DocumentCreate(Schema):
    client_id: UUID
    property_id: UUID | None = None
    project_id: UUID | None = None
    project_type_id: NewProjectTypeId = None
    items: LineItems = Field(default_factory=list)
    tax_rate: TaxRate | None = Field(
        default=None, description="Defaults to the project type's rate, or else the company's."
    )
    deposit_pct: Percent | None = None
    discount_pct: Percent | None = None
    discount_amount: DiscountAmount = 0
    notes: Text = Field(default="", description="Shown to the client.")


class DocumentUpdate(PatchSchema):
    property_id: UUID | None = None
    project_id: UUID | None = None
    project_type_id: NewProjectTypeId = None
    items: Omittable[LineItems] = None
    tax_rate: Omittable[TaxRate] = None
    deposit_pct: Omittable[Percent] = None
    discount_pct: Omittable[Percent] = None
    discount_amount: Omittable[DiscountAmount] = None
    notes: Omittable[Text] = None


class DocumentQuery(PageQuery):
    client_id: UUID | None = None
    opportunity_id: UUID | None = None
    season: Season | None = None
    search: Line = Field(default="", description="A client's details or a document number.")


class DocumentSend(Schema):
    email: bool = Field(default=True, description="False returns the link without emailing it.")


class DocumentNumberOut(Schema):
    id: UUID
    number: int


class DocumentSummaryOut(DocumentNumberOut):
    season: int
    client_id: UUID
    property_id: UUID | None
    project_id: UUID | None
    client: ClientSummaryOut
    property: PropertySummaryOut | None
    project: ProjectOut | None
    total: int
    created_at: datetime
    sent_at: datetime | None


class DocumentPricingOut(Schema):
    items: list[PricedLineItem]
    tax_rate: TaxRate
    deposit_pct: Percent
    discount_pct: Percent
    discount_amount: int
    subtotal: int
    discount: int
    tax: int
    total: int
    deposit: int
    notes: str
