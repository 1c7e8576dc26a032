from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.api import run_concurrently
from tests.support.records import create_invoice, record_payment


@pytest.fixture
def invoice(admin):
    return create_invoice(admin, total=50_000)


def get_invoice(api, invoice):
    return api.get(f"/invoices/{invoice['id']}")


def send_payment(api, invoice, amount, **options):
    body = {"amount": amount, "method": "cash"}
    return api.send("POST", f"/invoices/{invoice['id']}/payments", body, **options)


def send_reversal(api, payment):
    return api.send("POST", f"/payments/{payment['id']}/reverse", {"reason": "Bounced check"})


def test_partial_payment_lowers_the_balance(admin, invoice):
    record_payment(admin, invoice, 20_000, method="check", checkNo="1042")

    updated = get_invoice(admin, invoice)

    assert (updated["status"], updated["balance"]) == ("partial", 30_000)


def test_full_payment_marks_the_invoice_paid(admin, invoice):
    record_payment(admin, invoice, 50_000)

    assert get_invoice(admin, invoice)["status"] == "paid"


def test_record_payment_rejects_amount_above_balance(admin, invoice):
    record_payment(admin, invoice, 20_000)

    response = send_payment(admin, invoice, 40_000)

    assert (response.status_code, response.json()["message"]) == (422, "Amount exceeds balance")


def test_card_payment_cannot_be_recorded_by_hand(admin, invoice):
    body = {"amount": 100, "method": "card"}

    assert admin.send("POST", f"/invoices/{invoice['id']}/payments", body).status_code == 422


def test_void_invoice_takes_no_payment(admin, invoice):
    admin.post(f"/invoices/{invoice['id']}/void")

    assert send_payment(admin, invoice, 100).status_code == 409


def test_payments_count_as_deposit_until_the_deposit_is_covered(admin):
    invoice = create_invoice(admin, depositPct=50)

    payments = [record_payment(admin, invoice, amount) for amount in (10_000, 15_000, 5_000)]

    assert [payment["isDeposit"] for payment in payments] == [True, True, False]


def test_sixteen_simultaneous_payments_never_overpay(admin, invoice):
    responses = run_concurrently(16, lambda: send_payment(admin, invoice, 10_000))

    assert sorted(response.status_code for response in responses) == [201] * 5 + [422] * 11
    assert get_invoice(admin, invoice)["paid"] == 50_000


def test_simultaneous_retries_with_one_key_record_one_payment(admin, invoice):
    headers = {"Idempotency-Key": str(uuid4())}

    responses = run_concurrently(8, lambda: send_payment(admin, invoice, 10_000, headers=headers))

    assert len({response.json()["id"] for response in responses}) == 1
    assert get_invoice(admin, invoice)["paid"] == 10_000


def test_key_cannot_be_reused_for_another_amount(admin, invoice):
    headers = {"Idempotency-Key": str(uuid4())}
    send_payment(admin, invoice, 10_000, headers=headers)

    assert send_payment(admin, invoice, 20_000, headers=headers).status_code == 409


def test_reversal_reopens_the_balance(admin, invoice):
    send_reversal(admin, record_payment(admin, invoice, 50_000))

    updated = get_invoice(admin, invoice)

    assert (updated["status"], updated["balance"]) == ("sent", 50_000)


def test_reversal_is_appended_to_the_history(admin, invoice):
    send_reversal(admin, record_payment(admin, invoice, 20_000))

    history = admin.list(f"/invoices/{invoice['id']}/payments")

    expected = [(-20_000, False), (20_000, True)]
    assert [(entry["amount"], entry["isReversed"]) for entry in history] == expected


def test_simultaneous_reversals_reverse_a_payment_once(admin, invoice):
    payment = record_payment(admin, invoice, 20_000)

    responses = run_concurrently(6, lambda: send_reversal(admin, payment))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 5


@settings(max_examples=12, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(st.lists(st.tuples(st.integers(1, 60_000), st.booleans()), max_size=6))
def test_paid_equals_the_history_and_stays_within_the_total(admin, attempts):
    invoice = create_invoice(admin, total=50_000)
    for amount, is_reversed in attempts:
        response = send_payment(admin, invoice, amount)
        if response.is_success and is_reversed:
            send_reversal(admin, response.json())

    paid = get_invoice(admin, invoice)["paid"]

    history = admin.list(f"/invoices/{invoice['id']}/payments")
    assert 0 <= paid == sum(entry["amount"] for entry in history) <= 50_000
