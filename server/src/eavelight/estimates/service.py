from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.orm import Session

from eavelight.companies.service import get_company
from eavelight.core.clock import get_today
from eavelight.core.counters import allocate_number
from eavelight.core.errors import ConflictError, InvalidFieldError
from eavelight.core.pagination import Page
from eavelight.core.projection import Projection
from eavelight.core.records import add_record, get_record, lock_record, reload_record
from eavelight.core.season import get_sales_season
from eavelight.designs.service import check_design_owner, share_mockups
from eavelight.documents.service import build_document, edit_document, filter_documents
from eavelight.estimates.models import (
    AWAITING_STATUSES,
    Estimate,
    EstimateDesign,
    EstimateStatus,
    Ownership,
)
from eavelight.estimates.schemas import (
    EstimateCountsOut,
    EstimateCreate,
    EstimateQuery,
    EstimateSummaryOut,
    EstimateUpdate,
)
from eavelight.opportunities.models import Opportunity, Stage
from eavelight.opportunities.service import create_opportunity, follow_estimate

ESTIMATE_SUMMARY_PROJECTION = Projection(Estimate, EstimateSummaryOut)


def match_status(status: str) -> ColumnElement[bool]:
    return Estimate.status.in_(AWAITING_STATUSES if status == "awaiting" else [status])


def list_estimates(session: Session, query: EstimateQuery) -> Page[EstimateSummaryOut]:
    statement = filter_documents(ESTIMATE_SUMMARY_PROJECTION.statement, Estimate, query)
    if query.status:
        statement = statement.where(match_status(query.status))
    return ESTIMATE_SUMMARY_PROJECTION.paginate(
        session, statement, query, [Estimate.number], descending=True
    )


def count_estimates(session: Session) -> EstimateCountsOut:
    statuses = ("draft", "awaiting", "approved", "declined")
    counts = [func.count().filter(match_status(status)).label(status) for status in statuses]
    row = session.execute(select(func.count().label("all"), *counts)).one()
    return EstimateCountsOut.model_validate(row)


def sync_opportunity(session: Session, estimate: Estimate, stage: Stage | None = None) -> None:
    follow_estimate(session, estimate.opportunity_id, estimate.property_id, estimate.total, stage)


def check_not_superseded(session: Session, estimate: Estimate) -> None:
    if estimate.superseded_by_estimate_id:
        replacement = get_record(session, Estimate, estimate.superseded_by_estimate_id)
        raise ConflictError(
            f"Estimate #{estimate.number} was replaced by estimate #{replacement.number}.",
            code="estimate_superseded",
        )


def check_not_approved(estimate: Estimate) -> None:
    if estimate.status == EstimateStatus.APPROVED:
        message = "This estimate is signed and can't be changed."
        raise ConflictError(message, code="estimate_approved")


def check_has_items(estimate: Estimate) -> None:
    if not estimate.items:
        raise InvalidFieldError("items", "Add at least one item")


def resolve_opportunity_id(session: Session, body: EstimateCreate) -> UUID:
    if body.supersedes_estimate_id:
        original = get_record(session, Estimate, body.supersedes_estimate_id)
        if original.client_id != body.client_id or original.status != EstimateStatus.APPROVED:
            message = "Only this client's approved estimates can be superseded"
            raise InvalidFieldError("supersedesEstimateId", message)
        check_not_superseded(session, original)
        return original.opportunity_id
    if body.opportunity_id:
        if get_record(session, Opportunity, body.opportunity_id).client_id != body.client_id:
            raise InvalidFieldError("opportunityId", "This lead belongs to another client")
        return body.opportunity_id
    return create_opportunity(session, body.client_id, body.property_id).id


def set_designs(session: Session, estimate: Estimate, design_ids: list[UUID]) -> None:
    session.execute(delete(EstimateDesign).filter_by(estimate_id=estimate.id))
    for position, design_id in enumerate(dict.fromkeys(design_ids)):
        check_design_owner(session, design_id, estimate.client_id)
        add_record(
            session, EstimateDesign(estimate_id=estimate.id, design_id=design_id, position=position)
        )


def set_season_and_ownership(session: Session, estimate: Estimate, body: EstimateCreate) -> None:
    if body.supersedes_estimate_id:
        original = get_record(session, Estimate, body.supersedes_estimate_id)
        estimate.season = original.season
        estimate.ownership = body.ownership or original.ownership
    else:
        estimate.season = body.season or get_sales_season(get_company(session).time_zone)
        estimate.ownership = body.ownership or Ownership.LEASED


def check_season_change(estimate: Estimate, season: int | None) -> None:
    if estimate.supersedes_estimate_id and season not in (None, estimate.season):
        raise InvalidFieldError("season", "A change stays in the season of the signed estimate")


def create_estimate(session: Session, body: EstimateCreate) -> Estimate:
    estimate = build_document(session, Estimate, body, get_company(session).default_deposit_pct)
    estimate.opportunity_id = resolve_opportunity_id(session, body)
    estimate.supersedes_estimate_id = body.supersedes_estimate_id
    set_season_and_ownership(session, estimate, body)
    sync_opportunity(session, estimate)
    estimate.number = allocate_number(session, "estimate")
    add_record(session, estimate)
    set_designs(session, estimate, body.design_ids)
    return estimate


def clear_past_deadline(session: Session, estimate: Estimate) -> None:
    """Keep a discount that is granted after the deadline from expiring at once."""
    deadline = estimate.discount_deadline
    if deadline and deadline < get_today(get_company(session).time_zone):
        estimate.discount_deadline = None


def update_estimate(session: Session, estimate_id: UUID, body: EstimateUpdate) -> Estimate:
    estimate = lock_record(session, Estimate, estimate_id)
    check_not_approved(estimate)
    check_season_change(estimate, body.season)
    previous_discount = (estimate.discount_pct, estimate.discount_amount)
    edit_document(session, estimate, body)
    if (estimate.discount_pct, estimate.discount_amount) != previous_discount:
        clear_past_deadline(session, estimate)
    if body.design_ids is not None:
        set_designs(session, estimate, body.design_ids)
    if estimate.status != EstimateStatus.DRAFT:
        check_has_items(estimate)
        estimate.revision += 1
        share_mockups(reload_record(session, estimate).designs)
    sync_opportunity(session, estimate)
    return reload_record(session, estimate)


def delete_draft(session: Session, estimate_id: UUID) -> None:
    estimate = lock_record(session, Estimate, estimate_id)
    if estimate.status != EstimateStatus.DRAFT:
        raise ConflictError("This estimate has been sent and can't be deleted.")
    session.delete(estimate)
