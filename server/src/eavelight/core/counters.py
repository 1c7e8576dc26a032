from sqlalchemy import UniqueConstraint
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session

from eavelight.core.models import CompanyRecord


class Counter(CompanyRecord):
    __tablename__ = "counters"
    __table_args__ = (UniqueConstraint("company_id", "name"),)

    name: Mapped[str]
    value: Mapped[int]


def allocate_number(session: Session, counter_name: str) -> int:
    """Return the company's next number. The row stays locked until commit, so none is skipped."""
    statement = (
        insert(Counter)
        .values(name=counter_name, value=1)
        .on_conflict_do_update(
            index_elements=["company_id", "name"], set_={"value": Counter.value + 1}
        )
        .returning(Counter.value)
    )
    return session.scalars(statement).one()
