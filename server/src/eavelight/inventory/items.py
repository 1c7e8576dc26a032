from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, exists, func, select
from sqlalchemy.orm import Session, contains_eager

from eavelight.catalog.models import InventoryItem
from eavelight.catalog.service import unlink_products
from eavelight.core.errors import ConflictError, InvalidFieldError
from eavelight.core.pagination import RecordPage, paginate
from eavelight.core.records import add_record, apply_changes, lock_record
from eavelight.core.search import match_search, normalize_text
from eavelight.inventory.models import Location, Stock
from eavelight.inventory.schemas import (
    InventoryItemCreate,
    InventoryItemOut,
    InventoryItemQuery,
    InventoryItemUpdate,
    StockOut,
)

ON_HAND = (
    select(func.coalesce(func.sum(Stock.qty), 0))
    .where(Stock.item_id == InventoryItem.id)
    .scalar_subquery()
)
IS_LOW = and_(InventoryItem.low_stock_qty >= ON_HAND, ~InventoryItem.archived)


def describe_item(item: InventoryItem, stock: list[StockOut]) -> InventoryItemOut:
    on_hand = sum(entry.qty for entry in stock)
    return InventoryItemOut(
        id=item.id,
        name=item.name,
        sku=item.sku,
        unit=item.unit,
        version=item.version,
        archived=item.archived,
        low_stock_qty=item.low_stock_qty,
        on_hand=on_hand,
        is_low=item.low_stock_qty is not None and on_hand <= item.low_stock_qty,
        stock=stock,
    )


def describe_items(session: Session, items: Sequence[InventoryItem]) -> list[InventoryItemOut]:
    """Add each item's stock, with one query for all of them."""
    statement = (
        select(Stock)
        .join(Stock.location)
        .options(contains_eager(Stock.location))
        .where(Stock.item_id.in_([item.id for item in items]), ~Location.archived)
        .order_by(Location.created_at)
    )
    stock_by_item_id = defaultdict(list)
    for stock in session.scalars(statement):
        stock_by_item_id[stock.item_id].append(StockOut.model_validate(stock))
    return [describe_item(item, stock_by_item_id[item.id]) for item in items]


def list_items(session: Session, query: InventoryItemQuery) -> RecordPage[InventoryItemOut]:
    statement = select(InventoryItem).where(
        ~InventoryItem.archived, match_search(InventoryItem.search_text, query.search)
    )
    if query.low_stock:
        statement = statement.where(IS_LOW)
    if query.location_id:
        stocked_ids = select(Stock.item_id).filter_by(location_id=query.location_id)
        statement = statement.where(InventoryItem.id.in_(stocked_ids.where(Stock.qty > 0)))
    page = paginate(session, statement, query, [InventoryItem.search_text, InventoryItem.id])
    return RecordPage(describe_items(session, page.items), page.next_cursor)


def check_sku_is_free(session: Session, sku: str | None, item_id: UUID | None = None) -> None:
    if sku is None:
        return
    owner_name = session.scalar(
        select(InventoryItem.name).where(
            func.lower(InventoryItem.sku) == sku.lower(),
            InventoryItem.id != item_id,
            ~InventoryItem.archived,
        )
    )
    if owner_name:
        raise InvalidFieldError("sku", f"{owner_name} already has this SKU")


def refresh_search_text(item: InventoryItem) -> None:
    item.search_text = normalize_text(f"{item.name} {item.sku or ''}")


def create_item(session: Session, body: InventoryItemCreate) -> InventoryItem:
    check_sku_is_free(session, body.sku)
    item = InventoryItem(**body.model_dump())
    refresh_search_text(item)
    return add_record(session, item)


def update_item(session: Session, item_id: UUID, body: InventoryItemUpdate) -> InventoryItem:
    item = lock_record(session, InventoryItem, item_id)
    check_sku_is_free(session, body.sku, item_id)
    apply_changes(item, body.get_changes(), body.version)
    refresh_search_text(item)
    return item


def archive_item(session: Session, item_id: UUID) -> None:
    item = lock_record(session, InventoryItem, item_id)
    if session.scalar(select(exists().where(Stock.item_id == item_id, Stock.qty > 0))):
        raise ConflictError(
            f"{item.name} is still in stock. Count it to 0 first.", code="has_stock"
        )
    apply_changes(item, {"archived": True})
    unlink_products(session, item_id)
