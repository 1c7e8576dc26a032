"""The functions that other services call to add an event to a client's timeline."""

from typing import Protocol
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from eavelight.accounts.actor import get_actor
from eavelight.core.outbox import Queue, enqueue_task
from eavelight.timeline.models import Activity, ActivityKind
from eavelight.timeline.schemas import ActivityDetails

NOTIFY_OF_ACTIVITY = "notify_of_activity"
POST_SENT_DOCUMENT = "post_sent_document"

# Messages and notifications follow the timeline through tasks, so no service has to call them.
FOLLOW_UP_TASKS = {
    ActivityKind.ESTIMATE_SENT: POST_SENT_DOCUMENT,
    ActivityKind.INVOICE_ISSUED: POST_SENT_DOCUMENT,
    ActivityKind.ESTIMATE_VIEWED: NOTIFY_OF_ACTIVITY,
    ActivityKind.ESTIMATE_SIGNED: NOTIFY_OF_ACTIVITY,
    ActivityKind.ESTIMATE_DECLINED: NOTIFY_OF_ACTIVITY,
    ActivityKind.PAYMENT_RECEIVED: NOTIFY_OF_ACTIVITY,
    ActivityKind.REFUND_FAILED: NOTIFY_OF_ACTIVITY,
    ActivityKind.JOB_SCHEDULED: NOTIFY_OF_ACTIVITY,
    ActivityKind.JOB_RESCHEDULED: NOTIFY_OF_ACTIVITY,
    ActivityKind.JOB_REASSIGNED: NOTIFY_OF_ACTIVITY,
    ActivityKind.JOB_UNSCHEDULED: NOTIFY_OF_ACTIVITY,
    ActivityKind.JOB_CANCELLED: NOTIFY_OF_ACTIVITY,
    ActivityKind.JOB_DONE: NOTIFY_OF_ACTIVITY,
}


class NumberedDocument(Protocol):
    @property
    def id(self) -> UUID: ...
    @property
    def client_id(self) -> UUID: ...
    @property
    def number(self) -> int: ...
    @property
    def total(self) -> int: ...


def record_activity(
    session: Session,
    kind: ActivityKind,
    client_id: UUID,
    record_id: UUID | None = None,
    text: str = "",
    **details: int | str,
) -> Activity:
    """Add an entry by the transaction's actor. `details` are fields of ActivityDetails."""
    actor = get_actor(session)
    activity = Activity(
        id=uuid4(),
        client_id=client_id,
        kind=kind,
        record_id=record_id,
        text=text,
        details=ActivityDetails.model_validate(details).model_dump(exclude_none=True),
        user_id=actor.member_id,
        is_by_client=actor.is_client,
    )
    session.add(activity)
    if task_name := FOLLOW_UP_TASKS.get(kind):
        enqueue_task(session, task_name, activity.id, Queue.DEFAULT)
    return activity


def record_document_activity(
    session: Session,
    kind: ActivityKind,
    document: NumberedDocument,
    text: str = "",
    **details: int | str,
) -> None:
    """Add an entry that opens an estimate or invoice. `amount` defaults to its total."""
    details = {"number": document.number, "amount": document.total, **details}
    record_activity(session, kind, document.client_id, document.id, text, **details)
