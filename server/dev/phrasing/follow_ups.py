"""Reads a question that depends on the previous answer."""

import json
import re
from dataclasses import dataclass

from dev.phrasing.arguments import Question, parse_number, read_arguments
from dev.phrasing.intents import DATE_ARGUMENTS, Call
from dev.phrasing.names import list_content_words
from eavelight.core.search import normalize_text

CLIENT_ARGUMENTS = {"client", "client_id"}
CLIENT_TOOLS = {
    "find_clients",
    "get_client_summary",
    "get_schedule",
    "list_unpaid_invoices",
    "draft_estimate",
}
ORDINALS = ["first|1st|^1$", "second|2nd|^2$", "third|3rd|^3$"]
FOLLOW_UP_PATTERN = r"^(and|what about|how about|same for|only|just|make (it|that))|instead"
PRONOUN_PATTERN = r"he|she|they|him|her|them|his|their|that client"


@dataclass(frozen=True)
class PreviousCall(Call):
    result: str = ""


def choose_option(question: Question, previous: PreviousCall) -> Call | None:
    """Match the answer to a question with choices, by position or by its words."""
    choices = re.findall(r"^Arguments for choice \d+: (.*)$", previous.result, re.MULTILINE)
    lines = re.findall(r"^• (.*)$", previous.result, re.MULTILINE)
    words = {normalize_text(word) for word in list_content_words(question.message)}
    words |= set(re.findall(r"\b\d{2,}\b", question.text))
    indexes = [index for index, pattern in enumerate(ORDINALS) if question.has(pattern)] or [
        index
        for index, line in enumerate(lines)
        if words and all(word in normalize_text(line) for word in words - {"street", "road"})
    ]
    if len(indexes) != 1 or indexes[0] >= len(choices):
        return None
    return Call(previous.name, json.loads(choices[indexes[0]]))


def merge_items(previous: PreviousCall, items: list[dict]) -> list[dict]:
    """Give a bare footage, or a bare product, the rest of the previous draft's first line."""
    first_item, *other_items = previous.arguments.get("items") or [{"product": "c9"}]
    if len(items) > 1:
        return items
    changes = {name: value for name, value in items[0].items() if value is not None}
    return [first_item | changes, *other_items]


def revise_call(question: Question, previous: PreviousCall) -> Call | None:
    """Repeat the previous call with the arguments that `question` changes."""
    changes = read_arguments(previous.name, question)
    if previous.name == "draft_estimate":
        if re.fullmatch(r"\d+(\.\d+)?", question.text):
            changes = {"items": [{"qty": parse_number(question.text)}]}
        if "items" in changes and question.has(r"add|plus|also"):
            changes["items"] = previous.arguments.get("items", [{}]) + changes["items"]
        elif "items" in changes:
            changes["items"] = merge_items(previous, changes["items"])
    if not changes:
        return None
    replaced_names = set()
    for group in (DATE_ARGUMENTS, CLIENT_ARGUMENTS | {"property_id"}, {"item", "low_only"}):
        if changes.keys() & group:
            replaced_names |= group
    kept = {name: value for name, value in previous.arguments.items() if name not in replaced_names}
    return Call(previous.name, kept | changes)


def is_revision(question: Question, previous: PreviousCall, call: Call | None) -> bool:
    """`call` is what the question would mean on its own."""
    # The rules take a bare product name for a question about stock.
    has_new_topic = call is not None and call.name != previous.name
    if previous.name == "draft_estimate" and call and call.name == "get_stock":
        has_new_topic = question.has(r"stock|inventory|have|left|low")
    if has_new_topic or (call and "report" in call.arguments):
        return False
    is_short_answer = call is None and len(question.text.split()) <= 3
    was_asked = "?" in previous.result.partition("\n")[0]
    return question.has(rf"{FOLLOW_UP_PATTERN}|^add") or (was_asked and is_short_answer)


def resolve_pronoun(question: Question, previous: PreviousCall, call: Call) -> Call:
    """Take the client of "her balance" from the previous call."""
    needs_client = call.name in CLIENT_TOOLS and "client" not in call.arguments
    if not needs_client or not question.has(PRONOUN_PATTERN):
        return call
    client = {
        name: previous.arguments[name] for name in CLIENT_ARGUMENTS & previous.arguments.keys()
    }
    return Call(call.name, call.arguments | client)
