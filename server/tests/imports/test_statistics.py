from sqlalchemy import select, text

from eavelight.clients.models import Client
from eavelight.imports.saving import analyze_imported_tables
from tests.support.imports import import_file
from tests.support.records import create_client

SELECT_ESTIMATED_ROW_COUNT = text("SELECT reltuples FROM pg_class WHERE relname = 'properties'")


def test_import_updates_the_planners_statistics(runtime, admin):
    import_file(admin, "Name,Address\nAnn Lee,12 Elm St\nBo Diaz,40 Oak Ave\n")

    with runtime.begin(company_id=None) as session:
        row_count = session.scalar(text("SELECT count(*) FROM properties"))
        assert session.scalar(SELECT_ESTIMATED_ROW_COUNT) == row_count


def test_company_scope_holds_after_the_statistics_are_updated(runtime, company, other_company):
    create_client(other_company.admin)

    with runtime.begin(company.id) as session:
        analyze_imported_tables(session)

        assert session.scalars(select(Client)).all() == []
