from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from eavelight.accounts.models import User
from eavelight.core.events import Event
from eavelight.core.models import CompanyRecord, create_reference


class NotificationKind(StrEnum):
    MESSAGE = "message"
    PROBLEM_REPORTED = "problem_reported"
    PROPOSAL_VIEWED = "proposal_viewed"
    PROPOSAL_SIGNED = "proposal_signed"
    PROPOSAL_DECLINED = "proposal_declined"
    DESIGN_APPROVED = "design_approved"
    PAYMENT_RECEIVED = "payment_received"
    REFUND_FAILED = "refund_failed"
    SCHEDULE_CHANGED = "schedule_changed"
    JOB_DONE = "job_done"
    JOB_REMOVED = "job_removed"
    MAIL_FAILED = "mail_failed"


def create_read_event(user_id: UUID) -> Event:
    return Event(type="notificationsRead", id=user_id, user_ids=(user_id,), is_private=True)


class Notification(CompanyRecord):
    __tablename__ = "notifications"
    __table_args__ = (
        create_reference("user_id", "users", "CASCADE"),
        create_reference("client_id", "clients", "CASCADE"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", postgresql_where=text("read_at IS NULL")),
    )

    user_id: Mapped[UUID]
    # It has no CHECK constraint, so that a feature can add a kind without a migration.
    kind: Mapped[NotificationKind]
    client_id: Mapped[UUID | None] = mapped_column(index=True)
    # The client, estimate, invoice or job that it opens; `kind` determines the table.
    record_id: Mapped[UUID | None]
    title: Mapped[str]
    body: Mapped[str]
    read_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(viewonly=True)

    def describe_change(self) -> Event:
        if self.read_at:
            return create_read_event(self.user_id)
        return Event(type="notification", id=self.id, user_ids=(self.user_id,), is_private=True)
