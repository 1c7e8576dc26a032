"""Add inventory"""

import sqlalchemy as sa
from alembic import op

from eavelight.core.row_security import scope_table_to_company

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_table(
        "inventory_items",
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
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sku", sa.Text(), nullable=True),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("low_stock_qty", sa.Integer(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_inventory_items_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inventory_items")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_inventory_items_company_id_id")),
    )
    op.create_index(
        op.f("ix_inventory_items_company_id_search_text_id"),
        "inventory_items",
        ["company_id", "search_text", "id"],
        unique=False,
    )
    op.create_table(
        "inventory_locations",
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
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("warehouse", "truck", name="locationkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "kind IN ('warehouse', 'truck')", name=op.f("ck_inventory_locations_kind")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_inventory_locations_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inventory_locations")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_inventory_locations_company_id_id")),
    )
    op.create_table(
        "inventory_stock",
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
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("qty", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("qty >= 0", name=op.f("ck_inventory_stock_qty")),
        sa.ForeignKeyConstraint(
            ["company_id", "item_id"],
            ["inventory_items.company_id", "inventory_items.id"],
            name=op.f("fk_inventory_stock_company_id_item_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "location_id"],
            ["inventory_locations.company_id", "inventory_locations.id"],
            name=op.f("fk_inventory_stock_company_id_location_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_inventory_stock_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inventory_stock")),
        sa.UniqueConstraint(
            "item_id", "location_id", name=op.f("uq_inventory_stock_item_id_location_id")
        ),
    )
    op.create_index(
        op.f("ix_inventory_stock_location_id"), "inventory_stock", ["location_id"], unique=False
    )
    op.create_table(
        "inventory_movements",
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
        sa.Column(
            "kind",
            sa.Enum(
                "receipt",
                "transfer",
                "usage",
                "adjustment",
                name="movementkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("from_location_id", sa.Uuid(), nullable=True),
        sa.Column("to_location_id", sa.Uuid(), nullable=True),
        sa.Column("qty", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("shortfall_qty", sa.Integer(), nullable=False),
        sa.Column("is_job_changed", sa.Boolean(), nullable=False),
        sa.Column("needs_review", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "kind IN ('receipt', 'transfer', 'usage', 'adjustment')",
            name=op.f("ck_inventory_movements_kind"),
        ),
        sa.CheckConstraint(
            "qty >= 0 AND shortfall_qty >= 0", name=op.f("ck_inventory_movements_qty")
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "from_location_id"],
            ["inventory_locations.company_id", "inventory_locations.id"],
            name=op.f("fk_inventory_movements_company_id_from_location_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "item_id"],
            ["inventory_items.company_id", "inventory_items.id"],
            name=op.f("fk_inventory_movements_company_id_item_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "job_id"],
            ["jobs.company_id", "jobs.id"],
            name=op.f("fk_inventory_movements_company_id_job_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "to_location_id"],
            ["inventory_locations.company_id", "inventory_locations.id"],
            name=op.f("fk_inventory_movements_company_id_to_location_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_inventory_movements_company_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_inventory_movements_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inventory_movements")),
    )
    op.create_index(
        op.f("ix_inventory_movements_company_id"),
        "inventory_movements",
        ["company_id"],
        unique=False,
        postgresql_where=sa.text("needs_review"),
    )
    op.create_index(
        op.f("ix_inventory_movements_company_id_at_id"),
        "inventory_movements",
        ["company_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inventory_movements_item_id_at_id"),
        "inventory_movements",
        ["item_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inventory_movements_job_id"), "inventory_movements", ["job_id"], unique=False
    )
    op.add_column("products", sa.Column("inventory_item_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_products_company_id_inventory_item_id"),
        "products",
        "inventory_items",
        ["company_id", "inventory_item_id"],
        ["company_id", "id"],
    )
    scope_table_to_company("inventory_items", privileges="SELECT, INSERT, UPDATE")
    scope_table_to_company("inventory_locations", privileges="SELECT, INSERT, UPDATE")
    scope_table_to_company("inventory_stock", privileges="SELECT, INSERT, UPDATE")
    scope_table_to_company(
        "inventory_movements", privileges="SELECT, INSERT, UPDATE (needs_review)"
    )
