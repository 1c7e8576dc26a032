"""Inserts clients in batches. The statements bypass the ORM, so no row publishes a live event."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import JSON, cast, column, func, insert, literal, select
from sqlalchemy.orm import Session

from eavelight.accounts.models import Role, User
from eavelight.bins.models import StorageBin
from eavelight.bins.numbers import parse_bin_text
from eavelight.clients.models import Client, ClientStatus, Property
from eavelight.clients.service import derive_search_columns
from eavelight.core.clock import get_now
from eavelight.core.database import analyze_tables
from eavelight.core.locks import acquire_company_lock
from eavelight.core.models import Record
from eavelight.imports.drafts import ClientDraft
from eavelight.timeline.models import Activity, ActivityKind

BATCH_SIZE = 1_000

RowValues = dict[str, Any]


def lock_company_imports(session: Session) -> None:
    """Wait for the company's other commit, so that the duplicate check sees its clients."""
    acquire_company_lock(session, "import")


def insert_rows(session: Session, model: type[Record], rows: list[RowValues]) -> None:
    """Insert `rows`, which have the same keys, with one statement and one JSON parameter.

    Row-level security rules out COPY, and a statement for each row is several times slower.
    """
    if not rows:
        return
    rows = [{"id": uuid4(), "created_at": get_now()} | row for row in rows]
    names = list(rows[0])
    columns = [column(name, model.__table__.c[name].type) for name in names]
    records = func.json_to_recordset(cast(literal(to_json(rows).decode()), JSON))
    source = records.table_valued(*columns).render_derived(with_types=True)
    session.execute(insert(model).from_select(names, select(source)))


def build_client_row(draft: ClientDraft) -> RowValues:
    email, phone = next(iter(draft.emails), None), next(iter(draft.phones), None)
    addresses = [property_.address for property_ in draft.properties]
    sort_name, search_text = derive_search_columns(draft.name, email, phone, addresses)
    return {
        "id": uuid4(),
        "name": draft.name,
        "email": email,
        "phone": phone,
        "notes": draft.build_notes(),
        "status": ClientStatus.INACTIVE if draft.is_inactive else ClientStatus.ACTIVE,
        "sort_name": sort_name,
        "search_text": search_text,
    }


def build_activity_row(client_id: UUID) -> RowValues:
    kind = ActivityKind.CLIENT_ADDED
    return {"client_id": client_id, "kind": kind, "text": "", "details": {}, "is_by_client": False}


def build_bin_rows(property_id: UUID, bin_numbers: list[str]) -> list[RowValues]:
    rows_by_number = {row["number"]: row for row in map(parse_bin_text, bin_numbers)}
    return [{"property_id": property_id, **row} for row in rows_by_number.values()]


def insert_clients(session: Session, drafts: Sequence[ClientDraft]) -> None:
    """Insert what `create_client` would for each draft, and its properties and bins."""
    rows: dict[type[Record], list[RowValues]] = defaultdict(list)
    for draft in drafts:
        client = build_client_row(draft)
        owner = {"client_id": client["id"]}
        rows[Client].append(client)
        rows[Activity].append(build_activity_row(client["id"]))
        if client["email"]:
            account = {"role": Role.CLIENT, "name": draft.name, "email": client["email"]}
            rows[User].append(owner | account)
        for property_ in draft.properties:
            property_id = uuid4()
            values = property_.model_dump(exclude={"bin_numbers"})
            rows[Property].append({"id": property_id} | owner | values)
            rows[StorageBin].extend(build_bin_rows(property_id, property_.bin_numbers or []))
    for model, model_rows in rows.items():
        insert_rows(session, model, model_rows)


def analyze_imported_tables(session: Session) -> None:
    """Call this before the commit, since apps query the new clients as soon as they exist.

    With the earlier statistics, PostgreSQL takes the company for empty and joins its clients and
    properties in quadratic time.
    """
    analyze_tables(session, [Client, Property, User, Activity, StorageBin])
