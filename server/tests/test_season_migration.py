"""Upgrades a database that holds rows from before seasons existed."""

from uuid import uuid4

import pytest
from alembic import command
from sqlalchemy import MetaData, make_url, text

from dev.database import drop_database, get_alembic_config, run_on_server
from eavelight.core.database import create_database_engine

PREVIOUS_REVISION = "0018"
SEASON_REVISION = "0019"
PLACEHOLDERS = {"str": "", "int": 0, "Decimal": 0, "bool": False, "dict": {}, "list": []}


class LegacyRows:
    """Inserts rows, with a placeholder in each required column that is not given."""

    def __init__(self, connection):
        self.connection = connection
        self.metadata = MetaData()
        self.metadata.reflect(connection)
        self.defaults = {"created_at": "2025-10-01T12:00Z"}
        self.defaults["company_id"] = self.insert("companies", time_zone="America/Chicago")
        self.defaults["client_id"] = self.insert("clients", status="active")
        self.document_count = 0

    def insert(self, table_name, **values):
        table = self.metadata.tables[table_name]
        row = {"id": uuid4()} | self.defaults | values
        for column in table.columns:
            if column.name not in row and not column.nullable and not column.server_default:
                row[column.name] = PLACEHOLDERS.get(column.type.python_type.__name__, {})
        self.connection.execute(table.insert().values({k: row[k] for k in row if k in table.c}))
        return row["id"]

    def insert_document(self, table_name, **values):
        self.document_count += 1
        return self.insert(table_name, number=self.document_count, status="draft", **values)

    def insert_job(self, job_type, day, **values):
        window = {"start": f"{day}T15:00Z", "end": f"{day}T17:00Z"} if day else {}
        return self.insert("jobs", type=job_type, status="scheduled", **window, **values)

    def insert_opportunity(self):
        time = self.defaults["created_at"]
        return self.insert("opportunities", stage="won", stage_changed_at=time, updated_at=time)

    def insert_estimate(self, opportunity_id=None, **values):
        opportunity_id = opportunity_id or self.insert_opportunity()
        return self.insert_document("estimates", opportunity_id=opportunity_id, **values)


def insert_cases(rows):
    sale_id = rows.insert_opportunity()
    early_sale_id = rows.insert_opportunity()
    estimate_id = rows.insert_estimate(sale_id)
    takedown_id = rows.insert_job("takedown", "2026-04-10")
    rows.insert_job("install", "2026-11-10", opportunity_id=early_sale_id)
    summer, january = {"created_at": "2026-07-01T12:00Z"}, {"created_at": "2026-01-15T12:00Z"}
    return {
        "autumn estimate": estimate_id,
        "january change": rows.insert_estimate(sale_id, **january),
        "january estimate": rows.insert_estimate(**january),
        "new year's eve estimate": rows.insert_estimate(created_at="2026-01-01T03:00Z"),
        "estimate installed next year": rows.insert_estimate(early_sale_id),
        "unscheduled sold job": rows.insert_job("install", None, opportunity_id=sale_id, **summer),
        "january takedown": rows.insert_job("takedown", "2026-01-10"),
        "april takedown": takedown_id,
        "april install": rows.insert_job("install", "2026-04-10"),
        "estimate invoice": rows.insert_document("invoices", estimate_id=estimate_id, **summer),
        "job invoice": rows.insert_document("invoices", job_id=takedown_id, **summer),
        "january invoice": rows.insert_document("invoices", **january),
        "summer invoice": rows.insert_document("invoices", **summer),
    }


@pytest.fixture(scope="module")
def seasons(settings):
    """The backfilled season of each case."""
    url = make_url(settings.database_url).set(database=f"eavelight_test_{uuid4().hex[:12]}")
    database_url = url.render_as_string(hide_password=False)
    run_on_server(database_url, "CREATE DATABASE {database}")
    engine = create_database_engine(database_url)
    try:
        command.upgrade(get_alembic_config(database_url), PREVIOUS_REVISION)
        with engine.begin() as connection:
            row_ids = insert_cases(LegacyRows(connection))
        command.upgrade(get_alembic_config(database_url), SEASON_REVISION)
        with engine.connect() as connection:
            season_by_id = {
                row.id: row.season
                for table in ("estimates", "jobs", "invoices")
                for row in connection.execute(text(f"SELECT id, season FROM {table}"))
            }
    finally:
        engine.dispose()
        drop_database(database_url)
    return {name: season_by_id[row_id] for name, row_id in row_ids.items()}


@pytest.mark.parametrize(
    ("case", "expected_season"),
    [
        ("autumn estimate", 2025),
        ("january change", 2025),
        ("january estimate", 2026),
        ("new year's eve estimate", 2025),
        ("estimate installed next year", 2026),
        ("unscheduled sold job", 2025),
        ("january takedown", 2025),
        ("april takedown", 2025),
        ("april install", 2026),
        ("estimate invoice", 2025),
        ("job invoice", 2025),
        ("january invoice", 2025),
        ("summer invoice", 2026),
    ],
)
def test_migration_backfills_season(seasons, case, expected_season):
    assert seasons[case] == expected_season
