"""Parses single cells. A value that cannot be read raises CellError."""

import re
import unicodedata
from decimal import Decimal

import phonenumbers

from eavelight.core.csv_export import unescape_cell
from eavelight.core.money import MAX_CENTS, round_cents
from eavelight.core.schemas import collapse_whitespace, normalize_email

MAX_QUOTED_LENGTH = 40
MAX_LIST_LENGTH = 1_000

PLACEHOLDERS = {"-", "--", "\u2013", "\u2014", "?", "n/a", "na", "#n/a", "none", "null", "unknown"}
TRUE_WORDS = {"true", "yes", "y", "t", "x", "1", "\u2713", "\u2714"}
FALSE_WORDS = {"false", "no", "n", "f", "0"}
INACTIVE_PATTERN = re.compile(r"inactive|not active|archived|do not service|dns|former|cancell?ed")

# Exports write ="07601" so that a spreadsheet keeps the leading zero.
TEXT_FORMULA_PATTERN = re.compile(r'="((?:[^"]|"")*)"')
INVISIBLE_PATTERN = re.compile("[\x00\u200b\u202a-\u202e\ufeff]")
# Google Contacts puts this between the values of one cell.
VALUE_SEPARATOR = ":::"
EMAIL_PATTERN = re.compile(r'[^\s,;:<>()"|]+@[^\s,;:<>()"|/]+')
PHONE_PATTERN = re.compile(
    r"""
    (?<!\d)
    (?: (?:\+?1[\s.-]?)? (?:\(?\d{3}\)?[\s./-]{0,3})? \d{3}[\s.-]{0,3}\d{4}  # North American
      | \+\d[\d\s().-]{6,18}\d )
    (?: \s*(?:x|ext\.?)\s*\d{1,6} )?
    (?!\d)
    """,
    re.VERBOSE | re.IGNORECASE,
)
PHONE_LIST_PATTERN = re.compile(r"[:;,/|\n]")
PRICE_PATTERNS = [
    re.compile(r"(?P<whole>\d{1,3}(?:,\d{3})+|\d*)(?:\.(?P<fraction>\d+))?"),
    re.compile(r"(?P<whole>\d{1,3}(?:\.\d{3})+|\d+),(?P<fraction>\d{1,2})"),
]
# 1.200 is $1.20 with a decimal point and $1,200 with a thousands separator.
AMBIGUOUS_PRICE_PATTERN = re.compile(r"[1-9]\d{0,2}\.\d{3}")
DEGREES_PATTERN = re.compile(r"([+-]?\d{1,3}(?:[.,]\d+)?(?:e[+-]?\d{1,3})?)\s*°?\s*([nsew]?)")


class CellError(Exception):
    """`cause` is for users, and completes a sentence that starts with the cell's `text`."""

    def __init__(self, text: str, cause: str) -> None:
        value = collapse_whitespace(text)
        if len(value) > MAX_QUOTED_LENGTH:
            value = value[:MAX_QUOTED_LENGTH] + "…"
        super().__init__(f"“{value}” {cause}")


def clean_cell(cell: str) -> str:
    """Return the text that a spreadsheet would show for `cell`."""
    text = INVISIBLE_PATTERN.sub("", cell).strip()
    if formula := TEXT_FORMULA_PATTERN.fullmatch(text):
        return formula[1].replace('""', '"').strip()
    return unescape_cell(text)


def drop_placeholder(text: str) -> str:
    return "" if text.lower() in PLACEHOLDERS else text


def split_values(text: str) -> list[str]:
    return [value.strip() for value in text.split(VALUE_SEPARATOR)]


def normalize_number(text: str) -> str:
    """Replace full-width digits and typographic dashes with ASCII ones, in lower case."""
    return re.sub("[\u2010-\u2015\u2212]", "-", unicodedata.normalize("NFKC", text)).lower()


def parse_emails(text: str) -> list[str]:
    error = CellError(text, "isn't an email address.")
    if len(text) > MAX_LIST_LENGTH:
        raise error
    candidates = EMAIL_PATTERN.findall(text)
    # "ann lee@example.com" is a typing mistake, not the address lee@example.com.
    has_stray_word = len(candidates) == 1 and re.match(r"[^\s:,;]+ [^\s<(]+@", text)
    if not candidates or has_stray_word:
        raise error
    try:
        return [normalize_email(candidate.strip("/.")) for candidate in candidates]
    except ValueError:
        raise error from None


def is_phone(text: str) -> bool:
    return phonenumbers.is_possible_number_string(text, "US")


def parse_phones(text: str) -> list[str]:
    """Return the numbers as they are written, without labels such as "Mobile:"."""
    if re.fullmatch(r"\d[.,]\d+e\+?\d+", text, re.IGNORECASE):
        raise CellError(text, "was shortened by a spreadsheet. Format the column as text.")
    text = re.sub(r"^(\d{7,})[.,]0+$", r"\1", text)
    if not PHONE_LIST_PATTERN.search(text) and is_phone(text):
        return [collapse_whitespace(text)]
    candidates = PHONE_PATTERN.findall(normalize_number(text[:MAX_LIST_LENGTH]))
    phones = [collapse_whitespace(candidate) for candidate in candidates if is_phone(candidate)]
    if not phones:
        raise CellError(text, "isn't a phone number.")
    return phones


def parse_zip(text: str) -> str:
    """Restore the leading zeros that a spreadsheet drops when it reads a ZIP code as a number."""
    match = re.fullmatch(r"'?([0-9]{3,5}|[0-9]{7,9})(?:[.,]0+)?", normalize_number(text))
    if match is None:
        return text
    digits = match[1]
    return digits.zfill(5) if len(digits) <= 5 else f"{digits[:-4].zfill(5)}-{digits[-4:]}"


def parse_bin_numbers(text: str) -> list[str]:
    if len(text) > MAX_LIST_LENGTH:
        raise CellError(text, "is too long for a bin number.")
    # The comma of "12, 13" separates bins; the one of "12, top shelf" does not.
    numbers = re.split(r"[;\n]|,(?=\s*[A-Za-z]{0,2}-?\d)", text)
    return list(filter(None, map(collapse_whitespace, numbers)))


def parse_price(text: str) -> int:
    """Return cents."""
    number = re.sub(r"usd|[$\s]", "", normalize_number(text))
    if AMBIGUOUS_PRICE_PATTERN.fullmatch(number):
        raise CellError(text, "could be read two ways. Write it like 1200.00.")
    match = next(filter(None, (pattern.fullmatch(number) for pattern in PRICE_PATTERNS)), None)
    if not number or match is None:
        raise CellError(text, "isn't a price.")
    whole = re.sub(r"[.,]", "", match["whole"])
    cents = Decimal(f"0{whole}.{match['fraction'] or 0}") * 100
    if cents > MAX_CENTS:
        raise CellError(text, "is too large for a price.")
    return round_cents(cents)


def parse_degrees(text: str, limit: int, name: str) -> float:
    match = DEGREES_PATTERN.fullmatch(normalize_number(text))
    if match is None or abs(degrees := float(match[1].replace(",", "."))) > limit:
        raise CellError(text, f"isn't a {name} between -{limit} and {limit}.")
    return -abs(degrees) if match[2] in ("s", "w") else degrees


def parse_latitude(text: str) -> float:
    return parse_degrees(text, 90, "latitude")


def parse_longitude(text: str) -> float:
    return parse_degrees(text, 180, "longitude")


def parse_coordinates(text: str) -> tuple[float, float]:
    parts = re.split(r"[,;] ?| (?=[-+\d])", collapse_whitespace(text).strip("()"))
    if len(parts) != 2 or "." not in text:
        raise CellError(text, "isn't a latitude and a longitude.")
    return parse_latitude(parts[0].strip()), parse_longitude(parts[1].strip())


def is_inactive_status(text: str) -> bool:
    """Any other status, such as "Lead" or "Paid", describes an active client."""
    word = text.lower()
    return word in FALSE_WORDS or INACTIVE_PATTERN.fullmatch(word) is not None


def parse_inactive_flag(text: str) -> bool:
    word = text.lower()
    if word in TRUE_WORDS or INACTIVE_PATTERN.fullmatch(word):
        return True
    if word in FALSE_WORDS or word == "active":
        return False
    raise CellError(text, "isn't yes or no.")
