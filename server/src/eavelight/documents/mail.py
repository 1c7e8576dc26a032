from sqlalchemy.orm import Session

from eavelight.companies.service import get_company
from eavelight.core.runtime import Runtime
from eavelight.documents.models import Document
from eavelight.mail.compose import MailContent, compose_mail


def send_client_mail(
    runtime: Runtime, session: Session, document: Document, content: MailContent
) -> None:
    company = get_company(session)
    if email := document.client.email:
        runtime.adapters.mailer.send(compose_mail(email, company.name, content, company.email))
