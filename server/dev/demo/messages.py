"""Threads and notifications of the demo company, dated with its timelines."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from eavelight.clients.models import Client
from eavelight.core.clock import get_now
from eavelight.core.outbox import OutboxTask
from eavelight.core.runtime import Runtime
from eavelight.messages.from_client import add_client_message
from eavelight.messages.models import Message, MessageKind, Thread
from eavelight.messages.service import add_office_message, post_sent_document
from eavelight.messages.threads import mark_thread_read
from eavelight.notifications.activities import PROPOSAL_EVENTS, notify_of_activity
from eavelight.notifications.models import Notification
from eavelight.notifications.service import SEND_NOTIFICATION_MAIL
from eavelight.timeline.models import Activity, ActivityKind
from eavelight.timeline.recording import NOTIFY_OF_ACTIVITY, POST_SENT_DOCUMENT

UNREAD_PERIOD = timedelta(days=2)
# Keeps the proposals that were sent while loading below the conversations in the inbox.
MIN_PROPOSAL_AGE = timedelta(hours=27)
# For each client: minutes ago, whether the client wrote it, and the text.
CONVERSATIONS = {
    "Priya Raman": [
        (1500, True, "The house looks wonderful. The neighbors keep stopping to take pictures!"),
        (1440, False, "That made our day. Tell us if a single bulb goes out."),
    ],
    "Colin Whitaker": [(95, True, "Could the timer switch the lights on at 4:30 instead of 5?")],
    "Jordan Sample": [
        (50, True, "Does the price include taking them down in January?"),
        (42, False, "It does, and we store the lights for you until next season."),
    ],
}


def set_message_time(session: Session, client_id: UUID, age: timedelta) -> None:
    thread = session.scalars(select(Thread).filter_by(client_id=client_id)).one()
    message = session.get_one(Message, thread.last_message_id)
    sent_at = get_now() - age
    session.execute(
        update(Notification)
        .where(Notification.client_id == client_id, Notification.created_at >= message.created_at)
        .values(created_at=sent_at)
    )
    message.created_at = thread.last_message_at = sent_at


def replay_activities(runtime: Runtime, session: Session) -> None:
    for activity in session.scalars(select(Activity).order_by(Activity.created_at)).all():
        start_time = get_now()
        if activity.kind == ActivityKind.ESTIMATE_SENT:
            post_sent_document(runtime, session, activity.id)
            age = max(start_time - activity.created_at, MIN_PROPOSAL_AGE)
            set_message_time(session, activity.client_id, age)
            mark_thread_read(session, activity.client_id, by_client=True)
        elif activity.kind in (*PROPOSAL_EVENTS, ActivityKind.PAYMENT_RECEIVED):
            notify_of_activity(runtime, session, activity.id)
            is_old = activity.created_at < start_time - UNREAD_PERIOD
            session.execute(
                update(Notification)
                .where(Notification.created_at >= start_time)
                .values(
                    created_at=min(activity.created_at, start_time),
                    read_at=start_time if is_old else None,
                )
            )


def load_conversations(session: Session, office_id: UUID) -> None:
    for name, lines in CONVERSATIONS.items():
        client_id = session.scalars(select(Client.id).filter_by(name=name)).one()
        for minutes_ago, is_from_client, body in lines:
            if is_from_client:
                add_client_message(session, client_id, MessageKind.CHAT, body, [])
            else:
                mark_thread_read(session, client_id, by_client=False)
                message = Message(
                    client_id=client_id, is_from_client=False, sender_id=office_id, body=body
                )
                add_office_message(session, message, [])
            set_message_time(session, client_id, timedelta(minutes=minutes_ago))


def load_messages(runtime: Runtime, company_id: UUID, office_id: UUID) -> None:
    with runtime.begin(company_id) as session:
        replay_activities(runtime, session)
        load_conversations(session, office_id)
        # The worker would repeat these for the demo's history, dated now.
        task_names = (NOTIFY_OF_ACTIVITY, POST_SENT_DOCUMENT, SEND_NOTIFICATION_MAIL)
        session.execute(delete(OutboxTask).where(OutboxTask.name.in_(task_names)))
