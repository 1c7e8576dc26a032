"""Add messages and notifications"""

import sqlalchemy as sa
from alembic import op

from eavelight.core.models import CURRENT_COMPANY_ID_SQL
from eavelight.core.row_security import scope_table_to_company

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "company_id", sa.Uuid(), server_default=sa.text(CURRENT_COMPANY_ID_SQL), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("is_from_client", sa.Boolean(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "kind IN ('chat', 'change_request', 'problem_report')", name=op.f("ck_messages_kind")
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "client_id"],
            ["clients.company_id", "clients.id"],
            name=op.f("fk_messages_company_id_client_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "sender_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_messages_company_id_sender_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_messages_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("company_id", "id", name=op.f("uq_messages_company_id_id")),
    )
    op.create_index(
        op.f("ix_messages_client_id_created_at_id"), "messages", ["client_id", "created_at", "id"]
    )
    op.create_index(op.f("ix_messages_sender_id"), "messages", ["sender_id"])
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "company_id", sa.Uuid(), server_default=sa.text(CURRENT_COMPANY_ID_SQL), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "client_id"],
            ["clients.company_id", "clients.id"],
            name=op.f("fk_notifications_company_id_client_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_notifications_company_id_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_notifications_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_client_id"), "notifications", ["client_id"])
    op.create_index(
        op.f("ix_notifications_user_id"),
        "notifications",
        ["user_id"],
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
    )
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "company_id", sa.Uuid(), server_default=sa.text(CURRENT_COMPANY_ID_SQL), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_id", sa.Uuid(), nullable=True),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("office_unread_count", sa.Integer(), nullable=False),
        sa.Column("client_unread_count", sa.Integer(), nullable=False),
        sa.Column("mail_queued_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "client_id"],
            ["clients.company_id", "clients.id"],
            name=op.f("fk_threads_company_id_client_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "last_message_id"],
            ["messages.company_id", "messages.id"],
            name=op.f("fk_threads_company_id_last_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_threads_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint("client_id", name=op.f("uq_threads_client_id")),
    )
    op.create_index(
        op.f("ix_threads_company_id_last_message_at_id"),
        "threads",
        ["company_id", "last_message_at", "id"],
    )
    op.create_index(op.f("ix_threads_last_message_id"), "threads", ["last_message_id"])
    op.create_table(
        "message_attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "company_id", sa.Uuid(), server_default=sa.text(CURRENT_COMPANY_ID_SQL), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column("estimate_id", sa.Uuid(), nullable=True),
        sa.Column("invoice_id", sa.Uuid(), nullable=True),
        sa.Column("review_url", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "type IN ('photo', 'video', 'estimate', 'payment_request', 'review_link')",
            name=op.f("ck_message_attachments_type"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "estimate_id"],
            ["estimates.company_id", "estimates.id"],
            name=op.f("fk_message_attachments_company_id_estimate_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "invoice_id"],
            ["invoices.company_id", "invoices.id"],
            name=op.f("fk_message_attachments_company_id_invoice_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "media_id"],
            ["media.company_id", "media.id"],
            name=op.f("fk_message_attachments_company_id_media_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "message_id"],
            ["messages.company_id", "messages.id"],
            name=op.f("fk_message_attachments_company_id_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_message_attachments_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message_attachments")),
    )
    op.create_index(
        op.f("ix_message_attachments_estimate_id"), "message_attachments", ["estimate_id"]
    )
    op.create_index(
        op.f("ix_message_attachments_invoice_id"), "message_attachments", ["invoice_id"]
    )
    op.create_index(op.f("ix_message_attachments_media_id"), "message_attachments", ["media_id"])
    op.create_index(
        op.f("ix_message_attachments_message_id"), "message_attachments", ["message_id"]
    )
    op.add_column("outbox_tasks", sa.Column("requested_by", sa.Uuid(), nullable=True))
    for table in ("messages", "message_attachments", "threads", "notifications"):
        scope_table_to_company(table)
