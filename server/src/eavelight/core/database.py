"""Engine set-up and the company scope that PostgreSQL's row-level security enforces."""

from collections.abc import Iterable
from typing import Generic, TypeVar
from uuid import UUID

from pydantic_core import from_json
from sqlalchemy import (
    ColumnElement,
    Connection,
    Engine,
    Select,
    Text,
    Uuid,
    bindparam,
    cast,
    create_engine,
    event,
    func,
    make_url,
    select,
    text,
    true,
)
from sqlalchemy.orm import Session, SessionTransaction, UOWTransaction

from eavelight.core.events import queue_event
from eavelight.core.models import CompanyRecord, Record

# The login user owns the tables and so bypasses their policies; this role does not.
APPLICATION_ROLE = "eavelight_app"

COMPANY_ID = bindparam("company_id", type_=Uuid)
SCOPE_COLUMNS = (
    func.set_config("role", APPLICATION_ROLE, true()),
    func.set_config("eavelight.company_id", cast(COMPANY_ID, Text), true()),
)
SET_SCOPE = select(*SCOPE_COLUMNS)

RecordT = TypeVar("RecordT", bound=CompanyRecord)


class CompanySession(Session):
    """A session that reads and writes only the rows of `info["company_id"]`."""


def create_database_engine(database_url: str, pool_size: int = 1) -> Engine:
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    return create_engine(
        url,
        pool_size=pool_size,
        # A request that holds a connection may briefly open a second, unscoped one.
        max_overflow=pool_size,
        pool_pre_ping=True,
        hide_parameters=True,
        json_deserializer=from_json,
        connect_args={
            "connect_timeout": 5,
            # Compiling a report's query takes longer than running it. The default page cost
            # is a spinning disk's, and makes the planner scan tables where an index is faster.
            "options": "-c timezone=UTC -c jit=off -c random_page_cost=1.1",
            # The company scope is a setting, not a parameter, so a prepared statement would reuse
            # a small company's plan for a large company.
            "prepare_threshold": None,
        },
    )


def create_session(engine: Engine, company_id: UUID | None) -> Session:
    """Return a session scoped to `company_id`, or one that sees every company if it is None."""
    session_class = Session if company_id is None else CompanySession
    return session_class(engine, expire_on_commit=False, info={"company_id": company_id})


def get_company_id(session: Session) -> UUID:
    company_id: UUID = session.info["company_id"]
    return company_id


def match_company(session: Session, model: type[CompanyRecord]) -> ColumnElement[bool]:
    """Repeat the row policy, so that a scan evaluates it once and not for each row."""
    return model.company_id == get_company_id(session)


def analyze_tables(session: Session, models: Iterable[type[Record]]) -> None:
    """Update the planner's statistics with this transaction's rows. Only the owner may do so."""
    session.execute(text("SET LOCAL ROLE NONE"))
    session.execute(text(f"ANALYZE {', '.join(model.__tablename__ for model in models)}"))
    session.execute(SET_SCOPE, {"company_id": get_company_id(session)})


class OpeningQuery(Generic[RecordT]):
    """A transaction's first query, which also sets the company scope and so saves a round trip.

    Row-level security starts after it, so it filters `model` by company itself.
    """

    def __init__(self, model: type[RecordT], statement: Select[RecordT]) -> None:
        self.statement = statement.where(model.company_id == COMPANY_ID).add_columns(*SCOPE_COLUMNS)

    def find_record(self, session: Session, **parameters: object) -> RecordT | None:
        scope = {"company_id": get_company_id(session)}
        session.info["is_opening_query"] = True
        try:
            record: RecordT | None = session.scalar(self.statement, parameters | scope)
        finally:
            del session.info["is_opening_query"]
        if record is None:
            # PostgreSQL evaluates SCOPE_COLUMNS only for a returned row.
            session.execute(SET_SCOPE, scope)
        return record


@event.listens_for(CompanySession, "after_begin")
def set_company_scope(
    session: Session, transaction: SessionTransaction, connection: Connection
) -> None:
    if "is_opening_query" not in session.info:
        connection.execute(SET_SCOPE, {"company_id": get_company_id(session)})


@event.listens_for(CompanySession, "after_flush")
def queue_change_events(session: Session, flush_context: UOWTransaction) -> None:
    for record in (*session.new, *session.dirty, *session.deleted):
        if isinstance(record, Record) and (change := record.describe_change()):
            client_id = getattr(record, "client_id", None)
            queue_event(session, change.model_copy(update={"owner_client_id": client_id}))
