"""Reads the stock ledger and closes its reviews."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, joinedload

from eavelight.accounts.models import Role, User
from eavelight.core.pagination import RecordPage, paginate
from eavelight.core.records import lock_record
from eavelight.inventory.models import Movement
from eavelight.inventory.schemas import MovementOut, MovementQuery
from eavelight.jobs.models import Job
from eavelight.jobs.service import get_job


def select_movements() -> Select[Movement]:
    return select(Movement).options(
        joinedload(Movement.item),
        joinedload(Movement.from_location),
        joinedload(Movement.to_location),
        joinedload(Movement.user),
        joinedload(Movement.job).joinedload(Job.client),
    )


def describe_movement(movement: Movement, viewer: User) -> MovementOut:
    described = MovementOut.model_validate(movement)
    if viewer.role == Role.CREW and movement.job and viewer.id not in movement.job.crew_ids:
        described.job = None
    return described


def list_movements(session: Session, user: User, query: MovementQuery) -> RecordPage[MovementOut]:
    if query.job_id:
        # Raises NotFoundError for a job that the user may not see.
        get_job(session, user, query.job_id)
    statement = select_movements().filter_by(
        **query.get_filters("item_id", "job_id", "needs_review")
    )
    page = paginate(session, statement, query, [Movement.at, Movement.id], descending=True)
    movements = [describe_movement(movement, user) for movement in page.items]
    return RecordPage(movements, page.next_cursor)


def mark_reviewed(session: Session, movement_id: UUID) -> Movement:
    movement = lock_record(session, Movement, movement_id)
    movement.needs_review = False
    return movement
