"""Clients as an import leaves them: with last season's price, and without a map pin."""

from uuid import UUID

from eavelight.core.runtime import Runtime
from eavelight.imports.drafts import ClientDraft, PropertyDraft
from eavelight.imports.saving import insert_clients

# Name, street and last season's price in cents.
CLIENTS = [
    ("Avery Imported", "18 Spreadsheet Row", 84_000),
    ("Blake Imported", "204 Ledger Ln", 126_500),
    ("Casey Imported", "77 Column Ct", 61_000),
]


def load_imported_clients(runtime: Runtime, company_id: UUID) -> None:
    drafts = [
        ClientDraft(
            name=name,
            emails=[f"imported{number}@demo.example"],
            properties=[PropertyDraft(address=f"{street}, Demoville, IL", last_season_price=price)],
        )
        for number, (name, street, price) in enumerate(CLIENTS, start=1)
    ]
    with runtime.begin(company_id) as session:
        insert_clients(session, drafts)
