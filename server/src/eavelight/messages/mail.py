from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.companies.mail import send_company_mail
from eavelight.companies.service import get_company
from eavelight.core.runtime import Runtime
from eavelight.mail.compose import MailAction, MailContent, MailQuote
from eavelight.messages.models import Message, Thread
from eavelight.messages.previews import describe_attachments

MAX_QUOTE_COUNT = 5


def create_quote(message: Message) -> MailQuote:
    attachments = describe_attachments(message)
    lines = [message.body, attachments and f"Attached: {attachments.lower()}"]
    author = message.sender.name if message.sender else ""
    return MailQuote(author, "\n".join(filter(None, lines)))


def send_unread_messages_mail(runtime: Runtime, session: Session, thread_id: UUID) -> None:
    thread = session.get(Thread, thread_id)
    if thread is None or thread.client_unread_count == 0 or thread.client.email is None:
        return
    messages = session.scalars(
        select(Message)
        .filter_by(client_id=thread.client_id, is_from_client=False, read_at=None)
        .order_by(Message.created_at.desc())
        .limit(MAX_QUOTE_COUNT)
    ).all()
    review_urls = [
        item.review_url for message in messages for item in message.attachments if item.review_url
    ]
    noun = "message" if len(messages) == 1 else "messages"
    content = MailContent(
        subject=f"New {noun} from {get_company(session).name}",
        paragraphs=[f"Hi {thread.client.name},"],
        quotes=[create_quote(message) for message in reversed(messages)],
        action=MailAction("Read and reply", f"{runtime.settings.public_url}/inbox"),
        secondary_action=MailAction("Leave a review", review_urls[0]) if review_urls else None,
        footer="Sign in with this email address. You don't need a password.",
    )
    send_company_mail(runtime, session, thread.client.email, content)
