"""Index team members and references to users"""

from alembic import op

revision = "0025"
down_revision = "0024"


def upgrade() -> None:
    op.create_index(
        op.f("ix_inventory_movements_user_id"), "inventory_movements", ["user_id"], unique=False
    )
    op.create_index(op.f("ix_payments_recorded_by"), "payments", ["recorded_by"], unique=False)
    op.create_index(op.f("ix_users_company_id_role"), "users", ["company_id", "role"], unique=False)
