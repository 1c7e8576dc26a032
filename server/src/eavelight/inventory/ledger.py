"""Writes to the stock ledger.

Every write locks its item's row, not the stock rows, so the movements of one item run one after
another and transfers in opposite directions cannot deadlock. A usage locks its job first.
"""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.accounts.models import User
from eavelight.catalog.models import InventoryItem
from eavelight.core.clock import get_now
from eavelight.core.errors import InvalidFieldError
from eavelight.core.records import add_record, get_record, lock_record
from eavelight.fieldwork.intake import create_id_conflict_error, find_job_change, lock_worked_job
from eavelight.inventory.locations import lock_active_location
from eavelight.inventory.models import Location, Movement, MovementKind, Stock
from eavelight.inventory.schemas import AdjustmentCreate, ReceiptCreate, TransferCreate, UsageCreate


def lock_active_item(session: Session, item_id: UUID) -> InventoryItem:
    item = lock_record(session, InventoryItem, item_id)
    if item.archived:
        raise InvalidFieldError("itemId", "This item was removed. Choose another.")
    return item


def get_or_create_stock(session: Session, item_id: UUID, location_id: UUID) -> Stock:
    stock = session.scalar(select(Stock).filter_by(item_id=item_id, location_id=location_id))
    return stock or add_record(session, Stock(item_id=item_id, location_id=location_id))


def append_movement(session: Session, movement: Movement) -> Movement:
    """Insert `movement` and apply it to the stock. The caller holds the lock on its item."""
    item_id = movement.item_id
    if movement.from_location_id:
        get_or_create_stock(session, item_id, movement.from_location_id).qty -= movement.qty
    if movement.to_location_id:
        get_or_create_stock(session, item_id, movement.to_location_id).qty += movement.qty
    return add_record(session, movement)


def record_receipt(session: Session, user: User, body: ReceiptCreate) -> Movement:
    lock_active_item(session, body.item_id)
    location = lock_active_location(session, body.location_id, "locationId")
    movement = Movement(
        kind=MovementKind.RECEIPT,
        item_id=body.item_id,
        to_location_id=location.id,
        qty=body.qty,
        user_id=user.id,
        note=body.note,
    )
    return append_movement(session, movement)


def record_transfer(session: Session, user: User, body: TransferCreate) -> Movement:
    if body.from_location_id == body.to_location_id:
        raise InvalidFieldError("toLocationId", "Choose two different locations")
    lock_active_item(session, body.item_id)
    source = lock_active_location(session, body.from_location_id, "fromLocationId")
    lock_active_location(session, body.to_location_id, "toLocationId")
    available_qty = get_or_create_stock(session, body.item_id, source.id).qty
    if body.qty > available_qty:
        message = f"Not enough stock. {source.name} has {available_qty:,}."
        raise InvalidFieldError("qty", message, code="insufficient_stock")
    movement = Movement(kind=MovementKind.TRANSFER, user_id=user.id, **body.model_dump())
    return append_movement(session, movement)


def record_adjustment(session: Session, user: User, body: AdjustmentCreate) -> Movement:
    """Record the difference between the counted `body.qty` and the stock, which may be zero."""
    lock_active_item(session, body.item_id)
    location = lock_active_location(session, body.location_id, "locationId")
    difference = body.qty - get_or_create_stock(session, body.item_id, location.id).qty
    movement = Movement(
        kind=MovementKind.ADJUSTMENT,
        item_id=body.item_id,
        from_location_id=location.id if difference < 0 else None,
        to_location_id=location.id if difference >= 0 else None,
        qty=abs(difference),
        user_id=user.id,
        note=body.note,
    )
    return append_movement(session, movement)


def record_usage(session: Session, user: User, body: UsageCreate) -> Movement:
    """Record materials used on a job.

    A usage may have waited offline, so it is accepted whatever has changed since. A shortfall
    takes the stock to zero; that, or a change to the job, goes to admin review.
    """
    job = lock_worked_job(session, user, body.job_id)
    lock_record(session, InventoryItem, body.item_id)
    if earlier := session.get(Movement, body.id):
        if (earlier.user_id, earlier.job_id) != (user.id, body.job_id):
            raise create_id_conflict_error()
        return earlier

    location = get_record(session, Location, body.location_id)
    taken_qty = min(body.qty, get_or_create_stock(session, body.item_id, location.id).qty)
    is_job_changed = find_job_change(job, user, body) is not None
    movement = Movement(
        id=body.id,
        kind=MovementKind.USAGE,
        item_id=body.item_id,
        from_location_id=location.id,
        qty=taken_qty,
        user_id=user.id,
        note=body.note,
        at=min(body.recorded_at, get_now()),
        job_id=job.id,
        shortfall_qty=body.qty - taken_qty,
        is_job_changed=is_job_changed,
        needs_review=is_job_changed or taken_qty < body.qty,
    )
    return append_movement(session, movement)
