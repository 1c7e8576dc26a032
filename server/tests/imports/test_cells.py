import contextlib

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import TypeAdapter

from eavelight.core.csv_export import escape_cell, unescape_cell
from eavelight.core.money import MAX_CENTS, format_currency
from eavelight.core.schemas import Cents, Email, Latitude, Longitude, Phone
from eavelight.imports import cells

# Fragments of real values reach more branches than arbitrary characters do.
FRAGMENTS = [*"0159.,-+$ ()e:;/@x\n°=\"'", "555", "0101", "example.com", "ext", "\uff15", "\u00b2"]
CELL_TEXTS = st.one_of(st.text(), st.lists(st.sampled_from(FRAGMENTS), max_size=14).map("".join))


@pytest.mark.parametrize(
    ("parse", "result_type"),
    [
        (cells.parse_emails, list[Email]),
        (cells.parse_phones, list[Phone]),
        (cells.parse_price, Cents),
        (cells.parse_latitude, Latitude),
        (cells.parse_coordinates, tuple[Latitude, Longitude]),
        (cells.parse_zip, str),
        (cells.parse_bin_numbers, list[str]),
    ],
)
@given(text=CELL_TEXTS)
def test_parser_returns_a_value_that_the_forms_accept_or_a_cell_error(parse, result_type, text):
    with contextlib.suppress(cells.CellError):
        value = parse(cells.clean_cell(text))

        assert TypeAdapter(result_type).validate_python(value) == value


@given(st.integers(0, MAX_CENTS))
def test_formatted_price_is_read_back(cents):
    assert cells.parse_price(format_currency(cents)) == cents


@given(st.floats(-180, 180))
def test_formatted_longitude_is_read_back(degrees):
    assert cells.parse_longitude(repr(degrees)) == degrees


@given(st.integers(501, 99_999))
def test_zip_regains_its_leading_zeros(number):
    assert cells.parse_zip(str(number)) == f"{number:05}"


@given(CELL_TEXTS)
def test_escaped_text_is_read_back(text):
    assert unescape_cell(escape_cell(text)) == text


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [("$ 1,200.5", 120_050), ("1,200", 120_000), ("1.200,50", 120_050), ("450,5", 45_050)],
)
def test_price_is_read(text, expected_cents):
    assert cells.parse_price(text) == expected_cents


@pytest.mark.parametrize("text", ["1.200", "-5", "$", "NaN", "1e3", "450-500", "1" * 12])
def test_ambiguous_or_invalid_price_is_refused(text):
    with pytest.raises(cells.CellError):
        cells.parse_price(text)


@pytest.mark.parametrize(
    ("text", "expected_phones"),
    [
        ("Phone: (555) 010-0101 Mobile: (555) 010-0111", ["(555) 010-0101", "(555) 010-0111"]),
        ("555-010-0101 / 555.010.0111 x12", ["555-010-0101", "555.010.0111 x12"]),
        ("555-010-0101 555-010-0111", ["555-010-0101", "555-010-0111"]),
        ("+44 20 7946 0958; 555-0101", ["+44 20 7946 0958", "555-0101"]),
        ("5550100101.0", ["5550100101"]),
    ],
)
def test_phones_are_read(text, expected_phones):
    assert cells.parse_phones(text) == expected_phones


def test_phone_in_scientific_notation_names_the_cause():
    with pytest.raises(cells.CellError, match="shortened by a spreadsheet"):
        cells.parse_phones("5.55E+09")


@pytest.mark.parametrize("text", ["Ann Lee <Ann@example.com>", "mailto:ann@example.com"])
def test_decorated_email_is_read(text):
    assert cells.parse_emails(text) == ["ann@example.com"]


def test_email_with_a_space_is_refused():
    with pytest.raises(cells.CellError):
        cells.parse_emails("ann lee@example.com")


@pytest.mark.parametrize("text", ["-96,75", "96.75° W", "\u221296.75"])
def test_longitude_is_read(text):
    assert cells.parse_longitude(text) == -96.75


@pytest.mark.parametrize(
    ("text", "expected_numbers"),
    [("007", ["007"]), ("12, B-13; 14", ["12", "B-13", "14"]), ("12, top", ["12, top"])],
)
def test_bin_numbers_are_read(text, expected_numbers):
    assert cells.parse_bin_numbers(text) == expected_numbers
