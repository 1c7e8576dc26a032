"""Media access that follows from jobs and designs, which the media package cannot import."""

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from eavelight.accounts.models import Role, User
from eavelight.designs.models import Design
from eavelight.jobs.models import Job
from eavelight.media.models import Media
from eavelight.media.service import can_read_media


def is_job_site_media(session: Session, user: User, media: Media) -> bool:
    """Return whether `media` belongs to a job assigned to `user`, or to that job's property."""
    is_assigned = Job.crew_ids.contains([user.id])
    property_ids = select(Job.property_id).where(is_assigned).correlate(None)
    # The installation record shows photos of the property's earlier jobs.
    job_ids = select(Job.id).where(is_assigned | Job.property_id.in_(property_ids))
    render_ids = select(Design.render_id).where(Design.property_id.in_(property_ids))
    has_owner = or_(*(Media.owner_id.in_(ids) for ids in (property_ids, job_ids, render_ids)))
    return session.scalar(select(Media.id).where(Media.id == media.id, has_owner)) is not None


def can_download_media(session: Session, user: User, media: Media) -> bool:
    if can_read_media(user, media):
        return True
    return user.role == Role.CREW and is_job_site_media(session, user, media)
