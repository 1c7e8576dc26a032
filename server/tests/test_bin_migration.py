"""Upgrades a database whose installation records still hold a bin as text."""

import pytest
from sqlalchemy import text

from tests.support.migrations import open_legacy_database

LONG_TEXT = "Two grey totes in the loft above the office,\nbehind the wreath boxes"


def insert_installation(rows, storage_bin, finished_jobs=()):
    property_id = rows.insert("properties")
    user_id = rows.insert("users", role="crew", client_id=None, email=f"{property_id}@example.com")
    rows.insert(
        "installations",
        property_id=property_id,
        storage_bin=storage_bin,
        updated_at="2025-10-01T12:00Z",
        updated_by_id=user_id,
    )
    for job_type, day in finished_jobs:
        rows.insert_job(job_type, day, property_id=property_id, status="done")
    return property_id


def insert_cases(rows):
    install, takedown = ("install", "2025-11-10"), ("takedown", "2026-01-10")
    return {
        "blank": insert_installation(rows, ""),
        "installed": insert_installation(rows, "B-12", [install]),
        "taken down": insert_installation(rows, "B-12", [install, takedown]),
        "long": insert_installation(rows, LONG_TEXT),
    }


@pytest.fixture(scope="module")
def bins(settings):
    """The migrated bin of each case, or None."""
    with open_legacy_database(settings, "0017", "0018", insert_cases) as (connection, property_ids):
        rows = {row.property_id: row for row in connection.execute(text("TABLE storage_bins"))}
    return {name: rows.get(property_id) for name, property_id in property_ids.items()}


def test_blank_text_makes_no_bin(bins):
    assert bins["blank"] is None


@pytest.mark.parametrize(("case", "status"), [("installed", "out"), ("taken down", "stored")])
def test_status_follows_the_last_finished_job(bins, case, status):
    assert (bins[case].number, bins[case].status) == ("B-12", status)


def test_long_text_is_kept_whole(bins):
    assert bins["long"].contents == LONG_TEXT
