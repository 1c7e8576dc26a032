"""Gives the demo opportunities their sources, follow-ups, notes and a spread-out history."""

from datetime import timedelta
from itertools import cycle
from uuid import UUID

from sqlalchemy import select

from eavelight.companies.models import Company
from eavelight.core.clock import get_today
from eavelight.core.runtime import Runtime
from eavelight.opportunities.models import LeadSource, Opportunity

HISTORY_INTERVAL = timedelta(hours=25)
SOURCES = (LeadSource.REFERRAL, LeadSource.YARD_SIGN, LeadSource.WEBSITE, LeadSource.RETURNING)

# By client name: days from today until the follow-up, and the notes.
FOLLOW_UPS = {
    "Ingrid Solberg": (-1, "Wants the two spruces wrapped as well. Call after 4 PM."),
    "Bea Kowalski": (0, "Comparing with one other quote. Likes the wreath."),
    "Dev Malhotra": (2, "Sending photos of the house this week."),
}
EXPECTED_VALUES = {"Ingrid Solberg": 185_000, "Dev Malhotra": 120_000, "Carmen Ortiz": 95_000}


def load_pipeline_details(runtime: Runtime, company_id: UUID) -> None:
    # Unscoped, because only the table's owner may update the history.
    with runtime.begin(company_id=None) as session:
        today = get_today(session.get_one(Company, company_id).time_zone)
        statement = select(Opportunity).filter_by(company_id=company_id)
        opportunities = session.scalars(statement.order_by(Opportunity.created_at))
        for opportunity, source in zip(opportunities, cycle(SOURCES)):
            name = opportunity.client.name
            opportunity.lead_source = source
            opportunity.value = EXPECTED_VALUES.get(name, opportunity.value)
            if name in FOLLOW_UPS:
                day_offset, opportunity.notes = FOLLOW_UPS[name]
                opportunity.follow_up_date = today + timedelta(days=day_offset)
            for index, change in enumerate(opportunity.history):
                change.created_at = opportunity.stage_changed_at - index * HISTORY_INTERVAL
