from eavelight.checkouts.sync import receive_event
from tests.support.records import create_invoice


def get_ref(url):
    """Return the stand-in processor's id of the account or checkout whose page is at `url`."""
    return url.rpartition("/")[2]


def connect_card_account(company):
    url = company.admin.post("/card-account/onboarding")["url"]
    processor = company.runtime.adapters.card_processor
    receive_event(company.runtime, processor.approve_account(get_ref(url)))


class SentInvoice:
    """A $500 invoice, with the calls that its client and the office make on it."""

    def __init__(self, company, **fields):
        self.company = company
        self.record = create_invoice(company.admin, **fields)
        self.path = f"/invoices/{self.record['id']}"
        self.payment_url = company.admin.post(f"{self.path}/send", {"email": False})["paymentUrl"]
        self.portal = company.open_link(self.payment_url)

    def get(self, *fields):
        invoice = self.company.admin.get(self.path)
        return tuple(invoice[field] for field in fields)

    def list_payments(self):
        return self.company.admin.list(f"{self.path}/payments")

    def list_mail_subjects(self):
        mailer = self.company.runtime.adapters.mailer
        return [mail.subject for mail in mailer.list_mail(self.record["client"]["email"])]

    def send_checkout(self, amount):
        return self.portal.send("POST", f"/portal{self.path}/checkouts", {"amount": amount})

    def start_checkout(self, amount=50_000):
        return get_ref(self.send_checkout(amount).raise_for_status().json()["url"])

    def get_card_payment(self):
        return self.portal.get(f"/portal{self.path}/card-payment")

    def pay_by_card(self, amount=50_000):
        runtime = self.company.runtime
        receive_event(runtime, runtime.adapters.card_processor.pay(self.start_checkout(amount)))
        return self.list_payments()[0]
