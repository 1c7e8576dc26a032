"""Takes each demo household through the real services, as far as its `progress`."""

from datetime import datetime, time, timedelta
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.designs import design_lights
from dev.demo.households import Household, Progress
from dev.demo.properties import create_demo_property, measure_roof
from eavelight.catalog.models import Product
from eavelight.clients.models import Property
from eavelight.companies.service import get_company
from eavelight.core.clock import get_now, get_today
from eavelight.core.ports import MediaStorage
from eavelight.core.runtime import Runtime
from eavelight.core.season import get_current_season
from eavelight.documents.schemas import LineItem
from eavelight.estimates.models import Estimate
from eavelight.estimates.schemas import EstimateCreate
from eavelight.estimates.service import create_estimate
from eavelight.invoices.from_estimate import get_or_create_invoice
from eavelight.jobs.models import JobStatus
from eavelight.opportunities.models import Opportunity, Stage
from eavelight.opportunities.service import create_opportunity, move_opportunity
from eavelight.payments.schemas import PaymentCreate
from eavelight.payments.service import record_payment
from eavelight.proposals.approval import approve_proposal
from eavelight.proposals.schemas import ProposalApproval, SignatureIn
from eavelight.proposals.service import decline_proposal, mark_viewed, send_proposal

INSTALL_DURATION = timedelta(hours=2, minutes=30)


def create_item(session: Session, product_name: str, qty: float, **flags: bool) -> LineItem:
    product = session.scalars(select(Product).filter_by(name=product_name)).one()
    return LineItem(
        description=product.name,
        qty=Decimal(str(qty)),
        unit=product.unit,
        unit_price=product.unit_price,
        light_type=product.light_type,
        inventory_item_id=product.inventory_item_id,
        **flags,
    )


def draft_estimate(
    session: Session,
    storage: MediaStorage,
    household: Household,
    property_: Property,
    opportunity: Opportunity,
) -> Estimate:
    items = [
        create_item(session, household.product, measure_roof(session, household, property_)),
        create_item(session, "Timer and extension cords", 1),
        create_item(session, "Lit wreath, 36 in", 1, optional=True, selected=True),
        create_item(session, "Off-season storage", 1, optional=True, taxable=False),
    ]
    designs = design_lights(
        session, storage, household.house_number, property_, items[0].light_type
    )
    body = EstimateCreate(
        client_id=property_.client_id,
        property_id=property_.id,
        opportunity_id=opportunity.id,
        season=get_current_season(get_company(session).time_zone) - household.seasons_ago,
        items=items,
        design_ids=[design.id for design in designs],
        notes="Lights along the front rooflines, on from dusk until midnight.",
    )
    return create_estimate(session, body)


def schedule_install(
    session: Session, estimate: Estimate, install: tuple[int, int], crew_id: UUID
) -> None:
    day_offset, hour = install
    time_zone = get_company(session).time_zone
    day = get_today(time_zone) + timedelta(days=day_offset)
    job = estimate.jobs[0]
    job.start = datetime.combine(day, time(hour), ZoneInfo(time_zone))
    job.end = job.start + INSTALL_DURATION
    job.crew_ids = [crew_id]
    job.status = JobStatus.DONE if day_offset < 0 else JobStatus.SCHEDULED


def bill_estimate(
    session: Session, household: Household, estimate: Estimate, office_id: UUID
) -> None:
    invoice = get_or_create_invoice(session, estimate.id)
    invoice.created_at = invoice.sent_at = estimate.created_at
    if invoice.due_date:
        invoice.due_date -= timedelta(days=household.days_ago)
    if household.progress >= Progress.DEPOSIT_PAID:
        body = PaymentCreate(amount=invoice.due_now, method="check", check_no=f"10{invoice.number}")
        record_payment(session, invoice.id, body, office_id)
    if household.progress >= Progress.PAID:
        body = PaymentCreate(amount=invoice.balance, method="cash")
        record_payment(session, invoice.id, body, office_id)


def load_household(
    runtime: Runtime,
    session: Session,
    household: Household,
    index: int,
    office_id: UUID,
    crew_id: UUID,
) -> None:
    storage, progress = runtime.adapters.media_storage, household.progress
    started_at = get_now() - timedelta(days=household.days_ago)
    property_ = create_demo_property(session, storage, household, index)
    property_.client.created_at = started_at
    opportunity = create_opportunity(session, property_.client_id, property_.id, office_id)
    if household.has_early_mockup:
        design_lights(session, storage, household.house_number, property_)
    if progress >= Progress.CONTACTED:
        move_opportunity(session, opportunity, Stage.CONTACTED, user_id=office_id)
    if progress >= Progress.DRAFT:
        estimate = draft_estimate(session, storage, household, property_, opportunity)
        estimate.created_at = started_at
    if progress >= Progress.SENT:
        send_proposal(session, runtime.settings, estimate.id, email=False)
        estimate.sent_at = started_at
    if progress >= Progress.VIEWED:
        mark_viewed(session, estimate.id)
        estimate.viewed_at = started_at + timedelta(hours=2)
    if progress == Progress.DECLINED:
        decline_proposal(session, estimate.id, "We're away for the holidays this year.")
    if progress >= Progress.APPROVED:
        approval = ProposalApproval(revision=1, signature=SignatureIn(name=household.name))
        approve_proposal(session, storage, estimate.id, approval)
    if household.install:
        schedule_install(session, estimate, household.install, crew_id)
    if progress >= Progress.DEPOSIT_DUE:
        bill_estimate(session, household, estimate, office_id)
    opportunity.stage_changed_at = started_at
