from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKeyConstraint, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from eavelight.accounts.models import User
from eavelight.core.events import Event
from eavelight.core.models import (
    CompanyRecord,
    Versioned,
    create_company_key,
    create_enum_check,
    create_reference,
)
from eavelight.jobs.models import Job
from eavelight.media.models import Media


class JobChange(StrEnum):
    """What the office did to a job before work on it reached the server."""

    MOVED = "moved"
    REASSIGNED = "reassigned"
    CANCELLED = "cancelled"


class ReviewFlag(StrEnum):
    TOO_FAR = "too_far"
    NO_LOCATION = "no_location"
    NO_PIN = "no_pin"
    # The entry was still open when its user clocked in again.
    LEFT_OPEN = "left_open"
    JOB_CHANGED = "job_changed"
    FUTURE_TIME = "future_time"
    # The office set `clock_out` before the device's own clock-out arrived.
    LATE_CLOCK_OUT = "late_clock_out"
    # Its user has another finished entry at the same time, such as one that an admin added.
    OVERLAP = "overlap"


class FieldRecord(CompanyRecord):
    """Work that a device may queue. The device generates `id`; `created_at` is the arrival time."""

    __abstract__ = True

    job_id: Mapped[UUID] = mapped_column(index=True)
    user_id: Mapped[UUID]
    job_change: Mapped[JobChange | None]

    @declared_attr
    def job(cls) -> Mapped[Job]:
        return relationship(Job, viewonly=True)

    @declared_attr
    def user(cls) -> Mapped[User]:
        return relationship(User, viewonly=True, lazy="joined")


def create_field_constraints() -> tuple[ForeignKeyConstraint | CheckConstraint, ...]:
    return (
        create_reference("job_id", "jobs"),
        create_reference("user_id", "users"),
        create_enum_check("job_change", JobChange),
    )


class TimeEntry(Versioned, FieldRecord):
    __tablename__ = "time_entries"
    __table_args__ = (
        create_company_key(),
        *create_field_constraints(),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="coordinates"),
        CheckConstraint("clock_in <= clock_out", name="order"),
        Index(None, "company_id", "clock_in"),
        Index(None, "user_id", "clock_in"),
        Index(
            "ix_time_entries_reviewable",
            "company_id",
            "clock_in",
            "id",
            postgresql_where=text("needs_review OR clock_out IS NULL"),
        ),
    )

    clock_in: Mapped[datetime]
    clock_out: Mapped[datetime | None]
    # The clock-out as the device sent it, which a correction of clock_out leaves unchanged.
    device_clock_out: Mapped[datetime | None]
    clock_out_received_at: Mapped[datetime | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_meters: Mapped[float | None]
    # Null if the entry or the property has no coordinates.
    distance_meters: Mapped[int | None]
    reason: Mapped[str] = mapped_column(default="")
    # ReviewFlag values. They remain after a review, which only clears needs_review.
    flags: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    needs_review: Mapped[bool] = mapped_column(default=False)

    def add_flag(self, flag: ReviewFlag) -> None:
        if flag not in self.flags:
            self.flags = [*self.flags, flag]
            self.needs_review = True

    def describe_change(self) -> Event:
        return Event(type="timeEntry", id=self.id, user_ids=(self.user_id,))


class JobPhoto(FieldRecord):
    __tablename__ = "job_photos"
    __table_args__ = (*create_field_constraints(), create_reference("media_id", "media"))

    media_id: Mapped[UUID] = mapped_column(unique=True)
    recorded_at: Mapped[datetime]
    # Set while the client may see the photo.
    shared_at: Mapped[datetime | None]

    media: Mapped[Media] = relationship(viewonly=True, lazy="joined")


class JobNote(FieldRecord):
    __tablename__ = "job_notes"
    __table_args__ = create_field_constraints()

    text: Mapped[str]
    recorded_at: Mapped[datetime]


class JobCompletion(FieldRecord):
    """One press of Mark done. Several members of a crew may each send one."""

    __tablename__ = "job_completions"
    __table_args__ = create_field_constraints()

    recorded_at: Mapped[datetime]
