from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column, relationship

from eavelight.accounts.models import User
from eavelight.core.models import CompanyRecord, create_enum_check, create_reference


class AuditKind(StrEnum):
    ADDITION = "addition"
    CORRECTION = "correction"
    APPROVAL = "approval"


class TimeEntryAudit(CompanyRecord):
    """One decision of an admin on a time entry. The application role cannot change or delete it."""

    __tablename__ = "time_entry_audits"
    __table_args__ = (
        create_reference("time_entry_id", "time_entries"),
        create_reference("user_id", "users"),
        create_enum_check("kind", AuditKind),
    )

    time_entry_id: Mapped[UUID] = mapped_column(index=True)
    user_id: Mapped[UUID]
    kind: Mapped[AuditKind]
    # Null for an addition.
    previous_clock_in: Mapped[datetime | None]
    previous_clock_out: Mapped[datetime | None]
    clock_in: Mapped[datetime]
    clock_out: Mapped[datetime | None]
    reason: Mapped[str]

    user: Mapped[User] = relationship(viewonly=True, lazy="joined")
