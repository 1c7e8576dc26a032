"""Derives a renewal's line items from last season's."""

from collections.abc import Sequence
from decimal import Decimal

from eavelight.catalog.models import Product
from eavelight.core.money import MAX_CENTS, calculate_percentage
from eavelight.documents.schemas import LineItem

IMPORTED_DESCRIPTION = "Holiday lighting, as last season"


def create_imported_item(price: int) -> LineItem:
    return LineItem(description=IMPORTED_DESCRIPTION, qty=Decimal(1), unit_price=price)


def find_product(item: LineItem, products: Sequence[Product]) -> Product | None:
    """Return the product that `item` was most likely copied from, since it stores no id of it."""
    products_in_unit = [product for product in products if product.unit == item.unit]
    named = (product for product in products_in_unit if product.name == item.description)
    same_type = (
        product
        for product in products_in_unit
        if item.light_type and product.light_type == item.light_type
    )
    return next(named, None) or next(same_type, None)


def apply_renewal_price(item: LineItem, products: Sequence[Product]) -> LineItem:
    """Price a line that the client bought at its product's renewal price, unless that is higher."""
    if item.has_renewal_price or not item.is_included:
        return item
    product = find_product(item, products)
    if product is None or product.renewal_price is None:
        return item
    unit_price = min(item.unit_price, product.renewal_price)
    return item.model_copy(update={"unit_price": unit_price, "has_renewal_price": True})


def unlink_stock(item: LineItem) -> LineItem:
    """A line that was installed last season reuses its materials, so it needs none from stock."""
    return item.model_copy(update={"inventory_item_id": None}) if item.is_included else item


def apply_price_change(item: LineItem, price_change_pct: Decimal) -> LineItem:
    unit_price = calculate_percentage(item.unit_price, 100 + price_change_pct)
    return item.model_copy(update={"unit_price": min(unit_price, MAX_CENTS)})


def is_charged_for_lights(item: LineItem) -> bool:
    return item.is_included and item.light_type is not None and not item.has_renewal_price
