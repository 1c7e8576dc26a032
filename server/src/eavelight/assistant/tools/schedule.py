from collections.abc import Sequence

from pydantic import Field
from sqlalchemy import ColumnElement, func, or_, select
from sqlalchemy.orm import Session, joinedload

from eavelight.assistant.access import ToolContext
from eavelight.assistant.schemas import LinkOut, LinkTarget, SectionOut
from eavelight.assistant.tools.base import (
    MAX_RECORD_COUNT,
    ToolResult,
    describe_truncation,
    format_count,
    join_details,
)
from eavelight.assistant.tools.client_lookup import ClientArguments, find_client
from eavelight.assistant.tools.periods import (
    PeriodArguments,
    describe_range,
    format_date,
    resolve_period,
)
from eavelight.core.errors import NotFoundError
from eavelight.core.pagination import PageQuery
from eavelight.core.schemas import Line
from eavelight.core.search import normalize_text
from eavelight.crews.models import Crew
from eavelight.crews.service import list_crews
from eavelight.jobs.conflicts import JOB_TYPE_NOUNS
from eavelight.jobs.models import Job, JobStatus, JobType
from eavelight.jobs.service import IS_UNSCHEDULED, match_days, match_unscheduled, match_visible_jobs
from eavelight.jobs.windows import format_window, get_local_date

STATUS_NOTES = {JobStatus.IN_PROGRESS: "in progress", JobStatus.DONE: "done"}


class ScheduleArguments(PeriodArguments, ClientArguments):
    job_type: JobType | None = None
    crew: Line | None = Field(default=None, description="A crew's name.")
    unscheduled: bool = Field(default=False, description="List the jobs that have no date yet.")


def find_crews(session: Session, name: str | None) -> Sequence[Crew]:
    """Return the crews whose name has every word of `name`, or all of them if it is None."""
    crews = list_crews(session, PageQuery(limit=200)).items
    if name is None:
        return crews
    words = set(normalize_text(name).split()) - {"crew", "team"}
    matches = [crew for crew in crews if words <= set(normalize_text(crew.name).split())]
    if not matches:
        raise NotFoundError(f"I couldn't find a crew called “{name}”.")
    return matches


def load_jobs(
    context: ToolContext, conditions: Sequence[ColumnElement[bool]], limit: int
) -> Sequence[Job]:
    statement = (
        select(Job)
        .where(match_visible_jobs(context.user), *conditions)
        .options(*map(joinedload, (Job.client, Job.property, Job.crew)))
    )
    ordering = (Job.sort_time, Job.sort_position, Job.created_at)
    return context.session.scalars(statement.order_by(*ordering).limit(limit)).all()


def describe_job(context: ToolContext, job: Job, *, includes_date: bool = True) -> str:
    when = "Not scheduled yet"
    if job.start and job.end:
        day = format_date(get_local_date(job.start, context.time_zone), context.today)
        window = format_window(job.start, job.end, context.time_zone)
        when = f"{day}, {window}" if includes_date else window
    details = join_details(
        job.client.name,
        JOB_TYPE_NOUNS[job.type],
        job.property.address if job.property else None,
        job.crew.name if job.crew else None,
        STATUS_NOTES.get(job.status),
    )
    return f"{when}: {details}"


def get_schedule(context: ToolContext, arguments: ScheduleArguments) -> ToolResult:
    session, today = context.session, context.today
    client = find_client(session, arguments)
    dates = arguments.resolve_range(today, "upcoming")
    in_range = match_days(dates.first_day, dates.last_day, context.time_zone)
    if client and dates == resolve_period("upcoming", today):
        in_range = or_(in_range, IS_UNSCHEDULED)
    conditions = [match_unscheduled(today) if arguments.unscheduled else in_range]
    subject = "You have"
    if arguments.job_type:
        conditions.append(Job.type == arguments.job_type)
    if arguments.crew:
        crews = find_crews(session, arguments.crew)
        conditions.append(Job.crew_id.in_([crew.id for crew in crews]))
        subject = f"{crews[0].name} has" if len(crews) == 1 else "Those crews have"
    if client:
        conditions.append(Job.client_id == client.id)
        subject = f"{client.name} has"

    count = session.scalars(select(func.count(Job.id)).where(*conditions)).one()
    jobs = load_jobs(context, conditions, MAX_RECORD_COUNT)
    noun = JOB_TYPE_NOUNS[arguments.job_type] if arguments.job_type else "job"
    amount = format_count(count, noun) if count else f"no {noun}s"
    if arguments.unscheduled:
        when, link = "waiting for a date", LinkOut(target=LinkTarget.UNSCHEDULED)
    else:
        when = describe_range(dates, today)
        link = LinkOut(target=LinkTarget.CALENDAR, day=dates.first_day)
    summary = f"{subject} {amount} {when}.{describe_truncation(count > len(jobs))}"
    includes_date = dates.first_day != dates.last_day
    lines = [describe_job(context, job, includes_date=includes_date) for job in jobs]
    return ToolResult(SectionOut(summary=summary, jobs=jobs, link=link), lines)
