from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from eavelight.accounts.access import TeamMember
from eavelight.core.pagination import Page
from eavelight.jobs import service
from eavelight.jobs.schemas import JobOut, JobQuery

router = APIRouter(prefix="/jobs", tags=["jobs"])


@router.get("")
def list_jobs(context: TeamMember, query: Annotated[JobQuery, Query()]) -> Page[JobOut]:
    """List jobs by start time, unscheduled ones last. Crew members get their assigned jobs."""
    return Page[JobOut].model_validate(service.list_jobs(context.session, context.user, query))


@router.get("/{id}")
def get_job(context: TeamMember, id: UUID) -> JobOut:
    return JobOut.model_validate(service.get_job(context.session, context.user, id))
