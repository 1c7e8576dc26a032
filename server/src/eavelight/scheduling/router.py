from typing import Annotated

from fastapi import APIRouter, Query

from eavelight.accounts.access import Office
from eavelight.core.pagination import Page
from eavelight.scheduling import batch, calendar, moves, rain_day
from eavelight.scheduling.schemas import (
    BatchRequest,
    MovesIn,
    MovesOut,
    RainDayQuery,
    ScheduleOut,
    ScheduleQuery,
    UnscheduledJobOut,
    UnscheduledQuery,
)

router = APIRouter(prefix="/schedule", tags=["jobs"])


@router.get("")
def get_schedule(context: Office, query: Annotated[ScheduleQuery, Query()]) -> ScheduleOut:
    """Return every job in a range of up to 42 days, by start time."""
    return calendar.get_schedule(context.session, query)


@router.get("/unscheduled")
def list_unscheduled_jobs(
    context: Office, query: Annotated[UnscheduledQuery, Query()]
) -> Page[UnscheduledJobOut]:
    """List the jobs that have no time, by the client's latest date and then oldest first."""
    return calendar.list_unscheduled_jobs(context.session, context.user, query)


@router.get("/rain-day")
def preview_rain_day(context: Office, query: Annotated[RainDayQuery, Query()]) -> MovesOut:
    """Return the moves that clear a day. Nothing changes until they are applied."""
    return moves.preview_moves(context.session, rain_day.plan_rain_day(context.session, query))


@router.get("/batch")
def preview_batch(context: Office, query: Annotated[BatchRequest, Query()]) -> MovesOut:
    """Return the moves that book unscheduled jobs in a crew's first free hours."""
    return moves.preview_moves(context.session, batch.plan_batch(context.session, query))


@router.post("/moves", status_code=204)
def apply_moves(context: Office, body: MovesIn) -> None:
    """Apply the moves of a preview in one transaction. A job that has changed since gets 409."""
    moves.apply_moves(context.session, body.moves)
