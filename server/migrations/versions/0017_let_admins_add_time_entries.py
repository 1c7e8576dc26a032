"""Let admins add time entries"""

from alembic import op

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    op.alter_column("time_entry_audits", "previous_clock_in", nullable=True)
    op.drop_constraint(op.f("ck_time_entry_audits_kind"), "time_entry_audits")
    op.create_check_constraint(
        op.f("ck_time_entry_audits_kind"),
        "time_entry_audits",
        "kind IN ('addition', 'correction', 'approval')",
    )
