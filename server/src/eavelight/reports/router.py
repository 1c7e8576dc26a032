from typing import Annotated

from fastapi import APIRouter, Query

from eavelight.accounts.access import Office
from eavelight.core.csv_export import CsvResponse
from eavelight.core.pagination import Page
from eavelight.invoices.schemas import InvoiceSummaryOut
from eavelight.opportunities.schemas import OpportunityOut
from eavelight.payments.schemas import PaymentOut
from eavelight.reports import aging, crew_hours, export, revenue, sales_tax, win_rate
from eavelight.reports.ranges import DateRange
from eavelight.reports.schemas import (
    AgingRecordQuery,
    AgingReportOut,
    CrewHoursRecordQuery,
    CrewHoursReportOut,
    JobLabourOut,
    ReportExportQuery,
    RevenueRecordQuery,
    RevenueReportOut,
    SalesTaxRecordQuery,
    SalesTaxReportOut,
    TaxEntryOut,
    WinRateRecordQuery,
    WinRateReportOut,
)

router = APIRouter(prefix="/reports", tags=["reports"])

RangeQuery = Annotated[DateRange, Query()]


@router.get("/revenue")
def get_revenue_report(context: Office, query: RangeQuery) -> RevenueReportOut:
    """Return the money collected by month and method, less refunds and reversals."""
    return revenue.build_revenue_report(context.session, query)


@router.get("/revenue/records")
def list_revenue_records(
    context: Office, query: Annotated[RevenueRecordQuery, Query()]
) -> Page[PaymentOut]:
    return Page[PaymentOut].model_validate(revenue.list_revenue_records(context.session, query))


@router.get("/aging")
def get_aging_report(context: Office, query: RangeQuery) -> AgingReportOut:
    """Return today's unpaid balances by age, for the invoices issued in the range."""
    return aging.build_aging_report(context.session, query)


@router.get("/aging/records")
def list_aging_records(
    context: Office, query: Annotated[AgingRecordQuery, Query()]
) -> Page[InvoiceSummaryOut]:
    return aging.list_aging_records(context.session, query)


@router.get("/sales-tax")
def get_sales_tax_report(context: Office, query: RangeQuery) -> SalesTaxReportOut:
    """Return the tax on the invoices issued in the range, less that of its credits."""
    return sales_tax.build_sales_tax_report(context.session, query)


@router.get("/sales-tax/records")
def list_sales_tax_records(
    context: Office, query: Annotated[SalesTaxRecordQuery, Query()]
) -> Page[TaxEntryOut]:
    return Page[TaxEntryOut].model_validate(
        sales_tax.list_sales_tax_records(context.session, query)
    )


@router.get("/win-rate")
def get_win_rate_report(context: Office, query: RangeQuery) -> WinRateReportOut:
    """Return the outcomes of the leads added in the range, by source."""
    return win_rate.build_win_rate_report(context.session, query)


@router.get("/win-rate/records")
def list_win_rate_records(
    context: Office, query: Annotated[WinRateRecordQuery, Query()]
) -> Page[OpportunityOut]:
    return win_rate.list_win_rate_records(context.session, query)


@router.get("/crew-hours")
def get_crew_hours_report(context: Office, query: RangeQuery) -> CrewHoursReportOut:
    """Return worked and estimated minutes of the done jobs that start in the range, by crew."""
    return crew_hours.build_crew_hours_report(context.session, query)


@router.get("/crew-hours/records")
def list_crew_hours_records(
    context: Office, query: Annotated[CrewHoursRecordQuery, Query()]
) -> Page[JobLabourOut]:
    return Page[JobLabourOut].model_validate(
        crew_hours.list_crew_hours_records(context.session, query)
    )


@router.get("/csv", response_class=CsvResponse)
def export_report(context: Office, query: Annotated[ReportExportQuery, Query()]) -> CsvResponse:
    return export.export_report(context.session, query)
