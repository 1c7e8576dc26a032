from collections.abc import Sequence
from typing import Any, TypeVar

from sqlalchemy import BigInteger, ColumnElement, SQLColumnExpression, func
from sqlalchemy.orm import Session

from eavelight.core.database import get_company_id
from eavelight.core.models import CompanyRecord
from eavelight.core.schemas import Schema

FiguresT = TypeVar("FiguresT", bound=Schema)


def sum_where(
    value: SQLColumnExpression[Any], condition: ColumnElement[bool]
) -> ColumnElement[int]:
    return func.coalesce(func.sum(value).filter(condition), 0).cast(BigInteger)


def match_company(session: Session, model: type[CompanyRecord]) -> ColumnElement[bool]:
    """With this condition, PostgreSQL evaluates the row policy once per scan, not once per row."""
    return model.company_id == get_company_id(session)


def add_figures(model: type[FiguresT], rows: Sequence[FiguresT]) -> FiguresT:
    """Return a `model` whose every field is the sum of that field over `rows`."""
    return model(**{name: sum(getattr(row, name) for row in rows) for name in model.model_fields})
