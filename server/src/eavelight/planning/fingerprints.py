"""Detects changes to the values that a proposed plan relies on. Others, like notes, may change."""

from collections.abc import Sequence
from hashlib import sha256

from eavelight.core.errors import ConflictError
from eavelight.jobs.models import Job
from eavelight.planning.inputs import PlanInputs
from eavelight.planning.schemas import PlannedDayOut
from eavelight.routing.driving import get_coordinates

CHANGE_MESSAGES = {
    "crews": "A crew or the drive time settings changed after this plan was made.",
    "jobs": "Some of its jobs were changed, booked or cancelled after this plan was made.",
    "bookings": "Other jobs were booked or moved on these days after this plan was made.",
}


def get_job_values(job: Job) -> tuple[object, ...]:
    return (
        job.id,
        job.crew_id,
        job.start.timestamp() if job.start else None,
        job.end.timestamp() if job.end else None,
        job.duration_minutes,
        job.earliest_date,
        job.latest_date,
        get_coordinates(job.property),
    )


def calculate_fingerprints(inputs: PlanInputs, days: Sequence[PlannedDayOut]) -> dict[str, str]:
    day_keys = {(day.crew_id, day.date) for day in days}
    job_ids = {job_id for day in days for job_id in day.new_job_ids}
    work_days = [
        item for item in inputs.work_days if (item.crew_day.crew.id, item.crew_day.day) in day_keys
    ]
    values: dict[str, object] = {
        "crews": [
            (
                day.crew.id,
                day.crew.member_ids,
                day.base,
                day.work_start,
                day.work_end,
                day.estimator,
            )
            for day in (item.crew_day for item in work_days)
        ],
        "jobs": [
            (get_job_values(candidate.job), candidate.install_date)
            for candidate in inputs.candidates
            if candidate.job.id in job_ids
        ],
        "bookings": [get_job_values(job) for item in work_days for job in item.booked_jobs],
    }
    return {name: sha256(repr(value).encode()).hexdigest() for name, value in values.items()}


def create_outdated_error(cause: str) -> ConflictError:
    return ConflictError(f"{cause} Nothing was booked. Plan again.", code="plan_outdated")


def check_fingerprints(expected: dict[str, str], actual: dict[str, str]) -> None:
    for name, cause in CHANGE_MESSAGES.items():
        if expected[name] != actual[name]:
            raise create_outdated_error(cause)
