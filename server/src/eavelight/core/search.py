"""Text search on stored, normalized columns. It ignores case, accents and phone punctuation."""

import re

from anyascii import anyascii
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, or_, true

PHONE_PATTERN = re.compile(r"[\d\s()+.-]+")


def normalize_text(text: str) -> str:
    return anyascii(text).lower().replace("'", "")


def split_words(text: str) -> list[str]:
    """Return the normalized words of `text`, without punctuation."""
    return re.findall(r"\w+", normalize_text(text))


def normalize_phone(text: str) -> str:
    """Return the digits of `text`, without the North American country code."""
    digits = re.sub(r"\D", "", text)
    has_country_code = len(digits) == 11 or text.startswith("+")
    return digits.removeprefix("1") if has_country_code else digits


def parse_search(search: str) -> tuple[list[str], str]:
    """Return the normalized words of `search`, and its digits if it looks like a phone number."""
    phone_digits = normalize_phone(search) if PHONE_PATTERN.fullmatch(search) else ""
    return normalize_text(search).split(), phone_digits


def match_search(column: SQLColumnExpression[str], search: str) -> ColumnElement[bool]:
    """Match rows whose `column` holds every word of `search`, or its digits as a phone number."""
    words, phone_digits = parse_search(search)
    has_all_words = and_(true(), *(column.contains(word, autoescape=True) for word in words))
    return or_(has_all_words, column.contains(phone_digits)) if phone_digits else has_all_words
