"""The season of estimates, jobs and invoices."""

import pytest

from eavelight.core.season import get_sales_season
from tests.support.records import (
    create_approved_estimate,
    create_estimate,
    create_invoice,
)
from tests.support.schedule import MONDAY, TIME_ZONE, create_job, create_window
from tests.support.seasons import SEASON


def test_estimate_defaults_to_leased_lights_in_the_sales_season(admin):
    estimate = create_estimate(admin)

    assert estimate["season"] == get_sales_season(TIME_ZONE)
    assert estimate["ownership"] == "leased"


def test_jobs_and_invoice_take_the_season_of_their_estimate(company, admin):
    estimate = create_approved_estimate(company, season=2040)

    invoice = admin.post(f"/estimates/{estimate['id']}/invoice")

    assert invoice["season"] == 2040
    assert [job["season"] for job in admin.list("/jobs")] == [2040, 2040]


def test_change_keeps_the_season_and_ownership_of_its_original(company, admin):
    original = create_approved_estimate(company, season=2040, ownership="sold")

    change = create_estimate(
        admin, clientId=original["clientId"], supersedesEstimateId=original["id"], season=2041
    )

    assert (change["season"], change["ownership"]) == (2040, "sold")


@pytest.mark.parametrize(
    ("job_type", "day", "expected_season"),
    [
        ("install", "2030-11-10", 2030),
        ("takedown", "2030-12-28", 2030),
        ("takedown", "2031-01-10", 2030),
        ("takedown", "2031-04-10", 2030),
        ("service", "2031-01-02", 2030),
        ("install", "2031-04-10", 2031),
    ],
)
def test_job_without_estimate_takes_the_season_of_its_date(admin, job_type, day, expected_season):
    assert create_job(admin, type=job_type, **create_window(day))["season"] == expected_season


def test_moving_a_job_without_estimate_changes_its_season(admin):
    job = create_job(admin, type="install", **create_window("2030-11-10"))

    assert admin.patch(f"/jobs/{job['id']}", create_window("2031-11-10"))["season"] == 2031


def test_moving_a_sold_job_keeps_its_season(company, admin):
    job = create_approved_estimate(company, season=2040)["jobs"][0]

    assert admin.patch(f"/jobs/{job['id']}", create_window("2031-11-10"))["season"] == 2040


def test_signing_for_another_season_on_the_same_lead_creates_new_jobs(company):
    first = create_approved_estimate(company, season=2040)
    lead = {"clientId": first["clientId"], "opportunityId": first["opportunityId"]}

    create_approved_estimate(company, season=2041, **lead)

    jobs = company.admin.list("/jobs", clientId=first["clientId"])
    assert sorted(job["season"] for job in jobs) == [2040, 2040, 2041, 2041]


def test_invoice_takes_the_season_of_its_job(admin):
    job = create_job(admin, type="takedown", **create_window("2031-01-10"))

    assert create_invoice(admin, clientId=job["clientId"], jobId=job["id"])["season"] == 2030


def test_estimate_list_filters_by_season(admin):
    expected = create_estimate(admin, season=2040)
    create_estimate(admin, season=2041)

    assert [item["id"] for item in admin.list("/estimates", season=2040)] == [expected["id"]]


def test_unscheduled_list_leaves_out_a_later_season(company, admin):
    create_approved_estimate(company, season=SEASON)
    create_approved_estimate(company, season=SEASON + 1)

    assert {job["season"] for job in admin.list("/schedule/unscheduled")} == {SEASON}


def test_unscheduled_jobs_of_a_later_season_have_their_own_list(company, admin):
    create_approved_estimate(company, season=SEASON)
    create_approved_estimate(company, season=SEASON + 1)

    jobs = admin.list("/schedule/unscheduled", laterSeason=True)

    assert {job["season"] for job in jobs} == {SEASON + 1}


def test_dashboard_does_not_count_a_later_season_as_unscheduled(company, admin):
    create_approved_estimate(company, season=SEASON + 1)

    assert admin.get("/dashboard")["unscheduledJobCount"] == 0


def test_calendar_does_not_count_a_later_season_as_unscheduled(company, admin):
    create_approved_estimate(company, season=SEASON + 1)

    assert admin.get("/schedule", fromDate=MONDAY, toDate=MONDAY)["unscheduledCount"] == 0
