from datetime import datetime
from decimal import ROUND_HALF_UP, Decimal

from eavelight.core.csv_export import Cell, CsvResponse, create_csv_response
from eavelight.jobs.windows import convert_to_wall_clock
from eavelight.timesheets.schemas import TimesheetEntryOut, TimesheetOut

HEADER = [
    "Person",
    "Client",
    "Address",
    "Job type",
    "Clock in",
    "Clock out",
    "Minutes",
    "Hours",
    "Status",
    "Distance (m)",
    "Reason",
]


def format_local_time(instant: datetime | None, time_zone: str) -> str | None:
    return f"{convert_to_wall_clock(instant, time_zone):%Y-%m-%d %H:%M}" if instant else None


def convert_to_hours(minutes: int | None) -> Decimal | None:
    if minutes is None:
        return None
    return (Decimal(minutes) / 60).quantize(Decimal("0.01"), ROUND_HALF_UP)


def describe_status(entry: TimesheetEntryOut) -> str:
    if entry.is_forgotten:
        return "No clock-out"
    if entry.needs_review:
        return "Needs review"
    return "Complete" if entry.clock_out else "On the clock"


def build_row(entry: TimesheetEntryOut, time_zone: str) -> list[Cell]:
    return [
        entry.user.name,
        entry.job.client.name,
        entry.job.property.address if entry.job.property else None,
        entry.job.type.capitalize(),
        format_local_time(entry.clock_in, time_zone),
        format_local_time(entry.clock_out, time_zone),
        entry.minutes,
        convert_to_hours(entry.minutes),
        describe_status(entry),
        entry.distance_meters,
        entry.reason,
    ]


def export_timesheet(timesheet: TimesheetOut, time_zone: str) -> CsvResponse:
    entries = sorted(timesheet.entries, key=lambda entry: entry.user.name.casefold())
    rows = [build_row(entry, time_zone) for entry in entries]
    return create_csv_response(f"timesheet-{timesheet.week_start}.csv", HEADER, rows)
