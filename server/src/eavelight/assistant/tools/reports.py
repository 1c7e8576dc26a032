"""Each report as a sentence with its total, and a figure for each of its rows."""

from collections.abc import Callable

from sqlalchemy.orm import Session

from eavelight.assistant.access import ToolContext
from eavelight.assistant.schemas import FigureOut, LinkOut, LinkTarget, SectionOut
from eavelight.assistant.tools.base import ToolResult, format_count, join_details
from eavelight.assistant.tools.periods import PeriodArguments, describe_range
from eavelight.core.money import format_currency, format_percent
from eavelight.jobs.windows import format_duration
from eavelight.reports.aging import build_aging_report
from eavelight.reports.crew_hours import build_crew_hours_report
from eavelight.reports.labels import AGE_BUCKET_LABELS, LEAD_SOURCE_LABELS, NO_CREW_LABEL
from eavelight.reports.ranges import DateRange
from eavelight.reports.revenue import build_revenue_report
from eavelight.reports.sales_tax import build_sales_tax_report
from eavelight.reports.schemas import ReportName, RevenueFiguresOut, WinFiguresOut
from eavelight.reports.win_rate import build_win_rate_report


class ReportArguments(PeriodArguments):
    report: ReportName


def describe_methods(figures: RevenueFiguresOut) -> str:
    amounts = {"card": figures.card, "cash": figures.cash, "check": figures.check}
    return join_details(
        *(f"{format_currency(amount)} {method}" for method, amount in amounts.items() if amount)
    )


def summarize_revenue(session: Session, date_range: DateRange, period_text: str) -> SectionOut:
    report = build_revenue_report(session, date_range)
    summary = f"You collected {format_currency(report.total.amount)} {period_text}"
    if report.total.returned:
        summary += f", after {format_currency(-report.total.returned)} in refunds and reversals"
    figures = [
        FigureOut(
            label=f"{row.from_date:%B %Y}",
            value=format_currency(row.amount),
            detail=describe_methods(row),
        )
        for row in report.rows
        if row.entry_count
    ]
    return SectionOut(summary=f"{summary}.", figures=figures)


def summarize_aging(session: Session, date_range: DateRange, period_text: str) -> SectionOut:
    """Age is counted to today, so this covers every unpaid invoice whatever `date_range` is."""
    report = build_aging_report(session, DateRange())
    balance, overdue = (format_currency(item.balance) for item in (report.total, report.overdue))
    figures = [
        FigureOut(
            label=AGE_BUCKET_LABELS[row.bucket],
            value=format_currency(row.balance),
            detail=format_count(row.invoice_count, "invoice"),
        )
        for row in report.rows
        if row.invoice_count
    ]
    summary = f"As of today you're owed {balance}, of which {overdue} is overdue."
    return SectionOut(summary=summary, figures=figures)


def summarize_sales_tax(session: Session, date_range: DateRange, period_text: str) -> SectionOut:
    report = build_sales_tax_report(session, date_range)
    figures = [
        FigureOut(
            label=f"At {format_percent(row.tax_rate)}",
            value=format_currency(row.tax),
            detail=f"On {format_currency(row.taxable_sales)} of taxable sales",
        )
        for row in report.rows
    ]
    summary = f"You invoiced {format_currency(report.total.tax)} in sales tax {period_text}."
    return SectionOut(summary=summary, figures=figures)


def format_win_rate(figures: WinFiguresOut) -> str:
    return "None closed" if figures.win_rate is None else f"{figures.win_rate:g}%"


def summarize_win_rate(session: Session, date_range: DateRange, period_text: str) -> SectionOut:
    report = build_win_rate_report(session, date_range)
    summary = (
        f"You won {format_win_rate(report.total)} of the closed leads that came in {period_text}."
    )
    if report.total.win_rate is None:
        summary = f"No lead that came in {period_text} is won or lost yet."
    figures = [
        FigureOut(
            label=LEAD_SOURCE_LABELS[row.lead_source],
            value=format_win_rate(row),
            detail=f"{row.won_count:,} won, {row.lost_count:,} lost, {row.open_count:,} open",
        )
        for row in report.rows
    ]
    return SectionOut(summary=summary, figures=figures)


def format_minutes(minute_count: int) -> str:
    return format_duration(minute_count) or "0 hr"


def summarize_crew_hours(session: Session, date_range: DateRange, period_text: str) -> SectionOut:
    report = build_crew_hours_report(session, date_range)
    total = report.total
    if total.job_count == 0:
        return SectionOut(summary=f"No finished job has clocked hours {period_text}.")
    summary = (
        f"Crews worked {format_minutes(total.worked_minutes)} against an estimated "
        f"{format_minutes(total.estimated_minutes)} on finished jobs {period_text}."
    )
    figures = [
        FigureOut(
            label=row.crew.name if row.crew else NO_CREW_LABEL,
            value=format_minutes(row.worked_minutes),
            detail=join_details(
                f"{format_minutes(row.estimated_minutes)} estimated",
                format_count(row.job_count, "job"),
            ),
        )
        for row in report.rows
        if row.job_count
    ]
    return SectionOut(summary=summary, figures=figures)


SUMMARIZERS: dict[ReportName, Callable[[Session, DateRange, str], SectionOut]] = {
    ReportName.REVENUE: summarize_revenue,
    ReportName.AGING: summarize_aging,
    ReportName.SALES_TAX: summarize_sales_tax,
    ReportName.WIN_RATE: summarize_win_rate,
    ReportName.CREW_HOURS: summarize_crew_hours,
}


def get_report(context: ToolContext, arguments: ReportArguments) -> ToolResult:
    days = arguments.resolve_range(context.today, "this_year")
    date_range = DateRange(from_date=days.first_day, to_date=days.last_day)
    period_text = describe_range(days, context.today)
    section = SUMMARIZERS[arguments.report](context.session, date_range, period_text)
    section.link = LinkOut(target=LinkTarget.REPORT, report=arguments.report)
    if arguments.report != ReportName.AGING:
        section.link.from_date, section.link.to_date = days.first_day, days.last_day
    return ToolResult(section)
