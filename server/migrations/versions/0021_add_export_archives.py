"""Add export archives"""

import sqlalchemy as sa
from alembic import op

from eavelight.core.row_security import scope_table_to_company

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.create_table(
        "export_archives",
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
        sa.Column("requested_by", sa.Uuid(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("pending", "ready", "failed", name="taskstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("code", sa.Text(), nullable=True),
        sa.Column("message", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "status IN ('pending', 'ready', 'failed')", name=op.f("ck_export_archives_status")
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "requested_by"],
            ["users.company_id", "users.id"],
            name=op.f("fk_export_archives_company_id_requested_by"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_export_archives_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_export_archives")),
    )
    scope_table_to_company("export_archives")
