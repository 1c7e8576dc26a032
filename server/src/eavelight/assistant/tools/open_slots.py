"""The stretches of each crew's working day that its jobs leave free."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from itertools import islice
from uuid import UUID

from pydantic import Field
from sqlalchemy import select

from eavelight.assistant.access import ToolContext
from eavelight.assistant.schemas import FigureOut, LinkOut, LinkTarget, SectionOut
from eavelight.assistant.tools.base import ToolResult
from eavelight.assistant.tools.periods import (
    DayRange,
    PeriodArguments,
    describe_range,
    format_date,
)
from eavelight.assistant.tools.schedule import find_crews
from eavelight.core.clock import get_now
from eavelight.core.schemas import Line
from eavelight.crews.models import Crew
from eavelight.crews.service import is_work_day
from eavelight.jobs.conflicts import Visit, get_visits
from eavelight.jobs.models import Job
from eavelight.jobs.schemas import DurationMinutes
from eavelight.jobs.service import match_days
from eavelight.jobs.windows import (
    convert_to_instant,
    format_duration,
    format_window,
    get_local_date,
    round_up_to_quarter_hour,
)

MAX_SLOT_COUNT = 6
SEARCH_DAY_COUNT = 60


class SlotArguments(PeriodArguments):
    duration_minutes: DurationMinutes = 120
    crew: Line | None = Field(default=None, description="A crew's name.")


@dataclass(frozen=True)
class Slot:
    crew: Crew
    start: datetime
    end: datetime


def find_gaps(crew: Crew, day: date, visits: Sequence[Visit], time_zone: str) -> Iterator[Slot]:
    """Assume that each of `visits`, in order of start, begins as early as its window allows."""
    day_start, day_end = (
        convert_to_instant(datetime.combine(day, time), time_zone)
        for time in (crew.work_start, crew.work_end)
    )
    earliest_start = max(day_start, round_up_to_quarter_hour(get_now()))
    busy_until = day_start - timedelta(days=1)
    for visit in visits:
        yield Slot(crew, max(busy_until, earliest_start), min(visit.start, day_end))
        busy_until = max(busy_until, visit.start) + visit.duration
    yield Slot(crew, max(busy_until, earliest_start), day_end)


def generate_slots(
    context: ToolContext, crews: Sequence[Crew], dates: DayRange, duration: timedelta
) -> Iterator[Slot]:
    time_zone = context.time_zone
    statement = select(Job).where(match_days(dates.first_day, dates.last_day, time_zone))
    visits: dict[tuple[UUID | None, date], list[Visit]] = defaultdict(list)
    for visit in get_visits(context.session.scalars(statement.order_by(Job.start)).all()):
        visits[visit.job.crew_id, get_local_date(visit.start, time_zone)].append(visit)

    for day_index in range((dates.last_day - dates.first_day).days + 1):
        day = dates.first_day + timedelta(days=day_index)
        slots = [
            slot
            for crew in crews
            if is_work_day(crew, day)
            for slot in find_gaps(crew, day, visits[crew.id, day], time_zone)
            if slot.end - slot.start >= duration
        ]
        yield from sorted(slots, key=lambda slot: slot.start)


def find_open_slots(context: ToolContext, arguments: SlotArguments) -> ToolResult:
    today, time_zone = context.today, context.time_zone
    crews = find_crews(context.session, arguments.crew)
    if not crews:
        summary = "Add a crew in Settings, and I can find the openings in its working hours."
        return ToolResult(SectionOut(summary=summary))
    requested = arguments.resolve_range(today, "upcoming")
    if requested.last_day < today:
        return ToolResult(SectionOut(summary="That's in the past. Ask about today or later."))

    first_day = max(requested.first_day, today)
    last_day = min(requested.last_day, first_day + timedelta(days=SEARCH_DAY_COUNT - 1))
    dates = DayRange(first_day, last_day)
    duration = timedelta(minutes=arguments.duration_minutes)
    slots = list(islice(generate_slots(context, crews, dates, duration), MAX_SLOT_COUNT))
    length = f"of {format_duration(arguments.duration_minutes)} or more"
    if not slots:
        summary = f"There are no openings {length} {describe_range(dates, today)}."
        return ToolResult(SectionOut(summary=summary))

    figures = [
        FigureOut(
            label=format_date(get_local_date(slot.start, time_zone), today),
            value=format_window(slot.start, slot.end, time_zone),
            detail=slot.crew.name,
        )
        for slot in slots
    ]
    section = SectionOut(
        summary=f"These are the first openings {length}, before drive time.",
        figures=figures,
        link=LinkOut(target=LinkTarget.CALENDAR, day=get_local_date(slots[0].start, time_zone)),
    )
    return ToolResult(section)
