from datetime import datetime
from uuid import UUID

from eavelight.clients.schemas import ClientSummaryOut, PropertySummaryOut
from eavelight.core.pagination import PageQuery
from eavelight.core.schemas import Schema
from eavelight.opportunities.models import Stage


class OpportunityQuery(PageQuery):
    client_id: UUID | None = None
    property_id: UUID | None = None
    stage: Stage | None = None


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
