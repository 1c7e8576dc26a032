from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from eavelight.companies.schemas import CompanyProfileOut
from eavelight.core.schemas import MAX_POINT_COUNT, Name, Point, Schema, Text
from eavelight.designs.schemas import DesignPictureOut
from eavelight.documents.schemas import MAX_ITEM_COUNT, DocumentNumberOut, DocumentPricingOut
from eavelight.estimates.models import EstimateStatus, Ownership
from eavelight.estimates.schemas import SignatureOut
from eavelight.invoices.schemas import InvoiceBalanceOut
from eavelight.jobs.schemas import JobSummaryOut, ProjectNumberOut
from eavelight.media.schemas import MediaOut

Stroke = Annotated[list[Point], Field(min_length=1)]


def limit_point_count(strokes: list[Stroke]) -> list[Stroke]:
    if sum(map(len, strokes)) > MAX_POINT_COUNT:
        raise ValueError(f"Use at most {MAX_POINT_COUNT:,} points")
    return strokes


class SignatureIn(Schema):
    name: Name
    strokes: Annotated[list[Stroke], AfterValidator(limit_point_count)] = Field(
        default_factory=list, description="In any coordinate space. Empty for a typed signature."
    )


class ProposalApproval(Schema):
    revision: int
    signature: SignatureIn
    selected_item_indexes: list[int] | None = Field(
        default=None,
        max_length=MAX_ITEM_COUNT,
        description="The optional items to include. Defaults to those already selected.",
    )


class ProposalDecline(Schema):
    reason: Text = ""


class ProposalSentOut(Schema):
    proposal_url: str
    emailed_to: str | None


class ClientNameOut(Schema):
    name: str


class PropertyPictureOut(Schema):
    address: str
    cover_photo: MediaOut | None = Field(validation_alias="client_cover_photo")


class ClientDocumentOut(DocumentNumberOut):
    """The fields of an estimate or invoice that its client sees in a list."""

    client: ClientNameOut
    property: PropertyPictureOut | None
    project: ProjectNumberOut | None
    total: int
    sent_at: datetime | None


class ProposalSummaryOut(ClientDocumentOut):
    status: EstimateStatus
    supersedes_estimate_id: UUID | None
    superseded_by_estimate_id: UUID | None


class ProposalInvoiceOut(DocumentNumberOut, InvoiceBalanceOut):
    pass


class ProposalContentOut(ProposalSummaryOut, DocumentPricingOut):
    revision: int
    season: int
    ownership: Ownership
    is_renewal: bool
    discount_deadline: date | None
    terms: str
    signature: SignatureOut | None
    designs: list[DesignPictureOut]
    jobs: list[JobSummaryOut]


class ProposalOut(ProposalContentOut):
    company: CompanyProfileOut
    invoice: ProposalInvoiceOut | None
