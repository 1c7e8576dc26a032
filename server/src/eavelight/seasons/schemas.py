from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from eavelight.clients.schemas import ClientSummaryOut, PropertySummaryOut
from eavelight.core.pagination import PageQuery
from eavelight.core.schemas import Line, Schema
from eavelight.core.season import Season


class HomeStage(StrEnum):
    """A home is in every stage that it has reached, so the stages overlap."""

    OFFERED = "offered"
    AWAITING = "awaiting"
    DECLINED = "declined"
    SIGNED = "signed"
    SCHEDULED = "scheduled"
    INSTALLED = "installed"
    STILL_UP = "stillUp"
    TAKEN_DOWN = "takenDown"
    UNPAID = "unpaid"


class SeasonBoardQuery(Schema):
    season: Season | None = Field(
        default=None,
        description="Defaults to the current season, or to the coming one if that has no work.",
    )


class RenewableOut(Schema):
    season: int
    home_count: int


class SeasonBoardOut(Schema):
    season: int
    seasons: list[int] = Field(description="The seasons to choose from, oldest first.")
    home_counts: dict[HomeStage, int]
    revenue: int = Field(description="Signed estimates, after discounts and before tax.")
    previous_revenue: int = Field(description="Last season's revenue, with imported prices.")
    previous_home_count: int = Field(description="Last season's homes that can return.")
    returned_home_count: int = Field(description="Those of them that have signed again.")
    unpaid_balance: int
    renewable: RenewableOut | None = Field(
        description="The active clients' homes that still have no estimate. Null in a past season."
    )


class SeasonHomeQuery(PageQuery):
    season: Season
    stage: HomeStage
    search: Line = ""


class SeasonHomeOut(Schema):
    id: UUID
    client: ClientSummaryOut
    property: PropertySummaryOut | None
    stage: HomeStage | None = Field(description="The furthest stage of its work.")
    total: int = Field(description="Of its signed estimates, or else of its latest proposal.")
    balance: int
    estimate_id: UUID | None
    invoice_id: UUID | None = Field(description="An unpaid invoice.")
    install_id: UUID | None
    install_start: datetime | None
    takedown_id: UUID | None
    takedown_start: datetime | None
