from sqlalchemy.orm import Session

from eavelight.dashboard.schemas import DashboardOut
from eavelight.estimates.service import count_estimates
from eavelight.invoices.queries import count_invoices
from eavelight.opportunities.service import count_by_stage


def get_dashboard(session: Session) -> DashboardOut:
    invoice_counts = count_invoices(session)
    return DashboardOut(
        pipeline_counts=count_by_stage(session),
        outstanding_balance=invoice_counts.outstanding_balance,
        unpaid_invoice_count=invoice_counts.unpaid,
        overdue_invoice_count=invoice_counts.overdue,
        awaiting_estimate_count=count_estimates(session).awaiting,
    )
