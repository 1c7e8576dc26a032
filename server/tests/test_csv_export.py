import csv
import io
from decimal import Decimal

import pytest

from eavelight.core.csv_export import encode_csv


def round_trip_cell(cell):
    text = encode_csv(["Value"], [[cell]]).decode("utf-8-sig")
    return list(csv.reader(io.StringIO(text, newline="")))[1][0]


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1+1", "@SUM(A1)", "\t=1+1", " =1+1"])
def test_text_never_becomes_a_formula(text):
    assert round_trip_cell(text) == f"'{text}"


def test_negative_amount_stays_a_number():
    assert round_trip_cell(Decimal("-25.00")) == "-25.00"


@pytest.mark.parametrize("text", ['Gate, "side"\nleft', "Nguyễn Thị Hương"])
def test_ordinary_text_is_unchanged(text):
    assert round_trip_cell(text) == text
