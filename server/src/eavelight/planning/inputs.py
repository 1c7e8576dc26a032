"""Loads what a plan is made from: the crews' working days and the unscheduled jobs."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from eavelight.companies.service import get_company
from eavelight.crews.models import Crew
from eavelight.crews.service import is_work_day
from eavelight.jobs.conflicts import SEASON_LENGTH, get_visits
from eavelight.jobs.models import OPEN_STATUSES, Job, JobType
from eavelight.jobs.service import match_unscheduled
from eavelight.jobs.windows import get_local_date
from eavelight.planning.models import SeasonPlan
from eavelight.planning.shared_members import find_blocked_days
from eavelight.routing.service import create_crew_day, list_crew_jobs
from eavelight.routing.timetable import CrewDay


@dataclass(frozen=True)
class WorkDay:
    crew_day: CrewDay
    # In route order.
    booked_jobs: list[Job]


@dataclass(frozen=True)
class Candidate:
    """An unscheduled job. `install_date` is `date.max` while a takedown's install has no day."""

    job: Job
    install_date: date | None


@dataclass(frozen=True)
class PlanInputs:
    work_days: list[WorkDay]
    candidates: list[Candidate]


def load_work_days(session: Session, plan: SeasonPlan) -> list[WorkDay]:
    crews = session.scalars(
        select(Crew).where(Crew.id.in_(plan.crew_ids), Crew.active).order_by(Crew.created_at)
    ).all()
    company = get_company(session)
    booked_jobs: dict[tuple[UUID | None, date], list[Job]] = defaultdict(list)
    for visit in get_visits(list_crew_jobs(session, plan.crew_ids, plan.from_date, plan.to_date)):
        booked_jobs[visit.job.crew_id, get_local_date(visit.start, company.time_zone)].append(
            visit.job
        )
    blocked_days = find_blocked_days(session, plan, crews)
    day_count = (plan.to_date - plan.from_date).days + 1
    return [
        WorkDay(create_crew_day(company, crew, day), booked_jobs[crew.id, day])
        for day in (plan.from_date + timedelta(days=offset) for offset in range(day_count))
        for crew in crews
        if is_work_day(crew, day) and (crew.id, day) not in blocked_days
    ]


def is_install_of(install: Job, install_date: date, takedown: Job, plan: SeasonPlan) -> bool:
    if install.opportunity_id and takedown.opportunity_id:
        return install.opportunity_id == takedown.opportunity_id
    is_same_season = install_date == date.max or install_date - plan.to_date < SEASON_LENGTH
    return install.property_id == takedown.property_id and is_same_season


def load_install_dates(
    session: Session, plan: SeasonPlan, takedowns: Sequence[Job]
) -> dict[UUID, date]:
    """Return, by takedown id, the day of the unfinished install that it must follow."""
    time_zone = get_company(session).time_zone
    installs_by_client: dict[UUID, list[Job]] = {}
    for install in session.scalars(
        select(Job).where(Job.type == JobType.INSTALL, Job.status.in_(OPEN_STATUSES))
    ):
        installs_by_client.setdefault(install.client_id, []).append(install)
    install_dates: dict[UUID, date] = {}
    for takedown in takedowns:
        for install in installs_by_client.get(takedown.client_id, []):
            day = get_local_date(install.start, time_zone) if install.start else date.max
            if is_install_of(install, day, takedown, plan):
                install_dates[takedown.id] = max(day, install_dates.get(takedown.id, day))
    return install_dates


def load_candidates(session: Session, plan: SeasonPlan) -> list[Candidate]:
    """Return the unscheduled jobs of the plan's type, the most urgent first."""
    jobs = session.scalars(
        select(Job)
        .where(match_unscheduled(plan.from_date), Job.type == plan.job_type)
        .options(joinedload(Job.client), joinedload(Job.property))
        .order_by(Job.latest_date, Job.created_at, Job.id)
    ).all()
    is_takedown = plan.job_type == JobType.TAKEDOWN
    install_dates = load_install_dates(session, plan, jobs) if is_takedown else {}
    return [Candidate(job, install_dates.get(job.id)) for job in jobs]


def load_inputs(session: Session, plan: SeasonPlan) -> PlanInputs:
    return PlanInputs(load_work_days(session, plan), load_candidates(session, plan))
