"""Creates jobs on a line north of the crew's base, where one step is a drive of 2 min 4 s."""

from tests.support.records import create_property
from tests.support.schedule import MONDAY, create_job, create_window

BASE_LAT, BASE_LNG = 41.9, -87.6
STEP_DEGREES = 0.01


def create_site(api, step):
    """Return the job fields of a new property. `step=None` gives one without coordinates."""
    pin = {} if step is None else {"lat": BASE_LAT + step * STEP_DEGREES, "lng": BASE_LNG}
    property_ = create_property(api, **pin)
    return {"clientId": property_["clientId"], "propertyId": property_["id"]}


def book_stop(api, crew, step, start="08:00", end="17:00", day=MONDAY, minutes=30):
    fields = create_site(api, step) | create_window(day, start, end)
    return create_job(api, **fields, crewId=crew["id"], durationMinutes=minutes)["id"]


def create_unscheduled_job(api, step=1, minutes=120, **fields):
    site = fields if "propertyId" in fields else create_site(api, step) | fields
    return create_job(api, **site, start=None, end=None, durationMinutes=minutes)


def run_in_background(api, path, body):
    response = api.send("POST", path, body)
    assert response.status_code == 202, response.text
    return api.get(response.headers["Location"])


def get_route(api, crew, day=MONDAY):
    return api.get("/routes", date=str(day), crewId=crew["id"])
