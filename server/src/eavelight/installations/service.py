from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.accounts.models import User
from eavelight.bins.service import add_missing_bins
from eavelight.clients.models import Property
from eavelight.core.clock import get_now
from eavelight.core.errors import ConflictError
from eavelight.core.records import add_record, lock_record
from eavelight.fieldwork.intake import get_worked_job
from eavelight.installations.models import Installation
from eavelight.installations.schemas import InstallationEditCreate


def update_installation(
    session: Session, user: User, property_id: UUID, changes: dict[str, str], edited_at: datetime
) -> None:
    """Apply each of `changes`, unless its field was edited at or after `edited_at`.

    An edit that waited offline, or is replayed, therefore never replaces a later one.
    """
    lock_record(session, Property, property_id)
    stored = session.scalar(select(Installation).filter_by(property_id=property_id))
    installation = stored or Installation(property_id=property_id, edit_times={})
    newer_changes = {
        name: value
        for name, value in changes.items()
        if name not in installation.edit_times
        or datetime.fromisoformat(installation.edit_times[name]) < edited_at
    }
    if not newer_changes:
        return
    for name, value in newer_changes.items():
        setattr(installation, name, value)
    installation.edit_times = installation.edit_times | dict.fromkeys(
        newer_changes, edited_at.isoformat()
    )
    installation.updated_at, installation.updated_by_id = edited_at, user.id
    add_record(session, installation)
    session.expire(installation)


def record_edit(session: Session, user: User, body: InstallationEditCreate) -> None:
    job = get_worked_job(session, user, body.job_id)
    if job.property_id is None:
        raise ConflictError("This job has no address to save these to.", code="no_property")
    # A device clock that is ahead must not block the edits that follow.
    edited_at = min(body.recorded_at, get_now())
    update_installation(session, user, job.property_id, body.get_changes(), edited_at)
    if body.storage_bin:
        add_missing_bins(session, [(job.property_id, body.storage_bin)])
