from collections.abc import Sequence
from typing import Any, TypeVar

from sqlalchemy import BigInteger, ColumnElement, SQLColumnExpression, func

from eavelight.core.schemas import Schema

FiguresT = TypeVar("FiguresT", bound=Schema)


def sum_where(
    value: SQLColumnExpression[Any], condition: ColumnElement[bool]
) -> ColumnElement[int]:
    return func.coalesce(func.sum(value).filter(condition), 0).cast(BigInteger)


def add_figures(model: type[FiguresT], rows: Sequence[FiguresT]) -> FiguresT:
    """Return a `model` whose every field is the sum of that field over `rows`."""
    return model(**{name: sum(getattr(row, name) for row in rows) for name in model.model_fields})
