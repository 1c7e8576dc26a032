"""Properties of a renewal's money, for any line items and terms."""

from datetime import date
from decimal import Decimal
from fractions import Fraction
from uuid import uuid4

from hypothesis import given
from hypothesis import strategies as st

from eavelight.catalog.models import LightType, Product
from eavelight.clients.models import Client
from eavelight.companies.models import Company
from eavelight.documents.schemas import LineItem
from eavelight.documents.service import set_items
from eavelight.estimates.models import Estimate, Ownership
from eavelight.renewals.offers import Home, build_offer
from eavelight.renewals.schemas import RenewalTerms

COMPANY = Company(default_tax_rate=Decimal(0), default_deposit_pct=Decimal(50))

prices = st.integers(0, 500_000)
price_changes = st.decimals(-50, 100, places=2)
discounts = st.decimals(0, 100, places=2)
line_items = st.builds(
    lambda **fields: LineItem(**fields),
    description=st.just("Roofline"),
    unit=st.just("ft"),
    light_type=st.sampled_from([LightType.C9, LightType.MINI, None]),
    qty=st.decimals("0.01", 900, places=2),
    unit_price=prices,
    taxable=st.booleans(),
    optional=st.booleans(),
    selected=st.booleans(),
)


@st.composite
def signed_estimates(draw, ownership=Ownership.LEASED):
    estimate = Estimate(
        tax_rate=draw(st.decimals(0, 25, places=4)),
        deposit_pct=Decimal(50),
        discount_pct=Decimal(0),
        discount_amount=0,
        ownership=ownership,
    )
    set_items(estimate, draw(st.lists(line_items, min_size=1, max_size=5)))
    return estimate


def renew(source, renewal_price=None, **terms):
    product = Product(name="C9", unit="ft", light_type=LightType.C9, renewal_price=renewal_price)
    home = Home(uuid4(), Client(id=uuid4()), None, [source])
    renewal_terms = RenewalTerms(season=2030, discount_deadline=date(2030, 9, 1), **terms)
    return build_offer(home, renewal_terms, COMPANY, [product]).estimate


@given(signed_estimates(), prices)
def test_leased_renewal_on_the_same_terms_keeps_the_total(source, renewal_price):
    assert renew(source, renewal_price).total == source.total


@given(signed_estimates(), price_changes)
def test_each_unit_price_changes_by_the_percentage_rounded_half_up(source, price_change_pct):
    factor = 1 + Fraction(price_change_pct) / 100

    renewal = renew(source, price_change_pct=price_change_pct)

    assert [item["unit_price"] for item in renewal.items] == [
        int(item["unit_price"] * factor + Fraction(1, 2)) for item in source.items
    ]


@given(signed_estimates(Ownership.SOLD), prices)
def test_owner_never_pays_more_than_last_season_without_a_price_change(source, renewal_price):
    assert renew(source, renewal_price).total <= source.total


@given(signed_estimates(Ownership.SOLD), prices)
def test_extra_that_was_not_bought_keeps_its_full_price(source, renewal_price):
    renewal = renew(source, renewal_price)

    for previous, item in zip(source.get_line_items(), renewal.get_line_items(), strict=True):
        assert previous.is_included or item.unit_price == previous.unit_price


@given(signed_estimates(Ownership.SOLD), prices, price_changes, discounts)
def test_next_renewal_starts_from_the_undiscounted_price(source, price, change_pct, discount_pct):
    first = renew(source, price, price_change_pct=change_pct, discount_pct=discount_pct)

    second = renew(first, price)

    assert (second.subtotal, second.discount) == (first.subtotal, 0)


@given(signed_estimates(), price_changes, discounts)
def test_early_booking_never_costs_more(source, price_change_pct, discount_pct):
    early = renew(source, price_change_pct=price_change_pct, discount_pct=discount_pct)

    assert 0 <= early.total <= renew(source, price_change_pct=price_change_pct).total
