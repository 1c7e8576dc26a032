from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from eavelight.core.pagination import PageQuery
from eavelight.core.schemas import Blankable, Line, Name, Omittable, PatchSchema, Schema
from eavelight.fieldwork.schemas import JobEventCreate, WorkerOut
from eavelight.inventory.models import LocationKind, MovementKind

MAX_QTY = 1_000_000

MovedQty = Annotated[int, Field(strict=True, gt=0, le=MAX_QTY)]
CountedQty = Annotated[int, Field(strict=True, ge=0, le=MAX_QTY)]


class LocationCreate(Schema):
    name: Name
    kind: LocationKind = LocationKind.WAREHOUSE


class LocationUpdate(PatchSchema):
    name: Omittable[Name] = None
    kind: Omittable[LocationKind] = None


class LocationOut(LocationCreate):
    id: UUID
    version: int


class InventoryItemCreate(Schema):
    name: Name
    sku: Blankable[Line] = None
    unit: Name = "each"
    low_stock_qty: CountedQty | None = Field(
        default=None, description="The item is low when this many or fewer are on hand."
    )


class InventoryItemUpdate(PatchSchema):
    name: Omittable[Name] = None
    sku: Blankable[Line] = None
    unit: Omittable[Name] = None
    low_stock_qty: CountedQty | None = None


class InventoryItemQuery(PageQuery):
    search: Line = Field(default="", description="Part of a name or an SKU.")
    low_stock: bool = False
    location_id: UUID | None = Field(default=None, description="Only the items in stock there.")


class InventoryItemSummaryOut(Schema):
    id: UUID
    name: str
    sku: str | None
    unit: str


class StockOut(Schema):
    location_id: UUID
    location: LocationOut
    qty: int


class InventoryItemOut(InventoryItemSummaryOut):
    version: int
    archived: bool
    low_stock_qty: int | None
    on_hand: int
    is_low: bool
    stock: list[StockOut]


class MovementCreate(Schema):
    item_id: UUID
    note: Line = ""


class ReceiptCreate(MovementCreate):
    location_id: UUID
    qty: MovedQty


class TransferCreate(MovementCreate):
    from_location_id: UUID
    to_location_id: UUID
    qty: MovedQty


class AdjustmentCreate(MovementCreate):
    location_id: UUID
    qty: CountedQty = Field(description="The quantity that was counted at the location.")


class UsageCreate(MovementCreate, JobEventCreate):
    location_id: UUID
    qty: MovedQty


class MovementQuery(PageQuery):
    item_id: UUID | None = None
    job_id: UUID | None = None
    needs_review: bool | None = None


class MovementClientOut(Schema):
    name: str


class MovementJobOut(Schema):
    id: UUID
    client: MovementClientOut
    start: datetime | None


class MovementOut(Schema):
    id: UUID
    kind: MovementKind
    item_id: UUID
    item: InventoryItemSummaryOut
    from_location_id: UUID | None
    from_location: LocationOut | None
    to_location_id: UUID | None
    to_location: LocationOut | None
    qty: int
    shortfall_qty: int
    is_job_changed: bool
    needs_review: bool
    user: WorkerOut
    job: MovementJobOut | None = Field(description="Null for crew members who are not on the job.")
    note: str
    at: datetime


class JobDemandOut(Schema):
    job: MovementJobOut
    qty: int


class ItemDemandOut(InventoryItemSummaryOut):
    needed_qty: int
    on_hand: int
    missing_qty: int
    jobs: list[JobDemandOut]


class DemandOut(Schema):
    items: list[ItemDemandOut]


class CrewStockOut(Schema):
    items: list[InventoryItemOut]
    locations: list[LocationOut]
    usages: list[MovementOut] = Field(description="On the caller's scheduled jobs, oldest first.")
