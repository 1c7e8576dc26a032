"""Gives the demo company items, a warehouse, two trucks and a few weeks of movements."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.accounts.models import User
from eavelight.catalog.models import InventoryItem, Product
from eavelight.core.records import get_record
from eavelight.core.runtime import Runtime
from eavelight.inventory.items import create_item
from eavelight.inventory.ledger import record_receipt, record_transfer, record_usage
from eavelight.inventory.locations import create_location
from eavelight.inventory.models import LocationKind, Movement, MovementKind
from eavelight.inventory.schemas import (
    InventoryItemCreate,
    LocationCreate,
    ReceiptCreate,
    TransferCreate,
    UsageCreate,
)
from eavelight.jobs.models import Job, JobStatus, JobType

# name, sku, unit, low_stock_qty, received quantity, quantity on each truck, linked product
ITEMS = [
    ("C9 socket line, warm white", "C9-WW", "ft", 500, 3000, 500, "C9 roofline lights"),
    ("C7 socket line, warm white", "C7-WW", "ft", 250, 1000, 200, "C7 roofline lights"),
    ("Mini lights, warm white", "MINI-WW", "ft", 400, 2400, 300, "Mini lights"),
    ("Icicle lights, cool white", "ICE-CW", "ft", 150, 120, 30, "Icicle lights"),
    ("Permanent track", "PERM-TRK", "ft", 100, 400, 50, "Permanent lighting"),
    ("Lit wreath, 36 in", "WR-36", "each", 4, 5, 1, "Lit wreath, 36 in"),
    ("Outdoor timer", "TMR-15A", "each", 6, 24, 4, "Timer and extension cords"),
    ("All-in-one clips", "CLIP-AIO", "each", 1000, 6000, 800, None),
    ("SPT-1 lamp cord, green", "SPT1-GRN", "ft", 250, 1500, 250, None),
]
USED_QUANTITIES = {"C9-WW": 140, "CLIP-AIO": 140, "WR-36": 2}
MOVEMENT_AGES = {
    MovementKind.RECEIPT: timedelta(days=45),
    MovementKind.TRANSFER: timedelta(days=40),
}


def load_inventory_items(session: Session) -> None:
    for name, sku, unit, low_stock_qty, _, _, product_name in ITEMS:
        body = InventoryItemCreate(name=name, sku=sku, unit=unit, low_stock_qty=low_stock_qty)
        item = create_item(session, body)
        for product in session.scalars(select(Product).filter_by(name=product_name)):
            product.inventory_item_id = item.id


def load_movements(session: Session, office: User, crew: User) -> None:
    warehouse = create_location(session, LocationCreate(name="Warehouse"))
    trucks = [
        create_location(session, LocationCreate(name=name, kind=LocationKind.TRUCK))
        for name in ("Truck 1", "Truck 2")
    ]
    item_ids = {item.sku: item.id for item in session.scalars(select(InventoryItem))}
    for _, sku, _, _, received_qty, truck_qty, _ in ITEMS:
        item_id = item_ids[sku]
        receipt = ReceiptCreate(item_id=item_id, location_id=warehouse.id, qty=received_qty)
        record_receipt(session, office, receipt)
        for truck in trucks:
            transfer = TransferCreate(
                item_id=item_id,
                from_location_id=warehouse.id,
                to_location_id=truck.id,
                qty=truck_qty,
            )
            record_transfer(session, crew, transfer)

    done_installs = select(Job).filter_by(type=JobType.INSTALL, status=JobStatus.DONE)
    job = session.scalars(
        done_installs.where(Job.crew_ids.contains([crew.id])).order_by(Job.start.desc())
    ).first()
    for sku, qty in USED_QUANTITIES.items():
        usage = UsageCreate(
            id=uuid4(),
            job_id=job.id,
            item_id=item_ids[sku],
            location_id=trucks[0].id,
            qty=qty,
            recorded_at=job.end,
        )
        record_usage(session, crew, usage)


def load_stock(runtime: Runtime, company_id: UUID, office_id: UUID, crew_id: UUID) -> None:
    with runtime.begin(company_id) as session:
        office, crew = (get_record(session, User, user_id) for user_id in (office_id, crew_id))
        load_movements(session, office, crew)
    # Unscoped, because only the table's owner may backdate the ledger.
    with runtime.begin(company_id=None) as session:
        for movement in session.scalars(select(Movement).filter_by(company_id=company_id)):
            movement.at -= MOVEMENT_AGES.get(movement.kind, timedelta())
