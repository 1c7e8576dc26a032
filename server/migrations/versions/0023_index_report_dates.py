"""Index the dates that reports select by"""

import sqlalchemy as sa
from alembic import op

revision = "0023"
down_revision = "0022"


def upgrade() -> None:
    op.create_index(
        op.f("ix_invoices_company_id_sent_at_id"), "invoices", ["company_id", "sent_at", "id"]
    )
    op.create_index(
        op.f("ix_opportunities_company_id_created_at_id"),
        "opportunities",
        ["company_id", "created_at", "id"],
    )
    op.create_index(
        "ix_payments_credited",
        "payments",
        ["company_id", "at"],
        postgresql_where=sa.text("credit > 0"),
    )
