from datetime import timedelta

import pytest

from eavelight.core.clock import get_today
from tests.support.fieldwork import mark_done
from tests.support.records import create_approved_estimate, record_payment
from tests.support.schedule import TIME_ZONE


@pytest.fixture
def estimate(company):
    return create_approved_estimate(company)


@pytest.fixture
def invoice(admin, estimate):
    return admin.post(f"/estimates/{estimate['id']}/invoice")


def finish_job(company, estimate, job_type):
    jobs = company.admin.list("/jobs", clientId=estimate["clientId"])
    mark_done(company.admin, next(job for job in jobs if job["type"] == job_type))
    company.run_waiting_tasks()


def get_due_date(api, invoice):
    return api.get(f"/invoices/{invoice['id']}")["dueDate"]


def get_default_due_date():
    return str(get_today(TIME_ZONE) + timedelta(days=30))


def test_paying_the_deposit_before_the_install_sets_no_due_date(admin, invoice):
    record_payment(admin, invoice, invoice["depositDue"])

    assert get_due_date(admin, invoice) is None


def test_finishing_the_install_sets_the_due_date(company, admin, estimate, invoice):
    finish_job(company, estimate, "install")

    assert get_due_date(admin, invoice) == get_default_due_date()


def test_finishing_the_install_keeps_a_chosen_due_date(company, admin, estimate, invoice):
    admin.patch(f"/invoices/{invoice['id']}", {"dueDate": "2030-01-15"})

    finish_job(company, estimate, "install")

    assert get_due_date(admin, invoice) == "2030-01-15"


def test_invoice_created_after_the_install_has_a_due_date(company, admin, estimate):
    finish_job(company, estimate, "install")

    invoice = admin.post(f"/estimates/{estimate['id']}/invoice")

    assert invoice["dueDate"] == get_default_due_date()


def test_requesting_the_deposit_sets_no_due_date(admin, invoice):
    admin.post(f"/invoices/{invoice['id']}/send", {"email": False})

    assert get_due_date(admin, invoice) is None


def test_requesting_the_balance_sets_the_due_date(admin, invoice):
    record_payment(admin, invoice, invoice["depositDue"])

    admin.post(f"/invoices/{invoice['id']}/send", {"email": False})

    assert get_due_date(admin, invoice) == get_default_due_date()
