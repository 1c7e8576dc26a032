"""Changes to a crew that also change its jobs."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from eavelight.crews import service as crew_service
from eavelight.crews.models import Crew
from eavelight.crews.schemas import CrewUpdate
from eavelight.jobs.booking import change_job, lock_jobs
from eavelight.jobs.models import OPEN_STATUSES, Job


def lock_open_jobs(session: Session, crew: Crew) -> Sequence[Job]:
    return lock_jobs(session, Job.crew_id == crew.id, Job.status.in_(OPEN_STATUSES))


def update_crew(session: Session, crew_id: UUID, body: CrewUpdate) -> Crew:
    """Edit a crew. Its open jobs follow its members; finished jobs keep those who did them."""
    crew = crew_service.update_crew(session, crew_id, body)
    for job in lock_open_jobs(session, crew):
        if job.crew_ids != crew.member_ids:
            change_job(session, job, {"crew_ids": crew.member_ids})
    return crew


def remove_crew(session: Session, crew_id: UUID) -> None:
    """Deactivate a crew. Its open jobs keep their windows and have no crew."""
    crew = crew_service.lock_active_crew(session, crew_id)
    for job in lock_open_jobs(session, crew):
        change_job(session, job, {"crew_id": None})
    crew.active = False
