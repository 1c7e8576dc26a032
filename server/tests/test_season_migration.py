"""Upgrades a database that holds rows from before seasons existed."""

import pytest
from sqlalchemy import text

from tests.support.migrations import open_legacy_database

PREVIOUS_REVISION = "0018"
SEASON_REVISION = "0019"


def insert_cases(rows):
    sale_id = rows.insert_opportunity()
    early_sale_id = rows.insert_opportunity()
    estimate_id = rows.insert_estimate(sale_id)
    takedown_id = rows.insert_job("takedown", "2026-04-10")
    rows.insert_job("install", "2026-11-10", opportunity_id=early_sale_id)
    summer, january = {"created_at": "2026-07-01T12:00Z"}, {"created_at": "2026-01-15T12:00Z"}
    return {
        "autumn estimate": estimate_id,
        "january change": rows.insert_estimate(sale_id, **january),
        "january estimate": rows.insert_estimate(**january),
        "new year's eve estimate": rows.insert_estimate(created_at="2026-01-01T03:00Z"),
        "estimate installed next year": rows.insert_estimate(early_sale_id),
        "unscheduled sold job": rows.insert_job("install", None, opportunity_id=sale_id, **summer),
        "january takedown": rows.insert_job("takedown", "2026-01-10"),
        "april takedown": takedown_id,
        "april install": rows.insert_job("install", "2026-04-10"),
        "estimate invoice": rows.insert_document("invoices", estimate_id=estimate_id, **summer),
        "job invoice": rows.insert_document("invoices", job_id=takedown_id, **summer),
        "january invoice": rows.insert_document("invoices", **january),
        "summer invoice": rows.insert_document("invoices", **summer),
    }


@pytest.fixture(scope="module")
def seasons(settings):
    """The backfilled season of each case."""
    database = open_legacy_database(settings, PREVIOUS_REVISION, SEASON_REVISION, insert_cases)
    with database as (connection, row_ids):
        season_by_id = {
            row.id: row.season
            for table in ("estimates", "jobs", "invoices")
            for row in connection.execute(text(f"SELECT id, season FROM {table}"))
        }
    return {name: season_by_id[row_id] for name, row_id in row_ids.items()}


@pytest.mark.parametrize(
    ("case", "expected_season"),
    [
        ("autumn estimate", 2025),
        ("january change", 2025),
        ("january estimate", 2026),
        ("new year's eve estimate", 2025),
        ("estimate installed next year", 2026),
        ("unscheduled sold job", 2025),
        ("january takedown", 2025),
        ("april takedown", 2025),
        ("april install", 2026),
        ("estimate invoice", 2025),
        ("job invoice", 2025),
        ("january invoice", 2025),
        ("summer invoice", 2026),
    ],
)
def test_migration_backfills_season(seasons, case, expected_season):
    assert seasons[case] == expected_season
