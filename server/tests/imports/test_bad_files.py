import contextlib
import io
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from hypothesis import given
from hypothesis import strategies as st

from eavelight.clients.schemas import ClientCreate
from eavelight.core.background import TaskFailedError
from eavelight.imports.file_checks import check_file
from eavelight.imports.saving import build_client_row
from tests.support.imports import (
    SAMPLE_DIRECTORY,
    analyze_content,
    encode_workbook,
    list_drafts,
)

SHEET_PATH = "xl/worksheets/sheet1.xml"
NAME_ROW = '<row r="{}"><c t="inlineStr"><is><t>Name</t></is></c></row>'
SAMPLES = [path.read_bytes() for path in sorted(SAMPLE_DIRECTORY.glob("*.csv"))]


def build_workbook(rows_xml):
    """Return a workbook whose sheet has `rows_xml` below one header row."""
    output = io.BytesIO()
    source = ZipFile(io.BytesIO(encode_workbook(Clients=[["Name"]])))
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for name in source.namelist():
            content = source.read(name)
            if name == SHEET_PATH:
                content = content.replace(b"</sheetData>", f"{rows_xml}</sheetData>".encode())
            archive.writestr(name, content)
    return output.getvalue()


def get_error(read, content):
    with pytest.raises(TaskFailedError) as error:
        read(content)
    return error.value


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (b"", "is empty"),
        (b"Name,Email\n", "no clients"),
        (b'Name,Notes\nAnn,\nBo,"side gate\nCy,\n', "Row 3 has a quotation mark"),
        (b"%PDF-1.7", "isn't a CSV, TSV or XLSX file"),
        (bytes(range(256)) * 4, "isn't a CSV, TSV or XLSX file"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1", "old Excel file or has a password"),
        (b"PK\x03\x04 truncated", "can't be opened"),
        (b"Name," * 600, "too many columns"),
    ],
    ids=range(8),
)
def test_unusable_file_names_the_cause(content, expected_cause):
    assert expected_cause in get_error(analyze_content, content).message


def test_workbook_with_damaged_xml_is_refused():
    assert get_error(analyze_content, build_workbook("<row")).code == "unreadable_file"


def test_small_workbook_that_unpacks_to_a_huge_one_is_refused_unread():
    assert get_error(check_file, build_workbook(" " * 10_000_000)).code == "too_large"


def test_workbook_over_the_row_limit_is_refused_unread():
    content = build_workbook("".join(map(NAME_ROW.format, range(2, 51_000))))

    assert get_error(check_file, content).code == "too_many_rows"


def test_workbook_with_a_row_number_beyond_excels_is_refused():
    content = build_workbook(NAME_ROW.format(4_000_000_000))

    assert get_error(analyze_content, content).code == "too_many_rows"


def test_blank_lines_do_not_count_towards_the_row_limit():
    assert len(list_drafts("Name\nAnn" + "\n" * 50_001)) == 1


@given(st.sampled_from(SAMPLES), st.integers(0, 900), st.binary(max_size=6))
def test_corrupted_sample_gives_valid_clients_or_a_message(sample, offset, noise):
    with contextlib.suppress(TaskFailedError):
        for draft in list_drafts(sample[:offset] + noise + sample[offset + 1 :]):
            row = build_client_row(draft)

            assert ClientCreate.model_validate(row).name == row["name"]
