"""Every tool that the assistant has. None of them writes."""

import json
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from pydantic import ValidationError

from eavelight.assistant.access import ToolContext
from eavelight.assistant.schemas import ChoiceOut, SectionOut, ToolRequest
from eavelight.assistant.tools.base import (
    ClarificationNeededError,
    ToolArguments,
    ToolResult,
    join_details,
)
from eavelight.assistant.tools.client_lookup import ClientArguments
from eavelight.assistant.tools.clients import find_clients, get_client_summary
from eavelight.assistant.tools.drafts import DraftArguments, draft_estimate
from eavelight.assistant.tools.invoices import UnpaidArguments, list_unpaid_invoices
from eavelight.assistant.tools.json_schema import build_json_schema
from eavelight.assistant.tools.open_slots import SlotArguments, find_open_slots
from eavelight.assistant.tools.pipeline import get_pipeline
from eavelight.assistant.tools.reports import ReportArguments, get_report
from eavelight.assistant.tools.schedule import ScheduleArguments, get_schedule
from eavelight.assistant.tools.stock import StockArguments, get_stock
from eavelight.core.errors import ApiError
from eavelight.core.language_model import ToolDefinition


@dataclass(frozen=True)
class Tool:
    run: Callable[[ToolContext, Any], ToolResult]
    arguments_model: type[ToolArguments]
    description: str


TOOLS = [
    Tool(find_clients, ClientArguments, "Find clients and their contact details."),
    Tool(
        get_client_summary,
        ClientArguments,
        "One client's balance, contact details, next jobs, estimates and last message.",
    ),
    Tool(get_schedule, ScheduleArguments, "Jobs and their times. Defaults to all upcoming jobs."),
    Tool(find_open_slots, SlotArguments, "The first times at which a crew is free."),
    Tool(list_unpaid_invoices, UnpaidArguments, "Who owes money, with the total."),
    Tool(get_pipeline, ToolArguments, "Leads by stage, unsigned proposals and follow-ups due."),
    Tool(get_stock, StockArguments, "Inventory on hand, by location."),
    Tool(
        get_report,
        ReportArguments,
        "revenue: money collected. aging: unpaid invoices by age. sales-tax: tax by rate. "
        "win-rate: leads won by source. crew-hours: hours against estimates. "
        "Defaults to this year.",
    ),
    Tool(draft_estimate, DraftArguments, "Price a draft estimate for the user to review."),
]
TOOLS_BY_NAME = {tool.run.__name__: tool for tool in TOOLS}
TOOL_DEFINITIONS = [
    ToolDefinition(name, tool.description, build_json_schema(tool.arguments_model))
    for name, tool in TOOLS_BY_NAME.items()
]


class InvalidToolCallError(Exception):
    """The message tells the model how to correct its call."""


@dataclass(frozen=True)
class ToolOutcome:
    request: ToolRequest
    result: ToolResult

    @property
    def model_text(self) -> str:
        """The result's text, and the call that each choice stands for."""
        choice_lines = (
            f"Arguments for choice {number}: {choice.tool_request.arguments}"
            for number, choice in enumerate(self.result.section.choices, start=1)
        )
        return "\n".join([self.result.text, *choice_lines])


def parse_arguments(name: str, arguments_json: str) -> ToolArguments:
    if name not in TOOLS_BY_NAME:
        raise InvalidToolCallError(f"Unknown tool. Use one of: {', '.join(TOOLS_BY_NAME)}")
    try:
        return TOOLS_BY_NAME[name].arguments_model.model_validate_json(arguments_json)
    except ValidationError as error:
        problems = (
            f"{'.'.join(map(str, detail['loc'])) or 'arguments'}: {detail['msg']}"
            for detail in error.errors()
        )
        raise InvalidToolCallError("; ".join(problems)) from error


def build_request(name: str, arguments: ToolArguments, **changes: Any) -> ToolRequest:
    values = arguments.model_dump(mode="json", exclude_unset=True) | changes
    return ToolRequest(name=name, arguments=json.dumps(values, ensure_ascii=False))


def build_question(
    name: str, arguments: ToolArguments, error: ClarificationNeededError
) -> ToolResult:
    choices = [
        ChoiceOut(
            label=option.label,
            detail=option.detail,
            tool_request=build_request(name, arguments, **option.arguments),
        )
        for option in error.options
    ]
    lines = [join_details(choice.label, choice.detail) for choice in choices]
    return ToolResult(SectionOut(summary=error.question, choices=choices), lines, is_question=True)


def run_tool(context: ToolContext, name: str, arguments_json: str) -> ToolOutcome:
    arguments = parse_arguments(name, arguments_json)
    try:
        result = TOOLS_BY_NAME[name].run(context, arguments)
    except ClarificationNeededError as error:
        result = build_question(name, arguments, error)
    except ApiError as error:
        result = ToolResult(SectionOut(summary=error.message), is_lookup=True)
    return ToolOutcome(build_request(name, arguments), result)
