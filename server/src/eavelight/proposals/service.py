from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.accounts.links import create_link
from eavelight.accounts.models import AccessLink
from eavelight.companies.service import get_company
from eavelight.core.clock import get_now
from eavelight.core.outbox import Queue, enqueue_task
from eavelight.core.records import lock_record
from eavelight.core.settings import Settings
from eavelight.designs.service import share_mockups
from eavelight.estimates.discount_deadline import remove_expired_discount
from eavelight.estimates.models import AWAITING_STATUSES, Estimate, EstimateStatus
from eavelight.estimates.service import check_has_items, check_not_approved, sync_opportunity
from eavelight.invoices.from_estimate import lock_revisable_invoice
from eavelight.invoices.queries import find_estimate_invoice
from eavelight.opportunities.models import Stage
from eavelight.proposals.schemas import ProposalContentOut, ProposalOut
from eavelight.timeline.models import ActivityKind
from eavelight.timeline.recording import record_document_activity

SEND_PROPOSAL_MAIL = "send_proposal_mail"


def get_proposal(session: Session, estimate: Estimate) -> ProposalOut:
    remove_expired_discount(session, estimate)
    company = get_company(session)
    content = ProposalContentOut.model_validate(estimate)
    if estimate.status == EstimateStatus.DRAFT:
        content.terms = company.terms
    if not company.project_numbers_beta:
        content.project = None
    invoice = find_estimate_invoice(session, estimate.id)
    return ProposalOut.model_validate({**dict(content), "company": company, "invoice": invoice})


def open_proposal(session: Session, estimate: Estimate) -> None:
    """Put a locked, unsigned `estimate` before its client, under the current terms."""
    check_has_items(estimate)
    lock_revisable_invoice(session, estimate)
    share_mockups(estimate.designs)
    terms = get_company(session).terms
    if estimate.status != EstimateStatus.DRAFT and terms != estimate.terms:
        estimate.revision += 1
    estimate.terms = terms
    if estimate.status not in AWAITING_STATUSES:
        estimate.status = EstimateStatus.SENT
        estimate.sent_at = get_now()
        estimate.viewed_at = estimate.declined_at = None
        estimate.decline_reason = ""
        record_document_activity(session, ActivityKind.ESTIMATE_SENT, estimate)


def send_proposal(
    session: Session, settings: Settings, estimate_id: UUID, email: bool
) -> AccessLink:
    """Return a new link to the proposal. A signed one is left as it is."""
    estimate = lock_record(session, Estimate, estimate_id)
    if estimate.status != EstimateStatus.APPROVED:
        sync_opportunity(session, estimate, Stage.ESTIMATE_SENT)
        open_proposal(session, estimate)
    link = create_link(session, settings, estimate.client_id, estimate_id=estimate.id)
    if email and estimate.client.email:
        enqueue_task(session, SEND_PROPOSAL_MAIL, link.id, Queue.MAIL)
    return link


def mark_viewed(session: Session, estimate_id: UUID) -> None:
    estimate = lock_record(session, Estimate, estimate_id)
    if estimate.status == EstimateStatus.SENT:
        estimate.status = EstimateStatus.VIEWED
        estimate.viewed_at = get_now()
        record_document_activity(session, ActivityKind.ESTIMATE_VIEWED, estimate)


def decline_proposal(session: Session, estimate_id: UUID, reason: str) -> Estimate:
    estimate = lock_record(session, Estimate, estimate_id)
    check_not_approved(estimate)
    if estimate.status == EstimateStatus.DECLINED:
        return estimate
    estimate.status = EstimateStatus.DECLINED
    estimate.declined_at = get_now()
    estimate.decline_reason = reason
    record_document_activity(session, ActivityKind.ESTIMATE_DECLINED, estimate, reason)
    awaiting_alternative = session.scalar(
        select(Estimate).where(
            Estimate.opportunity_id == estimate.opportunity_id,
            Estimate.status.in_(AWAITING_STATUSES),
        )
    )
    if awaiting_alternative:
        sync_opportunity(session, awaiting_alternative)
    else:
        sync_opportunity(session, estimate, Stage.LOST)
    return estimate
