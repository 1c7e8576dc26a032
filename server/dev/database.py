"""Creates, drops and migrates the databases of development, tests and benchmarks."""

from alembic import command
from alembic.config import Config
from sqlalchemy import make_url, text

from dev.settings import SERVER_DIRECTORY
from eavelight.core.database import create_database_engine


def run_on_server(database_url: str, statement: str) -> list[str]:
    """Run `statement` in the maintenance database, with {database} as the quoted target name."""
    url = make_url(database_url)
    engine = create_database_engine(url.set(database="postgres").render_as_string(False))
    database = engine.dialect.identifier_preparer.quote(str(url.database))
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        result = connection.execute(text(statement.format(database=database)))
        values = list(result.scalars()) if result.returns_rows else []
    engine.dispose()
    return values


def drop_database(database_url: str) -> None:
    run_on_server(database_url, "DROP DATABASE IF EXISTS {database} WITH (FORCE)")


def get_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    existing_names = run_on_server(database_url, "SELECT datname FROM pg_database")
    if make_url(database_url).database not in existing_names:
        run_on_server(database_url, "CREATE DATABASE {database}")
    command.upgrade(get_alembic_config(database_url), "head")
