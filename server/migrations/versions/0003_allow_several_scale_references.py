"""Allow several scale references in a measurement"""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.alter_column("measurements", "reference", new_column_name="references")
    op.execute('UPDATE measurements SET "references" = jsonb_build_array("references")')
