from uuid import UUID

from sqlalchemy.orm import Session

from eavelight.accounts.links import get_link_url
from eavelight.accounts.models import AccessLink
from eavelight.companies.service import get_company
from eavelight.core.money import format_currency
from eavelight.core.runtime import Runtime
from eavelight.documents.mail import send_client_mail
from eavelight.invoices.models import Invoice
from eavelight.mail.compose import PRIVATE_LINK_FOOTER, MailAction, MailContent


def send_invoice_mail(runtime: Runtime, session: Session, link_id: UUID) -> None:
    link = session.get(AccessLink, link_id)
    if link is None:
        return
    invoice = session.get_one(Invoice, link.invoice_id)
    company = get_company(session)
    content = MailContent(
        subject=f"Invoice #{invoice.number} from {company.name}",
        paragraphs=[f"Hi {invoice.client.name},", f"Here is your invoice from {company.name}."],
        highlight=f"{format_currency(invoice.due_now)} due now" if invoice.due_now else "Paid",
        action=MailAction("View invoice", get_link_url(runtime.settings, link)),
        footer=PRIVATE_LINK_FOOTER,
    )
    send_client_mail(runtime, session, invoice, content)
