from math import ceil
from typing import Any

from eavelight.jobs.models import Job
from eavelight.routing.driving import round_to_minutes
from eavelight.routing.schemas import SkippedJobOut, SkipReason, StopOut, TimetableOut
from eavelight.routing.timetable import CrewDay, Timetable, Visit, convert_to_datetime

SKIP_MESSAGES = {
    SkipReason.NO_COORDINATES: "This job has no map pin.",
    SkipReason.WINDOW_CONFLICT: "Its time window doesn't fit between the other stops.",
    SkipReason.OUTSIDE_DATES: "No working day in this range suits the client's dates.",
    SkipReason.INSTALL_UNSCHEDULED: "Its install isn't booked before these dates end.",
    SkipReason.TOO_LONG: "With the drive, it takes longer than a working day.",
    SkipReason.NO_CAPACITY: "The crews are full on the days that suit it.",
    SkipReason.JOB_LIMIT: "There are too many jobs for one plan. Apply this one, then plan again.",
}


def get_job_fields(job: Job) -> dict[str, Any]:
    return {
        "job_id": job.id,
        "type": job.type,
        "client_id": job.client_id,
        "client_name": job.client.name,
        "property_id": job.property_id,
        "address": job.property.address if job.property else None,
    }


def build_skipped_job(job: Job, reason: SkipReason) -> SkippedJobOut:
    return SkippedJobOut(**get_job_fields(job), reason=reason, message=SKIP_MESSAGES[reason])


def build_stop(visit: Visit) -> StopOut:
    stop = visit.stop
    return StopOut(
        **get_job_fields(stop.job),
        status=stop.job.status,
        location=stop.location,
        window_start=convert_to_datetime(stop.earliest_start),
        window_end=stop.job.end or convert_to_datetime(stop.latest_start + stop.duration),
        arrival=convert_to_datetime(visit.start),
        duration_minutes=stop.job.duration_minutes,
        drive_minutes=round_to_minutes(visit.drive_seconds),
        late_minutes=ceil(visit.late_seconds / 60),
    )


def build_timetable_out(crew_day: CrewDay, timetable: Timetable) -> TimetableOut:
    visits = timetable.visits
    departure = visits[0].start - visits[0].drive_seconds if visits else None
    finish = visits[-1].end + timetable.return_drive_seconds if visits else None
    return TimetableOut(
        date=crew_day.day,
        crew_id=crew_day.crew.id,
        base=crew_day.base,
        stops=[build_stop(visit) for visit in visits],
        drive_minutes=round_to_minutes(timetable.drive_seconds),
        return_drive_minutes=round_to_minutes(timetable.return_drive_seconds),
        departure=convert_to_datetime(departure) if departure else None,
        finish=convert_to_datetime(finish) if finish else None,
        overtime_minutes=round_to_minutes(max(0, finish - crew_day.work_end)) if finish else 0,
    )
