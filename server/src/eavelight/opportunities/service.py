from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from eavelight.companies.service import get_company
from eavelight.core.clock import get_now, get_today
from eavelight.core.database import match_company
from eavelight.core.pagination import Page
from eavelight.core.projection import Projection
from eavelight.core.records import add_record, lock_record
from eavelight.opportunities.models import CLOSED_STAGES, Opportunity, Stage, StageChange
from eavelight.opportunities.schemas import (
    OpportunityDetailOut,
    OpportunityOut,
    OpportunityQuery,
    StageTotalOut,
)
from eavelight.timeline.models import ActivityKind
from eavelight.timeline.recording import record_activity

DECLINED_REASON = "Declined the proposal"

OPPORTUNITY_PROJECTION = Projection(Opportunity, OpportunityOut)
OPPORTUNITY_DETAIL_PROJECTION = Projection(Opportunity, OpportunityDetailOut)


def match_due_follow_up(today: date) -> ColumnElement[bool]:
    return Opportunity.follow_up_date <= today


def list_opportunities(session: Session, query: OpportunityQuery) -> Page[OpportunityOut]:
    filters = query.get_filters("client_id", "property_id", "stage")
    statement = OPPORTUNITY_PROJECTION.statement.filter_by(**filters)
    if query.follow_up_due:
        statement = statement.where(match_due_follow_up(get_today(get_company(session).time_zone)))
        sort_key = [Opportunity.follow_up_date, Opportunity.id]
        return OPPORTUNITY_PROJECTION.paginate(session, statement, query, sort_key)
    sort_key = [Opportunity.stage_changed_at, Opportunity.id]
    return OPPORTUNITY_PROJECTION.paginate(session, statement, query, sort_key, descending=True)


def calculate_stage_totals(session: Session) -> dict[Stage, StageTotalOut]:
    totals = dict.fromkeys(Stage, StageTotalOut(count=0, value=0))
    statement = (
        select(Opportunity.stage, func.count(), func.sum(Opportunity.value))
        .where(match_company(session, Opportunity))
        .group_by(Opportunity.stage)
    )
    for stage, count, value in session.execute(statement):
        totals[stage] = StageTotalOut(count=count, value=value)
    return totals


def record_stage_change(session: Session, opportunity: Opportunity, user_id: UUID | None) -> None:
    session.add(
        StageChange(
            opportunity_id=opportunity.id,
            stage=opportunity.stage,
            lost_reason=opportunity.lost_reason,
            user_id=user_id,
            created_at=opportunity.stage_changed_at,
        )
    )


def create_opportunity(
    session: Session, client_id: UUID, property_id: UUID | None, user_id: UUID | None = None
) -> Opportunity:
    """Create a new lead. `user_id` is the member who added it, and becomes its owner."""
    opportunity = Opportunity(client_id=client_id, property_id=property_id, owner_id=user_id)
    add_record(session, opportunity)
    record_stage_change(session, opportunity, user_id)
    record_activity(session, ActivityKind.LEAD_ADDED, client_id, opportunity.id)
    return opportunity


def move_opportunity(
    session: Session,
    opportunity: Opportunity,
    stage: Stage,
    *,
    user_id: UUID | None = None,
    lost_reason: str = "",
) -> None:
    """Change the stage of a locked `opportunity` and append the change to its history."""
    if opportunity.stage == stage:
        return
    opportunity.stage = stage
    opportunity.stage_changed_at = get_now()
    opportunity.lost_reason = lost_reason if stage == Stage.LOST else ""
    if stage in CLOSED_STAGES:
        opportunity.follow_up_date = None
    record_stage_change(session, opportunity, user_id)
    record_activity(
        session,
        ActivityKind.STAGE_CHANGED,
        opportunity.client_id,
        opportunity.id,
        opportunity.lost_reason,
        stage=stage,
    )


def follow_estimate(
    session: Session,
    opportunity_id: UUID,
    property_id: UUID | None,
    value: int,
    stage: Stage | None = None,
) -> None:
    """Copy an estimate's state to its opportunity. Only another approval changes a won one."""
    opportunity = lock_record(session, Opportunity, opportunity_id)
    if opportunity.stage == Stage.WON and stage != Stage.WON:
        return
    opportunity.value = value
    opportunity.property_id = property_id or opportunity.property_id
    if stage is not None:
        move_opportunity(session, opportunity, stage, lost_reason=DECLINED_REASON)
