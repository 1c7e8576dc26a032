"""Reading a thread, and the messages that the office sends."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session, joinedload, selectinload

from eavelight.accounts.models import User
from eavelight.clients.models import Client
from eavelight.companies.service import get_company
from eavelight.core.clock import get_now
from eavelight.core.errors import InvalidFieldError
from eavelight.core.outbox import Queue, enqueue_task
from eavelight.core.pagination import PageQuery, RecordPage, paginate
from eavelight.core.records import get_record
from eavelight.core.runtime import Runtime
from eavelight.core.settings import Settings
from eavelight.estimates.models import Estimate
from eavelight.invoices.models import Invoice, InvoiceStatus
from eavelight.messages.attachments import build_attachments, send_attached_documents
from eavelight.messages.models import Attachment, AttachmentType, Message, MessageKind, Thread
from eavelight.messages.previews import create_preview
from eavelight.messages.schemas import MessageContent, MessageCreate
from eavelight.messages.threads import add_message
from eavelight.notifications.models import NotificationKind
from eavelight.notifications.service import (
    UNREAD_MAIL_DELAY,
    NotificationContent,
    list_active_user_ids,
    notify_users,
)
from eavelight.timeline.models import Activity, ActivityKind

SEND_UNREAD_MESSAGES_MAIL = "send_unread_messages_mail"
# A client who never opens the thread is emailed about newer messages after this time.
MAIL_INTERVAL = timedelta(hours=24)


def list_messages(
    session: Session,
    client_id: UUID,
    query: PageQuery,
    change_request_estimate_id: UUID | None = None,
) -> RecordPage[Message]:
    """Return the newest first. `change_request_estimate_id` keeps only that estimate's requests."""
    attachment_options = selectinload(Message.attachments).options(
        joinedload(Attachment.media),
        joinedload(Attachment.invoice),
        joinedload(Attachment.estimate).joinedload(Estimate.property),
    )
    statement = select(Message).filter_by(client_id=client_id).options(attachment_options)
    if change_request_estimate_id:
        statement = statement.where(
            Message.kind == MessageKind.CHANGE_REQUEST,
            Message.attachments.any(estimate_id=change_request_estimate_id),
        )
    return paginate(session, statement, query, [Message.created_at, Message.id], descending=True)


def check_not_empty(content: MessageContent) -> None:
    if not content.body and not content.attachments:
        raise InvalidFieldError("body", "Write a message or attach something")


def add_office_message(
    session: Session, message: Message, attachments: Sequence[Attachment]
) -> Thread:
    thread = add_message(session, message, attachments)
    client_id = message.client_id
    content = NotificationContent(
        NotificationKind.MESSAGE,
        title=get_company(session).name,
        body=create_preview(message),
        client_id=client_id,
        record_id=client_id,
    )
    user_ids = list_active_user_ids(session, User.client_id == client_id)
    notify_users(session, user_ids, content, email=False)
    return thread


def queue_unread_mail(session: Session, thread: Thread) -> None:
    now = get_now()
    if thread.mail_queued_at is None or thread.mail_queued_at + MAIL_INTERVAL <= now:
        thread.mail_queued_at = now
        enqueue_task(session, SEND_UNREAD_MESSAGES_MAIL, thread.id, Queue.MAIL, UNREAD_MAIL_DELAY)


def send_message(
    session: Session, settings: Settings, sender: User, body: MessageCreate
) -> Message:
    check_not_empty(body)
    client = get_record(session, Client, body.client_id)
    attachments = build_attachments(session, sender, client.id, body.attachments)
    send_attached_documents(session, settings, attachments)
    message = Message(
        client_id=client.id, is_from_client=False, sender_id=sender.id, body=body.body
    )
    thread = add_office_message(session, message, attachments)
    # A document has its own email.
    is_only_documents = not body.body and all(item.is_document for item in attachments)
    if client.email and not is_only_documents:
        queue_unread_mail(session, thread)
    return message


def build_document_attachment(session: Session, activity: Activity) -> Attachment | None:
    """Return None if the document is gone, or if it is an invoice that a payment issued."""
    if activity.kind == ActivityKind.ESTIMATE_SENT:
        if session.get(Estimate, activity.record_id) is None:
            return None
        return Attachment(type=AttachmentType.ESTIMATE, estimate_id=activity.record_id)
    invoice = session.get_one(Invoice, activity.record_id)
    if invoice.status != InvoiceStatus.SENT:
        return None
    return Attachment(type=AttachmentType.PAYMENT_REQUEST, invoice_id=invoice.id)


def post_sent_document(runtime: Runtime, session: Session, activity_id: UUID) -> None:
    """Post a proposal or invoice that a member sent from its own screen to the thread."""
    activity = session.get(Activity, activity_id)
    if activity is None or activity.user_id is None:
        return
    record_id = activity.record_id
    posted_message_id = session.scalar(
        select(Attachment.message_id).where(
            or_(Attachment.estimate_id == record_id, Attachment.invoice_id == record_id),
            Attachment.created_at >= activity.created_at,
        )
    )
    attachment = build_document_attachment(session, activity)
    if attachment and posted_message_id is None:
        message = Message(
            client_id=activity.client_id, is_from_client=False, sender_id=activity.user_id, body=""
        )
        add_office_message(session, message, [attachment])
