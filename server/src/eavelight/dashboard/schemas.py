from datetime import date

from pydantic import Field

from eavelight.core.schemas import Schema
from eavelight.opportunities.models import Stage


class MonthlyRevenueOut(Schema):
    month: date = Field(description="The first day of the month.")
    amount: int


class SetupOut(Schema):
    has_contact_details: bool
    has_tax_rate: bool
    has_team: bool
    has_client: bool
    has_lead: bool


class DashboardOut(Schema):
    today: date
    pipeline_counts: dict[Stage, int]
    pipeline_values: dict[Stage, int]
    outstanding_balance: int
    unpaid_invoice_count: int
    overdue_invoice_count: int
    overpaid_invoice_count: int
    awaiting_estimate_count: int
    today_job_count: int
    unscheduled_job_count: int
    due_follow_up_count: int
    low_stock_count: int
    usage_review_count: int
    time_review_count: int
    revenue: list[MonthlyRevenueOut]
    setup: SetupOut | None = Field(description="Null once a proposal or an invoice has been sent.")
