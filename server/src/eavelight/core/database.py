"""Engine set-up and the company scope that PostgreSQL's row-level security enforces."""

from uuid import UUID

from sqlalchemy import Connection, Engine, create_engine, event, make_url, text
from sqlalchemy.orm import Session, SessionTransaction, UOWTransaction

from eavelight.core.events import queue_event
from eavelight.core.models import Record

# The login user owns the tables and so bypasses their policies; this role does not.
APPLICATION_ROLE = "eavelight_app"

SET_SCOPE = text(
    "SELECT set_config('role', :role, true), set_config('eavelight.company_id', :company_id, true)"
)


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
        connect_args={
            "connect_timeout": 5,
            "options": "-c timezone=UTC",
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


@event.listens_for(CompanySession, "after_begin")
def set_company_scope(
    session: Session, transaction: SessionTransaction, connection: Connection
) -> None:
    company_id = str(get_company_id(session))
    connection.execute(SET_SCOPE, {"role": APPLICATION_ROLE, "company_id": company_id})


@event.listens_for(CompanySession, "after_flush")
def queue_change_events(session: Session, flush_context: UOWTransaction) -> None:
    for record in (*session.new, *session.dirty, *session.deleted):
        if isinstance(record, Record) and (change := record.describe_change()):
            client_id = getattr(record, "client_id", None)
            queue_event(session, change.model_copy(update={"owner_client_id": client_id}))
