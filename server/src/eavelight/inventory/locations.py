from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from eavelight.core.errors import ConflictError, InvalidFieldError
from eavelight.core.pagination import PageQuery, RecordPage, paginate
from eavelight.core.records import add_record, apply_changes, lock_record
from eavelight.inventory.models import Location, Stock
from eavelight.inventory.schemas import LocationCreate, LocationUpdate


def list_locations(session: Session, query: PageQuery) -> RecordPage[Location]:
    statement = select(Location).filter_by(archived=False)
    return paginate(session, statement, query, [Location.created_at, Location.id])


def check_name_is_free(session: Session, name: str, location_id: UUID | None = None) -> None:
    is_taken = exists().where(
        func.lower(Location.name) == name.lower(), Location.id != location_id, ~Location.archived
    )
    if session.scalar(select(is_taken)):
        raise InvalidFieldError("name", "Another location has this name")


def create_location(session: Session, body: LocationCreate) -> Location:
    check_name_is_free(session, body.name)
    return add_record(session, Location(**body.model_dump()))


def update_location(session: Session, location_id: UUID, body: LocationUpdate) -> Location:
    location = lock_record(session, Location, location_id)
    if body.name:
        check_name_is_free(session, body.name, location_id)
    apply_changes(location, body.get_changes(), body.version)
    return location


def archive_location(session: Session, location_id: UUID) -> None:
    location = lock_record(session, Location, location_id)
    if session.scalar(select(exists().where(Stock.location_id == location_id, Stock.qty > 0))):
        raise ConflictError(
            f"{location.name} still holds stock. Transfer it out first.", code="has_stock"
        )
    apply_changes(location, {"archived": True})


def lock_active_location(session: Session, location_id: UUID, field: str) -> Location:
    """Return the location under a shared lock, which keeps it from being archived meanwhile."""
    location = session.get(
        Location, location_id, with_for_update={"read": True}, populate_existing=True
    )
    if location is None or location.archived:
        raise InvalidFieldError(field, "This location doesn't exist anymore. Choose another.")
    return location
