"""Bins that crews take out and put back. A device may send these late, twice or out of order."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.accounts.models import User
from eavelight.bins.models import BinMovement, StorageBin
from eavelight.bins.numbers import derive_sort_number, parse_bin_text
from eavelight.bins.schemas import BinMovementCreate
from eavelight.bins.service import change_bin, lock_bin_numbers
from eavelight.core.clock import get_now
from eavelight.core.errors import ConflictError
from eavelight.core.records import add_record, create_not_found_error, lock_record
from eavelight.fieldwork.intake import record_once
from eavelight.fieldwork.models import JobChange
from eavelight.jobs.models import Job

BIN_FIELDS = {"status", "shelf", "contents", "condition"}


def find_or_add_bin(session: Session, property_id: UUID, number: str) -> StorageBin:
    lock_bin_numbers(session)
    statement = select(StorageBin).filter_by(
        property_id=property_id, sort_number=derive_sort_number(number)
    )
    return session.scalar(statement) or add_record(
        session, StorageBin(property_id=property_id, **parse_bin_text(number))
    )


def lock_moved_bin(session: Session, job: Job, body: BinMovementCreate) -> StorageBin:
    if job.property_id is None:
        raise ConflictError("This job has no address to keep a bin for.", code="no_property")
    bin_id = body.bin_id or find_or_add_bin(session, job.property_id, body.number).id
    bin_ = lock_record(session, StorageBin, bin_id)
    if bin_.property_id != job.property_id:
        raise create_not_found_error(StorageBin)
    return bin_


def record_movement(session: Session, user: User, body: BinMovementCreate) -> BinMovement:
    """Add the movement to the bin's history, and apply it unless the bin has moved since."""

    def move_bin(job: Job, job_change: JobChange | None) -> BinMovement:
        bin_ = lock_moved_bin(session, job, body)
        # A device clock that is ahead must not block the movements that follow.
        moved_at = min(body.recorded_at, get_now())
        if bin_.moved_at is None or bin_.moved_at <= moved_at:
            changes = body.model_dump(include=BIN_FIELDS, exclude_unset=True)
            change_bin(bin_, changes | {"moved_at": moved_at})
        return BinMovement(
            bin_id=bin_.id, status=body.status, condition=body.condition, recorded_at=moved_at
        )

    return record_once(session, user, BinMovement, body, move_bin)
