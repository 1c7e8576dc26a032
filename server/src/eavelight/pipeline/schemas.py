from typing import Literal
from uuid import UUID

from pydantic import Field

from eavelight.clients.schemas import ClientOut
from eavelight.core.schemas import (
    Blankable,
    CalendarDate,
    Cents,
    Email,
    Line,
    Name,
    Omittable,
    PatchSchema,
    Phone,
    Schema,
    Text,
)
from eavelight.opportunities.models import LeadSource, Stage

MatchedField = Literal["phone", "email", "address", "name"]


class LeadCreate(Schema):
    name: Name
    phone: Blankable[Phone] = None
    email: Blankable[Email] = None
    address: Blankable[Name] = None
    lead_source: LeadSource | None = None
    client_id: UUID | None = Field(
        default=None, description="Adds the lead to this client instead of creating one."
    )


class DuplicateQuery(Schema):
    name: Line = ""
    phone: Line = ""
    email: Line = ""
    address: Line = ""


class DuplicateOut(Schema):
    client: ClientOut
    matched_fields: list[MatchedField]
    open_opportunity_id: UUID | None


class OpportunityUpdate(PatchSchema):
    value: Omittable[Cents] = None
    property_id: UUID | None = None
    lead_source: LeadSource | None = None
    owner_id: UUID | None = None
    notes: Omittable[Text] = None
    follow_up_date: CalendarDate | None = None


class OpportunityMove(Schema):
    stage: Stage
    lost_reason: Line = Field(default="", description="Required when the stage is lost.")
