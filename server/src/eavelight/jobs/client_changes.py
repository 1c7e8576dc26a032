from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.core.events import queue_event
from eavelight.core.runtime import Runtime
from eavelight.jobs.models import OPEN_STATUSES, Job


def announce_client_jobs(runtime: Runtime, session: Session, client_id: UUID) -> None:
    """Publish the open jobs of a changed client or property, since crews receive neither event."""
    statement = select(Job).where(Job.client_id == client_id, Job.status.in_(OPEN_STATUSES))
    for job in session.scalars(statement):
        queue_event(session, job.describe_change())
