"""Gives each demo property that has a job a storage bin. A finished install has taken it out."""

from uuid import UUID

from sqlalchemy import select

from eavelight.accounts.models import User
from eavelight.bins.models import BinCondition, BinStatus
from eavelight.bins.movements import record_movement
from eavelight.bins.schemas import BinMovementCreate, StorageBinCreate
from eavelight.bins.service import create_bin
from eavelight.core.records import get_record
from eavelight.core.runtime import Runtime
from eavelight.jobs.models import Job, JobStatus, JobType

CONTENTS = (
    "C9 roofline runs, labelled by eave; timer",
    "Roofline runs, two 36 in wreaths and extension cords",
    "Mini lights for three trees; spare clips",
)
BINS_PER_SHELF = 4
DAMAGED_BIN_INTERVAL = 7


def load_bins(runtime: Runtime, company_id: UUID) -> None:
    with runtime.begin(company_id) as session:
        installs = select(Job).where(Job.type == JobType.INSTALL, Job.property_id.is_not(None))
        jobs = {job.property_id: job for job in session.scalars(installs.order_by(Job.start))}
        for index, job in enumerate(jobs.values()):
            is_damaged = index % DAMAGED_BIN_INTERVAL == 2
            body = StorageBinCreate(
                property_id=job.property_id,
                number=f"B-{index + 11}",
                shelf=f"A{index // BINS_PER_SHELF + 1}",
                contents=CONTENTS[index % len(CONTENTS)],
                condition=BinCondition.NEEDS_REPAIR if is_damaged else BinCondition.GOOD,
            )
            bin_ = create_bin(session, body)
            if job.status == JobStatus.DONE and job.crew_ids:
                movement = BinMovementCreate(
                    job_id=job.id, number=bin_.number, status=BinStatus.OUT, recorded_at=job.start
                )
                record_movement(session, get_record(session, User, job.crew_ids[0]), movement)
