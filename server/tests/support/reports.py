"""Reads reports, and moves records to the dates that a test needs."""

from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import update

from eavelight.invoices.models import Invoice
from eavelight.opportunities.models import Opportunity
from eavelight.payments.models import Payment
from tests.support.fieldwork import mark_done
from tests.support.records import create_invoice, create_lead, record_payment
from tests.support.schedule import TIME_ZONE, create_job, create_window

PAGE_SIZE = 3


def get_report(company, name, **params):
    return company.admin.get(f"/reports/{name}", **params)


def list_records(company, name, **params):
    """Return every page of the records, in pages small enough to exercise the cursor."""
    records, cursor = [], {}
    while True:
        page = company.admin.get(f"/reports/{name}/records", limit=PAGE_SIZE, **params, **cursor)
        records += page["items"]
        if page["nextCursor"] is None:
            return records
        cursor = {"cursor": page["nextCursor"]}


def sum_field(records, field):
    return sum(record[field] for record in records)


def set_time(company, column, record, local_time):
    """Set `column` of `record` to the company's wall-clock time `local_time`, if one is given."""
    if local_time:
        instant = datetime.fromisoformat(str(local_time)).replace(tzinfo=ZoneInfo(TIME_ZONE))
        with company.runtime.begin(company_id=None) as session:
            statement = update(column.class_).filter_by(id=record["id"])
            session.execute(statement.values({column: instant}))
    return record


def issue_invoice(company, at=None, **fields):
    invoice = create_invoice(company.admin, **fields)
    company.admin.post(f"/invoices/{invoice['id']}/send", {"email": False})
    return set_time(company, Invoice.sent_at, invoice, at)


def pay_invoice(company, invoice, amount, at=None, **fields):
    payment = record_payment(company.admin, invoice, amount, **fields)
    return set_time(company, Payment.at, payment, at)


def refund_payment(company, payment, amount, at=None, **fields):
    body = {"amount": amount, "reason": "Wreath left off"} | fields
    refund = company.admin.post(f"/payments/{payment['id']}/refund", body)
    return set_time(company, Payment.at, refund, at)


def reverse_payment(company, payment, at=None):
    reversal = company.admin.post(f"/payments/{payment['id']}/reverse", {"reason": "Bounced"})
    return set_time(company, Payment.at, reversal, at)


def add_lead(company, lead_source, stage, value=0, at=None):
    lead = create_lead(company.admin, leadSource=lead_source)
    company.admin.patch(f"/opportunities/{lead['id']}", {"value": value})
    company.admin.post(f"/opportunities/{lead['id']}/move", {"stage": stage, "lostReason": "Price"})
    return set_time(company, Opportunity.created_at, lead, at)


def add_worked_job(company, day, crew, duration_minutes, shifts, is_done=True):
    """Create a job on `day`. Each of `shifts` is a user id, a clock-in and a clock-out time."""
    admin = company.admin
    fields = {"crewId": crew["id"] if crew else None, "durationMinutes": duration_minutes}
    job = create_job(admin, **create_window(day, "08:00", "17:00"), **fields)
    for user_id, start, end in shifts:
        times = {"clockIn": f"{day}T{start}", "clockOut": f"{day}T{end}"}
        body = {"userId": user_id, "jobId": job["id"], "reason": "No phone"} | times
        admin.post("/timesheets/entries", body)
    if is_done:
        mark_done(admin, job)
    return job
