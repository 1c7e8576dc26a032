"""Keyset pagination. A cursor holds the sort key of the last row of the previous page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar, TypeVarTuple

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Label, Select, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from eavelight.core.errors import InvalidFieldError
from eavelight.core.schemas import Schema, reject_nul

T = TypeVar("T")
Ts = TypeVarTuple("Ts")
# `paginate` reads the cursor from the record, so there a label must name one of its attributes.
SortKey = Sequence[InstrumentedAttribute[Any] | Label[Any]]


class PageQuery(Schema):
    limit: int = Field(default=50, ge=1, le=200)
    cursor: str | None = Field(default=None, max_length=8_000)

    def get_filters(self, *names: str) -> dict[str, Any]:
        """Return the given parameters that the request set, as arguments of `filter_by`."""
        return self.model_dump(include=set(names), exclude_none=True)


class Page(Schema, Generic[T]):
    items: list[T]
    next_cursor: str | None


@dataclass(frozen=True)
class RecordPage(Generic[T]):
    items: Sequence[T]
    next_cursor: str | None


def encode_cursor(record: object, sort_key: SortKey) -> str:
    values = [getattr(record, column.key) for column in sort_key]
    return urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, sort_key: SortKey) -> list[Any]:
    try:
        return [
            TypeAdapter(column.type.python_type).validate_strings(reject_nul(str(value)))
            for column, value in zip(sort_key, from_json(urlsafe_b64decode(cursor)), strict=True)
        ]
    except (ValueError, TypeError) as error:
        raise InvalidFieldError("cursor", "The cursor is not from this list") from error


def select_page(
    statement: Select[*Ts], query: PageQuery, sort_key: SortKey, descending: bool
) -> Select[*Ts]:
    """Limit `statement` to the page of `query`, plus one row that signals a next page."""
    if query.cursor:
        position = tuple_(*map(literal, decode_cursor(query.cursor, sort_key)))
        key = tuple_(*sort_key)
        statement = statement.where(key < position if descending else key > position)
    ordering = [column.desc() if descending else column.asc() for column in sort_key]
    return statement.order_by(*ordering).limit(query.limit + 1)


def paginate(
    session: Session,
    statement: Select[T],
    query: PageQuery,
    sort_key: SortKey,
    *,
    descending: bool = False,
) -> RecordPage[T]:
    """Return one page of `statement`. `sort_key` must be unique and hold no nullable column."""
    records = session.scalars(select_page(statement, query, sort_key, descending)).all()
    items = records[: query.limit]
    has_next_page = len(records) > query.limit
    return RecordPage(items, encode_cursor(items[-1], sort_key) if has_next_page else None)
