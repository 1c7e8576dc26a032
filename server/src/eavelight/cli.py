"""Operator commands: `eavelight --help`."""

import json
from typing import Annotated

import typer
from alembic import command
from alembic.config import Config
from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from eavelight import onboarding
from eavelight.app import create_api
from eavelight.companies.schemas import CompanyCreate
from eavelight.core.database import create_database_engine
from eavelight.core.settings import DatabaseSettings
from eavelight.imports.command import import_clients

app = typer.Typer(add_completion=False, no_args_is_help=True)


@app.command()
def create_company(
    name: Annotated[str, typer.Option()],
    time_zone: Annotated[str, typer.Option(help="An IANA name, such as America/Chicago.")],
    admin_name: Annotated[str, typer.Option()],
    admin_email: Annotated[str, typer.Option()],
) -> None:
    """Create a company and its first admin in DATABASE_URL."""
    try:
        body = CompanyCreate(
            name=name, time_zone=time_zone, admin_name=admin_name, admin_email=admin_email
        )
    except ValidationError as error:
        detail = error.errors()[0]
        option = "--" + to_snake(str(detail["loc"][0])).replace("_", "-")
        raise typer.BadParameter(detail["msg"], param_hint=option) from error
    engine = create_database_engine(DatabaseSettings().database_url)
    admin = onboarding.create_company(engine, body)
    typer.echo(f"Created {body.name}. {admin.email} can now sign in.")


app.command()(import_clients)


@app.command()
def migrate() -> None:
    """Apply the migrations that DATABASE_URL lacks, in one transaction."""
    config = Config()
    config.set_main_option("script_location", "migrations:")
    command.upgrade(config, "head")
    typer.echo("The database is up to date.")


@app.command()
def export_openapi() -> None:
    """Print the OpenAPI description of the API."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))
