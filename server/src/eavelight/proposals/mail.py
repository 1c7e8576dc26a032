from uuid import UUID

from sqlalchemy.orm import Session

from eavelight.accounts.links import get_link_url
from eavelight.accounts.models import AccessLink
from eavelight.companies.service import get_company
from eavelight.core.runtime import Runtime
from eavelight.documents.mail import send_client_mail
from eavelight.estimates.models import Estimate
from eavelight.mail.compose import PRIVATE_LINK_FOOTER, MailAction, MailContent


def send_proposal_mail(runtime: Runtime, session: Session, link_id: UUID) -> None:
    link = session.get(AccessLink, link_id)
    if link is None:
        return
    estimate = session.get_one(Estimate, link.estimate_id)
    location = f" for {estimate.property.address}" if estimate.property else ""
    content = MailContent(
        subject=f"Your lighting proposal from {get_company(session).name}",
        paragraphs=[
            f"Hi {estimate.client.name},",
            f"Here is your proposal{location}. You can review and sign it online.",
        ],
        action=MailAction("View proposal", get_link_url(runtime.settings, link)),
        footer=PRIVATE_LINK_FOOTER,
    )
    send_client_mail(runtime, session, estimate, content)
