"""Each report's table as CSV. Amounts are dollars, and the last row is the total."""

from collections.abc import Callable

from sqlalchemy.orm import Session

from eavelight.core.csv_export import Cell, CsvResponse, create_csv_response
from eavelight.core.money import convert_to_dollars, format_percent
from eavelight.reports.aging import build_aging_report
from eavelight.reports.crew_hours import build_crew_hours_report
from eavelight.reports.labels import AGE_BUCKET_LABELS, LEAD_SOURCE_LABELS, NO_CREW_LABEL
from eavelight.reports.ranges import DateRange
from eavelight.reports.revenue import build_revenue_report
from eavelight.reports.sales_tax import build_sales_tax_report
from eavelight.reports.schemas import (
    AgingFiguresOut,
    HoursFiguresOut,
    ReportExportQuery,
    ReportName,
    RevenueFiguresOut,
    TaxFiguresOut,
    WinFiguresOut,
)
from eavelight.reports.win_rate import build_win_rate_report
from eavelight.timesheets.export import convert_to_hours

# Cells by column heading.
Row = dict[str, Cell]

TOTAL_LABEL = "Total"


def build_revenue_table(session: Session, date_range: DateRange) -> list[Row]:
    def build_row(label: str, figures: RevenueFiguresOut) -> Row:
        return {
            "Month": label,
            "Card": convert_to_dollars(figures.card),
            "Cash": convert_to_dollars(figures.cash),
            "Check": convert_to_dollars(figures.check),
            "Collected": convert_to_dollars(figures.amount),
            "Of which refunds and reversals": convert_to_dollars(figures.returned),
        }

    report = build_revenue_report(session, date_range)
    rows = [build_row(f"{row.from_date:%Y-%m}", row) for row in report.rows]
    return [*rows, build_row(TOTAL_LABEL, report.total)]


def build_aging_table(session: Session, date_range: DateRange) -> list[Row]:
    report = build_aging_report(session, date_range)

    def build_row(label: str, figures: AgingFiguresOut) -> Row:
        return {
            f"Age on {report.today}": label,
            "Invoices": figures.invoice_count,
            "Balance": convert_to_dollars(figures.balance),
        }

    rows = [build_row(AGE_BUCKET_LABELS[row.bucket], row) for row in report.rows]
    return [*rows, build_row(TOTAL_LABEL, report.total)]


def build_sales_tax_table(session: Session, date_range: DateRange) -> list[Row]:
    def build_row(label: str, figures: TaxFiguresOut) -> Row:
        return {
            "Rate": label,
            "Invoices": figures.invoice_count,
            "Credits": figures.credit_count,
            "Taxable sales": convert_to_dollars(figures.taxable_sales),
            "Non-taxable sales": convert_to_dollars(figures.non_taxable_sales),
            "Tax": convert_to_dollars(figures.tax),
        }

    report = build_sales_tax_report(session, date_range)
    rows = [build_row(format_percent(row.tax_rate), row) for row in report.rows]
    return [*rows, build_row(TOTAL_LABEL, report.total)]


def build_win_rate_table(session: Session, date_range: DateRange) -> list[Row]:
    def build_row(label: str, figures: WinFiguresOut) -> Row:
        return {
            "Source": label,
            "Leads": figures.lead_count,
            "Won": figures.won_count,
            "Lost": figures.lost_count,
            "Open": figures.open_count,
            "Win rate": None if figures.win_rate is None else f"{figures.win_rate}%",
            "Won value": convert_to_dollars(figures.won_value),
        }

    report = build_win_rate_report(session, date_range)
    rows = [build_row(LEAD_SOURCE_LABELS[row.lead_source], row) for row in report.rows]
    return [*rows, build_row(TOTAL_LABEL, report.total)]


def build_crew_hours_table(session: Session, date_range: DateRange) -> list[Row]:
    def build_row(label: str, figures: HoursFiguresOut) -> Row:
        return {
            "Crew": label,
            "Jobs": figures.job_count,
            "Estimated minutes": figures.estimated_minutes,
            "Worked minutes": figures.worked_minutes,
            "Estimated hours": convert_to_hours(figures.estimated_minutes),
            "Worked hours": convert_to_hours(figures.worked_minutes),
            "Hours over": convert_to_hours(figures.worked_minutes - figures.estimated_minutes),
            "Jobs with missing hours": figures.untimed_job_count,
        }

    report = build_crew_hours_report(session, date_range)
    rows = [build_row(row.crew.name if row.crew else NO_CREW_LABEL, row) for row in report.rows]
    return [*rows, build_row(TOTAL_LABEL, report.total)]


TABLE_BUILDERS: dict[ReportName, Callable[[Session, DateRange], list[Row]]] = {
    ReportName.REVENUE: build_revenue_table,
    ReportName.AGING: build_aging_table,
    ReportName.SALES_TAX: build_sales_tax_table,
    ReportName.WIN_RATE: build_win_rate_table,
    ReportName.CREW_HOURS: build_crew_hours_table,
}


def export_report(session: Session, query: ReportExportQuery) -> CsvResponse:
    rows = TABLE_BUILDERS[query.report](session, query)
    cells = [list(row.values()) for row in rows]
    return create_csv_response(f"{query.report}.csv", list(rows[0]), cells)
