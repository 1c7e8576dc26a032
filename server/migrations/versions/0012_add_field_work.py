"""Add field work"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from eavelight.core.models import CURRENT_COMPANY_ID_SQL
from eavelight.core.row_security import scope_table_to_company

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_table(
        "job_completions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "company_id",
            sa.Uuid(),
            server_default=sa.text(CURRENT_COMPANY_ID_SQL),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("job_change", sa.String(32), nullable=True),
        sa.CheckConstraint(
            "job_change IN ('moved', 'reassigned', 'cancelled')",
            name=op.f("ck_job_completions_job_change"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "job_id"],
            ["jobs.company_id", "jobs.id"],
            name=op.f("fk_job_completions_company_id_job_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_job_completions_company_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_job_completions_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job_completions")),
    )
    op.create_index(op.f("ix_job_completions_job_id"), "job_completions", ["job_id"], unique=False)
    op.create_table(
        "job_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "company_id",
            sa.Uuid(),
            server_default=sa.text(CURRENT_COMPANY_ID_SQL),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("job_change", sa.String(32), nullable=True),
        sa.CheckConstraint(
            "job_change IN ('moved', 'reassigned', 'cancelled')",
            name=op.f("ck_job_notes_job_change"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "job_id"],
            ["jobs.company_id", "jobs.id"],
            name=op.f("fk_job_notes_company_id_job_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_job_notes_company_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_job_notes_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job_notes")),
    )
    op.create_index(op.f("ix_job_notes_job_id"), "job_notes", ["job_id"], unique=False)
    op.create_table(
        "job_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "company_id",
            sa.Uuid(),
            server_default=sa.text(CURRENT_COMPANY_ID_SQL),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("shared_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("job_change", sa.String(32), nullable=True),
        sa.CheckConstraint(
            "job_change IN ('moved', 'reassigned', 'cancelled')",
            name=op.f("ck_job_photos_job_change"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "job_id"],
            ["jobs.company_id", "jobs.id"],
            name=op.f("fk_job_photos_company_id_job_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "media_id"],
            ["media.company_id", "media.id"],
            name=op.f("fk_job_photos_company_id_media_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_job_photos_company_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_job_photos_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_job_photos")),
        sa.UniqueConstraint("media_id", name=op.f("uq_job_photos_media_id")),
    )
    op.create_index(op.f("ix_job_photos_job_id"), "job_photos", ["job_id"], unique=False)
    op.create_table(
        "time_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "company_id",
            sa.Uuid(),
            server_default=sa.text(CURRENT_COMPANY_ID_SQL),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_in", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_out", sa.DateTime(timezone=True), nullable=True),
        sa.Column("device_clock_out", sa.DateTime(timezone=True), nullable=True),
        sa.Column("clock_out_received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_meters", sa.Double(), nullable=True),
        sa.Column("distance_meters", sa.Integer(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("flags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("needs_review", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("job_change", sa.String(32), nullable=True),
        sa.CheckConstraint(
            "job_change IN ('moved', 'reassigned', 'cancelled')",
            name=op.f("ck_time_entries_job_change"),
        ),
        sa.CheckConstraint(
            "(lat IS NULL) = (lng IS NULL)", name=op.f("ck_time_entries_coordinates")
        ),
        sa.CheckConstraint("clock_in <= clock_out", name=op.f("ck_time_entries_order")),
        sa.ForeignKeyConstraint(
            ["company_id", "job_id"],
            ["jobs.company_id", "jobs.id"],
            name=op.f("fk_time_entries_company_id_job_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_time_entries_company_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_time_entries_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_entries")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_time_entries_company_id_id")),
    )
    op.create_index(
        op.f("ix_time_entries_company_id_clock_in"),
        "time_entries",
        ["company_id", "clock_in"],
        unique=False,
    )
    op.create_index(op.f("ix_time_entries_job_id"), "time_entries", ["job_id"], unique=False)
    op.create_index(
        op.f("ix_time_entries_user_id_clock_in"),
        "time_entries",
        ["user_id", "clock_in"],
        unique=False,
    )
    op.add_column(
        "jobs",
        sa.Column(
            "former_crew_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False
        ),
    )
    for table in ("job_completions", "job_notes", "job_photos", "time_entries"):
        scope_table_to_company(table)
