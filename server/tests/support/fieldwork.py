"""Records work on a job through the API. Keyword arguments replace fields of the request body."""

from datetime import timedelta
from uuid import uuid4

from eavelight.core.clock import get_now, get_today
from tests.support.records import create_property, encode_photo
from tests.support.schedule import TIME_ZONE, create_crew, create_job, create_window

SITE = {"lat": 41.88, "lng": -87.63}


def get_past_time(hours):
    return (get_now() - timedelta(hours=hours)).replace(microsecond=0).isoformat()[:-6] + "Z"


def create_assigned_job(company, pin=SITE, **fields):
    """Create a job for today whose crew is `company.crew`."""
    admin = company.admin
    crew = create_crew(admin, name=f"Crew {uuid4().hex[:6]}", memberIds=[company.crew.user_id])
    property_ = create_property(admin, **pin)
    defaults = create_window(get_today(TIME_ZONE)) | {
        "clientId": property_["clientId"],
        "propertyId": property_["id"],
        "crewId": crew["id"],
    }
    return create_job(admin, **(defaults | fields))


def create_work_body(job, **fields):
    return {"id": str(uuid4()), "jobId": job["id"], "jobStart": job["start"]} | fields


def create_clock_in_body(job, **fields):
    return create_work_body(job, clockIn=get_past_time(3), **SITE) | fields


def clock_in(api, job, **fields):
    return api.post("/time-entries", create_clock_in_body(job, **fields))


def clock_out(api, entry, time=None):
    body = {"clockOut": time or get_past_time(1)}
    return api.post(f"/time-entries/{entry['id']}/clock-out", body)


def add_job_note(api, job, **fields):
    return api.post("/job-notes", create_work_body(job, text="Timer set to 5 PM") | fields)


def add_job_photo(api, job, **fields):
    files = {"file": ("roof.jpg", encode_photo())}
    return api.post("/job-photos", data=create_work_body(job, **fields), files=files)


def mark_done(api, job, **fields):
    return api.post("/job-completions", create_work_body(job, **fields))
