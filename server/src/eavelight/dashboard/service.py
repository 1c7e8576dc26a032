"""Each figure uses the condition of the list that it opens, so that the two always agree."""

from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect, func, select
from sqlalchemy.orm import Session

from eavelight.accounts.models import User
from eavelight.clients.models import Client
from eavelight.companies.models import Company
from eavelight.companies.service import get_company
from eavelight.core.clock import get_today
from eavelight.dashboard.schemas import DashboardOut, MonthlyRevenueOut, SetupOut
from eavelight.estimates.models import Estimate
from eavelight.estimates.service import match_status as match_estimate_status
from eavelight.inventory.items import IS_LOW
from eavelight.inventory.models import Movement
from eavelight.invoices.models import Invoice
from eavelight.invoices.queries import IS_UNPAID, UNPAID_BALANCE
from eavelight.invoices.queries import match_status as match_invoice_status
from eavelight.jobs.service import match_day, match_unscheduled
from eavelight.opportunities.models import Opportunity
from eavelight.opportunities.service import calculate_stage_totals, match_due_follow_up
from eavelight.payments.revenue import add_months, calculate_revenue
from eavelight.timesheets.entries import match_awaiting_review

REVENUE_MONTH_COUNT = 6


def select_count(condition: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(condition).scalar_subquery()


def calculate_figures(session: Session, today: date, time_zone: str) -> dict[str, Any]:
    """Return DashboardOut's single figures from one statement, with an indexed subquery each."""
    balance = select(func.coalesce(func.sum(UNPAID_BALANCE), 0)).where(IS_UNPAID)
    statement = select(
        balance.label("outstanding_balance"),
        select_count(IS_UNPAID).label("unpaid_invoice_count"),
        select_count(match_invoice_status("overdue", today)).label("overdue_invoice_count"),
        select_count(match_invoice_status("overpaid", today)).label("overpaid_invoice_count"),
        select_count(match_estimate_status("awaiting")).label("awaiting_estimate_count"),
        select_count(match_day(today, time_zone)).label("today_job_count"),
        select_count(match_unscheduled(today)).label("unscheduled_job_count"),
        select_count(match_due_follow_up(today)).label("due_follow_up_count"),
        select_count(IS_LOW).label("low_stock_count"),
        select_count(Movement.needs_review.expression).label("usage_review_count"),
        select_count(match_awaiting_review()).label("time_review_count"),
    )
    return dict(session.execute(statement).mappings().one())


def get_setup(session: Session, company: Company) -> SetupOut | None:
    # max() reads the company's index. EXISTS would scan the table up to the company's first row.
    sent_numbers = [
        select(func.max(model.number)).where(model.sent_at.is_not(None)).scalar_subquery()
        for model in (Estimate, Invoice)
    ]
    if session.scalar(select(func.coalesce(*sent_numbers))) is not None:
        return None
    statement = select(
        select_count(User.client_id.is_(None)),
        select(Client.id).exists(),
        select(Opportunity.id).exists(),
    )
    member_count, has_client, has_lead = session.execute(statement).one()
    return SetupOut(
        has_contact_details=bool(company.phone or company.email),
        has_tax_rate=company.default_tax_rate > 0,
        has_team=member_count > 1,
        has_client=has_client,
        has_lead=has_lead,
    )


def get_dashboard(session: Session) -> DashboardOut:
    company = get_company(session)
    today = get_today(company.time_zone)
    stage_totals = calculate_stage_totals(session)
    months = [add_months(today, offset) for offset in range(1 - REVENUE_MONTH_COUNT, 1)]
    revenue = calculate_revenue(session, months, company.time_zone)
    return DashboardOut(
        today=today,
        pipeline_counts={stage: total.count for stage, total in stage_totals.items()},
        pipeline_values={stage: total.value for stage, total in stage_totals.items()},
        revenue=[MonthlyRevenueOut(month=month, amount=revenue[month]) for month in months],
        setup=get_setup(session, company),
        **calculate_figures(session, today, company.time_zone),
    )
