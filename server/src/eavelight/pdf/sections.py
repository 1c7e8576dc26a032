"""The parts that proposals, invoices and receipts share."""

from collections.abc import Sequence
from io import BytesIO

from PIL import Image, ImageOps

from eavelight.core.money import format_currency, format_percent
from eavelight.documents.models import Document
from eavelight.documents.schemas import LineItem
from eavelight.documents.totals import calculate_line_total
from eavelight.pdf.page import (
    AMOUNT,
    BODY,
    COLUMN_GAP,
    FOOTNOTE,
    LABEL,
    MARGIN,
    SECONDARY,
    SECTION_GAP,
    STRONG,
    TINT_COLOR,
    Column,
    CompanyPdf,
    Paragraph,
    format_phone,
)

TableRow = Sequence[Sequence[Paragraph]]

ROW_PADDING = 6
TABLE_GAP = 10
ITEM_FIGURE_WIDTHS = (78, 82, 88)
SUMMARY_WIDTH = 268
PICTURE_HEIGHT = 230
PICTURE_PIXELS_PER_POINT = 2.5


def draw_parties(
    pdf: CompanyPdf, document: Document, client_label: str, facts: Sequence[tuple[str, str]]
) -> None:
    """Draw the client, the property, and `facts` with the project number."""
    client = document.client
    if document.project and pdf.company.project_numbers_beta:
        facts = [*facts, ("Project", f"#{document.project.number}")]
    client_lines = [
        (client_label.upper(), LABEL),
        (client.name, STRONG),
        (client.email, SECONDARY),
        (format_phone(client.phone), SECONDARY),
    ]
    address = document.property.address if document.property else None
    columns = [
        Column(client_lines, 175),
        Column([(address and "PROPERTY", LABEL), (address, BODY)], 151),
        Column([("DETAILS", LABEL), *((label, BODY) for label, _ in facts)], 56),
        Column([(" ", LABEL), *((value, STRONG) for _, value in facts)], 74, "R"),
    ]
    pdf.draw_rule()
    pdf.ln(14)
    pdf.draw_row(columns, gap=COLUMN_GAP)


def draw_picture(pdf: CompanyPdf, content: bytes) -> None:
    size = (int(pdf.epw * PICTURE_PIXELS_PER_POINT), int(PICTURE_HEIGHT * PICTURE_PIXELS_PER_POINT))
    encoded = BytesIO()
    with Image.open(BytesIO(content)) as image:
        # The roofline is above the middle of most house photos.
        cropped = ImageOps.fit(image.convert("RGB"), size, centering=(0.5, 0.4))
    cropped.save(encoded, "JPEG", quality=85)
    pdf.ln(SECTION_GAP)
    pdf.reserve_height(PICTURE_HEIGHT)
    pdf.draw_image(encoded.getvalue(), pdf.epw, PICTURE_HEIGHT, "The property")


def draw_table(
    pdf: CompanyPdf, headings: Sequence[str], figure_widths: Sequence[int], rows: Sequence[TableRow]
) -> None:
    """Draw a text column and right-aligned figures. Each page repeats the headings."""
    text_width = pdf.epw - sum(figure_widths) - TABLE_GAP * len(figure_widths)

    def create_columns(row: TableRow) -> list[Column]:
        figures = zip(row[1:], figure_widths, strict=True)
        return [Column(row[0], text_width), *(Column(cell, width, "R") for cell, width in figures)]

    def draw_ruled_row(columns: list[Column]) -> None:
        pdf.ln(ROW_PADDING)
        pdf.draw_row(columns, gap=TABLE_GAP)
        pdf.ln(ROW_PADDING)
        pdf.draw_rule()

    heading_columns = create_columns([[(heading.upper(), LABEL)] for heading in headings])
    heading_height = LABEL.line_height + 2 * ROW_PADDING
    for index, columns in enumerate(map(create_columns, rows)):
        height = max(map(pdf.measure_column, columns)) + 2 * ROW_PADDING
        if index == 0:
            pdf.ln(SECTION_GAP - ROW_PADDING)
            pdf.reserve_height(heading_height + height)
        if index == 0 or pdf.reserve_height(height):
            draw_ruled_row(heading_columns)
        draw_ruled_row(columns)


def create_item_row(item: LineItem, has_tax: bool) -> TableRow:
    remarks = []
    if item.optional and item.selected:
        remarks.append("Selected extra")
    if has_tax and not item.taxable:
        remarks.append("Not taxed")
    return [
        [(item.description, BODY), (" · ".join(remarks), FOOTNOTE)],
        [(f"{item.qty.normalize():,f} {item.unit}".strip(), BODY)],
        [(format_currency(item.unit_price), BODY)],
        [(format_currency(calculate_line_total(item)), STRONG)],
    ]


def draw_items(pdf: CompanyPdf, document: Document, heading: str, *, is_included: bool) -> None:
    rows = [
        create_item_row(item, has_tax=document.tax_rate > 0)
        for item in document.get_line_items()
        if item.is_included == is_included
    ]
    draw_table(pdf, (heading, "Qty", "Price", "Amount"), ITEM_FIGURE_WIDTHS, rows)


def list_pricing_rows(document: Document) -> list[tuple[str, int]]:
    """Return the rows that lead to the total."""
    rows = [("Subtotal", document.subtotal)]
    if document.discount:
        percent = f" ({format_percent(document.discount_pct)})" if document.discount_pct else ""
        rows.append((f"Discount{percent}", -document.discount))
    if document.tax_rate:
        rows.append((f"Sales tax ({format_percent(document.tax_rate)})", document.tax))
    return rows


def draw_summary(
    pdf: CompanyPdf,
    rows: Sequence[tuple[str, int]],
    highlighted_row: tuple[str, int],
    rows_below: Sequence[tuple[str, int]] = (),
) -> None:
    """Draw labelled amounts at the right margin, all on one page."""
    padding, row_gap, label_width = 12, 5, 104
    left = pdf.w - MARGIN - SUMMARY_WIDTH
    inner_width = SUMMARY_WIDTH - 2 * padding
    row_height = BODY.line_height + row_gap
    box_height = AMOUNT.line_height + 16

    def draw_rows(amounts: Sequence[tuple[str, int]]) -> None:
        for label, amount in amounts:
            label_column = Column([(label, BODY)], inner_width - 100)
            amount_column = Column([(format_currency(amount), BODY)], 100, "R")
            pdf.draw_row([label_column, amount_column], left + padding)
            pdf.ln(row_gap)

    pdf.ln(12)
    pdf.reserve_height((len(rows) + len(rows_below)) * row_height + box_height + 10)
    draw_rows(rows)
    top = pdf.y + 2
    pdf.set_fill_color(TINT_COLOR)
    pdf.rect(left, top, SUMMARY_WIDTH, box_height, "F", round_corners=True, corner_radius=6)
    label, amount = highlighted_row
    pdf.set_xy(left + padding, top)
    pdf.apply_style(STRONG)
    pdf.cell(label_width, box_height, label)
    pdf.apply_style(AMOUNT)
    pdf.cell(inner_width - label_width, box_height, format_currency(amount), align="R")
    pdf.set_y(top + box_height + 8)
    draw_rows(rows_below)
