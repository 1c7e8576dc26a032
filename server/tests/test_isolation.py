"""No company reads another company's records, and no client reads another client's."""

from datetime import UTC, datetime

import pytest
from sqlalchemy import select, text, update
from sqlalchemy.exc import DBAPIError

from eavelight.clients.models import Client, Property
from eavelight.core.database import APPLICATION_ROLE
from eavelight.jobs.models import Job
from tests.support.company import SampleCompany
from tests.support.records import (
    create_approved_estimate,
    create_client,
    create_estimate,
    create_invoice,
    create_property,
    record_payment,
    send_estimate,
    upload_photo,
)


@pytest.fixture(scope="module")
def owner(http, runtime):
    return SampleCompany(http, runtime)


@pytest.fixture(scope="module")
def ids(owner):
    photo = upload_photo(owner.admin)
    property_ = create_property(owner.admin, photoKeys=[photo["key"]])
    estimate = create_approved_estimate(owner, clientId=property_["clientId"])
    invoice = owner.admin.post(f"/estimates/{estimate['id']}/invoice")
    record_payment(owner.admin, invoice, 100)
    return {
        "client": estimate["clientId"],
        "property": property_["id"],
        "media": photo["key"],
        "estimate": estimate["id"],
        "opportunity": estimate["opportunityId"],
        "job": estimate["jobs"][0]["id"],
        "invoice": invoice["id"],
    }


@pytest.mark.parametrize(
    "route",
    [
        "GET /clients/{client}",
        "PATCH /clients/{client}",
        "DELETE /clients/{client}",
        "GET /properties/{property}",
        "GET /media/{media}",
        "GET /estimates/{estimate}",
        "GET /estimates/{estimate}/proposal",
        "POST /estimates/{estimate}/send",
        "POST /estimates/{estimate}/invoice",
        "GET /opportunities/{opportunity}",
        "GET /jobs/{job}",
        "GET /invoices/{invoice}",
        "GET /invoices/{invoice}/payments",
        "POST /invoices/{invoice}/void",
    ],
)
def test_another_company_gets_404(ids, other_company, route):
    method, path = route.format(**ids).split()

    assert other_company.admin.send(method, path, {}).status_code == 404


@pytest.mark.parametrize(
    "path",
    ["/clients", "/properties", "/estimates", "/opportunities", "/jobs", "/invoices", "/payments"],
)
def test_another_company_lists_nothing(ids, other_company, path):
    assert other_company.admin.list(path) == []


def test_another_company_cannot_refer_to_a_client(ids, other_company):
    response = other_company.admin.send("POST", "/invoices", {"clientId": ids["client"]})

    assert response.status_code == 404


@pytest.mark.parametrize(
    "route",
    [
        "GET /portal/estimates/{estimate}",
        "POST /portal/estimates/{estimate}/decline",
        "POST /portal/estimates/{estimate}/invoice",
        "GET /portal/invoices/{invoice}",
        "GET /media/{media}",
    ],
)
def test_another_client_gets_404(owner, ids, route):
    neighbor = owner.sign_in_client(create_client(owner.admin)["id"])
    method, path = route.format(**ids).split()

    assert neighbor.send(method, path, {}).status_code == 404


def test_client_reads_their_own_photo(owner, ids):
    portal = owner.sign_in_client(ids["client"])

    assert portal.send("GET", f"/media/{ids['media']}").status_code == 200


def test_client_sees_no_drafts(company, admin):
    client_id = create_estimate(admin)["clientId"]
    create_invoice(admin, clientId=client_id)

    portal = company.sign_in_client(client_id)

    assert portal.list("/portal/estimates") == portal.list("/portal/invoices") == []


def test_client_sees_no_payment_notes(company, admin):
    invoice = create_invoice(admin)
    record_payment(admin, invoice, 100, note="Internal remark")

    portal = company.sign_in_client(invoice["clientId"])

    assert "Internal remark" not in str(portal.get(f"/portal/invoices/{invoice['id']}"))


def test_proposal_link_opens_only_its_own_documents(owner, ids):
    estimate = create_estimate(owner.admin, clientId=ids["client"])
    owner.admin.post(f"/invoices/{create_invoice(owner.admin, clientId=ids['client'])['id']}/send")

    link = send_estimate(owner, estimate)

    assert [item["id"] for item in link.list("/portal/estimates")] == [estimate["id"]]
    assert link.list("/portal/invoices") == []


def test_payment_link_opens_no_estimate(owner, ids):
    link = owner.open_link(owner.admin.post(f"/invoices/{ids['invoice']}/send")["paymentUrl"])

    assert link.list("/portal/estimates") == []


def test_crew_lists_only_assigned_jobs(company, runtime):
    install_id = create_approved_estimate(company)["jobs"][0]["id"]
    with runtime.begin(company.id) as session:
        session.execute(
            update(Job).filter_by(id=install_id).values(crew_ids=[company.crew.user_id])
        )

    assert [job["id"] for job in company.crew.list("/jobs")] == [install_id]


def test_crew_gets_404_for_an_unassigned_job(owner, ids):
    assert owner.crew.send("GET", f"/jobs/{ids['job']}").status_code == 404


def test_job_date_is_in_the_company_time_zone(company, runtime):
    install_id = create_approved_estimate(company)["jobs"][0]["id"]
    chicago_evening = {
        "start": datetime(2026, 11, 3, 2, tzinfo=UTC),
        "end": datetime(2026, 11, 3, 3, tzinfo=UTC),
    }
    with runtime.begin(company.id) as session:
        session.execute(update(Job).filter_by(id=install_id).values(chicago_evening))

    assert [job["id"] for job in company.admin.list("/jobs", date="2026-11-02")] == [install_id]


def test_query_without_a_filter_sees_only_its_company(ids, other_company, runtime):
    with runtime.begin(other_company.id) as session:
        assert session.scalars(select(Client)).all() == []


def test_database_refuses_a_reference_to_another_company(ids, other_company, runtime):
    with pytest.raises(DBAPIError, match="foreign key"), runtime.begin(other_company.id) as session:
        session.add(Property(client_id=ids["client"], address="1 Sample St"))


def test_every_table_of_the_application_role_has_row_security(runtime):
    statement = text(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND NOT rowsecurity"
        " AND has_table_privilege(:role, schemaname || '.' || tablename, 'SELECT')"
    )

    with runtime.begin(None) as session:
        assert session.scalars(statement, {"role": APPLICATION_ROLE}).all() == []
