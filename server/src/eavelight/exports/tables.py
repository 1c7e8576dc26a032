"""Which tables and columns an archive holds.

They come from the database's catalog, so a new table is exported without being registered.
"""

import re
from collections.abc import Collection, Iterator

from sqlalchemy import Select, Text, column, func, inspect, select, table
from sqlalchemy.orm import Session

from eavelight.core.database import get_company_id

# Credentials and temporary working rows. A row of client_imports holds a whole uploaded file.
EXCLUDED_TABLES = {
    "access_links",
    "client_imports",
    "export_archives",
    "idempotency_keys",
    "import_entries",
    "outbox_tasks",
    "user_sessions",
}
SECRET_COLUMN_PATTERN = re.compile(r"(^|_)(secret|token|hash|password)(_|$)")
# A checkout's URL opens its payment page without a sign-in.
EXCLUDED_COLUMNS = {("checkouts", "url")}


def get_owner_column(table_name: str) -> str:
    return "id" if table_name == "companies" else "company_id"


def is_exported_table(table_name: str, column_names: Collection[str]) -> bool:
    return table_name not in EXCLUDED_TABLES and get_owner_column(table_name) in column_names


def is_exported_column(table_name: str, column_name: str) -> bool:
    is_excluded = (table_name, column_name) in EXCLUDED_COLUMNS
    return not is_excluded and not SECRET_COLUMN_PATTERN.search(column_name)


def iterate_table_queries(session: Session) -> Iterator[tuple[str, Select[str]]]:
    """Yield each table's name, with a query for the company's rows as JSON text."""
    columns_by_table = inspect(session.connection()).get_multi_columns()
    for (_, table_name), columns in sorted(columns_by_table.items()):
        column_names = [entry["name"] for entry in columns]
        if not is_exported_table(table_name, column_names):
            continue
        exported_names = [name for name in column_names if is_exported_column(table_name, name)]
        source = table(table_name, *map(column, exported_names))
        # Row-level security filters too. This also covers a table whose migration omitted it.
        is_own_row = source.c[get_owner_column(table_name)] == get_company_id(session)
        rows = select(source).where(is_own_row).subquery()
        yield table_name, select(func.row_to_json(rows.table_valued()).cast(Text))
