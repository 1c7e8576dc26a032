"""Loading and changing single rows."""

from collections.abc import Mapping
from typing import Any, TypeVar
from uuid import UUID

from pydantic.alias_generators import to_snake
from sqlalchemy.orm import Session

from eavelight.core.errors import ConflictError, NotFoundError
from eavelight.core.models import Record, Versioned

RecordT = TypeVar("RecordT", bound=Record)


def create_not_found_error(model: type[Record]) -> NotFoundError:
    return NotFoundError(f"{to_snake(model.__name__).replace('_', ' ').capitalize()} not found")


def get_record(session: Session, model: type[RecordT], record_id: UUID) -> RecordT:
    record = session.get(model, record_id)
    if record is None:
        raise create_not_found_error(model)
    return record


def lock_record(session: Session, model: type[RecordT], record_id: UUID) -> RecordT:
    """Reload a row and block other writers of it until the transaction ends."""
    session.flush()
    # key_share selects FOR NO KEY UPDATE, which lets other transactions insert referencing rows.
    record = session.get(
        model, record_id, with_for_update={"of": model, "key_share": True}, populate_existing=True
    )
    if record is None:
        raise create_not_found_error(model)
    return record


def add_record(session: Session, record: RecordT) -> RecordT:
    session.add(record)
    session.flush()
    return record


def apply_changes(
    record: Versioned, changes: Mapping[str, Any], loaded_version: int | None = None
) -> None:
    """Set `changes` on a locked `record`, unless it was edited after `loaded_version`."""
    if loaded_version is not None and loaded_version != record.version:
        raise ConflictError(
            "Someone else changed this while you were editing.", code="version_conflict"
        )
    for name, value in changes.items():
        setattr(record, name, value)
    record.version += 1


def reload_record(session: Session, record: RecordT) -> RecordT:
    """Flush `record` and drop its loaded state, so that its relationships follow changed ids."""
    session.flush()
    session.expire(record)
    return record
