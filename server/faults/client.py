"""An HTTP client that retries as the app does, and the accounts that use it."""

import re
import time
from collections import Counter
from functools import cached_property
from threading import Lock
from uuid import uuid4

import httpx2

from eavelight.companies.schemas import CompanyCreate
from eavelight.core.database import create_database_engine
from eavelight.onboarding import create_company
from faults.stack import Stack
from tests.support.api import Api
from tests.support.company import create_email
from tests.support.waiting import POLL_INTERVAL_SECONDS

REQUEST_TIMEOUT_SECONDS = 15
RETRY_TIMEOUT_SECONDS = 180


class RetryingClient:
    """Repeats a request with one Idempotency-Key until it gets an answer other than 503."""

    def __init__(self, base_url: str) -> None:
        self.http = httpx2.Client(
            base_url=base_url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
        )
        self.outcome_counts: Counter[str] = Counter()
        self.lock = Lock()

    def count_outcome(self, outcome: str) -> None:
        with self.lock:
            self.outcome_counts[outcome] += 1

    def request(self, method, path, *, headers, **options) -> httpx2.Response:
        headers = {"Idempotency-Key": str(uuid4())} | headers
        deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            try:
                response = self.http.request(method, path, headers=headers, **options)
            except httpx2.TransportError as error:
                self.count_outcome(type(error).__name__)
            else:
                self.count_outcome(str(response.status_code))
                if response.status_code != 503:
                    return response
            time.sleep(POLL_INTERVAL_SECONDS)
        raise TimeoutError(f"{method} {path} still fails after {RETRY_TIMEOUT_SECONDS} s")


class SignedInCompany:
    """A new company whose members sign in with the emailed code."""

    def __init__(self, stack: Stack, http) -> None:
        self.stack = stack
        self.http = http
        body = CompanyCreate(
            name="Sample Lighting",
            time_zone="America/Chicago",
            admin_name="Sample Admin",
            admin_email=create_email("admin"),
        )
        engine = create_database_engine(stack.database_url)
        admin = create_company(engine, body)
        engine.dispose()
        self.admin = self.sign_in(admin.email, str(admin.id))

    def sign_in(self, email: str, user_id: str) -> Api:
        anonymous = Api(self.http)
        anonymous.post("/auth/request", {"email": email})
        message = self.stack.smtp.wait_for_message()
        while "code" not in message["Subject"]:
            message = self.stack.smtp.wait_for_message()
        code = re.search(r"\b\d{6}\b", message.get_body("plain").get_content())[0]
        session = anonymous.post("/auth/verify", {"email": email, "code": code})
        return Api(self.http, session["token"], user_id)

    def add_member(self, role: str) -> Api:
        body = {"email": create_email(role), "name": f"Sample {role}", "role": role}
        return self.sign_in(body["email"], self.admin.post("/users", body)["id"])

    def open_link(self, url: str) -> Api:
        return Api(self.http, url.rpartition("/")[2])

    @cached_property
    def crew(self) -> Api:
        return self.add_member("crew")
