"""Plans the moves that clear a day."""

from collections.abc import Collection, Sequence
from datetime import date, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from eavelight.companies.service import get_company
from eavelight.core.clock import get_day_bounds
from eavelight.core.errors import InvalidFieldError
from eavelight.crews.models import Crew
from eavelight.crews.service import get_active_crew, get_next_work_day
from eavelight.jobs.conflicts import Visit, get_visits
from eavelight.jobs.models import Job, JobStatus
from eavelight.jobs.windows import convert_to_instant, convert_to_wall_clock, get_local_date
from eavelight.scheduling.moves import draft_visit
from eavelight.scheduling.schemas import RainDayQuery


def push_days(crew: Crew | None, first_day: date, busy_days: Collection[date]) -> dict[date, date]:
    """Map each day that moves to the next work day, up to the first work day that is free."""
    new_days = {}
    day = first_day
    while day in busy_days:
        new_days[day] = get_next_work_day(crew, day) if crew else day + timedelta(days=1)
        day = new_days[day]
    return new_days


def shift_visit(visit: Visit, offset: timedelta, time_zone: str) -> Visit:
    """Move `visit` by whole days. It keeps its wall-clock start across a clock change."""
    start = convert_to_instant(convert_to_wall_clock(visit.start, time_zone) + offset, time_zone)
    return draft_visit(visit.job, visit.job.crew, start, start + (visit.end - visit.start))


def plan_crew_moves(
    crew: Crew | None, visits: Sequence[Visit], query: RainDayQuery, time_zone: str
) -> list[Visit]:
    days = [get_local_date(visit.start, time_zone) for visit in visits]
    new_days = {query.date: query.to_date} if query.to_date else push_days(crew, query.date, days)
    drafts = []
    for visit, day in zip(visits, days, strict=True):
        if day in new_days:
            draft = shift_visit(visit, new_days[day] - day, time_zone)
            # A day that is merged into a busy one has no route order.
            if query.to_date in days:
                draft.job.route_position = None
            drafts.append(draft)
    return drafts


def plan_rain_day(session: Session, query: RainDayQuery) -> list[Visit]:
    """Return the moved visits. Jobs that have started or are done stay where they are."""
    if query.to_date == query.date:
        raise InvalidFieldError("toDate", "Choose a different day")
    time_zone = get_company(session).time_zone
    range_start, _ = get_day_bounds(min(query.date, query.to_date or query.date), time_zone)
    statement = (
        select(Job)
        .where(Job.start >= range_start, Job.status == JobStatus.SCHEDULED)
        .options(joinedload(Job.client), joinedload(Job.crew))
    )
    if query.crew_id:
        statement = statement.filter_by(crew_id=get_active_crew(session, query.crew_id).id)
    visits_by_crew: dict[Crew | None, list[Visit]] = {}
    for visit in get_visits(session.scalars(statement).all()):
        visits_by_crew.setdefault(visit.job.crew, []).append(visit)
    return [
        draft
        for crew, visits in visits_by_crew.items()
        for draft in plan_crew_moves(crew, visits, query, time_zone)
    ]
