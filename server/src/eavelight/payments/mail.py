from uuid import UUID

from sqlalchemy.orm import Session

from eavelight.accounts.links import create_link, get_link_url
from eavelight.companies.service import get_company
from eavelight.core.money import format_currency
from eavelight.core.runtime import Runtime
from eavelight.documents.mail import send_client_mail
from eavelight.mail.compose import PRIVATE_LINK_FOOTER, MailAction, MailContent
from eavelight.payments.models import Payment, PaymentKind, PaymentMethod


def describe_entry(payment: Payment) -> str:
    invoice_name = f"invoice #{payment.invoice.number}"
    if payment.kind == PaymentKind.PAYMENT:
        return f"Thank you. We received your payment for {invoice_name} ({payment.method_label})."
    refund_text = f"We refunded a payment for {invoice_name} ({payment.method_label})."
    if payment.method == PaymentMethod.CARD:
        return f"{refund_text} It can take 5 to 10 business days to appear on your statement."
    return refund_text


def send_receipt_mail(runtime: Runtime, session: Session, payment_id: UUID) -> None:
    payment = session.get_one(Payment, payment_id)
    invoice = payment.invoice
    if not invoice.client.email:
        return
    is_refund = payment.kind == PaymentKind.REFUND
    title = "Refund" if is_refund else "Receipt"
    link = create_link(session, runtime.settings, invoice.client_id, invoice_id=invoice.id)
    content = MailContent(
        subject=f"{title} for invoice #{invoice.number} from {get_company(session).name}",
        paragraphs=[
            f"Hi {invoice.client.name},",
            describe_entry(payment),
            f"Your remaining balance is {format_currency(invoice.balance)}."
            if invoice.balance
            else "Nothing more is due.",
        ],
        highlight=f"{format_currency(abs(payment.amount))} {'refunded' if is_refund else 'paid'}",
        action=MailAction("View invoice and receipt", get_link_url(runtime.settings, link)),
        footer=PRIVATE_LINK_FOOTER,
    )
    send_client_mail(runtime, session, invoice, content)
