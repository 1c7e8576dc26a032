from uuid import UUID

from fastapi import APIRouter, Response

from eavelight.accounts.access import Office
from eavelight.core.idempotency import Idempotency
from eavelight.core.records import get_record
from eavelight.planning import service
from eavelight.planning.models import SeasonPlan
from eavelight.planning.schemas import SeasonPlanCreate, SeasonPlanOut

router = APIRouter(prefix="/season-plans", tags=["seasonPlans"])


@router.post("", status_code=202)
def create_season_plan(
    context: Office, body: SeasonPlanCreate, idempotency: Idempotency, response: Response
) -> SeasonPlanOut:
    """Start proposing days and routes for the unscheduled jobs of one type."""
    session = context.session
    plan = idempotency.create_once(session, SeasonPlan, lambda: service.start_plan(session, body))
    response.headers["Location"] = f"/season-plans/{plan.id}"
    return SeasonPlanOut.model_validate(plan)


@router.get("/{id}")
def get_season_plan(context: Office, id: UUID) -> SeasonPlanOut:
    return SeasonPlanOut.model_validate(get_record(context.session, SeasonPlan, id))


@router.post("/{id}/apply")
def apply_season_plan(context: Office, id: UUID) -> SeasonPlanOut:
    """Book the plan. If its jobs or crews have changed, the answer is 409 `plan_outdated`."""
    return SeasonPlanOut.model_validate(service.apply_plan(context.session, id))
