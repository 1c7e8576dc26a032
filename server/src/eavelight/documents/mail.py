from sqlalchemy.orm import Session

from eavelight.companies.mail import send_company_mail
from eavelight.core.runtime import Runtime
from eavelight.documents.models import Document
from eavelight.mail.compose import MailContent


def send_client_mail(
    runtime: Runtime, session: Session, document: Document, content: MailContent
) -> None:
    if email := document.client.email:
        send_company_mail(runtime, session, email, content)
