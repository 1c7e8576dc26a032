"""Add seasons"""

import sqlalchemy as sa
from alembic import op

revision = "0019"
down_revision = "0018"

# An opportunity's estimates share one season: the year of the first, or its install's if later.
BACKFILL_ESTIMATES = """
WITH sales AS (
    SELECT opportunity_id, min(extract(year FROM e.created_at AT TIME ZONE c.time_zone)) AS season
    FROM estimates e JOIN companies c ON c.id = e.company_id
    GROUP BY opportunity_id
), installs AS (
    SELECT opportunity_id,
        min(extract(year FROM j.start AT TIME ZONE c.time_zone - interval '2 months')) AS season
    FROM jobs j JOIN companies c ON c.id = j.company_id
    WHERE j.type = 'install' AND j.status <> 'cancelled'
    GROUP BY opportunity_id
)
UPDATE estimates SET season = greatest(sales.season, installs.season)
FROM sales LEFT JOIN installs USING (opportunity_id)
WHERE sales.opportunity_id = estimates.opportunity_id
"""

BACKFILL_JOBS = """
UPDATE jobs SET season = coalesce(
    (SELECT min(season) FROM estimates WHERE opportunity_id = jobs.opportunity_id),
    extract(year FROM coalesce(jobs.start, jobs.created_at) AT TIME ZONE c.time_zone
        - CASE jobs.type WHEN 'takedown' THEN interval '6 months' ELSE interval '2 months' END)
)
FROM companies c
WHERE c.id = jobs.company_id
"""

BACKFILL_INVOICES = """
UPDATE invoices SET season = coalesce(
    (SELECT season FROM estimates WHERE id = invoices.estimate_id),
    (SELECT season FROM jobs WHERE id = invoices.job_id),
    extract(year FROM invoices.created_at AT TIME ZONE c.time_zone - interval '2 months')
)
FROM companies c
WHERE c.id = invoices.company_id
"""


def upgrade() -> None:
    backfills = {
        "estimates": BACKFILL_ESTIMATES,
        "jobs": BACKFILL_JOBS,
        "invoices": BACKFILL_INVOICES,
    }
    current_season = sa.text("extract(year FROM now() - interval '2 months')")
    for table, backfill in backfills.items():
        op.add_column(table, sa.Column("season", sa.Integer()))
        op.execute(backfill)
        op.alter_column(table, "season", nullable=False, server_default=current_season)
        op.create_index(op.f(f"ix_{table}_company_id_season"), table, ["company_id", "season"])

    op.add_column(
        "estimates", sa.Column("ownership", sa.String(32), nullable=False, server_default="leased")
    )
    op.create_check_constraint(
        op.f("ck_estimates_ownership"), "estimates", "ownership IN ('leased', 'sold')"
    )
    op.add_column("estimates", sa.Column("discount_deadline", sa.Date()))
    op.add_column("products", sa.Column("renewal_price", sa.BigInteger()))
    op.add_column("properties", sa.Column("last_season_price", sa.BigInteger()))
