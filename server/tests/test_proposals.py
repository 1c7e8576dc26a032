import io
from datetime import timedelta

import pytest
from PIL import Image
from sqlalchemy import update

from eavelight.accounts.models import AccessLink
from eavelight.core.clock import get_now
from tests.support.api import run_concurrently
from tests.support.records import (
    create_approved_estimate,
    create_client,
    create_estimate,
    create_item,
    record_payment,
    send_approval,
    send_estimate,
)


@pytest.fixture
def estimate(admin):
    return create_estimate(admin)


@pytest.fixture
def link(company, estimate):
    return send_estimate(company, estimate)


def get_stage(api, estimate):
    return api.get(f"/opportunities/{estimate['opportunityId']}")["stage"]


def list_job_types(api, estimate):
    return [job["type"] for job in api.list("/jobs", clientId=estimate["clientId"])]


def test_sending_moves_the_opportunity_to_estimate_sent(admin, estimate, link):
    assert get_stage(admin, estimate) == "estimate_sent"


def test_sending_emails_the_link(admin, estimate, mailer):
    sent = admin.post(f"/estimates/{estimate['id']}/send")

    assert sent["proposalUrl"] in mailer.list_mail(estimate["client"]["email"])[0].text


def test_link_can_be_created_without_an_email(admin, estimate, mailer):
    admin.post(f"/estimates/{estimate['id']}/send", {"email": False})

    assert mailer.list_mail(estimate["client"]["email"]) == []


def test_client_name_stays_text_in_the_email(company, admin, mailer):
    client = create_client(admin, name="<b>Bold</b> {{ 7 * 7 }}")

    send_estimate(company, create_estimate(admin, clientId=client["id"]))

    assert "&lt;b&gt;Bold&lt;/b&gt; {{ 7 * 7 }}" in mailer.list_mail(client["email"])[0].html


def test_estimate_without_items_cannot_be_sent(admin):
    response = admin.send("POST", f"/estimates/{create_estimate(admin, items=[])['id']}/send")

    assert list(response.json()["fields"]) == ["items"]


def test_reading_a_proposal_does_not_mark_it_viewed(estimate, link):
    link.get(f"/portal/estimates/{estimate['id']}")

    assert link.get(f"/portal/estimates/{estimate['id']}")["status"] == "sent"


def test_page_reports_the_proposal_as_viewed(admin, estimate, link):
    link.post(f"/portal/estimates/{estimate['id']}/view")

    assert admin.get(f"/estimates/{estimate['id']}")["status"] == "viewed"


def test_expired_link_is_refused(company, runtime, link):
    with runtime.begin(company.id) as session:
        session.execute(update(AccessLink).values(expires_at=get_now() - timedelta(seconds=1)))

    assert link.send("GET", "/portal/link").json()["code"] == "link_expired"


def test_revoked_link_is_refused(admin, estimate, link):
    admin.delete(f"/estimates/{estimate['id']}/links")

    assert link.send("GET", "/portal/link").status_code == 401


def test_approval_moves_the_opportunity_to_won(admin, estimate, link):
    send_approval(link, estimate)

    assert get_stage(admin, estimate) == "won"


def test_approval_creates_unscheduled_install_and_takedown_jobs(company):
    jobs = create_approved_estimate(company)["jobs"]

    assert [(job["type"], job["start"]) for job in jobs] == [("install", None), ("takedown", None)]


def test_permanent_lighting_gets_no_takedown(company, admin):
    items = [create_item(lightType="permanent"), create_item(description="Controller")]

    assert list_job_types(admin, create_approved_estimate(company, items=items)) == ["install"]


def test_simultaneous_approvals_create_the_jobs_once(admin, estimate, link):
    responses = run_concurrently(6, lambda: send_approval(link, estimate))

    assert {response.status_code for response in responses} == {200}
    assert list_job_types(admin, estimate) == ["install", "takedown"]


def test_approval_of_a_stale_revision_is_refused(admin, estimate, link):
    admin.patch(f"/estimates/{estimate['id']}", {"taxRate": 9})

    assert send_approval(link, estimate).json()["code"] == "stale_revision"


def test_approval_includes_the_chosen_extras(company, admin):
    extra = create_item(qty=1, unitPrice=10_000, optional=True)
    estimate = create_estimate(admin, items=[create_item(), extra], taxRate=0)

    response = send_approval(send_estimate(company, estimate), estimate, selectedItemIndexes=[1])

    assert response.json()["total"] == 58_000


def test_only_optional_items_can_be_chosen(estimate, link):
    assert send_approval(link, estimate, selectedItemIndexes=[0]).status_code == 422


def test_approved_estimate_keeps_the_terms_that_were_signed(company, admin):
    admin.patch("/company", {"terms": "Signed terms"})
    estimate = create_approved_estimate(company)

    admin.patch("/company", {"terms": "Later terms"})
    send_estimate(company, estimate)

    assert admin.get(f"/estimates/{estimate['id']}")["terms"] == "Signed terms"


@pytest.mark.parametrize("strokes", [[[[0, 0], [50, 20]]], [[[5, 5]]], []])
def test_signature_image_has_ink(http, estimate, link, strokes):
    signature = {"name": "Олена Nguyễn", "strokes": strokes}

    image_url = send_approval(link, estimate, signature=signature).json()["signature"]["image"]

    image = Image.open(io.BytesIO(http.get(image_url["url"]).content))
    assert image.getchannel("A").getbbox() is not None


def test_declining_moves_the_opportunity_to_lost(admin, estimate, link):
    link.post(f"/portal/estimates/{estimate['id']}/decline", {"reason": "Too soon"})

    assert get_stage(admin, estimate) == "lost"


def test_declined_proposal_can_be_sent_again(company, admin, estimate, link):
    link.post(f"/portal/estimates/{estimate['id']}/decline", {})

    send_estimate(company, estimate)

    assert send_approval(link, estimate).json()["status"] == "approved"


class TestSupersedingEstimate:
    @pytest.fixture
    def original(self, company):
        return create_approved_estimate(company)

    @pytest.fixture
    def invoice(self, admin, original):
        invoice = admin.post(f"/estimates/{original['id']}/invoice")
        record_payment(admin, invoice, 25_680)
        return invoice

    def get_change_fields(self, original, qty):
        return {
            "clientId": original["clientId"],
            "supersedesEstimateId": original["id"],
            "items": [create_item(qty=qty)],
        }

    def test_approval_revises_the_invoice_and_keeps_its_payments(self, company, original, invoice):
        create_approved_estimate(company, **self.get_change_fields(original, qty=200))

        invoices = company.admin.list("/invoices")

        expected = [(invoice["id"], 85_600, 25_680)]
        assert [(item["id"], item["total"], item["paid"]) for item in invoices] == expected

    def test_approval_reuses_the_jobs(self, company, original):
        change = create_approved_estimate(company, **self.get_change_fields(original, qty=200))

        assert change["jobs"] == original["jobs"]

    def test_sending_leaves_the_opportunity_won(self, company, admin, original):
        send_estimate(company, create_estimate(admin, **self.get_change_fields(original, qty=200)))

        assert get_stage(admin, original) == "won"

    def test_superseded_estimate_cannot_be_billed(self, company, admin, original):
        create_approved_estimate(company, **self.get_change_fields(original, qty=200))

        assert admin.send("POST", f"/estimates/{original['id']}/invoice").status_code == 409

    def test_change_below_what_is_paid_cannot_be_sent(self, admin, original, invoice):
        change = create_estimate(admin, **self.get_change_fields(original, qty=1))

        response = admin.send("POST", f"/estimates/{change['id']}/send")

        assert response.json()["code"] == "total_below_paid"
