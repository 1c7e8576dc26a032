import csv
import io
from datetime import datetime
from decimal import Decimal

import pytest
from sqlalchemy import update

from eavelight.invoices.models import Invoice
from eavelight.payments.models import Payment
from tests.support.queries import count_queries
from tests.support.records import create_client, create_invoice, create_item, record_payment

LEDGER_NAMES = ["invoice-lines", "payments", "tax"]
MIXED_PRICING = {
    "items": [
        create_item(qty=33.33, unitPrice=399),
        create_item(description="Storage", qty=1, unitPrice=7_501, taxable=False),
        create_item(description="Wreath", qty=1, unitPrice=9_900, optional=True),
    ],
    "taxRate": 8.25,
    "discountPct": 7.5,
}


def read_ledger(api, name, **params):
    response = api.send("GET", f"/exports/{name}.csv", params=params)
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))


def sum_cents(rows, heading):
    return sum(Decimal(row[heading]) for row in rows) * 100


def create_paid_invoice(admin, **fields):
    invoice = create_invoice(admin, **fields)
    record_payment(admin, invoice, invoice["total"])
    return invoice


@pytest.fixture
def refunded_invoice(company):
    invoice = create_paid_invoice(company.admin, **MIXED_PRICING)
    payment = company.admin.list(f"/invoices/{invoice['id']}/payments")[0]
    company.admin.post(f"/payments/{payment['id']}/refund", {"amount": 2_500, "reason": "Late"})
    return company.admin.get(f"/invoices/{invoice['id']}")


def test_invoice_lines_add_up_to_the_invoice_total(company, refunded_invoice):
    rows = read_ledger(company.admin, "invoice-lines")

    assert [(row["Type"], row["Quantity"], row["Amount"]) for row in rows] == [
        ("Item", "33.33", "132.99"),
        ("Item", "1", "75.01"),
        ("Discount", "", "-15.60"),
        ("Tax", "", "10.15"),
    ]
    assert sum_cents(rows, "Amount") == refunded_invoice["total"]


def test_payments_add_up_to_what_is_paid(company, refunded_invoice):
    rows = read_ledger(company.admin, "payments")

    assert [(row["Type"], row["Amount"]) for row in rows] == [
        ("Payment", "202.55"),
        ("Refund", "-25.00"),
    ]
    assert sum_cents(rows, "Amount") == refunded_invoice["paid"]


def test_tax_entries_add_up_to_the_sales_tax_report(company, refunded_invoice):
    rows = read_ledger(company.admin, "tax")

    total = company.admin.get("/reports/sales-tax")["total"]
    sums = [sum_cents(rows, heading) for heading in ("Taxable sales", "Non-taxable sales", "Tax")]
    assert sums == [total["taxableSales"], total["nonTaxableSales"], total["tax"]]
    assert [row["Type"] for row in rows] == ["Invoice", "Credit"]


@pytest.mark.parametrize("name", ["invoice-lines", "tax"])
def test_draft_and_void_invoices_are_left_out(company, name):
    create_invoice(company.admin)
    void_invoice = create_invoice(company.admin)
    for action in ("send", "void"):
        company.admin.post(f"/invoices/{void_invoice['id']}/{action}", {})

    assert read_ledger(company.admin, name) == []


@pytest.mark.parametrize("name", LEDGER_NAMES)
def test_range_follows_the_company_time_zone(company, name):
    create_paid_invoice(company.admin)
    # 11 PM on 31 December in Chicago.
    instant = datetime.fromisoformat("2027-01-01T05:00Z")
    with company.runtime.begin(company_id=None) as session:
        session.execute(update(Invoice).filter_by(company_id=company.id).values(sent_at=instant))
        session.execute(update(Payment).filter_by(company_id=company.id).values(at=instant))

    december_rows = read_ledger(company.admin, name, fromDate="2026-12-01", toDate="2026-12-31")

    assert "2026-12-31" in december_rows[0].values()
    assert read_ledger(company.admin, name, fromDate="2027-01-01") == []


@pytest.mark.parametrize("name", LEDGER_NAMES)
def test_client_name_is_not_a_formula(company, name):
    create_paid_invoice(company.admin, clientId=create_client(company.admin, name="=1+1")["id"])

    assert read_ledger(company.admin, name)[0]["Client"] == "'=1+1"


@pytest.mark.parametrize("name", LEDGER_NAMES)
def test_query_count_does_not_grow_with_invoices(company, name):
    path = f"/exports/{name}.csv"
    create_paid_invoice(company.admin)
    single_invoice_count = count_queries(company, path)
    create_paid_invoice(company.admin)

    assert count_queries(company, path) == single_invoice_count
