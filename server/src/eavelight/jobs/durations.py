"""Suggests how long a job takes from its footage and the company's labour settings."""

from decimal import Decimal
from math import ceil

from eavelight.companies.models import Company
from eavelight.jobs.models import JobType
from eavelight.jobs.schemas import MAX_DURATION_MINUTES

DEFAULT_DURATION_MINUTES = {JobType.INSTALL: 120, JobType.TAKEDOWN: 30, JobType.SERVICE: 60}
DEFAULT_INSTALLER_COUNT = 2
STEP_MINUTES = 15


def suggest_duration(
    company: Company, job_type: JobType, footage: int | None, installer_count: int = 0
) -> int:
    """Return minutes on site, rounded up to STEP_MINUTES. `installer_count=0` means unknown."""
    if not footage or job_type == JobType.SERVICE:
        return DEFAULT_DURATION_MINUTES[job_type]
    labour_minutes = footage * Decimal(company.install_minutes_per_foot)
    if job_type == JobType.TAKEDOWN:
        labour_minutes = labour_minutes * company.takedown_labour_pct / 100
    step_count = ceil(labour_minutes / (installer_count or DEFAULT_INSTALLER_COUNT) / STEP_MINUTES)
    return min(max(step_count, 1) * STEP_MINUTES, MAX_DURATION_MINUTES)
