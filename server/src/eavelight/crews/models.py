from datetime import time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Integer, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from eavelight.core.events import Event
from eavelight.core.models import CompanyRecord, Versioned, create_company_key, create_enum_check


class CrewColour(StrEnum):
    VIOLET = "violet"
    BLUE = "blue"
    PINK = "pink"
    ORANGE = "orange"
    TEAL = "teal"
    RED = "red"
    LIME = "lime"
    SLATE = "slate"


class Crew(Versioned, CompanyRecord):
    """A named set of users. Its routes start and end at `lat` and `lng`."""

    __tablename__ = "crews"
    __table_args__ = (
        create_company_key(),
        create_enum_check("colour", CrewColour),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="coordinates"),
        CheckConstraint("work_start < work_end", name="work_hours"),
    )

    name: Mapped[str]
    colour: Mapped[CrewColour]
    member_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    # ISO weekday numbers: Monday is 1.
    work_days: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    # Wall-clock times in the company's time zone.
    work_start: Mapped[time]
    work_end: Mapped[time]
    # A removed crew keeps its row, because past jobs refer to it.
    active: Mapped[bool] = mapped_column(default=True)

    def describe_change(self) -> Event:
        return Event(type="crew", id=self.id, user_ids=tuple(self.member_ids))
