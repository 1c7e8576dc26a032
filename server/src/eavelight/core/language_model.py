"""The interface of the language model that chooses the assistant's tools."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Literal, Protocol


@dataclass(frozen=True)
class ToolDefinition:
    name: str
    description: str
    # A JSON Schema of the arguments.
    parameters: dict[str, Any]


@dataclass(frozen=True)
class ToolCall:
    id: str
    name: str
    # JSON text as the model wrote it, so possibly malformed.
    arguments: str


@dataclass(frozen=True)
class ChatMessage:
    role: Literal["system", "user", "assistant", "tool"]
    content: str = ""
    tool_calls: tuple[ToolCall, ...] = ()
    # The call that a "tool" message answers.
    tool_call_id: str | None = None


class LanguageModelError(Exception):
    """The model gave no usable reply. The message is for the log and holds no company data."""


class LanguageModelRateLimitError(LanguageModelError):
    pass


class LanguageModel(Protocol):
    async def complete_chat(
        self, messages: Sequence[ChatMessage], tools: Sequence[ToolDefinition]
    ) -> ChatMessage:
        """Return the next assistant message, or raise LanguageModelError.

        The caller enforces the timeout, by cancelling the call.
        """
