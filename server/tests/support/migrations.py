"""A database at an earlier revision, for tests of data migrations."""

from contextlib import contextmanager
from uuid import uuid4

from alembic import command
from sqlalchemy import MetaData, make_url

from dev.database import drop_database, get_alembic_config, run_on_server
from eavelight.core.database import create_database_engine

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
        return self.insert("jobs", type=job_type, **{"status": "scheduled"} | window | values)

    def insert_opportunity(self):
        time = self.defaults["created_at"]
        return self.insert("opportunities", stage="won", stage_changed_at=time, updated_at=time)

    def insert_estimate(self, opportunity_id=None, **values):
        opportunity_id = opportunity_id or self.insert_opportunity()
        return self.insert_document("estimates", opportunity_id=opportunity_id, **values)


@contextmanager
def open_legacy_database(settings, from_revision, to_revision, insert_rows):
    """Yield a connection to an upgraded database, and what `insert_rows` returned before that."""
    url = make_url(settings.database_url).set(database=f"eavelight_test_{uuid4().hex[:12]}")
    database_url = url.render_as_string(hide_password=False)
    run_on_server(database_url, "CREATE DATABASE {database}")
    engine = create_database_engine(database_url)
    try:
        command.upgrade(get_alembic_config(database_url), from_revision)
        with engine.begin() as connection:
            inserted = insert_rows(LegacyRows(connection))
        command.upgrade(get_alembic_config(database_url), to_revision)
        with engine.connect() as connection:
            yield connection, inserted
    finally:
        engine.dispose()
        drop_database(database_url)
