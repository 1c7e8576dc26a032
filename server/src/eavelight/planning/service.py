from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import and_, or_, select
from sqlalchemy.orm import Session

from eavelight.companies.service import get_company
from eavelight.core.background import TaskStatus
from eavelight.core.clock import get_now, get_today
from eavelight.core.errors import ConflictError, InvalidFieldError
from eavelight.core.outbox import Queue, enqueue_task
from eavelight.core.records import add_record, lock_record
from eavelight.crews.models import Crew
from eavelight.crews.service import get_active_crew
from eavelight.jobs.booking import change_job, lock_jobs
from eavelight.jobs.models import Job
from eavelight.jobs.service import match_days
from eavelight.planning import fingerprints
from eavelight.planning.inputs import load_inputs
from eavelight.planning.models import SeasonPlan
from eavelight.planning.schemas import PlannedDayOut, SeasonPlanCreate
from eavelight.planning.shared_members import check_no_shared_member

RUN_SEASON_PLAN = "run_season_plan"
MAX_DAY_COUNT = 120


def start_plan(session: Session, body: SeasonPlanCreate) -> SeasonPlan:
    if body.from_date < get_today(get_company(session).time_zone):
        raise InvalidFieldError("fromDate", "Choose today or a later day")
    if body.to_date < body.from_date:
        raise InvalidFieldError("toDate", "The last day is before the first day")
    if (body.to_date - body.from_date).days >= MAX_DAY_COUNT:
        raise InvalidFieldError("toDate", f"Plan up to {MAX_DAY_COUNT} days at a time")
    crews = [get_active_crew(session, crew_id) for crew_id in dict.fromkeys(body.crew_ids)]
    check_no_shared_member(session, crews)
    plan = add_record(session, SeasonPlan(**body.model_dump()))
    enqueue_task(session, RUN_SEASON_PLAN, plan.id, Queue.ROUTING)
    return plan


def lock_plan_jobs(
    session: Session, plan: SeasonPlan, days: list[PlannedDayOut]
) -> dict[UUID, Job]:
    """Lock the plan's crews, then its jobs and the crews' other jobs in its date range."""
    session.execute(
        select(Crew.id)
        .where(Crew.id.in_(plan.crew_ids))
        .order_by(Crew.id)
        .with_for_update(key_share=True)
    )
    is_in_range = match_days(plan.from_date, plan.to_date, get_company(session).time_zone)
    is_planned = Job.id.in_([job_id for day in days for job_id in day.new_job_ids])
    jobs = lock_jobs(session, or_(is_planned, and_(Job.crew_id.in_(plan.crew_ids), is_in_range)))
    return {job.id: job for job in jobs}


def check_not_elapsed(days: list[PlannedDayOut]) -> None:
    now = get_now()
    for day in days:
        if any(stop.window_end < now for stop in day.stops if stop.job_id in day.new_job_ids):
            raise fingerprints.create_outdated_error("The first times in this plan have passed.")


def book_day(session: Session, day: PlannedDayOut, jobs: Mapping[UUID, Job]) -> None:
    for position, stop in enumerate(day.stops):
        changes: dict[str, object] = {"route_position": position}
        if stop.job_id in day.new_job_ids:
            changes |= {"start": stop.window_start, "end": stop.window_end, "crew_id": day.crew_id}
        change_job(session, jobs[stop.job_id], changes)


def apply_plan(session: Session, plan_id: UUID) -> SeasonPlan:
    """Book all of the plan's jobs or none. Applying it again changes nothing."""
    plan = lock_record(session, SeasonPlan, plan_id)
    if plan.status != TaskStatus.READY:
        raise ConflictError("This plan isn't ready.", code="plan_not_ready")
    if plan.applied_at:
        return plan
    days = [PlannedDayOut.model_validate(day) for day in plan.days]
    jobs = lock_plan_jobs(session, plan, days)
    check_not_elapsed(days)
    inputs = load_inputs(session, plan)
    fingerprints.check_fingerprints(
        plan.fingerprints, fingerprints.calculate_fingerprints(inputs, days)
    )
    for day in days:
        book_day(session, day, jobs)
    plan.applied_at = get_now()
    return plan
