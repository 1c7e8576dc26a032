"""What a client sends: messages, change requests and problem reports."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.accounts.models import User
from eavelight.clients.models import Property
from eavelight.core.errors import InvalidFieldError
from eavelight.core.records import create_not_found_error
from eavelight.estimates.models import Estimate
from eavelight.jobs.booking import create_job
from eavelight.jobs.models import JobType
from eavelight.jobs.schemas import JobCreate
from eavelight.messages.attachments import build_attachments
from eavelight.messages.models import Attachment, AttachmentType, Message, MessageKind
from eavelight.messages.previews import create_preview, truncate_text
from eavelight.messages.schemas import MessageContent, ProblemReportCreate
from eavelight.messages.service import check_not_empty
from eavelight.messages.threads import add_message
from eavelight.notifications.models import NotificationKind
from eavelight.notifications.service import NotificationContent, list_office_user_ids, notify_users


def add_client_message(
    session: Session, client_id: UUID, kind: MessageKind, body: str, attachments: list[Attachment]
) -> Message:
    message = Message(client_id=client_id, kind=kind, is_from_client=True, body=body)
    client = add_message(session, message, attachments).client
    content = NotificationContent(
        NotificationKind.MESSAGE,
        title=f"Message from {client.name}",
        body=create_preview(message),
        client_id=client_id,
        record_id=client_id,
    )
    notify_users(session, list_office_user_ids(session), content, email=True)
    return message


def send_client_message(
    session: Session, sender: User, client_id: UUID, content: MessageContent
) -> Message:
    check_not_empty(content)
    attachments = build_attachments(session, sender, client_id, content.attachments)
    return add_client_message(session, client_id, MessageKind.CHAT, content.body, attachments)


def request_change(session: Session, estimate: Estimate, body: str) -> Message:
    attachments = [Attachment(type=AttachmentType.ESTIMATE, estimate_id=estimate.id)]
    kind = MessageKind.CHANGE_REQUEST
    return add_client_message(session, estimate.client_id, kind, body, attachments)


def list_properties(session: Session, client_id: UUID) -> Sequence[Property]:
    statement = select(Property).filter_by(client_id=client_id).order_by(Property.created_at)
    return session.scalars(statement).all()


def resolve_property_id(session: Session, client_id: UUID, property_id: UUID | None) -> UUID | None:
    """Return `property_id`, which defaults to the client's only property."""
    property_ids = [record.id for record in list_properties(session, client_id)]
    if property_id is None and len(property_ids) > 1:
        raise InvalidFieldError("propertyId", "Choose the address")
    if property_id is not None and property_id not in property_ids:
        raise create_not_found_error(Property)
    return property_id or next(iter(property_ids), None)


def report_problem(
    session: Session, sender: User, client_id: UUID, report: ProblemReportCreate
) -> Message:
    """Create an unscheduled service job, and keep the report and its photos in the thread."""
    attachments = build_attachments(session, sender, client_id, report.attachments)
    job = create_job(
        session,
        JobCreate(
            client_id=client_id,
            property_id=resolve_property_id(session, client_id, report.property_id),
            type=JobType.SERVICE,
            notes=report.body,
        ),
    )
    message = Message(
        client_id=client_id, kind=MessageKind.PROBLEM_REPORT, is_from_client=True, body=report.body
    )
    client = add_message(session, message, attachments).client
    content = NotificationContent(
        NotificationKind.PROBLEM_REPORTED,
        title=f"{client.name} reported a problem",
        body=truncate_text(report.body),
        client_id=client_id,
        record_id=job.id,
    )
    notify_users(session, list_office_user_ids(session), content, email=True)
    return message
