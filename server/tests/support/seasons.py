"""Creates last season's homes and renews them. Keyword arguments replace request fields."""

from datetime import timedelta

from sqlalchemy import update

from eavelight.clients.models import Property
from eavelight.core.clock import get_today
from eavelight.core.season import get_sales_season
from tests.support.records import create_approved_estimate, create_item, create_property
from tests.support.schedule import TIME_ZONE

SEASON = get_sales_season(TIME_ZONE)


def get_day(offset_days):
    return (get_today(TIME_ZONE) + timedelta(days=offset_days)).isoformat()


def sign_home(company, property_=None, **fields):
    """Return a signed estimate of last season, for 120 ft at $4.00 with 7% tax."""
    property_ = property_ or create_property(company.admin)
    home = {"clientId": property_["clientId"], "propertyId": property_["id"]}
    return create_approved_estimate(company, **(home | {"season": SEASON - 1} | fields))


def sign_change(company, original, light_type):
    return create_approved_estimate(
        company,
        clientId=original["clientId"],
        propertyId=original["propertyId"],
        supersedesEstimateId=original["id"],
        items=[create_item(lightType=light_type)],
    )


def import_home(company, price, **fields):
    property_ = create_property(company.admin, **fields)
    with company.runtime.begin(company.id) as session:
        statement = update(Property).filter_by(id=property_["id"])
        session.execute(statement.values(last_season_price=price))
    return property_


def preview_renewals(api, **terms):
    return api.get("/renewals/preview", **({"season": SEASON} | terms))


def create_renewal_body(api, **terms):
    """Return the request that renews every previewed home."""
    offers = preview_renewals(api, **terms)["offers"]
    homes = [{"id": offer["id"], "expectedTotal": offer["pricing"]["total"]} for offer in offers]
    return {"season": SEASON, "homes": homes} | terms


def renew_all(api, **terms):
    """Renew every previewed home, and return the newest estimate."""
    api.post("/renewals", create_renewal_body(api, **terms))
    return api.get(f"/estimates/{api.list('/estimates')[0]['id']}")
