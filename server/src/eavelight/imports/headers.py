"""Recognizes the field that a column's header names."""

import re
from dataclasses import dataclass

from eavelight.core.search import normalize_text
from eavelight.imports.fields import ImportField

MAX_HEADER_LENGTH = 80
# The last header of the client export.
ID_HEADER = "Eavelight ID"

OWNER = r"(?:(?:customer|client|contact|homeowner|owner)s? )?"
SITE = (
    r"(?:(?:billing|bill to|bill|mailing|service|shipping|ship to|ship|property|site|job|install"
    r"|installation|home|business|work|other|customer|client) )?"
)
# Matches the "Address_2 " of "Address_2 City", or the "Billing " of "Billing City".
GROUP = rf"{SITE}(?:(?:address|property)(?: (?P<number>\d+))? )?"
SUFFIX = r"(?: (?P<suffix>\d+))?"
CHANNEL = r"(?:(?:main|primary|secondary|alt|alternate|other|home|work|business|office) )?"
VALUE = r"(?: (?:address(?:es)?|numbers?|no|s))?(?: \d+)?(?: value)?"
SEASON = r"(?:(?:last|previous|prior) (?:season|year)s?|20 ?\d\d)"

# Each pattern matches a whole normalized header. Where several columns hold the same field, the
# one that matches an earlier pattern takes precedence.
HEADER_PATTERNS = [
    (ImportField.NAME, rf"{OWNER}display name"),
    (ImportField.NAME, r"(?:(?:customer|client) (?:full )?)?names?"),
    (ImportField.NAME, r"(?:customer|client|homeowner)s?"),
    (ImportField.NAME, rf"{OWNER}(?:full ?)?name|contact|owner|file as"),
    (ImportField.FIRST_NAME, rf"{OWNER}(?:(?:first|given|f) ?name|first)"),
    (ImportField.MIDDLE_NAME, r"(?:middle|additional) ?name"),
    (ImportField.LAST_NAME, rf"{OWNER}(?:(?:last|family|sur|l) ?name|last)"),
    (ImportField.COMPANY, r"(?:company|business|organi[sz]ation)(?: 1)?(?: name)?"),
    (ImportField.EMAIL, rf"{OWNER}(?:(?:main|primary) )?e ?mails?{VALUE}"),
    (ImportField.EMAIL, rf"(?:{CHANNEL}|additional )e ?mails?(?: \d+)?{VALUE}"),
    (ImportField.PHONE, rf"{OWNER}(?:mobile|cell)(?: ?phone)?{VALUE}"),
    (ImportField.PHONE, rf"{OWNER}{CHANNEL}(?:phones?|telephone|tel|ph){VALUE}"),
    (ImportField.PHONE, r"(?:home|work|contact) number"),
    (ImportField.NOTES, rf"{OWNER}(?:internal )?(?:notes?|comments?|memo|remarks)(?: \d+)?"),
    (ImportField.STATUS, rf"{OWNER}status|(?:is )?active"),
    (ImportField.INACTIVE, r"(?:is )?(?:archived|inactive)|do not service|dns"),
    (ImportField.CLIENT_ID, r"(?:eavelight|j|client|customer) id"),
    (ImportField.UNIT, rf"{GROUP}(?:street (?:line )?2|line 2|extended address)"),
    (ImportField.UNIT, rf"{GROUP}(?:apt|apartment|unit|suite)(?: (?:unit|suite|number|no))?"),
    (ImportField.STREET, rf"{GROUP}(?:street(?: address)?(?: line)?(?: 1)?|line 1)"),
    (ImportField.ADDRESS, rf"{SITE}(?:full |street )?(?:address(?:es)?|addr){SUFFIX}"),
    (ImportField.ADDRESS, rf"{GROUP}formatted|property|location|job site"),
    (ImportField.CITY, rf"{GROUP}(?:city(?: state(?: zip)?)?|town){SUFFIX}"),
    (ImportField.STATE, rf"{GROUP}(?:state(?: province)?|st|province|region){SUFFIX}"),
    (ImportField.ZIP, rf"{GROUP}(?:zip(?: postal)?|postal|post)(?: ?code)?{SUFFIX}"),
    (ImportField.LATITUDE, rf"{GROUP}(?:latitude|lat){SUFFIX}"),
    (ImportField.LONGITUDE, rf"{GROUP}(?:longitude|long|lng|lon){SUFFIX}"),
    (ImportField.COORDINATES, rf"{GROUP}(?:(?:gps )?coordinates|coords|gps|lat (?:long|lng|lon))"),
    (ImportField.BIN, r"(?:storage )?(?:bin|tote)s?(?: (?:number|no|id)s?)?"),
    (ImportField.LAST_SEASON_PRICE, rf"{SEASON} (?:price|total|amount)|price {SEASON}|last price"),
    (ImportField.LAST_SEASON_PRICE, r"(?:install |renewal )?price"),
]
COMPILED_PATTERNS = [(field, re.compile(pattern)) for field, pattern in HEADER_PATTERNS]


@dataclass(frozen=True)
class HeaderMatch:
    field: ImportField
    # A lower rank takes precedence.
    rank: int
    # The 2 of "Address_2 City" or "City 2".
    group_number: int


def normalize_header(header: str) -> str:
    """Return "address 1 postal code" for "Address1_PostalCode (optional)"."""
    text = re.sub(r"\(.*?\)", " ", header[:MAX_HEADER_LENGTH])
    text = re.sub(r"(?<=[a-z])(?=[A-Z])", " ", text)
    return " ".join(re.findall(r"[a-z]+|\d+", normalize_text(text)))


def match_header(header: str) -> HeaderMatch | None:
    words = normalize_header(header)
    for rank, (field, pattern) in enumerate(COMPILED_PATTERNS):
        if match := pattern.fullmatch(words):
            numbers = match.groupdict()
            return HeaderMatch(
                field, rank, int(numbers.get("number") or numbers.get("suffix") or 1)
            )
    return None


def is_billing_header(header: str) -> bool:
    return normalize_header(header).startswith(("bill", "mailing"))
