"""Add lighting defaults"""

import json

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0016"
down_revision = "0015"

INITIAL_VALUE = {
    "c9": {"spacing_inches": 12, "watts": 0.8},
    "c7": {"spacing_inches": 12, "watts": 0.6},
    "mini": {"spacing_inches": 4, "watts": 0.07},
    "icicle": {"spacing_inches": 6, "watts": 0.35},
    "permanent": {"spacing_inches": 9, "watts": 0.6},
    "max_bulbs_per_feed": 200,
    "max_connected_mini_watts": 210,
    "max_circuit_watts": 1440,
    "extra_cord_pct": 10,
}


def upgrade() -> None:
    op.add_column(
        "companies",
        sa.Column(
            "lighting_defaults",
            postgresql.JSONB(),
            nullable=False,
            server_default=json.dumps(INITIAL_VALUE),
        ),
    )
    op.alter_column("companies", "lighting_defaults", server_default=None)
