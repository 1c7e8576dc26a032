from sqlalchemy import func, select
from sqlalchemy.orm import Session

from eavelight.core.database import get_company_id


def acquire_company_lock(session: Session, name: str) -> None:
    """Take the company's advisory lock `name`, which is held until the transaction ends."""
    lock_id = func.hashtextextended(f"{name}:{get_company_id(session)}", 0)
    session.execute(select(func.pg_advisory_xact_lock(lock_id)))
