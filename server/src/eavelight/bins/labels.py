"""Bin labels for US Letter sheets of ten 4 x 2 inch labels, such as Avery 5163.

Lengths are in points. The labels are black on white, for any printer.
"""

from collections.abc import Sequence
from io import BytesIO

import segno
from fpdf import FPDF

from eavelight.bins.models import StorageBin
from eavelight.bins.schemas import LABELS_PER_SHEET
from eavelight.companies.models import Company
from eavelight.pdf.page import FONT_FAMILY, add_fonts

LINK_PATH = "/b/{property_id}"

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
MAX_NUMBER_FONT_SIZE = 34
MIN_NUMBER_FONT_SIZE = 12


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


def draw_line(pdf: FPDF, text: str, left: float, baseline: float, size: float, style: str) -> None:
    pdf.set_font(FONT_FAMILY, style, size)
    pdf.text(left, baseline, truncate_text(pdf, text))


def fit_number_font_size(pdf: FPDF, number: str) -> int:
    pdf.set_font(FONT_FAMILY, "B", MAX_NUMBER_FONT_SIZE)
    fitting_size = int(MAX_NUMBER_FONT_SIZE * TEXT_WIDTH / max(pdf.get_string_width(number), 1))
    return min(max(fitting_size, MIN_NUMBER_FONT_SIZE), MAX_NUMBER_FONT_SIZE)


def draw_label(pdf: FPDF, position: int, bin_: StorageBin, company: Company, url: str) -> None:
    row_index, column_index = divmod(position, COLUMN_COUNT)
    left, top = SHEET_LEFT + column_index * COLUMN_PITCH, SHEET_TOP + row_index * LABEL_HEIGHT
    street, _, town = bin_.property.address.partition(",")
    # Each is the text, its baseline below the label's top, the font size and the font style.
    lines = [
        (bin_.number, 46, fit_number_font_size(pdf, bin_.number), "B"),
        (bin_.shelf and f"Shelf {bin_.shelf}", 62, 10, ""),
        (bin_.property.client.name, 83, 12, "B"),
        (street, 97, 9.5, ""),
        (town.strip(), 109, 9.5, ""),
        (company.name, 128, 7.5, ""),
    ]
    for text, baseline, size, style in lines:
        draw_line(pdf, text, left + PADDING, top + baseline, size, style)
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
