"""Real records for fuzzed requests, so that they get past 404."""

import re
from dataclasses import dataclass
from datetime import datetime
from uuid import uuid4

from pydantic.alias_generators import to_snake
from sqlalchemy import select

from eavelight.core.clock import get_now
from eavelight.core.models import Base
from tests.support.api import Api
from tests.support.designs import EAVE, create_design
from tests.support.fieldwork import add_job_photo, clock_in, create_assigned_job
from tests.support.records import (
    create_approved_estimate,
    create_estimate,
    create_invoice,
    record_payment,
    send_estimate,
    upload_photo,
)
from tests.support.videos import upload_video

REFERENCE = {"points": [[0, 0], [50, 0]], "feet": 20}
# The names that do not end like their table's. `find_table` derives the others.
TABLES_BY_NOUN = {
    "key": "media",
    "ref": "media",
    "shared_photo": "job_photos",
    "member": "users",
    "owner": "users",
    "roofline": "roofline_searches",
    "entry": "time_entries",
    "movement": "inventory_movements",
}


@dataclass(frozen=True)
class Sample:
    start_time: datetime
    callers: dict[str, Api]
    # Records that share a table with others, under the name that a table of their own would have.
    extra_ids: dict[str, list[str]]


def add_sample_stock(company, job):
    admin = company.admin
    item = admin.post("/inventory/items", {"name": uuid4().hex})
    for _ in range(2):
        location = admin.post("/inventory/locations", {"name": uuid4().hex})
        movement = {"itemId": item["id"], "locationId": location["id"]}
        admin.post("/inventory/receipts", movement | {"qty": 1_000})
    company.crew.post("/inventory/usages", movement | {"jobId": job["id"], "qty": 1_001})


def add_sample(company):
    """Create one client with a record of most kinds."""
    # These callers precede start_time, so that no fuzzed request deactivates them.
    admin, crew = company.admin, company.crew
    start_time = get_now()
    job = create_assigned_job(company)
    client_id, property_id = job["clientId"], job["propertyId"]
    owner = {"clientId": client_id, "propertyId": property_id}
    clock_in(crew, job)
    add_job_photo(crew, job)
    add_sample_stock(company, job)
    design = create_design(admin, {"id": property_id})
    admin.post(f"/designs/{design['id']}/send", {})
    measurement = {"references": [REFERENCE], "lines": [EAVE], "propertyId": property_id}
    admin.post("/measurements", measurement | {"photoKey": upload_photo(admin)["key"]})
    note = admin.post("/timeline/notes", {"clientId": client_id, "text": "Prefers warm white"})
    logo_key = upload_photo(admin)["key"]
    admin.patch("/company", {"logoKey": logo_key, "projectNumbersBeta": True})
    record_payment(company.add_member("staff"), create_invoice(admin, clientId=client_id), 10_000)
    create_invoice(admin, clientId=client_id)
    create_approved_estimate(company, **owner)
    callers = {
        "admin": admin,
        "crew": crew,
        "client": company.sign_in_client(client_id),
        "link": send_estimate(company, create_estimate(admin, **owner)),
    }
    extra_ids = {
        "photos": [upload_photo(admin)["key"] for _ in range(2)],
        "videos": [upload_video(admin)["key"]],
        "notes": [note["id"]],
        "logos": [logo_key],
    }
    return Sample(start_time, callers, extra_ids)


def load_record_ids(company, created_after):
    """Return each table's ids created after `created_after`, or else all of its ids."""
    ids_by_table = {}
    with company.runtime.begin(company_id=None) as session:
        for name, table in Base.metadata.tables.items():
            if {"id", "company_id", "created_at"} <= set(table.c.keys()):
                rows = session.execute(
                    select(table.c.id, table.c.created_at)
                    .where(table.c.company_id == company.id)
                    .order_by(table.c.created_at)
                ).all()
                recent_rows = [row for row in rows if row.created_at > created_after]
                ids_by_table[name] = [str(row.id) for row in recent_rows or rows]
    return ids_by_table


def find_table(name, table_names):
    """Return the table that a field or path segment names: "fromLocationId", "time-entries"."""
    snake_name = re.sub(r"_(id|key)s?$", "", to_snake(name))
    words = convert_to_singular(snake_name).split("_")
    for start_index in range(len(words)):
        noun = "_".join(words[start_index:])
        if noun in TABLES_BY_NOUN:
            return TABLES_BY_NOUN[noun]
        for table_name in sorted(table_names, key=len):
            if f"_{convert_to_singular(table_name)}".endswith(f"_{noun}"):
                return table_name
    return None


def convert_to_singular(noun):
    return re.sub(r"ies$", "y", noun).removesuffix("s")
