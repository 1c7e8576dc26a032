"""A US Letter document with the company's letterhead. Lengths are in points."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from io import BytesIO
from pathlib import Path
from typing import Any
from zoneinfo import ZoneInfo

import phonenumbers
from fpdf import FPDF
from PIL import Image

from eavelight.companies.models import Company

FONT_DIRECTORY = Path(__file__).parent / "fonts"
FONT_FAMILY = "Inter"
MARGIN = 48
FOOTER_HEIGHT = 60
PAGE_NUMBER_WIDTH = 40
TITLE_WIDTH = 180
SECTION_GAP = 18
COLUMN_GAP = 20
LOGO_WIDTH = 110
LOGO_HEIGHT = 54
# Stands for the page count. The default, "{nb}", could occur in users' text, which has no NUL.
PAGE_COUNT_ALIAS = "\0\0"

PRIMARY_COLOR = "#6D29D9"
TINT_COLOR = "#F5F0FD"
RULE_COLOR = "#E4DFEC"


@dataclass(frozen=True)
class TextStyle:
    size: float
    color: str = "#0F1117"
    is_bold: bool = False

    @property
    def line_height(self) -> float:
        return self.size * 1.45


TITLE = TextStyle(22, is_bold=True)
AMOUNT = TextStyle(16, PRIMARY_COLOR, is_bold=True)
HEADING = TextStyle(13, is_bold=True)
STATUS = TextStyle(9.5, PRIMARY_COLOR, is_bold=True)
STRONG = TextStyle(9.5, is_bold=True)
BODY = TextStyle(9.5)
SECONDARY = TextStyle(9, "#4B5263")
LABEL = TextStyle(7.5, "#667085", is_bold=True)
FOOTNOTE = TextStyle(7.5, "#667085")

Paragraph = tuple[str | None, TextStyle]


@dataclass(frozen=True)
class Column:
    """Stacked paragraphs. Those without text are left out."""

    paragraphs: Sequence[Paragraph]
    width: float
    align: str = "L"


def format_phone(phone: str | None) -> str | None:
    if phone is None:
        return None
    try:
        number = phonenumbers.parse(phone, "US")
    except phonenumbers.NumberParseException:
        return phone
    if number.country_code != 1:
        return phone
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.NATIONAL)


def add_fonts(pdf: FPDF) -> None:
    pdf.add_font(FONT_FAMILY, "", FONT_DIRECTORY / "Inter-Regular.ttf")
    pdf.add_font(FONT_FAMILY, "B", FONT_DIRECTORY / "Inter-SemiBold.ttf")


class CompanyPdf(FPDF):
    def __init__(self, company: Company, title: str) -> None:
        super().__init__(unit="pt", format="letter")
        self.company = company
        self.document_title = title
        add_fonts(self)
        self.set_title(title)
        self.set_author(company.name)
        self.set_lang("en-US")
        self.alias_nb_pages(PAGE_COUNT_ALIAS)
        self.set_margins(MARGIN, MARGIN)
        self.set_auto_page_break(True, FOOTER_HEIGHT)
        self.c_margin = 0
        self.add_page()

    def header(self) -> None:
        self.set_fill_color(PRIMARY_COLOR)
        self.rect(0, 0, self.w, 6, style="F")

    def footer(self) -> None:
        self.set_y(-MARGIN + 8)
        self.apply_style(FOOTNOTE)
        self.cell(self.epw - PAGE_NUMBER_WIDTH, FOOTNOTE.line_height, self.document_title)
        self.cell(
            PAGE_NUMBER_WIDTH, FOOTNOTE.line_height, f"Page {self.page_no()} of {PAGE_COUNT_ALIAS}"
        )

    def localize(self, instant: datetime) -> datetime:
        return instant.astimezone(ZoneInfo(self.company.time_zone))

    def format_date(self, value: date) -> str:
        day = self.localize(value) if isinstance(value, datetime) else value
        return f"{day:%b} {day.day}, {day.year}"

    def apply_style(self, style: TextStyle) -> None:
        self.set_font(FONT_FAMILY, "B" if style.is_bold else "", style.size)
        self.set_text_color(style.color)

    def write_paragraph(self, text: str, style: TextStyle, width: float, **options: Any) -> Any:
        self.apply_style(style)
        printable_text = text.replace("\t", " ")
        return self.multi_cell(width, style.line_height, printable_text, new_x="LEFT", **options)

    def measure_column(self, column: Column) -> float:
        heights = [
            self.write_paragraph(text, style, column.width, dry_run=True, output="HEIGHT")
            for text, style in column.paragraphs
            if text
        ]
        return float(sum(heights))

    def reserve_height(self, height: float) -> bool:
        """Start a new page unless `height` fits on this one. Return whether a page was added."""
        needs_page = self.will_page_break(height)
        if needs_page:
            self.add_page()
        return needs_page

    def draw_row(self, columns: Sequence[Column], left: float = MARGIN, gap: float = 0) -> None:
        """Draw `columns` side by side on one page, and move below the tallest."""
        height = max(map(self.measure_column, columns))
        self.reserve_height(height)
        top = self.y
        for column in columns:
            self.set_xy(left, top)
            for text, style in column.paragraphs:
                if text:
                    self.write_paragraph(text, style, column.width, align=column.align)
            left += column.width + gap
        self.set_y(top + height)

    def draw_rule(self, left: float = MARGIN) -> None:
        self.set_draw_color(RULE_COLOR)
        self.set_line_width(0.6)
        self.line(left, self.y, self.w - MARGIN, self.y)

    def draw_image(self, content: bytes, max_width: float, max_height: float, alt: str) -> float:
        """Draw an image at the left, as large as fits. Move below it, and return its width."""
        with Image.open(BytesIO(content)) as decoded:
            scale = min(max_width / decoded.width, max_height / decoded.height)
            width, height = decoded.width * scale, decoded.height * scale
        self.image(BytesIO(content), MARGIN, self.y, width, height, alt_text=alt)
        self.ln(height)
        return width

    def draw_letterhead(self, logo: bytes | None, title: str, status: str | None) -> None:
        company = self.company
        top, left = self.y, float(MARGIN)
        if logo:
            left += self.draw_image(logo, LOGO_WIDTH, LOGO_HEIGHT, f"{company.name} logo") + 12
        logo_bottom = self.y
        contact = (company.address, format_phone(company.phone), company.email)
        company_lines = [(company.name, HEADING), *((line, SECONDARY) for line in contact)]
        columns = [
            Column(company_lines, self.w - MARGIN - TITLE_WIDTH - left),
            Column([(title, TITLE), (status, STATUS)], TITLE_WIDTH, "R"),
        ]
        self.set_y(top)
        self.draw_row(columns, left)
        self.set_y(max(self.y, logo_bottom) + SECTION_GAP)

    def draw_text_section(self, label: str, text: str) -> None:
        """Draw a labelled text, which may run over several pages."""
        if not text:
            return
        self.ln(SECTION_GAP)
        self.reserve_height(LABEL.line_height + 2 * SECONDARY.line_height)
        self.write_paragraph(label.upper(), LABEL, self.epw)
        self.ln(2)
        self.write_paragraph(text, SECONDARY, self.epw, align="L")
