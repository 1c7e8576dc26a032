from collections.abc import Iterable, Sequence
from dataclasses import asdict, dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.orm import Session

from eavelight.accounts.models import Role, User
from eavelight.core.clock import get_now
from eavelight.core.events import queue_event
from eavelight.core.outbox import Queue, enqueue_task
from eavelight.core.pagination import RecordPage, paginate
from eavelight.core.records import create_not_found_error
from eavelight.notifications.models import Notification, NotificationKind, create_read_event
from eavelight.notifications.schemas import NotificationQuery

SEND_NOTIFICATION_MAIL = "send_notification_mail"
# A user who reads a notification or a message within this time gets no email about it.
UNREAD_MAIL_DELAY = timedelta(minutes=2)
NOTIFICATION_LIFETIME = timedelta(days=120)
IS_UNREAD = Notification.read_at.is_(None)


@dataclass(frozen=True)
class NotificationContent:
    kind: NotificationKind
    title: str
    body: str
    client_id: UUID | None
    record_id: UUID | None


def list_active_user_ids(session: Session, *conditions: ColumnElement[bool]) -> Sequence[UUID]:
    return session.scalars(select(User.id).where(User.active, *conditions)).all()


def list_office_user_ids(session: Session) -> Sequence[UUID]:
    return list_active_user_ids(session, User.role.in_((Role.ADMIN, Role.STAFF)))


def notify_users(
    session: Session, user_ids: Iterable[UUID], content: NotificationContent, *, email: bool
) -> None:
    """Notify each user. An unread notification of the same kind and record is replaced.

    A replacement queues no email, so a burst of events causes one.
    """
    replaceable = select(Notification).where(
        IS_UNREAD,
        Notification.client_id == content.client_id,
        Notification.kind == content.kind,
        Notification.record_id == content.record_id,
    )
    # Each payment and each failed mail needs its own entry.
    is_distinct = content.kind in (NotificationKind.PAYMENT_RECEIVED, NotificationKind.MAIL_FAILED)
    unread_by_user_id = (
        {} if is_distinct else {unread.user_id: unread for unread in session.scalars(replaceable)}
    )
    for user_id in user_ids:
        if unread := unread_by_user_id.get(user_id):
            unread.title, unread.body, unread.created_at = content.title, content.body, get_now()
            continue
        notification = Notification(id=uuid4(), user_id=user_id, **asdict(content))
        session.add(notification)
        if email:
            enqueue_task(
                session, SEND_NOTIFICATION_MAIL, notification.id, Queue.MAIL, UNREAD_MAIL_DELAY
            )


def list_notifications(
    session: Session, user_id: UUID, query: NotificationQuery
) -> RecordPage[Notification]:
    statement = select(Notification).filter_by(user_id=user_id)
    if query.unread:
        statement = statement.where(IS_UNREAD)
    sort_key = [Notification.created_at, Notification.id]
    return paginate(session, statement, query, sort_key, descending=True)


def count_unread(session: Session, user_id: UUID) -> int:
    statement = select(func.count()).where(Notification.user_id == user_id, IS_UNREAD)
    return session.execute(statement).scalar_one()


def get_notification(session: Session, user_id: UUID, notification_id: UUID) -> Notification:
    statement = select(Notification).filter_by(id=notification_id, user_id=user_id)
    notification = session.scalar(statement)
    if notification is None:
        raise create_not_found_error(Notification)
    return notification


def mark_read(session: Session, *conditions: ColumnElement[bool]) -> None:
    statement = update(Notification).where(IS_UNREAD, *conditions).values(read_at=get_now())
    for user_id in session.scalars(statement.returning(Notification.user_id)):
        queue_event(session, create_read_event(user_id))


def purge_notifications(session: Session) -> None:
    oldest_time = get_now() - NOTIFICATION_LIFETIME
    session.execute(delete(Notification).where(Notification.created_at < oldest_time))
