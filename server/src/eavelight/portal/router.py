from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from eavelight.accounts.access import PortalClient
from eavelight.core.errors import NotFoundError
from eavelight.core.pagination import Page, PageQuery, paginate
from eavelight.estimates.models import Estimate
from eavelight.invoices.from_estimate import get_or_create_invoice
from eavelight.invoices.models import Invoice
from eavelight.portal import service
from eavelight.portal.home import get_home
from eavelight.portal.schemas import (
    LinkTargetOut,
    PortalHomeOut,
    PortalInvoiceOut,
    PortalInvoiceSummaryOut,
)
from eavelight.proposals.approval import approve_proposal
from eavelight.proposals.schemas import (
    ProposalApproval,
    ProposalDecline,
    ProposalOut,
    ProposalSummaryOut,
)
from eavelight.proposals.service import decline_proposal, get_proposal, mark_viewed

router = APIRouter(prefix="/portal", tags=["portal"])


@router.get("/link")
def get_portal_link(context: PortalClient) -> LinkTargetOut:
    """Return the document that the bearer's link token opens."""
    if context.link is None:
        raise NotFoundError("Link not found")
    return LinkTargetOut.model_validate(context.link)


@router.get("/home")
def get_portal_home(context: PortalClient) -> PortalHomeOut:
    """Return what awaits the signed-in client. A link token gets 403."""
    return get_home(context)


@router.get("/estimates")
def list_portal_estimates(
    context: PortalClient, query: Annotated[PageQuery, Query()]
) -> Page[ProposalSummaryOut]:
    statement = service.select_estimates(context)
    page = paginate(context.session, statement, query, [Estimate.number], descending=True)
    return Page[ProposalSummaryOut].model_validate(page)


@router.get("/estimates/{id}")
def get_portal_estimate(context: PortalClient, id: UUID) -> ProposalOut:
    return get_proposal(context.session, service.get_estimate(context, id))


@router.post("/estimates/{id}/view", status_code=204)
def view_portal_estimate(context: PortalClient, id: UUID) -> None:
    """Report that a person saw the proposal. GET cannot tell, since mail scanners follow links."""
    mark_viewed(context.session, service.get_estimate(context, id).id)


@router.post("/estimates/{id}/approve")
def approve_portal_estimate(
    context: PortalClient, request: Request, id: UUID, body: ProposalApproval
) -> ProposalOut:
    estimate = approve_proposal(
        context.session,
        context.runtime.adapters.media_storage,
        service.get_estimate(context, id).id,
        body,
        ip_address=request.client.host if request.client else None,
    )
    return get_proposal(context.session, estimate)


@router.post("/estimates/{id}/decline")
def decline_portal_estimate(context: PortalClient, id: UUID, body: ProposalDecline) -> ProposalOut:
    estimate = decline_proposal(context.session, service.get_estimate(context, id).id, body.reason)
    return get_proposal(context.session, estimate)


@router.post("/estimates/{id}/invoice")
def create_portal_invoice(context: PortalClient, id: UUID) -> PortalInvoiceOut:
    """Return the approved proposal's one invoice, issuing it on the first call."""
    invoice = get_or_create_invoice(context.session, service.get_estimate(context, id).id)
    return service.describe_invoice(context.session, invoice)


@router.get("/invoices")
def list_portal_invoices(
    context: PortalClient, query: Annotated[PageQuery, Query()]
) -> Page[PortalInvoiceSummaryOut]:
    statement = service.select_invoices(context)
    page = paginate(context.session, statement, query, [Invoice.number], descending=True)
    return Page[PortalInvoiceSummaryOut].model_validate(page)


@router.get("/invoices/{id}")
def get_portal_invoice(context: PortalClient, id: UUID) -> PortalInvoiceOut:
    return service.describe_invoice(context.session, service.get_invoice(context, id))
