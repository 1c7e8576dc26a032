import pytest

from tests.support.company import create_email
from tests.support.designs import create_design, generate_render
from tests.support.records import (
    create_client,
    create_estimate,
    create_invoice,
    create_property,
    send_estimate,
    upload_photo,
)
from tests.support.videos import upload_video


@pytest.fixture
def client(admin):
    return create_client(admin, email=create_email())


@pytest.fixture
def property_(admin, client):
    return create_property(admin, clientId=client["id"])


@pytest.fixture
def design(admin, property_):
    return create_design(admin, property_)


@pytest.fixture
def portal(company, client):
    return company.sign_in_client(client["id"])


def send_design(company, design):
    """Return an Api that holds the link's token."""
    return company.open_link(company.admin.post(f"/designs/{design['id']}/send")["designUrl"])


def request_design(portal, design):
    return portal.send("GET", f"/portal/designs/{design['id']}")


def send_approval(portal, design):
    body = {"renderId": design["renderId"]}
    return portal.send("POST", f"/portal/designs/{design['id']}/approve", body)


def restyle_design(admin, design):
    render = generate_render(admin, photoKey=design["photo"]["key"], lightType="mini")
    admin.patch(f"/designs/{design['id']}", {"renderId": render["id"]})


def send_attachment(admin, design, media):
    body = {"videoKey": media["key"], "renderId": design["renderId"]}
    return admin.send("POST", f"/designs/{design['id']}/video", body)


def list_home_ids(portal, field):
    return [design["id"] for design in portal.get("/portal/home")[field]]


def test_client_is_emailed_the_link(admin, client, design, mailer):
    sent = admin.post(f"/designs/{design['id']}/send")

    assert sent["designUrl"] in mailer.list_mail(client["email"])[0].text


def test_link_can_be_created_without_an_email(admin, client, design, mailer):
    admin.post(f"/designs/{design['id']}/send", {"email": False})

    assert mailer.list_mail(client["email"]) == []


def test_sending_keeps_the_version_that_an_editor_holds(company, admin, design):
    send_design(company, design)

    assert admin.get(f"/designs/{design['id']}")["version"] == design["version"]


def test_link_names_its_design(company, design):
    assert send_design(company, design).get("/portal/link")["designId"] == design["id"]


def test_link_opens_no_other_design(company, admin, property_, design):
    other_design = create_design(admin, property_)
    send_design(company, other_design)

    assert request_design(send_design(company, design), other_design).status_code == 404


def test_link_opens_no_proposal_or_invoice(company, admin, client, design):
    send_estimate(company, create_estimate(admin, clientId=client["id"]))
    admin.post(f"/invoices/{create_invoice(admin, clientId=client['id'])['id']}/send")

    link = send_design(company, design)

    assert (link.list("/portal/estimates"), link.list("/portal/invoices")) == ([], [])


def test_revoked_link_is_refused(company, admin, design):
    link = send_design(company, design)

    admin.delete(f"/designs/{design['id']}/links")

    assert request_design(link, design).status_code == 401


def test_unsent_design_is_hidden_from_its_client(portal, design):
    assert request_design(portal, design).status_code == 404


def test_design_is_hidden_from_other_clients(company, admin, design):
    send_design(company, design)
    other_portal = company.sign_in_client(create_client(admin)["id"])

    assert request_design(other_portal, design).status_code == 404


def test_design_of_a_draft_is_hidden(admin, client, portal, design):
    create_estimate(admin, clientId=client["id"], designIds=[design["id"]])

    assert request_design(portal, design).status_code == 404


def test_proposal_link_opens_the_designs_of_its_proposal(company, admin, client, design):
    estimate = create_estimate(admin, clientId=client["id"], designIds=[design["id"]])

    assert request_design(send_estimate(company, estimate), design).status_code == 200


def test_approval_sets_approved_at(company, admin, design):
    approved = send_approval(send_design(company, design), design).json()

    assert approved["approvedAt"] is not None
    assert admin.get(f"/designs/{design['id']}")["approvedAt"] == approved["approvedAt"]


def test_approval_of_a_replaced_render_is_refused(company, admin, design):
    link = send_design(company, design)
    restyle_design(admin, design)

    assert send_approval(link, design).json()["code"] == "design_changed"


def test_home_lists_a_sent_design_as_awaiting(company, portal, design):
    send_design(company, design)

    assert list_home_ids(portal, "awaitingDesigns") == [design["id"]]


def test_approval_settles_the_other_designs_of_the_property(
    company, admin, portal, property_, design
):
    send_design(company, create_design(admin, property_))

    send_approval(send_design(company, design), design)

    assert list_home_ids(portal, "awaitingDesigns") == []
    assert list_home_ids(portal, "approvedDesigns") == [design["id"]]


def test_client_sees_the_attached_video(company, admin, design):
    video = upload_video(admin)

    send_attachment(admin, design, video)

    assert (
        request_design(send_design(company, design), design).json()["video"]["key"] == video["key"]
    )


def test_photo_is_refused_as_the_video(admin, design):
    assert send_attachment(admin, design, upload_photo(admin)).status_code == 422


def test_video_of_a_replaced_render_is_refused(admin, design):
    restyle_design(admin, design)

    assert send_attachment(admin, design, upload_video(admin)).status_code == 409


def test_office_is_notified_of_an_approval_once(company, admin, design):
    link = send_design(company, design)
    send_approval(link, design)

    send_approval(link, design)

    assert [item["kind"] for item in admin.list("/notifications")] == ["design_approved"]
