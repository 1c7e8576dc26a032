"""Add timesheet audits and installations"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from eavelight.core.row_security import scope_table_to_company

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.create_table(
        "installations",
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
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("gate_code", sa.Text(), nullable=False),
        sa.Column("outlet_location", sa.Text(), nullable=False),
        sa.Column("timer_location", sa.Text(), nullable=False),
        sa.Column("timer_schedule", sa.Text(), nullable=False),
        sa.Column("ladder_notes", sa.Text(), nullable=False),
        sa.Column("storage_bin", sa.Text(), nullable=False),
        sa.Column("edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "property_id"],
            ["properties.company_id", "properties.id"],
            name=op.f("fk_installations_company_id_property_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "updated_by_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_installations_company_id_updated_by_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_installations_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_installations")),
        sa.UniqueConstraint("property_id", name=op.f("uq_installations_property_id")),
    )
    op.create_table(
        "time_entry_audits",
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
        sa.Column("time_entry_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("correction", "approval", name="auditkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("previous_clock_in", sa.DateTime(timezone=True), nullable=False),
        sa.Column("previous_clock_out", sa.DateTime(timezone=True), nullable=True),
        sa.Column("clock_in", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_out", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "kind IN ('correction', 'approval')", name=op.f("ck_time_entry_audits_kind")
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "time_entry_id"],
            ["time_entries.company_id", "time_entries.id"],
            name=op.f("fk_time_entry_audits_company_id_time_entry_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_time_entry_audits_company_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_time_entry_audits_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_entry_audits")),
    )
    op.create_index(
        op.f("ix_time_entry_audits_time_entry_id"),
        "time_entry_audits",
        ["time_entry_id"],
        unique=False,
    )
    scope_table_to_company("installations", privileges="SELECT, INSERT, UPDATE")
    scope_table_to_company("time_entry_audits", privileges="SELECT, INSERT")
