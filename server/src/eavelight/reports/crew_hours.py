"""Clocked hours against estimated hours, for the done jobs that were scheduled in a range."""

from typing import Any

from sqlalchemy import ColumnElement, Integer, Select, and_, func, not_, select, true
from sqlalchemy.orm import Bundle, Session

from eavelight.clients.models import Client
from eavelight.companies.service import get_company
from eavelight.core.database import match_company
from eavelight.core.pagination import RecordPage, paginate
from eavelight.crews.models import Crew
from eavelight.fieldwork.models import TimeEntry
from eavelight.jobs.models import Job, JobStatus
from eavelight.reports.aggregates import add_figures, sum_where
from eavelight.reports.ranges import DateRange, match_range
from eavelight.reports.schemas import (
    UNSET,
    CrewHoursOut,
    CrewHoursRecordQuery,
    CrewHoursReportOut,
    HoursFiguresOut,
)

# Job.duration_minutes is the time on site, which every assigned member spends.
ESTIMATED_MINUTES = Job.duration_minutes * func.greatest(func.cardinality(Job.crew_ids), 1)
# Each entry is rounded down to whole minutes, as on a timesheet. An open entry gives null.
ENTRY_MINUTES = func.floor(func.date_part("epoch", TimeEntry.clock_out - TimeEntry.clock_in) / 60)

# Aggregates over the time entries of one job.
WORKED_MINUTES = func.coalesce(func.sum(ENTRY_MINUTES.cast(Integer)), 0).label("worked_minutes")
IS_TIMED = func.coalesce(func.every(TimeEntry.clock_out.is_not(None)), False).label("is_timed")


def match_jobs(date_range: DateRange, time_zone: str) -> ColumnElement[bool]:
    return and_(Job.status == JobStatus.DONE, match_range(Job.start, date_range, time_zone))


def build_crew_hours_report(session: Session, date_range: DateRange) -> CrewHoursReportOut:
    """Return the crews that have done jobs, by name. Jobs without a crew come last."""
    job = (
        select(Job.crew_id, ESTIMATED_MINUTES.label("estimated_minutes"), WORKED_MINUTES, IS_TIMED)
        # A job without entries joins one row of nulls, so it is not timed either.
        .outerjoin(TimeEntry, and_(TimeEntry.job_id == Job.id, match_company(session, TimeEntry)))
        .where(match_company(session, Job))
        .where(match_jobs(date_range, get_company(session).time_zone))
        .group_by(Job.id)
        .subquery()
    ).c
    figures = (
        select(
            job.crew_id,
            func.count().filter(job.is_timed).label("job_count"),
            func.count().filter(not_(job.is_timed)).label("untimed_job_count"),
            sum_where(job.estimated_minutes, job.is_timed).label("estimated_minutes"),
            sum_where(job.worked_minutes, job.is_timed).label("worked_minutes"),
        )
        .group_by(job.crew_id)
        .subquery()
    )
    statement = (
        select(figures, Crew)
        .outerjoin_from(figures, Crew, Crew.id == figures.c.crew_id)
        .order_by(func.lower(Crew.name).nulls_last(), Crew.id)
    )
    rows = [
        CrewHoursOut.model_validate({**row._asdict(), "crew": row.Crew})
        for row in session.execute(statement)
    ]
    return CrewHoursReportOut(rows=rows, total=add_figures(HoursFiguresOut, rows))


def list_crew_hours_records(session: Session, query: CrewHoursRecordQuery) -> RecordPage[Any]:
    """Return rows with the fields of JobLabourOut."""
    time_zone = get_company(session).time_zone
    labour = select(WORKED_MINUTES, IS_TIMED).where(TimeEntry.job_id == Job.id).lateral()
    record: Bundle[Any] = Bundle(
        "record",
        Job.id,
        Job.type,
        Job.start,
        Job.sort_time,
        Client.name.label("client_name"),
        ESTIMATED_MINUTES.label("estimated_minutes"),
        labour.c.worked_minutes,
    )
    statement: Select[Any] = (
        select(record)
        .join_from(Job, Job.client)
        .join(labour, true())
        .where(match_jobs(query, time_zone))
        # Repeats the range on the sort key, so that the index scan starts at `to_date`.
        .where(match_range(Job.sort_time, query, time_zone))
        .where(labour.c.is_timed == query.is_timed)
    )
    if query.crew_id:
        statement = statement.where(
            Job.crew_id == (None if query.crew_id == UNSET else query.crew_id)
        )
    return paginate(session, statement, query, [Job.sort_time, Job.id], descending=True)
