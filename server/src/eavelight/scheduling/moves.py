"""Previews and applies several bookings at once. Rain days and batches both produce moves."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.orm import Session

from eavelight.companies.service import get_company
from eavelight.core.errors import ConflictError, InvalidFieldError
from eavelight.core.records import create_not_found_error
from eavelight.crews.models import Crew
from eavelight.jobs.booking import change_job, lock_jobs
from eavelight.jobs.conflicts import Visit, compare_visits, load_related_visits
from eavelight.jobs.models import Job, JobStatus
from eavelight.jobs.schemas import WarningKind, validate_year
from eavelight.jobs.windows import convert_to_instant, get_local_date
from eavelight.scheduling.schemas import Move, MoveOut, MovesOut

# These describe a crew's whole day, so only the first move to that day carries them.
DAY_WARNING_KINDS = (WarningKind.OVER_CAPACITY, WarningKind.DAY_OFF)
COPIED_ATTRIBUTES = (
    "id",
    "version",
    "type",
    "client",
    "client_id",
    "property_id",
    "opportunity_id",
    "start",
    "duration_minutes",
    "route_position",
    "earliest_date",
    "latest_date",
)


def draft_visit(job: Job, crew: Crew | None, start: datetime, end: datetime) -> Visit:
    """Return a visit of an unsaved copy of `job`, so that a preview writes nothing."""
    copy = Job(
        **{name: getattr(job, name) for name in COPIED_ATTRIBUTES},
        crew=crew,
        crew_id=crew.id if crew else None,
        crew_ids=crew.member_ids if crew else [],
    )
    return Visit(copy, start, end)


def check_date_range(drafts: Sequence[Visit]) -> None:
    try:
        for draft in drafts:
            validate_year(draft.start)
            validate_year(draft.end)
    except ValueError as error:
        raise InvalidFieldError("date", str(error)) from error


def preview_moves(session: Session, drafts: Sequence[Visit]) -> MovesOut:
    check_date_range(drafts)
    company = get_company(session)
    visits = [*drafts, *load_related_visits(session, drafts)] if drafts else []
    described_days = set()
    moves = []
    for draft in sorted(drafts, key=lambda visit: visit.start):
        job = draft.job
        others = [
            visit
            for visit in visits
            if visit is not draft
            and (visit.is_within_a_day(draft) or visit.job.client_id == job.client_id)
        ]
        warnings = compare_visits(session, draft, others, job.crew)
        crew_day = (job.crew_id, get_local_date(draft.start, company.time_zone))
        if crew_day in described_days:
            warnings = [warning for warning in warnings if warning.kind not in DAY_WARNING_KINDS]
        described_days.add(crew_day)
        moves.append(
            MoveOut(
                job_id=job.id,
                version=job.version,
                start=draft.start,
                end=draft.end,
                crew_id=job.crew_id,
                route_position=job.route_position,
                type=job.type,
                client_name=job.client.name,
                previous_start=job.start,
                warnings=warnings,
            )
        )
    return MovesOut(moves=moves, sends_emails=company.send_visit_emails)


def apply_moves(session: Session, moves: Sequence[Move]) -> None:
    """Apply every move or none. A move that is already in effect is skipped, so a retry is safe."""
    time_zone = get_company(session).time_zone
    jobs = {job.id: job for job in lock_jobs(session, Job.id.in_([move.job_id for move in moves]))}
    for move in moves:
        job = jobs.get(move.job_id)
        if job is None:
            raise create_not_found_error(Job)
        start, end = (convert_to_instant(value, time_zone) for value in (move.start, move.end))
        if (job.start, job.end, job.crew_id) == (start, end, move.crew_id):
            continue
        if job.version != move.version or job.status != JobStatus.SCHEDULED:
            message = f"{job.client.name}'s job just changed. Review the new preview."
            raise ConflictError(message, code="stale_preview")
        change_job(session, job, move.model_dump(exclude={"job_id", "version"}))
