from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from eavelight.accounts.links import revoke_links
from eavelight.accounts.models import Role, User
from eavelight.accounts.schemas import UserCreate, UserUpdate
from eavelight.accounts.sessions import end_user_sessions
from eavelight.core.clock import get_now
from eavelight.core.errors import ConflictError
from eavelight.core.locks import acquire_company_lock
from eavelight.core.outbox import Queue, enqueue_task
from eavelight.core.pagination import PageQuery, RecordPage, paginate
from eavelight.core.records import add_record, create_not_found_error, lock_record

SEND_INVITATION = "send_invitation"


def list_members(session: Session, query: PageQuery) -> RecordPage[User]:
    statement = select(User).filter_by(client_id=None, deleted_at=None)
    return paginate(session, statement, query, [User.name, User.id])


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


def lock_user(session: Session, user_id: UUID) -> User:
    """Lock a user after the company's team lock, so that two admins cannot remove each other."""
    acquire_company_lock(session, "team")
    return lock_record(session, User, user_id)


def check_admin_remains(session: Session) -> None:
    if session.scalar(select(User.id).filter_by(role=Role.ADMIN, active=True).limit(1)) is None:
        message = "Your company needs an admin. Make someone else an admin first."
        raise ConflictError(message, code="last_admin")


def update_member(session: Session, user_id: UUID, body: UserUpdate) -> User:
    user = lock_user(session, user_id)
    if user.client_id or user.deleted_at:
        raise create_not_found_error(User)
    previous_access = (user.role, user.active)
    for name, value in body.model_dump(exclude_unset=True).items():
        setattr(user, name, value)
    check_admin_remains(session)
    if (user.role, user.active) != previous_access:
        end_user_sessions(session, user.id)
    return user


def delete_sign_in(session: Session, user_id: UUID) -> None:
    """Erase the account's email and end its sessions. Its name stays on business records."""
    user = lock_user(session, user_id)
    user.email = f"{user.id}@deleted.invalid"
    user.active = False
    user.deleted_at = get_now()
    check_admin_remains(session)
    end_user_sessions(session, user.id)


def find_client_user(session: Session, client_id: UUID) -> User | None:
    return session.scalar(select(User).filter_by(client_id=client_id))


def add_client_user(session: Session, client_id: UUID, name: str, email: str | None) -> None:
    if email is not None:
        session.add(User(client_id=client_id, role=Role.CLIENT, name=name, email=email))


def sync_client_user(session: Session, client_id: UUID, name: str, email: str | None) -> None:
    """Keep the client's portal account equal to the client's name and email."""
    user = find_client_user(session, client_id)
    if user is None:
        add_client_user(session, client_id, name, email)
    elif user.deleted_at is None:
        user.name = name
        user.email = email or user.email
        user.active = email is not None


def revoke_client_access(session: Session, client_id: UUID) -> None:
    revoke_links(session, client_id=client_id)
    if user := find_client_user(session, client_id):
        end_user_sessions(session, user.id)
        # A deletion applies to the previous address; the next address gets a sign-in again.
        user.deleted_at = None
