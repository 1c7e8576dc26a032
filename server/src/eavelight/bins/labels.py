"""Bin labels for US Letter sheets of ten 4 x 2 inch labels, such as Avery 5163.

Lengths are in points. The labels are black on white, for any printer.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO

import segno
from fpdf import FPDF

from eavelight.bins.models import StorageBin
from eavelight.bins.schemas import LABELS_PER_SHEET, LINK_PATH
from eavelight.companies.models import Company
from eavelight.pdf.page import FONT_FAMILY, add_fonts

SHEET_LEFT = 11.25
SHEET_TOP = 36
COLUMN_COUNT = 2
COLUMN_PITCH = 301.5
LABEL_WIDTH = 288
LABEL_HEIGHT = 144
PADDING = 14
# With the code's blank border.
QR_SIZE = 124
QR_INSET = (LABEL_HEIGHT - QR_SIZE) / 2
QR_PIXELS_PER_MODULE = 8
TEXT_WIDTH = LABEL_WIDTH - PADDING - QR_SIZE - QR_INSET


@dataclass(frozen=True)
class LineStyle:
    """Long text shrinks to `min_size` before it is cut."""

    min_size: int
    max_size: int
    is_bold: bool = False


NUMBER = LineStyle(12, 34, is_bold=True)
NAME = LineStyle(9, 12, is_bold=True)
DETAIL = LineStyle(7, 10)
FOOTNOTE = LineStyle(7, 8)


def encode_qr_code(url: str) -> BytesIO:
    image = BytesIO()
    # Level Q still scans with a quarter of the code scuffed.
    segno.make_qr(url, error="q").save(image, kind="png", scale=QR_PIXELS_PER_MODULE)
    return image


def truncate_text(pdf: FPDF, text: str) -> str:
    """Return `text`, cut with an ellipsis if it exceeds TEXT_WIDTH in the current font."""
    if pdf.get_string_width(text) <= TEXT_WIDTH:
        return text
    while pdf.get_string_width(f"{text}…") > TEXT_WIDTH:
        text = text[:-1]
    return f"{text.rstrip()}…"


def draw_line(pdf: FPDF, text: str, left: float, baseline: float, style: LineStyle) -> None:
    pdf.set_font(FONT_FAMILY, "B" if style.is_bold else "", style.max_size)
    fitting_size = int(style.max_size * TEXT_WIDTH / max(pdf.get_string_width(text), 1))
    pdf.set_font_size(min(max(fitting_size, style.min_size), style.max_size))
    pdf.text(left, baseline, truncate_text(pdf, text))


def draw_label(pdf: FPDF, position: int, bin_: StorageBin, company: Company, url: str) -> None:
    row_index, column_index = divmod(position, COLUMN_COUNT)
    left, top = SHEET_LEFT + column_index * COLUMN_PITCH, SHEET_TOP + row_index * LABEL_HEIGHT
    street, _, town = bin_.property.address.partition(",")
    # Each is the text, its baseline below the label's top, and its style.
    lines = [
        (bin_.number, 46, NUMBER),
        (bin_.shelf and f"Shelf: {bin_.shelf}", 62, DETAIL),
        (bin_.property.client.name, 83, NAME),
        (street, 97, DETAIL),
        (town.strip(), 109, DETAIL),
        (company.name, 128, FOOTNOTE),
    ]
    for text, baseline, style in lines:
        draw_line(pdf, text, left + PADDING, top + baseline, style)
    qr_left = left + LABEL_WIDTH - QR_INSET - QR_SIZE
    pdf.image(encode_qr_code(url), qr_left, top + QR_INSET, QR_SIZE, QR_SIZE)


def create_label_pdf(
    bins: Sequence[StorageBin], company: Company, public_url: str, start_position: int
) -> FPDF:
    """`start_position` counts from 1, across each row of the first sheet."""
    pdf = FPDF(unit="pt", format="letter")
    add_fonts(pdf)
    pdf.set_title("Bin labels")
    for index, bin_ in enumerate(bins, start_position - 1):
        position = index % LABELS_PER_SHEET
        if position == 0 or pdf.page == 0:
            pdf.add_page()
        url = public_url + LINK_PATH.format(property_id=bin_.property_id)
        draw_label(pdf, position, bin_, company, url)
    return pdf
