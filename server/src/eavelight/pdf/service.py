"""Loads what a PDF shows and returns it as a response.

The drawing modules are imported on first use, because fpdf2 and its dependencies take 35 MB.
"""

from typing import TYPE_CHECKING

from fastapi import Response
from sqlalchemy.orm import Session

from eavelight.companies.service import get_company
from eavelight.core.runtime import Runtime
from eavelight.estimates.discount_deadline import remove_expired_discount
from eavelight.estimates.models import Estimate
from eavelight.invoices.models import Invoice
from eavelight.media.models import Media
from eavelight.media.service import read_media_file
from eavelight.media.urls import MediaSize
from eavelight.payments.models import Payment
from eavelight.payments.service import check_has_receipt, select_payments

if TYPE_CHECKING:
    from fpdf import FPDF

    from eavelight.pdf.page import CompanyPdf


class PdfResponse(Response):
    media_type = "application/pdf"


def create_response(pdf: "FPDF", file_stem: str) -> PdfResponse:
    headers = {
        "Content-Disposition": f'inline; filename="{file_stem}.pdf"',
        "Cache-Control": "private, no-store",
    }
    return PdfResponse(bytes(pdf.output()), headers=headers)


def start_pdf(session: Session, title: str) -> "CompanyPdf":
    from eavelight.pdf.page import CompanyPdf

    return CompanyPdf(get_company(session), title)


def read_image(runtime: Runtime, media: Media | None, size: MediaSize) -> bytes | None:
    return read_media_file(runtime.adapters.media_storage, media.id, size) if media else None


def read_logo(runtime: Runtime, pdf: "CompanyPdf") -> bytes | None:
    return read_image(runtime, pdf.company.logo, MediaSize.THUMBNAIL)


def get_proposal_picture(estimate: Estimate) -> Media | None:
    if estimate.designs:
        return estimate.designs[0].render.mockup
    return estimate.property.client_cover_photo if estimate.property else None


def create_proposal_pdf(runtime: Runtime, session: Session, estimate: Estimate) -> PdfResponse:
    from eavelight.pdf.proposal import ProposalImages, draw_proposal

    remove_expired_discount(session, estimate)
    pdf = start_pdf(session, f"Proposal #{estimate.number}")
    signature_image = estimate.signature.image if estimate.signature else None
    images = ProposalImages(
        logo=read_logo(runtime, pdf),
        picture=read_image(runtime, get_proposal_picture(estimate), MediaSize.FULL),
        signature=read_image(runtime, signature_image, MediaSize.FULL),
    )
    draw_proposal(pdf, estimate, images)
    return create_response(pdf, f"Proposal-{estimate.number}")


def create_invoice_pdf(runtime: Runtime, session: Session, invoice: Invoice) -> PdfResponse:
    from eavelight.pdf.invoice import draw_invoice

    pdf = start_pdf(session, f"Invoice #{invoice.number}")
    payments = session.scalars(select_payments(invoice_id=invoice.id).order_by(Payment.at)).all()
    draw_invoice(pdf, invoice, payments, read_logo(runtime, pdf))
    return create_response(pdf, f"Invoice-{invoice.number}")


def create_receipt_pdf(runtime: Runtime, session: Session, payment: Payment) -> PdfResponse:
    from eavelight.pdf.invoice import draw_receipt

    check_has_receipt(payment)
    pdf = start_pdf(session, f"Receipt for invoice #{payment.invoice.number}")
    draw_receipt(pdf, payment, read_logo(runtime, pdf))
    return create_response(pdf, f"Receipt-{payment.invoice.number}")
