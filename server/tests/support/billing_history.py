"""Hypothesis strategies for invoices and what happens to them, and a way to play them out."""

from datetime import date, datetime, timedelta

from hypothesis import strategies as st

from eavelight.checkouts.sync import receive_event
from eavelight.core.card_processor import MIN_CHARGE_CENTS
from eavelight.core.clock import get_today
from eavelight.invoices.models import Invoice
from eavelight.payments.models import Payment
from tests.support.cards import SentInvoice, connect_card_account
from tests.support.records import create_invoice, create_item
from tests.support.reports import pay_invoice, set_time
from tests.support.schedule import TIME_ZONE

FIRST_DAY = get_today(TIME_ZONE) - timedelta(days=120)

DAYS = st.integers(0, 120).map(lambda day_count: FIRST_DAY + timedelta(days=day_count))
# The evening is the next day in UTC.
LOCAL_TIMES = st.builds(
    lambda day, time: datetime.fromisoformat(f"{day}T{time}"),
    DAYS,
    st.sampled_from(["00:00", "12:00", "23:59:59"]),
)
RANGES = st.tuples(DAYS, DAYS).map(lambda days: {"fromDate": min(days), "toDate": max(days)})

ITEMS = st.builds(
    create_item,
    qty=st.sampled_from([1, 2.5, 33.33]),
    unitPrice=st.integers(1_000, 90_000),
    taxable=st.booleans(),
    optional=st.sampled_from([False, False, True]),
    selected=st.booleans(),
)
INVOICE_FIELDS = st.fixed_dictionaries(
    {
        "items": st.lists(ITEMS, min_size=2, max_size=4),
        "taxRate": st.sampled_from([0, 7, 8.125]),
        "discountPct": st.sampled_from([0, 10, 33.3333]),
        "dueDate": DAYS.map(date.isoformat),
    }
)
OUTCOMES = ["keep", "reverse", "refund", "refund_twice", "refund_without_credit", "fail_refund"]
# method, percent of the balance, what becomes of the payment
PAYMENTS = st.tuples(
    st.sampled_from(["card", "cash", "check"]), st.integers(1, 100), st.sampled_from(OUTCOMES)
)
# invoice fields, payments, whether the invoice is then refunded in full and voided
HISTORIES = st.lists(
    st.tuples(
        INVOICE_FIELDS,
        st.lists(PAYMENTS, min_size=1, max_size=2),
        st.sampled_from([False, False, True]),
    ),
    min_size=3,
    max_size=4,
)


def send_refund(company, payment, amount, **fields):
    body = {"amount": amount, "reason": "Wreath left off"} | fields
    company.admin.post(f"/payments/{payment['id']}/refund", body)


def play_payment(company, invoice, method, percent, outcome):
    amount = invoice.get("balance")[0] * percent // 100
    if amount < MIN_CHARGE_CENTS:
        return
    if method == "card":
        payment = invoice.pay_by_card(amount)
    else:
        payment = pay_invoice(company, invoice.record, amount, method=method)

    if outcome == "reverse" and method != "card":
        company.admin.post(f"/payments/{payment['id']}/reverse", {"reason": "Bounced"})
    elif outcome != "keep":
        for _ in range(2 if outcome == "refund_twice" else 1):
            send_refund(
                company, payment, amount // 3, isCredited=outcome != "refund_without_credit"
            )
    if outcome == "fail_refund" and method == "card":
        runtime = company.runtime
        receive_event(runtime, runtime.adapters.card_processor.fail_refunds(payment["providerRef"]))


def refund_and_void(company, invoice):
    for payment in invoice.list_payments():
        if payment["refundable"]:
            send_refund(company, payment, payment["refundable"])
    company.admin.post(f"{invoice.path}/void")


def play_history(company, history, draw_time):
    """Play `history`, beside a draft, and date each invoice and entry with `draw_time()`."""
    connect_card_account(company)
    create_invoice(company.admin, taxRate=7)
    for fields, payments, is_voided in history:
        invoice = SentInvoice(company, **fields)
        for payment in payments:
            play_payment(company, invoice, *payment)
        if is_voided:
            refund_and_void(company, invoice)
        set_time(company, Invoice.sent_at, invoice.record, draw_time())
        for entry in invoice.list_payments():
            set_time(company, Payment.at, entry, draw_time())
