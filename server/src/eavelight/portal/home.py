"""The summary that a signed-in client sees first."""

from sqlalchemy import exists, or_, select

from eavelight.accounts.access import ClientContext
from eavelight.companies.service import get_company
from eavelight.core.clock import get_now
from eavelight.core.errors import ForbiddenError
from eavelight.estimates.models import AWAITING_STATUSES, IS_SIGNED, Estimate
from eavelight.fieldwork.queries import list_shared_media
from eavelight.invoices.models import Invoice
from eavelight.invoices.queries import IS_UNPAID
from eavelight.jobs.models import Job, JobStatus
from eavelight.portal.designs import select_approved_designs, select_awaiting_designs
from eavelight.portal.schemas import PortalHomeOut
from eavelight.portal.service import select_estimates, select_invoices


def find_next_visit(context: ClientContext) -> Job | None:
    """Return the job in progress, or else the first scheduled one that has not ended."""
    is_upcoming = (Job.status == JobStatus.SCHEDULED) & (Job.end > get_now())
    return context.session.scalar(
        select(Job)
        .where(
            Job.client_id == context.client_id,
            Job.start.is_not(None),
            or_(Job.status == JobStatus.IN_PROGRESS, is_upcoming),
        )
        .order_by(Job.start)
        .limit(1)
    )


def get_home(context: ClientContext) -> PortalHomeOut:
    if context.link:
        raise ForbiddenError("Sign in to see all your proposals and invoices.")
    session = context.session
    estimates = select_estimates(context).order_by(Estimate.number.desc())
    newest_estimate = session.scalar(estimates.limit(1))
    unsigned_proposals = estimates.where(Estimate.status.in_(AWAITING_STATUSES))
    uninvoiced_deposits = estimates.where(
        IS_SIGNED,
        Estimate.deposit > 0,
        ~exists().where(Invoice.estimate_id == Estimate.id),
    )
    unpaid_invoices = (
        select_invoices(context).where(IS_UNPAID).order_by(Invoice.due_date, Invoice.number)
    )
    awaiting_designs = session.scalars(select_awaiting_designs(context)).all()
    approved_designs = session.scalars(select_approved_designs(context)).all()
    pictured_record = newest_estimate or next(iter([*awaiting_designs, *approved_designs]), None)
    return PortalHomeOut.model_validate(
        {
            "company": get_company(session),
            "property": pictured_record.property if pictured_record else None,
            "awaiting_designs": awaiting_designs,
            "approved_designs": approved_designs,
            "unsigned_proposals": session.scalars(unsigned_proposals).all(),
            "uninvoiced_deposits": session.scalars(uninvoiced_deposits).all(),
            "unpaid_invoices": session.scalars(unpaid_invoices).all(),
            "shared_photos": list_shared_media(session, context.client_id),
            "next_visit": find_next_visit(context),
        }
    )
