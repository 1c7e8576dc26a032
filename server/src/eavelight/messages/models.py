from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from eavelight.accounts.models import User
from eavelight.clients.models import Client
from eavelight.core.events import Event
from eavelight.core.models import (
    CompanyRecord,
    create_company_key,
    create_enum_check,
    create_reference,
)
from eavelight.estimates.models import Estimate
from eavelight.invoices.models import Invoice
from eavelight.media.models import Media


class MessageKind(StrEnum):
    CHAT = "chat"
    CHANGE_REQUEST = "change_request"
    PROBLEM_REPORT = "problem_report"


class AttachmentType(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"
    ESTIMATE = "estimate"
    PAYMENT_REQUEST = "payment_request"
    REVIEW_LINK = "review_link"


class Attachment(CompanyRecord):
    """Refers to its record, so that a card shows the record's current status."""

    __tablename__ = "message_attachments"
    __table_args__ = (
        create_reference("message_id", "messages", "CASCADE"),
        create_reference("media_id", "media", "CASCADE"),
        create_reference("estimate_id", "estimates", "CASCADE"),
        create_reference("invoice_id", "invoices", "CASCADE"),
        create_enum_check("type", AttachmentType),
    )

    message_id: Mapped[UUID] = mapped_column(index=True)
    position: Mapped[int]
    type: Mapped[AttachmentType]
    media_id: Mapped[UUID | None] = mapped_column(index=True)
    estimate_id: Mapped[UUID | None] = mapped_column(index=True)
    invoice_id: Mapped[UUID | None] = mapped_column(index=True)
    review_url: Mapped[str | None]

    media: Mapped[Media | None] = relationship(viewonly=True)
    estimate: Mapped[Estimate | None] = relationship(viewonly=True)
    invoice: Mapped[Invoice | None] = relationship(viewonly=True)

    @property
    def ref_id(self) -> UUID | None:
        return self.media_id or self.estimate_id or self.invoice_id

    @property
    def is_document(self) -> bool:
        return self.type in (AttachmentType.ESTIMATE, AttachmentType.PAYMENT_REQUEST)


class Message(CompanyRecord):
    __tablename__ = "messages"
    __table_args__ = (
        create_company_key(),
        create_reference("client_id", "clients", "CASCADE"),
        create_reference("sender_id", "users"),
        create_enum_check("kind", MessageKind),
        Index(None, "client_id", "created_at", "id"),
    )

    client_id: Mapped[UUID]
    kind: Mapped[MessageKind] = mapped_column(default=MessageKind.CHAT)
    is_from_client: Mapped[bool]
    # The team member who wrote it. Null for the client's messages.
    sender_id: Mapped[UUID | None] = mapped_column(index=True)
    body: Mapped[str]
    # When the other side first opened the thread after the message was sent.
    read_at: Mapped[datetime | None]

    sender: Mapped[User | None] = relationship(viewonly=True, lazy="joined")
    attachments: Mapped[list[Attachment]] = relationship(
        primaryjoin="foreign(Attachment.message_id) == Message.id",
        order_by=Attachment.position,
        lazy="selectin",
    )

    @property
    def sent_at(self) -> datetime:
        return self.created_at


class Thread(CompanyRecord):
    """The inbox row of one client. Writers of the client's messages lock it first."""

    __tablename__ = "threads"
    __table_args__ = (
        create_reference("client_id", "clients", "CASCADE"),
        create_reference("last_message_id", "messages", "CASCADE"),
        Index(None, "company_id", "last_message_at", "id"),
        Index(
            "ix_threads_unread",
            "company_id",
            "last_message_at",
            "id",
            postgresql_where=text("office_unread_count > 0"),
        ),
    )

    client_id: Mapped[UUID] = mapped_column(unique=True)
    # Null only within the transaction that adds the first message.
    last_message_id: Mapped[UUID | None] = mapped_column(index=True)
    last_message_at: Mapped[datetime]
    office_unread_count: Mapped[int] = mapped_column(default=0)
    client_unread_count: Mapped[int] = mapped_column(default=0)
    # When the last email about the client's unread messages was queued. Reading clears it.
    mail_queued_at: Mapped[datetime | None]

    client: Mapped[Client] = relationship(viewonly=True)
    last_message: Mapped[Message] = relationship(viewonly=True)

    def describe_change(self) -> Event:
        return Event(type="thread", id=self.client_id, client_id=self.client_id)
