"""Changes that staff make to an opportunity, and the limits that its estimates set on them."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from eavelight.accounts.models import Role, User
from eavelight.clients.property_service import check_property_owner
from eavelight.core.errors import ConflictError, InvalidFieldError
from eavelight.core.records import apply_changes, get_record, lock_record, reload_record
from eavelight.estimates.models import Estimate, EstimateStatus
from eavelight.opportunities.models import Opportunity, Stage
from eavelight.opportunities.service import move_opportunity
from eavelight.pipeline.schemas import OpportunityMove, OpportunityUpdate


def has_estimate(session: Session, opportunity: Opportunity, **columns: object) -> bool:
    estimates = select(Estimate.id).filter_by(opportunity_id=opportunity.id, **columns)
    return bool(session.scalar(select(exists(estimates))))


def check_owner(session: Session, owner_id: UUID) -> None:
    owner = get_record(session, User, owner_id)
    if not owner.active or owner.role not in (Role.ADMIN, Role.STAFF):
        raise InvalidFieldError("ownerId", "Choose an active admin or office member")


def update_opportunity(
    session: Session, opportunity_id: UUID, body: OpportunityUpdate
) -> Opportunity:
    opportunity = lock_record(session, Opportunity, opportunity_id)
    check_property_owner(session, body.property_id, opportunity.client_id)
    if body.owner_id and body.owner_id != opportunity.owner_id:
        check_owner(session, body.owner_id)
    if body.value not in (None, opportunity.value) and has_estimate(session, opportunity):
        raise InvalidFieldError("value", "The value follows the estimate. Change it there.")
    apply_changes(opportunity, body.get_changes(), body.version)
    return reload_record(session, opportunity)


def change_stage(
    session: Session, opportunity_id: UUID, body: OpportunityMove, user_id: UUID
) -> Opportunity:
    opportunity = lock_record(session, Opportunity, opportunity_id)
    if body.stage == Stage.LOST and not body.lost_reason:
        raise InvalidFieldError("lostReason", "Say why this lead was lost")
    if body.stage != Stage.WON and has_estimate(
        session, opportunity, status=EstimateStatus.APPROVED
    ):
        message = f"{opportunity.client.name} signed the estimate, so this stays in Won."
        raise ConflictError(message, code="opportunity_signed")
    move_opportunity(
        session, opportunity, body.stage, user_id=user_id, lost_reason=body.lost_reason
    )
    return reload_record(session, opportunity)
