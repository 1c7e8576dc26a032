"""A stand-in for the language model. It picks the real tools by keywords."""

import json
import re
from collections.abc import Sequence
from datetime import date

from dev.phrasing.arguments import Question
from dev.phrasing.follow_ups import (
    PreviousCall,
    choose_option,
    is_revision,
    resolve_pronoun,
    revise_call,
)
from dev.phrasing.intents import WRITE_PATTERN, Call, guess_call, match_rule
from eavelight.core.language_model import ChatMessage, ToolCall, ToolDefinition

NOT_UNDERSTOOD_REPLY = (
    "I didn't understand that. I can look up clients, the schedule, openings, unpaid invoices, "
    "the pipeline, stock and reports, or draft an estimate."
)
READ_ONLY_REPLY = (
    "I can't send, charge or change anything. I can look things up, or draft an estimate for you "
    "to review."
)
GREETING_REPLY = "Glad to help. Ask about your schedule, clients, money or stock."
GREETING_PATTERN = r"^(hi|hello|hey|thanks|thank you|help|what can you do)\W*$"


def find_previous_call(messages: Sequence[ChatMessage]) -> PreviousCall | None:
    for index in reversed(range(len(messages))):
        if messages[index].tool_calls:
            call = messages[index].tool_calls[0]
            result = json.loads(messages[index + 1].content)["result"]
            return PreviousCall(call.name, json.loads(call.arguments), result)
    return None


def choose_call(question: Question, previous: PreviousCall | None) -> Call | None:
    call = match_rule(question)
    if previous is None:
        return call or guess_call(question)
    if call is None and (choice := choose_option(question, previous)):
        return choice
    if is_revision(question, previous, call) and (revision := revise_call(question, previous)):
        return revision
    call = call or guess_call(question)
    return call and resolve_pronoun(question, previous, call)


def encode_call(call: Call) -> ToolCall:
    arguments = dict(call.arguments)
    if "items" in arguments:
        # Footage without a product is roofline.
        items = arguments["items"]
        arguments["items"] = [item | {"product": item.get("product") or "c9"} for item in items]
    return ToolCall("fakecall0", call.name, json.dumps(arguments))


class FakeAssistant:
    async def complete_chat(
        self, messages: Sequence[ChatMessage], tools: Sequence[ToolDefinition]
    ) -> ChatMessage:
        system_message, *_, last_message = messages
        if last_message.role == "tool":
            has_failed = "error" in json.loads(last_message.content)
            return ChatMessage("assistant", NOT_UNDERSTOOD_REPLY if has_failed else "")

        today = date.fromisoformat(re.search(r"\d{4}-\d\d-\d\d", system_message.content)[0])
        question = Question(last_message.content, today)
        if question.has(WRITE_PATTERN):
            return ChatMessage("assistant", READ_ONLY_REPLY)
        if re.match(GREETING_PATTERN, question.text):
            return ChatMessage("assistant", GREETING_REPLY)
        call = choose_call(question, find_previous_call(messages))
        if call is None:
            return ChatMessage("assistant", NOT_UNDERSTOOD_REPLY)
        return ChatMessage("assistant", tool_calls=(encode_call(call),))
