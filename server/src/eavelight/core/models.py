"""Base classes and constraint builders of the ORM models."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    DateTime,
    Enum,
    ForeignKey,
    ForeignKeyConstraint,
    MetaData,
    Numeric,
    Text,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from eavelight.core.clock import get_now
from eavelight.core.events import Event

CURRENT_COMPANY_ID_SQL = "nullif(current_setting('eavelight.company_id', true), '')::uuid"

CentsColumn = Annotated[int, mapped_column(BigInteger)]


def get_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: dict[Any, Any] = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        Decimal: Numeric(7, 4),
        # Row-level security keeps comparisons of native enums from using indexes.
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=get_enum_values),
    }


class Record(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-3)
    created_at: Mapped[datetime] = mapped_column(default=get_now, sort_order=-1)

    def describe_change(self) -> Event | None:
        """Return the live event that a write to this row publishes, if any."""
        return None


class CompanyRecord(Record):
    """A row that belongs to the company of the transaction that inserts it."""

    __abstract__ = True

    company_id: Mapped[UUID] = mapped_column(
        ForeignKey("companies.id"), server_default=text(CURRENT_COMPANY_ID_SQL), sort_order=-2
    )


class Versioned:
    """Mixin for rows that users edit in forms. See `apply_changes`."""

    version: Mapped[int] = mapped_column(default=1)


def create_company_key() -> UniqueConstraint:
    """Return the key that `create_reference` points at."""
    return UniqueConstraint("company_id", "id")


def create_reference(column: str, table: str, ondelete: str | None = None) -> ForeignKeyConstraint:
    """Return a foreign key that includes company_id, since foreign keys ignore row security."""
    return ForeignKeyConstraint(
        ["company_id", column], [f"{table}.company_id", f"{table}.id"], ondelete=ondelete
    )


def create_enum_check(column: str, enum_class: type[StrEnum]) -> CheckConstraint:
    values = ", ".join(f"'{value}'" for value in get_enum_values(enum_class))
    return CheckConstraint(f"{column} IN ({values})", name=column)
