import pytest

from tests.support.api import run_concurrently
from tests.support.queries import count_queries
from tests.support.records import (
    create_client,
    create_estimate,
    create_invoice,
    create_property,
    record_payment,
    send_estimate,
    upload_photo,
)
from tests.support.sockets import open_socket

REVIEW_URL = "https://reviews.example/sample-lighting"


@pytest.fixture
def client(admin):
    return create_client(admin)


@pytest.fixture
def portal(company, client):
    return company.sign_in_client(client["id"])


def create_body(client, body="Hello", *attachments):
    items = [{"type": kind, "refId": ref_id} for kind, ref_id in attachments]
    return {"clientId": client["id"], "body": body, "attachments": items}


def send_message(api, *arguments):
    return api.post("/messages", create_body(*arguments))


def list_bodies(portal):
    return [message["body"] for message in portal.list("/portal/messages")]


def test_thread_holds_both_sides_newest_first(admin, client, portal):
    send_message(admin, client, "Is Friday good?")
    portal.post("/portal/messages", {"body": "Yes"})

    assert list_bodies(portal) == ["Yes", "Is Friday good?"]


def test_client_does_not_see_another_clients_thread(admin, portal):
    send_message(admin, create_client(admin))

    assert list_bodies(portal) == []


def test_message_to_another_companys_client_gets_404(other_company, client):
    assert other_company.admin.send("POST", "/messages", create_body(client)).status_code == 404


def test_blank_message_is_refused(admin, client):
    response = admin.send("POST", "/messages", create_body(client, "  "))

    assert response.json()["fields"] == {"body": "Write a message or attach something"}


def test_retry_with_the_same_key_sends_one_message(admin, client, portal):
    for _ in range(2):
        admin.post("/messages", create_body(client), headers={"Idempotency-Key": "retry"})

    assert list_bodies(portal) == ["Hello"]


def test_concurrent_first_messages_are_all_counted(admin, portal):
    run_concurrently(4, lambda: portal.post("/portal/messages", {"body": "Hello"}))

    assert [thread["unreadCount"] for thread in admin.list("/threads")] == [4]


def test_reading_clears_the_readers_count_only(admin, client, portal):
    send_message(admin, client)
    portal.post("/portal/messages", {"body": "Hi"})

    portal.post("/portal/messages/read")

    assert portal.get("/portal/messages/counts") == {"unread": 0}
    assert admin.get("/messages/counts") == {"unread": 1}


def test_reading_sets_read_at_on_the_other_sides_messages(admin, client, portal):
    send_message(admin, client, "From the office")
    portal.post("/portal/messages", {"body": "From the client"})

    admin.post(f"/clients/{client['id']}/messages/read")

    read_bodies = [item["body"] for item in portal.list("/portal/messages") if item["readAt"]]
    assert read_bodies == ["From the client"]


def test_client_socket_receives_the_thread_event(admin, client, portal):
    with open_socket(portal) as socket:
        send_message(admin, client)

        events = [socket.receive_json(), socket.receive_json()]

    assert {"type": "thread", "id": client["id"], "clientId": client["id"]} in events


@pytest.mark.parametrize("filters", [{"unread": True}, {"search": "homeowner"}])
def test_inbox_filters_threads(admin, client, portal, filters):
    portal.post("/portal/messages", {"body": "Hi"})
    send_message(admin, create_client(admin, name="Maple Dental"))

    assert [item["client"]["id"] for item in admin.list("/threads", **filters)] == [client["id"]]


def test_inbox_previews_attachments_of_a_message_without_text(admin, client):
    send_message(admin, client, "", *(("photo", upload_photo(admin)["key"]) for _ in range(2)))

    assert admin.list("/threads")[0]["preview"] == "2 photos"


def test_query_counts_do_not_grow_with_messages(company, admin, client):
    def count_after_sending():
        estimate = create_estimate(admin, clientId=client["id"])
        send_message(admin, client, "", ("estimate", estimate["id"]))
        send_message(admin, create_client(admin), "", ("photo", upload_photo(admin)["key"]))
        thread_count = count_queries(company, "/messages", clientId=client["id"])
        return thread_count, count_queries(company, "/threads")

    assert count_after_sending() == count_after_sending()


def test_client_can_open_an_attached_photo(admin, client, portal):
    key = upload_photo(admin)["key"]

    send_message(admin, client, "", ("photo", key))

    assert portal.send("GET", f"/media/{key}").status_code == 200


def test_client_cannot_attach_a_photo_that_they_cannot_read(admin, portal):
    body = {"attachments": [{"type": "photo", "refId": upload_photo(admin)["key"]}]}

    assert portal.send("POST", "/portal/messages", body).status_code == 404


def test_client_cannot_attach_a_draft_estimate(admin, client, portal):
    draft = create_estimate(admin, clientId=client["id"])
    body = {"attachments": [{"type": "estimate", "refId": draft["id"]}]}

    assert portal.send("POST", "/portal/messages", body).status_code == 422


@pytest.mark.parametrize(
    ("kind", "create_record"),
    [("estimate", create_estimate), ("payment_request", create_invoice)],
)
def test_another_clients_document_is_refused(admin, client, kind, create_record):
    body = create_body(client, "", (kind, create_record(admin)["id"]))

    response = admin.send("POST", "/messages", body)

    assert list(response.json()["fields"]) == ["attachments.0.refId"]


def test_attached_draft_is_sent_and_posted_once(admin, client, portal):
    draft = create_estimate(admin, clientId=client["id"])

    send_message(admin, client, "Here it is", ("estimate", draft["id"]))

    [message] = portal.list("/portal/messages")
    assert message["attachments"][0]["estimate"]["status"] == "sent"


def test_sending_a_proposal_posts_it_to_the_thread(company, admin, client, portal):
    estimate = create_estimate(admin, clientId=client["id"])

    send_estimate(company, estimate)

    [message] = portal.list("/portal/messages")
    assert message["attachments"][0]["refId"] == estimate["id"]


def test_payment_on_a_draft_posts_no_request(admin, client, portal):
    record_payment(admin, create_invoice(admin, clientId=client["id"]), 100)

    assert list_bodies(portal) == []


def test_payment_request_shows_the_current_balance(admin, client, portal):
    invoice = create_invoice(admin, 50_000, clientId=client["id"])
    send_message(admin, client, "", ("payment_request", invoice["id"]))

    record_payment(admin, invoice, 20_000)

    assert portal.list("/portal/messages")[0]["attachments"][0]["invoice"]["balance"] == 30_000


def test_review_link_needs_the_company_setting(admin, client):
    response = admin.send("POST", "/messages", create_body(client, "", ("review_link", None)))

    assert response.json()["message"] == "Add your review link in Settings first"


def test_client_with_messages_can_be_deleted(admin, client, portal):
    send_message(admin, client, "", ("photo", upload_photo(admin)["key"]))
    portal.post("/portal/messages", {"body": "Hi"})

    admin.delete(f"/clients/{client['id']}")

    assert admin.list("/threads") == []


def test_unread_messages_cause_one_email(company, admin, client, mailer):
    for body in ("First", "Second", "Third"):
        send_message(admin, client, body)
        company.run_waiting_tasks()

    assert len(mailer.list_mail(client["email"])) == 1


def test_message_that_is_read_in_time_causes_no_email(company, admin, client, portal, mailer):
    send_message(admin, client)

    portal.post("/portal/messages/read")
    company.run_waiting_tasks()

    assert mailer.list_mail(client["email"]) == []


def test_message_after_reading_causes_a_new_email(company, admin, client, portal, mailer):
    send_message(admin, client, "First")
    company.run_waiting_tasks()
    portal.post("/portal/messages/read")

    send_message(admin, client, "Second")
    company.run_waiting_tasks()

    assert ["Second" in mail.text for mail in mailer.list_mail(client["email"])] == [True, False]


def test_email_links_to_the_review_page(company, admin, client, mailer):
    admin.patch("/company", {"reviewUrl": REVIEW_URL})

    send_message(admin, client, "", ("review_link", None))
    company.run_waiting_tasks()

    assert f"Leave a review: {REVIEW_URL}" in mailer.list_mail(client["email"])[0].text


def test_email_escapes_markup_in_a_message(company, admin, client, mailer):
    send_message(admin, client, "<b>Friday</b>")
    company.run_waiting_tasks()

    assert "&lt;b&gt;Friday" in mailer.list_mail(client["email"])[0].html


def test_link_holder_can_ask_for_a_change(company, admin, client):
    estimate = create_estimate(admin, clientId=client["id"])
    link = send_estimate(company, estimate)

    link.post(f"/portal/estimates/{estimate['id']}/change-requests", {"body": "Add the garage"})

    message = admin.list("/messages", clientId=client["id"])[0]
    assert (message["kind"], message["body"]) == ("change_request", "Add the garage")


def test_change_requests_are_listed_by_estimate(company, admin, client):
    first, second = (create_estimate(admin, clientId=client["id"]) for _ in range(2))
    for estimate, body in [(first, "Add the garage"), (second, "Try red")]:
        link = send_estimate(company, estimate)
        link.post(f"/portal/estimates/{estimate['id']}/change-requests", {"body": body})
    company.run_waiting_tasks()

    messages = admin.list("/messages", clientId=client["id"], changeRequestEstimateId=first["id"])

    assert [message["body"] for message in messages] == ["Add the garage"]


def test_link_holder_cannot_ask_about_another_proposal(company, admin, client):
    first, second = (create_estimate(admin, clientId=client["id"]) for _ in range(2))
    send_estimate(company, second)
    path = f"/portal/estimates/{second['id']}/change-requests"

    assert send_estimate(company, first).send("POST", path, {"body": "Hi"}).status_code == 404


def test_problem_report_creates_an_unscheduled_service_job(admin, client, portal):
    house = create_property(admin, clientId=client["id"])

    portal.post("/portal/problems", {"body": "The left strand is out"})

    [job] = admin.list("/jobs", unscheduled=True)
    assert (job["type"], job["propertyId"]) == ("service", house["id"])
    assert job["notes"] == "The left strand is out"


def test_problem_report_needs_an_address_if_there_are_several(admin, client, portal):
    for _ in range(2):
        create_property(admin, clientId=client["id"])

    response = portal.send("POST", "/portal/problems", {"body": "Out"})

    assert response.json()["fields"] == {"propertyId": "Choose the address"}


def test_problem_report_for_another_clients_property_gets_404(admin, portal):
    body = {"body": "Out", "propertyId": create_property(admin)["id"]}

    assert portal.send("POST", "/portal/problems", body).status_code == 404
