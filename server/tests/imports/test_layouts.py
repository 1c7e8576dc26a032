"""Ordinary variants of a file give the same clients as the file itself."""

import csv

import pytest

from eavelight.imports.fields import ImportField
from tests.support.imports import (
    analyze_content,
    encode_rows,
    encode_workbook,
    list_drafts,
    read_sample_rows,
)

SAMPLE_NAMES = ["plain", "jobber", "housecall_pro", "quickbooks", "google_contacts"]
VARIANTS = {
    "semicolons": lambda rows: encode_rows(rows, delimiter=";"),
    "pipes": lambda rows: encode_rows(rows, delimiter="|"),
    "utf-16 tabs": lambda rows: encode_rows(rows, "utf-16", delimiter="\t"),
    "carriage returns": lambda rows: encode_rows(rows, lineterminator="\r", quoting=csv.QUOTE_ALL),
    "separator line": lambda rows: b"sep=;\n" + encode_rows(rows, delimiter=";"),
    "title": lambda rows: encode_rows([["Customers"], ["As of Jul 6, 2026"], [], *rows]),
    "total": lambda rows: encode_rows([*rows, [], ["Total", "3"]]),
    "export date": lambda rows: encode_rows([*rows, ["Exported on 7/6/2026"]]),
    "empty rows": lambda rows: encode_rows([line for row in rows for line in (row, [""] * 3)]),
    "empty columns": lambda rows: encode_rows([["", *row, ""] for row in rows]),
    "padded cells": lambda rows: encode_rows([[f" {cell} " for cell in row] for row in rows]),
    "reversed columns": lambda rows: encode_rows([row[::-1] for row in rows]),
    "uppercase header": lambda rows: encode_rows([[c.upper() for c in rows[0]], *rows[1:]]),
    "file pasted twice": lambda rows: encode_rows([*rows, *rows[3:]]),
    "xlsx": lambda rows: encode_workbook(Clients=rows),
    "xlsx after a cover sheet": lambda rows: encode_workbook(About=[["Read me"]], Clients=rows),
}


def list_addresses(content):
    return [property_.address for draft in list_drafts(content) for property_ in draft.properties]


def list_outcomes(content):
    return [(entry.row_number, entry.outcome) for entry in analyze_content(content).entries]


@pytest.mark.parametrize("variant", VARIANTS)
@pytest.mark.parametrize("name", SAMPLE_NAMES)
def test_variant_gives_the_same_clients(name, variant):
    rows = read_sample_rows(f"{name}.csv")

    assert list_drafts(VARIANTS[variant](rows)) == list_drafts(encode_rows(rows))


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_accents_survive_the_encoding(encoding):
    [draft] = list_drafts(encode_rows([["Name", "City"], ["José Muñoz", "Plano"]], encoding))

    assert draft.name == "José Muñoz"


@pytest.mark.parametrize("text", ["\u221296.7", "gate→left✓", "Ann王伟Юля"])
def test_utf8_symbols_are_not_read_as_another_encoding(text):
    assert list_drafts(f"Name,Notes\nAnn,{text}")[0].notes == [text]


@pytest.mark.parametrize(
    ("content", "expected_addresses"),
    [
        ("Name,Address 1,Address 2,City\nAnn,1 Elm St,Apt 4,Plano", ["1 Elm St, Apt 4, Plano"]),
        ("Name,Address 1,Address 2\nAnn,1 Elm St,9 Oak Ave", ["1 Elm St", "9 Oak Ave"]),
        ("Name,Street,City,Street,City\nAnn,1 Elm,Plano,9 Oak,Ada", ["1 Elm, Plano", "9 Oak, Ada"]),
        ("Name,Billing Address,Service Address\nAnn,PO Box 7,9 Oak Ave", ["9 Oak Ave"]),
        ("Name,Billing Address,City,Zip\nAnn,1 Elm St,Hoboken,7030", ["1 Elm St, Hoboken, 07030"]),
        ('Name,Address,City\nAnn,"1 Elm St, Plano",Plano', ["1 Elm St, Plano"]),
        ("Name,Street,City\nAnn,,Plano", []),
    ],
)
def test_address_columns_become_properties(content, expected_addresses):
    assert list_addresses(content) == expected_addresses


def test_price_goes_to_a_billing_address_that_is_the_only_property():
    [draft] = list_drafts("Name,Billing Address,Last Year Price\nAnn,1 Elm St,$450")

    assert draft.properties[0].last_season_price == 45_000


def test_name_beside_last_name_is_the_first_name():
    assert list_drafts("Name,Last Name\nAnn,Lee")[0].name == "Ann Lee"


def test_further_emails_and_phones_go_into_the_notes():
    content = "Name,Email,Home Phone,Cell\nAnn,a@example.com; b@example.com,555-0101,555-0102"

    [draft] = list_drafts(content)

    assert draft.build_notes() == "Other emails: b@example.com\nOther phones: 555-0101"


def test_file_without_a_header_keeps_its_first_row():
    analysis = analyze_content("Ann,a@example.com\nBo,b@example.com", {0: ImportField.NAME})

    assert [entry.draft.name for entry in analysis.entries] == ["Ann", "Bo"]


def test_repeated_header_is_not_a_client():
    assert list_outcomes("Name,Notes\nAnn,\nName,Notes") == [(2, "new"), (3, "skipped")]


@pytest.mark.parametrize("row", ["Total Wine,", "Printed Matter,12 Elm St", "Ann Lee"])
def test_client_that_resembles_a_footer_is_kept(row):
    assert list_outcomes(f"Name,Address,Notes\n{row}") == [(2, "new")]


def test_repeated_row_is_a_duplicate():
    content = "Name,Email\nAnn Lee,a@example.com\nANN LEE,A@example.com"

    assert list_outcomes(content) == [(2, "new"), (3, "duplicate")]


@pytest.mark.parametrize(
    "content",
    [
        "Name,Address\nJohn Smith,1 Elm St\nJohn Smith,9 Oak Ave",
        "Name,Email\nAnn Lee,office@example.com\nBo Diaz,office@example.com",
    ],
)
def test_one_shared_value_does_not_merge_clients(content):
    assert list_outcomes(content) == [(2, "new"), (3, "new")]


def test_problem_holds_back_every_row_of_its_client():
    content = "Name,Phone,Address,Price\nAnn,555-0101,1 Elm St,450\nAnn,555-0101,9 Oak Ave,ask"

    assert list_outcomes(content) == [(2, "problem"), (3, "problem")]


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        ("Name,Email\n,a@example.com", "The name is missing."),
        (f"Name\n{'x' * 201}", "longer than 200 characters"),
        ("Name,Address\nAnn,1 Elm St, Plano", "more values than there are columns"),
        ("Name,Address,Lat,Lng\nAnn,1 Elm St,33.1,", "The longitude is missing."),
        ("Name,Address,Price\nAnn,,450", "need a street address"),
        ("Name,Archived\nAnn,maybe", "isn't yes or no"),
    ],
)
def test_problem_names_its_cause(content, expected_cause):
    [entry] = analyze_content(content).entries

    assert expected_cause in entry.message


def test_workbook_numbers_become_text():
    rows = [
        ["Name", "Phone", "Street", "Zip", "Price"],
        ["Ann", 5550100101, "1 Elm", 7601, 0.1 + 0.2],
    ]

    [draft] = list_drafts(encode_workbook(Clients=rows))

    assert draft.phones == ["5550100101"]
    assert (draft.properties[0].address, draft.properties[0].last_season_price) == (
        "1 Elm, 07601",
        30,
    )


def test_workbook_formula_is_never_imported_as_text():
    rows = [["Name", "Street", "Zip", "Notes"], ["Ann", "1 Elm", '="07601"', "=A2"]]

    [draft] = list_drafts(encode_workbook(Clients=rows))

    assert (draft.properties[0].address, draft.notes) == ("1 Elm, 07601", [])
