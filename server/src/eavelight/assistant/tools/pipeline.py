from sqlalchemy import func, select

from eavelight.assistant.access import ToolContext
from eavelight.assistant.schemas import FigureOut, LinkOut, LinkTarget, SectionOut
from eavelight.assistant.tools.base import ToolArguments, ToolResult, format_count
from eavelight.core.money import format_currency
from eavelight.estimates.service import count_estimates
from eavelight.opportunities.models import CLOSED_STAGES, Stage
from eavelight.opportunities.service import calculate_stage_totals, match_due_follow_up

STAGE_LABELS = {
    Stage.NEW: "New Lead",
    Stage.CONTACTED: "Contacted",
    Stage.ESTIMATE_SENT: "Estimate Sent",
    Stage.WON: "Won",
    Stage.LOST: "Lost",
}


def get_pipeline(context: ToolContext, arguments: ToolArguments) -> ToolResult:
    session = context.session
    totals = calculate_stage_totals(session)
    open_totals = [total for stage, total in totals.items() if stage not in CLOSED_STAGES]
    leads = format_count(sum(total.count for total in open_totals), "open lead")
    value = format_currency(sum(total.value for total in open_totals))
    proposals = format_count(count_estimates(session).awaiting, "unsigned proposal")
    due_count = session.scalars(select(func.count()).where(match_due_follow_up(context.today)))
    follow_ups = format_count(due_count.one(), "follow-up")
    section = SectionOut(
        summary=f"You have {leads} worth {value}, {proposals} and {follow_ups} due.",
        figures=[
            FigureOut(
                label=STAGE_LABELS[stage],
                value=format_currency(total.value),
                detail=format_count(total.count, "lead"),
            )
            for stage, total in totals.items()
        ],
        link=LinkOut(target=LinkTarget.PIPELINE),
    )
    return ToolResult(section)
