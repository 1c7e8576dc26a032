"""Index the remaining lists and references"""

import sqlalchemy as sa
from alembic import op

revision = "0024"
down_revision = "0023"


def upgrade() -> None:
    op.create_index(
        op.f("ix_designs_company_id_saved_at_id"),
        "designs",
        ["company_id", "saved_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_estimates_project_id"), "estimates", ["project_id"], unique=False)
    op.create_index(
        op.f("ix_estimates_superseded_by_estimate_id"),
        "estimates",
        ["superseded_by_estimate_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_estimates_supersedes_estimate_id"),
        "estimates",
        ["supersedes_estimate_id"],
        unique=False,
    )
    op.create_index("ix_invoices_all_by_estimate_id", "invoices", ["estimate_id"], unique=False)
    op.create_index(op.f("ix_invoices_project_id"), "invoices", ["project_id"], unique=False)
    op.create_index(
        "ix_invoices_unpaid",
        "invoices",
        ["company_id", "number"],
        unique=False,
        postgresql_where=sa.text("status IN ('sent', 'partial')"),
    )
    op.add_column(
        "jobs",
        sa.Column(
            "sort_time",
            sa.DateTime(timezone=True),
            sa.Computed("coalesce(start, '9999-01-01 00:00+00')", persisted=True),
            nullable=False,
        ),
    )
    op.add_column(
        "jobs",
        sa.Column(
            "sort_deadline",
            sa.Date(),
            sa.Computed("coalesce(latest_date, '9999-12-31')", persisted=True),
            nullable=False,
        ),
    )
    op.drop_index(op.f("ix_jobs_crew_id"), table_name="jobs")
    op.create_index(op.f("ix_jobs_company_id_end"), "jobs", ["company_id", "end"], unique=False)
    op.create_index(
        op.f("ix_jobs_company_id_sort_time_created_at_id"),
        "jobs",
        ["company_id", "sort_time", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_jobs_crew_id_start"), "jobs", ["crew_id", "start"], unique=False)
    op.create_index(
        "ix_jobs_in_progress",
        "jobs",
        ["company_id"],
        unique=False,
        postgresql_where=sa.text("status = 'in_progress'"),
    )
    op.create_index(op.f("ix_jobs_project_id"), "jobs", ["project_id"], unique=False)
    op.create_index(
        "ix_jobs_unscheduled",
        "jobs",
        ["company_id", "sort_deadline", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("start IS NULL AND status = 'scheduled'"),
    )
    op.create_index(
        op.f("ix_measurements_company_id_created_at_id"),
        "measurements",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_measurements_photo_id"), "measurements", ["photo_id"], unique=False)
    op.create_index(
        op.f("ix_properties_company_id_created_at_id"),
        "properties",
        ["company_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_properties_cover_photo_id"), "properties", ["cover_photo_id"], unique=False
    )
    op.create_index(op.f("ix_properties_mockup_id"), "properties", ["mockup_id"], unique=False)
    op.create_index(
        "ix_threads_unread",
        "threads",
        ["company_id", "last_message_at", "id"],
        unique=False,
        postgresql_where=sa.text("office_unread_count > 0"),
    )
    op.create_index(
        "ix_time_entries_reviewable",
        "time_entries",
        ["company_id", "clock_in", "id"],
        unique=False,
        postgresql_where=sa.text("needs_review OR clock_out IS NULL"),
    )
