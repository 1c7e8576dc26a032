import pytest
from starlette.websockets import WebSocketDisconnect

from tests.support.fieldwork import create_assigned_job
from tests.support.records import create_client, create_estimate, create_invoice, send_estimate
from tests.support.sockets import open_socket, receive_events


def test_colleague_receives_a_change(company):
    with open_socket(company.staff) as socket:
        client = create_client(company.admin)

        assert receive_events(socket, company) == [{"type": "client", "id": client["id"]}]


def test_event_names_the_client_of_the_record(company):
    with open_socket(company.staff) as socket:
        estimate = create_estimate(company.admin)

        expected_event = {
            "type": "estimate",
            "id": estimate["id"],
            "clientId": estimate["clientId"],
        }
        assert expected_event in receive_events(socket, company)


def test_refused_write_publishes_nothing(company):
    invoice = create_invoice(company.admin)
    with open_socket(company.admin) as socket:
        body = {"discountPct": 5, "discountAmount": 100}
        company.admin.send("PATCH", f"/invoices/{invoice['id']}", body)

        assert receive_events(socket, company) == []


def test_another_company_receives_nothing(company, other_company):
    with open_socket(other_company.admin) as socket:
        create_client(company.admin)

        assert receive_events(socket, other_company) == []


def test_crew_receives_no_sales_events(company):
    with open_socket(company.crew) as socket:
        create_estimate(company.admin)

        assert receive_events(socket, company) == []


@pytest.mark.parametrize(
    ("path_template", "changes"),
    [
        ("/clients/{clientId}", {"phone": "555-010-0142"}),
        ("/properties/{propertyId}", {"lat": 41.5, "lng": -88.1}),
    ],
)
def test_crew_receives_their_job_when_its_site_changes(company, path_template, changes):
    job = create_assigned_job(company)
    with open_socket(company.crew) as socket:
        company.admin.patch(path_template.format(**job), changes)

        events = receive_events(socket, company)

    assert [(event["type"], event["id"]) for event in events] == [("job", job["id"])]


def test_client_receives_only_their_sent_estimate(company):
    client_id = create_client(company.admin)["id"]
    with open_socket(company.sign_in_client(client_id)) as socket:
        create_estimate(company.admin, clientId=client_id)
        send_estimate(company, create_estimate(company.admin))
        own_estimate = create_estimate(company.admin, clientId=client_id)
        send_estimate(company, own_estimate)

        events = receive_events(socket, company)

    assert [event["id"] for event in events if event["type"] == "estimate"] == [own_estimate["id"]]


def test_sign_out_closes_the_socket(admin):
    with open_socket(admin) as socket:
        admin.post("/auth/sign-out")

        with pytest.raises(WebSocketDisconnect) as disconnect:
            socket.receive_json()

    assert disconnect.value.code == 4401


def test_invalid_token_closes_the_socket(http):
    with http.websocket_connect("/events") as socket:
        socket.send_json({"token": "invalid"})

        with pytest.raises(WebSocketDisconnect) as disconnect:
            socket.receive_json()

    assert disconnect.value.code == 4401
