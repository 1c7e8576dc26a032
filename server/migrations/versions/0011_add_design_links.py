"""Add design links"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.add_column("access_links", sa.Column("design_id", sa.Uuid(), nullable=True))
    op.create_index(op.f("ix_access_links_design_id"), "access_links", ["design_id"], unique=False)
    op.create_foreign_key(
        op.f("fk_access_links_company_id_design_id"),
        "access_links",
        "designs",
        ["company_id", "design_id"],
        ["company_id", "id"],
        ondelete="CASCADE",
    )
    op.drop_constraint(op.f("ck_access_links_one_document"), "access_links")
    op.create_check_constraint(
        op.f("ck_access_links_one_document"),
        "access_links",
        "num_nonnulls(estimate_id, invoice_id, design_id) = 1",
    )
