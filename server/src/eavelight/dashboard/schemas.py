from eavelight.core.schemas import Schema
from eavelight.opportunities.models import Stage


class DashboardOut(Schema):
    pipeline_counts: dict[Stage, int]
    outstanding_balance: int
    unpaid_invoice_count: int
    overdue_invoice_count: int
    awaiting_estimate_count: int
