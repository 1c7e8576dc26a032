"""For any history, each figure is the sum of its records and agrees with the other screens."""

from datetime import datetime
from decimal import Decimal

from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

from eavelight.core.money import calculate_percentage
from eavelight.jobs.windows import get_local_date
from eavelight.opportunities.models import Stage
from tests.support.billing_history import DAYS, HISTORIES, LOCAL_TIMES, RANGES, play_history
from tests.support.company import SampleCompany
from tests.support.reports import add_lead, add_worked_job, get_report, list_records, sum_field
from tests.support.schedule import TIME_ZONE, create_crew

TAX_FIELDS = ("taxableSales", "nonTaxableSales", "tax")

# source, stage, value, time added
LEADS = st.tuples(
    st.sampled_from(["referral", "website", None]),
    st.sampled_from([stage.value for stage in Stage]),
    st.integers(0, 900_000),
    LOCAL_TIMES,
)
# index of the crew, estimated minutes, clock-out times, whether the job is done
JOBS = st.tuples(
    st.integers(0, 2),
    st.integers(15, 480),
    st.lists(st.sampled_from(["09:00:59", "10:30:30", "13:07:00"]), max_size=2),
    st.sampled_from([True, True, False]),
)

# Shrinking would replay hundreds of histories through the API.
few_examples = settings(
    max_examples=5, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
)


def draw_billing_company(http, runtime, data):
    company = SampleCompany(http, runtime)
    play_history(company, data.draw(HISTORIES), lambda: data.draw(LOCAL_TIMES))
    return company


def is_in_range(instant, date_range):
    day = get_local_date(datetime.fromisoformat(instant), TIME_ZONE)
    return date_range["fromDate"] <= day <= date_range["toDate"]


def check_revenue_figures(company, figures, date_range):
    def sum_records(**filters):
        return sum_field(list_records(company, "revenue", **date_range, **filters), "amount")

    assert figures["amount"] == sum_records()
    assert figures["returned"] == sum_records(isReturned=True)
    for method in ("card", "cash", "check"):
        assert figures[method] == sum_records(method=method)


@few_examples
@given(data=st.data(), date_range=RANGES)
def test_revenue_equals_the_sum_of_its_entries(http, runtime, data, date_range):
    company = draw_billing_company(http, runtime, data)
    payments = company.admin.list("/payments", limit=200)

    report = get_report(company, "revenue", **date_range)

    expected_payments = [entry for entry in payments if is_in_range(entry["at"], date_range)]
    assert report["total"]["amount"] == sum_field(expected_payments, "amount")
    check_revenue_figures(company, report["total"], date_range)
    for row in report["rows"]:
        check_revenue_figures(company, row, {"fromDate": row["fromDate"], "toDate": row["toDate"]})


@few_examples
@given(data=st.data())
def test_billing_reports_agree_with_the_dashboard(http, runtime, data):
    company = draw_billing_company(http, runtime, data)
    dashboard = company.admin.get("/dashboard")

    revenue = get_report(company, "revenue", fromDate=dashboard["revenue"][0]["month"])
    aging = get_report(company, "aging")

    months = [{"month": row["fromDate"], "amount": row["amount"]} for row in revenue["rows"]]
    assert months == dashboard["revenue"]
    assert aging["total"]["balance"] == dashboard["outstandingBalance"]
    assert aging["total"]["invoiceCount"] == dashboard["unpaidInvoiceCount"]
    assert aging["overdue"]["invoiceCount"] == dashboard["overdueInvoiceCount"]


@few_examples
@given(data=st.data(), date_range=st.one_of(RANGES, st.just({})))
def test_aging_equals_the_balances_of_its_invoices(http, runtime, data, date_range):
    company = draw_billing_company(http, runtime, data)

    report = get_report(company, "aging", **date_range)

    buckets = [(row, {"bucket": row["bucket"]}) for row in report["rows"]]
    totals = [(report["total"], {}), (report["overdue"], {"bucket": "overdue"})]
    for figures, filters in buckets + totals:
        invoices = list_records(company, "aging", **date_range, **filters)
        assert figures["balance"] == sum_field(invoices, "balance")
        assert figures["invoiceCount"] == len(invoices)


@few_examples
@given(data=st.data(), date_range=RANGES)
def test_sales_tax_equals_the_sum_of_its_entries(http, runtime, data, date_range):
    company = draw_billing_company(http, runtime, data)

    report = get_report(company, "sales-tax", **date_range)

    rates = [(row, {"taxRate": row["taxRate"]}) for row in report["rows"]]
    for figures, filters in [*rates, (report["total"], {})]:
        entries = list_records(company, "sales-tax", **date_range, **filters)
        assert [figures[name] for name in TAX_FIELDS] == [
            sum_field(entries, name) for name in TAX_FIELDS
        ]
        assert figures["invoiceCount"] + figures["creditCount"] == len(entries)


@few_examples
@given(data=st.data())
def test_sales_tax_entries_reproduce_each_invoice_less_its_credits(http, runtime, data):
    company = draw_billing_company(http, runtime, data)
    invoices = [
        item for item in company.admin.list("/invoices") if item["status"] not in ("draft", "void")
    ]

    entries = list_records(company, "sales-tax")

    assert {entry["invoiceId"] for entry in entries} == {invoice["id"] for invoice in invoices}
    for summary in invoices:
        invoice = company.admin.get(f"/invoices/{summary['id']}")
        own_entries = [entry for entry in entries if entry["invoiceId"] == invoice["id"]]
        (sale,) = (entry for entry in own_entries if not entry["isCredit"])
        tax_rate = Decimal(str(invoice["taxRate"]))
        assert calculate_percentage(sale["taxableSales"], tax_rate) == invoice["tax"] == sale["tax"]
        net_total = sum(sum_field(own_entries, name) for name in TAX_FIELDS)
        assert net_total == invoice["total"] - invoice["credited"]


@few_examples
@given(leads=st.lists(LEADS, min_size=5, max_size=8), date_range=st.one_of(RANGES, st.just({})))
def test_win_rate_counts_its_leads(http, runtime, leads, date_range):
    company = SampleCompany(http, runtime)
    for lead in leads:
        add_lead(company, *lead)

    report = get_report(company, "win-rate", **date_range)

    sources = [(row, {"leadSource": row["leadSource"] or "none"}) for row in report["rows"]]
    for figures, filters in [*sources, (report["total"], {})]:
        records = {
            outcome: list_records(company, "win-rate", outcome=outcome, **date_range, **filters)
            for outcome in ("won", "lost", "open")
        }
        assert {name: len(items) for name, items in records.items()} == {
            name: figures[f"{name}Count"] for name in records
        }
        assert figures["leadCount"] == sum(map(len, records.values()))
        assert figures["wonValue"] == sum_field(records["won"], "value")


@few_examples
@given(leads=st.lists(LEADS, min_size=5, max_size=8))
def test_win_rate_agrees_with_the_dashboard(http, runtime, leads):
    company = SampleCompany(http, runtime)
    for lead in leads:
        add_lead(company, *lead)
    dashboard = company.admin.get("/dashboard")

    total = get_report(company, "win-rate")["total"]

    assert total["leadCount"] == sum(dashboard["pipelineCounts"].values())
    assert total["wonCount"] == dashboard["pipelineCounts"]["won"]
    assert total["wonValue"] == dashboard["pipelineValues"]["won"]


@few_examples
@given(jobs=st.dictionaries(DAYS, JOBS, min_size=4, max_size=6))
def test_crew_hours_equal_the_sum_of_their_jobs_on_the_timesheets(http, runtime, jobs):
    company = SampleCompany(http, runtime)
    member_ids = [company.crew.user_id, company.staff.user_id]
    crews = [
        None,
        *(create_crew(company.admin, name=user_id, memberIds=[user_id]) for user_id in member_ids),
    ]
    for day, (crew_index, duration_minutes, clock_outs, is_done) in jobs.items():
        shifts = [
            (user_id, "09:00", end) for user_id, end in zip(member_ids, clock_outs, strict=False)
        ]
        add_worked_job(company, day, crews[crew_index], duration_minutes, shifts, is_done)
    timesheet_minutes = {
        row["job"]["id"]: row["minutes"]
        for day in jobs
        for row in company.admin.get("/timesheets", date=day)["jobs"]
    }

    report = get_report(company, "crew-hours")

    rows = [
        (row, {"crewId": row["crew"]["id"] if row["crew"] else "none"}) for row in report["rows"]
    ]
    for figures, filters in [*rows, (report["total"], {})]:
        timed_jobs = list_records(company, "crew-hours", **filters)
        untimed_jobs = list_records(company, "crew-hours", isTimed=False, **filters)
        assert (figures["jobCount"], figures["untimedJobCount"]) == (
            len(timed_jobs),
            len(untimed_jobs),
        )
        assert figures["estimatedMinutes"] == sum_field(timed_jobs, "estimatedMinutes")
        assert figures["workedMinutes"] == sum_field(timed_jobs, "workedMinutes")
        assert figures["workedMinutes"] == sum(timesheet_minutes[job["id"]] for job in timed_jobs)
