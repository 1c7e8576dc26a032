from datetime import timedelta

import pytest

from eavelight.core.clock import get_now
from eavelight.tasks import MAX_ATTEMPTS
from tests.support.records import (
    create_approved_estimate,
    create_client,
    create_estimate,
    create_invoice,
    record_payment,
    send_estimate,
    upload_photo,
)
from tests.support.schedule import create_crew, create_job, create_window
from tests.support.smtp import LocalSmtpServer
from tests.support.sockets import open_socket


@pytest.fixture
def client(admin):
    return create_client(admin)


@pytest.fixture
def portal(company, client):
    return company.sign_in_client(client["id"])


@pytest.fixture
def crew_id(company):
    return create_crew(company.admin, memberIds=[company.crew.user_id])["id"]


def list_titles(api, **filters):
    return [item["title"] for item in api.list("/notifications", **filters)]


def list_subjects(mailer, api):
    return [mail.subject for mail in mailer.list_mail(api.get("/auth/me")["user"]["email"])]


def test_viewed_proposal_notifies_the_office(company, admin):
    estimate = create_estimate(admin)

    send_estimate(company, estimate).post(f"/portal/estimates/{estimate['id']}/view")

    [notification] = admin.list("/notifications")
    assert (notification["kind"], notification["recordId"]) == ("proposal_viewed", estimate["id"])


def test_signed_proposal_is_emailed_while_unread(company, admin, mailer):
    create_approved_estimate(company)

    company.run_waiting_tasks()

    assert list_subjects(mailer, admin) == ["Sample Homeowner signed your proposal"]


def test_read_notification_is_not_emailed(company, admin, mailer):
    create_approved_estimate(company)

    admin.post("/notifications/read")
    company.run_waiting_tasks()

    assert list_subjects(mailer, admin) == []


def test_each_payment_notifies_everyone_but_its_recorder(company, admin):
    invoice = create_invoice(admin)

    for amount in (10_000, 20_000):
        record_payment(company.staff, invoice, amount)

    assert list_titles(admin) == ["Sample Homeowner paid $200.00", "Sample Homeowner paid $100.00"]
    assert list_titles(company.staff) == []


def test_crew_hear_nothing_about_money(company, admin):
    crew = company.crew

    record_payment(admin, create_invoice(admin), 10_000)

    assert list_titles(crew) == []


def test_unread_messages_share_one_notification(admin, portal):
    for body in ("First", "Second"):
        portal.post("/portal/messages", {"body": body})

    assert [item["body"] for item in admin.list("/notifications")] == ["Second"]


def test_reading_a_thread_clears_its_notification_for_the_office(company, admin, client, portal):
    staff = company.staff
    portal.post("/portal/messages", {"body": "Hello"})

    admin.post(f"/clients/{client['id']}/messages/read")

    assert staff.get("/notifications/counts") == {"unread": 0}


def test_marking_one_read_keeps_the_others_unread(company, admin, portal):
    portal.post("/portal/messages", {"body": "Hello"})
    create_approved_estimate(company)

    admin.post(f"/notifications/{admin.list('/notifications')[0]['id']}/read")

    assert list_titles(admin, unread=True) == ["Message from Sample Homeowner"]


def test_another_users_notification_gets_404(company, admin, portal):
    portal.post("/portal/messages", {"body": "Hello"})
    path = f"/notifications/{admin.list('/notifications')[0]['id']}"

    assert company.staff.send("GET", path).status_code == 404


def test_socket_receives_only_its_users_notification(company, admin, client, portal):
    staff = company.staff
    with open_socket(staff) as socket:
        portal.post("/portal/messages", {"body": "Hello"})
        last_id = create_client(admin)["id"]

        events = list(iter(socket.receive_json, {"type": "client", "id": last_id}))

    received_ids = [event["id"] for event in events if event["type"] == "notification"]
    assert received_ids == [staff.list("/notifications")[0]["id"]]


def test_crew_are_told_that_their_job_moved(company, admin, crew_id):
    job = create_job(admin, crewId=crew_id)

    admin.patch(f"/jobs/{job['id']}", create_window(start="13:00", end="15:00"))

    assert list_titles(company.crew) == ["Install for Sample Homeowner moved"]


def test_crew_are_told_that_a_job_was_taken_from_them(company, admin, crew_id):
    job = create_job(admin, crewId=crew_id)

    admin.patch(f"/jobs/{job['id']}", {"crewId": None})

    expected = ["Install for Sample Homeowner is off your schedule"]
    assert list_titles(company.crew, unread=True) == expected


@pytest.mark.parametrize(("days_ahead", "mail_count"), [(1, 1), (5, 0)])
def test_crew_are_emailed_only_about_the_next_two_days(
    company, admin, crew_id, mailer, days_ahead, mail_count
):
    start = get_now() + timedelta(days=days_ahead)
    end = start + timedelta(hours=2)
    create_job(admin, crewId=crew_id, start=start.isoformat(), end=end.isoformat())

    company.run_waiting_tasks()

    subjects = list_subjects(mailer, company.crew)
    assert subjects.count("Install for Sample Homeowner booked") == mail_count


def test_refused_mail_is_shown_to_its_sender_at_once(company, admin, client, use_adapters):
    staff = company.staff
    estimate = create_estimate(admin, clientId=client["id"])
    with LocalSmtpServer() as smtp:
        smtp.unknown_addresses.add(client["email"])
        use_adapters(mailer=smtp.mailer)

        staff.post(f"/estimates/{estimate['id']}/send")

    assert list_titles(staff) == [f"Email to {client['email']} wasn't delivered"]
    assert list_titles(admin) == []


def test_mail_to_a_down_server_is_shown_after_the_last_attempt(company, admin, use_adapters):
    use_adapters(mailer=LocalSmtpServer().mailer)
    send_estimate(company, create_estimate(admin))
    notification_counts = []

    for _ in range(MAX_ATTEMPTS - 1):
        company.run_waiting_tasks()
        notification_counts.append(len(list_titles(admin)))

    assert notification_counts[-2:] == [0, 1]


def test_email_shows_a_logo_that_needs_no_sign_in(company, admin, anonymous, client, mailer):
    key = upload_photo(admin)["key"]
    admin.patch("/company", {"logoKey": key})

    send_estimate(company, create_estimate(admin, clientId=client["id"]))

    assert f'/company/logos/{key}"' in mailer.list_mail(client["email"])[0].html
    assert anonymous.send("GET", f"/company/logos/{key}").status_code == 200


def test_logo_route_serves_no_other_photo(admin, anonymous):
    assert anonymous.send("GET", f"/company/logos/{upload_photo(admin)['key']}").status_code == 404
