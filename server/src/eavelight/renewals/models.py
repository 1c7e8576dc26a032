from sqlalchemy.orm import Mapped

from eavelight.core.models import CentsColumn, CompanyRecord


class RenewalBatch(CompanyRecord):
    """The outcome of one request to renew, which a retry of that request returns."""

    __tablename__ = "renewal_batches"

    season: Mapped[int]
    created_count: Mapped[int]
    emailed_count: Mapped[int]
    skipped_count: Mapped[int]
    total: Mapped[CentsColumn]
