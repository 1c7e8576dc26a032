from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from eavelight.accounts.models import User
from eavelight.core.events import Event
from eavelight.core.models import CompanyRecord, create_reference


class Installation(CompanyRecord):
    """What crews know about a property. It belongs to no job, so it carries over to next year."""

    __tablename__ = "installations"
    __table_args__ = (
        create_reference("property_id", "properties", "CASCADE"),
        create_reference("updated_by_id", "users"),
    )

    property_id: Mapped[UUID] = mapped_column(unique=True)
    gate_code: Mapped[str] = mapped_column(default="")
    outlet_location: Mapped[str] = mapped_column(default="")
    timer_location: Mapped[str] = mapped_column(default="")
    timer_schedule: Mapped[str] = mapped_column(default="")
    ladder_notes: Mapped[str] = mapped_column(default="")
    # When each of the fields above was last edited, as an ISO timestamp by column name.
    edit_times: Mapped[dict[str, str]] = mapped_column(JSONB)
    updated_at: Mapped[datetime]
    updated_by_id: Mapped[UUID]

    updated_by: Mapped[User] = relationship(viewonly=True, lazy="joined")

    def describe_change(self) -> Event:
        return Event(type="installation", id=self.property_id, is_team_wide=True)
