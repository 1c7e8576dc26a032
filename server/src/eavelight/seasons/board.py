from sqlalchemy import func, select, union
from sqlalchemy.orm import Session

from eavelight.clients.models import Client, ClientStatus, Property
from eavelight.companies.service import get_company
from eavelight.core.season import get_current_season, get_sales_season
from eavelight.estimates.models import IS_SIGNED, Estimate
from eavelight.invoices.models import Invoice
from eavelight.jobs.models import Job, JobType
from eavelight.seasons.homes import select_homes
from eavelight.seasons.previous_homes import (
    match_estimated_home,
    match_imported_price,
    select_previous_homes,
)
from eavelight.seasons.schemas import HomeStage, RenewableOut, SeasonBoardOut


def list_used_seasons(session: Session) -> set[int]:
    # A board shows no service call, so a season that has only those would open empty.
    job_seasons = select(Job.season).where(Job.type != JobType.SERVICE)
    statement = union(select(Estimate.season), job_seasons, select(Invoice.season))
    return set(session.scalars(statement))


def calculate_revenue(session: Session, season: int) -> int:
    revenue = func.sum(Estimate.subtotal - Estimate.discount)
    statement = select(revenue).where(Estimate.season == season, IS_SIGNED)
    return int(session.scalar(statement) or 0)


def calculate_previous_revenue(session: Session, season: int, time_zone: str) -> int:
    imported_revenue = session.scalar(
        select(func.sum(Property.last_season_price)).where(match_imported_price(season, time_zone))
    )
    return calculate_revenue(session, season - 1) + int(imported_revenue or 0)


def count_renewable_homes(session: Session, season: int, time_zone: str) -> RenewableOut | None:
    """In January and February, the current season's board offers to renew for the coming one."""
    if season < get_current_season(time_zone):
        return None
    renewal_season = max(season, get_sales_season(time_zone))
    homes = select_previous_homes(renewal_season, time_zone)
    statement = (
        select(func.count())
        .join_from(homes, Client, Client.id == homes.c.client_id)
        .where(Client.status == ClientStatus.ACTIVE, ~match_estimated_home(homes, renewal_season))
    )
    return RenewableOut(season=renewal_season, home_count=session.scalars(statement).one())


def get_board(session: Session, season: int | None) -> SeasonBoardOut:
    time_zone = get_company(session).time_zone
    used_seasons = list_used_seasons(session)
    current_season, sales_season = get_current_season(time_zone), get_sales_season(time_zone)
    season = season or (current_season if current_season in used_seasons else sales_season)

    homes = select_homes(season).c
    *stage_counts, unpaid_balance = session.execute(
        select(*(func.count().filter(homes[stage]) for stage in HomeStage), func.sum(homes.balance))
    ).one()
    previous_homes = select_previous_homes(season, time_zone)
    has_returned = match_estimated_home(previous_homes, season, IS_SIGNED)
    previous_home_count, returned_home_count = session.execute(
        select(func.count(), func.count().filter(has_returned)).select_from(previous_homes)
    ).one()
    return SeasonBoardOut(
        season=season,
        seasons=sorted(used_seasons | {season, sales_season, sales_season + 1}),
        home_counts=dict(zip(HomeStage, stage_counts, strict=True)),
        revenue=calculate_revenue(session, season),
        previous_revenue=calculate_previous_revenue(session, season, time_zone),
        previous_home_count=previous_home_count,
        returned_home_count=returned_home_count,
        unpaid_balance=unpaid_balance or 0,
        renewable=count_renewable_homes(session, season, time_zone),
    )
