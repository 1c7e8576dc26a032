from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from eavelight.bins.models import StorageBin
from eavelight.bins.numbers import (
    derive_search_text,
    derive_sort_number,
    increment_number,
    parse_bin_text,
)
from eavelight.bins.schemas import StorageBinCreate, StorageBinUpdate
from eavelight.clients.models import Property
from eavelight.core.clock import get_now
from eavelight.core.errors import InvalidFieldError
from eavelight.core.locks import acquire_company_lock
from eavelight.core.records import add_record, apply_changes, lock_record


def lock_bin_numbers(session: Session) -> None:
    """Make other transactions wait before they add or renumber a bin of this company."""
    acquire_company_lock(session, "storage_bins")


def match_number(number: str) -> ColumnElement[bool]:
    return StorageBin.sort_number == derive_sort_number(number)


def find_next_number(session: Session) -> str:
    """Return the first unused number after that of the newest bin."""
    newest_first = select(StorageBin.number).order_by(StorageBin.created_at.desc()).limit(1)
    number = increment_number(session.scalar(newest_first) or "")
    if not session.scalar(select(exists().where(match_number(number)))):
        return number
    used_sort_numbers = set(session.scalars(select(StorageBin.sort_number)))
    while derive_sort_number(number) in used_sort_numbers:
        number = increment_number(number)
    return number


def check_number_is_free(session: Session, number: str, bin_id: UUID | None = None) -> None:
    statement = select(StorageBin).where(match_number(number), StorageBin.id != bin_id)
    if other := session.scalar(statement):
        message = f"Bin {other.number} already belongs to {other.property.client.name}"
        raise InvalidFieldError("number", message, code="bin_number_taken")


def update_search_columns(bin_: StorageBin) -> None:
    bin_.sort_number = derive_sort_number(bin_.number)
    bin_.search_text = derive_search_text(bin_.number, bin_.shelf, bin_.contents)


def change_bin(
    bin_: StorageBin, changes: Mapping[str, Any], loaded_version: int | None = None
) -> None:
    apply_changes(bin_, changes, loaded_version)
    update_search_columns(bin_)


def create_bin(session: Session, body: StorageBinCreate) -> StorageBin:
    lock_record(session, Property, body.property_id)
    lock_bin_numbers(session)
    number = body.number or find_next_number(session)
    check_number_is_free(session, number)
    bin_ = StorageBin(**body.model_dump(exclude={"number"}), number=number)
    update_search_columns(bin_)
    return add_record(session, bin_)


def update_bin(session: Session, bin_id: UUID, body: StorageBinUpdate) -> StorageBin:
    lock_bin_numbers(session)
    bin_ = lock_record(session, StorageBin, bin_id)
    changes = body.get_changes()
    if body.number not in (None, bin_.number):
        check_number_is_free(session, changes["number"], bin_.id)
    if body.status not in (None, bin_.status):
        changes["moved_at"] = get_now()
    change_bin(bin_, changes, body.version)
    return bin_


def add_missing_bins(session: Session, bins: Iterable[tuple[UUID, str]]) -> None:
    """Insert a bin for each (property id, text) that does not exist. Publishes no live event.

    Another property may have the same number, since the text describes bins that already exist.
    """
    rows = [{"property_id": property_id, **parse_bin_text(text)} for property_id, text in bins]
    if rows:
        session.execute(insert(StorageBin).on_conflict_do_nothing().returning(StorageBin.id), rows)
