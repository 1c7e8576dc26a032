"""Add designs"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from eavelight.core.row_security import scope_table_to_company

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "renders",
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
        sa.Column("scene", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "timing", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "ready", "failed", name="taskstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("code", sa.Text(), nullable=True),
        sa.Column("message", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "status IN ('pending', 'ready', 'failed')", name=op.f("ck_renders_status")
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "photo_id"],
            ["media.company_id", "media.id"],
            name=op.f("fk_renders_company_id_photo_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_renders_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_renders")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_renders_company_id_id")),
    )
    op.create_index(op.f("ix_renders_photo_id"), "renders", ["photo_id"], unique=False)
    op.create_table(
        "roofline_searches",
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
            "segment", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "ready", "failed", name="taskstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("code", sa.Text(), nullable=True),
        sa.Column("message", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "status IN ('pending', 'ready', 'failed')", name=op.f("ck_roofline_searches_status")
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "photo_id"],
            ["media.company_id", "media.id"],
            name=op.f("fk_roofline_searches_company_id_photo_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_roofline_searches_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_roofline_searches")),
    )
    op.create_index(
        op.f("ix_roofline_searches_photo_id"), "roofline_searches", ["photo_id"], unique=False
    )
    op.create_table(
        "designs",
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
        sa.Column("render_id", sa.Uuid(), nullable=False),
        sa.Column("lines_confirmed", sa.Boolean(), nullable=False),
        sa.Column("video_id", sa.Uuid(), nullable=True),
        sa.Column("saved_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "property_id"],
            ["properties.company_id", "properties.id"],
            name=op.f("fk_designs_company_id_property_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "render_id"],
            ["renders.company_id", "renders.id"],
            name=op.f("fk_designs_company_id_render_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "video_id"],
            ["media.company_id", "media.id"],
            name=op.f("fk_designs_company_id_video_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_designs_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_designs")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_designs_company_id_id")),
    )
    op.create_index(op.f("ix_designs_property_id"), "designs", ["property_id"], unique=False)
    op.create_index(op.f("ix_designs_render_id"), "designs", ["render_id"], unique=False)
    op.create_table(
        "estimate_designs",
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
        sa.Column("estimate_id", sa.Uuid(), nullable=False),
        sa.Column("design_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "design_id"],
            ["designs.company_id", "designs.id"],
            name=op.f("fk_estimate_designs_company_id_design_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "estimate_id"],
            ["estimates.company_id", "estimates.id"],
            name=op.f("fk_estimate_designs_company_id_estimate_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_estimate_designs_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_estimate_designs")),
        sa.UniqueConstraint(
            "estimate_id", "design_id", name=op.f("uq_estimate_designs_estimate_id_design_id")
        ),
    )
    op.create_index(
        op.f("ix_estimate_designs_design_id"), "estimate_designs", ["design_id"], unique=False
    )
    op.add_column("properties", sa.Column("mockup_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_properties_company_id_mockup_id"),
        "properties",
        "media",
        ["company_id", "mockup_id"],
        ["company_id", "id"],
    )
    for table in ("renders", "roofline_searches", "designs", "estimate_designs"):
        scope_table_to_company(table)
