"""Reads and saves the order of a crew's day."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from eavelight.companies.models import Company
from eavelight.companies.service import get_company
from eavelight.core.errors import ConflictError, InvalidFieldError
from eavelight.core.outbox import Queue, enqueue_task
from eavelight.core.records import add_record
from eavelight.crews.models import Crew
from eavelight.crews.service import get_active_crew
from eavelight.jobs.booking import change_job, lock_jobs
from eavelight.jobs.models import Job
from eavelight.jobs.route_order import build_route_sort_key
from eavelight.jobs.service import match_day, match_days
from eavelight.routing.driving import DriveEstimator
from eavelight.routing.models import RouteOptimization
from eavelight.routing.responses import build_skipped_job, build_timetable_out
from eavelight.routing.schemas import RouteKey, RouteOut, RouteUpdate, SkipReason
from eavelight.routing.timetable import CrewDay, RouteStop, create_stops

RUN_ROUTE_OPTIMIZATION = "run_route_optimization"
DAY_CHANGED_MESSAGE = "This day's jobs have just changed. Check the route and try again."


def create_crew_day(company: Company, crew: Crew, day: date) -> CrewDay:
    return CrewDay(crew, day, company.time_zone, DriveEstimator.from_company(company))


def get_crew_day(session: Session, crew_id: UUID, day: date) -> CrewDay:
    return create_crew_day(get_company(session), get_active_crew(session, crew_id), day)


def list_crew_jobs(
    session: Session, crew_ids: Sequence[UUID], first_day: date, last_day: date
) -> Sequence[Job]:
    """Return the jobs of `crew_ids` from `first_day` to `last_day`, in route order."""
    time_zone = get_company(session).time_zone
    return session.scalars(
        select(Job)
        .where(match_days(first_day, last_day, time_zone), Job.crew_id.in_(crew_ids))
        .options(joinedload(Job.client), joinedload(Job.property))
        .order_by(*build_route_sort_key(first_day, (last_day - first_day).days + 1, time_zone))
    ).all()


def list_day_jobs(session: Session, crew_day: CrewDay) -> Sequence[Job]:
    return list_crew_jobs(session, [crew_day.crew.id], crew_day.day, crew_day.day)


def lock_day_jobs(session: Session, crew_day: CrewDay) -> Sequence[Job]:
    is_on_day = match_day(crew_day.day, crew_day.time_zone)
    return lock_jobs(session, is_on_day, Job.crew_id == crew_day.crew.id)


def select_route_stops(crew_day: CrewDay, jobs: Sequence[Job]) -> list[RouteStop]:
    """Return the stops that have coordinates, in the order of `jobs`.

    Once an order is saved, a job outside it joins only if that makes no stop later for its window.
    """
    stops = [stop for stop in create_stops(jobs) if stop.location]
    route = [stop for stop in stops if stop.job.route_position is not None]
    if not route:
        return stops
    late_seconds = crew_day.build_timetable(route).late_seconds
    for new_stop in [stop for stop in stops if stop.job.route_position is None]:
        job_ids = {stop.job.id for stop in (*route, new_stop)}
        candidate = [stop for stop in stops if stop.job.id in job_ids]
        if crew_day.build_timetable(candidate).late_seconds <= late_seconds:
            route = candidate
    return route


def build_route(session: Session, crew_day: CrewDay) -> RouteOut:
    jobs = list_day_jobs(session, crew_day)
    stops = select_route_stops(crew_day, jobs)
    job_ids = [stop.job.id for stop in stops]
    skipped = [
        build_skipped_job(
            stop.job, SkipReason.WINDOW_CONFLICT if stop.location else SkipReason.NO_COORDINATES
        )
        for stop in create_stops(jobs)
        if stop.job.id not in job_ids
    ]
    timetable = build_timetable_out(crew_day, crew_day.build_timetable(stops))
    return RouteOut(**dict(timetable), job_ids=job_ids, skipped=skipped)


def save_order(session: Session, jobs: Sequence[Job], job_ids: Sequence[UUID]) -> None:
    """Number the locked `jobs` of one crew's day. Those outside `job_ids` get no position."""
    positions = {job_id: index for index, job_id in enumerate(job_ids)}
    for job in jobs:
        if job.route_position != positions.get(job.id):
            change_job(session, job, {"route_position": positions.get(job.id)})


def update_route(session: Session, body: RouteUpdate) -> RouteOut:
    if len(set(body.job_ids)) != len(body.job_ids):
        raise InvalidFieldError("jobIds", "List each job once")
    crew_day = get_crew_day(session, body.crew_id, body.date)
    jobs = lock_day_jobs(session, crew_day)
    if not set(body.job_ids) <= {job.id for job in jobs}:
        raise ConflictError(DAY_CHANGED_MESSAGE, code="day_changed")
    save_order(session, jobs, body.job_ids)
    return build_route(session, crew_day)


def start_optimization(session: Session, body: RouteKey) -> RouteOptimization:
    crew = get_active_crew(session, body.crew_id)
    optimization = add_record(session, RouteOptimization(date=body.date, crew_id=crew.id))
    enqueue_task(session, RUN_ROUTE_OPTIMIZATION, optimization.id, Queue.ROUTING)
    return optimization
