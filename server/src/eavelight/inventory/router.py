from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from eavelight.accounts.access import Admin, Office, TeamMember
from eavelight.catalog.models import InventoryItem
from eavelight.core.idempotency import Idempotency
from eavelight.core.pagination import Page, PageQuery
from eavelight.core.records import get_record
from eavelight.inventory import crew_stock, demand, history, items, ledger, locations
from eavelight.inventory.models import Location, Movement
from eavelight.inventory.schemas import (
    AdjustmentCreate,
    CrewStockOut,
    DemandOut,
    InventoryItemCreate,
    InventoryItemOut,
    InventoryItemQuery,
    InventoryItemUpdate,
    LocationCreate,
    LocationOut,
    LocationUpdate,
    MovementOut,
    MovementQuery,
    ReceiptCreate,
    TransferCreate,
    UsageCreate,
)

router = APIRouter(prefix="/inventory", tags=["inventory"])


@router.get("/items")
def list_inventory_items(
    context: TeamMember, query: Annotated[InventoryItemQuery, Query()]
) -> Page[InventoryItemOut]:
    return Page[InventoryItemOut].model_validate(items.list_items(context.session, query))


@router.post("/items", status_code=201)
def create_inventory_item(
    context: Office, body: InventoryItemCreate, idempotency: Idempotency
) -> InventoryItemOut:
    session = context.session
    item = idempotency.create_once(session, InventoryItem, lambda: items.create_item(session, body))
    return items.describe_items(session, [item])[0]


@router.get("/items/{id}")
def get_inventory_item(context: TeamMember, id: UUID) -> InventoryItemOut:
    item = get_record(context.session, InventoryItem, id)
    return items.describe_items(context.session, [item])[0]


@router.patch("/items/{id}")
def update_inventory_item(context: Office, id: UUID, body: InventoryItemUpdate) -> InventoryItemOut:
    item = items.update_item(context.session, id, body)
    return items.describe_items(context.session, [item])[0]


@router.delete("/items/{id}", status_code=204)
def archive_inventory_item(context: Office, id: UUID) -> None:
    """Hide an item that has no stock. Its movements stay in the history."""
    items.archive_item(context.session, id)


@router.get("/locations")
def list_locations(context: TeamMember, query: Annotated[PageQuery, Query()]) -> Page[LocationOut]:
    return Page[LocationOut].model_validate(locations.list_locations(context.session, query))


@router.post("/locations", status_code=201)
def create_location(context: Office, body: LocationCreate, idempotency: Idempotency) -> LocationOut:
    session = context.session
    return LocationOut.model_validate(
        idempotency.create_once(session, Location, lambda: locations.create_location(session, body))
    )


@router.patch("/locations/{id}")
def update_location(context: Office, id: UUID, body: LocationUpdate) -> LocationOut:
    return LocationOut.model_validate(locations.update_location(context.session, id, body))


@router.delete("/locations/{id}", status_code=204)
def archive_location(context: Office, id: UUID) -> None:
    """Hide a location that has no stock. Its movements stay in the history."""
    locations.archive_location(context.session, id)


@router.post("/receipts", status_code=201)
def record_receipt(context: Office, body: ReceiptCreate, idempotency: Idempotency) -> MovementOut:
    session = context.session
    movement = idempotency.create_once(
        session, Movement, lambda: ledger.record_receipt(session, context.user, body)
    )
    return MovementOut.model_validate(movement)


@router.post("/transfers", status_code=201)
def record_transfer(
    context: TeamMember, body: TransferCreate, idempotency: Idempotency
) -> MovementOut:
    session = context.session
    movement = idempotency.create_once(
        session, Movement, lambda: ledger.record_transfer(session, context.user, body)
    )
    return MovementOut.model_validate(movement)


@router.post("/adjustments", status_code=201)
def record_adjustment(
    context: Office, body: AdjustmentCreate, idempotency: Idempotency
) -> MovementOut:
    session = context.session
    movement = idempotency.create_once(
        session, Movement, lambda: ledger.record_adjustment(session, context.user, body)
    )
    return MovementOut.model_validate(movement)


@router.post("/usages", status_code=201)
def record_usage(context: TeamMember, body: UsageCreate) -> MovementOut:
    """Log materials used on a job. A shortfall takes the stock to zero and goes to review."""
    movement = ledger.record_usage(context.session, context.user, body)
    return history.describe_movement(movement, context.user)


@router.get("/movements")
def list_movements(
    context: TeamMember, query: Annotated[MovementQuery, Query()]
) -> Page[MovementOut]:
    """List the ledger, newest first."""
    page = history.list_movements(context.session, context.user, query)
    return Page[MovementOut].model_validate(page)


@router.post("/movements/{id}/review")
def review_movement(context: Admin, id: UUID) -> MovementOut:
    return MovementOut.model_validate(history.mark_reviewed(context.session, id))


@router.get("/demand")
def get_inventory_demand(context: Office) -> DemandOut:
    """Return what the open installs of approved estimates still need."""
    return DemandOut(items=demand.calculate_demand(context.session))


@router.get("/crew-stock")
def get_crew_stock(context: TeamMember) -> CrewStockOut:
    """Return the items, locations and usages that the caller's device keeps for offline use."""
    return crew_stock.build_crew_stock(context.session, context.user)
