"""Reminds together the clients who have not answered a season's proposal."""

from datetime import timedelta

from sqlalchemy import Select, func, or_, select
from sqlalchemy.orm import Session

from eavelight.clients.models import Client, ClientStatus
from eavelight.core.clock import get_now
from eavelight.core.settings import Settings
from eavelight.estimates.models import Estimate
from eavelight.renewals.sending import enqueue_link_mail, lock_renewals
from eavelight.seasons.homes import select_homes
from eavelight.seasons.schemas import HomeStage

SEND_RENEWAL_REMINDER = "send_renewal_reminder"
MIN_REMINDER_INTERVAL = timedelta(hours=24)


def select_remindable_estimates(season: int) -> Select[Estimate]:
    """Select one proposal for each home that the board counts as awaiting."""
    homes = select_homes(season).c
    return (
        select(Estimate)
        .join(Estimate.client)
        .where(
            Estimate.id.in_(select(homes.estimate_id).where(homes[HomeStage.AWAITING])),
            Client.status == ClientStatus.ACTIVE,
            Client.email.is_not(None),
            or_(
                Estimate.reminded_at.is_(None),
                Estimate.reminded_at < get_now() - MIN_REMINDER_INTERVAL,
            ),
        )
    )


def count_reminders(session: Session, season: int) -> int:
    estimates = select_remindable_estimates(season).subquery()
    return session.scalars(select(func.count()).select_from(estimates)).one()


def send_reminders(session: Session, settings: Settings, season: int) -> int:
    lock_renewals(session)
    estimates = session.scalars(select_remindable_estimates(season)).all()
    for estimate in estimates:
        estimate.reminded_at = get_now()
        enqueue_link_mail(session, settings, estimate, SEND_RENEWAL_REMINDER)
    return len(estimates)
