from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select
from starlette.websockets import WebSocketDisconnect

from eavelight.accounts.models import Role, User
from eavelight.accounts.schemas import UserUpdate
from eavelight.accounts.service import update_member
from tests.support.api import run_concurrently
from tests.support.company import create_email
from tests.support.records import create_client, create_invoice, record_payment
from tests.support.sockets import open_socket

ACCESS_CHANGES = [{"active": False}, {"role": "crew"}]


def get_email(api):
    return api.get("/auth/me")["user"]["email"]


def get_sign_in_status(anonymous, email):
    return anonymous.send("POST", "/auth/request", {"email": email}).status_code


def count_active_admins(company):
    with company.runtime.begin(company.id) as session:
        return len(session.scalars(select(User).filter_by(role=Role.ADMIN, active=True)).all())


@pytest.mark.parametrize("change", ACCESS_CHANGES)
def test_access_change_ends_the_members_session(company, change):
    company.admin.patch(f"/users/{company.staff.user_id}", change)

    assert company.staff.send("GET", "/auth/me").status_code == 401


@pytest.mark.parametrize("change", ACCESS_CHANGES)
def test_access_change_closes_the_members_socket(company, change):
    with open_socket(company.staff) as socket:
        company.admin.patch(f"/users/{company.staff.user_id}", change)

        with pytest.raises(WebSocketDisconnect) as disconnect:
            list(iter(socket.receive_json, None))

    assert disconnect.value.code == 4401


def test_rename_keeps_the_members_session(company):
    company.admin.patch(f"/users/{company.staff.user_id}", {"name": "New Name", "role": "staff"})

    assert company.staff.get("/auth/me")["user"]["name"] == "New Name"


def test_deactivated_member_cannot_sign_in(company, anonymous):
    email = get_email(company.staff)

    company.admin.patch(f"/users/{company.staff.user_id}", {"active": False})

    assert get_sign_in_status(anonymous, email) == 404


def test_reactivated_member_can_sign_in(company, anonymous):
    email = get_email(company.staff)
    company.admin.patch(f"/users/{company.staff.user_id}", {"active": False})

    company.admin.patch(f"/users/{company.staff.user_id}", {"active": True})

    assert get_sign_in_status(anonymous, email) == 200


@pytest.mark.parametrize("change", ACCESS_CHANGES)
def test_last_admin_cannot_be_removed(admin, change):
    response = admin.send("PATCH", f"/users/{admin.user_id}", change)

    assert (response.status_code, response.json()["code"]) == (409, "last_admin")


def test_simultaneous_resignations_leave_one_admin(company):
    admins = [company.admin, *(company.add_member("admin") for _ in range(5))]

    def resign():
        admin = admins.pop()
        return admin.send("PATCH", f"/users/{admin.user_id}", {"role": "staff"}).status_code

    statuses = run_concurrently(len(admins), resign)

    assert (sorted(statuses), count_active_admins(company)) == ([200] * 5 + [409], 1)


def test_uncommitted_deactivation_blocks_removing_the_other_admin(company, runtime):
    second_admin = company.add_member("admin")
    with ThreadPoolExecutor(1) as executor:
        with runtime.begin(company.id) as session:
            update_member(session, second_admin.user_id, UserUpdate(active=False))
            path = f"/users/{company.admin.user_id}"
            request = executor.submit(company.admin.send, "PATCH", path, {"active": False})

        assert request.result().status_code == 409


def test_another_companys_member_gets_404(company, other_company):
    response = other_company.admin.send("PATCH", f"/users/{company.staff.user_id}", {"name": "X"})

    assert response.status_code == 404


def test_clients_account_cannot_be_made_a_member(company, admin):
    portal = company.sign_in_client(create_client(admin)["id"])

    assert admin.send("PATCH", f"/users/{portal.user_id}", {"role": "admin"}).status_code == 404


def test_deleted_sign_in_is_refused(company, anonymous):
    email = get_email(company.crew)

    company.crew.delete("/users/me")

    assert company.crew.send("GET", "/auth/me").status_code == 401
    assert get_sign_in_status(anonymous, email) == 404


def test_deleted_sign_in_leaves_the_staff_list(company, admin):
    company.crew.delete("/users/me")

    assert [user["id"] for user in admin.list("/users")] == [admin.user_id]


def test_deleted_sign_in_cannot_be_reactivated(company, admin):
    company.crew.delete("/users/me")

    response = admin.send("PATCH", f"/users/{company.crew.user_id}", {"active": True})

    assert response.status_code == 404


def test_deleted_address_can_be_invited_again(company, admin):
    email = get_email(company.crew)
    company.crew.delete("/users/me")

    assert admin.post("/users", {"email": email, "name": "Back Again", "role": "crew"})["active"]


def test_deleted_sign_in_keeps_the_payments_it_recorded(company, admin):
    invoice = create_invoice(admin)
    record_payment(company.staff, invoice, 20_000)

    company.staff.delete("/users/me")

    assert [item["amount"] for item in admin.list("/payments")] == [20_000]


def test_last_admin_cannot_delete_their_sign_in(admin):
    assert admin.send("DELETE", "/users/me").json()["code"] == "last_admin"


def test_editing_a_client_does_not_restore_their_deleted_sign_in(company, admin, anonymous):
    client = create_client(admin)
    company.sign_in_client(client["id"]).delete("/users/me")

    admin.patch(f"/clients/{client['id']}", {"name": "New Name", "email": client["email"]})

    assert get_sign_in_status(anonymous, client["email"]) == 404


def test_new_email_gives_a_client_a_sign_in_after_a_deletion(company, admin, anonymous):
    client = create_client(admin)
    company.sign_in_client(client["id"]).delete("/users/me")

    email = admin.patch(f"/clients/{client['id']}", {"email": create_email()})["email"]

    assert get_sign_in_status(anonymous, email) == 200
