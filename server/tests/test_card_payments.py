from dataclasses import replace

import pytest

from eavelight.checkouts.sync import receive_event, reconcile_checkouts
from eavelight.core.card_processor import CheckoutStatus
from tests.support.api import run_concurrently
from tests.support.cards import SentInvoice, connect_card_account, get_ref
from tests.support.records import record_payment
from tests.support.smtp import LocalSmtpServer


@pytest.fixture
def invoice(company):
    connect_card_account(company)
    return SentInvoice(company)


def test_account_is_incomplete_until_the_processor_approves_it(admin):
    admin.post("/card-account/onboarding")

    assert admin.get("/card-account") == {"status": "incomplete"}


def test_refresh_finds_an_approval_whose_webhook_never_came(admin, card_processor):
    card_processor.approve_account(get_ref(admin.post("/card-account/onboarding")["url"]))

    admin.post("/card-account/refresh")

    assert admin.get("/card-account") == {"status": "ready"}


def test_repeated_onboarding_continues_the_same_account(admin):
    assert admin.post("/card-account/onboarding") == admin.post("/card-account/onboarding")


def test_server_without_a_processor_says_so(invoice, admin, runtime, adapters, monkeypatch):
    monkeypatch.setattr(runtime, "adapters", replace(adapters, card_processor=None))

    assert admin.get("/card-account") == {"status": "unavailable"}
    assert invoice.get_card_payment()["isAvailable"] is False


def test_checkout_needs_a_connected_account(company):
    assert SentInvoice(company).send_checkout(100).json()["code"] == "cards_unavailable"


@pytest.mark.parametrize(
    ("amount", "expected_message"),
    [(49, "Card payments start at $0.50"), (50_001, "Amount exceeds balance")],
)
def test_checkout_refuses_an_amount_out_of_range(invoice, amount, expected_message):
    assert invoice.send_checkout(amount).json()["fields"] == {"amount": expected_message}


def test_link_cannot_start_a_checkout_for_another_invoice(company, invoice):
    other = SentInvoice(company, clientId=invoice.record["clientId"])

    response = invoice.portal.send("POST", f"/portal{other.path}/checkouts", {"amount": 100})

    assert response.status_code == 404


def test_confirmed_charge_is_recorded(invoice):
    payment = invoice.pay_by_card(20_000)

    assert (payment["method"], payment["cardLabel"]) == ("card", "Visa ending in 4242")
    assert invoice.get("status", "balance") == ("partial", 30_000)


def test_return_from_an_unpaid_checkout_records_nothing(invoice):
    invoice.start_checkout()

    invoice.portal.post(f"/portal{invoice.path}/checkouts/refresh")

    assert invoice.list_payments() == []


def test_decline_shows_its_reason_and_leaves_the_balance(invoice, runtime, card_processor):
    receive_event(runtime, card_processor.decline(invoice.start_checkout()))

    checkout = invoice.get_card_payment()["checkout"]
    assert checkout["failureReason"] == "Your card has insufficient funds."
    assert invoice.get("balance") == (50_000,)


def test_office_sees_a_declined_attempt(invoice, admin, runtime, card_processor):
    receive_event(runtime, card_processor.decline(invoice.start_checkout(20_000)))

    attempts = admin.list(f"{invoice.path}/card-attempts")

    assert [attempt["amount"] for attempt in attempts] == [20_000]


def test_concurrent_confirmations_give_one_payment_and_receipt(invoice, runtime, card_processor):
    event = card_processor.pay(invoice.start_checkout())

    run_concurrently(2, lambda: receive_event(runtime, event))

    assert len(invoice.list_payments()) == 1
    assert invoice.list_mail_subjects() == ["Receipt for invoice #1 from Sample Lighting"]


def test_decline_event_after_the_confirmation_changes_nothing(invoice, runtime, card_processor):
    checkout_ref = invoice.start_checkout()
    decline_event = card_processor.decline(checkout_ref)
    receive_event(runtime, card_processor.pay(checkout_ref))

    receive_event(runtime, decline_event)

    assert invoice.get_card_payment()["checkout"]["status"] == "succeeded"


def test_reconciliation_records_a_payment_without_a_webhook(invoice, runtime, card_processor):
    card_processor.pay(invoice.start_checkout())

    reconcile_checkouts(runtime)

    assert invoice.get("status") == ("paid",)


def test_new_checkout_closes_the_previous_one(invoice, card_processor):
    first_ref = invoice.start_checkout()

    invoice.start_checkout(20_000)

    assert card_processor.get_status(first_ref) == CheckoutStatus.CLOSED


def test_no_checkout_starts_while_one_awaits_confirmation(invoice, card_processor):
    card_processor.pay(invoice.start_checkout(), delay_seconds=3600)

    assert invoice.send_checkout(50_000).json()["status"] == "processing"


def test_cash_payment_closes_the_open_checkout(invoice, admin, card_processor):
    checkout_ref = invoice.start_checkout()

    record_payment(admin, invoice.record, 100)

    assert card_processor.get_status(checkout_ref) == CheckoutStatus.CLOSED


def test_charge_after_a_check_is_kept_and_flagged(invoice, admin, runtime, card_processor):
    checkout_ref = invoice.start_checkout(20_000)
    event = card_processor.pay(checkout_ref, delay_seconds=3600)
    record_payment(admin, invoice.record, 50_000, method="check")
    card_processor.update(checkout_ref, confirms_at=0)

    receive_event(runtime, event)

    assert invoice.get("paid", "balance", "overpaid") == (70_000, 0, 20_000)
    assert admin.get("/dashboard")["overpaidInvoiceCount"] == 1
    assert len(admin.list("/invoices", status="overpaid")) == 1


def test_charge_on_a_void_invoice_is_kept_and_flagged(invoice, admin, card_processor):
    card_processor.pay(invoice.start_checkout())

    admin.post(f"{invoice.path}/void")

    assert invoice.get("status", "overpaid") == ("void", 50_000)


def test_receipt_goes_through_smtp(invoice, runtime, adapters, monkeypatch):
    with LocalSmtpServer() as smtp:
        monkeypatch.setattr(runtime, "adapters", replace(adapters, mailer=smtp.mailer))
        invoice.pay_by_card(20_000)
        text = smtp.wait_for_message().get_body("plain").get_content()

    assert "$200.00 paid" in text
    assert "Your remaining balance is $300.00." in text


def test_office_can_email_a_receipt_for_cash(invoice, admin):
    payment = record_payment(admin, invoice.record, 100)

    admin.post(f"/payments/{payment['id']}/receipt")

    assert invoice.list_mail_subjects() == ["Receipt for invoice #1 from Sample Lighting"]
