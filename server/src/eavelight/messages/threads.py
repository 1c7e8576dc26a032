"""The inbox, and every write to a thread's messages and unread counts."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, contains_eager, joinedload

from eavelight.accounts.models import User
from eavelight.clients.search import match_client_search
from eavelight.core.clock import get_now
from eavelight.core.pagination import Page, paginate
from eavelight.core.records import add_record
from eavelight.messages.models import Attachment, Message, Thread
from eavelight.messages.previews import create_preview
from eavelight.messages.schemas import ThreadOut, ThreadQuery
from eavelight.notifications.models import Notification, NotificationKind
from eavelight.notifications.service import mark_read

IS_UNREAD = Thread.office_unread_count > 0


def describe_thread(thread: Thread) -> ThreadOut:
    return ThreadOut.model_validate(
        {
            "id": thread.id,
            "client": thread.client,
            "preview": create_preview(thread.last_message),
            "is_last_from_client": thread.last_message.is_from_client,
            "last_message_at": thread.last_message_at,
            "unread_count": thread.office_unread_count,
        }
    )


def list_threads(session: Session, query: ThreadQuery) -> Page[ThreadOut]:
    statement = (
        select(Thread)
        .join(Thread.client)
        .options(contains_eager(Thread.client), joinedload(Thread.last_message))
    )
    if query.unread:
        statement = statement.where(IS_UNREAD)
    if query.search:
        statement = statement.where(match_client_search(Thread.client_id, query.search))
    page = paginate(session, statement, query, [Thread.last_message_at, Thread.id], descending=True)
    items = [describe_thread(thread) for thread in page.items]
    return Page[ThreadOut](items=items, next_cursor=page.next_cursor)


def count_office_unread(session: Session) -> int:
    return session.scalar(select(func.sum(Thread.office_unread_count)).where(IS_UNREAD)) or 0


def count_client_unread(session: Session, client_id: UUID) -> int:
    return session.scalar(select(Thread.client_unread_count).filter_by(client_id=client_id)) or 0


def lock_thread(session: Session, client_id: UUID) -> Thread | None:
    session.flush()
    statement = select(Thread).filter_by(client_id=client_id).with_for_update(key_share=True)
    return session.scalar(statement.execution_options(populate_existing=True))


def add_message(session: Session, message: Message, attachments: Sequence[Attachment]) -> Thread:
    """Append `message` to its client's thread, and return the locked thread."""
    new_thread = insert(Thread).values(
        id=uuid4(), client_id=message.client_id, last_message_at=get_now()
    )
    upsert = new_thread.on_conflict_do_update(
        index_elements=[Thread.client_id], set_={"last_message_at": get_now()}
    )
    thread = session.scalars(
        upsert.returning(Thread), execution_options={"populate_existing": True}
    ).one()

    for position, attachment in enumerate(attachments):
        attachment.position = position
    message.attachments = list(attachments)
    add_record(session, message)
    thread.last_message_id = message.id
    thread.last_message_at = message.created_at
    if message.is_from_client:
        thread.office_unread_count += 1
    else:
        thread.client_unread_count += 1
    return thread


def mark_thread_read(session: Session, client_id: UUID, *, by_client: bool) -> None:
    """Mark the other side's messages read. The office shares one read state."""
    thread = lock_thread(session, client_id)
    if thread is None:
        return
    session.execute(
        update(Message)
        .filter_by(client_id=client_id, is_from_client=not by_client, read_at=None)
        .values(read_at=get_now())
    )
    if by_client:
        thread.client_unread_count = 0
        thread.mail_queued_at = None
    else:
        thread.office_unread_count = 0
    reader_ids = select(User.id).filter_by(client_id=client_id if by_client else None)
    mark_read(
        session,
        Notification.client_id == client_id,
        Notification.kind == NotificationKind.MESSAGE,
        Notification.user_id.in_(reader_ids),
    )
