from datetime import timedelta

import pytest

from eavelight.core.clock import get_today
from tests.support.api import run_concurrently
from tests.support.records import (
    create_approved_estimate,
    create_client,
    create_estimate,
    create_invoice,
    create_item,
    record_payment,
)


def send_invoice(api, invoice):
    api.post(f"/invoices/{invoice['id']}/send")
    return api.get(f"/invoices/{invoice['id']}")


def test_twenty_simultaneous_invoices_get_consecutive_numbers(admin):
    client_id = create_client(admin)["id"]

    invoices = run_concurrently(20, lambda: create_invoice(admin, clientId=client_id))

    assert sorted(invoice["number"] for invoice in invoices) == list(range(1, 21))


def test_each_company_has_its_own_numbers(admin, other_company):
    create_invoice(admin)

    assert create_invoice(other_company.admin)["number"] == 1


def test_deposit_invoice_bills_the_full_total_with_the_deposit_due_now(company, admin):
    invoice = admin.post(f"/estimates/{create_approved_estimate(company)['id']}/invoice")

    assert (invoice["total"], invoice["balance"], invoice["dueNow"]) == (51_360, 51_360, 25_680)


def test_simultaneous_requests_create_one_invoice_for_an_estimate(company, admin):
    path = f"/estimates/{create_approved_estimate(company)['id']}/invoice"

    invoices = run_concurrently(6, lambda: admin.post(path))

    assert len({invoice["id"] for invoice in invoices}) == 1


def test_invoice_leaves_out_unselected_extras(company, admin):
    items = [create_item(), create_item(description="Wreath", optional=True)]
    estimate = create_approved_estimate(company, items=items)

    invoice = admin.post(f"/estimates/{estimate['id']}/invoice")

    assert [item["description"] for item in invoice["items"]] == ["C9 roofline lights"]


def test_invoice_links_to_the_estimates_jobs(company, admin):
    estimate = create_approved_estimate(company)

    assert admin.post(f"/estimates/{estimate['id']}/invoice")["jobs"] == estimate["jobs"]


def test_invoice_from_scratch_links_to_its_job(company, admin):
    estimate = create_approved_estimate(company)
    job = estimate["jobs"][1]

    assert create_invoice(admin, clientId=estimate["clientId"], jobId=job["id"])["jobs"] == [job]


def test_job_filter_includes_the_invoice_of_the_jobs_estimate(company, admin):
    estimate = create_approved_estimate(company)
    invoice = admin.post(f"/estimates/{estimate['id']}/invoice")
    create_invoice(admin, clientId=estimate["clientId"])

    page = admin.get(f"/invoices?jobId={invoice['jobs'][0]['id']}")

    assert [item["id"] for item in page["items"]] == [invoice["id"]]


def test_unapproved_estimate_cannot_be_billed(admin):
    response = admin.send("POST", f"/estimates/{create_estimate(admin)['id']}/invoice")

    assert response.status_code == 409


def test_estimate_can_be_billed_again_after_its_invoice_is_voided(company, admin):
    path = f"/estimates/{create_approved_estimate(company)['id']}/invoice"
    admin.post(f"/invoices/{admin.post(path)['id']}/void")

    assert admin.post(path)["number"] == 2


def test_zero_invoice_is_paid_once_sent(admin):
    assert send_invoice(admin, create_invoice(admin, total=0))["status"] == "paid"


def test_due_date_follows_the_company_setting(admin):
    admin.patch("/company", {"invoiceDueDays": 10})

    invoice = send_invoice(admin, create_invoice(admin))

    assert invoice["dueDate"] == str(get_today("America/Chicago") + timedelta(days=10))


@pytest.mark.parametrize(("days_ago", "expected_count"), [(0, 0), (1, 1)])
def test_invoice_is_overdue_from_the_day_after_its_due_date(admin, days_ago, expected_count):
    due_date = get_today("America/Chicago") - timedelta(days=days_ago)
    send_invoice(admin, create_invoice(admin, dueDate=str(due_date)))

    assert len(admin.list("/invoices", status="overdue")) == expected_count


def test_sending_emails_a_link_that_opens_the_invoice(company, admin, mailer):
    invoice = create_invoice(admin)

    url = admin.post(f"/invoices/{invoice['id']}/send")["paymentUrl"]

    assert url in mailer.list_mail(invoice["client"]["email"])[0].text
    assert company.open_link(url).get(f"/portal/invoices/{invoice['id']}")["balance"] == 50_000


def test_total_cannot_be_edited_below_what_is_paid(admin):
    invoice = create_invoice(admin)
    record_payment(admin, invoice, 20_000)

    body = {"items": [create_item(qty=1, unitPrice=19_999)]}

    assert admin.send("PATCH", f"/invoices/{invoice['id']}", body).status_code == 422


def test_invoice_with_payments_cannot_be_voided(admin):
    invoice = create_invoice(admin)
    record_payment(admin, invoice, 100)

    assert admin.send("POST", f"/invoices/{invoice['id']}/void").status_code == 409


def test_outstanding_balance_counts_sent_and_partial_invoices(admin):
    create_invoice(admin, total=1)
    send_invoice(admin, create_invoice(admin, total=20))
    record_payment(admin, create_invoice(admin, total=400), 100)
    voided = send_invoice(admin, create_invoice(admin, total=5_000))
    admin.post(f"/invoices/{voided['id']}/void")

    assert admin.get("/dashboard")["outstandingBalance"] == 320
