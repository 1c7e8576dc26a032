from sqlalchemy.orm import Session

from eavelight.companies.service import get_company
from eavelight.core.runtime import Runtime
from eavelight.mail.compose import MailContent, MailSender, compose_mail


def send_company_mail(runtime: Runtime, session: Session, to: str, content: MailContent) -> None:
    """Send `content` under the name, logo and contact details of the session's company."""
    company = get_company(session)
    logo_url = f"{runtime.settings.public_url}/company/logos/{company.logo_id}"
    sender = MailSender(
        name=company.name,
        reply_to=company.email,
        logo_url=logo_url if company.logo_id else None,
        contact_lines=tuple(filter(None, (company.address, company.phone, company.email))),
    )
    runtime.adapters.mailer.send(compose_mail(to, sender, content))
