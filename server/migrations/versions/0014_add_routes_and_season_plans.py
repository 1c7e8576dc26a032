"""Add routes and season plans"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from eavelight.core.models import CURRENT_COMPANY_ID_SQL
from eavelight.core.row_security import scope_table_to_company

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.create_table(
        "season_plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "company_id",
            sa.Uuid(),
            server_default=sa.text(CURRENT_COMPANY_ID_SQL),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_type", sa.String(32), nullable=False),
        sa.Column("from_date", sa.Date(), nullable=False),
        sa.Column("to_date", sa.Date(), nullable=False),
        sa.Column("crew_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("days", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("skipped", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("fingerprints", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("code", sa.Text(), nullable=True),
        sa.Column("message", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "job_type IN ('install', 'takedown', 'service')", name=op.f("ck_season_plans_job_type")
        ),
        sa.CheckConstraint(
            "status IN ('pending', 'ready', 'failed')", name=op.f("ck_season_plans_status")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_season_plans_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_season_plans")),
    )
    op.create_table(
        "route_optimizations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "company_id",
            sa.Uuid(),
            server_default=sa.text(CURRENT_COMPANY_ID_SQL),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("crew_id", sa.Uuid(), nullable=False),
        sa.Column("job_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("drive_minutes", sa.Integer(), nullable=True),
        sa.Column("saved_minutes", sa.Integer(), nullable=True),
        sa.Column("skipped", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("code", sa.Text(), nullable=True),
        sa.Column("message", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "status IN ('pending', 'ready', 'failed')", name=op.f("ck_route_optimizations_status")
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "crew_id"],
            ["crews.company_id", "crews.id"],
            name=op.f("fk_route_optimizations_company_id_crew_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_route_optimizations_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_route_optimizations")),
    )
    scope_table_to_company("season_plans")
    scope_table_to_company("route_optimizations")
    op.add_column(
        "companies",
        sa.Column(
            "road_factor", sa.Numeric(precision=7, scale=4), nullable=False, server_default="1.4"
        ),
    )
    op.add_column(
        "companies", sa.Column("drive_speed_mph", sa.Integer(), nullable=False, server_default="28")
    )
