"""Add storage bins"""

import sqlalchemy as sa
from alembic import op

from eavelight.bins.numbers import parse_bin_text
from eavelight.core.row_security import scope_table_to_company

revision = "0018"
down_revision = "0017"


# A bin is out if the last finished install or takedown of its property is an install.
SELECT_BINS = sa.text("""
    SELECT company_id, property_id, storage_bin, (
        SELECT type = 'install' FROM jobs
        WHERE jobs.property_id = installations.property_id
            AND status = 'done' AND type IN ('install', 'takedown')
        ORDER BY start DESC NULLS LAST LIMIT 1
    ) AS is_out
    FROM installations WHERE storage_bin <> ''
""")
INSERT_BIN = sa.text("""
    INSERT INTO storage_bins (
        id, company_id, created_at, property_id, number, shelf, contents, condition, status,
        sort_number, search_text, version
    ) VALUES (
        gen_random_uuid(), :company_id, now(), :property_id, :number, '', :contents, 'good',
        :status, :sort_number, :search_text, 1
    )
""")


def copy_installation_bins() -> None:
    connection = op.get_bind()
    for row in connection.execute(SELECT_BINS).all():
        values = {
            "company_id": row.company_id,
            "property_id": row.property_id,
            "status": "out" if row.is_out else "stored",
        }
        connection.execute(INSERT_BIN, values | parse_bin_text(row.storage_bin))


def upgrade() -> None:
    op.create_table(
        "storage_bins",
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
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("shelf", sa.Text(), nullable=False),
        sa.Column("contents", sa.Text(), nullable=False),
        sa.Column(
            "condition",
            sa.Enum(
                "good",
                "needs_repair",
                "needs_replacing",
                name="bincondition",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("stored", "out", name="binstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("moved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sort_number", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "condition IN ('good', 'needs_repair', 'needs_replacing')",
            name=op.f("ck_storage_bins_condition"),
        ),
        sa.CheckConstraint("status IN ('stored', 'out')", name=op.f("ck_storage_bins_status")),
        sa.ForeignKeyConstraint(
            ["company_id", "property_id"],
            ["properties.company_id", "properties.id"],
            name=op.f("fk_storage_bins_company_id_property_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_storage_bins_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_storage_bins")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_storage_bins_company_id_id")),
        sa.UniqueConstraint(
            "property_id", "number", name=op.f("uq_storage_bins_property_id_number")
        ),
    )
    op.create_index(
        op.f("ix_storage_bins_company_id_sort_number_id"),
        "storage_bins",
        ["company_id", "sort_number", "id"],
        unique=False,
    )
    op.create_table(
        "bin_movements",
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
        sa.Column("bin_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("stored", "out", name="binstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "condition",
            sa.Enum(
                "good",
                "needs_repair",
                "needs_replacing",
                name="bincondition",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "job_change",
            sa.Enum(
                "moved", "reassigned", "cancelled", name="jobchange", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.CheckConstraint(
            "condition IN ('good', 'needs_repair', 'needs_replacing')",
            name=op.f("ck_bin_movements_condition"),
        ),
        sa.CheckConstraint(
            "job_change IN ('moved', 'reassigned', 'cancelled')",
            name=op.f("ck_bin_movements_job_change"),
        ),
        sa.CheckConstraint("status IN ('stored', 'out')", name=op.f("ck_bin_movements_status")),
        sa.ForeignKeyConstraint(
            ["company_id", "bin_id"],
            ["storage_bins.company_id", "storage_bins.id"],
            name=op.f("fk_bin_movements_company_id_bin_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "job_id"],
            ["jobs.company_id", "jobs.id"],
            name=op.f("fk_bin_movements_company_id_job_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_bin_movements_company_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_bin_movements_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bin_movements")),
    )
    op.create_index(op.f("ix_bin_movements_bin_id"), "bin_movements", ["bin_id"], unique=False)
    op.create_index(op.f("ix_bin_movements_job_id"), "bin_movements", ["job_id"], unique=False)
    scope_table_to_company("storage_bins")
    scope_table_to_company("bin_movements", privileges="SELECT, INSERT")
    copy_installation_bins()
    op.drop_column("installations", "storage_bin")
