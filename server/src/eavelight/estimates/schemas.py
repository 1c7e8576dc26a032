from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from eavelight.core.schemas import Omittable, Schema
from eavelight.core.season import Season
from eavelight.designs.schemas import DesignIds, DesignPictureOut
from eavelight.documents.schemas import (
    DocumentCreate,
    DocumentPricingOut,
    DocumentQuery,
    DocumentSummaryOut,
    DocumentUpdate,
)
from eavelight.estimates.models import EstimateStatus, Ownership
from eavelight.jobs.schemas import JobSummaryOut
from eavelight.media.schemas import MediaOut


class EstimateCreate(DocumentCreate):
    opportunity_id: UUID | None = Field(default=None, description="Defaults to a new opportunity.")
    supersedes_estimate_id: UUID | None = Field(
        default=None, description="The approved estimate that this one changes."
    )
    design_ids: DesignIds = Field(default_factory=list)
    season: Season | None = Field(
        default=None, description="Defaults to this year. A change keeps its original's season."
    )
    ownership: Ownership | None = Field(
        default=None, description="Defaults to leased, or for a change to its original's."
    )


class EstimateUpdate(DocumentUpdate):
    design_ids: Omittable[DesignIds] = None
    season: Omittable[Season] = None
    ownership: Omittable[Ownership] = None


class EstimateQuery(DocumentQuery):
    status: Literal["draft", "awaiting", "sent", "viewed", "approved", "declined"] | None = Field(
        default=None, description="awaiting means sent or viewed."
    )


class EstimateCountsOut(Schema):
    all: int
    draft: int
    awaiting: int
    approved: int
    declined: int


class SignatureOut(Schema):
    name: str
    image: MediaOut
    at: datetime


class EstimateSummaryOut(DocumentSummaryOut):
    status: EstimateStatus
    opportunity_id: UUID
    supersedes_estimate_id: UUID | None
    superseded_by_estimate_id: UUID | None


class EstimateOut(EstimateSummaryOut, DocumentPricingOut):
    version: int
    revision: int
    ownership: Ownership
    is_renewal: bool
    discount_deadline: date | None
    reminded_at: datetime | None
    tax_note: str | None
    terms: str
    viewed_at: datetime | None
    declined_at: datetime | None
    decline_reason: str
    signature: SignatureOut | None
    jobs: list[JobSummaryOut]
    design_ids: list[UUID]
    designs: list[DesignPictureOut]
