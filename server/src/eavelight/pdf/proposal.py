from dataclasses import dataclass

from eavelight.core.money import format_percent
from eavelight.estimates.models import Estimate, EstimateStatus, Signature
from eavelight.pdf.page import FOOTNOTE, LABEL, SECONDARY, SECTION_GAP, STRONG, Column, CompanyPdf
from eavelight.pdf.sections import (
    draw_items,
    draw_parties,
    draw_picture,
    draw_summary,
    list_pricing_rows,
)

SIGNATURE_WIDTH = 220
SIGNATURE_HEIGHT = 56
SIGNING_RECORD_HEIGHT = 140

STATUS_LABELS = {
    EstimateStatus.DRAFT: "Draft",
    EstimateStatus.APPROVED: "Approved",
    EstimateStatus.DECLINED: "Declined",
}


@dataclass(frozen=True)
class ProposalImages:
    logo: bytes | None
    picture: bytes | None
    signature: bytes | None


def get_status_label(estimate: Estimate) -> str:
    if estimate.superseded_by_estimate_id:
        return "Replaced by a later proposal"
    return STATUS_LABELS.get(estimate.status, "Awaiting your approval")


def draw_signing_record(
    pdf: CompanyPdf, estimate: Estimate, signature: Signature, image: bytes
) -> None:
    signed_at = pdf.localize(signature.at)
    time = f"{signed_at:%I:%M %p %Z}".lstrip("0")
    origin = f" from IP address {signature.ip_address}" if signature.ip_address else ""
    pdf.ln(SECTION_GAP)
    pdf.reserve_height(SIGNING_RECORD_HEIGHT)
    pdf.draw_row([Column([("APPROVED AND SIGNED", LABEL)], pdf.epw)])
    pdf.ln(4)
    pdf.draw_image(image, SIGNATURE_WIDTH, SIGNATURE_HEIGHT, f"Signature of {signature.name}")
    pdf.ln(4)
    pdf.draw_rule()
    pdf.ln(6)
    record = [
        (signature.name, STRONG),
        (f"Signed electronically on {pdf.format_date(signed_at)} at {time}", SECONDARY),
        (f"Revision {estimate.revision} of proposal #{estimate.number}, signed{origin}", FOOTNOTE),
    ]
    pdf.draw_row([Column(record, pdf.epw)])


def draw_proposal(pdf: CompanyPdf, estimate: Estimate, images: ProposalImages) -> None:
    pdf.draw_letterhead(images.logo, f"Proposal #{estimate.number}", get_status_label(estimate))
    sent_on = pdf.format_date(estimate.sent_at or estimate.created_at)
    details = [("Date", sent_on)]
    if estimate.discount and estimate.discount_deadline and estimate.signature is None:
        details.append(("Discount until", pdf.format_date(estimate.discount_deadline)))
    draw_parties(pdf, estimate, "Prepared for", details)
    if images.picture:
        draw_picture(pdf, images.picture)
    draw_items(pdf, estimate, "What's included", is_included=True)
    deposit_label = f"Deposit ({format_percent(estimate.deposit_pct)})"
    deposit_rows = [(deposit_label, estimate.deposit)] if estimate.deposit else []
    draw_summary(pdf, list_pricing_rows(estimate), ("Total", estimate.total), deposit_rows)
    if estimate.signature is None:
        draw_items(pdf, estimate, "Optional extras, not in the total", is_included=False)
    pdf.draw_text_section("Notes", estimate.notes)
    is_draft = estimate.status == EstimateStatus.DRAFT
    pdf.draw_text_section("Terms", pdf.company.terms if is_draft else estimate.terms)
    if estimate.signature and images.signature:
        draw_signing_record(pdf, estimate, estimate.signature, images.signature)
