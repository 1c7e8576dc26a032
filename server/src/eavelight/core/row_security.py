"""Migration operations that put a table under the company scope."""

from alembic import op

from eavelight.core.database import APPLICATION_ROLE
from eavelight.core.models import CURRENT_COMPANY_ID_SQL


def create_application_role() -> None:
    # Roles belong to the cluster, so another database's migration may have created this one.
    op.execute(f"""
        DO $$ BEGIN
            IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = '{APPLICATION_ROLE}') THEN
                CREATE ROLE {APPLICATION_ROLE} NOLOGIN;
            END IF;
        EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
        END $$
    """)
    op.execute(f"""
        DO $$ BEGIN
            GRANT {APPLICATION_ROLE} TO CURRENT_USER;
        EXCEPTION WHEN unique_violation THEN NULL;
        END $$
    """)


def scope_table_to_company(
    table: str, column: str = "company_id", privileges: str = "SELECT, INSERT, UPDATE, DELETE"
) -> None:
    """Let the application role use `table`, limited to the rows of the current company."""
    op.execute(f"ALTER TABLE {table} ENABLE ROW LEVEL SECURITY")
    op.execute(
        f"CREATE POLICY company_scope ON {table} USING ({column} = {CURRENT_COMPANY_ID_SQL})"
    )
    op.execute(f"GRANT {privileges} ON {table} TO {APPLICATION_ROLE}")
