from sqlalchemy import UniqueConstraint
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session

from eavelight.core.models import CompanyRecord


class Counter(CompanyRecord):
    __tablename__ = "counters"
    __table_args__ = (UniqueConstraint("company_id", "name"),)

    name: Mapped[str]
    value: Mapped[int]


def allocate_numbers(session: Session, counter_name: str, count: int) -> range:
    """Return the company's next numbers. The row stays locked until commit, so none is skipped."""
    statement = (
        insert(Counter)
        .values(name=counter_name, value=count)
        .on_conflict_do_update(
            index_elements=["company_id", "name"], set_={"value": Counter.value + count}
        )
        .returning(Counter.value)
    )
    last_number = session.scalars(statement).one()
    return range(last_number - count + 1, last_number + 1)


def allocate_number(session: Session, counter_name: str) -> int:
    return allocate_numbers(session, counter_name, 1)[0]
