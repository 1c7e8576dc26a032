"""Worked examples of each report. test_report_totals.py holds the property tests."""

from datetime import timedelta

import pytest

from eavelight.core.clock import get_today
from tests.support.fieldwork import clock_in, create_assigned_job, mark_done
from tests.support.queries import count_queries
from tests.support.records import create_invoice, create_item
from tests.support.reports import (
    add_lead,
    add_worked_job,
    get_report,
    issue_invoice,
    list_records,
    pay_invoice,
    refund_payment,
    reverse_payment,
)
from tests.support.schedule import TIME_ZONE, create_crew

REPORT_NAMES = ["revenue", "aging", "sales-tax", "win-rate", "crew-hours"]
NOVEMBER = {"fromDate": "2025-11-01", "toDate": "2025-11-30"}
DECEMBER = {"fromDate": "2025-12-01", "toDate": "2025-12-31"}
BOTH_MONTHS = {"fromDate": "2025-11-01", "toDate": "2025-12-31"}


def get_fields(figures, *names):
    return tuple(figures[name] for name in names)


def list_rows(report, *names):
    return [get_fields(row, *names) for row in report["rows"]]


def export_lines(company, name, **params):
    response = company.admin.send("GET", "/reports/csv", params={"report": name} | params)
    return response.raise_for_status().content.decode("utf-8-sig").splitlines()


def test_revenue_splits_a_month_by_method(company):
    invoice = issue_invoice(company)
    pay_invoice(company, invoice, 20_000, at="2025-11-05", method="check")
    pay_invoice(company, invoice, 5_000, at="2025-11-06", method="cash")

    report = get_report(company, "revenue", **NOVEMBER)

    assert list_rows(report, "card", "cash", "check", "amount") == [(0, 5_000, 20_000, 25_000)]


def test_revenue_month_ends_at_midnight_in_the_company_time_zone(company):
    invoice = issue_invoice(company)
    pay_invoice(company, invoice, 100, at="2025-11-30T23:59:59")
    pay_invoice(company, invoice, 200, at="2025-12-01T00:00")

    assert list_rows(get_report(company, "revenue", **BOTH_MONTHS), "amount") == [(100,), (200,)]


def test_revenue_subtracts_refunds_and_reversals_in_their_own_month(company):
    invoice = issue_invoice(company)
    refund_payment(company, pay_invoice(company, invoice, 900, "2025-11-05"), 300, "2025-12-02")
    reverse_payment(company, pay_invoice(company, invoice, 500, "2025-11-06"), "2025-12-03")

    report = get_report(company, "revenue", **BOTH_MONTHS)

    assert list_rows(report, "amount", "returned") == [(1_400, 0), (-800, -800)]


def test_revenue_rows_cover_exactly_the_range(company):
    report = get_report(company, "revenue", fromDate="2024-01-20", toDate="2024-03-05")

    assert list_rows(report, "fromDate", "toDate") == [
        ("2024-01-20", "2024-01-31"),
        ("2024-02-01", "2024-02-29"),
        ("2024-03-01", "2024-03-05"),
    ]


def test_revenue_without_a_range_starts_at_the_month_of_the_first_payment(company):
    pay_invoice(company, issue_invoice(company), 100, at="2025-11-05")

    assert get_report(company, "revenue")["rows"][0]["fromDate"] == "2025-11-01"


@pytest.mark.parametrize(
    ("days_late", "bucket"),
    [
        (0, "current"),
        (1, "days_1_to_30"),
        (30, "days_1_to_30"),
        (31, "days_31_to_60"),
        (60, "days_31_to_60"),
        (61, "days_61_to_90"),
        (90, "days_61_to_90"),
        (91, "over_90_days"),
    ],
)
def test_aging_counts_days_past_the_due_date(company, days_late, bucket):
    issue_invoice(company, dueDate=str(get_today(TIME_ZONE) - timedelta(days=days_late)))

    rows = get_report(company, "aging")["rows"]

    assert [row["bucket"] for row in rows if row["balance"]] == [bucket]


def test_aging_treats_an_invoice_without_a_due_date_as_current(company):
    company.admin.patch(f"/invoices/{issue_invoice(company)['id']}", {"dueDate": None})

    assert list_rows(get_report(company, "aging"), "bucket", "balance")[0] == ("current", 50_000)


def test_aging_range_selects_invoices_by_issue_date(company):
    issue_invoice(company, at="2025-11-30T23:30", total=100)
    issue_invoice(company, at="2025-12-01T00:30", total=200)

    assert get_report(company, "aging", **NOVEMBER)["total"]["balance"] == 100


def test_sales_tax_groups_invoices_by_rate(company):
    for tax_rate in (7, 8.25, 7):
        issue_invoice(company, total=48_000, taxRate=tax_rate)

    rows = list_rows(get_report(company, "sales-tax"), "taxRate", "taxableSales", "tax")

    assert rows == [(8.25, 48_000, 3_960), (7, 96_000, 6_720)]


def test_sales_tax_shares_a_discount_between_taxable_and_non_taxable_sales(company):
    items = [create_item(), create_item(qty=1, unitPrice=12_000, taxable=False)]
    issue_invoice(company, items=items, taxRate=7, discountPct=10)

    total = get_report(company, "sales-tax")["total"]

    assert get_fields(total, "taxableSales", "nonTaxableSales", "tax") == (43_200, 10_800, 3_024)


def test_sales_tax_excludes_drafts_and_void_invoices(company):
    create_invoice(company.admin, taxRate=7)
    invoice = issue_invoice(company, taxRate=7)
    refund_payment(company, pay_invoice(company, invoice, 1_000), 1_000)
    company.admin.post(f"/invoices/{invoice['id']}/void")

    assert get_report(company, "sales-tax")["rows"] == []


def test_sales_tax_deducts_a_credit_in_the_period_of_its_refund(company):
    invoice = issue_invoice(company, at="2025-11-05", total=48_000, taxRate=7)
    refund_payment(company, pay_invoice(company, invoice, 51_360), 10_700, at="2025-12-02")

    totals = [get_report(company, "sales-tax", **month)["total"] for month in (NOVEMBER, DECEMBER)]

    figures = [get_fields(total, "taxableSales", "tax") for total in totals]
    assert figures == [(48_000, 3_360), (-10_000, -700)]


def test_sales_tax_ignores_a_refund_without_a_credit(company):
    invoice = issue_invoice(company, total=48_000, taxRate=7)
    refund_payment(company, pay_invoice(company, invoice, 51_360), 10_700, isCredited=False)

    assert get_report(company, "sales-tax")["total"]["tax"] == 3_360


def test_sales_tax_is_zero_after_an_invoice_is_credited_in_parts(company):
    items = [create_item(qty=1, unitPrice=100), create_item(qty=1, unitPrice=100, taxable=False)]
    payment = pay_invoice(company, issue_invoice(company, items=items, taxRate=7), 207)
    for _ in range(3):
        refund_payment(company, payment, 69)

    total = get_report(company, "sales-tax")["total"]

    assert get_fields(total, "taxableSales", "nonTaxableSales", "tax") == (0, 0, 0)


def test_win_rate_counts_only_won_and_lost_leads(company):
    for stage in ("won", "won", "lost", "contacted"):
        add_lead(company, "referral", stage, value=10_000)

    rows = list_rows(get_report(company, "win-rate"), "leadCount", "winRate", "wonValue")

    assert rows == [(4, 66.7, 20_000)]


def test_win_rate_is_null_while_every_lead_is_open(company):
    add_lead(company, None, "contacted")

    assert list_rows(get_report(company, "win-rate"), "leadSource", "winRate") == [(None, None)]


def test_crew_hours_estimate_covers_every_assigned_member(company):
    first_id, second_id = company.crew.user_id, company.add_member("crew").user_id
    crew = create_crew(company.admin, memberIds=[first_id, second_id])
    shifts = [(first_id, "09:00", "11:30"), (second_id, "09:00", "11:00")]
    add_worked_job(company, "2025-11-05", crew, 120, shifts)

    report = get_report(company, "crew-hours", **NOVEMBER)

    assert list_rows(report, "jobCount", "estimatedMinutes", "workedMinutes") == [(1, 240, 270)]


def test_crew_hours_exclude_unfinished_jobs(company):
    shifts = [(company.crew.user_id, "09:00", "10:00")]
    add_worked_job(company, "2025-11-05", None, 120, shifts, is_done=False)

    assert get_report(company, "crew-hours")["rows"] == []


def test_crew_hours_count_a_job_with_an_open_clock_in_as_untimed(company):
    job = create_assigned_job(company)
    clock_in(company.crew, job)
    mark_done(company.crew, job)

    total = get_report(company, "crew-hours")["total"]

    assert get_fields(total, "jobCount", "estimatedMinutes", "untimedJobCount") == (0, 0, 1)


def test_export_writes_negative_dollars_as_numbers(company):
    payment = pay_invoice(company, issue_invoice(company), 10_050, at="2025-11-05")
    refund_payment(company, payment, 2_500, at="2025-12-02")

    assert export_lines(company, "revenue", **BOTH_MONTHS) == [
        "Month,Card,Cash,Check,Collected,Of which refunds and reversals",
        "2025-11,0.00,100.50,0.00,100.50,0.00",
        "2025-12,0.00,-25.00,0.00,-25.00,-25.00",
        "Total,0.00,75.50,0.00,75.50,-25.00",
    ]


def test_export_keeps_a_crew_name_as_text(company):
    add_worked_job(company, "2025-11-05", create_crew(company.admin, name="=1+1"), 60, [])

    assert export_lines(company, "crew-hours")[1].startswith("'=1+1,")


def add_one_of_each_record(company, day="2025-11-05"):
    pay_invoice(company, issue_invoice(company, at=day, taxRate=7), 3_500, at=day)
    add_lead(company, "referral", "won", value=90_000, at=day)
    add_worked_job(company, day, None, 60, [(company.crew.user_id, "09:00", "10:30")])


@pytest.mark.parametrize(
    ("name", "expected_line"),
    [
        ("aging", "Total,1,500.00"),
        ("sales-tax", "Total,1,0,500.00,0.00,35.00"),
        ("win-rate", "Total,1,1,0,0,100.0%,900.00"),
        ("crew-hours", "Total,1,60,90,1.00,1.50,0.50,0"),
    ],
)
def test_export_ends_with_the_total(company, name, expected_line):
    add_one_of_each_record(company)

    assert export_lines(company, name)[-1] == expected_line


def test_reports_exclude_another_company(company, other_company):
    add_one_of_each_record(other_company)

    for name in REPORT_NAMES:
        assert not any(get_report(company, name)["total"].values())
        assert list_records(company, name) == []


def test_query_counts_do_not_grow_with_the_records(company):
    paths = [f"/reports/{name}{suffix}" for name in REPORT_NAMES for suffix in ("", "/records")]
    add_one_of_each_record(company)
    initial_counts = [count_queries(company, path) for path in paths]

    add_one_of_each_record(company, day="2025-12-05")

    assert [count_queries(company, path) for path in paths] == initial_counts


def test_range_that_ends_before_it_starts_is_refused(admin):
    params = {"fromDate": "2025-12-01", "toDate": "2025-11-30"}

    response = admin.send("GET", "/reports/revenue", params=params)

    assert response.status_code == 422
    assert response.json()["fields"] == {"toDate": "Choose a last day on or after the first day"}


@pytest.mark.parametrize(
    ("name", "field"), [("aging", "bucket"), ("win-rate", "leadSource"), ("crew-hours", "crewId")]
)
def test_unknown_record_filter_is_refused_by_name(admin, name, field):
    response = admin.send("GET", f"/reports/{name}/records", params={field: "unknown"})

    assert list(response.json()["fields"]) == [field]
