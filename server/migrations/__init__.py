"""Alembic environment and revisions. The wheel ships them for `eavelight migrate`."""
