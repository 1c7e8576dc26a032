"""The leads that were added in a range, by source and by their stage today."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from eavelight.companies.service import get_company
from eavelight.core.database import match_company
from eavelight.core.pagination import Page
from eavelight.opportunities.models import CLOSED_STAGES, Opportunity, Stage
from eavelight.opportunities.schemas import OpportunityOut
from eavelight.opportunities.service import OPPORTUNITY_PROJECTION
from eavelight.reports.aggregates import add_figures, sum_where
from eavelight.reports.ranges import DateRange, match_range
from eavelight.reports.schemas import (
    UNSET,
    LeadSourceOut,
    WinFiguresOut,
    WinRateRecordQuery,
    WinRateReportOut,
)

OUTCOMES = {
    "won": Opportunity.stage == Stage.WON,
    "lost": Opportunity.stage == Stage.LOST,
    "open": Opportunity.stage.not_in(CLOSED_STAGES),
}


def build_win_rate_report(session: Session, date_range: DateRange) -> WinRateReportOut:
    """Return the sources that have leads, the one with the most leads first."""
    time_zone = get_company(session).time_zone
    statement = (
        select(
            Opportunity.lead_source,
            func.count().label("lead_count"),
            func.count().filter(OUTCOMES["won"]).label("won_count"),
            func.count().filter(OUTCOMES["lost"]).label("lost_count"),
            func.count().filter(OUTCOMES["open"]).label("open_count"),
            sum_where(Opportunity.value, OUTCOMES["won"]).label("won_value"),
        )
        .where(match_company(session, Opportunity))
        .where(match_range(Opportunity.created_at, date_range, time_zone))
        .group_by(Opportunity.lead_source)
        .order_by(Opportunity.lead_source.is_(None), func.count().desc(), Opportunity.lead_source)
    )
    rows = [LeadSourceOut.model_validate(row) for row in session.execute(statement)]
    return WinRateReportOut(rows=rows, total=add_figures(WinFiguresOut, rows))


def list_win_rate_records(session: Session, query: WinRateRecordQuery) -> Page[OpportunityOut]:
    statement = OPPORTUNITY_PROJECTION.statement.where(
        match_range(Opportunity.created_at, query, get_company(session).time_zone)
    )
    if query.lead_source:
        lead_source = None if query.lead_source == UNSET else query.lead_source
        statement = statement.where(Opportunity.lead_source == lead_source)
    if query.outcome:
        statement = statement.where(OUTCOMES[query.outcome])
    sort_key = [Opportunity.created_at, Opportunity.id]
    return OPPORTUNITY_PROJECTION.paginate(session, statement, query, sort_key, descending=True)
