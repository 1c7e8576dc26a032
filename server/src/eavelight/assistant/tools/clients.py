from sqlalchemy import or_, select

from eavelight.assistant.access import ToolContext
from eavelight.assistant.schemas import FigureOut, SectionOut
from eavelight.assistant.tools.base import ToolResult, describe_truncation, join_details
from eavelight.assistant.tools.client_lookup import (
    ClientArguments,
    describe_contact,
    require_client,
    search_clients,
)
from eavelight.assistant.tools.invoices import describe_invoice, load_invoices
from eavelight.assistant.tools.periods import format_date
from eavelight.assistant.tools.schedule import describe_job, load_jobs
from eavelight.clients.schemas import ClientOut
from eavelight.core.money import format_currency
from eavelight.core.search import normalize_text
from eavelight.estimates.schemas import EstimateQuery
from eavelight.estimates.service import list_estimates
from eavelight.invoices.models import Invoice
from eavelight.invoices.queries import IS_UNPAID, count_invoices
from eavelight.jobs.models import Job
from eavelight.jobs.service import IS_UNSCHEDULED, LAST_DAY, match_days
from eavelight.jobs.windows import get_local_date
from eavelight.messages.models import Message
from eavelight.messages.previews import create_preview

SUMMARY_RECORD_COUNT = 3


def describe_client(client: ClientOut) -> str:
    return join_details(client.name, describe_contact(client))


def find_clients(context: ToolContext, arguments: ClientArguments) -> ToolResult:
    if arguments.client and not arguments.client_id:
        page = search_clients(context.session, arguments.client)
        if len({normalize_text(client.name) for client in page.items}) > 1:
            count = "Many" if page.next_cursor else len(page.items)
            summary = f"{count} clients match “{arguments.client}”."
            summary += describe_truncation(page.next_cursor is not None)
            section = SectionOut(summary=summary, clients=page.items)
            return ToolResult(section, list(map(describe_client, page.items)), is_lookup=True)
    client = require_client(context.session, arguments)
    section = SectionOut(summary=f"I found {client.name}.", clients=[client])
    return ToolResult(section, [describe_client(client)], is_lookup=True)


def list_estimate_figures(context: ToolContext, client: ClientOut) -> list[FigureOut]:
    query = EstimateQuery(client_id=client.id, limit=SUMMARY_RECORD_COUNT)
    return [
        FigureOut(
            label=f"Estimate #{estimate.number}",
            value=format_currency(estimate.total),
            detail=estimate.status.capitalize(),
        )
        for estimate in list_estimates(context.session, query).items
    ]


def find_message_figure(context: ToolContext, client: ClientOut) -> FigureOut | None:
    message = context.session.scalar(
        select(Message)
        .where(Message.client_id == client.id, Message.is_from_client)
        .order_by(Message.created_at.desc())
        .limit(1)
    )
    if message is None:
        return None
    return FigureOut(
        label="Their last message",
        value=format_date(get_local_date(message.sent_at, context.time_zone), context.today),
        detail=f"“{create_preview(message)}”",
    )


def get_client_summary(context: ToolContext, arguments: ClientArguments) -> ToolResult:
    session = context.session
    client = require_client(session, arguments)
    balance = count_invoices(session, client.id).outstanding_balance
    unpaid_conditions = [Invoice.client_id == client.id, IS_UNPAID]
    invoices = load_invoices(context, unpaid_conditions, SUMMARY_RECORD_COUNT)
    is_upcoming = or_(IS_UNSCHEDULED, match_days(context.today, LAST_DAY, context.time_zone))
    jobs = load_jobs(context, [Job.client_id == client.id, is_upcoming], SUMMARY_RECORD_COUNT)
    figures = [*list_estimate_figures(context, client), find_message_figure(context, client)]
    section = SectionOut(
        summary=f"{client.name} owes {format_currency(balance) if balance else 'nothing'}.",
        figures=list(filter(None, figures)),
        clients=[client],
        jobs=jobs,
        invoices=invoices,
    )
    lines = [
        describe_client(client),
        *(describe_job(context, job) for job in jobs),
        *(describe_invoice(context, invoice) for invoice in invoices),
    ]
    return ToolResult(section, lines)
