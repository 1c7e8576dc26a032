from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from eavelight.accounts.links import revoke_links
from eavelight.accounts.models import Role, User
from eavelight.accounts.schemas import UserCreate
from eavelight.accounts.sessions import end_user_sessions
from eavelight.core.errors import ConflictError
from eavelight.core.outbox import Queue, enqueue_task
from eavelight.core.pagination import PageQuery, RecordPage, paginate
from eavelight.core.records import add_record

SEND_INVITATION = "send_invitation"


def list_members(session: Session, query: PageQuery) -> RecordPage[User]:
    return paginate(session, select(User).filter_by(client_id=None), query, [User.name, User.id])


def create_member(session: Session, body: UserCreate) -> User:
    try:
        return add_record(session, User(**body.model_dump()))
    except IntegrityError as error:
        message = "Someone on your team already has this email"
        raise ConflictError(message, fields={"email": message}) from error


def invite_member(session: Session, body: UserCreate) -> User:
    user = create_member(session, body)
    enqueue_task(session, SEND_INVITATION, user.id, Queue.MAIL)
    return user


def find_client_user(session: Session, client_id: UUID) -> User | None:
    return session.scalar(select(User).filter_by(client_id=client_id))


def sync_client_user(session: Session, client_id: UUID, name: str, email: str | None) -> None:
    """Keep the client's portal account equal to the client's name and email."""
    user = find_client_user(session, client_id)
    if user is not None:
        user.name = name
        user.email = email or user.email
        user.active = email is not None
    elif email is not None:
        session.add(User(client_id=client_id, role=Role.CLIENT, name=name, email=email))


def revoke_client_access(session: Session, client_id: UUID) -> None:
    revoke_links(session, client_id=client_id)
    if user := find_client_user(session, client_id):
        end_user_sessions(session, user.id)
