"""Emails about notifications, and notifications about emails that could not be delivered."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.accounts.models import Role, User
from eavelight.clients.models import Client
from eavelight.companies.mail import send_company_mail
from eavelight.core.ports import Mail
from eavelight.core.runtime import Runtime
from eavelight.mail.compose import MailContent
from eavelight.notifications.models import Notification, NotificationKind
from eavelight.notifications.service import (
    NotificationContent,
    list_active_user_ids,
    notify_users,
)


def send_notification_mail(runtime: Runtime, session: Session, notification_id: UUID) -> None:
    notification = session.get(Notification, notification_id)
    if notification is None or notification.read_at or not notification.user.active:
        return
    content = MailContent(
        subject=notification.title,
        paragraphs=[notification.body, "Open the Eavelight app to see the details."],
        footer="We email you only about what you haven't seen in the app.",
    )
    send_company_mail(runtime, session, notification.user.email, content)


def notify_of_failed_mail(session: Session, mail: Mail, sender_id: UUID | None) -> None:
    """Tell the member who caused `mail`. The admins hear of automatic mail to a client."""
    client_id = session.scalar(select(Client.id).filter_by(email=mail.to).limit(1))
    sender_ids = list_active_user_ids(session, User.id == sender_id)
    if not sender_ids and client_id is None:
        return
    content = NotificationContent(
        NotificationKind.MAIL_FAILED,
        title=f"Email to {mail.to} wasn't delivered",
        body=f"“{mail.subject}” didn't go through. Check the address, then send it again.",
        client_id=client_id,
        record_id=client_id,
    )
    user_ids = sender_ids or list_active_user_ids(session, User.role == Role.ADMIN)
    notify_users(session, user_ids, content, email=False)
