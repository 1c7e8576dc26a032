"""A language model behind the chat-completions protocol: `POST <base_url>/chat/completions`."""

import json
from collections.abc import Sequence
from dataclasses import asdict
from http import HTTPStatus
from typing import Any
from uuid import uuid4

import httpx2
from pydantic import BaseModel, Field, ValidationError

from eavelight.core.language_model import (
    ChatMessage,
    LanguageModelError,
    LanguageModelRateLimitError,
    ToolCall,
    ToolDefinition,
)
from eavelight.core.settings import LanguageModelSettings


class ResponseFunction(BaseModel):
    name: str
    # The protocol specifies JSON text. A server that sends the parsed object is accepted too.
    arguments: str | dict[str, Any] = ""


class ResponseToolCall(BaseModel):
    id: str | None = None
    function: ResponseFunction


class ResponseMessage(BaseModel):
    content: str | None = None
    tool_calls: list[ResponseToolCall] | None = None


class ResponseChoice(BaseModel):
    message: ResponseMessage


class Completion(BaseModel):
    choices: list[ResponseChoice] = Field(min_length=1)


def encode_message(message: ChatMessage) -> dict[str, Any]:
    encoded: dict[str, Any] = {"role": message.role, "content": message.content}
    if message.tool_call_id:
        encoded["tool_call_id"] = message.tool_call_id
    if message.tool_calls:
        encoded["tool_calls"] = [
            {
                "id": call.id,
                "type": "function",
                "function": {"name": call.name, "arguments": call.arguments},
            }
            for call in message.tool_calls
        ]
    return encoded


def decode_tool_call(call: ResponseToolCall) -> ToolCall:
    arguments = call.function.arguments or {}
    return ToolCall(
        id=call.id or uuid4().hex[:9],
        name=call.function.name,
        arguments=arguments if isinstance(arguments, str) else json.dumps(arguments),
    )


def decode_response(response: httpx2.Response) -> ChatMessage:
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        raise LanguageModelRateLimitError("The model server answered with status 429")
    if not response.is_success:
        raise LanguageModelError(f"The model server answered with status {response.status_code}")
    try:
        message = Completion.model_validate_json(response.content).choices[0].message
    except ValidationError as error:
        raise LanguageModelError("The response body is not a chat completion") from error
    tool_calls = tuple(decode_tool_call(call) for call in message.tool_calls or ())
    return ChatMessage("assistant", message.content or "", tool_calls)


class ChatCompletionsModel:
    def __init__(self, settings: LanguageModelSettings) -> None:
        self.model_name = settings.name
        api_key = settings.api_key
        self.client = httpx2.AsyncClient(
            base_url=settings.base_url,
            headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {},
            # The caller has one deadline for all the steps of an answer.
            timeout=None,
        )

    async def complete_chat(
        self, messages: Sequence[ChatMessage], tools: Sequence[ToolDefinition]
    ) -> ChatMessage:
        body = {
            "model": self.model_name,
            "messages": [encode_message(message) for message in messages],
            "tools": [{"type": "function", "function": asdict(tool)} for tool in tools],
            # The protocol's default is true, but llama.cpp's is false.
            "parallel_tool_calls": True,
        }
        try:
            response = await self.client.post("chat/completions", json=body)
        except httpx2.RequestError as error:
            raise LanguageModelError(f"The request failed with {type(error).__name__}") from error
        return decode_response(response)
