"""The jobs that the Calendar and the Unscheduled list show."""

from collections.abc import Sequence
from datetime import datetime, time
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, joinedload

from eavelight.accounts.models import User
from eavelight.clients.models import Property
from eavelight.companies.service import get_company
from eavelight.core.clock import get_today
from eavelight.core.errors import InvalidFieldError
from eavelight.core.pagination import Page
from eavelight.core.projection import Projection
from eavelight.estimates.models import IS_SIGNED, Estimate
from eavelight.invoices.models import Invoice, InvoiceStatus
from eavelight.jobs.conflicts import Visit, get_visits
from eavelight.jobs.models import Job
from eavelight.jobs.service import match_days, match_unscheduled, match_visible_jobs
from eavelight.jobs.windows import convert_to_wall_clock, count_minutes, get_local_date
from eavelight.scheduling.schemas import (
    CalendarJobOut,
    DepositStatus,
    ScheduleOut,
    ScheduleQuery,
    UnscheduledJobOut,
    UnscheduledQuery,
)

MAX_DAY_COUNT = 42
UNSCHEDULED_PROJECTION = Projection(Job, UnscheduledJobOut)


def build_calendar_job(visit: Visit, time_zone: str) -> CalendarJobOut:
    job = visit.job
    day = get_local_date(visit.start, time_zone)
    midnight = datetime.combine(day, time.min)
    return CalendarJobOut(
        id=job.id,
        version=job.version,
        type=job.type,
        status=job.status,
        start=visit.start,
        end=visit.end,
        date=day,
        start_minute=count_minutes(midnight, convert_to_wall_clock(visit.start, time_zone)),
        end_minute=count_minutes(midnight, convert_to_wall_clock(visit.end, time_zone)),
        duration_minutes=job.duration_minutes,
        crew_id=job.crew_id,
        client_id=job.client_id,
        client_name=job.client.name,
        property_id=job.property_id,
        address=job.property.address if job.property else None,
        earliest_date=job.earliest_date,
        latest_date=job.latest_date,
    )


def get_schedule(session: Session, query: ScheduleQuery) -> ScheduleOut:
    if not 0 <= (query.to_date - query.from_date).days < MAX_DAY_COUNT:
        raise InvalidFieldError("toDate", f"Choose a range of 1 to {MAX_DAY_COUNT} days")
    time_zone = get_company(session).time_zone
    jobs = session.scalars(
        select(Job)
        .where(match_days(query.from_date, query.to_date, time_zone))
        .options(
            joinedload(Job.client),
            joinedload(Job.property).load_only(Property.address).raiseload("*"),
        )
        .order_by(Job.start, Job.route_position, Job.created_at)
    ).all()
    is_unscheduled = match_unscheduled(get_today(time_zone))
    return ScheduleOut(
        jobs=[build_calendar_job(visit, time_zone) for visit in get_visits(jobs)],
        unscheduled_count=session.scalars(select(func.count()).where(is_unscheduled)).one(),
    )


def get_deposit_statuses(
    session: Session, jobs: Sequence[UnscheduledJobOut]
) -> dict[UUID | None, DepositStatus]:
    """Return the deposit status by opportunity id, for the opportunities that have a deposit."""
    rows = session.execute(
        select(Estimate.opportunity_id, func.coalesce(Invoice.paid, 0) >= Estimate.deposit)
        .outerjoin(
            Invoice, (Invoice.estimate_id == Estimate.id) & (Invoice.status != InvoiceStatus.VOID)
        )
        .where(
            Estimate.opportunity_id.in_([job.opportunity_id for job in jobs]),
            IS_SIGNED,
            Estimate.deposit > 0,
        )
    )
    return {
        opportunity_id: DepositStatus.PAID if is_paid else DepositStatus.UNPAID
        for opportunity_id, is_paid in rows
    }


def list_unscheduled_jobs(
    session: Session, user: User, query: UnscheduledQuery
) -> Page[UnscheduledJobOut]:
    today = get_today(get_company(session).time_zone)
    is_unscheduled = match_unscheduled(today, is_later_season=query.later_season)
    statement = UNSCHEDULED_PROJECTION.statement.where(is_unscheduled, match_visible_jobs(user))
    statement = statement.filter_by(**query.get_filters("type"))
    sort_key = [Job.sort_deadline, Job.created_at, Job.id]
    page = UNSCHEDULED_PROJECTION.paginate(session, statement, query, sort_key)
    statuses = get_deposit_statuses(session, page.items)
    for item in page.items:
        item.deposit_status = statuses.get(item.opportunity_id)
    return page
