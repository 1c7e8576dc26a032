"""The API with the Stripe adapter and the real SDK. Responses follow the SDK's own types."""

import json
from dataclasses import replace
from uuid import uuid4

import pytest
import stripe
from pydantic import ValidationError

from eavelight.adapters.production import create_card_processor
from eavelight.adapters.stripe_processor import API_VERSION, CHECKOUT_ID_KEY, StripeProcessor
from eavelight.core.settings import StripeSettings
from tests.support.cards import SentInvoice
from tests.support.stripe_server import LocalStripeServer

WEBHOOK_SECRET = "whsec_sample"
CARD_DETAILS = {"type": "card", "card": {"brand": "mastercard", "last4": "4444"}}


class StripeCheckout:
    """An open checkout of a $500 invoice, on a company's connected account."""

    def __init__(self, server, company):
        self.server, self.http = server, company.http
        self.account_ref, self.ref, self.intent_ref = (uuid4().hex for _ in range(3))
        account = {"object": "account", "id": self.account_ref, "charges_enabled": True}
        server.set_response("POST /v1/accounts", account)
        server.set_response(f"GET /v1/accounts/{self.account_ref}", account)
        server.set_response("POST /v1/account_links", {"object": "account_link", "url": server.url})
        company.admin.post("/card-account/onboarding")
        self.send_event("account.updated", account)
        self.session = {"object": "checkout.session", "id": self.ref, "amount_total": 50_000}
        server.set_response("POST /v1/checkout/sessions", self.session | {"url": server.url})
        self.invoice = SentInvoice(company)
        self.id = self.invoice.send_checkout(50_000).raise_for_status().json()["id"]

    def set_state(self, session_status, payment_status, **intent_fields):
        intent = {"object": "payment_intent", "id": self.intent_ref, "last_payment_error": None}
        state = {
            "status": session_status,
            "payment_status": payment_status,
            "payment_intent": intent | intent_fields if intent_fields else None,
        }
        self.server.set_response(f"GET /v1/checkout/sessions/{self.ref}", self.session | state)

    def set_paid(self, refunds=()):
        charge = {"object": "charge", "id": "ch_1", "payment_method_details": CARD_DETAILS}
        self.set_state("complete", "paid", status="succeeded", latest_charge=charge)
        page = {"object": "list", "data": list(refunds), "has_more": False, "url": "/v1/refunds"}
        self.server.set_response("GET /v1/refunds", page)

    def send_event(self, event_type, subject=None, secret=WEBHOOK_SECRET, timestamp=None, **fields):
        event = {
            "object": "event",
            "id": "evt_1",
            "type": event_type,
            "account": self.account_ref,
            "livemode": False,
            "data": {"object": subject or {"metadata": {CHECKOUT_ID_KEY: self.id}}},
        }
        payload = json.dumps(event | fields)
        signature = stripe.WebhookSignature.generate_signature_header(payload, secret, timestamp)
        headers = {"Stripe-Signature": signature}
        return self.http.post("/webhooks/stripe", content=payload, headers=headers)

    def confirm(self):
        self.set_paid()
        self.send_event("checkout.session.completed")
        return self.invoice.list_payments()[0]


@pytest.fixture
def server():
    with LocalStripeServer() as local_server:
        yield local_server


@pytest.fixture
def checkout(server, company, runtime, adapters, monkeypatch):
    settings = StripeSettings(secret_key="sk_test_sample", webhook_secret=WEBHOOK_SECRET)
    processor = StripeProcessor(settings, api_url=server.url)
    monkeypatch.setattr(runtime, "adapters", replace(adapters, card_processor=processor))
    return StripeCheckout(server, company)


def create_refund(**fields):
    refund = {"object": "refund", "id": uuid4().hex, "amount": 10_000, "status": "succeeded"}
    return refund | {"metadata": {}} | fields


def test_pinned_api_version_is_the_one_that_the_sdk_describes():
    assert stripe.api_version == API_VERSION


def test_card_payments_are_off_without_a_key(monkeypatch):
    monkeypatch.delenv("STRIPE_SECRET_KEY", raising=False)

    assert create_card_processor() is None


@pytest.mark.parametrize("webhook_secret", ["", " ", "whsec_"])
def test_production_refuses_to_start_without_a_webhook_secret(monkeypatch, webhook_secret):
    monkeypatch.setenv("STRIPE_SECRET_KEY", "sk_test_sample")
    monkeypatch.setenv("STRIPE_WEBHOOK_SECRET", webhook_secret)

    with pytest.raises(ValidationError, match="webhook_secret"):
        create_card_processor()


def test_checkout_is_a_direct_charge_that_returns_to_the_invoice(checkout, server):
    request = server.get_last_request("POST /v1/checkout/sessions")

    assert request.headers["Stripe-Account"] == checkout.account_ref
    assert request.params["line_items[0][price_data][unit_amount]"] == "50000"
    assert request.params["success_url"] == checkout.invoice.payment_url


def test_signed_webhook_records_the_payment(checkout):
    payment = checkout.confirm()

    assert (payment["amount"], payment["cardLabel"]) == (50_000, "Mastercard ending in 4444")


def test_webhook_for_an_unpaid_session_records_nothing(checkout):
    checkout.set_state("open", "unpaid")

    checkout.send_event("checkout.session.completed")

    assert checkout.invoice.list_payments() == []


@pytest.mark.parametrize(
    ("overrides", "expected_status"),
    [
        pytest.param({"secret": "whsec_forged"}, 400, id="forged"),
        pytest.param({"secret": ""}, 400, id="empty secret"),
        pytest.param({"timestamp": 1}, 400, id="old signature"),
        pytest.param({"account": None}, 204, id="platform account"),
        pytest.param({"livemode": True}, 204, id="other mode"),
    ],
)
def test_untrusted_webhook_changes_nothing(checkout, overrides, expected_status):
    checkout.set_paid()

    response = checkout.send_event("checkout.session.completed", **overrides)

    assert response.status_code == expected_status
    assert checkout.invoice.list_payments() == []


def test_webhook_from_another_companys_account_changes_nothing(checkout, server, other_company):
    other_checkout = StripeCheckout(server, other_company)
    checkout.set_paid()

    checkout.send_event("checkout.session.completed", account=other_checkout.account_ref)

    assert checkout.invoice.list_payments() == []


def test_decline_reason_comes_from_last_payment_error(checkout):
    error = {"type": "card_error", "message": "Your card has expired."}
    checkout.set_state("open", "unpaid", status="requires_payment_method", last_payment_error=error)

    checkout.send_event("payment_intent.payment_failed")

    assert checkout.invoice.get_card_payment()["checkout"]["failureReason"] == error["message"]


def test_refund_sends_a_key_derived_from_the_requests(checkout, server, admin):
    payment = checkout.confirm()
    server.set_response("POST /v1/refunds", create_refund())

    body = {"amount": 10_000, "reason": "Goodwill"}
    admin.post(f"/payments/{payment['id']}/refund", body, headers={"Idempotency-Key": "first"})

    request = server.get_last_request("POST /v1/refunds")
    assert request.headers["Idempotency-Key"] == f"{payment['id']}:first"
    assert request.params["payment_intent"] == checkout.intent_ref


@pytest.mark.parametrize(
    ("status", "expected_message"),
    [
        (400, "Stripe's own message"),
        (401, "The card processor isn't responding. Try again in a moment."),
        (500, "The card processor isn't responding. Try again in a moment."),
    ],
)
def test_failed_refund_request_records_nothing(checkout, server, admin, status, expected_message):
    payment = checkout.confirm()
    error = {"type": "invalid_request_error", "message": "Stripe's own message"}
    server.set_response("POST /v1/refunds", {"error": error}, status)

    body = {"amount": 10_000, "reason": "Goodwill"}
    response = admin.send("POST", f"/payments/{payment['id']}/refund", body)

    assert response.json()["message"] == expected_message
    assert checkout.invoice.get("paid") == (50_000,)


def test_refund_made_in_stripes_dashboard_is_recorded(checkout):
    checkout.confirm()
    checkout.set_paid(refunds=[create_refund()])

    checkout.send_event("refund.created", {"payment_intent": checkout.intent_ref})

    assert checkout.invoice.get("paid", "credited") == (40_000, 10_000)


def test_revoked_account_is_no_longer_connected(checkout, server, admin):
    error = {"type": "invalid_request_error", "code": "account_invalid", "message": "No access"}
    server.set_response(f"GET /v1/accounts/{checkout.account_ref}", {"error": error}, 403)

    checkout.send_event("account.application.deauthorized", {"object": "application"})

    assert admin.get("/card-account") == {"status": "not_connected"}
