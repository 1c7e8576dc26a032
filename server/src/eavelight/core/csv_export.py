"""CSV downloads that are safe to open in a spreadsheet."""

import codecs
import csv
import io
import re
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from typing import IO

from fastapi import Response

# Pass numbers as int or Decimal. A str is always treated as text, even if it looks like a number.
Cell = str | int | Decimal | date | None

# Leading apostrophes are included, so that unescape_cell can tell them from the one it removes.
FORMULA_PATTERN = re.compile(r"['\s]*[=+\-@]")
# Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
ENCODING = "utf-8-sig"


class CsvResponse(Response):
    media_type = "text/csv"


def escape_cell(cell: Cell) -> Cell:
    """Prefix text that a spreadsheet would evaluate as a formula with an apostrophe."""
    is_formula = isinstance(cell, str) and FORMULA_PATTERN.match(cell)
    return f"'{cell}" if is_formula else cell


def unescape_cell(text: str) -> str:
    """Reverse `escape_cell`."""
    return text.removeprefix("'") if FORMULA_PATTERN.match(text) else text


def write_csv(file: IO[bytes], header: Sequence[str], rows: Iterable[Sequence[Cell]]) -> None:
    writer = csv.writer(codecs.getwriter(ENCODING)(file))
    writer.writerow(header)
    writer.writerows(map(escape_cell, row) for row in rows)


def encode_csv(header: Sequence[str], rows: Iterable[Sequence[Cell]]) -> bytes:
    output = io.BytesIO()
    write_csv(output, header, rows)
    return output.getvalue()


def create_csv_response(
    file_name: str, header: Sequence[str], rows: Iterable[Sequence[Cell]]
) -> CsvResponse:
    """`file_name` goes into a header unescaped, so it must hold no user's text."""
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return CsvResponse(encode_csv(header, rows), headers=headers)
