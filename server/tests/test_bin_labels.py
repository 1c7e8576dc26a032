from uuid import uuid4

import cv2
import pypdfium2

from tests.support.bins import create_bin
from tests.support.records import create_client, create_property

POINTS_PER_INCH = 72
RENDER_DPI = 150


def get_label_pdf(api, **params):
    return pypdfium2.PdfDocument(api.send("GET", "/storage-bins/labels", params=params).content)


def get_label_bounds(position):
    """Return the left, top, right and bottom of a label of an Avery 5163 sheet, in inches."""
    row_index, column_index = divmod(position - 1, 2)
    left, top = 0.15625 + 4.1875 * column_index, 0.5 + 2 * row_index
    return left, top, left + 4, top + 2


def decode_label(page, position):
    left, top, right, bottom = (round(inches * RENDER_DPI) for inches in get_label_bounds(position))
    pixels = page.render(scale=RENDER_DPI / POINTS_PER_INCH, grayscale=True).to_numpy()
    text, _, _ = cv2.QRCodeDetectorAruco().detectAndDecode(pixels[top:bottom, left:right].copy())
    return text


def read_label(page, position):
    left, top, right, bottom = (inches * POINTS_PER_INCH for inches in get_label_bounds(position))
    height = page.get_height()
    return page.get_textpage().get_text_bounded(left, height - bottom, right, height - top)


def test_each_qr_code_links_to_its_property(company, settings):
    bins = [create_bin(company.admin) for _ in range(2)]

    page = get_label_pdf(company.admin)[0]

    expected = [f"{settings.public_url}/b/{bin_['property']['id']}" for bin_ in bins]
    assert [decode_label(page, position) for position in (1, 2)] == expected


def test_label_names_the_bin_and_its_owner(company):
    client = create_client(company.admin, name="Олена Коваль")
    property_ = create_property(company.admin, clientId=client["id"], address="8 Larch Way, Aurora")
    create_bin(company.admin, propertyId=property_["id"], number="B-12", shelf="A3")

    text = read_label(get_label_pdf(company.admin)[0], 1)

    expected = ["B-12", "Shelf: A3", "Олена Коваль", "8 Larch Way", "Aurora", "Sample Lighting"]
    assert text.splitlines() == expected


def test_long_text_stays_off_the_next_label(company):
    client = create_client(company.admin, name="W" * 200)
    property_ = create_property(company.admin, clientId=client["id"])
    create_bin(company.admin, propertyId=property_["id"], number="W" * 40)

    assert read_label(get_label_pdf(company.admin)[0], 2) == ""


def test_partly_used_sheet_starts_at_the_given_position(company):
    for number in ("A-1", "A-2"):
        create_bin(company.admin, number=number)

    first_page, second_page = get_label_pdf(company.admin, startPosition=10)

    labels = (read_label(first_page, 10), read_label(second_page, 1))
    assert [text.splitlines()[0] for text in labels] == ["A-1", "A-2"]


def test_empty_selection_gets_404(company):
    create_bin(company.admin)

    response = company.admin.send("GET", "/storage-bins/labels", params={"filter": "out"})

    assert response.status_code == 404


def test_link_opened_in_a_browser_offers_the_app(anonymous):
    property_id = uuid4()

    page = anonymous.send("GET", f"/b/{property_id}").text

    assert f'href="eavelight://b/{property_id}"' in page
