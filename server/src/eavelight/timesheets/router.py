from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from eavelight.accounts.access import Admin, Office
from eavelight.companies.service import get_company
from eavelight.core.csv_export import CsvResponse
from eavelight.core.idempotency import Idempotency
from eavelight.core.pagination import Page, PageQuery
from eavelight.fieldwork.models import TimeEntry
from eavelight.timesheets import entries, export, review, weeks
from eavelight.timesheets.models import TimeEntryAudit
from eavelight.timesheets.schemas import (
    CorrectionCreate,
    TimesheetEntryCreate,
    TimesheetEntryDetailOut,
    TimesheetEntryOut,
    TimesheetOut,
    TimesheetQuery,
)

router = APIRouter(prefix="/timesheets", tags=["timeEntries"])


@router.get("")
def get_timesheet(context: Office, query: Annotated[TimesheetQuery, Query()]) -> TimesheetOut:
    """Return the hours from Sunday to Saturday, in the company's time zone."""
    time_zone = get_company(context.session).time_zone
    return weeks.build_timesheet(context.session, query.date, time_zone)


@router.get("/csv", response_class=CsvResponse)
def export_timesheet(context: Office, query: Annotated[TimesheetQuery, Query()]) -> CsvResponse:
    time_zone = get_company(context.session).time_zone
    timesheet = weeks.build_timesheet(context.session, query.date, time_zone)
    return export.export_timesheet(timesheet, time_zone)


@router.get("/reviews")
def list_time_reviews(
    context: Office, query: Annotated[PageQuery, Query()]
) -> Page[TimesheetEntryOut]:
    """List flagged clock-ins and forgotten clock-outs, oldest first."""
    return Page[TimesheetEntryOut].model_validate(entries.list_reviews(context.session, query))


@router.post("/entries", status_code=201)
def add_timesheet_entry(
    context: Admin, body: TimesheetEntryCreate, idempotency: Idempotency
) -> TimesheetEntryDetailOut:
    """Add hours for someone who never clocked in."""
    session = context.session
    entry = idempotency.create_once(
        session, TimeEntry, lambda: review.add_entry(session, context.user, body)
    )
    return entries.get_entry_detail(session, entry.id)


@router.get("/entries/{id}")
def get_timesheet_entry(context: Office, id: UUID) -> TimesheetEntryDetailOut:
    return entries.get_entry_detail(context.session, id)


@router.post("/entries/{id}/corrections", status_code=201)
def correct_time_entry(
    context: Admin, id: UUID, body: CorrectionCreate, idempotency: Idempotency
) -> TimesheetEntryDetailOut:
    session = context.session
    idempotency.create_once(
        session, TimeEntryAudit, lambda: review.correct_entry(session, context.user, id, body)
    )
    return entries.get_entry_detail(session, id)


@router.post("/entries/{id}/approve")
def approve_time_entry(context: Admin, id: UUID) -> TimesheetEntryDetailOut:
    review.approve_entry(context.session, context.user, id)
    return entries.get_entry_detail(context.session, id)
