from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, and_
from sqlalchemy.orm import Mapped, mapped_column, relationship

from eavelight.core.events import Event
from eavelight.core.models import (
    CompanyRecord,
    create_company_key,
    create_enum_check,
    create_reference,
)
from eavelight.designs.models import Design
from eavelight.documents.models import Document
from eavelight.jobs.models import Job
from eavelight.media.models import Media


class EstimateStatus(StrEnum):
    DRAFT = "draft"
    SENT = "sent"
    VIEWED = "viewed"
    APPROVED = "approved"
    DECLINED = "declined"


class Ownership(StrEnum):
    """Whether the company keeps the lights or the client buys them."""

    LEASED = "leased"
    SOLD = "sold"


AWAITING_STATUSES = (EstimateStatus.SENT, EstimateStatus.VIEWED)


class Signature(CompanyRecord):
    """The signing record. Its foreign key keeps a signed estimate from being deleted."""

    __tablename__ = "signatures"
    __table_args__ = (
        create_reference("estimate_id", "estimates"),
        create_reference("image_id", "media"),
    )

    estimate_id: Mapped[UUID] = mapped_column(unique=True)
    name: Mapped[str]
    image_id: Mapped[UUID]
    ip_address: Mapped[str | None]

    image: Mapped[Media] = relationship(viewonly=True, lazy="joined", innerjoin=True)

    @property
    def at(self) -> datetime:
        return self.created_at


class EstimateDesign(CompanyRecord):
    __tablename__ = "estimate_designs"
    __table_args__ = (
        create_reference("estimate_id", "estimates", "CASCADE"),
        create_reference("design_id", "designs", "CASCADE"),
        UniqueConstraint("estimate_id", "design_id"),
    )

    estimate_id: Mapped[UUID]
    design_id: Mapped[UUID] = mapped_column(index=True)
    position: Mapped[int]


class Estimate(Document):
    __tablename__ = "estimates"
    __table_args__ = (
        create_company_key(),
        create_reference("client_id", "clients", "CASCADE"),
        create_reference("property_id", "properties"),
        create_reference("project_id", "projects"),
        create_reference("opportunity_id", "opportunities"),
        create_reference("supersedes_estimate_id", "estimates"),
        create_reference("superseded_by_estimate_id", "estimates"),
        create_enum_check("status", EstimateStatus),
        create_enum_check("ownership", Ownership),
        Index(None, "company_id", "season"),
        UniqueConstraint("company_id", "number"),
        Index(None, "company_id", "status", "number"),
    )

    opportunity_id: Mapped[UUID] = mapped_column(index=True)
    status: Mapped[EstimateStatus] = mapped_column(default=EstimateStatus.DRAFT)
    revision: Mapped[int] = mapped_column(default=1)
    ownership: Mapped[Ownership] = mapped_column(server_default=Ownership.LEASED)
    # The last day, in the company's time zone, on which signing earns the discount.
    discount_deadline: Mapped[date | None]
    is_renewal: Mapped[bool] = mapped_column(server_default="false")
    reminded_at: Mapped[datetime | None]
    # The company's terms when the estimate was last sent.
    terms: Mapped[str] = mapped_column(default="")
    supersedes_estimate_id: Mapped[UUID | None] = mapped_column(index=True)
    # Set when the change that supersedes this estimate is approved.
    superseded_by_estimate_id: Mapped[UUID | None] = mapped_column(index=True)
    viewed_at: Mapped[datetime | None]
    declined_at: Mapped[datetime | None]
    decline_reason: Mapped[str] = mapped_column(default="")

    signature: Mapped[Signature | None] = relationship(viewonly=True)
    jobs: Mapped[list[Job]] = relationship(
        primaryjoin="foreign(Job.opportunity_id) == Estimate.opportunity_id",
        order_by=Job.created_at,
        viewonly=True,
    )
    designs: Mapped[list[Design]] = relationship(
        secondary="estimate_designs", order_by=EstimateDesign.position, viewonly=True
    )

    @property
    def design_ids(self) -> list[UUID]:
        return [design.id for design in self.designs]

    def describe_change(self) -> Event:
        is_draft = self.status == EstimateStatus.DRAFT
        return Event(type="estimate", id=self.id, client_id=None if is_draft else self.client_id)


# Approved, and not replaced by an approved change.
IS_SIGNED = and_(
    Estimate.status == EstimateStatus.APPROVED, Estimate.superseded_by_estimate_id.is_(None)
)
