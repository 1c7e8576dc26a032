from datetime import datetime
from uuid import UUID

from pydantic import Field

from eavelight.clients.schemas import ClientSummaryOut
from eavelight.core.pagination import PageQuery
from eavelight.core.schemas import Line, Schema, Text
from eavelight.documents.schemas import DocumentNumberOut
from eavelight.estimates.models import EstimateStatus
from eavelight.invoices.schemas import InvoiceBalanceOut
from eavelight.media.schemas import MediaOut
from eavelight.messages.models import AttachmentType, MessageKind
from eavelight.proposals.schemas import PropertyPictureOut

MAX_ATTACHMENT_COUNT = 20


class AttachmentIn(Schema):
    type: AttachmentType
    ref_id: UUID | None = Field(
        default=None,
        description="A media key, an estimate id or an invoice id. A review link has none.",
    )


class MessageContent(Schema):
    body: Text = ""
    attachments: list[AttachmentIn] = Field(default_factory=list, max_length=MAX_ATTACHMENT_COUNT)


class MessageCreate(MessageContent):
    client_id: UUID


class ChangeRequestCreate(Schema):
    body: Text = Field(min_length=1)


class ProblemReportCreate(MessageContent):
    body: Text = Field(min_length=1)
    property_id: UUID | None = None


class MessageQuery(PageQuery):
    client_id: UUID
    change_request_estimate_id: UUID | None = None


class ThreadQuery(PageQuery):
    unread: bool = False
    search: Line = ""


class AttachedEstimateOut(DocumentNumberOut):
    status: EstimateStatus
    total: int
    property: PropertyPictureOut | None
    superseded_by_estimate_id: UUID | None


class AttachedInvoiceOut(DocumentNumberOut, InvoiceBalanceOut):
    pass


class AttachmentOut(Schema):
    type: AttachmentType
    ref_id: UUID | None
    media: MediaOut | None
    estimate: AttachedEstimateOut | None
    invoice: AttachedInvoiceOut | None
    review_url: str | None


class SenderOut(Schema):
    id: UUID
    name: str


class MessageOut(Schema):
    id: UUID
    client_id: UUID
    kind: MessageKind
    is_from_client: bool
    sender: SenderOut | None
    body: str
    attachments: list[AttachmentOut]
    sent_at: datetime
    read_at: datetime | None


class ThreadOut(Schema):
    id: UUID
    client: ClientSummaryOut
    preview: str
    is_last_from_client: bool
    last_message_at: datetime
    unread_count: int


class UnreadMessagesOut(Schema):
    unread: int


class PortalPropertyOut(Schema):
    id: UUID
    address: str
