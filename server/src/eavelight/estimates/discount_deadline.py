"""A discount with a deadline is removed from an estimate that is still unsigned after that day."""

from decimal import Decimal

from sqlalchemy import Date, cast, func, select
from sqlalchemy.orm import Session

from eavelight.companies.models import Company
from eavelight.companies.service import get_company
from eavelight.core.clock import get_now, get_today
from eavelight.core.records import apply_changes, get_record, lock_record
from eavelight.core.runtime import Runtime
from eavelight.documents.service import set_items
from eavelight.estimates.models import Estimate, EstimateStatus
from eavelight.estimates.service import sync_opportunity


def has_expired_discount(session: Session, estimate: Estimate) -> bool:
    return (
        estimate.status != EstimateStatus.APPROVED
        and estimate.discount_deadline is not None
        and bool(estimate.discount_pct or estimate.discount_amount)
        and estimate.discount_deadline < get_today(get_company(session).time_zone)
    )


def remove_expired_discount(session: Session, estimate: Estimate) -> None:
    """Reprice `estimate` as a new revision if its discount has expired."""
    if not has_expired_discount(session, estimate):
        return
    # Locking reloads the row, which a concurrent request may have signed or repriced.
    if has_expired_discount(session, lock_record(session, Estimate, estimate.id)):
        apply_changes(estimate, {"discount_pct": Decimal(0), "discount_amount": 0})
        set_items(estimate, estimate.get_line_items())
        estimate.revision += 1
        sync_opportunity(session, estimate)


def remove_expired_discounts(runtime: Runtime) -> None:
    """Reprice the proposals that nobody has opened, so that lists and the pipeline agree."""
    local_today = cast(func.timezone(Company.time_zone, get_now()), Date)
    statement = (
        select(Estimate.company_id, Estimate.id)
        .join(Company, Company.id == Estimate.company_id)
        .where(Estimate.status != EstimateStatus.APPROVED)
        .where(Estimate.discount_deadline < local_today, Estimate.discount > 0)
    )
    with runtime.begin(company_id=None) as session:
        rows = session.execute(statement).all()
    for company_id, estimate_id in rows:
        with runtime.begin(company_id) as session:
            remove_expired_discount(session, get_record(session, Estimate, estimate_id))
