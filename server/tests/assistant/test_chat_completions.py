"""The real adapter, against a server on loopback."""

import json
import re
from pathlib import Path

import pytest

from eavelight.adapters.chat_completions import ChatCompletionsModel
from eavelight.adapters.production import create_language_model
from eavelight.assistant import service
from eavelight.core.settings import LanguageModelSettings
from tests.support.assistant import LocalModelServer, ModelResponse, ask, create_completion
from tests.support.company import SampleCompany

PIPELINE_CALL = ("get_pipeline", "{}")
UNPAID_CALL = ("list_unpaid_invoices", "{}")
UNPAID_TEXT = "You have no unpaid invoices."
STALLED_RESPONSE = ModelResponse(None, is_stalled=True)


@pytest.fixture(scope="module")
def admin(http, runtime):
    return SampleCompany(http, runtime).admin


@pytest.fixture
def server(use_adapters):
    with LocalModelServer() as server:
        settings = LanguageModelSettings(base_url=server.base_url, name="sample", api_key="secret")
        use_adapters(language_model=ChatCompletionsModel(settings))
        yield server


def send_question(api):
    return api.send("POST", "/assistant", {"message": "How is business?"})


def get_tool_content(request):
    return json.loads(request.body["messages"][-1]["content"])


def test_request_uses_the_configured_address_model_and_key(admin, server):
    server.responses = [create_completion("Hello.")]

    ask(admin, "Hello")

    [request] = server.requests
    assert (request.path, request.authorization) == ("/v1/chat/completions", "Bearer secret")
    assert request.body["model"] == "sample"


def test_environment_configures_a_model_without_a_key(admin, server, use_adapters, monkeypatch):
    monkeypatch.setenv("LANGUAGE_MODEL_BASE_URL", server.base_url)
    monkeypatch.setenv("LANGUAGE_MODEL_NAME", "sample")
    use_adapters(language_model=create_language_model())
    server.responses = [create_completion("Hello.")]

    ask(admin, "Hello")

    assert server.requests[0].authorization is None


def test_tool_schemas_have_no_references_or_unions(admin, server):
    server.responses = [create_completion("Hello.")]

    ask(admin, "Hello")

    tools = server.requests[0].body["tools"]
    assert {tool["function"]["parameters"]["type"] for tool in tools} == {"object"}
    assert re.findall(r"\$ref|anyOf", json.dumps(tools)) == []


def test_parallel_calls_are_each_answered_under_their_id(admin, server):
    server.responses = [create_completion(calls=[PIPELINE_CALL, UNPAID_CALL]), create_completion()]

    answer = ask(admin, "How is business?")

    *_, call_message, first_result, second_result = server.requests[1].body["messages"]
    assert [call["id"] for call in call_message["tool_calls"]] == ["call_0", "call_1"]
    assert (first_result["tool_call_id"], second_result["tool_call_id"]) == ("call_0", "call_1")
    assert re.fullmatch(f"You have 0 open leads.*{UNPAID_TEXT}", answer["text"], re.DOTALL)


@pytest.mark.parametrize(
    ("call", "expected_error"),
    [
        (("get_schedule", '{"period": "tomor'), "Invalid JSON"),
        (("get_schedule", "[1]"), "arguments: Input should be an object"),
        (("get_schedule", '{"period": "someday"}'), "period: Input should be"),
        (("get_schedule", '{"from_date": "2026-02-30"}'), "from_date: "),
        (("find_clients", '{"client": "a\\u0000"}'), "client: "),
        (("charge_card", "{}"), "Unknown tool"),
    ],
)
def test_model_is_told_of_an_invalid_call_and_can_correct_it(admin, server, call, expected_error):
    server.responses = [
        create_completion(calls=[call]),
        create_completion(calls=[UNPAID_CALL]),
        create_completion(),
    ]

    answer = ask(admin, "How is business?")

    assert expected_error in get_tool_content(server.requests[1])["error"]
    assert answer["text"] == UNPAID_TEXT


def test_malformed_arguments_are_not_sent_back_to_the_server(admin, server):
    server.responses = [create_completion(calls=[("get_stock", "{")]), create_completion()]

    ask(admin, "How is business?")

    [call] = server.requests[1].body["messages"][-2]["tool_calls"]
    assert call["function"]["arguments"] == "{}"


@pytest.mark.parametrize("arguments", ["", {"overdue_only": False}, '{"client": null}'])
def test_arguments_may_be_empty_parsed_or_null(admin, server, arguments):
    call = ("list_unpaid_invoices", arguments)
    server.responses = [create_completion(calls=[call]), create_completion()]

    assert ask(admin, "How is business?")["text"] == UNPAID_TEXT


@pytest.mark.parametrize(
    ("response", "expected_message"),
    [
        (ModelResponse({"error": {"message": "Slow down"}}, 429), "The assistant is busy."),
        (ModelResponse({"error": {"message": "Bad key"}}, 401), "The assistant isn't answering."),
        (ModelResponse({"error": {"message": "Crashed"}}, 500), "The assistant isn't answering."),
        (ModelResponse("Loading model", 503), "The assistant isn't answering."),
        (ModelResponse({"choices": []}), "The assistant isn't answering."),
        (ModelResponse("<html>"), "The assistant isn't answering."),
    ],
)
def test_server_failure_gives_503_with_a_message(admin, server, response, expected_message):
    server.responses = [response]

    result = send_question(admin)

    assert result.status_code == 503
    assert result.json()["message"].startswith(expected_message)


def test_dropped_connection_gives_503(admin, server):
    server.responses = [STALLED_RESPONSE]
    server.stopped.set()

    assert send_question(admin).json()["code"] == "assistant_unavailable"


@pytest.mark.parametrize("content", [None, "", " \n"])
def test_empty_reply_says_that_there_is_no_answer(admin, server, content):
    server.responses = [create_completion(content)]

    assert ask(admin, "How is business?")["text"] == service.NO_ANSWER_REPLY


def test_failure_after_a_tool_keeps_its_result(admin, server):
    server.responses = [create_completion(calls=[UNPAID_CALL]), ModelResponse({}, 500)]

    answer = ask(admin, "How is business?")

    assert answer["text"] == f"{service.INCOMPLETE_REPLY}\n\n{UNPAID_TEXT}"


def test_model_that_never_stops_calling_is_stopped_at_the_step_limit(admin, server):
    server.responses = [create_completion(calls=[UNPAID_CALL])] * 10

    answer = ask(admin, "How is business?")

    assert len(server.requests) == service.MAX_STEP_COUNT
    assert answer["text"] == f"{service.INCOMPLETE_REPLY}\n\n{UNPAID_TEXT}"


def test_stalled_server_is_abandoned_at_the_timeout(admin, server, monkeypatch):
    monkeypatch.setattr(service, "TIMEOUT_SECONDS", 0.1)
    server.responses = [STALLED_RESPONSE]

    assert send_question(admin).json()["message"].startswith("The assistant took too long")


def test_timeout_is_below_the_apps_request_timeout():
    source = (Path(__file__).parents[3] / "src" / "api" / "apiClient.js").read_text()

    app_timeout_ms = int(re.search(r"REQUEST_TIMEOUT_MS = ([\d_]+)", source)[1])

    assert app_timeout_ms > service.TIMEOUT_SECONDS * 1000
