"""Prices an estimate from the price book and saved measurements, without saving it."""

from collections.abc import Sequence
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlalchemy.orm import Session

from eavelight.assistant.access import ToolContext
from eavelight.assistant.schemas import DraftEstimateOut, SectionOut
from eavelight.assistant.tools.base import (
    ClarificationNeededError,
    Option,
    ToolArguments,
    ToolResult,
)
from eavelight.assistant.tools.client_lookup import ClientArguments, require_client
from eavelight.catalog.models import Product
from eavelight.catalog.service import load_price_book
from eavelight.clients.schemas import ClientOut, PropertySummaryOut
from eavelight.companies.service import get_company
from eavelight.core.errors import NotFoundError
from eavelight.core.money import format_currency, format_percent, round_cents
from eavelight.core.schemas import AS_JSON_NUMBER, NUMBER_SCHEMA, Line, Quantity
from eavelight.core.search import split_words
from eavelight.documents.schemas import DocumentCreate, LineItem, PricedLineItem
from eavelight.documents.service import build_document
from eavelight.estimates.models import Estimate
from eavelight.measurements.schemas import MeasurementQuery
from eavelight.measurements.service import list_measurements

MAX_ITEM_COUNT = 12

Dollars = Annotated[
    Decimal, Field(ge=0, le=1_000_000, decimal_places=2), AS_JSON_NUMBER, NUMBER_SCHEMA
]


class DraftItem(ToolArguments):
    product: str = Field(
        max_length=100, description="Words of a price book product, such as C9 or wreath."
    )
    qty: Quantity | None = Field(
        default=None, description="Only if the user stated it. Feet default to the measurement."
    )
    unit_price_dollars: Dollars | None = Field(
        default=None, description="Only if the user stated it. Defaults to the price book."
    )


class DraftArguments(ClientArguments):
    address: Line | None = Field(default=None, description="If the client has several properties.")
    property_id: UUID | None = Field(default=None, description="Only an id from an earlier result.")
    items: list[DraftItem] = Field(
        default_factory=list,
        max_length=MAX_ITEM_COUNT,
        description="Defaults to C9 lights on the measured roofline.",
    )


def split_stems(text: str) -> set[str]:
    return {word.removesuffix("s") for word in split_words(text)}


def choose_property(client: ClientOut, arguments: DraftArguments) -> PropertySummaryOut | None:
    stems = split_stems(arguments.address or "")
    matches = [
        property_ for property_ in client.properties if property_.id == arguments.property_id
    ] or [property_ for property_ in client.properties if stems <= split_stems(property_.address)]
    if len(matches) == 1 or not client.properties:
        return next(iter(matches), None)
    options = [
        Option(
            property_.address,
            client.name,
            {"client_id": str(client.id), "property_id": str(property_.id)},
        )
        for property_ in matches or client.properties
    ]
    raise ClarificationNeededError(f"Which of {client.name}'s properties is it for?", options)


def find_product(products: Sequence[Product], name: str) -> Product:
    """Return the first product that has every word of `name` in its name or light type."""
    stems = split_stems(name)
    for product in products:
        if stems and stems <= split_stems(f"{product.name} {product.light_type or ''}"):
            return product
    raise NotFoundError(f"Your price book has nothing matching “{name}”.")


def get_default_qty(
    session: Session, product: Product, property_: PropertySummaryOut | None
) -> Decimal:
    if product.unit != "ft":
        return Decimal(1)
    if property_ and product.light_type:
        query = MeasurementQuery(property_id=property_.id, limit=1)
        for measurement in list_measurements(session, query).items:
            if measurement.total_feet > 0:
                return Decimal(f"{measurement.total_feet:.2f}")
    raise ClarificationNeededError(
        f"I have no saved measurement for that. How many feet of {product.name}?"
    )


def build_line_items(
    session: Session, items: Sequence[DraftItem], property_: PropertySummaryOut | None
) -> list[LineItem]:
    products = load_price_book(session)
    line_items = []
    for item in items:
        product = find_product(products, item.product)
        dollars = item.unit_price_dollars
        line_items.append(
            LineItem(
                description=product.name,
                qty=item.qty or get_default_qty(session, product, property_),
                unit=product.unit,
                unit_price=product.unit_price if dollars is None else round_cents(dollars * 100),
                taxable=product.taxable,
                light_type=product.light_type,
                inventory_item_id=product.inventory_item_id,
            )
        )
    return line_items


def describe_line_item(item: PricedLineItem) -> str:
    unit = "" if item.unit == "each" else f" {item.unit}"
    price = f"{item.qty.normalize():,f}{unit} at {format_currency(item.unit_price)}"
    return f"{item.description}, {price}: {format_currency(item.line_total)}"


def draft_estimate(context: ToolContext, arguments: DraftArguments) -> ToolResult:
    session = context.session
    client = require_client(session, arguments)
    property_ = choose_property(client, arguments)
    body = DocumentCreate(
        client_id=client.id,
        property_id=property_.id if property_ else None,
        items=build_line_items(session, arguments.items or [DraftItem(product="C9")], property_),
    )
    estimate = build_document(session, Estimate, body, get_company(session).default_deposit_pct)
    # The estimate is not in the session, so it cannot load these relationships itself.
    estimate.client, estimate.property = client, property_
    draft = DraftEstimateOut.model_validate(estimate)
    summary = (
        f"Here's a draft for {client.name}, at {format_currency(draft.total)}. "
        "Nothing is saved until you save it."
    )
    tax_line = f"Tax at {format_percent(draft.tax_rate)}: {format_currency(draft.tax)}"
    lines = [*map(describe_line_item, draft.items), tax_line]
    return ToolResult(SectionOut(summary=summary, draft_estimate=draft), lines)
