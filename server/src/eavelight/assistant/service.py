"""Answers a question: directly from a tool, or by letting the model choose tools."""

import asyncio
import logging
from dataclasses import dataclass, field, replace

from eavelight.assistant.access import Caller, run_read_only
from eavelight.assistant.answers import build_answer, filter_reply, select_outcomes
from eavelight.assistant.prompt import build_messages, build_tool_message
from eavelight.assistant.schemas import MAX_TURN_CALL_COUNT, AnswerOut, AssistantRequest
from eavelight.assistant.suggestions import find_suggested_request
from eavelight.assistant.tools.registry import (
    TOOL_DEFINITIONS,
    InvalidToolCallError,
    ToolOutcome,
    run_tool,
)
from eavelight.core.errors import ApiError, InvalidFieldError
from eavelight.core.language_model import (
    ChatMessage,
    LanguageModel,
    LanguageModelError,
    LanguageModelRateLimitError,
    ToolCall,
)

logger = logging.getLogger(__name__)

# Below the app's request timeout of 15 seconds.
TIMEOUT_SECONDS = 12.0
MAX_STEP_COUNT = 4

NO_MODEL_REPLY = (
    "I can only answer the suggested questions for now. To ask in your own words, an admin must "
    "connect a language model to your server."
)
NO_ANSWER_REPLY = "I couldn't answer that from your records. Try asking it another way."
INCOMPLETE_REPLY = "I couldn't finish, so this may not be the whole answer."
FAILURE_MESSAGES: dict[type[Exception], str] = {
    TimeoutError: "The assistant took too long to answer. Try again.",
    LanguageModelRateLimitError: "The assistant is busy. Try again in a minute.",
    LanguageModelError: "The assistant isn't answering. Try again, or pick a suggested question.",
}


class AssistantUnavailableError(ApiError):
    status_code = 503
    code = "assistant_unavailable"


async def call_tool(caller: Caller, name: str, arguments: str) -> ToolOutcome:
    return await run_read_only(
        caller.runtime, caller.claims, lambda context: run_tool(context, name, arguments)
    )


@dataclass
class ToolLoop:
    caller: Caller
    model: LanguageModel
    messages: list[ChatMessage]
    # The outcomes of each step that had any. They remain available if a later step fails.
    steps: list[list[ToolOutcome]] = field(default_factory=list)

    async def run_steps(self) -> str:
        """Alternate between the model and the tools, and return the reply to show."""
        for _ in range(MAX_STEP_COUNT):
            message = await self.model.complete_chat(self.messages, TOOL_DEFINITIONS)
            if not message.tool_calls:
                return filter_reply(message.content)
            outcomes = await self.run_calls(message.tool_calls[:MAX_TURN_CALL_COUNT])
            if outcomes:
                self.steps.append(outcomes)
            # The user chooses between clients with one name, never the model.
            if any(outcome.result.is_question for outcome in outcomes):
                return ""
        logger.warning("The model reached the limit of %d steps", MAX_STEP_COUNT)
        return INCOMPLETE_REPLY if self.steps else ""

    async def run_calls(self, calls: tuple[ToolCall, ...]) -> list[ToolOutcome]:
        outcomes, echoed_calls, results = [], [], []
        for call in calls:
            try:
                outcome = await call_tool(self.caller, call.name, call.arguments)
            except InvalidToolCallError as error:
                # Servers parse the calls in the history, and can refuse malformed arguments.
                echoed_calls.append(replace(call, arguments="{}"))
                results.append(build_tool_message(call.id, error=str(error)))
            else:
                outcomes.append(outcome)
                echoed_calls.append(call)
                results.append(build_tool_message(call.id, result=outcome.model_text))
        self.messages += [ChatMessage("assistant", tool_calls=tuple(echoed_calls)), *results]
        return outcomes


async def ask_model(caller: Caller, model: LanguageModel, request: AssistantRequest) -> AnswerOut:
    loop = ToolLoop(caller, model, build_messages(request, caller.today))
    try:
        async with asyncio.timeout(TIMEOUT_SECONDS):
            reply = await loop.run_steps()
    except (LanguageModelError, TimeoutError) as error:
        logger.warning("The language model failed: %r", error)
        if not loop.steps:
            raise AssistantUnavailableError(FAILURE_MESSAGES[type(error)]) from error
        reply = INCOMPLETE_REPLY
    outcomes = select_outcomes(loop.steps)
    return build_answer(request.message, outcomes, reply if reply or outcomes else NO_ANSWER_REPLY)


async def answer_question(caller: Caller, request: AssistantRequest) -> AnswerOut:
    tool_request = request.tool_request or find_suggested_request(request.message)
    if tool_request:
        try:
            outcome = await call_tool(caller, tool_request.name, tool_request.arguments)
        except InvalidToolCallError as error:
            raise InvalidFieldError("toolRequest", str(error)) from error
        return build_answer(request.message, [outcome])
    model = caller.runtime.adapters.language_model
    if model is None:
        return build_answer(request.message, [], NO_MODEL_REPLY)
    return await ask_model(caller, model, request)
