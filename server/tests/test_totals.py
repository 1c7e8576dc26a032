import json
from dataclasses import asdict
from decimal import Decimal
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from eavelight.documents.schemas import LineItem
from eavelight.documents.totals import calculate_totals
from tests.support.records import create_estimate, create_item

CASES = json.loads((Path(__file__).parents[2] / "test-data" / "totals_cases.json").read_text())

line_items = st.builds(
    LineItem,
    description=st.just("Item"),
    qty=st.decimals("0.01", "5000", places=2),
    unit_price=st.integers(0, 500_000),
    taxable=st.booleans(),
    optional=st.booleans(),
    selected=st.booleans(),
)
item_lists = st.lists(line_items, max_size=8)
rates = st.fixed_dictionaries(
    {
        "tax_rate": st.decimals(0, 25, places=4),
        "deposit_pct": st.decimals(0, 100, places=2),
        "discount_pct": st.decimals(0, 100, places=2),
    }
)


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_estimate_matches_the_shared_case(admin, case):
    estimate = create_estimate(
        admin,
        items=[create_item(**item) for item in case["items"]],
        taxRate=case["taxRate"],
        depositPct=case["depositPct"],
        discountPct=case["discountPct"],
    )

    assert {name: estimate[name] for name in case["expected"]} == case["expected"]


@given(item_lists, rates)
def test_no_amount_is_negative(items, rates):
    assert min(asdict(calculate_totals(items, **rates)).values()) >= 0


@given(item_lists, rates)
def test_deposit_never_exceeds_the_total(items, rates):
    totals = calculate_totals(items, **rates)

    assert totals.deposit <= totals.total


@given(item_lists, rates)
def test_item_order_does_not_change_the_totals(items, rates):
    assert calculate_totals(items, **rates) == calculate_totals(items[::-1], **rates)


@given(item_lists, line_items, rates)
def test_unselected_extra_does_not_change_the_totals(items, item, rates):
    extra = item.model_copy(update={"optional": True, "selected": False})

    assert calculate_totals([*items, extra], **rates) == calculate_totals(items, **rates)


@given(item_lists, st.integers(1, 10**10))
def test_fixed_discount_stops_at_the_subtotal(items, discount_amount):
    totals = calculate_totals(
        items,
        tax_rate=Decimal(7),
        deposit_pct=Decimal(0),
        discount_pct=Decimal(0),
        discount_amount=discount_amount,
    )

    assert totals.discount == min(discount_amount, totals.subtotal)
