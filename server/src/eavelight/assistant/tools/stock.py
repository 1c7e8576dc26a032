from pydantic import Field

from eavelight.assistant.access import ToolContext
from eavelight.assistant.schemas import LinkOut, LinkTarget, SectionOut
from eavelight.assistant.tools.base import (
    MAX_RECORD_COUNT,
    ToolArguments,
    ToolResult,
    describe_truncation,
    format_count,
    join_details,
)
from eavelight.core.errors import NotFoundError
from eavelight.core.schemas import Line
from eavelight.inventory.items import list_items
from eavelight.inventory.schemas import InventoryItemOut, InventoryItemQuery


class StockArguments(ToolArguments):
    item: Line = Field(default="", description="Words of an item's name or SKU, in the singular.")
    low_only: bool = False


def describe_item(item: InventoryItemOut) -> str:
    unit = "" if item.unit == "each" else f" {item.unit}"
    locations = (f"{stock.qty:,} at {stock.location.name}" for stock in item.stock if stock.qty)
    warning = "running low" if item.is_low else None
    return join_details(f"{item.name}: {item.on_hand:,}{unit} on hand", *locations, warning)


def get_stock(context: ToolContext, arguments: StockArguments) -> ToolResult:
    query = InventoryItemQuery(
        search=arguments.item, low_stock=arguments.low_only, limit=MAX_RECORD_COUNT
    )
    page = list_items(context.session, query)
    matching = f" matching “{arguments.item}”" if arguments.item else ""
    if not page.items and arguments.low_only:
        return ToolResult(SectionOut(summary=f"Nothing{matching} is low in stock."))
    if not page.items:
        raise NotFoundError(f"There are no inventory items{matching}.")

    amount = "many items" if page.next_cursor else format_count(len(page.items), "item")
    summary = (
        f"You have {amount}{matching} {'low in stock' if arguments.low_only else 'in inventory'}."
    )
    section = SectionOut(
        summary=summary + describe_truncation(page.next_cursor is not None),
        items=page.items,
        link=LinkOut(target=LinkTarget.LOW_STOCK if arguments.low_only else LinkTarget.INVENTORY),
    )
    return ToolResult(section, [describe_item(item) for item in page.items])
