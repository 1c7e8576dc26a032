from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, joinedload

from eavelight.core.clock import get_now
from eavelight.core.pagination import RecordPage, paginate
from eavelight.core.records import add_record, lock_record
from eavelight.opportunities.models import Opportunity, Stage
from eavelight.opportunities.schemas import OpportunityQuery


def list_opportunities(session: Session, query: OpportunityQuery) -> RecordPage[Opportunity]:
    statement = (
        select(Opportunity)
        .filter_by(**query.get_filters("client_id", "property_id", "stage"))
        .options(joinedload(Opportunity.client), joinedload(Opportunity.property))
    )
    sort_key = [Opportunity.stage_changed_at, Opportunity.id]
    return paginate(session, statement, query, sort_key, descending=True)


def count_by_stage(session: Session) -> dict[Stage, int]:
    rows = session.execute(select(Opportunity.stage, func.count()).group_by(Opportunity.stage))
    return dict.fromkeys(Stage, 0) | dict(rows.all())


def create_opportunity(session: Session, client_id: UUID, property_id: UUID | None) -> Opportunity:
    return add_record(session, Opportunity(client_id=client_id, property_id=property_id))


def move_opportunity(opportunity: Opportunity, stage: Stage) -> None:
    if opportunity.stage != stage:
        opportunity.stage = stage
        opportunity.stage_changed_at = get_now()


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
        move_opportunity(opportunity, stage)
