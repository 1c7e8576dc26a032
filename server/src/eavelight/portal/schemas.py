from uuid import UUID

from eavelight.companies.schemas import CompanyProfileOut
from eavelight.core.schemas import Schema
from eavelight.documents.schemas import DocumentPricingOut
from eavelight.invoices.schemas import InvoiceBalanceOut
from eavelight.jobs.schemas import JobSummaryOut
from eavelight.payments.schemas import PaymentEntryOut
from eavelight.proposals.schemas import ClientDocumentOut


class LinkTargetOut(Schema):
    estimate_id: UUID | None
    invoice_id: UUID | None


class PortalInvoiceSummaryOut(ClientDocumentOut, InvoiceBalanceOut):
    estimate_id: UUID | None


class PortalInvoiceContentOut(PortalInvoiceSummaryOut, DocumentPricingOut):
    jobs: list[JobSummaryOut]


class PortalInvoiceOut(PortalInvoiceContentOut):
    company: CompanyProfileOut
    payment_instructions: str
    payments: list[PaymentEntryOut]
