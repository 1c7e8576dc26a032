from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from eavelight.accounts.models import Role, User
from eavelight.core.clock import get_now
from eavelight.core.errors import ForbiddenError, NotFoundError
from eavelight.core.pagination import RecordPage, paginate
from eavelight.core.records import add_record, apply_changes, lock_record
from eavelight.timeline.models import Activity, ActivityKind
from eavelight.timeline.recording import record_activity
from eavelight.timeline.schemas import ActivityQuery, NoteCreate, NoteUpdate


def list_activities(session: Session, query: ActivityQuery) -> RecordPage[Activity]:
    statement = select(Activity).filter_by(**query.get_filters("client_id", "kind"))
    return paginate(session, statement, query, [Activity.created_at, Activity.id], descending=True)


def create_note(session: Session, body: NoteCreate) -> Activity:
    note = record_activity(session, ActivityKind.NOTE, body.client_id, text=body.text)
    try:
        return add_record(session, note)
    except IntegrityError as error:
        raise NotFoundError("Client not found") from error


def lock_editable_note(session: Session, note_id: UUID, user: User) -> Activity:
    note = lock_record(session, Activity, note_id)
    if note.kind != ActivityKind.NOTE:
        raise NotFoundError("Note not found")
    if note.user_id != user.id and user.role != Role.ADMIN:
        raise ForbiddenError("Only its author or an admin can change a note.")
    return note


def update_note(session: Session, note_id: UUID, body: NoteUpdate, user: User) -> Activity:
    note = lock_editable_note(session, note_id, user)
    if body.text != note.text:
        apply_changes(note, {"text": body.text, "edited_at": get_now()}, body.version)
    return note


def delete_note(session: Session, note_id: UUID, user: User) -> None:
    session.delete(lock_editable_note(session, note_id, user))
