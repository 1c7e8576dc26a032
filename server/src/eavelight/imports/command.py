"""The operator command `eavelight import-clients`."""

from pathlib import Path
from typing import Annotated
from uuid import UUID, uuid4

import typer
from sqlalchemy import Engine, Text, cast, select
from sqlalchemy.orm import Session

from eavelight.companies.models import Company
from eavelight.core.background import TaskFailedError
from eavelight.core.database import create_database_engine, create_session
from eavelight.core.events import Event, EventBatch
from eavelight.core.redis_client import create_redis, publish_events
from eavelight.core.schemas import collapse_whitespace
from eavelight.core.settings import RedisSettings
from eavelight.imports.analysis import Analysis, analyze_file
from eavelight.imports.columns import ColumnFields
from eavelight.imports.fields import NAME_FIELDS, ImportField
from eavelight.imports.file_checks import check_file
from eavelight.imports.identity import load_saved_clients
from eavelight.imports.models import COMMIT_EVENT_TYPE
from eavelight.imports.processing import count_entries, create_name_column_error
from eavelight.imports.saving import (
    BATCH_SIZE,
    analyze_imported_tables,
    insert_clients,
    lock_company_imports,
)

FIELD_CHOICES: dict[str, ImportField | None] = {field.value: field for field in ImportField}
FIELD_CHOICES["none"] = None


def find_company_id(engine: Engine, name_or_id: str) -> UUID:
    is_match = (Company.name == name_or_id) | (cast(Company.id, Text) == name_or_id)
    with create_session(engine, company_id=None) as session:
        company_ids = session.scalars(select(Company.id).where(is_match)).all()
    if len(company_ids) == 1:
        return company_ids[0]
    message = f"No company has the name or id {name_or_id!r}"
    if company_ids:
        message = f"Several companies have this name. Use an id: {', '.join(map(str, company_ids))}"
    raise typer.BadParameter(message, param_hint="--company")


def parse_corrections(options: list[str]) -> ColumnFields:
    corrections = {}
    for option in options:
        number, _, field = option.partition("=")
        if not number.isdecimal() or field not in FIELD_CHOICES:
            message = f"Expected NUMBER=FIELD, got {option!r}. Fields: {', '.join(FIELD_CHOICES)}"
            raise typer.BadParameter(message, param_hint="--column")
        corrections[int(number) - 1] = FIELD_CHOICES[field]
    return corrections


def print_preview(session: Session, content: bytes, corrections: ColumnFields) -> Analysis:
    check_file(content)
    analysis = analyze_file(
        content, corrections, load_saved_clients(session), lambda fraction: None
    )
    if unknown_indexes := corrections.keys() - {column.index for column in analysis.columns}:
        message = f"The file has no column {min(unknown_indexes) + 1}"
        raise typer.BadParameter(message, param_hint="--column")
    for column in analysis.columns:
        typer.echo(f"Column {column.index + 1} ({column.header}): {column.field or 'none'}")
    if not any(column.field in NAME_FIELDS for column in analysis.columns):
        raise create_name_column_error()
    for entry in analysis.entries:
        if entry.message:
            message = collapse_whitespace(entry.message)
            typer.echo(f"Row {entry.row_number} ({entry.name}): {entry.outcome}. {message}")
    typer.echo(", ".join(f"{name}: {count}" for name, count in count_entries(analysis.entries)))
    return analysis


def announce_import(settings: RedisSettings, company_id: UUID) -> None:
    """Make open apps refetch, as after an import in the app. No ClientImport has the event's id."""
    batch = EventBatch(company_id=company_id, events=[Event(type=COMMIT_EVENT_TYPE, id=uuid4())])
    with create_redis(settings) as redis:
        publish_events(redis, settings, batch)


def import_clients(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="CSV, TSV or XLSX.")],
    company: Annotated[str, typer.Option(help="The company's name or id.")],
    column: Annotated[
        list[str] | None, typer.Option(help="Corrects a match, such as 3=email or 4=none.")
    ] = None,
    commit: Annotated[bool, typer.Option("--commit", help="Adds the new clients.")] = False,
) -> None:
    """Preview a client list for a company in DATABASE_URL, and with --commit import it."""
    corrections = parse_corrections(column or [])
    settings = RedisSettings()
    engine = create_database_engine(settings.database_url)
    company_id = find_company_id(engine, company)
    with create_session(engine, company_id) as session, session.begin():
        lock_company_imports(session)
        try:
            analysis = print_preview(session, file.read_bytes(), corrections)
        except TaskFailedError as error:
            typer.echo(error.message, err=True)
            raise typer.Exit(1) from error
        if not commit:
            typer.echo("Nothing was saved. Add --commit to import the new clients.")
            return
        drafts = [entry.draft for entry in analysis.entries if entry.draft]
        for start in range(0, len(drafts), BATCH_SIZE):
            insert_clients(session, drafts[start : start + BATCH_SIZE])
        analyze_imported_tables(session)
    announce_import(settings, company_id)
    typer.echo(f"Clients added: {len(drafts)}")
