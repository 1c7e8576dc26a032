from io import BytesIO

import pytest
from pypdf import PdfReader

from tests.support.cards import SentInvoice
from tests.support.designs import create_design
from tests.support.records import (
    create_approved_estimate,
    create_client,
    create_estimate,
    create_invoice,
    create_item,
    create_property,
    record_payment,
    send_estimate,
    upload_photo,
)


def read_pages(api, path):
    response = api.send("GET", path)
    assert response.headers["Content-Type"] == "application/pdf", response.text
    return PdfReader(BytesIO(response.content)).pages


def read_text(api, path):
    return "\n".join(page.extract_text() for page in read_pages(api, path))


def test_invoice_shows_the_same_cents_as_the_api(admin):
    invoice = create_invoice(admin, items=[create_item()], taxRate=7)
    record_payment(admin, invoice, 20_000, method="check", checkNo="1042")

    text = read_text(admin, f"/invoices/{invoice['id']}/pdf")

    for expected in ("Subtotal $480.00", "(7%) $33.60", "Total $513.60", "Balance $313.60"):
        assert expected in text


@pytest.mark.parametrize("name", ["Nguyễn Thị Hương", "Олена Коваль", "<b>{nb}</b> **Ann**"])
def test_client_name_is_printed_as_typed(admin, name):
    invoice = create_invoice(admin, clientId=create_client(admin, name=name)["id"])

    assert name in read_text(admin, f"/invoices/{invoice['id']}/pdf")


def test_text_outside_the_font_does_not_fail(admin):
    invoice = create_invoice(admin, notes="灯 🎄\t\r\n" + "x" * 500)

    assert "Invoice #1" in read_text(admin, f"/invoices/{invoice['id']}/pdf")


def test_hundred_lines_keep_their_amounts_and_headings_across_pages(admin):
    items = [create_item(description=f"Strand {index}.") for index in range(100)]
    invoice = create_invoice(admin, items=items)

    pages = [page.extract_text() for page in read_pages(admin, f"/invoices/{invoice['id']}/pdf")]

    assert sum(page.count("Strand") for page in pages) == 100
    for page in filter(lambda text: "Strand" in text, pages):
        assert "AMOUNT" in page
        assert page.count("Strand") == page.count("$480.00")


def test_payment_notes_stay_internal(admin):
    invoice = create_invoice(admin)
    record_payment(admin, invoice, 100, note="Slow payer")

    assert "Slow payer" not in read_text(admin, f"/invoices/{invoice['id']}/pdf")


def test_project_number_is_printed_with_the_beta_on(admin):
    admin.patch("/company", {"projectNumbersBeta": True})
    project_type = admin.post("/project-types", {"name": "Barns"})
    invoice = create_invoice(admin, projectTypeId=project_type["id"])

    assert "Project" in read_text(admin, f"/invoices/{invoice['id']}/pdf")


def test_signed_proposal_has_its_terms_and_signing_record(company, admin):
    admin.patch("/company", {"terms": "Terms at signing."})
    estimate = create_approved_estimate(company)
    admin.patch("/company", {"terms": "Later terms."})

    text = read_text(admin, f"/estimates/{estimate['id']}/pdf")

    assert "Terms at signing." in text
    assert "Signed electronically on" in text


def test_proposal_shows_the_cover_photo(admin):
    house = create_property(admin)
    admin.post(f"/properties/{house['id']}/photos", {"key": upload_photo(admin)["key"]})
    estimate = create_estimate(admin, clientId=house["clientId"], propertyId=house["id"])

    assert len(read_pages(admin, f"/estimates/{estimate['id']}/pdf")[0].images) == 1


def test_client_downloads_the_proposal_with_its_link(company, admin):
    estimate = create_estimate(admin)

    text = read_text(send_estimate(company, estimate), f"/portal/estimates/{estimate['id']}/pdf")

    assert "Awaiting your approval" in text


def test_client_downloads_a_receipt(company, admin):
    invoice = SentInvoice(company)
    payment = record_payment(admin, invoice.record, 20_000)

    text = read_text(invoice.portal, f"/portal{invoice.path}/payments/{payment['id']}/pdf")

    assert "Amount paid $200.00" in text


def test_link_does_not_open_another_invoices_receipt(company, admin):
    invoice = SentInvoice(company)
    payment = record_payment(admin, create_invoice(admin), 100)

    response = invoice.portal.send("GET", f"/portal{invoice.path}/payments/{payment['id']}/pdf")

    assert response.status_code == 404


def test_another_company_cannot_read_the_pdf(admin, other_company):
    path = f"/invoices/{create_invoice(admin)['id']}/pdf"

    assert other_company.admin.send("GET", path).status_code == 404


def test_proposal_shows_the_attached_mockup(admin):
    house = create_property(admin)
    design_ids = [create_design(admin, house)["id"]]
    estimate = create_estimate(admin, clientId=house["clientId"], designIds=design_ids)

    assert len(read_pages(admin, f"/estimates/{estimate['id']}/pdf")[0].images) == 1
