"""Creates crews and jobs through the API. Times are wall-clock times of the company."""

from datetime import timedelta

from eavelight.core.clock import get_today
from tests.support.records import create_client

TIME_ZONE = "America/Chicago"


def get_future_monday():
    """Return a Monday that is at least a week away."""
    today = get_today(TIME_ZONE)
    return today + timedelta(days=14 - today.weekday())


MONDAY = get_future_monday()


def create_window(day=MONDAY, start="09:00", end="11:00"):
    return {"start": f"{day}T{start}", "end": f"{day}T{end}"}


def create_crew(api, **fields):
    return api.post(
        "/crews", {"name": "Crew A", "memberIds": [], "lat": 41.9, "lng": -87.6} | fields
    )


def create_job(api, **fields):
    client_id = fields.pop("clientId", None) or create_client(api)["id"]
    return api.post("/jobs", {"clientId": client_id, "type": "install"} | create_window() | fields)
