"""Signed changes between seasonal and permanent lighting."""

from tests.support.records import create_approved_estimate, create_item
from tests.support.seasons import preview_renewals, sign_change, sign_home


def list_job_statuses(api):
    return sorted((job["type"], job["status"]) for job in api.list("/jobs"))


def test_change_to_permanent_cancels_the_takedown(company, admin):
    sign_change(company, sign_home(company), "permanent")

    assert list_job_statuses(admin) == [("install", "scheduled"), ("takedown", "cancelled")]


def test_change_to_permanent_is_not_renewed(company, admin):
    sign_change(company, sign_home(company), "permanent")

    assert preview_renewals(admin)["offers"] == []


def test_change_to_permanent_keeps_the_takedown_of_another_signed_estimate(company, admin):
    original = sign_home(company)
    create_approved_estimate(
        company,
        **{name: original[name] for name in ("clientId", "propertyId", "opportunityId", "season")},
    )

    sign_change(company, original, "permanent")

    assert list_job_statuses(admin) == [("install", "scheduled"), ("takedown", "scheduled")]


def test_change_to_seasonal_creates_a_takedown(company, admin):
    original = sign_home(company, items=[create_item(lightType="permanent")])

    sign_change(company, original, "c9")

    assert list_job_statuses(admin) == [("install", "scheduled"), ("takedown", "scheduled")]


def test_change_back_to_seasonal_is_renewed(company, admin):
    permanent_change = sign_change(company, sign_home(company), "permanent")

    sign_change(company, permanent_change, "c9")

    assert len(preview_renewals(admin)["offers"]) == 1
