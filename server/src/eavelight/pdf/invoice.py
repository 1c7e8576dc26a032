"""The invoice, and the receipt for one of its payments or refunds."""

from collections.abc import Sequence

from eavelight.core.clock import get_now
from eavelight.core.money import format_currency
from eavelight.invoices.models import Invoice, InvoiceStatus
from eavelight.payments.models import Payment, PaymentKind
from eavelight.pdf.page import BODY, FOOTNOTE, STRONG, CompanyPdf
from eavelight.pdf.sections import (
    draw_items,
    draw_parties,
    draw_summary,
    draw_table,
    list_pricing_rows,
)

PAYMENT_FIGURE_WIDTHS = (82, 88)

STATUS_LABELS = {
    InvoiceStatus.DRAFT: "Draft",
    InvoiceStatus.PARTIAL: "Partly paid",
    InvoiceStatus.PAID: "Paid",
    InvoiceStatus.VOID: "Void",
}

KIND_LABELS = {
    PaymentKind.PAYMENT: "Payment",
    PaymentKind.REVERSAL: "Payment reversed",
    PaymentKind.REFUND: "Refund",
    PaymentKind.FAILED_REFUND: "Refund returned by the card issuer",
}


def draw_payments(pdf: CompanyPdf, heading: str, payments: Sequence[Payment]) -> None:
    rows = []
    for payment in payments:
        is_deposit = payment.is_deposit and payment.kind == PaymentKind.PAYMENT
        title = "Deposit" if is_deposit else KIND_LABELS[payment.kind]
        rows.append(
            [
                [(title, BODY), (payment.method_label, FOOTNOTE)],
                [(pdf.format_date(payment.at), BODY)],
                [(format_currency(payment.amount), STRONG)],
            ]
        )
    draw_table(pdf, (heading, "Date", "Amount"), PAYMENT_FIGURE_WIDTHS, rows)


def list_settlement_rows(invoice: Invoice) -> list[tuple[str, int]]:
    rows = [("Paid", -invoice.paid), ("Credited", -invoice.credited)]
    return [(label, amount) for label, amount in rows if amount]


def list_overpayment_rows(invoice: Invoice) -> list[tuple[str, int]]:
    return [("Overpaid", invoice.overpaid)] if invoice.overpaid else []


def draw_invoice(
    pdf: CompanyPdf, invoice: Invoice, payments: Sequence[Payment], logo: bytes | None
) -> None:
    pdf.draw_letterhead(logo, f"Invoice #{invoice.number}", STATUS_LABELS.get(invoice.status))
    facts = [("Date", pdf.format_date(invoice.sent_at or invoice.created_at))]
    if invoice.due_date:
        facts.append(("Due", pdf.format_date(invoice.due_date)))
    if invoice.estimate:
        facts.append(("Proposal", f"#{invoice.estimate.number}"))
    draw_parties(pdf, invoice, "Billed to", facts)
    draw_items(pdf, invoice, "Item", is_included=True)
    rows = [*list_pricing_rows(invoice), ("Total", invoice.total), *list_settlement_rows(invoice)]
    rows_below = list_overpayment_rows(invoice)
    if invoice.is_deposit_outstanding:
        rows_below.append(("Deposit due now", invoice.due_now))
    draw_summary(pdf, rows, ("Balance", invoice.balance), rows_below)
    draw_payments(pdf, "Payment history", payments)
    pdf.draw_text_section("Notes", invoice.notes)
    if invoice.balance:
        pdf.draw_text_section("How to pay", pdf.company.payment_instructions)


def draw_receipt(pdf: CompanyPdf, payment: Payment, logo: bytes | None) -> None:
    invoice = payment.invoice
    is_refund = payment.kind == PaymentKind.REFUND
    status = "Refunded" if is_refund else "Paid. Thank you."
    title = "Refund receipt" if is_refund else "Receipt"
    pdf.draw_letterhead(logo, title, "Reversed" if payment.is_reversed else status)
    facts = [("Date", pdf.format_date(payment.at)), ("Invoice", f"#{invoice.number}")]
    draw_parties(pdf, invoice, "Refunded to" if is_refund else "Received from", facts)
    draw_payments(pdf, f"For invoice #{invoice.number}", [payment])
    invoice_rows = [
        ("Invoice total", invoice.total),
        *list_settlement_rows(invoice),
        (f"Balance on {pdf.format_date(get_now())}", invoice.balance),
        *list_overpayment_rows(invoice),
    ]
    amount_row = ("Amount refunded" if is_refund else "Amount paid", abs(payment.amount))
    draw_summary(pdf, [], amount_row, invoice_rows)
