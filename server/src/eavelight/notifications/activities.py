"""Turns entries of a client's timeline into notifications."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.accounts.models import Role, User
from eavelight.clients.models import Client
from eavelight.companies.service import get_company
from eavelight.core.clock import get_now
from eavelight.core.money import format_currency
from eavelight.core.runtime import Runtime
from eavelight.jobs.models import Job
from eavelight.jobs.windows import format_day, format_window, get_local_date
from eavelight.notifications.models import Notification, NotificationKind
from eavelight.notifications.service import (
    NotificationContent,
    list_active_user_ids,
    list_office_user_ids,
    mark_read,
    notify_users,
)
from eavelight.timeline.models import Activity, ActivityKind

PROPOSAL_EVENTS = {
    ActivityKind.ESTIMATE_VIEWED: (NotificationKind.PROPOSAL_VIEWED, "viewed"),
    ActivityKind.ESTIMATE_SIGNED: (NotificationKind.PROPOSAL_SIGNED, "signed"),
    ActivityKind.ESTIMATE_DECLINED: (NotificationKind.PROPOSAL_DECLINED, "declined"),
}
JOB_OUTCOMES = {
    ActivityKind.JOB_SCHEDULED: "booked",
    ActivityKind.JOB_RESCHEDULED: "moved",
    ActivityKind.JOB_REASSIGNED: "reassigned",
    ActivityKind.JOB_UNSCHEDULED: "unscheduled",
    ActivityKind.JOB_CANCELLED: "cancelled",
}
# Crew are emailed about a change only if the job starts this soon.
CREW_MAIL_HORIZON = timedelta(hours=48)


def describe_proposal(activity: Activity, client: Client) -> NotificationContent:
    kind, verb = PROPOSAL_EVENTS[activity.kind]
    summary = (
        f"Estimate #{activity.details['number']} · {format_currency(activity.details['amount'])}"
    )
    body = f"{summary}\n“{activity.text}”" if activity.text else summary
    title = f"{client.name} {verb} your proposal"
    return NotificationContent(kind, title, body, client.id, activity.record_id)


def describe_payment(activity: Activity, client: Client) -> NotificationContent:
    details = activity.details
    balance = details.get("balance", 0)
    status = f"{format_currency(balance)} left to pay" if balance > 0 else "Paid in full"
    return NotificationContent(
        NotificationKind.PAYMENT_RECEIVED,
        f"{client.name} paid {format_currency(details['amount'])}",
        f"Invoice #{details['number']} · {status}",
        client.id,
        activity.record_id,
    )


def describe_failed_refund(activity: Activity, client: Client) -> NotificationContent:
    return NotificationContent(
        NotificationKind.REFUND_FAILED,
        f"Refund to {client.name} failed",
        f"Invoice #{activity.details['number']} · {format_currency(activity.details['amount'])}",
        client.id,
        activity.record_id,
    )


def describe_job(
    job: Job, kind: NotificationKind, outcome: str, time_zone: str
) -> NotificationContent:
    lines = []
    if job.start and job.end:
        day = format_day(get_local_date(job.start, time_zone))
        lines.append(f"{day}, {format_window(job.start, job.end, time_zone)}")
    if job.property:
        lines.append(job.property.address)
    title = f"{job.type.capitalize()} for {job.client.name} {outcome}"
    return NotificationContent(kind, title, "\n".join(lines), job.client_id, job.id)


def list_removed_crew_ids(session: Session, job: Job) -> list[UUID]:
    """Return the crew members who were last told that `job` is theirs and are no longer on it."""
    history = session.execute(
        select(Notification.user_id, Notification.kind)
        .join(Notification.user)
        .where(Notification.client_id == job.client_id, Notification.record_id == job.id)
        .where(User.role == Role.CREW, User.active, User.id.not_in(job.crew_ids))
        .order_by(Notification.created_at)
    )
    latest_kinds = {row.user_id: row.kind for row in history}
    return [
        user_id for user_id, kind in latest_kinds.items() if kind != NotificationKind.JOB_REMOVED
    ]


def notify_schedule_change(session: Session, activity: Activity, office_ids: set[UUID]) -> None:
    job = session.get(Job, activity.record_id)
    if job is None:
        return
    time_zone = get_company(session).time_zone
    now = get_now()
    is_imminent = bool(
        job.start and job.end and now < job.end and job.start < now + CREW_MAIL_HORIZON
    )

    crew_ids = set(list_active_user_ids(session, User.id.in_(job.crew_ids))) - {activity.user_id}
    outcome = JOB_OUTCOMES[activity.kind]
    change = describe_job(job, NotificationKind.SCHEDULE_CHANGED, outcome, time_zone)
    notify_users(session, crew_ids, change, email=is_imminent)
    notify_users(session, office_ids - crew_ids, change, email=False)

    if removed_ids := list_removed_crew_ids(session, job):
        mark_read(session, Notification.user_id.in_(removed_ids), Notification.record_id == job.id)
        removal = describe_job(job, NotificationKind.JOB_REMOVED, "is off your schedule", time_zone)
        notify_users(session, removed_ids, removal, email=is_imminent)


def notify_of_activity(runtime: Runtime, session: Session, activity_id: UUID) -> None:
    """Notify the office, and for a job also its crew. Nobody is told of their own action."""
    activity = session.get(Activity, activity_id)
    if activity is None:
        return
    office_ids = {
        user_id for user_id in list_office_user_ids(session) if user_id != activity.user_id
    }
    client = session.get_one(Client, activity.client_id)
    if activity.kind in PROPOSAL_EVENTS:
        is_decision = activity.kind != ActivityKind.ESTIMATE_VIEWED
        notify_users(session, office_ids, describe_proposal(activity, client), email=is_decision)
    elif activity.kind == ActivityKind.PAYMENT_RECEIVED:
        is_online = activity.user_id is None
        notify_users(session, office_ids, describe_payment(activity, client), email=is_online)
    elif activity.kind == ActivityKind.REFUND_FAILED:
        notify_users(session, office_ids, describe_failed_refund(activity, client), email=True)
    elif activity.kind == ActivityKind.JOB_DONE:
        job = session.get_one(Job, activity.record_id)
        time_zone = get_company(session).time_zone
        content = describe_job(job, NotificationKind.JOB_DONE, "is done", time_zone)
        notify_users(session, office_ids, content, email=False)
    else:
        notify_schedule_change(session, activity, office_ids)
