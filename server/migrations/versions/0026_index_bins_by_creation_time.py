"""Index bins by creation time"""

from alembic import op

revision = "0026"
down_revision = "0025"


def upgrade() -> None:
    op.create_index(
        op.f("ix_storage_bins_company_id_created_at"), "storage_bins", ["company_id", "created_at"]
    )
