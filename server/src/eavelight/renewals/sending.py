"""Saves and sends a batch of renewals, with a fixed number of queries for any number of homes."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from eavelight.accounts.links import build_link
from eavelight.companies.service import get_company
from eavelight.core.clock import get_now
from eavelight.core.counters import allocate_numbers
from eavelight.core.errors import ConflictError
from eavelight.core.locks import acquire_company_lock
from eavelight.core.outbox import Queue, enqueue_task
from eavelight.core.records import add_record
from eavelight.core.settings import Settings
from eavelight.estimates.models import Estimate, EstimateDesign, EstimateStatus
from eavelight.opportunities.models import LeadSource, Opportunity, Stage
from eavelight.opportunities.service import move_opportunity, record_stage_change
from eavelight.renewals.models import RenewalBatch
from eavelight.renewals.offers import Offer, build_offers
from eavelight.renewals.schemas import RenewalCreate
from eavelight.timeline.models import ActivityKind
from eavelight.timeline.recording import record_document_activity

SEND_RENEWAL_MAIL = "send_renewal_mail"


def lock_renewals(session: Session) -> None:
    """Wait for the company's other batch to commit, so that its estimates are visible."""
    acquire_company_lock(session, "renewals")


def check_expected_totals(offers: Sequence[Offer], body: RenewalCreate) -> None:
    expected_totals = {home.id: home.expected_total for home in body.homes}
    for offer in offers:
        if expected_totals[offer.home.id] not in (None, offer.estimate.total):
            name = offer.home.client.name
            message = f"The total for {name} has changed. Review the totals, then send again."
            raise ConflictError(message, code="stale_preview")


def lock_open_leads(session: Session, offers: Sequence[Offer]) -> dict[UUID | None, Opportunity]:
    """Return by property the leads of clients who have already asked to book again."""
    leads = session.scalars(
        select(Opportunity)
        .where(
            Opportunity.property_id.in_([offer.home.id for offer in offers]),
            Opportunity.stage.in_([Stage.NEW, Stage.CONTACTED]),
            ~exists().where(Estimate.opportunity_id == Opportunity.id),
        )
        .order_by(Opportunity.id)
        .with_for_update(of=Opportunity, key_share=True)
    )
    return {lead.property_id: lead for lead in leads}


def assign_opportunities(session: Session, offers: Sequence[Offer]) -> None:
    open_leads = lock_open_leads(session, offers)
    new_opportunities = []
    for offer in offers:
        estimate = offer.estimate
        if opportunity := open_leads.get(offer.home.id):
            move_opportunity(session, opportunity, Stage.ESTIMATE_SENT)
        else:
            opportunity = Opportunity(
                id=uuid4(),
                client_id=estimate.client_id,
                property_id=estimate.property_id,
                stage=Stage.ESTIMATE_SENT,
                lead_source=LeadSource.RETURNING,
            )
            new_opportunities.append(opportunity)
        opportunity.value = estimate.total
        estimate.opportunity_id = opportunity.id
    session.add_all(new_opportunities)
    session.flush()
    for opportunity in new_opportunities:
        record_stage_change(session, opportunity, user_id=None)


def add_sent_estimates(session: Session, estimates: Sequence[Estimate], notes: str) -> None:
    terms, now = get_company(session).terms, get_now()
    numbers = allocate_numbers(session, "estimate", len(estimates))
    for estimate, number in zip(estimates, numbers, strict=True):
        estimate.number, estimate.notes, estimate.terms = number, notes, terms
        estimate.status = EstimateStatus.SENT
        estimate.created_at = estimate.sent_at = now
    session.add_all(estimates)
    session.flush()
    for estimate in estimates:
        record_document_activity(session, ActivityKind.ESTIMATE_SENT, estimate)


def attach_designs(session: Session, offers: Sequence[Offer]) -> None:
    """Attach last season's designs. They are approved, so the client can already read them."""
    renewal_ids = {
        source.id: offer.estimate.id for offer in offers for source in offer.home.sources
    }
    attachments = session.scalars(
        select(EstimateDesign).where(EstimateDesign.estimate_id.in_(renewal_ids))
    )
    positions = {
        (renewal_ids[attachment.estimate_id], attachment.design_id): attachment.position
        for attachment in attachments
    }
    session.add_all(
        EstimateDesign(estimate_id=estimate_id, design_id=design_id, position=position)
        for (estimate_id, design_id), position in positions.items()
    )


def enqueue_link_mail(
    session: Session, settings: Settings, estimate: Estimate, task_name: str
) -> None:
    """Email a link that lasts until the season's holidays, however early it is sent."""
    link = build_link(settings, estimate.client_id, estimate_id=estimate.id)
    link.expires_at = max(link.expires_at, datetime(estimate.season + 1, 1, 1, tzinfo=UTC))
    session.add(link)
    enqueue_task(session, task_name, link.id, Queue.MAIL)


def send_renewals(session: Session, settings: Settings, body: RenewalCreate) -> RenewalBatch:
    lock_renewals(session)
    home_ids = {home.id for home in body.homes}
    offers = build_offers(session, body, home_ids)
    check_expected_totals(offers, body)
    assign_opportunities(session, offers)
    add_sent_estimates(session, [offer.estimate for offer in offers], body.notes)
    attach_designs(session, offers)
    emailed_offers = [offer for offer in offers if offer.home.client.email]
    for offer in emailed_offers:
        enqueue_link_mail(session, settings, offer.estimate, SEND_RENEWAL_MAIL)
    batch = RenewalBatch(
        season=body.season,
        created_count=len(offers),
        emailed_count=len(emailed_offers),
        skipped_count=len(home_ids) - len(offers),
        total=sum(offer.estimate.total for offer in offers),
    )
    return add_record(session, batch)
