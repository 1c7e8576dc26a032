"""Keeps a plan from booking a user who belongs to several crews in two places at once."""

from collections.abc import Sequence
from datetime import date
from itertools import combinations
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.accounts.models import User
from eavelight.companies.service import get_company
from eavelight.core.errors import InvalidFieldError
from eavelight.core.records import get_record
from eavelight.crews.models import Crew
from eavelight.jobs.models import OPEN_STATUSES, Job
from eavelight.jobs.service import match_days
from eavelight.jobs.windows import get_local_date
from eavelight.planning.models import SeasonPlan


def check_no_shared_member(session: Session, crews: Sequence[Crew]) -> None:
    for first, second in combinations(crews, 2):
        if shared_ids := set(first.member_ids) & set(second.member_ids):
            name = get_record(session, User, min(shared_ids)).name
            message = f"{name} is on both {first.name} and {second.name}. Plan one crew at a time."
            raise InvalidFieldError("crewIds", message, code="shared_member")


def find_blocked_days(
    session: Session, plan: SeasonPlan, crews: Sequence[Crew]
) -> set[tuple[UUID, date]]:
    """Return each crew id and day on which a member of that crew has a job with another crew."""
    time_zone = get_company(session).time_zone
    bookings = session.execute(
        select(Job.crew_id, Job.crew_ids, Job.start).where(
            match_days(plan.from_date, plan.to_date, time_zone), Job.status.in_(OPEN_STATUSES)
        )
    )
    return {
        (crew.id, get_local_date(booking.start, time_zone))
        for booking in bookings
        for crew in crews
        if booking.crew_id != crew.id and set(booking.crew_ids) & set(crew.member_ids)
    }
