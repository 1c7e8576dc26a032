from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from eavelight.accounts.models import User
from eavelight.clients.property_service import check_coordinates
from eavelight.core.errors import InvalidFieldError
from eavelight.core.pagination import PageQuery, RecordPage, paginate
from eavelight.core.records import (
    add_record,
    apply_changes,
    create_not_found_error,
    get_record,
    lock_record,
)
from eavelight.crews.models import Crew, CrewColour
from eavelight.crews.schemas import CrewCreate, CrewUpdate


def list_crews(session: Session, query: PageQuery) -> RecordPage[Crew]:
    return paginate(session, select(Crew).filter_by(active=True), query, [Crew.created_at, Crew.id])


def get_active_crew(session: Session, crew_id: UUID) -> Crew:
    crew = get_record(session, Crew, crew_id)
    if not crew.active:
        raise create_not_found_error(Crew)
    return crew


def lock_active_crew(session: Session, crew_id: UUID) -> Crew:
    return get_active_crew(session, lock_record(session, Crew, crew_id).id)


def is_work_day(crew: Crew, day: date) -> bool:
    return day.isoweekday() in crew.work_days


def get_next_work_day(crew: Crew, day: date) -> date:
    following_days = (day + timedelta(days=offset) for offset in range(1, 8))
    return next(candidate for candidate in following_days if is_work_day(crew, candidate))


def calculate_work_minutes(crew: Crew) -> int:
    start, end = (datetime.combine(date.min, value) for value in (crew.work_start, crew.work_end))
    return int((end - start).total_seconds()) // 60


def choose_colour(session: Session) -> CrewColour:
    used_colours = list(session.scalars(select(Crew.colour).filter_by(active=True)))
    return min(CrewColour, key=used_colours.count)


def check_members(session: Session, member_ids: list[UUID]) -> None:
    member_count = session.scalar(
        select(func.count()).where(User.id.in_(member_ids), User.client_id.is_(None))
    )
    if member_count != len(member_ids):
        raise InvalidFieldError("memberIds", "Choose people from your team")


def check_crew(crew: Crew) -> None:
    check_coordinates(crew.lat, crew.lng)
    if crew.work_end <= crew.work_start:
        raise InvalidFieldError("workEnd", "The day must end after it starts")


def create_crew(session: Session, body: CrewCreate) -> Crew:
    check_members(session, body.member_ids)
    crew = Crew(**body.model_dump(exclude={"colour"}), colour=body.colour or choose_colour(session))
    check_crew(crew)
    return add_record(session, crew)


def update_crew(session: Session, crew_id: UUID, body: CrewUpdate) -> Crew:
    crew = lock_active_crew(session, crew_id)
    check_members(session, body.member_ids or [])
    apply_changes(crew, body.get_changes(), body.version)
    check_crew(crew)
    return crew
