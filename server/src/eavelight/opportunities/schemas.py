from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from eavelight.clients.schemas import ClientSummaryOut, PropertySummaryOut
from eavelight.core.pagination import PageQuery
from eavelight.core.schemas import Schema
from eavelight.opportunities.models import LeadSource, Stage


class OpportunityQuery(PageQuery):
    client_id: UUID | None = None
    property_id: UUID | None = None
    stage: Stage | None = None
    follow_up_due: bool = Field(
        default=False, description="Lists follow-ups up to today, the earliest first."
    )


class StageTotalOut(Schema):
    count: int
    value: int


class MemberNameOut(Schema):
    id: UUID
    name: str


class StageChangeOut(Schema):
    id: UUID
    stage: Stage
    lost_reason: str
    user: MemberNameOut | None
    created_at: datetime


class OpportunityOut(Schema):
    id: UUID
    client_id: UUID
    property_id: UUID | None
    client: ClientSummaryOut
    property: PropertySummaryOut | None
    stage: Stage
    value: int
    stage_changed_at: datetime
    updated_at: datetime
    follow_up_date: date | None
    lost_reason: str


class OpportunityDetailOut(OpportunityOut):
    version: int
    lead_source: LeadSource | None
    owner_id: UUID | None
    owner: MemberNameOut | None
    notes: str
    history: list[StageChangeOut]
