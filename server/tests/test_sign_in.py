import re
from datetime import timedelta

import pytest
from sqlalchemy import text, update

from eavelight.accounts.models import User
from eavelight.accounts.sessions import SESSION_LIFETIME
from eavelight.auth.models import SignInCode
from eavelight.core.clock import get_now
from tests.support.api import Api
from tests.support.records import create_client


@pytest.fixture
def request_code(anonymous, mailer):
    def request_and_read(email):
        anonymous.post("/auth/request", {"email": email})
        return re.search(r"\b\d{6}\b", mailer.list_mail(email)[0].text)[0]

    return request_and_read


def verify_code(api, email, code):
    return api.send("POST", "/auth/verify", {"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_emailed_code_signs_the_user_in(http, anonymous, company, request_code):
    code = request_code(company.admin_email)

    session = verify_code(anonymous, company.admin_email, code).json()

    assert session["role"] == "admin"
    assert Api(http, session["token"]).get("/auth/me")["user"]["email"] == company.admin_email


def test_unknown_address_gets_no_account_found(anonymous):
    response = anonymous.send("POST", "/auth/request", {"email": "nobody@example.com"})

    assert (response.status_code, response.json()["message"]) == (404, "No account found")


def test_address_is_trimmed_and_lowercased(anonymous, company, mailer):
    anonymous.post("/auth/request", {"email": f"  {company.admin_email.upper()} "})

    assert len(mailer.list_mail(company.admin_email)) == 1


def test_client_with_an_email_can_sign_in(anonymous, admin, request_code):
    email = create_client(admin)["email"]

    assert verify_code(anonymous, email, request_code(email)).json()["role"] == "client"


def test_code_works_once(anonymous, company, request_code):
    code = request_code(company.admin_email)
    verify_code(anonymous, company.admin_email, code)

    assert verify_code(anonymous, company.admin_email, code).status_code == 401


def test_expired_code_is_refused(anonymous, company, runtime, request_code):
    code = request_code(company.admin_email)
    with runtime.begin(None) as session:
        session.execute(update(SignInCode).values(expires_at=get_now() - timedelta(seconds=1)))

    assert verify_code(anonymous, company.admin_email, code).json()["code"] == "code_expired"


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 429)])
def test_code_allows_five_attempts(
    anonymous, company, request_code, wrong_attempt_count, expected_status
):
    code = request_code(company.admin_email)
    for _ in range(wrong_attempt_count):
        verify_code(anonymous, company.admin_email, get_wrong_code(code))

    assert verify_code(anonymous, company.admin_email, code).status_code == expected_status


def test_code_is_not_stored(company, runtime, request_code):
    code = request_code(company.admin_email)

    with runtime.begin(None) as session:
        rows = session.execute(text("SELECT * FROM sign_in_codes")).all()

    assert rows
    assert code not in [str(value) for row in rows for value in row]


def test_sixth_code_request_for_an_address_is_rate_limited(anonymous, company):
    body = {"email": company.admin_email}

    statuses = [anonymous.send("POST", "/auth/request", body).status_code for _ in range(6)]

    assert statuses == [200] * 5 + [429]


def test_requests_from_one_ip_address_are_rate_limited(anonymous, runtime, monkeypatch):
    anonymous.send("POST", "/auth/request", {"email": "first@example.com"})
    monkeypatch.setattr(runtime.settings, "sign_in_requests_per_ip", 1)

    response = anonymous.send("POST", "/auth/request", {"email": "second@example.com"})

    assert response.status_code == 429


def test_sign_out_ends_the_session(admin):
    admin.post("/auth/sign-out")

    assert admin.send("GET", "/auth/me").status_code == 401


def test_deactivated_user_is_refused_at_once(company, runtime):
    staff = company.staff
    with runtime.begin(company.id) as session:
        session.execute(update(User).filter_by(id=staff.user_id).values(active=False))

    assert staff.send("GET", "/clients").status_code == 401


def test_user_switches_to_another_company_of_their_address(http, company, other_company):
    body = {"email": company.admin_email, "name": "Sample Admin", "role": "crew"}
    other_account = other_company.admin.post("/users", body)

    session = company.admin.post("/auth/switch", {"userId": other_account["id"]})

    assert Api(http, session["token"]).get("/auth/me")["company"]["name"] == "Other Lighting"


def test_user_cannot_switch_to_another_address(company):
    response = company.staff.send("POST", "/auth/switch", {"userId": company.admin.user_id})

    assert response.status_code == 404


def test_new_member_gets_an_invitation(admin, mailer):
    admin.post("/users", {"email": "invited@example.com", "name": "Sample", "role": "crew"})

    assert mailer.list_mail("invited@example.com")[0].subject == "Join Sample Lighting on Eavelight"


def test_member_address_is_unique_in_a_company(company):
    body = {"email": company.admin_email, "name": "Duplicate", "role": "staff"}

    response = company.admin.send("POST", "/users", body)

    assert (response.status_code, list(response.json()["fields"])) == (409, ["email"])


def test_token_expires_after_it_has_been_verified(admin, time_machine):
    admin.get("/auth/me")

    time_machine.move_to(get_now() + SESSION_LIFETIME)

    assert admin.send("GET", "/auth/me").status_code == 401
