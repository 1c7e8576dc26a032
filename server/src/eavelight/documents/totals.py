from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from eavelight.core.money import calculate_percentage, round_cents
from eavelight.documents.schemas import LineItem


@dataclass(frozen=True)
class Totals:
    subtotal: int
    discount: int
    tax: int
    total: int
    deposit: int


def calculate_line_total(item: LineItem) -> int:
    return round_cents(item.qty * item.unit_price)


def calculate_totals(
    items: Sequence[LineItem],
    *,
    tax_rate: Decimal,
    deposit_pct: Decimal,
    discount_pct: Decimal,
    discount_amount: int = 0,
) -> Totals:
    included = [item for item in items if item.is_included]
    subtotal = sum(calculate_line_total(item) for item in included)
    taxable_subtotal = sum(calculate_line_total(item) for item in included if item.taxable)
    discount = min(discount_amount, subtotal) or calculate_percentage(subtotal, discount_pct)
    # The discount is shared between taxable and non-taxable lines in proportion to their sums.
    taxable_discount = round_cents(Decimal(discount * taxable_subtotal) / (subtotal or 1))
    tax = calculate_percentage(taxable_subtotal - taxable_discount, tax_rate)
    total = subtotal - discount + tax
    return Totals(subtotal, discount, tax, total, calculate_percentage(total, deposit_pct))
