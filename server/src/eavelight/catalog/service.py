from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.catalog.models import InventoryItem, LightType, Product
from eavelight.catalog.schemas import ProductCreate, ProductUpdate
from eavelight.core.errors import InvalidFieldError
from eavelight.core.pagination import PageQuery, RecordPage, paginate
from eavelight.core.records import add_record, apply_changes, lock_record

SORT_KEY = (Product.created_at, Product.id)
# name, unit, unit_price, light_type
STARTER_PRODUCTS = [
    ("C9 roofline lights", "ft", 800, LightType.C9),
    ("C7 roofline lights", "ft", 700, LightType.C7),
    ("Mini lights", "ft", 200, LightType.MINI),
    ("Icicle lights", "ft", 900, LightType.ICICLE),
    ("Permanent lighting", "ft", 2800, LightType.PERMANENT),
    ("Lit wreath, 36 in", "each", 14500, None),
    ("Lit garland", "ft", 1400, None),
    ("Timer and extension cords", "each", 4500, None),
    ("Off-season storage", "season", 7500, None),
]


def list_products(session: Session, query: PageQuery) -> RecordPage[Product]:
    return paginate(session, select(Product), query, SORT_KEY)


def load_price_book(session: Session) -> Sequence[Product]:
    return session.scalars(select(Product).order_by(*SORT_KEY)).all()


def check_inventory_item(session: Session, item_id: UUID | None) -> None:
    if item_id and session.get(InventoryItem, item_id) is None:
        raise InvalidFieldError("inventoryItemId", "Choose one of your inventory items")


def create_product(session: Session, body: ProductCreate) -> Product:
    check_inventory_item(session, body.inventory_item_id)
    return add_record(session, Product(**body.model_dump()))


def create_starter_products(session: Session) -> None:
    for name, unit, unit_price, light_type in STARTER_PRODUCTS:
        body = ProductCreate(name=name, unit=unit, unit_price=unit_price, light_type=light_type)
        create_product(session, body)


def update_product(session: Session, product_id: UUID, body: ProductUpdate) -> Product:
    product = lock_record(session, Product, product_id)
    check_inventory_item(session, body.inventory_item_id)
    apply_changes(product, body.get_changes(), body.version)
    return product


def unlink_products(session: Session, item_id: UUID) -> None:
    for product in session.scalars(select(Product).filter_by(inventory_item_id=item_id)):
        apply_changes(product, {"inventory_item_id": None})
