"""Creates records through the API. Keyword arguments replace fields of the request body."""

import io

from PIL import Image

from tests.support.company import create_email

SIGNATURE = {"name": "Sample Homeowner", "strokes": [[[0, 0], [40, 25], [90, 5]]]}


def create_item(**fields):
    return {"description": "C9 roofline lights", "qty": 120, "unitPrice": 400} | fields


def create_client(api, **fields):
    return api.post("/clients", {"name": "Sample Homeowner", "email": create_email()} | fields)


def create_property(api, **fields):
    client_id = fields.pop("clientId", None) or create_client(api)["id"]
    return api.post("/properties", {"clientId": client_id, "address": "1 Sample St"} | fields)


def encode_photo(size=(64, 48), image_format="JPEG", **save_options):
    buffer = io.BytesIO()
    Image.new("RGB", size, "steelblue").save(buffer, image_format, **save_options)
    return buffer.getvalue()


def upload_photo(api, content=None):
    return api.post("/media", files={"file": ("house.jpg", content or encode_photo())})


def create_estimate(api, **fields):
    client_id = fields.pop("clientId", None) or create_client(api)["id"]
    body = {"clientId": client_id, "items": [create_item()], "taxRate": 7, "depositPct": 50}
    return api.post("/estimates", body | fields)


def send_estimate(company, estimate):
    """Send `estimate` and return an `Api` that holds its link."""
    sent = company.admin.post(f"/estimates/{estimate['id']}/send")
    return company.open_link(sent["proposalUrl"])


def send_approval(portal, estimate, **fields):
    body = {"revision": estimate["revision"], "signature": SIGNATURE} | fields
    return portal.send("POST", f"/portal/estimates/{estimate['id']}/approve", body)


def create_approved_estimate(company, **fields):
    estimate = create_estimate(company.admin, **fields)
    send_approval(send_estimate(company, estimate), estimate).raise_for_status()
    return company.admin.get(f"/estimates/{estimate['id']}")


def create_invoice(api, total=50_000, **fields):
    client_id = fields.pop("clientId", None) or create_client(api)["id"]
    body = {"clientId": client_id, "items": [create_item(qty=1, unitPrice=total)], "taxRate": 0}
    return api.post("/invoices", body | fields)


def record_payment(api, invoice, amount, **fields):
    body = {"amount": amount, "method": "cash"} | fields
    return api.post(f"/invoices/{invoice['id']}/payments", body)


def create_lead(api, **fields):
    return api.post("/leads", {"name": "Sample Lead", "email": create_email()} | fields)
