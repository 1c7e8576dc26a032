"""The media that a client or a crew member can read."""

import pytest

from tests.support.designs import create_design, generate_render
from tests.support.fieldwork import add_job_photo, create_assigned_job
from tests.support.records import create_client, create_estimate, create_property, send_estimate


def get_media_status(api, media):
    return api.send("GET", f"/media/{media['key']}").status_code


@pytest.fixture
def property_(admin):
    return create_property(admin)


@pytest.fixture
def design(admin, property_):
    return create_design(admin, property_)


@pytest.fixture
def estimate(admin, property_, design):
    return create_estimate(admin, clientId=property_["clientId"], designIds=[design["id"]])


def test_client_reads_the_mockup_of_their_sent_proposal(company, estimate, design):
    send_estimate(company, estimate)

    assert get_media_status(company.sign_in_client(estimate["clientId"]), design["mockup"]) == 200


def test_client_cannot_read_the_mockup_of_a_draft(company, estimate, design):
    assert get_media_status(company.sign_in_client(estimate["clientId"]), design["mockup"]) == 404


def test_client_cannot_read_the_mockup_of_another_client(company, admin, estimate, design):
    send_estimate(company, estimate)
    other_client = company.sign_in_client(create_client(admin)["id"])

    assert get_media_status(other_client, design["mockup"]) == 404


def test_client_reads_the_mockup_of_a_design_sent_alone(company, admin, property_, design):
    admin.post(f"/designs/{design['id']}/send")

    assert get_media_status(company.sign_in_client(property_["clientId"]), design["mockup"]) == 200


def test_client_reads_a_mockup_that_changed_after_sending(company, admin, estimate, design):
    send_estimate(company, estimate)
    render = generate_render(admin, photoKey=design["photo"]["key"])

    admin.patch(f"/designs/{design['id']}", {"renderId": render["id"]})

    assert get_media_status(company.sign_in_client(estimate["clientId"]), render["mockup"]) == 200


def test_client_reads_a_mockup_attached_after_sending(company, admin, property_, estimate):
    send_estimate(company, estimate)
    design = create_design(admin, property_)

    admin.patch(f"/estimates/{estimate['id']}", {"designIds": [design["id"]]})

    assert get_media_status(company.sign_in_client(estimate["clientId"]), design["mockup"]) == 200


@pytest.mark.parametrize(("is_attached", "expected_field"), [(True, "mockup"), (False, "photo")])
def test_portal_cover_photo_is_a_mockup_only_once_sent(
    company, admin, property_, design, is_attached, expected_field
):
    estimate = create_estimate(
        admin,
        clientId=property_["clientId"],
        propertyId=property_["id"],
        designIds=[design["id"]] if is_attached else [],
    )

    proposal = send_estimate(company, estimate).get(f"/portal/estimates/{estimate['id']}")

    assert proposal["property"]["coverPhoto"]["key"] == design[expected_field]["key"]


def test_client_with_a_sent_mockup_can_be_deleted(company, admin, estimate, design):
    send_estimate(company, estimate)

    admin.delete(f"/clients/{estimate['clientId']}")

    assert get_media_status(admin, design["mockup"]) == 404


@pytest.mark.parametrize("field", ["photo", "mockup"])
def test_crew_reads_the_media_of_an_assigned_property(company, property_, design, field):
    create_assigned_job(company, clientId=property_["clientId"], propertyId=property_["id"])

    assert get_media_status(company.crew, design[field]) == 200


@pytest.mark.parametrize("field", ["photo", "mockup"])
def test_crew_cannot_read_the_media_of_another_property(company, design, field):
    create_assigned_job(company)

    assert get_media_status(company.crew, design[field]) == 404


def test_crew_reads_a_job_photo_that_another_user_uploaded(company, admin):
    photo = add_job_photo(admin, create_assigned_job(company))

    assert get_media_status(company.crew, photo["media"]) == 200
