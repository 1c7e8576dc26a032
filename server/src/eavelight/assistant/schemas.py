from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, field_validator
from pydantic_core import from_json

from eavelight.clients.schemas import ClientOut, ClientSummaryOut, PropertySummaryOut
from eavelight.core.schemas import Schema, reject_nul
from eavelight.documents.schemas import DocumentPricingOut
from eavelight.inventory.schemas import InventoryItemOut
from eavelight.invoices.schemas import InvoiceSummaryOut
from eavelight.jobs.schemas import JobOut
from eavelight.reports.schemas import ReportName

MAX_MESSAGE_LENGTH = 1_000
MAX_TEXT_LENGTH = 4_000
MAX_HISTORY_TURN_COUNT = 6
MAX_TURN_CALL_COUNT = 6

Question = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_MESSAGE_LENGTH), AfterValidator(reject_nul)
]
BoundedText = Annotated[str, StringConstraints(max_length=MAX_TEXT_LENGTH)]


class ToolRequest(Schema):
    name: str = Field(pattern=r"^[a-z_]{1,64}$")
    arguments: BoundedText = Field(default="{}", description="A JSON object, as text.")


class CompletedCall(ToolRequest):
    result: BoundedText

    @field_validator("arguments")
    @classmethod
    def check_json_object(cls, arguments: str) -> str:
        # Model servers parse the calls in the history.
        if not isinstance(from_json(arguments), dict):
            raise ValueError("Must be a JSON object")
        return arguments


class Turn(Schema):
    """A question and its answer, in the form that the model is given for a follow-up."""

    message: Question
    calls: list[CompletedCall] = Field(max_length=MAX_TURN_CALL_COUNT)
    reply: BoundedText


class AssistantRequest(Schema):
    message: Question
    history: list[Turn] = Field(
        default_factory=list,
        max_length=MAX_HISTORY_TURN_COUNT,
        description="The `turn` of each earlier answer, oldest first.",
    )
    tool_request: ToolRequest | None = Field(
        default=None, description="From a choice. It runs without the model."
    )


class ChoiceOut(Schema):
    label: str
    detail: str
    tool_request: ToolRequest


class FigureOut(Schema):
    label: str
    value: str
    detail: str = ""


class LinkTarget(StrEnum):
    CALENDAR = "calendar"
    UNSCHEDULED = "unscheduled"
    UNPAID_INVOICES = "unpaid_invoices"
    OVERDUE_INVOICES = "overdue_invoices"
    PIPELINE = "pipeline"
    INVENTORY = "inventory"
    LOW_STOCK = "low_stock"
    REPORT = "report"


class LinkOut(Schema):
    target: LinkTarget
    day: date | None = None
    report: ReportName | None = None
    from_date: date | None = Field(default=None, description="With `toDate`, a report's range.")
    to_date: date | None = None


class DraftEstimateOut(DocumentPricingOut):
    """Not saved. It is a valid body of `POST /estimates`."""

    client_id: UUID
    property_id: UUID | None
    client: ClientSummaryOut
    property: PropertySummaryOut | None


class SectionOut(Schema):
    """One part of an answer: a sentence, and cards that repeat the rest of its text."""

    summary: str
    figures: list[FigureOut] = Field(default_factory=list)
    clients: list[ClientOut] = Field(default_factory=list)
    jobs: list[JobOut] = Field(default_factory=list)
    invoices: list[InvoiceSummaryOut] = Field(default_factory=list)
    items: list[InventoryItemOut] = Field(default_factory=list)
    choices: list[ChoiceOut] = Field(default_factory=list)
    draft_estimate: DraftEstimateOut | None = None
    link: LinkOut | None = None


class AnswerOut(Schema):
    text: str = Field(description="The whole answer.")
    draft_estimate: DraftEstimateOut | None
    sections: list[SectionOut]
    turn: Turn


class AssistantOut(Schema):
    is_model_connected: bool
    suggestions: list[str] = Field(description="Questions that are answered without the model.")
