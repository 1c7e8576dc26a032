"""Add client imports"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from eavelight.core.row_security import scope_table_to_company

revision = "0020"
down_revision = "0019"


def upgrade() -> None:
    op.create_table(
        "client_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "company_id",
            sa.Uuid(),
            server_default=sa.text(
                "nullif(current_setting('eavelight.company_id', true), '')::uuid"
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "step",
            sa.Enum("preview", "commit", name="importstep", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("queued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("sheet_name", sa.Text(), nullable=True),
        sa.Column("columns", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("counts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "ready", "failed", name="taskstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("code", sa.Text(), nullable=True),
        sa.Column("message", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "status IN ('pending', 'ready', 'failed')", name=op.f("ck_client_imports_status")
        ),
        sa.CheckConstraint("step IN ('preview', 'commit')", name=op.f("ck_client_imports_step")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_client_imports_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_client_imports")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_client_imports_company_id_id")),
    )
    op.create_table(
        "import_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "company_id",
            sa.Uuid(),
            server_default=sa.text(
                "nullif(current_setting('eavelight.company_id', true), '')::uuid"
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("row_number", sa.Integer(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "new",
                "duplicate",
                "problem",
                "skipped",
                name="entryoutcome",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=True),
        sa.Column(
            "draft", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.CheckConstraint(
            "outcome IN ('new', 'duplicate', 'problem', 'skipped')",
            name=op.f("ck_import_entries_outcome"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "import_id"],
            ["client_imports.company_id", "client_imports.id"],
            name=op.f("fk_import_entries_company_id_import_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_import_entries_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_entries")),
    )
    op.create_index(
        op.f("ix_import_entries_import_id_outcome_row_number"),
        "import_entries",
        ["import_id", "outcome", "row_number"],
        unique=False,
    )
    scope_table_to_company("client_imports")
    scope_table_to_company("import_entries")
