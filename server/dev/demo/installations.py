"""Fills in the site details of the demo crew's properties."""

from uuid import UUID

from sqlalchemy import select

from eavelight.accounts.models import User
from eavelight.core.clock import get_now
from eavelight.core.records import get_record
from eavelight.core.runtime import Runtime
from eavelight.installations.service import update_installation
from eavelight.jobs.models import Job

SITE_DETAILS = (
    {
        "gate_code": "4821#",
        "ladder_notes": "28 ft extension for the gable. Soft ground by the downspout.",
        "outlet_location": "Left of the porch, behind the hedge",
        "timer_schedule": "Dusk to 11 PM",
    },
    {
        "outlet_location": "Soffit outlet above the garage, switched inside",
        "timer_location": "Garage wall, by the side door",
        "timer_schedule": "5 PM to midnight",
    },
)


def load_installations(runtime: Runtime, company_id: UUID, crew_user_id: UUID) -> None:
    with runtime.begin(company_id) as session:
        user = get_record(session, User, crew_user_id)
        statement = select(Job.property_id).where(Job.crew_ids.contains([crew_user_id]))
        property_ids = dict.fromkeys(session.scalars(statement.order_by(Job.start)))
        for index, property_id in enumerate(property_ids):
            details = SITE_DETAILS[index % len(SITE_DETAILS)]
            update_installation(session, user, property_id, details, get_now())
