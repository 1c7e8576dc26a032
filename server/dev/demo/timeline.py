"""Dates the demo clients' timelines with their sales, gives them authors, and adds notes."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.accounts.actor import Actor, set_actor
from eavelight.core.runtime import Runtime
from eavelight.estimates.models import Estimate
from eavelight.opportunities.models import Opportunity, Stage
from eavelight.payments.models import Payment
from eavelight.timeline.models import Activity, ActivityKind
from eavelight.timeline.recording import record_activity

DECLINE_DELAY = timedelta(hours=3)
CLIENT_KINDS = {
    ActivityKind.ESTIMATE_VIEWED,
    ActivityKind.ESTIMATE_SIGNED,
    ActivityKind.ESTIMATE_DECLINED,
}
CLIENT_STAGES = {Stage.WON, Stage.LOST}
NOTES = (
    "Outlet is behind the hedge, left of the porch. Text before the crew arrives.",
    "Side gate sticks, so lift it as you push. The dog is friendly.",
    "Wants the lights up before family arrives. Mornings are best.",
)


def align_stage_history(opportunity: Opportunity, estimate: Estimate) -> None:
    """Date the stage changes that `estimate` caused with the events that caused them."""
    if estimate.declined_at:
        estimate.declined_at = estimate.sent_at + DECLINE_DELAY
    times_by_stage = {
        Stage.ESTIMATE_SENT: estimate.sent_at,
        Stage.WON: estimate.signature and estimate.signature.created_at,
        Stage.LOST: estimate.declined_at,
    }
    for change in opportunity.history:
        change.created_at = times_by_stage.get(change.stage) or change.created_at
    opportunity.stage_changed_at = opportunity.history[0].created_at


def backdate_activities(session: Session, opportunity: Opportunity, office_id: UUID) -> None:
    client_id = opportunity.client_id
    estimate = session.scalar(select(Estimate).filter_by(client_id=client_id))
    if estimate:
        align_stage_history(opportunity, estimate)
    payment_times = iter(
        session.scalars(
            select(Payment.at).filter_by(client_id=client_id).order_by(Payment.created_at)
        ).all()
    )
    times_by_stage = {change.stage: change.created_at for change in opportunity.history}
    opportunity.client.created_at = times_by_stage[Stage.NEW]

    def get_event_time(activity: Activity) -> datetime:
        match activity.kind:
            case ActivityKind.STAGE_CHANGED:
                return times_by_stage[activity.details["stage"]]
            case ActivityKind.ESTIMATE_SENT:
                return estimate.sent_at
            case ActivityKind.ESTIMATE_VIEWED:
                return estimate.viewed_at
            case ActivityKind.ESTIMATE_DECLINED:
                return estimate.declined_at
            case ActivityKind.ESTIMATE_SIGNED | ActivityKind.INVOICE_ISSUED:
                return estimate.signature.created_at
            case ActivityKind.PAYMENT_RECEIVED:
                return next(payment_times)
        return times_by_stage[Stage.NEW]

    statement = select(Activity).filter_by(client_id=client_id).order_by(Activity.created_at)
    for index, activity in enumerate(session.scalars(statement).all()):
        # The offset keeps simultaneous events in their order.
        activity.created_at = get_event_time(activity) + timedelta(milliseconds=index)
        activity.is_by_client = (
            activity.kind in CLIENT_KINDS or activity.details.get("stage") in CLIENT_STAGES
        )
        activity.user_id = None if activity.is_by_client else office_id


def load_notes(session: Session, office_id: UUID) -> None:
    set_actor(session, Actor(member_id=office_id))
    signatures = session.scalars(
        select(Activity).filter_by(kind=ActivityKind.ESTIMATE_SIGNED)
    ).all()
    for index, signature in enumerate(signatures):
        note = record_activity(
            session, ActivityKind.NOTE, signature.client_id, text=NOTES[index % len(NOTES)]
        )
        note.created_at = signature.created_at + timedelta(minutes=40)


def load_timeline(runtime: Runtime, company_id: UUID, office_id: UUID) -> None:
    # Unscoped, because only the table's owner may update the stage history.
    with runtime.begin(company_id=None) as session:
        for opportunity in session.scalars(
            select(Opportunity).filter_by(company_id=company_id)
        ).all():
            backdate_activities(session, opportunity, office_id)
    with runtime.begin(company_id) as session:
        load_notes(session, office_id)
