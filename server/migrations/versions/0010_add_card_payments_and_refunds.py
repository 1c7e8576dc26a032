"""Add card payments and refunds"""

import sqlalchemy as sa
from alembic import op

from eavelight.core.row_security import scope_table_to_company

revision = "0010"
down_revision = "0009"


def replace_check(table: str, name: str, condition: str) -> None:
    op.drop_constraint(op.f(f"ck_{table}_{name}"), table)
    op.create_check_constraint(op.f(f"ck_{table}_{name}"), table, condition)


def upgrade() -> None:
    op.create_table(
        "card_accounts",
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
        sa.Column("provider_ref", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "not_connected",
                "incomplete",
                "ready",
                name="accountstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "status IN ('not_connected', 'incomplete', 'ready')",
            name=op.f("ck_card_accounts_status"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_card_accounts_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_card_accounts")),
        sa.UniqueConstraint("company_id", name=op.f("uq_card_accounts_company_id")),
        sa.UniqueConstraint("provider_ref", name=op.f("uq_card_accounts_provider_ref")),
    )
    op.create_table(
        "checkouts",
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
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("invoice_balance", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "processing",
                "succeeded",
                "closed",
                name="checkoutstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("account_ref", sa.Text(), nullable=False),
        sa.Column("provider_ref", sa.Text(), nullable=False),
        sa.Column("payment_ref", sa.Text(), nullable=True),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status IN ('open', 'processing', 'succeeded', 'closed')",
            name=op.f("ck_checkouts_status"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "invoice_id"],
            ["invoices.company_id", "invoices.id"],
            name=op.f("fk_checkouts_company_id_invoice_id"),
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_checkouts_company_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checkouts")),
        sa.UniqueConstraint("payment_ref", name=op.f("uq_checkouts_payment_ref")),
        sa.UniqueConstraint("provider_ref", name=op.f("uq_checkouts_provider_ref")),
    )
    op.create_index(
        op.f("ix_checkouts_created_at"),
        "checkouts",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status IN ('open', 'processing')"),
    )
    op.create_index(op.f("ix_checkouts_invoice_id"), "checkouts", ["invoice_id"], unique=False)
    op.add_column(
        "invoices", sa.Column("credited", sa.BigInteger(), server_default="0", nullable=False)
    )
    op.create_index(
        "ix_invoices_overpaid",
        "invoices",
        ["company_id"],
        unique=False,
        postgresql_where=sa.text("paid + credited > total OR status = 'void'"),
    )
    op.add_column(
        "payments", sa.Column("credit", sa.BigInteger(), server_default="0", nullable=False)
    )
    op.add_column("payments", sa.Column("card_label", sa.Text(), nullable=True))
    op.add_column("payments", sa.Column("provider_ref", sa.Text(), nullable=True))
    op.add_column("payments", sa.Column("refunds_payment_id", sa.Uuid(), nullable=True))
    op.create_index(
        op.f("ix_payments_refunds_payment_id"), "payments", ["refunds_payment_id"], unique=False
    )
    op.create_unique_constraint(op.f("uq_payments_provider_ref"), "payments", ["provider_ref"])
    op.create_foreign_key(
        op.f("fk_payments_company_id_refunds_payment_id"),
        "payments",
        "payments",
        ["company_id", "refunds_payment_id"],
        ["company_id", "id"],
    )
    replace_check("payments", "kind", "kind IN ('payment', 'reversal', 'refund', 'failed_refund')")
    replace_check(
        "payments", "amount", "amount <> 0 AND (amount < 0) = (kind IN ('reversal', 'refund'))"
    )
    for table in ("card_accounts", "checkouts"):
        scope_table_to_company(table, privileges="SELECT, INSERT, UPDATE")
