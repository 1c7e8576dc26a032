"""Recognizes the rows below a header that are not clients: totals, dates and repeated headers."""

import re

from eavelight.imports.table import Row, Table, has_contact_details

COUNTED_NOUN = r"(?:clients?|customers?|contacts?|rows?|records?|items?)"
TOTAL_PATTERN = re.compile(
    rf"(?:(?:grand |sub-?)?totals?|sum|count)(?: for .*| {COUNTED_NOUN})?[\W\d]*{COUNTED_NOUN}?",
    re.IGNORECASE,
)
NOTE_PATTERN = re.compile(
    rf"""
    \#\s | [-=_*]{{3}} | \W*\d+\ {COUNTED_NOUN}\b | page\ \d | end\ of\ | (?:source|notes?):
    | (?:report\ )?(?:generated|exported|printed|created|downloaded)\b | (?:accrual|cash)\ basis
    | .*\d:\d\d | .*\d{{1,4}}[/-]\d\d?[/-]\d{{2,4}} | confidential\b
    """,
    re.IGNORECASE | re.VERBOSE,
)
MAX_FOOTER_LENGTH = 300


def is_footer(table: Table, row: Row) -> bool:
    first_cell, *other_cells = filter(None, row.cells)
    first_cell = first_cell[:MAX_FOOTER_LENGTH]
    is_rule = not other_cells and not re.search(r"\w", first_cell)
    if is_rule or row.cells == table.headers:
        return True
    if TOTAL_PATTERN.fullmatch(first_cell):
        return not any(re.search(r"[^\W\d]", cell) for cell in other_cells)
    # An unquoted comma splits a date such as "Jul 06, 2026" over a few cells.
    is_short = not other_cells or len(row.cells) < len(table.headers)
    return (
        is_short and bool(NOTE_PATTERN.match(first_cell)) and not has_contact_details(other_cells)
    )
