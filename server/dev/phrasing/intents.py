"""Chooses the tool for a question."""

import re
from dataclasses import dataclass, field

from dev.phrasing.arguments import STOCK_NOUNS, Question, read_arguments
from dev.phrasing.names import find_client_name

# A request to change something starts with its verb.
WRITE_PATTERN = (
    r"^(please |(can|could|will|would) you (please )?)?"
    r"(send|charge|refund|delete|remove|cancel|void|mark|move|reschedule|record|text|transfer"
    r"|approve|remind (?!me)\w+"
    r"|(email|message|book|schedule) (?!for|of|on|today|tom|this|next|address)\w+)"
)


@dataclass(frozen=True)
class Call:
    name: str
    arguments: dict = field(default_factory=dict)


# The first rule that matches wins. Each has a pattern and the call that it starts.
RULES = [
    (
        r"draft|(make|create|write|prepare|build|start|new|generate|put together|work up|draw up"
        r"|need an?|want an?)\b.*\b(estimate|quote|proposal|bid)"
        r"|^(please )?(estimate|quote|bid|price)"
        r"|price (up|out)|(would|will) .* cost|how much (for|to light)",
        Call("draft_estimate"),
    ),
    (r"tax(es)?", Call("get_report", {"report": "sales-tax"})),
    (
        r"(win|close|closing|conversion) (rate|ratio|percentage)s?|convert\w*|sources?"
        r"|leads? com\w+ from|marketing|(percent\w*|share) .*(win|won|close)",
        Call("get_report", {"report": "win-rate"}),
    ),
    (
        r"ag(e)?ing|by age|how (old|late|overdue)|\d+ days (late|overdue|past)",
        Call("get_report", {"report": "aging"}),
    ),
    (
        r"openings?|slots?|gaps?|availab\w+|free|room|space|squeeze|fit|capacity|soonest|earliest"
        r"|open (time|day|spot)s?|(anything|are|wide) open|are we open|take on|when (can|could) we",
        Call("find_open_slots"),
    ),
    (
        r"hours|labou?r|(longer|slower|faster) than|over (the )?estimate",
        Call("get_report", {"report": "crew-hours"}),
    ),
    (
        r"owes?|owed|owing|unpaid|outstanding|overdue|past[ -]due|receivables?|balances?|debts?"
        r"|(not|hasnt|havent|didnt|yet to|needs? to|has to) (\w+ )?(paid|pay)|paid (up|yet)"
        r"|(late|behind) (\w+ ){0,2}pay\w*|invoices?|(their|a|the) bill|bills|to collect"
        r"|settled|chase|money .*(out|due)|waiting (on|for) (money|payment)|paid$"
        r"|(has|did) .* pa(y|id)",
        Call("list_unpaid_invoices"),
    ),
    (
        r"revenue|income|sales(?! (pipeline|funnel))|earn\w*|collect\w*|takings|payments"
        r"|(bring|brought|take|took|taken|came|come) in|(we|i) (make|made)"
        r"|(get|got|been|was|were) paid|turnover|gross|money|cash|checks",
        Call("get_report", {"report": "revenue"}),
    ),
    (
        r"pipeline|funnel|leads?|opportunit\w+|deals|prospects?|[ie]nquir\w+|follow[ -]?ups?"
        r"|unsigned"
        r"|(proposals|estimates|quotes)|won|lost",
        Call("get_pipeline"),
    ),
    (
        rf"stock|restock\w*|inventory|re-?order\w*|supplies|materials|on hand|warehouse|low"
        rf"|running (out|short)|short on|out of|to (order|buy)|({STOCK_NOUNS})s?"
        r"|how (many|much) (?!job|install|take|service|stop|visit|client|customer|work)\w+"
        r".*\b(have|left|got)",
        Call("get_stock"),
    ),
    (
        r"phone|number|cell|e-?mail|address|contact|reach|(hold|touch) (of|with)|lives?|look ?up"
        r"|search"
        r"|find(?! .*(job|install|takedown))|named|called|which (client|customer) is",
        Call("find_clients"),
    ),
    (
        r"\w*schedul\w+|calendar|agenda|jobs?|install\w*|take ?downs?|removals?|service|visits?"
        r"|appointments?|stops|booked|bookings?|busy|coming up|upcoming|lined up|planned"
        r"|when (is|are|do|does)|whens|(what|which) (day|time|date)|routes?",
        Call("get_schedule"),
    ),
    (
        r"(tell me|know|everything|info\w*|details) (about|on|for)|summar\w+|overview|rundown"
        r"|history|account|status|pull up|who is|lowdown|latest (on|with)|catch me up|fill me in"
        r"|(going on|up|stand) with"
        r"|say|said|message",
        Call("get_client_summary"),
    ),
]
DATE_ARGUMENTS = {"period", "weekday", "from_date", "to_date", "next_day_count", "past_day_count"}
FULL_NAME_PATTERN = re.compile(r"[A-Z]\S+( [A-Z]\S+)+")
# A question with a date and no other subject is about the schedule, unless it has one of these.
UNRELATED_WORDS = r"weather|snow\w*|rain\w*|forecast|temperature|cold|wind\w*|news|game|lunch"


def match_rule(question: Question) -> Call | None:
    call = next((call for pattern, call in RULES if question.has(pattern)), None)
    return call and Call(call.name, call.arguments | read_arguments(call.name, question))


def guess_call(question: Question) -> Call | None:
    """Read a question that matches no rule: a date means the schedule, and a full name a client."""
    if question.has(UNRELATED_WORDS):
        return None
    schedule_arguments = read_arguments("get_schedule", question)
    if schedule_arguments.keys() & DATE_ARGUMENTS:
        return Call("get_schedule", schedule_arguments)
    name = find_client_name(question.message)
    if name and FULL_NAME_PATTERN.fullmatch(name):
        return Call("get_client_summary", {"client": name})
    return None
