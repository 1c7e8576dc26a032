"""Add crews and scheduling"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from eavelight.core.models import CURRENT_COMPANY_ID_SQL
from eavelight.core.row_security import scope_table_to_company

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "crews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "company_id",
            sa.Uuid(),
            server_default=sa.text(CURRENT_COMPANY_ID_SQL),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("colour", sa.String(32), nullable=False),
        sa.Column("member_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("work_days", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("work_start", sa.Time(), nullable=False),
        sa.Column("work_end", sa.Time(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "colour IN ('violet', 'blue', 'pink', 'orange', 'teal', 'red', 'lime', 'slate')",
            name=op.f("ck_crews_colour"),
        ),
        sa.CheckConstraint("(lat IS NULL) = (lng IS NULL)", name=op.f("ck_crews_coordinates")),
        sa.CheckConstraint("work_start < work_end", name=op.f("ck_crews_work_hours")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_crews_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_crews")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_crews_company_id_id")),
    )
    scope_table_to_company("crews")
    op.add_column(
        "companies",
        sa.Column("send_visit_emails", sa.Boolean(), nullable=False, server_default="true"),
    )
    op.add_column(
        "companies",
        sa.Column(
            "install_minutes_per_foot",
            sa.Numeric(precision=7, scale=4),
            nullable=False,
            server_default="2",
        ),
    )
    op.add_column(
        "companies",
        sa.Column(
            "takedown_labour_pct",
            sa.Numeric(precision=7, scale=4),
            nullable=False,
            server_default="25",
        ),
    )
    op.add_column(
        "jobs", sa.Column("duration_minutes", sa.Integer(), nullable=False, server_default="120")
    )
    op.add_column("jobs", sa.Column("footage", sa.Integer(), nullable=True))
    op.add_column("jobs", sa.Column("crew_id", sa.Uuid(), nullable=True))
    op.add_column("jobs", sa.Column("route_position", sa.Integer(), nullable=True))
    op.add_column("jobs", sa.Column("earliest_date", sa.Date(), nullable=True))
    op.add_column("jobs", sa.Column("latest_date", sa.Date(), nullable=True))
    op.add_column("jobs", sa.Column("notes", sa.Text(), nullable=False, server_default=""))
    op.add_column("jobs", sa.Column("emailed_start", sa.DateTime(timezone=True), nullable=True))
    op.add_column("jobs", sa.Column("emailed_end", sa.DateTime(timezone=True), nullable=True))
    op.add_column("jobs", sa.Column("reminded_date", sa.Date(), nullable=True))
    op.add_column("jobs", sa.Column("version", sa.Integer(), nullable=False, server_default="1"))
    op.create_index(op.f("ix_jobs_crew_id"), "jobs", ["crew_id"], unique=False)
    op.create_foreign_key(
        op.f("fk_jobs_company_id_crew_id"),
        "jobs",
        "crews",
        ["company_id", "crew_id"],
        ["company_id", "id"],
    )
