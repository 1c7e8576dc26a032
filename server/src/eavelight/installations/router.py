from uuid import UUID

from fastapi import APIRouter

from eavelight.accounts.access import Office, TeamMember
from eavelight.clients.models import Property
from eavelight.core.clock import get_now
from eavelight.core.records import get_record
from eavelight.fieldwork.queries import list_crew_jobs
from eavelight.installations import service
from eavelight.installations.queries import describe_installations
from eavelight.installations.schemas import (
    InstallationEditCreate,
    InstallationOut,
    InstallationsOut,
    InstallationUpdate,
)

router = APIRouter(tags=["installations"])


@router.get("/properties/{id}/installation")
def get_installation(context: Office, id: UUID) -> InstallationOut:
    get_record(context.session, Property, id)
    return describe_installations(context.session, [id])[0]


@router.patch("/properties/{id}/installation")
def update_installation(context: Office, id: UUID, body: InstallationUpdate) -> InstallationOut:
    service.update_installation(context.session, context.user, id, body.get_changes(), get_now())
    return describe_installations(context.session, [id])[0]


@router.get("/crew-installations")
def get_crew_installations(context: TeamMember) -> InstallationsOut:
    """Return the records of the properties on the caller's schedule, for offline use."""
    jobs = [item.job for item in list_crew_jobs(context.session, context.user)]
    property_ids = {
        job.property_id for job in jobs if job.property_id and context.user.id in job.crew_ids
    }
    return InstallationsOut(items=describe_installations(context.session, sorted(property_ids)))


@router.post("/installation-edits", status_code=204)
def record_installation_edit(context: TeamMember, body: InstallationEditCreate) -> None:
    """Update the record of a job's property. Each field keeps its latest edit by `recordedAt`."""
    service.record_edit(context.session, context.user, body)
