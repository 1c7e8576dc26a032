"""The homes that can return in a season.

A home is a property. A client's records that name no property count as one more home, whose id is
the client's.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, and_, exists, extract, func, or_, select, union_all
from sqlalchemy.orm import InstrumentedAttribute

from eavelight.clients.models import Property
from eavelight.estimates.models import IS_SIGNED, Estimate, EstimateStatus
from eavelight.jobs.models import Job, JobType

# Approval creates a takedown unless the lighting is permanent.
IS_SEASONAL = exists().where(
    Job.opportunity_id == Estimate.opportunity_id, Job.type == JobType.TAKEDOWN
)


def build_home_id(
    property_id: ColumnElement[UUID | None] | InstrumentedAttribute[UUID | None],
    client_id: ColumnElement[UUID] | InstrumentedAttribute[UUID],
) -> ColumnElement[UUID]:
    return func.coalesce(property_id, client_id)


ESTIMATE_HOME_ID = build_home_id(Estimate.property_id, Estimate.client_id)


def match_renewable_estimate(season: int) -> ColumnElement[bool]:
    return and_(Estimate.season == season - 1, IS_SIGNED, IS_SEASONAL)


def match_imported_price(season: int, time_zone: str) -> ColumnElement[bool]:
    """Match properties whose imported price is still their latest history before `season`."""
    has_later_history = exists().where(
        Estimate.property_id == Property.id,
        Estimate.season < season,
        or_(Estimate.status == EstimateStatus.APPROVED, Estimate.is_renewal),
    )
    import_year = extract("year", func.timezone(time_zone, Property.created_at))
    return and_(Property.last_season_price > 0, import_year <= season, ~has_later_history)


def select_previous_homes(season: int, time_zone: str) -> Subquery:
    """Select `id`, `client_id` and `property_id` of the homes of the season before `season`."""
    signed_homes = (
        select(ESTIMATE_HOME_ID.label("id"), Estimate.client_id, Estimate.property_id)
        .where(match_renewable_estimate(season))
        .distinct()
    )
    imported_homes = select(Property.id, Property.client_id, Property.id).where(
        match_imported_price(season, time_zone)
    )
    return union_all(signed_homes, imported_homes).subquery()


def match_estimated_home(
    homes: Subquery, season: int, *conditions: ColumnElement[bool]
) -> ColumnElement[bool]:
    """Match the `homes` that have an estimate in `season`, which meets `conditions`.

    An estimate or a home without a property matches any of the same client's.
    """
    return exists().where(
        Estimate.client_id == homes.c.client_id,
        func.coalesce(Estimate.property_id == homes.c.property_id, True),
        Estimate.season == season,
        *conditions,
    )
