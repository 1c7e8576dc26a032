import pytest

from tests.support.records import (
    create_approved_estimate,
    create_client,
    create_estimate,
    create_invoice,
    record_payment,
    send_estimate,
)
from tests.support.sockets import open_socket


def list_activities(api, client_id, **params):
    return api.list("/timeline", clientId=client_id, **params)


def list_kinds(api, client_id):
    """Return the kinds of the client's entries, oldest first."""
    return [activity["kind"] for activity in reversed(list_activities(api, client_id))]


def create_note(api, client_id, text="Gate code 4411"):
    return api.post("/timeline/notes", {"clientId": client_id, "text": text})


@pytest.fixture
def client_id(admin):
    return create_client(admin)["id"]


def test_sale_is_recorded_in_order(company, admin, client_id):
    estimate = create_approved_estimate(company, clientId=client_id)
    record_payment(admin, admin.post(f"/estimates/{estimate['id']}/invoice"), 100)

    assert list_kinds(admin, client_id) == [
        "client_added",
        "lead_added",
        "stage_changed",
        "estimate_sent",
        "estimate_signed",
        "stage_changed",
        "invoice_issued",
        "payment_received",
    ]


def test_event_names_the_member_who_caused_it(company):
    client_id = create_client(company.staff)["id"]

    [activity] = list_activities(company.admin, client_id)

    assert activity["user"] == {"id": company.staff.user_id, "name": "Sample staff"}


def test_decline_from_a_link_is_by_the_client(company, admin, client_id):
    estimate = create_estimate(admin, clientId=client_id)
    link = send_estimate(company, estimate)
    link.post(f"/portal/estimates/{estimate['id']}/decline", {"reason": "Away this year"})

    [activity] = list_activities(admin, client_id, kind="estimate_declined")

    assert (activity["isByClient"], activity["user"], activity["text"]) == (
        True,
        None,
        "Away this year",
    )


def test_repeated_views_are_recorded_once(company, admin, client_id):
    estimate = create_estimate(admin, clientId=client_id)
    link = send_estimate(company, estimate)

    link.post(f"/portal/estimates/{estimate['id']}/view")
    link.post(f"/portal/estimates/{estimate['id']}/view")

    assert list_kinds(admin, client_id).count("estimate_viewed") == 1


def test_payment_opens_its_invoice_and_keeps_its_figures(admin, client_id):
    invoice = create_invoice(admin, clientId=client_id)
    record_payment(admin, invoice, 20_000)

    [activity] = list_activities(admin, client_id, kind="payment_received")

    assert activity["recordId"] == invoice["id"]
    assert activity["details"].items() >= {"amount": 20_000, "balance": 30_000}.items()


def test_reversal_and_void_are_recorded(admin, client_id):
    invoice = create_invoice(admin, clientId=client_id)
    payment = record_payment(admin, invoice, 100)

    admin.post(f"/payments/{payment['id']}/reverse", {"reason": "Bounced"})
    admin.post(f"/invoices/{invoice['id']}/void")

    assert list_kinds(admin, client_id)[-2:] == ["payment_reversed", "invoice_voided"]


def test_refused_payment_records_nothing(admin, client_id):
    invoice = create_invoice(admin, total=100, clientId=client_id)

    admin.send("POST", f"/invoices/{invoice['id']}/payments", {"amount": 200, "method": "cash"})

    assert list_kinds(admin, client_id) == ["client_added"]


def test_timeline_is_paged_newest_first(admin, client_id):
    for text in ("First", "Second", "Third"):
        create_note(admin, client_id, text)
    cursor = admin.get("/timeline", clientId=client_id, limit=1)["nextCursor"]

    second_page = list_activities(admin, client_id, limit=2, cursor=cursor)

    assert [activity["text"] for activity in second_page] == ["Second", "First"]


def test_author_edits_a_note(company, client_id):
    note = create_note(company.staff, client_id)

    edited_note = company.staff.patch(f"/timeline/notes/{note['id']}", {"text": "Gate code 5522"})

    assert (edited_note["text"], edited_note["editedAt"] is None) == ("Gate code 5522", False)


def test_stale_note_edit_is_refused(admin, client_id):
    path = f"/timeline/notes/{create_note(admin, client_id)['id']}"
    admin.patch(path, {"text": "First edit", "version": 1})

    assert admin.send("PATCH", path, {"text": "Second edit", "version": 1}).status_code == 409


def test_admin_deletes_a_colleagues_note(company, admin, client_id):
    admin.delete(f"/timeline/notes/{create_note(company.staff, client_id)['id']}")

    assert list_kinds(admin, client_id) == ["client_added"]


def test_staff_cannot_delete_a_colleagues_note(company, admin, client_id):
    note = create_note(admin, client_id)

    assert company.staff.send("DELETE", f"/timeline/notes/{note['id']}").status_code == 403


def test_event_cannot_be_deleted(admin, client_id):
    [activity] = list_activities(admin, client_id)

    assert admin.send("DELETE", f"/timeline/notes/{activity['id']}").status_code == 404


@pytest.mark.parametrize("text", ["  ", "a\x00b", "x" * 20_001], ids=["blank", "nul", "long"])
def test_bad_note_text_is_named(admin, client_id, text):
    response = admin.send("POST", "/timeline/notes", {"clientId": client_id, "text": text})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["text"])


def test_colleague_receives_a_new_note(company, admin, client_id):
    with open_socket(company.staff) as socket:
        note_id = create_note(admin, client_id)["id"]
        expected_event = {"type": "note", "id": note_id, "clientId": client_id}

        assert expected_event in iter(socket.receive_json, None)


def test_note_keeps_its_author_after_they_delete_their_sign_in(company, admin, client_id):
    create_note(company.staff, client_id)

    company.staff.delete("/users/me")

    assert list_activities(admin, client_id)[0]["user"]["name"] == "Sample staff"


def test_another_company_sees_no_entries(other_company, client_id):
    assert list_activities(other_company.admin, client_id) == []


def test_another_company_cannot_add_a_note(other_company, client_id):
    body = {"clientId": client_id, "text": "Hello"}

    assert other_company.admin.send("POST", "/timeline/notes", body).status_code == 404
