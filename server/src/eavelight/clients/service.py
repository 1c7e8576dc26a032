from uuid import UUID

from psycopg.errors import ForeignKeyViolation
from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from eavelight.accounts.service import add_client_user, revoke_client_access, sync_client_user
from eavelight.clients.models import Client, ClientStatus, Property
from eavelight.clients.schemas import (
    ClientCountsOut,
    ClientCreate,
    ClientOut,
    ClientQuery,
    ClientUpdate,
)
from eavelight.clients.search import SORT_KEY, match_search_page
from eavelight.core.database import match_company
from eavelight.core.errors import ConflictError
from eavelight.core.outbox import Queue, enqueue_task
from eavelight.core.pagination import Page
from eavelight.core.projection import Projection
from eavelight.core.records import add_record, apply_changes, lock_record
from eavelight.core.search import normalize_phone, normalize_text
from eavelight.media.service import delete_client_media
from eavelight.timeline.models import ActivityKind
from eavelight.timeline.recording import record_activity

ANNOUNCE_CLIENT_JOBS = "announce_client_jobs"

CLIENT_PROJECTION = Projection(Client, ClientOut)

# Tables whose foreign keys keep a client from being deleted, with their names for users.
HISTORY_LABELS = {
    "inventory_movements": "materials logged on a job",
    "time_entries": "time entries",
    "job_photos": "job photos",
    "job_notes": "crew notes",
    "job_completions": "finished jobs",
    "bin_movements": "bin moves",
    "invoices": "invoices",
    "payments": "payments",
    "signatures": "signed estimates",
}


def list_clients(session: Session, query: ClientQuery) -> Page[ClientOut]:
    statement = CLIENT_PROJECTION.statement.where(match_search_page(query))
    if query.status != "all":
        statement = statement.where(Client.status == query.status)
    return CLIENT_PROJECTION.paginate(session, statement, query, SORT_KEY)


def count_clients(session: Session) -> ClientCountsOut:
    statement = select(
        func.count().filter(Client.status == ClientStatus.ACTIVE).label("active"),
        func.count().filter(Client.status == ClientStatus.INACTIVE).label("inactive"),
    ).where(match_company(session, Client))
    return ClientCountsOut.model_validate(session.execute(statement).one())


def derive_search_columns(
    name: str, email: str | None, phone: str | None, addresses: list[str]
) -> tuple[str, str]:
    """Return `sort_name` and `search_text`."""
    terms = [name, email or "", normalize_phone(phone or ""), *addresses]
    return normalize_text(name)[:200], normalize_text(" ".join(terms))


def update_search_columns(client: Client, addresses: list[str]) -> None:
    client.sort_name, client.search_text = derive_search_columns(
        client.name, client.email, client.phone, addresses
    )


def refresh_search_columns(session: Session, client: Client) -> None:
    addresses = session.scalars(select(Property.address).filter_by(client_id=client.id))
    update_search_columns(client, list(addresses))


def create_client(session: Session, body: ClientCreate) -> Client:
    client = Client(**body.model_dump(exclude={"address"}))
    update_search_columns(client, [body.address] if body.address else [])
    add_record(session, client)
    record_activity(session, ActivityKind.CLIENT_ADDED, client.id)
    add_client_user(session, client.id, client.name, client.email)
    if body.address:
        add_record(session, Property(client_id=client.id, address=body.address))
    return client


def update_client(session: Session, client_id: UUID, body: ClientUpdate) -> Client:
    client = lock_record(session, Client, client_id)
    previous_email = client.email
    apply_changes(client, body.get_changes(), body.version)
    if previous_email is not None and client.email != previous_email:
        revoke_client_access(session, client.id)
    sync_client_user(session, client.id, client.name, client.email)
    refresh_search_columns(session, client)
    enqueue_task(session, ANNOUNCE_CLIENT_JOBS, client.id, Queue.DEFAULT)
    return client


def delete_client(session: Session, client_id: UUID) -> None:
    client = lock_record(session, Client, client_id)
    client_name = client.name
    revoke_client_access(session, client_id)
    session.delete(client)
    try:
        session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, ForeignKeyViolation):
            raise
        history = HISTORY_LABELS[str(error.orig.diag.table_name)]
        raise ConflictError(
            f"{client_name} has {history} and can't be deleted. Mark them Inactive instead.",
            code="client_has_history",
        ) from error
    delete_client_media(session, client_id)
