from uuid import UUID

from pydantic import Field

from eavelight.companies.schemas import CompanyProfileOut
from eavelight.core.schemas import Schema
from eavelight.designs.schemas import DesignPictureOut
from eavelight.documents.schemas import DocumentPricingOut
from eavelight.invoices.schemas import InvoiceBalanceOut
from eavelight.jobs.schemas import JobSummaryOut
from eavelight.media.schemas import MediaOut
from eavelight.payments.schemas import PaymentEntryOut
from eavelight.proposals.schemas import ClientDocumentOut, PropertyPictureOut, ProposalSummaryOut


class LinkTargetOut(Schema):
    estimate_id: UUID | None
    invoice_id: UUID | None
    design_id: UUID | None


class PortalInvoiceSummaryOut(ClientDocumentOut, InvoiceBalanceOut):
    estimate_id: UUID | None


class PortalInvoiceContentOut(PortalInvoiceSummaryOut, DocumentPricingOut):
    jobs: list[JobSummaryOut]


class PortalInvoiceOut(PortalInvoiceContentOut):
    company: CompanyProfileOut
    payment_instructions: str
    payments: list[PaymentEntryOut]


class PortalDepositOut(ProposalSummaryOut):
    deposit: int


class PortalVisitOut(JobSummaryOut):
    property: PropertyPictureOut | None


class PortalDesignContentOut(DesignPictureOut):
    render_id: UUID
    property: PropertyPictureOut
    video: MediaOut | None


class PortalDesignOut(PortalDesignContentOut):
    company: CompanyProfileOut


class DesignApproval(Schema):
    render_id: UUID


class PortalHomeOut(Schema):
    company: CompanyProfileOut
    property: PropertyPictureOut | None = Field(description="That of a proposal, or of a design.")
    awaiting_designs: list[PortalDesignContentOut]
    approved_designs: list[PortalDesignContentOut]
    unsigned_proposals: list[ProposalSummaryOut]
    uninvoiced_deposits: list[PortalDepositOut] = Field(
        description="Approved proposals that ask for a deposit and have no invoice yet."
    )
    unpaid_invoices: list[PortalInvoiceSummaryOut]
    next_visit: PortalVisitOut | None
    shared_photos: list[MediaOut] = Field(description="The latest job photos, newest first.")
