import asyncio
import json
from datetime import date
from pathlib import Path

import pytest

from dev.fake_assistant import NOT_UNDERSTOOD_REPLY, READ_ONLY_REPLY, FakeAssistant
from eavelight.assistant.prompt import build_messages
from eavelight.assistant.schemas import AssistantRequest
from tests.support.assistant import ask
from tests.support.records import create_client, create_invoice, record_payment

# Each case is a question, its tool and its arguments, for a Wednesday.
PHRASINGS = json.loads(Path(__file__).with_name("phrasings.json").read_text())
TODAY = date(2026, 11, 4)


@pytest.fixture
def use_fake(use_adapters):
    use_adapters(language_model=FakeAssistant())


def complete_question(message):
    messages = build_messages(AssistantRequest(message=message), TODAY)
    return asyncio.run(FakeAssistant().complete_chat(messages, []))


def get_arguments(answer):
    return json.loads(answer["turn"]["calls"][0]["arguments"])


@pytest.mark.parametrize(("message", "expected_name", "expected_arguments"), PHRASINGS)
def test_phrasing_selects_its_tool(message, expected_name, expected_arguments):
    [call] = complete_question(message).tool_calls

    assert (call.name, json.loads(call.arguments)) == (expected_name, expected_arguments)


@pytest.mark.parametrize(
    "message", ["asdf qwerty", "Tell me a joke", "Will it snow tomorrow?", "?"]
)
def test_unrelated_question_is_not_understood(message):
    assert complete_question(message).content == NOT_UNDERSTOOD_REPLY


@pytest.mark.parametrize("message", ["Send Dana her invoice", "Can you charge Dana's card?"])
def test_request_to_change_something_is_declined(message):
    assert complete_question(message).content == READ_ONLY_REPLY


def test_follow_up_changes_only_the_date(admin, use_fake):
    first = ask(admin, "Any takedowns tomorrow?")

    second = ask(admin, "What about Friday?", first)

    assert get_arguments(second) == {"job_type": "takedown", "weekday": "friday"}


def test_pronoun_refers_to_the_previous_client(admin, use_fake):
    client = create_client(admin, name="Dana Whitfield")
    record_payment(admin, create_invoice(admin, clientId=client["id"]), 20_000)

    answer = ask(admin, "How much does she owe?", ask(admin, "Find Dana"))

    assert answer["text"].startswith("Dana Whitfield owes $300.00")


def test_typed_answer_chooses_between_two_clients(admin, use_fake):
    create_client(admin, name="Dana Whitfield", address="1 Oak St")
    on_elm = create_client(admin, name="Dana Whitfield", address="9 Elm St")

    answer = ask(admin, "The one on Elm", ask(admin, "Tell me about Dana Whitfield"))

    assert answer["sections"][0]["clients"][0]["id"] == on_elm["id"]


def test_follow_up_adds_a_line_to_the_draft(admin, use_fake):
    create_client(admin, name="Dana Whitfield")

    answer = ask(admin, "Add two wreaths", ask(admin, "Draft an estimate for Dana, 80 ft"))

    assert [item["qty"] for item in answer["draftEstimate"]["items"]] == [80, 2]


def test_footage_answers_the_drafts_question(admin, use_fake):
    create_client(admin, name="Dana Whitfield")

    answer = ask(admin, "80 ft", ask(admin, "Draft an icicle estimate for Dana"))

    [item] = answer["draftEstimate"]["items"]
    assert (item["description"], item["qty"]) == ("Icicle lights", 80)
