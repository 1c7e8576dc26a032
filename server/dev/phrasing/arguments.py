"""Reads each tool's arguments from a question. An argument that is not stated is None."""

import re
from dataclasses import dataclass
from datetime import date

from dev.phrasing.dates import parse_period
from dev.phrasing.names import find_client_name, is_stop_word, split_tokens
from eavelight.core.search import normalize_text

STOCK_NOUNS = r"bulb|clip|cord|garland|icicle|mini|strand|timer|wreath|c9|c7"
LIGHT_TYPES = r"c9|c7|mini|icicle|permanent"
PRODUCTS = rf"{LIGHT_TYPES}|wreath|garland|timer|storage"
NUMBER_WORDS = {"a": 1, "an": 1, "one": 1, "two": 2, "three": 3, "four": 4, "five": 5, "six": 6}
NUMBER = rf"\b(?:\d[\d,]*(?:\.\d+)?|(?:{'|'.join(NUMBER_WORDS)})\b)"
FEET = r"(?:linear )?(?:ft|feet|foot)\b"
ITEM_PATTERN = re.compile(
    rf"(?:({NUMBER}) ?({FEET})? (?:of )?(?:(?!and|with)\w+ ){{0,2}}?)?\b({PRODUCTS})"
)
ADDRESS_PATTERN = re.compile(
    r"\b(?:at|on) ((?:\d+ )?\w+) (?:st|street|ave|avenue|rd|road|dr|drive|ln|lane|ct|court)\b",
    re.IGNORECASE,
)
PRICE_PATTERN = re.compile(r"\$(\d+(?:\.\d+)?)(?:/\w+| (?:a|per) (?:ft|foot))?")
JOB_TYPES = {
    "takedown": r"take ?downs?|removals?|(come|coming|taking) down",
    "install": r"install\w*",
    "service": r"service|repairs?",
}
CREW_PATTERN = re.compile(
    r"\b(?:[Cc]rew|[Tt]eam) ([A-Z0-9]\w*|[b-z]\b)"
    r"|\b(\w+) (?:[Cc]rew|[Tt]eam)\b(?! [A-Z0-9]| [b-z]\b)"
)


@dataclass(frozen=True)
class Question:
    message: str
    today: date

    @property
    def text(self) -> str:
        return " ".join(normalize_text(self.message).split())

    def has(self, pattern: str) -> bool:
        return re.search(rf"\b(?:{pattern})\b", self.text) is not None


def parse_number(text: str) -> float:
    return NUMBER_WORDS.get(text) or float(text.replace(",", ""))


def find_crew_name(question: Question) -> str | None:
    match = CREW_PATTERN.search(question.message)
    return match[0] if match and (match[1] or not is_stop_word(match[2])) else None


def read_client_arguments(question: Question) -> dict:
    return {"client": find_client_name(question.message, is_required=True)}


def read_schedule_arguments(question: Question) -> dict:
    job_types = [name for name, pattern in JOB_TYPES.items() if question.has(pattern)]
    is_unscheduled = question.has(
        r"unscheduled|(not|isnt|arent|havent) (\w+ ){0,2}(scheduled|booked)"
        r"|(without|no|have) (a )?date"
        r"|needs? (to be )?(a date|schedul\w+|book\w+)"
    )
    return {
        **parse_period(question.text, question.today, is_past=False),
        "client": find_client_name(CREW_PATTERN.sub("crew", question.message)),
        "crew": find_crew_name(question),
        "job_type": job_types[0] if len(job_types) == 1 else None,
        "unscheduled": is_unscheduled or None,
    }


def read_slot_arguments(question: Question) -> dict:
    duration_minutes = 240 if question.has(r"half[ -](a )?day") else None
    if match := re.search(rf"({NUMBER})[ -]?(h|hr|hour|min|minute)s?\b", question.text):
        duration_minutes = round(parse_number(match[1]) * (60 if match[2][0] == "h" else 1))
    return {
        **parse_period(question.text, question.today, is_past=False),
        "crew": find_crew_name(question),
        "duration_minutes": duration_minutes,
    }


def read_unpaid_arguments(question: Question) -> dict:
    return {
        "client": find_client_name(question.message),
        "overdue_only": question.has(r"overdue|late|past[ -]due|behind|delinquent") or None,
    }


def read_stock_arguments(question: Question) -> dict:
    if question.has(r"low|short|out of|running out|re-?order\w*|restock\w*|order|buy"):
        return {"low_only": True}
    words = [
        token.removesuffix("s")
        for token in split_tokens(question.text)
        if re.fullmatch(rf"({STOCK_NOUNS})s?", token) or not is_stop_word(token)
    ]
    return {"item": " ".join(words) or None}


def parse_items(text: str) -> list[dict]:
    items = []
    for number, unit, product in ITEM_PATTERN.findall(text):
        # An article counts nothing: "a C9 estimate" uses the measurement.
        is_quantity = unit or number not in ("", "a", "an")
        items.append({"product": product, "qty": parse_number(number) if is_quantity else None})
    footage = re.search(rf"({NUMBER}) ?{FEET}", text)
    if footage is None or parse_number(footage[1]) in [item["qty"] for item in items]:
        return items
    # The footage is apart from its product, as in "icicle lights, 80 ft", or has none.
    if not items or not re.fullmatch(LIGHT_TYPES, items[0]["product"]):
        items.insert(0, {"product": None})
    items[0]["qty"] = parse_number(footage[1])
    return items


def read_draft_arguments(question: Question) -> dict:
    address = ADDRESS_PATTERN.search(question.message)
    items = parse_items(PRICE_PATTERN.sub("", question.text))
    if price := PRICE_PATTERN.search(question.text):
        first_item, *other_items = items or [{"product": None}]
        items = [first_item | {"unit_price_dollars": parse_number(price[1])}, *other_items]
    return {
        "client": find_client_name(ADDRESS_PATTERN.sub("", question.message), is_required=True),
        "address": address[1] if address else None,
        "items": items or None,
    }


def read_report_arguments(question: Question) -> dict:
    return parse_period(question.text, question.today, is_past=True)


ARGUMENT_READERS = {
    "find_clients": read_client_arguments,
    "get_client_summary": read_client_arguments,
    "get_schedule": read_schedule_arguments,
    "find_open_slots": read_slot_arguments,
    "list_unpaid_invoices": read_unpaid_arguments,
    "get_pipeline": lambda question: {},
    "get_stock": read_stock_arguments,
    "get_report": read_report_arguments,
    "draft_estimate": read_draft_arguments,
}


def read_arguments(tool_name: str, question: Question) -> dict:
    arguments = ARGUMENT_READERS[tool_name](question)
    return {name: value for name, value in arguments.items() if value is not None}
