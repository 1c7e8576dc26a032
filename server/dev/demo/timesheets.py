"""Gives the demo crews hours on their finished jobs, two of which await review."""

from datetime import timedelta
from random import Random
from uuid import UUID

from sqlalchemy import select

from eavelight.core.clock import get_now
from eavelight.core.runtime import Runtime
from eavelight.fieldwork.models import ReviewFlag, TimeEntry
from eavelight.jobs.models import Job, JobStatus

# About 640 m.
DISTANT_LAT_OFFSET = 0.00576


def build_entry(job: Job, user_id: UUID, random: Random) -> TimeEntry:
    clock_in = job.start + timedelta(minutes=random.randint(-5, 12))
    return TimeEntry(
        job_id=job.id,
        user_id=user_id,
        created_at=clock_in,
        clock_in=clock_in,
        clock_out=job.end + timedelta(minutes=random.randint(-10, 15)),
        lat=job.property.lat,
        lng=job.property.lng,
        distance_meters=random.randint(5, 40),
        flags=[],
    )


def load_timesheets(runtime: Runtime, company_id: UUID, crew_user_id: UUID) -> None:
    """Add entries for every crew member except `crew_user_id`, whose own work is demo data too."""
    random = Random(7)
    with runtime.begin(company_id) as session:
        finished = select(Job).where(
            Job.status == JobStatus.DONE, Job.start < get_now() - timedelta(days=1)
        )
        entries = [
            build_entry(job, user_id, random)
            for job in session.scalars(finished.order_by(Job.start)).all()
            for user_id in job.crew_ids
            if user_id != crew_user_id
        ]
        distant_entry, forgotten_entry = entries[0], entries[-1]
        distant_entry.lat += DISTANT_LAT_OFFSET
        distant_entry.distance_meters = 640
        distant_entry.reason = "Street was closed, so we parked at the school and walked in."
        distant_entry.add_flag(ReviewFlag.TOO_FAR)
        forgotten_entry.clock_out = None
        session.add_all(entries)
