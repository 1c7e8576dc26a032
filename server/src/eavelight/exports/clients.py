"""The client list as CSV, one row per property, in a layout that imports back unchanged."""

from collections import defaultdict
from collections.abc import Iterator
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from eavelight.bins.models import StorageBin
from eavelight.clients.models import Client, Property
from eavelight.core.csv_export import Cell
from eavelight.core.money import convert_to_dollars
from eavelight.imports.headers import ID_HEADER

HEADER = [
    "Name",
    "Email",
    "Phone",
    "Status",
    "Address",
    "Latitude",
    "Longitude",
    "Bin",
    "Last season price",
    "Notes",
    ID_HEADER,
]


def convert_degrees(degrees: float | None) -> Decimal | None:
    return None if degrees is None else Decimal(repr(degrees))


def load_bin_numbers(session: Session) -> dict[UUID, list[str]]:
    numbers = defaultdict(list)
    statement = select(StorageBin.property_id, StorageBin.number).order_by(StorageBin.sort_number)
    for property_id, number in session.execute(statement):
        numbers[property_id].append(number)
    return numbers


def iterate_client_rows(session: Session) -> Iterator[list[Cell]]:
    bin_numbers = load_bin_numbers(session)
    statement = (
        select(Client.id, Client.name, Client.email, Client.phone, Client.status, Client.notes)
        .add_columns(Property.id.label("property_id"), Property.address, Property.lat, Property.lng)
        .add_columns(Property.last_season_price)
        .outerjoin(Client.properties)
        .order_by(Client.sort_name, Client.id, Property.created_at)
    )
    for row in session.execute(statement.execution_options(yield_per=1_000)):
        price_cents = row.last_season_price
        yield [
            row.name,
            row.email,
            row.phone,
            row.status.capitalize(),
            row.address,
            convert_degrees(row.lat),
            convert_degrees(row.lng),
            "; ".join(bin_numbers.get(row.property_id, [])),
            None if price_cents is None else convert_to_dollars(price_cents),
            row.notes,
            str(row.id),
        ]
