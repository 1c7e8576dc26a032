from uuid import UUID

from sqlalchemy.orm import Session

from eavelight.accounts.links import get_link_url
from eavelight.accounts.models import AccessLink
from eavelight.companies.service import get_company
from eavelight.core.money import format_currency
from eavelight.core.runtime import Runtime
from eavelight.documents.mail import send_client_mail
from eavelight.estimates.discount_deadline import remove_expired_discount
from eavelight.estimates.models import AWAITING_STATUSES, Estimate
from eavelight.jobs.windows import format_day
from eavelight.mail.compose import PRIVATE_LINK_FOOTER, MailAction, MailContent


def describe_total(estimate: Estimate) -> str:
    if estimate.discount and estimate.discount_deadline:
        return (
            f"Sign by {format_day(estimate.discount_deadline)} to keep your "
            f"{format_currency(estimate.discount)} early-booking discount. Your total with it:"
        )
    return "Your total:"


def send_offer_mail(runtime: Runtime, session: Session, link_id: UUID, is_reminder: bool) -> None:
    link = session.get(AccessLink, link_id)
    if link is None:
        return
    estimate = session.get_one(Estimate, link.estimate_id)
    if estimate.status not in AWAITING_STATUSES:
        return
    remove_expired_discount(session, estimate)
    location = f" at {estimate.property.address}" if estimate.property else ""
    subject = f"Your {estimate.season} lights with {get_company(session).name}"
    introduction = (
        f"Your proposal for the lights{location} is still waiting for your answer."
        if is_reminder
        else f"We'd love to put up your lights{location} again. Renewing takes a minute."
    )
    paragraphs = [
        f"Hi {estimate.client.name},",
        introduction,
        estimate.notes,
        describe_total(estimate),
    ]
    content = MailContent(
        subject=f"Reminder: {subject}" if is_reminder else subject,
        paragraphs=list(filter(None, paragraphs)),
        highlight=format_currency(estimate.total),
        action=MailAction(
            "Review and renew" if estimate.is_renewal else "View proposal",
            get_link_url(runtime.settings, link),
        ),
        footer=PRIVATE_LINK_FOOTER,
    )
    send_client_mail(runtime, session, estimate, content)


def send_renewal_mail(runtime: Runtime, session: Session, link_id: UUID) -> None:
    send_offer_mail(runtime, session, link_id, is_reminder=False)


def send_renewal_reminder(runtime: Runtime, session: Session, link_id: UUID) -> None:
    send_offer_mail(runtime, session, link_id, is_reminder=True)
