from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from eavelight.clients.models import Client, ClientStatus, Property
from eavelight.clients.schemas import (
    PropertyCountsOut,
    PropertyCreate,
    PropertyOut,
    PropertyQuery,
    PropertyUpdate,
)
from eavelight.clients.service import ANNOUNCE_CLIENT_JOBS, refresh_search_columns
from eavelight.core.errors import ConflictError, InvalidFieldError
from eavelight.core.outbox import Queue, enqueue_task
from eavelight.core.pagination import Page
from eavelight.core.projection import Projection
from eavelight.core.records import add_record, apply_changes, get_record, lock_record, reload_record
from eavelight.media.service import attach_media, detach_media, get_photo

PROPERTY_PROJECTION = Projection(Property, PropertyOut)


def match_needs_pin() -> ColumnElement[bool]:
    return Property.lat.is_(None) & Property.client.has(status=ClientStatus.ACTIVE)


def list_properties(session: Session, query: PropertyQuery) -> Page[PropertyOut]:
    statement = PROPERTY_PROJECTION.statement.filter_by(**query.get_filters("client_id"))
    if query.needs_pin:
        statement = statement.where(match_needs_pin())
    sort_key = [Property.created_at, Property.id]
    return PROPERTY_PROJECTION.paginate(session, statement, query, sort_key)


def count_properties(session: Session) -> PropertyCountsOut:
    statement = select(func.count()).select_from(Property).where(match_needs_pin())
    return PropertyCountsOut(needs_pin=session.scalars(statement).one())


def check_property_owner(session: Session, property_id: UUID | None, client_id: UUID) -> None:
    if property_id and get_record(session, Property, property_id).client_id != client_id:
        raise InvalidFieldError("propertyId", "This property belongs to another client")


def check_coordinates(lat: float | None, lng: float | None) -> None:
    if (lat is None) != (lng is None):
        missing_field = "lat" if lat is None else "lng"
        raise InvalidFieldError(missing_field, "Enter both latitude and longitude")


def set_photos(session: Session, property_: Property, photo_keys: list[UUID]) -> None:
    for photo in property_.photos:
        detach_media(photo)
    for position, key in enumerate(dict.fromkeys(photo_keys)):
        photo = get_photo(session, key, field="photoKeys")
        attach_media(photo, "property", property_.id, property_.client_id, field="photoKeys")
        photo.position = position
    property_.cover_photo_id = photo_keys[0] if photo_keys else None


def create_property(session: Session, body: PropertyCreate) -> Property:
    client = lock_record(session, Client, body.client_id)
    check_coordinates(body.lat, body.lng)
    property_ = add_record(session, Property(**body.model_dump(exclude={"photo_keys"})))
    set_photos(session, property_, body.photo_keys)
    refresh_search_columns(session, client)
    return reload_record(session, property_)


def update_property(session: Session, property_id: UUID, body: PropertyUpdate) -> Property:
    client = lock_record(session, Client, get_record(session, Property, property_id).client_id)
    property_ = lock_record(session, Property, property_id)
    apply_changes(property_, body.get_changes("photo_keys"), body.version)
    check_coordinates(property_.lat, property_.lng)
    if body.photo_keys is not None:
        set_photos(session, property_, body.photo_keys)
    refresh_search_columns(session, client)
    enqueue_task(session, ANNOUNCE_CLIENT_JOBS, client.id, Queue.DEFAULT)
    return reload_record(session, property_)


def add_photo(session: Session, property_id: UUID, key: UUID) -> Property:
    property_ = lock_record(session, Property, property_id)
    photo_keys = [photo.id for photo in property_.photos]
    if key not in photo_keys:
        set_photos(session, property_, [*photo_keys, key])
        # Raises the version, so that a form that was opened earlier cannot drop this photo.
        apply_changes(property_, {})
    return reload_record(session, property_)


def delete_property(session: Session, property_id: UUID) -> None:
    client = lock_record(session, Client, get_record(session, Property, property_id).client_id)
    property_ = lock_record(session, Property, property_id)
    set_photos(session, property_, [])
    session.delete(property_)
    try:
        session.flush()
    except IntegrityError as error:
        message = "This property has leads, estimates, invoices or jobs and can't be deleted."
        raise ConflictError(message, code="property_has_history") from error
    refresh_search_columns(session, client)
