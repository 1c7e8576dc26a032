from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from eavelight.accounts.access import Office
from eavelight.core.idempotency import Idempotency
from eavelight.core.records import get_record
from eavelight.routing import service
from eavelight.routing.models import RouteOptimization
from eavelight.routing.schemas import RouteKey, RouteOptimizationOut, RouteOut, RouteUpdate

# A route is a view of jobs, so the app caches it under their tag.
router = APIRouter(prefix="/routes", tags=["jobs"])


@router.get("")
def get_route(context: Office, query: Annotated[RouteKey, Query()]) -> RouteOut:
    """Return a crew's day in its current order, with estimated times."""
    session = context.session
    return service.build_route(session, service.get_crew_day(session, query.crew_id, query.date))


@router.patch("")
def update_route(context: Office, body: RouteUpdate) -> RouteOut:
    """Save an order chosen by hand. It may miss windows; those stops have `lateMinutes`."""
    return service.update_route(context.session, body)


@router.post("/optimize", status_code=202)
def optimize_route(
    context: Office, body: RouteKey, idempotency: Idempotency, response: Response
) -> RouteOptimizationOut:
    """Start finding the best order of a crew's day. It is saved when the result is ready."""
    session = context.session
    optimization = idempotency.create_once(
        session, RouteOptimization, lambda: service.start_optimization(session, body)
    )
    response.headers["Location"] = f"/routes/optimizations/{optimization.id}"
    return RouteOptimizationOut.model_validate(optimization)


@router.get("/optimizations/{id}")
def get_route_optimization(context: Office, id: UUID) -> RouteOptimizationOut:
    return RouteOptimizationOut.model_validate(get_record(context.session, RouteOptimization, id))
