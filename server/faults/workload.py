"""Mixed writes. Each operation records what the server acknowledged."""

from collections import defaultdict
from random import Random
from threading import Event
from uuid import uuid4

from faults.client import SignedInCompany
from tests.support.api import Api
from tests.support.company import create_email
from tests.support.designs import EAVE
from tests.support.fieldwork import (
    create_assigned_job,
    create_clock_in_body,
    create_work_body,
    get_past_time,
)
from tests.support.inventory import Stockroom
from tests.support.records import (
    create_client,
    create_estimate,
    create_invoice,
    encode_photo,
    send_approval,
    send_estimate,
    upload_photo,
)
from tests.support.videos import encode_video

INVOICE_TOTALS = [5_000, 50_000, 5_000_000]
INITIAL_STOCK_QTY = 500
# The share of answered requests that are sent again, as after a lost response.
RESEND_PROBABILITY = 0.3
PAUSE_SECONDS = 0.05


class Workload:
    def __init__(self, company: SignedInCompany) -> None:
        self.company = company
        self.staff = company.add_member("staff")
        self.job = create_assigned_job(company)
        self.invoices = [create_invoice(self.staff, total) for total in INVOICE_TOTALS]
        self.stockroom = Stockroom(company.admin)
        self.photo_key = upload_photo(self.staff, encode_photo((320, 240)))["key"]
        # The acknowledged ids, by the name of their query in checks.WRITE_QUERIES.
        self.acknowledged_ids: dict[str, list[str]] = defaultdict(list)
        self.acknowledged_ids["uploads"].append(self.photo_key)
        receipt = self.stockroom.receive_stock(INITIAL_STOCK_QTY).json()
        self.acknowledged_ids["stock movements"].append(receipt["id"])
        self.video_contents: dict[str, bytes] = {}
        self.proposal_recipients: list[str] = []

    def send_write(self, random: Random, api: Api, path: str, body=None, refusal=None, **options):
        """Return the created record, or None if the server answered with the code `refusal`."""
        headers = {"Idempotency-Key": str(uuid4())}
        is_resent = random.random() < RESEND_PROBABILITY
        response = api.send("POST", path, body, headers=headers, **options)
        if response.is_client_error and response.json()["code"] == refusal:
            return None
        assert response.is_success, f"POST {path}: {response.status_code} {response.text}"
        return api.post(path, body, headers=headers, **options) if is_resent else response.json()

    def record_payment(self, random: Random) -> None:
        path = f"/invoices/{random.choice(self.invoices)['id']}/payments"
        body = {"amount": random.randint(1, 2_000), "method": "cash"}
        if payment := self.send_write(random, self.staff, path, body, "amount_exceeds_balance"):
            self.acknowledged_ids["payments"].append(payment["id"])

    def approve_proposal(self, random: Random) -> None:
        client = create_client(self.staff)
        estimate = create_estimate(self.staff, clientId=client["id"])
        self.acknowledged_ids["estimates"].append(estimate["id"])
        portal = send_estimate(self.company, estimate)
        self.proposal_recipients.append(client["email"])
        for _ in range(random.randint(1, 2)):
            send_approval(portal, estimate).raise_for_status()
        for name in ("signatures", "install jobs", "takedown jobs"):
            self.acknowledged_ids[name].append(estimate["id"])

    def transfer_stock(self, random: Random) -> None:
        source_id, target_id = random.sample(
            [self.stockroom.warehouse_id, self.stockroom.truck_id], 2
        )
        body = {
            "itemId": self.stockroom.item_id,
            "fromLocationId": source_id,
            "toLocationId": target_id,
            "qty": random.randint(1, 150),
        }
        path = "/inventory/transfers"
        if movement := self.send_write(random, self.staff, path, body, "insufficient_stock"):
            self.acknowledged_ids["stock movements"].append(movement["id"])

    def upload_photo(self, random: Random) -> None:
        files = {"file": ("house.jpg", encode_photo((random.randint(200, 1200), 600)))}
        media = self.send_write(random, self.staff, "/media", files=files)
        self.acknowledged_ids["uploads"].append(media["key"])

    def upload_video(self, random: Random) -> None:
        content = encode_video(data_byte_count=random.randint(1, 3_000_000))
        media = self.send_write(random, self.staff, "/media", files={"file": ("clip", content)})
        self.acknowledged_ids["uploads"].append(media["key"])
        self.video_contents[media["key"]] = content

    def request_render(self, random: Random) -> None:
        body = {"photoKey": self.photo_key, "lightType": "c9", "lines": [EAVE]}
        render = self.send_write(random, self.staff, "/designs/generate", body)
        self.acknowledged_ids["finished renders"].append(render["id"])

    def replay_offline_queue(self, random: Random) -> None:
        """Send a crew's queue up to three times. Only its own ids identify a replayed item."""
        crew = self.company.crew
        entry = create_clock_in_body(self.job)
        note = create_work_body(self.job, text="Timer set to 5 PM")
        photo = create_work_body(self.job)
        usage = create_work_body(
            self.job, itemId=self.stockroom.item_id, locationId=self.stockroom.truck_id, qty=1
        )
        for _ in range(random.randint(1, 3)):
            crew.post("/time-entries", entry)
            crew.post("/job-notes", note)
            crew.post("/job-photos", data=photo, files={"file": ("roof.jpg", encode_photo())})
            crew.post("/inventory/usages", usage)
            crew.post(f"/time-entries/{entry['id']}/clock-out", {"clockOut": get_past_time(1)})
        self.acknowledged_ids["closed time entries"].append(entry["id"])
        self.acknowledged_ids["job notes"].append(note["id"])
        self.acknowledged_ids["job photos"].append(photo["id"])
        self.acknowledged_ids["stock movements"].append(usage["id"])

    def request_unknown_sign_in(self, random: Random) -> None:
        """Sign-in is the one request that needs Redis, for its rate limit."""
        response = Api(self.company.http).send("POST", "/auth/request", {"email": create_email()})
        assert response.status_code in (404, 429), response.text

    def run(self, random: Random, stop: Event) -> None:
        weights = {
            self.record_payment: 8,
            self.transfer_stock: 6,
            self.approve_proposal: 2,
            self.upload_photo: 2,
            self.upload_video: 2,
            self.replay_offline_queue: 2,
            self.request_render: 1,
            self.request_unknown_sign_in: 1,
        }
        while not stop.wait(PAUSE_SECONDS):
            (operation,) = random.choices(list(weights), list(weights.values()))
            operation(random)
