from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, and_, or_, select
from sqlalchemy.orm import Session, joinedload

from eavelight.accounts.models import User
from eavelight.companies.service import get_company
from eavelight.core.clock import get_day_bounds, get_today
from eavelight.fieldwork.clocking import select_visible_entries
from eavelight.fieldwork.intake import FieldRecordT
from eavelight.fieldwork.models import JobCompletion, JobNote, JobPhoto, TimeEntry
from eavelight.fieldwork.schemas import CrewJobOut, JobWorkOut
from eavelight.jobs.models import Job, JobStatus
from eavelight.jobs.route_order import build_route_sort_key
from eavelight.media.models import Media

SCHEDULE_DAY_COUNT = 14
MAX_PORTAL_PHOTO_COUNT = 60


def load_by_job(
    session: Session, statement: Select[FieldRecordT], job_ids: Sequence[UUID]
) -> defaultdict[UUID, list[FieldRecordT]]:
    records_by_job = defaultdict(list)
    for record in session.scalars(statement.where(statement.selected_columns.job_id.in_(job_ids))):
        records_by_job[record.job_id].append(record)
    return records_by_job


def load_work(session: Session, user: User, job_ids: Sequence[UUID]) -> dict[UUID, JobWorkOut]:
    entries = load_by_job(
        session, select_visible_entries(user).order_by(TimeEntry.clock_in), job_ids
    )
    photos = load_by_job(session, select(JobPhoto).order_by(JobPhoto.recorded_at), job_ids)
    notes = load_by_job(session, select(JobNote).order_by(JobNote.recorded_at), job_ids)
    completions = load_by_job(
        session, select(JobCompletion).order_by(JobCompletion.recorded_at), job_ids
    )
    return {
        job_id: JobWorkOut.model_validate(
            {
                "time_entries": entries[job_id],
                "photos": photos[job_id],
                "notes": notes[job_id],
                "completions": completions[job_id],
            }
        )
        for job_id in job_ids
    }


def list_crew_jobs(session: Session, user: User) -> list[CrewJobOut]:
    """Return the jobs that the device of `user` keeps for offline use, in start order."""
    time_zone = get_company(session).time_zone
    today_start, _ = get_day_bounds(get_today(time_zone), time_zone)
    span = timedelta(days=SCHEDULE_DAY_COUNT)
    is_assigned = and_(
        Job.crew_ids.contains([user.id]),
        Job.start < today_start + span,
        or_(Job.start >= today_start, Job.status == JobStatus.IN_PROGRESS),
    )
    # A member must be able to clock out of a job that was moved or reassigned meanwhile.
    open_job_ids = session.scalars(
        select(TimeEntry.job_id).filter_by(user_id=user.id, clock_out=None)
    ).all()
    jobs = session.scalars(
        select(Job)
        .options(*map(joinedload, (Job.client, Job.property, Job.project, Job.crew)))
        .where(or_(is_assigned, Job.id.in_(open_job_ids)))
        .order_by(*build_route_sort_key(get_today(time_zone), SCHEDULE_DAY_COUNT, time_zone))
    ).all()
    work_by_job = load_work(session, user, [job.id for job in jobs])
    return [CrewJobOut.model_validate({"job": job, "work": work_by_job[job.id]}) for job in jobs]


def list_shared_media(session: Session, client_id: UUID) -> Sequence[Media]:
    return session.scalars(
        select(Media)
        .join(JobPhoto, JobPhoto.media_id == Media.id)
        .where(Media.client_id == client_id, JobPhoto.shared_at.is_not(None))
        .order_by(JobPhoto.recorded_at.desc())
        .limit(MAX_PORTAL_PHOTO_COUNT)
    ).all()
