from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query

from eavelight.accounts.access import Admin, Office, TeamMember
from eavelight.core.pagination import Page
from eavelight.fieldwork import clocking, queries, reports
from eavelight.fieldwork.schemas import (
    ClockOutCreate,
    CrewScheduleOut,
    JobEventCreate,
    JobEventOut,
    JobNoteCreate,
    JobNoteOut,
    JobPhotoCreate,
    JobPhotoOut,
    JobWorkOut,
    PhotoSharing,
    TimeEntryCreate,
    TimeEntryOut,
    TimeEntryQuery,
)
from eavelight.jobs.service import get_job

time_entry_router = APIRouter(prefix="/time-entries", tags=["timeEntries"])
router = APIRouter(tags=["fieldwork"])


@time_entry_router.get("")
def list_time_entries(
    context: TeamMember, query: Annotated[TimeEntryQuery, Query()]
) -> Page[TimeEntryOut]:
    """List entries, latest clock-in first. Crew members get their own."""
    page = clocking.list_time_entries(context.session, context.user, query)
    return Page[TimeEntryOut].model_validate(page)


@time_entry_router.post("", status_code=201)
def clock_in(context: TeamMember, body: TimeEntryCreate) -> TimeEntryOut:
    """Clock in. Beyond 300 m, or if either position is unknown, `reason` is required."""
    return TimeEntryOut.model_validate(clocking.clock_in(context.session, context.user, body))


@time_entry_router.post("/{id}/clock-out")
def clock_out(context: TeamMember, id: UUID, body: ClockOutCreate) -> TimeEntryOut:
    """End one of the caller's entries. A replay changes nothing."""
    return TimeEntryOut.model_validate(clocking.clock_out(context.session, context.user, id, body))


@time_entry_router.post("/{id}/confirm-pin")
def confirm_pin(context: Admin, id: UUID) -> TimeEntryOut:
    """Use the entry's location as the map pin of a property that has none."""
    return TimeEntryOut.model_validate(clocking.confirm_pin(context.session, id))


@router.get("/crew-schedule")
def get_crew_schedule(context: TeamMember) -> CrewScheduleOut:
    """Return the caller's jobs of the next 14 days and their unfinished ones, with the work."""
    return CrewScheduleOut(items=queries.list_crew_jobs(context.session, context.user))


@router.get("/jobs/{id}/work")
def get_job_work(context: TeamMember, id: UUID) -> JobWorkOut:
    job = get_job(context.session, context.user, id)
    return queries.load_work(context.session, context.user, [job.id])[job.id]


@router.put("/jobs/{id}/shared-photos", status_code=204)
def set_shared_photos(context: Office, id: UUID, body: PhotoSharing) -> None:
    """Choose which of the job's photos the client sees in the portal."""
    reports.set_shared_photos(context.session, id, body.shared_photo_ids)


@router.post("/job-notes", status_code=201)
def add_job_note(context: TeamMember, body: JobNoteCreate) -> JobNoteOut:
    return JobNoteOut.model_validate(reports.add_note(context.session, context.user, body))


@router.post("/job-photos", status_code=201)
def add_job_photo(
    context: TeamMember, body: Annotated[JobPhotoCreate, Form(media_type="multipart/form-data")]
) -> JobPhotoOut:
    storage = context.runtime.adapters.media_storage
    photo = reports.add_photo(context.session, storage, context.user, body)
    return JobPhotoOut.model_validate(photo)


@router.post("/job-completions", status_code=201)
def mark_job_done(context: TeamMember, body: JobEventCreate) -> JobEventOut:
    return JobEventOut.model_validate(reports.mark_done(context.session, context.user, body))
