import pytest

from eavelight.assistant.service import NO_MODEL_REPLY
from tests.support.assistant import ask, call_tool
from tests.support.inventory import Stockroom
from tests.support.records import (
    create_approved_estimate,
    create_client,
    create_estimate,
    create_invoice,
    create_property,
    record_payment,
    upload_photo,
)


def create_sent_invoice(api, client, total, **fields):
    invoice = create_invoice(api, total, clientId=client["id"], **fields)
    api.post(f"/invoices/{invoice['id']}/send")
    return invoice


def measure_roofline(api, site, feet):
    edge = {"points": [[0, 0], [100, 0]]}
    body = {"propertyId": site["id"], "photoKey": upload_photo(api)["key"], "lines": [edge]}
    api.post("/measurements", body | {"references": [edge | {"feet": feet}]})


def choose(api, choice):
    body = {"message": choice["label"], "toolRequest": choice["toolRequest"]}
    return api.post("/assistant", body)


@pytest.fixture
def dana(admin):
    return create_client(admin, name="Dana Whitfield", phone="555-010-0199", email=None)


def test_every_suggestion_is_answered_without_a_model(admin):
    status = admin.get("/assistant")

    answers = [ask(admin, question) for question in status["suggestions"]]

    assert status["isModelConnected"] is False
    assert [len(answer["turn"]["calls"]) for answer in answers] == [1] * 5


def test_free_text_without_a_model_asks_for_an_admin(admin):
    answer = ask(admin, "Is Dana a good client?")

    assert (answer["text"], answer["draftEstimate"]) == (NO_MODEL_REPLY, None)


def test_unpaid_total_counts_balances_and_not_drafts(admin, dana):
    record_payment(admin, create_sent_invoice(admin, dana, 50_000), 20_000)
    create_sent_invoice(admin, dana, 1_250)
    create_invoice(admin, 99_900, clientId=dana["id"])

    text = ask(admin, "Who owes money?")["text"]

    assert text.startswith("You're owed $312.50 on 2 unpaid invoices.")
    assert "Dana Whitfield owes $300.00 on invoice #1" in text


def test_invoice_is_overdue_only_after_its_due_date_in_company_time(admin, dana, set_company_time):
    create_sent_invoice(admin, dana, 100, dueDate="2026-11-01")
    create_sent_invoice(admin, dana, 200, dueDate="2026-11-02")
    set_company_time("2026-11-02T23:30")

    answer = call_tool(admin, "list_unpaid_invoices", overdue_only=True)

    assert answer["text"].startswith("You're owed $1.00 on 1 overdue invoice.")


def test_unpaid_invoices_are_listed_earliest_due_first(admin, dana):
    for due_date in ("2026-03-01", "2026-01-01", "2026-02-01"):
        create_sent_invoice(admin, dana, 100, dueDate=due_date)

    [section] = ask(admin, "Who owes money?")["sections"]

    assert [invoice["number"] for invoice in section["invoices"]] == [2, 3, 1]


def test_client_summary_has_the_balance_and_contact_details(admin, dana):
    record_payment(admin, create_sent_invoice(admin, dana, 50_000), 20_000)

    text = call_tool(admin, "get_client_summary", client="whitfield")["text"]

    assert text.startswith("Dana Whitfield owes $300.00.\n• Dana Whitfield, 555-010-0199")


def test_unknown_client_is_reported(admin):
    answer = call_tool(admin, "get_client_summary", client="Nobody")

    assert answer["text"] == "I couldn't find a client matching “Nobody”."


def test_whole_name_is_preferred_to_a_part_of_one(admin):
    for name in ("Ann Lee", "Joanna Park"):
        create_client(admin, name=name)

    assert call_tool(admin, "get_client_summary", client="ann")["text"].startswith("Ann Lee owes")


def test_two_clients_with_one_name_lead_to_a_choice(admin, dana):
    namesake = create_client(admin, name="Dana Whitfield", address="9 Elm St")
    create_sent_invoice(admin, namesake, 4_200)

    [question] = call_tool(admin, "get_client_summary", client="Dana Whitfield")["sections"]
    choice = next(choice for choice in question["choices"] if "9 Elm St" in choice["detail"])

    assert question["summary"] == "2 clients match “Dana Whitfield”. Which one do you mean?"
    assert choose(admin, choice)["text"].startswith("Dana Whitfield owes $42.00.")


def test_low_stock_lists_only_low_items(admin):
    Stockroom(admin, lowStockQty=50).receive_stock(10)
    admin.post("/inventory/items", {"name": "Clips"})

    assert ask(admin, "What's low in stock?")["text"].splitlines() == [
        "You have 1 item low in stock.",
        "• C9 bulbs: 10 on hand, 10 at Warehouse, running low",
    ]


def test_pipeline_counts_open_leads_apart_from_won_ones(company):
    create_estimate(company.admin, taxRate=0)
    create_approved_estimate(company)

    text = ask(company.admin, "How's the pipeline?")["text"]

    assert text.startswith("You have 1 open lead worth $480.00")
    assert "• Won: $513.60 (1 lead)" in text


@pytest.mark.parametrize(
    ("report", "expected_text"),
    [
        ("revenue", "You collected $200.00 in 20"),
        ("aging", "you're owed $313.60, of which $0.00 is overdue"),
        ("sales-tax", "• At 7%: $33.60 (On $480.00 of taxable sales)"),
        ("win-rate", "• No source: 100% (1 won, 0 lost, 0 open)"),
        ("crew-hours", "No finished job has clocked hours"),
    ],
)
def test_report_states_its_figures(company, report, expected_text):
    admin = company.admin
    invoice = admin.post(f"/estimates/{create_approved_estimate(company)['id']}/invoice")
    record_payment(admin, invoice, 20_000)

    assert expected_text in call_tool(admin, "get_report", report=report)["text"]


@pytest.mark.parametrize(
    ("report", "expected_range"),
    [("revenue", ("2026-11-01", "2026-11-15")), ("aging", (None, None))],
)
def test_report_link_has_the_range_of_the_answer(admin, report, expected_range):
    dates = {"from_date": "2026-11-01", "to_date": "2026-11-15"}

    link = call_tool(admin, "get_report", report=report, **dates)["sections"][0]["link"]

    assert (link["fromDate"], link["toDate"]) == expected_range


def test_draft_prices_the_latest_measurement_from_the_price_book(admin, dana):
    admin.patch("/company", {"defaultTaxRate": 7})
    site = create_property(admin, clientId=dana["id"])
    measure_roofline(admin, site, 90)
    measure_roofline(admin, site, 120)

    draft = call_tool(admin, "draft_estimate", client="Dana")["draftEstimate"]

    [item] = draft["items"]
    assert (item["description"], item["qty"], item["unitPrice"]) == ("C9 roofline lights", 120, 800)
    assert (draft["propertyId"], draft["tax"], draft["total"]) == (site["id"], 6_720, 102_720)


def test_draft_is_saved_only_by_the_user_and_keeps_its_total(admin, dana):
    items = [{"product": "icicle lights", "qty": 33.33}, {"product": "wreaths", "qty": 2}]

    draft = call_tool(admin, "draft_estimate", client="Dana", items=items)["draftEstimate"]

    assert admin.list("/estimates") == []
    assert admin.post("/estimates", draft)["total"] == draft["total"] == 58_997


def test_stated_price_replaces_the_price_books(admin, dana):
    items = [{"product": "C9", "qty": 120, "unit_price_dollars": 4.1}]

    draft = call_tool(admin, "draft_estimate", client="Dana", items=items)["draftEstimate"]

    assert draft["subtotal"] == 49_200


def test_draft_without_a_measurement_asks_for_the_footage(admin, dana):
    answer = call_tool(admin, "draft_estimate", client="Dana")

    assert answer["text"].endswith("How many feet of C9 roofline lights?")
    assert answer["draftEstimate"] is None


def test_draft_asks_which_property(admin, dana):
    create_property(admin, clientId=dana["id"], address="1 Oak St")
    cabin = create_property(admin, clientId=dana["id"], address="2 Lake Rd")

    answer = call_tool(admin, "draft_estimate", client="Dana", items=[{"product": "wreath"}])

    second_choice = answer["sections"][0]["choices"][1]
    assert choose(admin, second_choice)["draftEstimate"]["propertyId"] == cabin["id"]


def test_draft_invents_no_product(admin, dana):
    answer = call_tool(admin, "draft_estimate", client="Dana", items=[{"product": "reindeer"}])

    assert answer["text"] == "Your price book has nothing matching “reindeer”."
