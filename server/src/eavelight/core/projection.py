"""Reads a response schema, with its nested records, in one query and without ORM objects."""

from functools import cached_property
from typing import Any, Generic, TypeVar, get_args
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, SQLColumnExpression, bindparam, literal_column, select
from sqlalchemy.dialects import postgresql
from sqlalchemy.orm import RelationshipProperty, Session, class_mapper

from eavelight.core.models import Record
from eavelight.core.pagination import Page, PageQuery, SortKey, encode_cursor, select_page
from eavelight.core.records import create_not_found_error
from eavelight.core.schemas import Schema

SchemaT = TypeVar("SchemaT", bound=Schema)

DIALECT = postgresql.dialect()  # type: ignore[no-untyped-call]


def compile_sql(expression: Any) -> str:
    options = {"literal_binds": True}
    return str(expression.compile(dialect=DIALECT, compile_kwargs=options))


def get_nested_schema(annotation: Any) -> type[Schema]:
    """Return `X` for the annotations `X`, `X | None` and `list[X]`."""
    schema: type[Schema] = (*get_args(annotation), annotation)[0]
    return schema


def build_subquery_sql(relationship: RelationshipProperty[Any], schema: type[Schema]) -> str:
    if relationship.secondary is not None or relationship.mapper is relationship.parent:
        raise TypeError(f"{relationship} must join two different tables directly")
    value = build_object_sql(relationship.mapper.class_, schema)
    if relationship.uselist:
        ordering = ", ".join(map(compile_sql, relationship.order_by or ()))
        value = f"coalesce(json_agg({value} ORDER BY {ordering}), '[]')"
    table = relationship.mapper.class_.__tablename__
    return f"(SELECT {value} FROM {table} WHERE {compile_sql(relationship.primaryjoin)})"


def build_object_sql(model: type[Record], schema: type[Schema]) -> str:
    """Return the SQL of a JSON object that holds the required fields of `schema`."""
    relationships = class_mapper(model).relationships
    arguments = []
    for name, field in schema.model_fields.items():
        if not field.is_required() and not hasattr(model, name):
            continue
        attribute = getattr(model, name)
        has_own_alias = field.validation_alias != to_camel(name)
        if has_own_alias or not isinstance(attribute, SQLColumnExpression):
            raise TypeError(f"{schema.__name__}.{name} is not a mapped attribute of {model}")
        if name in relationships:
            value = build_subquery_sql(relationships[name], get_nested_schema(field.annotation))
        else:
            value = compile_sql(attribute)
        arguments.append(f"'{field.alias}', {value}")
    return f"json_build_object({', '.join(arguments)})"


class Projection(Generic[SchemaT]):
    """The rows of `model` as `schema`.

    Each field of `schema` is a column or relationship of `model` with the same name, or a computed
    field. A field with a default may be missing from `model`.
    """

    def __init__(self, model: type[Record], schema: type[SchemaT]) -> None:
        self.model = model
        self.schema = schema

    @cached_property
    def statement(self) -> Select[Any]:
        # As text, the expression costs SQLAlchemy nothing to traverse for each cache key.
        column = literal_column(build_object_sql(self.model, self.schema), postgresql.JSON)
        return select(column.label("record")).select_from(self.model)

    @cached_property
    def statement_by_id(self) -> Select[Any]:
        return self.statement.where(self.model.id == bindparam("id"))

    def load(self, session: Session, record_id: UUID) -> SchemaT:
        values = session.scalar(self.statement_by_id, {"id": record_id})
        if values is None:
            raise create_not_found_error(self.model)
        return self.schema.model_validate(values)

    def paginate(
        self,
        session: Session,
        statement: Select[Any],
        query: PageQuery,
        sort_key: SortKey,
        *,
        descending: bool = False,
    ) -> Page[SchemaT]:
        """Like `paginate`, for a `statement` that filters `self.statement`."""
        page_statement = select_page(statement.add_columns(*sort_key), query, sort_key, descending)
        rows = session.execute(page_statement).all()
        has_next_page = len(rows) > query.limit
        page_schema: type[Page[SchemaT]] = Page[self.schema]  # type: ignore[name-defined]
        return page_schema(
            items=[row.record for row in rows[: query.limit]],
            next_cursor=encode_cursor(rows[-2], sort_key) if has_next_page else None,
        )
