"""Add renewals"""

import sqlalchemy as sa
from alembic import op

from eavelight.core.models import CURRENT_COMPANY_ID_SQL
from eavelight.core.row_security import scope_table_to_company

revision = "0022"
down_revision = "0021"


def upgrade() -> None:
    op.create_table(
        "renewal_batches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "company_id",
            sa.Uuid(),
            server_default=sa.text(CURRENT_COMPANY_ID_SQL),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("season", sa.Integer(), nullable=False),
        sa.Column("created_count", sa.Integer(), nullable=False),
        sa.Column("emailed_count", sa.Integer(), nullable=False),
        sa.Column("skipped_count", sa.Integer(), nullable=False),
        sa.Column("total", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_renewal_batches_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_renewal_batches")),
    )
    op.add_column(
        "estimates", sa.Column("is_renewal", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column("estimates", sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True))
    scope_table_to_company("renewal_batches")
