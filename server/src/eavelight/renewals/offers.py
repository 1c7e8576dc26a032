"""Prices renewals without saving them. The preview and the proposals both come from here."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from eavelight.catalog.models import LightType, Product
from eavelight.catalog.service import load_price_book
from eavelight.clients.models import Client, ClientStatus, Property
from eavelight.companies.models import Company
from eavelight.companies.service import get_company
from eavelight.core.clock import get_today
from eavelight.core.errors import InvalidFieldError
from eavelight.core.season import get_current_season
from eavelight.documents.schemas import LineItem
from eavelight.documents.service import set_items
from eavelight.estimates.models import Estimate, Ownership
from eavelight.renewals.pricing import (
    apply_price_change,
    apply_renewal_price,
    create_imported_item,
    is_charged_for_lights,
    unlink_stock,
)
from eavelight.renewals.schemas import MAX_HOME_COUNT, RenewalPreviewOut, RenewalTerms
from eavelight.seasons.previous_homes import (
    ESTIMATE_HOME_ID,
    match_estimated_home,
    match_renewable_estimate,
    select_previous_homes,
)

CARRIED_COLUMNS = ("project_id", "tax_rate", "tax_note", "deposit_pct")


@dataclass(frozen=True)
class Home:
    id: UUID
    client: Client
    property: Property | None
    # Last season's signed estimates, oldest first. Empty for an imported home.
    sources: list[Estimate]


@dataclass(frozen=True)
class Offer:
    home: Home
    # Has no number or opportunity yet, and is not added to the session.
    estimate: Estimate
    lacks_renewal_price: bool


def check_terms(terms: RenewalTerms, time_zone: str) -> None:
    if terms.season < get_current_season(time_zone):
        raise InvalidFieldError("season", f"The {terms.season} season is over")
    if not terms.discount_pct:
        return
    if terms.discount_deadline is None:
        raise InvalidFieldError("discountDeadline", "Choose the last day of the discount")
    if terms.discount_deadline < get_today(time_zone):
        raise InvalidFieldError("discountDeadline", "Choose today or a later day")


def load_sources(
    session: Session, season: int, client_ids: Collection[UUID]
) -> defaultdict[UUID, list[Estimate]]:
    statement = (
        select(ESTIMATE_HOME_ID, Estimate)
        .where(match_renewable_estimate(season), Estimate.client_id.in_(client_ids))
        .order_by(Estimate.number)
    )
    sources_by_home_id = defaultdict(list)
    for home_id, estimate in session.execute(statement):
        sources_by_home_id[home_id].append(estimate)
    return sources_by_home_id


def load_homes(
    session: Session, season: int, time_zone: str, home_ids: Collection[UUID] | None
) -> list[Home]:
    homes = select_previous_homes(season, time_zone)
    statement = (
        select(homes.c.id, Client, Property)
        .join_from(homes, Client, Client.id == homes.c.client_id)
        .outerjoin(Property, Property.id == homes.c.property_id)
        .where(Client.status == ClientStatus.ACTIVE, ~match_estimated_home(homes, season))
        .order_by(Client.sort_name, homes.c.id)
        .limit(MAX_HOME_COUNT)
    )
    if home_ids is not None:
        statement = statement.where(homes.c.id.in_(home_ids))
    rows = session.execute(statement).all()
    sources_by_home_id = load_sources(session, season, {client.id for _, client, _ in rows})
    return [
        Home(home_id, client, property_, sources_by_home_id[home_id])
        for home_id, client, property_ in rows
    ]


def list_carried_items(source: Estimate, products: Sequence[Product]) -> list[LineItem]:
    items = [
        unlink_stock(item)
        for item in source.get_line_items()
        if item.light_type != LightType.PERMANENT
    ]
    if source.ownership == Ownership.LEASED:
        return items
    return [apply_renewal_price(item, products) for item in items]


def get_imported_price(home: Home) -> int:
    return (home.property and home.property.last_season_price) or 0


def build_offer(
    home: Home, terms: RenewalTerms, company: Company, products: Sequence[Product]
) -> Offer:
    is_all_sold = {source.ownership for source in home.sources} == {Ownership.SOLD}
    estimate = Estimate(
        client_id=home.client.id,
        property_id=home.property.id if home.property else None,
        season=terms.season,
        is_renewal=True,
        ownership=Ownership.SOLD if is_all_sold else Ownership.LEASED,
        tax_rate=company.default_tax_rate,
        deposit_pct=company.default_deposit_pct,
        discount_pct=terms.discount_pct,
        discount_amount=0,
        discount_deadline=terms.discount_deadline if terms.discount_pct else None,
        notes="",
    )
    items = [] if home.sources else [create_imported_item(get_imported_price(home))]
    lacks_renewal_price = False
    for source in home.sources:
        for column in CARRIED_COLUMNS:
            setattr(estimate, column, getattr(source, column))
        carried_items = list_carried_items(source, products)
        if source.ownership == Ownership.SOLD:
            lacks_renewal_price |= any(map(is_charged_for_lights, carried_items))
        items.extend(carried_items)
    set_items(estimate, [apply_price_change(item, terms.price_change_pct) for item in items])
    return Offer(home, estimate, lacks_renewal_price)


def build_offers(
    session: Session, terms: RenewalTerms, home_ids: Collection[UUID] | None = None
) -> list[Offer]:
    """Price the homes of active clients that have no estimate in the season, by client name."""
    company = get_company(session)
    check_terms(terms, company.time_zone)
    products = load_price_book(session)
    homes = load_homes(session, terms.season, company.time_zone, home_ids)
    return [build_offer(home, terms, company, products) for home in homes]


def describe_offer(offer: Offer) -> dict[str, Any]:
    home = offer.home
    signed_total = sum(source.total for source in home.sources)
    return {
        "id": home.id,
        "client": home.client,
        "property": home.property,
        "is_imported": not home.sources,
        "previous_total": signed_total if home.sources else get_imported_price(home),
        "ownership": offer.estimate.ownership,
        "lacks_renewal_price": offer.lacks_renewal_price,
        "pricing": offer.estimate,
    }


def preview_renewals(session: Session, terms: RenewalTerms) -> RenewalPreviewOut:
    offers = build_offers(session, terms)
    homes = select_previous_homes(terms.season, get_company(session).time_zone)
    is_active = Client.status == ClientStatus.ACTIVE
    is_estimated = match_estimated_home(homes, terms.season)
    renewable_count, inactive_count, estimated_count = session.execute(
        select(
            func.count().filter(is_active, ~is_estimated),
            func.count().filter(~is_active),
            func.count().filter(is_active, is_estimated),
        ).join_from(homes, Client, Client.id == homes.c.client_id)
    ).one()
    return RenewalPreviewOut.model_validate(
        {
            "offers": [describe_offer(offer) for offer in offers],
            "overflow_count": max(renewable_count - len(offers), 0),
            "inactive_count": inactive_count,
            "estimated_count": estimated_count,
        }
    )
