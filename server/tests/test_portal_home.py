from datetime import timedelta
from uuid import UUID

import pytest

from eavelight.core.clock import get_now
from eavelight.jobs.models import Job, JobStatus, JobType
from tests.support.records import (
    create_approved_estimate,
    create_client,
    create_estimate,
    create_invoice,
    create_property,
    record_payment,
    send_estimate,
)


@pytest.fixture
def client_id(admin):
    return create_client(admin)["id"]


def get_home(company, client_id):
    return company.sign_in_client(client_id).get("/portal/home")


def get_ids(records):
    return [record["id"] for record in records]


def add_job(company, client_id, days_from_now, status=JobStatus.SCHEDULED):
    start = get_now() + timedelta(days=days_from_now)
    end = start + timedelta(hours=2)
    job = Job(client_id=UUID(client_id), type=JobType.INSTALL, status=status, start=start, end=end)
    with company.runtime.begin(company.id) as session:
        session.add(job)
        session.flush()
        return str(job.id)


def test_home_lists_sent_proposals_and_excludes_drafts(company, admin, client_id):
    sent_estimate = create_estimate(admin, clientId=client_id)
    send_estimate(company, sent_estimate)
    create_estimate(admin, clientId=client_id)

    assert get_ids(get_home(company, client_id)["unsignedProposals"]) == [sent_estimate["id"]]


def test_home_shows_the_property_of_the_newest_proposal(company, admin, client_id):
    for address in ("1 Old St", "2 New St"):
        property_id = create_property(admin, clientId=client_id, address=address)["id"]
        send_estimate(company, create_estimate(admin, clientId=client_id, propertyId=property_id))

    assert get_home(company, client_id)["property"]["address"] == "2 New St"


def test_home_lists_the_deposit_of_an_approved_proposal(company, client_id):
    create_approved_estimate(company, clientId=client_id)

    deposits = get_home(company, client_id)["uninvoicedDeposits"]

    assert [proposal["deposit"] for proposal in deposits] == [25_680]


def test_home_excludes_an_approved_proposal_without_a_deposit(company, client_id):
    create_approved_estimate(company, clientId=client_id, depositPct=0)

    assert get_home(company, client_id)["uninvoicedDeposits"] == []


def test_home_replaces_a_deposit_with_its_invoice(company, admin, client_id):
    estimate = create_approved_estimate(company, clientId=client_id)
    invoice = admin.post(f"/estimates/{estimate['id']}/invoice")

    home = get_home(company, client_id)

    assert home["uninvoicedDeposits"] == []
    assert get_ids(home["unpaidInvoices"]) == [invoice["id"]]


def test_home_excludes_draft_and_paid_invoices(company, admin, client_id):
    create_invoice(admin, clientId=client_id)
    record_payment(admin, create_invoice(admin, total=500, clientId=client_id), 500)

    assert get_home(company, client_id)["unpaidInvoices"] == []


def test_next_visit_is_the_first_upcoming_job(company, client_id):
    add_job(company, client_id, -1)
    add_job(company, client_id, 1, JobStatus.CANCELLED)
    add_job(company, client_id, 9)
    expected_id = add_job(company, client_id, 3)

    assert get_home(company, client_id)["nextVisit"]["id"] == expected_id


def test_next_visit_is_a_job_in_progress_past_its_end(company, client_id):
    add_job(company, client_id, 3)
    expected_id = add_job(company, client_id, -1, JobStatus.IN_PROGRESS)

    assert get_home(company, client_id)["nextVisit"]["id"] == expected_id


def test_home_excludes_records_of_other_clients(company, admin, client_id):
    other_id = create_approved_estimate(company)["clientId"]
    send_estimate(company, create_estimate(admin, clientId=other_id))
    record_payment(admin, create_invoice(admin, clientId=other_id), 100)
    add_job(company, other_id, 1)

    home = get_home(company, client_id)

    assert home["unsignedProposals"] == home["uninvoicedDeposits"] == home["unpaidInvoices"] == []
    assert home["nextVisit"] is None
