"""Reads XLSX files. Only the worker and the operator command import this module."""

import io
from collections.abc import Iterator
from dataclasses import replace
from itertools import islice
from typing import Any

from openpyxl import load_workbook
from openpyxl.worksheet.formula import ArrayFormula

from eavelight.core.background import TaskFailedError
from eavelight.imports.file_checks import create_damaged_error
from eavelight.imports.table import (
    HEADER_SEARCH_ROW_COUNT,
    Row,
    Table,
    build_table,
    iterate_filled_rows,
    score_header,
)


def format_value(value: object) -> str:
    if isinstance(value, float):
        # Spreadsheets show 15 significant digits; the rest is rounding error.
        return f"{value:.15g}"
    if isinstance(value, ArrayFormula):
        return str(value.text)
    return "" if value is None else str(value)


def iterate_sheet_rows(sheet: Any) -> Iterator[Row]:
    # Some programs write a wrong size, which would cut rows off.
    sheet.reset_dimensions()
    return iterate_filled_rows([*map(format_value, row)] for row in sheet.values)


def score_sheet(sheet: Any) -> tuple[int, int]:
    rows = islice(iterate_sheet_rows(sheet), HEADER_SEARCH_ROW_COUNT)
    return max(map(score_header, rows), default=(0, 0))


def read_client_sheet(content: bytes, *, use_formula_results: bool) -> Table:
    """Read the visible sheet whose header names the most fields."""
    workbook = load_workbook(
        io.BytesIO(content), read_only=True, data_only=use_formula_results, keep_links=False
    )
    sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    sheet = max(sheets, key=score_sheet)
    table = build_table(iterate_sheet_rows(sheet), sheet.title if len(sheets) > 1 else None)
    # A row ends at its last cell, so the header is short if the last columns have no name.
    missing_count = max(len(row.cells) for row in table.rows) - len(table.headers)
    return replace(table, headers=table.headers + [""] * missing_count)


def is_formula(cell: str) -> bool:
    return cell.startswith("=")


def replace_formulas(table: Table, results: Table) -> Table:
    result_rows = {row.number: row for row in results.rows}
    rows = []
    for number, cells in table.rows:
        result_row = result_rows.get(number, Row(number, []))
        values = [
            result_row.get_cell(index) if is_formula(cell) else cell
            for index, cell in enumerate(cells)
        ]
        if any(values):
            rows.append(Row(number, values))
    return replace(table, rows=rows)


def read_workbook_table(content: bytes) -> Table:
    try:
        # Exporters store no result for ="07601", which clean_cell reads from the formula itself.
        table = read_client_sheet(content, use_formula_results=False)
        if any(is_formula(cell) for row in table.rows for cell in row.cells):
            return replace_formulas(table, read_client_sheet(content, use_formula_results=True))
        return table
    except TaskFailedError:
        raise
    except Exception as error:
        # openpyxl has no exception type of its own for damaged XML or missing parts.
        raise create_damaged_error() from error
