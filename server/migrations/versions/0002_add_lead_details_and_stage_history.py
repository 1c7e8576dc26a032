"""Add lead details and stage history"""

import sqlalchemy as sa
from alembic import op

from eavelight.core.row_security import scope_table_to_company

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "stage_changes",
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
        sa.Column("opportunity_id", sa.Uuid(), nullable=False),
        sa.Column(
            "stage",
            sa.Enum(
                "new",
                "contacted",
                "estimate_sent",
                "won",
                "lost",
                name="stage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("lost_reason", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "stage IN ('new', 'contacted', 'estimate_sent', 'won', 'lost')",
            name=op.f("ck_stage_changes_stage"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "opportunity_id"],
            ["opportunities.company_id", "opportunities.id"],
            name=op.f("fk_stage_changes_company_id_opportunity_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_stage_changes_company_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_stage_changes_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stage_changes")),
    )
    op.create_index(
        op.f("ix_stage_changes_opportunity_id"), "stage_changes", ["opportunity_id"], unique=False
    )
    op.create_index(op.f("ix_stage_changes_user_id"), "stage_changes", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_estimates_company_id_status_number"),
        "estimates",
        ["company_id", "status", "number"],
        unique=False,
    )
    op.add_column(
        "opportunities",
        sa.Column(
            "lead_source",
            sa.Enum(
                "referral",
                "returning",
                "website",
                "social",
                "yard_sign",
                "door_hanger",
                "advertising",
                "other",
                name="leadsource",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
    )
    op.add_column("opportunities", sa.Column("owner_id", sa.Uuid(), nullable=True))
    op.add_column("opportunities", sa.Column("notes", sa.Text(), server_default="", nullable=False))
    op.add_column("opportunities", sa.Column("follow_up_date", sa.Date(), nullable=True))
    op.add_column(
        "opportunities", sa.Column("lost_reason", sa.Text(), server_default="", nullable=False)
    )
    op.add_column(
        "opportunities", sa.Column("version", sa.Integer(), server_default="1", nullable=False)
    )
    op.create_index(
        op.f("ix_opportunities_company_id_follow_up_date_id"),
        "opportunities",
        ["company_id", "follow_up_date", "id"],
        unique=False,
        postgresql_where=sa.text("follow_up_date IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_opportunities_company_id_stage_value"),
        "opportunities",
        ["company_id", "stage", "value"],
        unique=False,
    )
    op.create_index(op.f("ix_opportunities_owner_id"), "opportunities", ["owner_id"], unique=False)
    op.create_foreign_key(
        op.f("fk_opportunities_company_id_owner_id"),
        "opportunities",
        "users",
        ["company_id", "owner_id"],
        ["company_id", "id"],
    )
    op.create_check_constraint(
        op.f("ck_opportunities_lead_source"),
        "opportunities",
        "lead_source IN ('referral', 'returning', 'website', 'social', 'yard_sign', "
        "'door_hanger', 'advertising', 'other')",
    )
    scope_table_to_company("stage_changes", privileges="SELECT, INSERT")
    op.execute("""
        INSERT INTO stage_changes (id, company_id, created_at, opportunity_id, stage, lost_reason)
        SELECT gen_random_uuid(), company_id, stage_changed_at, id, stage, '' FROM opportunities
    """)
