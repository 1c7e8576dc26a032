import pytest

from eavelight.checkouts.sync import receive_event
from eavelight.core.card_processor import ProcessorUnavailableError
from tests.support.api import run_concurrently
from tests.support.cards import SentInvoice, connect_card_account
from tests.support.records import record_payment


@pytest.fixture
def invoice(company):
    connect_card_account(company)
    return SentInvoice(company)


def send_refund(admin, payment, amount, headers=None, **fields):
    body = {"amount": amount, "reason": "Wreath left off"} | fields
    return admin.send("POST", f"/payments/{payment['id']}/refund", body, headers=headers)


def test_refund_carries_an_equal_credit(invoice, admin):
    send_refund(admin, invoice.pay_by_card(), 10_000)

    assert invoice.get("status", "paid", "credited", "balance") == ("paid", 40_000, 10_000, 0)


def test_refund_without_a_credit_reopens_the_balance(invoice, admin):
    send_refund(admin, invoice.pay_by_card(), 10_000, isCredited=False)

    assert invoice.get("status", "balance") == ("partial", 10_000)


def test_outstanding_balance_excludes_credits(invoice, admin):
    send_refund(admin, invoice.pay_by_card(20_000), 5_000)

    assert admin.get("/dashboard")["outstandingBalance"] == 30_000
    assert admin.get("/invoices/counts")["outstandingBalance"] == 30_000


def test_refund_of_an_overpayment_needs_no_credit(invoice, admin, card_processor):
    card_processor.pay(invoice.start_checkout(20_000))
    record_payment(admin, invoice.record, 50_000)

    send_refund(admin, invoice.list_payments()[0], 20_000)

    assert invoice.get("paid", "credited", "overpaid") == (50_000, 0, 0)


def test_card_refund_emails_the_client(invoice, admin):
    send_refund(admin, invoice.pay_by_card(), 100)

    assert invoice.list_mail_subjects()[0] == "Refund for invoice #1 from Sample Lighting"


def test_refunds_cannot_exceed_the_payment(invoice, admin):
    payment = invoice.pay_by_card()
    send_refund(admin, payment, 30_000)

    response = send_refund(admin, payment, 30_000)

    assert response.json()["fields"] == {"amount": "You can refund up to $200.00"}


@pytest.mark.parametrize("method", ["card", "cash"])
def test_concurrent_refunds_cannot_exceed_the_payment(invoice, admin, method):
    is_card = method == "card"
    payment = invoice.pay_by_card() if is_card else record_payment(admin, invoice.record, 50_000)

    responses = run_concurrently(2, lambda: send_refund(admin, payment, 30_000))

    assert sorted(response.status_code for response in responses) == [201, 422]


def test_retry_after_a_lost_response_refunds_once(invoice, admin, card_processor, monkeypatch):
    payment, headers = invoice.pay_by_card(), {"Idempotency-Key": "refund-1"}
    create_refund = card_processor.create_refund

    def create_refund_and_time_out(*arguments):
        create_refund(*arguments)
        raise ProcessorUnavailableError

    with monkeypatch.context() as patch:
        patch.setattr(card_processor, "create_refund", create_refund_and_time_out)
        assert send_refund(admin, payment, 10_000, headers).status_code == 503
    send_refund(admin, payment, 10_000, headers)

    assert len(card_processor.list_refunds(payment["providerRef"])) == 1
    assert invoice.get("paid") == (40_000,)


def test_refund_that_fails_later_is_flagged_once(invoice, admin, runtime, card_processor):
    payment = invoice.pay_by_card()
    send_refund(admin, payment, 10_000)
    event = card_processor.fail_refunds(payment["providerRef"])

    receive_event(runtime, event)
    receive_event(runtime, event)

    assert invoice.get("paid", "overpaid") == (50_000, 10_000)
    assert invoice.list_payments()[-1]["refundable"] == 50_000


def test_refund_that_fails_later_notifies_the_office(invoice, admin, runtime, card_processor):
    payment = invoice.pay_by_card()
    send_refund(admin, payment, 10_000)

    receive_event(runtime, card_processor.fail_refunds(payment["providerRef"]))

    assert admin.list("/notifications")[0]["kind"] == "refund_failed"


def test_fully_refunded_invoice_can_be_voided(invoice, admin):
    send_refund(admin, invoice.pay_by_card(), 50_000)

    assert admin.post(f"{invoice.path}/void")["status"] == "void"


def test_card_payment_cannot_be_reversed(invoice, admin):
    path = f"/payments/{invoice.pay_by_card()['id']}/reverse"

    assert admin.send("POST", path, {"reason": "Mistake"}).status_code == 409


def test_refunded_cash_payment_cannot_be_reversed(invoice, admin):
    payment = record_payment(admin, invoice.record, 50_000)
    send_refund(admin, payment, 100)

    response = admin.send("POST", f"/payments/{payment['id']}/reverse", {"reason": "Mistake"})

    assert response.status_code == 409


def test_reversed_payment_cannot_be_refunded(invoice, admin):
    payment = record_payment(admin, invoice.record, 50_000)
    admin.post(f"/payments/{payment['id']}/reverse", {"reason": "Bounced"})

    assert send_refund(admin, payment, 100).status_code == 409
