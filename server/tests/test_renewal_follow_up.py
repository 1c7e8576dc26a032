"""The early-booking deadline and reminders."""

import pytest
from sqlalchemy import update

from eavelight.estimates.discount_deadline import remove_expired_discounts
from eavelight.estimates.models import Estimate
from tests.support.api import run_concurrently
from tests.support.fieldwork import mark_done
from tests.support.inventory import Stockroom
from tests.support.records import create_item, send_approval, send_estimate
from tests.support.seasons import SEASON, get_day, renew_all, sign_home

FULL_TOTAL = 51_360
DISCOUNTED_TOTAL = 46_224


@pytest.fixture
def renewal(company, admin):
    sign_home(company)
    return renew_all(admin, discountPct=10, discountDeadline=get_day(0))


@pytest.fixture
def portal(company, renewal):
    return send_estimate(company, renewal)


def pass_deadline(company):
    with company.runtime.begin(company.id) as session:
        statement = update(Estimate).where(Estimate.discount_deadline.is_not(None))
        session.execute(statement.values(discount_deadline=get_day(-1)))


def send_reminders(api):
    return api.post("/renewals/reminders", {"season": SEASON})["reminderCount"]


def test_signing_on_the_last_day_earns_the_discount(renewal, portal):
    assert send_approval(portal, renewal).json()["total"] == DISCOUNTED_TOTAL


def test_signing_a_page_opened_before_the_deadline_is_refused_after_it(company, renewal, portal):
    pass_deadline(company)

    response = send_approval(portal, renewal)

    assert response.status_code == 409
    assert "discount has ended" in response.json()["message"]


def test_client_signs_at_the_full_price_after_the_deadline(company, renewal, portal):
    pass_deadline(company)

    proposal = portal.get(f"/portal/estimates/{renewal['id']}")

    assert proposal["total"] == FULL_TOTAL
    assert send_approval(portal, proposal).json()["total"] == FULL_TOTAL


def test_signed_discount_outlasts_the_deadline(company, admin, renewal, portal):
    send_approval(portal, renewal)
    pass_deadline(company)
    remove_expired_discounts(company.runtime)

    assert admin.post(f"/estimates/{renewal['id']}/invoice")["total"] == DISCOUNTED_TOTAL


def test_sweep_reprices_an_unopened_proposal_and_its_opportunity(company, admin, renewal):
    pass_deadline(company)

    remove_expired_discounts(company.runtime)

    assert admin.get(f"/opportunities/{renewal['opportunityId']}")["value"] == FULL_TOTAL


def test_discount_granted_after_the_deadline_stays(company, admin, renewal, portal):
    pass_deadline(company)
    remove_expired_discounts(company.runtime)

    admin.patch(f"/estimates/{renewal['id']}", {"discountPct": 10})

    assert portal.get(f"/portal/estimates/{renewal['id']}")["total"] == DISCOUNTED_TOTAL


def test_reminder_names_the_discount(admin, renewal, mailer):
    send_reminders(admin)

    mail = mailer.list_mail(renewal["client"]["email"])[0]

    assert mail.subject == f"Reminder: Your {SEASON} lights with Sample Lighting"
    assert "$48.00 early-booking discount" in mail.text


def test_reminder_after_the_deadline_gives_the_full_price(company, admin, renewal, mailer):
    pass_deadline(company)

    send_reminders(admin)

    assert "Your total:\n\n$513.60" in mailer.list_mail(renewal["client"]["email"])[0].text


def test_concurrent_reminders_email_once(admin, renewal):
    assert sorted(run_concurrently(3, lambda: send_reminders(admin))) == [0, 0, 1]


def test_client_who_signed_is_not_reminded(admin, renewal, portal):
    send_approval(portal, renewal)

    assert send_reminders(admin) == 0


def test_inactive_client_is_not_reminded(admin, renewal):
    admin.patch(f"/clients/{renewal['clientId']}", {"status": "inactive"})

    assert admin.get("/renewals/reminders", season=SEASON) == {"reminderCount": 0}


def test_renewed_lights_add_no_stock_demand(company, admin):
    line = create_item(inventoryItemId=Stockroom(admin).item_id)
    for job in sign_home(company, items=[line])["jobs"]:
        mark_done(admin, job)
    renewal = renew_all(admin)

    send_approval(send_estimate(company, renewal), renewal).raise_for_status()

    assert admin.list("/inventory/demand") == []


def test_extra_that_is_first_chosen_in_a_renewal_adds_stock_demand(company, admin):
    extra = create_item(qty=2, optional=True, inventoryItemId=Stockroom(admin).item_id)
    sign_home(company, items=[create_item(), extra])
    renewal = renew_all(admin)

    send_approval(send_estimate(company, renewal), renewal, selectedItemIndexes=[1])

    assert [demand["neededQty"] for demand in admin.list("/inventory/demand")] == [2]
